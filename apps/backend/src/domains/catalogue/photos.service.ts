import { readFile } from "node:fs/promises";
import { join } from "node:path";

import { Inject, Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";

import { photosPath } from "../../config/data-folder.ts";
import { Settings } from "../../config/settings.ts";
import { SAMPLE_SHOW, type SampleShow } from "./sample-show.ts";

const SAMPLE_CACHE_BYTES = 64 * 1024 * 1024;
/** Drawing shares Node's four-thread pool with file reads and photo analysis. */
const DRAWINGS_AT_ONCE = 2;
/** No separator of any system, and no hidden file, so a name cannot lead out of the folder. */
const PICTURE_NAME = /^[^./\\:\0][^/\\:\0]*\.(webp|jpe?g|png|avif|gif)$/i;
const NO_SUCH_FILE = new Set<unknown>(["ENOENT", "ENOTDIR", "EISDIR", "ENAMETOOLONG"]);

@Injectable()
export class PhotosService {
  private readonly inTurn = pLimit(DRAWINGS_AT_ONCE);
  private readonly drawings = new LRUCache<string, Buffer>({
    maxSize: SAMPLE_CACHE_BYTES,
    sizeCalculation: (picture) => picture.length,
    ignoreFetchAbort: true,
    fetchMethod: (name) => this.inTurn(() => this.sample.drawPicture(name)),
  });

  constructor(
    private readonly settings: Settings,
    @Inject(SAMPLE_SHOW) private readonly sample: SampleShow
  ) {}

  async published(name: string): Promise<Buffer | undefined> {
    if (!PICTURE_NAME.test(name)) {
      return undefined;
    }
    return readFile(join(photosPath(this.settings.dataDir), name)).catch((error: unknown) => {
      if (error instanceof Error && "code" in error && NO_SUCH_FILE.has(error.code)) {
        return undefined;
      }
      throw error;
    });
  }

  drawn(name: string): Promise<Buffer | undefined> {
    return this.drawings.fetch(name);
  }
}
