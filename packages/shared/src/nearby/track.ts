import { distanceBetween, type Fix } from "../geo/index.ts";
import { isPoor } from "./precision.ts";

const REFRESH_STEP_M = 25;
/** A fix is much better when it at least halves the error, and by this many metres. */
const WORTHWHILE_GAIN_M = 10;
const MUCH_WORSE_FACTOR = 3;
const RECENT_MS = 30_000;
const FIXES_TO_CONFIRM_A_JUMP = 3;

/** What a stream of fixes has shown so far. */
export interface Track {
  /** The fix that lists are measured from. It stays the same object until a refresh is due. */
  anchor: Fix;
  /** The newest fix that was not held back. */
  latest: Fix;
  /** How many held fixes in a row have put the walker too far from `latest` for both to be right. */
  dissent: number;
}

function isSuspect(fix: Fix, latest: Fix): boolean {
  return (
    isPoor(fix.accuracy) &&
    (fix.accuracy ?? 0) >= MUCH_WORSE_FACTOR * (latest.accuracy ?? Infinity) &&
    Math.abs(fix.time - latest.time) < RECENT_MS
  );
}

function contradicts(fix: Fix, latest: Fix): boolean {
  return distanceBetween(fix, latest) > (fix.accuracy ?? 0) + (latest.accuracy ?? 0);
}

function isMuchBetter({ accuracy }: Fix, anchor: Fix): boolean {
  return (
    accuracy !== null &&
    anchor.accuracy !== null &&
    anchor.accuracy - accuracy >= Math.max(accuracy, WORTHWHILE_GAIN_M)
  );
}

/** The 25 m rule. It lives here because browsers ignore a distance filter and phones miss it. */
export function advanceTrack(track: Track | null, fix: Fix): Track {
  if (!track) {
    return { anchor: fix, latest: fix, dissent: 0 };
  }
  if (isSuspect(fix, track.latest)) {
    const dissent = contradicts(fix, track.latest) ? track.dissent + 1 : 0;
    if (dissent < FIXES_TO_CONFIRM_A_JUMP) {
      return { ...track, dissent };
    }
  }
  const isDue =
    distanceBetween(track.anchor, fix) >= REFRESH_STEP_M || isMuchBetter(fix, track.anchor);
  return { anchor: isDue ? fix : track.anchor, latest: fix, dissent: 0 };
}
