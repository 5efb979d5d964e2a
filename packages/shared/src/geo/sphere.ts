import type { Point } from "@antique-show/types";
import { distance } from "geokdbush";

const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = 111_195;

const COMPASS_POINTS = [
  { short: "N", word: "north" },
  { short: "NE", word: "north-east" },
  { short: "E", word: "east" },
  { short: "SE", word: "south-east" },
  { short: "S", word: "south" },
  { short: "SW", word: "south-west" },
  { short: "W", word: "west" },
  { short: "NW", word: "north-west" },
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Metres in a straight line. */
export function distanceBetween(from: Point, to: Point): number {
  return distance(from.lon, from.lat, to.lon, to.lat) * 1000;
}

/** The point so many metres east and north of another. It is accurate over a few kilometres. */
export function offsetBy({ lat, lon }: Point, east: number, north: number): Point {
  return {
    lat: lat + north / METRES_PER_DEGREE,
    lon: lon + east / METRES_PER_DEGREE / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

/** The same angle from 0 up to 360 degrees. */
export function wrapDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

/** The direction to set off in, in degrees clockwise from true north. */
export function bearingBetween(from: Point, to: Point): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonStep = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonStep) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonStep);
  return wrapDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

export function compassPoint(bearing: number): CompassPoint {
  // The last half-sector rounds up to a ninth point, which is north again.
  return COMPASS_POINTS[Math.round(wrapDegrees(bearing) / 45)] ?? COMPASS_POINTS[0];
}
