import type { PlaceKind } from "@antique-show/shared/clusters";
import { counted } from "@antique-show/shared/words";

import { strings as shared } from "../strings";

const plurals: Record<PlaceKind, [one: string, many: string]> = {
  vendor: ["vendor", "vendors"],
  shopping: ["shopping venue", "shopping venues"],
  dining: ["place to eat", "places to eat"],
  lodging: ["place to stay", "places to stay"],
  atm: ["ATM", "ATMs"],
  food: ["food stall", "food stalls"],
  restroom: ["restroom", "restrooms"],
};

export const strings = {
  map: "Map of the show",
  you: "Your location",
  scale: (distance: string) => `Scale: ${distance}`,
  kinds: {
    vendor: "Vendor",
    ...shared.venueCategories,
    ...shared.essentialKinds,
  } satisfies Record<PlaceKind, string>,
  count: (kind: PlaceKind, count: number) => counted(count, ...plurals[kind]),
  andMore: (venue: string, more: number) => `${venue} +${more}`,
  around: (contents: string, venue: string) => `${contents}, around ${venue}`,
};
