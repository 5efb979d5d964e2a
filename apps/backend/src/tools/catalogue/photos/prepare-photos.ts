import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";

import { groupBy } from "@antique-show/shared/guide";
import pLimit from "p-limit";
import sharp from "sharp";
import writeFileAtomic from "write-file-atomic";

import { readPictureName } from "../../sample/picture-name.ts";
import { type Findings, InputError, quote } from "../findings.ts";
import { MAX_PHOTO_PIXELS } from "../limits.ts";
import type { Draft } from "../sheets/draft.ts";
import { readLimited } from "../sources/source.ts";
import { PhotoFinder } from "./photo-finder.ts";

const LONG_EDGE_PX = 1024;
const FORMATS = ["jpeg", "png", "webp", "gif", "tiff", "heif"];
const PUBLISHED_URL = /^\/photos\/(sample\/)?(\w[\w.-]*)$/;

export interface PhotoFolders {
  /** Where the sheets are. */
  source: string;
  /** Where the backend's photos are. */
  published: string;
  /** Where new photos wait. Without it they are tried, and thrown away. */
  incoming?: string;
}

/** Upright, no larger than a phone's screen, and without the camera's metadata. */
async function shrink(name: string, bytes: Buffer): Promise<Buffer> {
  const refuse = (cause: string) => new InputError(`The photo ${quote(name)} ${cause}.`);
  const open = () => sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const metadata =
    bytes.length > 0
      ? await open()
          .metadata()
          .catch(() => undefined)
      : undefined;
  if (metadata?.compression === "hevc") {
    throw refuse("is in Apple's HEIC format. Export it as JPEG");
  }
  if (!metadata || !FORMATS.includes(metadata.format)) {
    throw refuse("is not a JPEG, PNG, WebP, AVIF, GIF or TIFF image");
  }
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw refuse(`is too large: the limit is ${MAX_PHOTO_PIXELS / 1e6} megapixels`);
  }
  return open()
    .autoOrient()
    .resize(LONG_EDGE_PX, LONG_EDGE_PX, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .webp({ quality: 76, effort: 2 })
    .toBuffer()
    .catch(() => {
      throw refuse("is damaged or cut short. Copy it again");
    });
}

/** The address at which each photo of the draft will be served, by its name in the sheets. */
export async function preparePhotos(
  { vendors, items }: Draft,
  folders: PhotoFolders,
  findings: Findings,
  onProgress?: (done: number, total: number) => void
): Promise<Map<string, string>> {
  const finder = new PhotoFinder(folders.source);
  const isPublished = (file: string) => existsSync(join(folders.published, file));

  const prepare = async (name: string) => {
    const [, isSample, served] = PUBLISHED_URL.exec(name) ?? [];
    if (served && (isSample ? readPictureName(served) : isPublished(served))) {
      return name;
    }
    const bytes = await readLimited(await finder.find(name));
    // Named after the original's content, so that an unchanged photo is not converted again.
    const file = `${createHash("sha256").update(bytes).digest("hex").slice(0, 16)}.webp`;
    if (!isPublished(file)) {
      const photo = await shrink(name, bytes);
      if (folders.incoming) {
        await writeFileAtomic(join(folders.incoming, file), photo);
      }
    }
    return `/photos/${file}`;
  };

  const uses = groupBy(
    [
      ...vendors.flatMap(({ row, photoUrls }) =>
        photoUrls.map((name) => ({ name, place: row.place("photos") }))
      ),
      ...items.flatMap(({ row, photoUrl: name }) =>
        name ? { name, place: row.place("photo") } : []
      ),
    ],
    ({ name }) => name
  );
  const urls = new Map<string, string>();
  let done = 0;
  const inTurn = pLimit(availableParallelism());
  const prepared = [...uses].map(async ([name, users]) => {
    try {
      urls.set(name, await inTurn(prepare, name));
    } catch (error) {
      users.forEach(({ place }) => findings.absorb(place, error));
    }
    onProgress?.(++done, uses.size);
  });
  await Promise.all(prepared);
  return urls;
}
