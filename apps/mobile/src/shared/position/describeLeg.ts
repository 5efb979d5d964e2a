import {
  compassPoint,
  formatDistance,
  minutesOnFoot,
  speakDistance,
  type Units,
} from "@antique-show/shared/geo";
import { closenessOf, type Leg } from "@antique-show/shared/nearby";

import { strings } from "./strings";

/** Closer than this, the two points are one and no direction leads between them. */
const SAME_POINT_M = 1;
const LONGEST_IN_MINUTES = 99;

/** What may honestly be said from a starting point. */
export interface Precision {
  accuracy: number | null;
  isPlanning: boolean;
  units: Units;
}

export interface LegWords {
  distance: string;
  /** Missing when the place is inside the error, where any direction would be a guess. */
  way?: { bearing: number; walk: string };
  spoken: string;
}

function describeWalk(metres: number) {
  const minutes = minutesOnFoot(metres);
  const hours = Math.round(minutes / 60);
  return minutes > LONGEST_IN_MINUTES
    ? { shown: strings.leg.hours(hours), spoken: strings.leg.spokenHours(hours) }
    : { shown: strings.leg.minutes(minutes), spoken: strings.leg.spokenMinutes(minutes) };
}

export function describeLeg({ distance, bearing }: Leg, precision: Precision): LegWords {
  const { accuracy, isPlanning, units } = precision;
  const closeness = closenessOf(distance, accuracy);
  if (closeness === "here") {
    return { distance: strings.leg.here, spoken: strings.leg.here };
  }
  if (closeness === "withinError") {
    return {
      distance: strings.leg.within(formatDistance(accuracy ?? 0, units)),
      spoken: strings.leg.spokenWithin(speakDistance(accuracy ?? 0, units)),
    };
  }
  const [shown, spoken] = [formatDistance(distance, units), speakDistance(distance, units)];
  if (distance < SAME_POINT_M) {
    return isPlanning
      ? { distance: strings.leg.atStart, spoken: strings.leg.atStart }
      : { distance: shown, spoken };
  }
  const isRough = closeness === "roughly";
  const walk = describeWalk(distance);
  const howFar = isRough ? strings.leg.spokenRoughly(spoken) : spoken;
  return {
    distance: isRough ? strings.leg.roughly(shown) : shown,
    way: { bearing, walk: walk.shown },
    spoken: `${howFar} ${compassPoint(bearing).word}, ${walk.spoken}`,
  };
}
