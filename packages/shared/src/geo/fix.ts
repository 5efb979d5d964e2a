import type { Point } from "@antique-show/types";

/** One reading of the device's position. */
export interface Fix extends Point {
  /** The radius of the error in metres, or null when the device does not say. */
  accuracy: number | null;
  /** When it was taken, in epoch milliseconds. */
  time: number;
}

/** Devices report an unknown accuracy as null, 0 or a negative number. None of them is perfect. */
export function knownAccuracy(reported: number | null | undefined): number | null {
  return reported != null && reported > 0 ? reported : null;
}
