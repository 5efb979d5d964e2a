import type { Point, VenueCategory } from "@antique-show/types";

import { offsetBy } from "../geo/index.ts";
import { type Guide, perGuide } from "../guide/index.ts";
import { type Bounds, boundsOf } from "./viewport.ts";

const CORNERS = 32;
const GROUNDS_MARGIN_M = 14;
/** Five and fifteen minutes on foot. Neighbours' outlines merge, and trace the shape of the show. */
const SURROUNDINGS_MARGIN_M = 375;
const OUTSKIRTS_MARGIN_M = 1125;

export interface Outline {
  /** A closed ring, anticlockwise. */
  ring: Point[];
  bounds: Bounds;
}

/** The catalogue gives a venue no outline, so its pin and its booths stand for one. */
export interface Grounds {
  venueId: string;
  category: VenueCategory;
  /** Hugs the booths. */
  site: Outline;
  surroundings: Outline;
  outskirts: Outline;
}

const DIRECTIONS = Array.from({ length: CORNERS + 1 }, (_, corner) => {
  const angle = (2 * Math.PI * (corner % CORNERS)) / CORNERS;
  return { east: Math.cos(angle), north: Math.sin(angle) };
});

function outlinesAround(pin: Point, booths: readonly Point[]) {
  const squeeze = Math.cos((pin.lat * Math.PI) / 180);
  const extremes = DIRECTIONS.map(({ east, north }) => {
    let [furthest, most] = [pin, 0];
    for (const booth of booths) {
      const reach = (booth.lon - pin.lon) * squeeze * east + (booth.lat - pin.lat) * north;
      if (reach > most) {
        furthest = booth;
        most = reach;
      }
    }
    return { furthest, east, north };
  });
  const outline = (marginM: number): Outline => {
    const ring = extremes.map(({ furthest, east, north }) =>
      offsetBy(furthest, east * marginM, north * marginM)
    );
    return { ring, bounds: boundsOf(ring) };
  };
  return {
    site: outline(GROUNDS_MARGIN_M),
    surroundings: outline(SURROUNDINGS_MARGIN_M),
    outskirts: outline(OUTSKIRTS_MARGIN_M),
  };
}

export const groundsOf: (guide: Guide) => Grounds[] = perGuide((guide) =>
  guide.venues.map((venue) => ({
    venueId: venue.id,
    category: venue.category,
    ...outlinesAround(venue, guide.vendorsAt(venue.id)),
  }))
);
