import type { VenueCategory } from "@antique-show/types";

import type { Colours, Tone } from "@/design-system";

/** The dots give the eye something to follow while bare ground slides by. */
export const DOT_PITCH = 32;
export const DOT_RADIUS = 1;
export const DOT_OPACITY = 0.35;
export const SITE_EDGE_OPACITY = 0.4;

const SITE_TONES: Record<VenueCategory, Tone> = {
  shopping: "brand",
  dining: "warning",
  lodging: "info",
};

/** The colours of the plain ground, which has no streets: only the catalogue's own places. */
export function groundColours({ page, outline, tones }: Colours) {
  return {
    land: page,
    dots: outline,
    surroundings: tones.accent.tint,
    site: (category: VenueCategory) => tones[SITE_TONES[category]],
  };
}
