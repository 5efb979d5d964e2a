import type { Fix } from "../geo/index.ts";

export const PARKING_LABEL_LIMIT = 40;
/** How long to wait for a fix, since the phone's own call has no limit and may never return. */
export const PARKING_FIX_TIMEOUT_MS = 15_000;

const WARN_ABOVE_M = 50;
const FRESH_MS = 30_000;

/** An older fix may be from down the road, where the car was still moving. */
export function isFreshForParking(fix: Fix, now: number): boolean {
  return now - fix.time <= FRESH_MS;
}

export function isTooVagueForParking({ accuracy }: Fix): boolean {
  return accuracy !== null && accuracy > WARN_ABOVE_M;
}

/** One trimmed line within the limit, never cut through the middle of an emoji's code units. */
export function tidyParkingLabel(typed: string): string {
  return typed
    .replace(/\s+/g, " ")
    .trim()
    .slice(0, PARKING_LABEL_LIMIT)
    .replace(/[\ud800-\udbff]$/, "");
}
