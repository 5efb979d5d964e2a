import type { VenueCategory } from "@antique-show/types";

import type { Colours, Tone } from "@/design-system";

/** The dots give the eye something to follow while bare ground slides by. */
export const DOT_PITCH = 32;
export const DOT_RADIUS = 1.1;
export const DOT_OPACITY = 0.35;
export const SITE_EDGE_OPACITY = 0.4;
/** Booths are marked from this zoom, so that a cluster's rows show before its pins do. */
export const BOOTHS_FROM_ZOOM = 16;
export const BOOTHS_GROW_TO_ZOOM = 19;
export const BOOTH_RADIUS_M = 1.3;
export const BOOTH_OPACITY = 0.35;

const SITE_TONES: Record<VenueCategory, Tone> = {
  shopping: "brand",
  dining: "warning",
  lodging: "info",
};

/** The colours of the plain ground, which has no streets: only the catalogue's own places. */
export function groundColours({ page, inset, brand, outline, tones }: Colours) {
  return {
    land: page,
    dots: outline,
    outskirts: inset,
    surroundings: tones.accent.tint,
    booths: brand,
    site: (category: VenueCategory) => tones[SITE_TONES[category]],
  };
}
