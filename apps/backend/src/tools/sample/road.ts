import { offsetBy } from "@antique-show/shared/geo";
import type { Point } from "@antique-show/types";

export const ROAD_LENGTH_M = 18_000;

const MIDDLE: Point = { lat: 30.72, lon: -97.16 };
const HEADING = 0.5;

/** Five decimals are about a metre, and more would only swell the download. */
const rounded = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

/** The point so many metres along the road from its south end, and so many to its right. */
export function beside(along: number, across: number): Point {
  const ahead = along - ROAD_LENGTH_M / 2;
  const aside = across + 520 * Math.sin(ahead / 2100) + 140 * Math.sin(ahead / 760);
  const east = ahead * Math.sin(HEADING) + aside * Math.cos(HEADING);
  const north = ahead * Math.cos(HEADING) - aside * Math.sin(HEADING);
  const { lat, lon } = offsetBy(MIDDLE, east, north);
  return { lat: rounded(lat), lon: rounded(lon) };
}
