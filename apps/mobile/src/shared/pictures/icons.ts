import type { Category, EssentialKind, VenueCategory } from "@antique-show/types";

import type { IconName } from "@/design-system";

export const CATEGORY_ICONS: Record<Category, IconName> = {
  jewellery: "necklace",
  scarves: "ribbon",
  accessories: "purse",
  clothing: "hanger",
  tables: "table-furniture",
  seating: "sofa-single",
  storage: "dresser",
  beds: "bed",
  lighting: "lamp",
  rugs: "rug",
  textiles: "texture-box",
  ceramics: "kettle",
  glassware: "glass-wine",
  silverware: "silverware-fork-knife",
  mirrors: "mirror",
  clocks: "clock-time-ten-outline",
  art: "image-frame",
  decor: "candelabra",
  garden: "watering-can",
};

export const VENUE_ICONS: Record<VenueCategory, IconName> = {
  shopping: "barn",
  dining: "silverware-fork-knife",
  lodging: "bed-outline",
};

export const ESSENTIAL_ICONS: Record<EssentialKind, IconName> = {
  restroom: "human-male-female",
  atm: "cash",
  food: "food-outline",
};
