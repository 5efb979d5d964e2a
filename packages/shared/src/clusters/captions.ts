import type { Pixel, Size } from "./viewport.ts";

export type CaptionSide = "right" | "left";

export interface Captioned extends Pixel {
  /** Missing for a pin that only takes up room. */
  caption?: Size;
}

type Box = Pixel & Size;

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height;

/**
 * The side of each pin on which its caption covers nothing and stays within `mapWidth`, or
 * undefined where there is none. Earlier pins choose first.
 */
export function placeCaptions(
  pins: readonly Captioned[],
  pinSize: number,
  mapWidth: number
): (CaptionSide | undefined)[] {
  const taken: Box[] = pins.map(({ x, y }) => ({ x, y, width: pinSize, height: pinSize }));
  return pins.map(({ x, y, caption }, own) => {
    if (!caption) {
      return undefined;
    }
    const reach = (pinSize + caption.width) / 2;
    const boxOn = (side: CaptionSide) => ({
      ...caption,
      x: side === "right" ? x + reach : x - reach,
      y,
    });
    const isFree = (box: Box) =>
      box.x >= box.width / 2 &&
      box.x <= mapWidth - box.width / 2 &&
      !taken.some((other, index) => index !== own && overlap(box, other));
    const side = (["right", "left"] as const).find((candidate) => isFree(boxOn(candidate)));
    if (side) {
      taken.push(boxOn(side));
    }
    return side;
  });
}
