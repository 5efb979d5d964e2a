import type { Fix } from "../geo/index.ts";

/** Beyond this error, in metres, the order of neighbouring aisles cannot be trusted. */
const POOR_ACCURACY_M = 30;
/** Beyond this error, being inside it no longer means being in sight. */
const IN_SIGHT_M = 50;

export function isPoor(accuracy: Fix["accuracy"]): boolean {
  return accuracy !== null && accuracy > POOR_ACCURACY_M;
}

/**
 * How much can be said of a distance. Inside the error there is no distance or direction to give:
 * the place is `here`, or `withinError` when the error is too wide to call it so.
 */
export type Closeness = "here" | "withinError" | "roughly" | "measured";

export function closenessOf(distance: number, accuracy: Fix["accuracy"]): Closeness {
  if (accuracy !== null && distance <= accuracy) {
    return accuracy <= IN_SIGHT_M ? "here" : "withinError";
  }
  return isPoor(accuracy) ? "roughly" : "measured";
}
