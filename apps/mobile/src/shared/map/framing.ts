import type { Framing } from "@antique-show/shared/clusters";
import type { Guide } from "@antique-show/shared/guide";
import type { Point } from "@antique-show/types";

/** Shows a venue with some of what is around it. */
const VENUE_ZOOM = 17.5;
/** Shows the aisles that a walker is among. */
const WALKING_ZOOM = 19;

export function framePoints(points: readonly Point[]): Framing {
  return { points, closestZoom: WALKING_ZOOM };
}

export function frameShow({ venues, centre }: Guide): Framing {
  return { points: venues.length > 0 ? venues : [centre], closestZoom: VENUE_ZOOM };
}

/** A venue with all its booths, or any other place on its own. */
export function framePlace(guide: Guide, place: Point & { id: string }): Framing {
  return guide.venueById.has(place.id)
    ? { points: [place, ...guide.vendorsAt(place.id)], closestZoom: VENUE_ZOOM }
    : framePoints([place]);
}
