import type { PhotoAdvice } from "@antique-show/types";

import { SIDE } from "../siglip/checkpoint.ts";

/** The highlights are the level, out of 255, that all but this share of the pixels stay under. */
const HIGHLIGHT_SHARE = 0.02;
const DARK_HIGHLIGHTS = 80;
const NORMAL_HIGHLIGHTS = 200;
const MOST_GAIN = 4;
/** Sharp photos score 0.9 or more; a blur of 6 pixels in 1024 scores about 0.3. */
const BLURRED_SHARPNESS = 0.3;

function highlightsOf(pixels: Uint8Array): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at += 3) {
    // The strongest channel, since a vivid blue wall is well lit although it is dark in grey.
    const level = Math.max(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
    counts[level] = (counts[level] ?? 0) + 1;
  }
  let brighter = 0;
  return counts.findLastIndex((count) => (brighter += count) >= SIDE * SIDE * HIGHLIGHT_SHARE);
}

function lumaOf(pixels: Uint8Array): Float32Array {
  const luma = new Float32Array(SIDE * SIDE);
  for (let at = 0; at < pixels.length; at += 3) {
    luma[at / 3] =
      0.299 * (pixels[at] ?? 0) + 0.587 * (pixels[at + 1] ?? 0) + 0.114 * (pixels[at + 2] ?? 0);
  }
  return luma;
}

/** How abruptly slopes change, against how steep they are: contrast and exposure cancel out. */
function sharpness(luma: Float32Array, direction: "across" | "down"): number {
  const step = direction === "across" ? 1 : SIDE;
  let bends = 1;
  let slopes = 1;
  for (let y = 1; y < SIDE - 1; y++) {
    for (let at = y * SIDE + 1; at < (y + 1) * SIDE - 1; at++) {
      const before = (luma[at] ?? 0) - (luma[at - step] ?? 0);
      const after = (luma[at + step] ?? 0) - (luma[at] ?? 0);
      bends += (after - before) ** 2;
      slopes += after ** 2;
    }
  }
  return bends / slopes;
}

export function qualityAdvice(pixels: Uint8Array): PhotoAdvice[] {
  if (highlightsOf(pixels) < DARK_HIGHLIGHTS) {
    return ["dark"];
  }
  const luma = lumaOf(pixels);
  // A shaken camera blurs one direction only.
  const least = Math.min(sharpness(luma, "across"), sharpness(luma, "down"));
  return least < BLURRED_SHARPNESS ? ["blurred"] : [];
}

/** Lifts a dim photo towards normal exposure, so that white is not read as grey or blue as black. */
export function brighten(pixels: Uint8Array, highlights = NORMAL_HIGHLIGHTS): Uint8Array {
  const gain = Math.min(highlights / highlightsOf(pixels), MOST_GAIN);
  if (gain <= 1) {
    return pixels;
  }
  const levels = Uint8Array.from({ length: 256 }, (_, level) =>
    Math.min(Math.round(level * gain), 255)
  );
  const lit = new Uint8Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) {
    lit[at] = levels[pixels[at] ?? 0] ?? 0;
  }
  return lit;
}
