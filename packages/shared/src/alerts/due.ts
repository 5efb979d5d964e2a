import type { Point } from "@antique-show/types";

import { distanceBetween, type Fix } from "../geo/index.ts";
import { advanceTrack, type Track } from "../nearby/index.ts";

/** The least time between two alerts for one vendor. */
export const QUIET_MS = 4 * 60 * 60_000;
/** Batches can come late, and iOS opens with its cached fix, whatever its age. */
const FRESH_FOR_MS = 5 * 60_000;

export interface WatchedVendor extends Point {
  /** In epoch milliseconds, or null if it has never raised an alert. */
  lastAlertAt: number | null;
}

export interface DueVendor<Vendor> {
  vendor: Vendor;
  /** Metres from the newest usable fix. */
  distance: number;
}

/** Returns a filter for successive batches. It drops a fix that is far worse than a recent one. */
export function createFixFilter(): (fixes: readonly Fix[]) => Fix[] {
  let track: Track | null = null;
  return (fixes) =>
    fixes.filter((fix) => {
      track = advanceTrack(track, fix);
      return track.latest === fix;
    });
}

/** An alert dated far ahead was logged under a wrong clock, and must not silence its vendor. */
function isQuiet({ lastAlertAt }: WatchedVendor, now: number): boolean {
  return lastAlertAt !== null && Math.abs(now - lastAlertAt) < QUIET_MS;
}

/** The vendors that any usable fix of a batch came within the radius of, nearest first. */
export function dueVendors<Vendor extends WatchedVendor>(
  vendors: readonly Vendor[],
  fixes: readonly Fix[],
  { radiusM, now }: { radiusM: number; now: number }
): DueVendor<Vendor>[] {
  const usable = fixes
    .filter(({ accuracy, time }) => (accuracy ?? 0) <= radiusM && now - time <= FRESH_FOR_MS)
    .sort((a, b) => b.time - a.time);
  const [newest] = usable;
  if (!newest) {
    return [];
  }
  return vendors
    .filter((vendor) => !isQuiet(vendor, now))
    .filter((vendor) => usable.some((fix) => distanceBetween(fix, vendor) <= radiusM))
    .map((vendor) => ({ vendor, distance: distanceBetween(newest, vendor) }))
    .sort((a, b) => a.distance - b.distance);
}
