import type { Essential, EssentialKind, Point, Venue } from "@antique-show/types";

import { distanceBetween } from "../geo/index.ts";
import { type Guide, perGuide } from "../guide/index.ts";
import { indexPoints } from "./point-index.ts";
import { pitchIndexOf } from "./shortlist.ts";

const AT_VENUE_M = 50;
/** About 40 minutes on foot from the closest booth. */
const FAR_FROM_SHOW_M = 3000;

export interface Whereabouts {
  relation: "at" | "near" | "far";
  venue: Venue;
  /** Metres to the venue's pin or its closest booth. */
  distance: number;
}

const venueIndexOf = perGuide((guide) => indexPoints(guide.venues));
const essentialIndexOf = perGuide((guide) => indexPoints(guide.essentials));

/** A venue has no outline, so its booths stand for its grounds. Null for a show with no venues. */
export function whereaboutsOf(guide: Guide, from: Point): Whereabouts | null {
  const [pin] = venueIndexOf(guide).nearest(from, 1);
  if (!pin) {
    return null;
  }
  const booth = pitchIndexOf(guide).nearest(from, 1)[0]?.vendors[0];
  const isBoothCloser = booth && distanceBetween(from, booth) < distanceBetween(from, pin);
  const distance = distanceBetween(from, isBoothCloser ? booth : pin);
  return {
    relation: distance <= AT_VENUE_M ? "at" : distance <= FAR_FROM_SHOW_M ? "near" : "far",
    venue: isBoothCloser ? guide.venueOf(booth) : pin,
    distance,
  };
}

export function nearestEssential(
  guide: Guide,
  from: Point,
  kind: EssentialKind
): Essential | undefined {
  return essentialIndexOf(guide).nearest(from, 1, (essential) => essential.kind === kind)[0];
}
