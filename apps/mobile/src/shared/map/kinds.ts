import type { Colours, IconName } from "@/design-system";

import { ESSENTIAL_ICONS, VENUE_ICONS } from "../pictures/icons";
import type { MarkerKind } from "./marker";

export const KIND_ICONS: Record<MarkerKind, IconName> = {
  ...VENUE_ICONS,
  ...ESSENTIAL_ICONS,
  vendor: "storefront-outline",
  car: "car",
};

/** Each of these carries the `onFill` ink. */
export function fillOf(kind: MarkerKind, colours: Colours): string {
  switch (kind) {
    case "vendor":
    case "shopping":
      return colours.brandFill;
    case "dining":
      return colours.tones.warning.ink;
    case "lodging":
      return colours.tones.info.ink;
    case "car":
      return colours.text;
    default:
      return colours.tones.success.ink;
  }
}
