import { createHash, randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

import { Presets, SingleBar } from "cli-progress";

export interface PinnedModel {
  /** Its own folder inside the models folder. */
  folder: string;
  /** The address of one fixed revision, ending in a slash. */
  url: string;
  /** The SHA-256 of each file, by its path under `url`. */
  files: Readonly<Record<string, string>>;
}

const STALL_MS = 60_000;
const PARTIAL = ".partial";
const READ_CHUNK_BYTES = 1 << 20;

/** Downloads whichever of a model's files are missing or damaged, and returns their folder. */
export async function ensureModelFiles(
  modelsDir: string,
  model: PinnedModel,
  signal?: AbortSignal
): Promise<string> {
  const folder = join(modelsDir, model.folder);
  for (const [name, sha256] of Object.entries(model.files)) {
    const path = join(folder, name);
    if (!existsSync(path) || (await hashOf(path, signal)) !== sha256) {
      const url = new URL(name, model.url);
      await install(url, path, sha256, signal).catch((cause: unknown) => {
        throw new Error(`Could not download ${url.href} to ${path}`, { cause });
      });
    }
  }
  return folder;
}

async function hashOf(path: string, signal?: AbortSignal): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path, { highWaterMark: READ_CHUNK_BYTES }), hash, { signal });
  return hash.digest("hex");
}

/** Each process writes a partial file of its own, so only a whole, checked one gets the name. */
async function install(url: URL, path: string, sha256: string, signal?: AbortSignal) {
  await mkdir(dirname(path), { recursive: true });
  await removeAbandoned(dirname(path));
  const partial = `${path}.${randomUUID()}${PARTIAL}`;
  try {
    await download(url, partial, signal);
    if ((await hashOf(partial, signal)) !== sha256) {
      throw new Error("The file does not match its pinned SHA-256");
    }
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

/** A live download writes or gives up within `STALL_MS`, so an older partial file has no owner. */
async function removeAbandoned(folder: string): Promise<void> {
  for (const name of (await readdir(folder)).filter((file) => file.endsWith(PARTIAL))) {
    const path = join(folder, name);
    const written = await stat(path).catch(() => undefined);
    if (written && Date.now() - written.mtimeMs > 2 * STALL_MS) {
      await rm(path, { force: true });
    }
  }
}

async function download(url: URL, path: string, signal?: AbortSignal): Promise<void> {
  const stall = new AbortController();
  const watchdog = setTimeout(() => stall.abort(new Error("The download stalled")), STALL_MS);
  const name = url.pathname.split("/").at(-1) ?? "";
  const bar = new SingleBar(
    { format: `Downloading ${name} {bar} {percentage}%`, noTTYOutput: true, notTTYSchedule: 5000 },
    Presets.shades_classic
  );
  try {
    const response = await fetch(url, {
      signal: AbortSignal.any(signal ? [signal, stall.signal] : [stall.signal]),
    });
    if (!response.ok || !response.body) {
      throw new Error(`The server answered ${response.status}`);
    }
    bar.start(Number(response.headers.get("content-length")), 0);
    await pipeline(
      response.body,
      async function* (chunks: AsyncIterable<Uint8Array>) {
        for await (const chunk of chunks) {
          watchdog.refresh();
          bar.increment(chunk.length);
          yield chunk;
        }
      },
      createWriteStream(path)
    );
  } finally {
    clearTimeout(watchdog);
    bar.stop();
  }
}
