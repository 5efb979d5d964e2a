import { fileURLToPath } from "node:url";

import { type BackendOptions, spawnBackend } from "@antique-show/testing";
import sharp from "sharp";

const MAIN = fileURLToPath(new URL("../../dist/main.js", import.meta.url));

/** Time enough to download the models on a new machine. */
export const FIRST_START_MS = 900_000;

export const startBuilt = (options?: BackendOptions) => spawnBackend(MAIN, options);

/** A noisy JPEG of a few hundred kB, with `caption` in its metadata. */
export function aPhoto(caption = "A photo"): Promise<Buffer> {
  const noise = { type: "gaussian", mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 800, height: 1000, channels: 3, background: "navy", noise } })
    .withExif({ IFD0: { ImageDescription: caption } })
    .jpeg()
    .toBuffer();
}
