import { STYLE_MATCH_CATEGORIES, type Tags } from "@antique-show/types";

import type { Guide } from "../guide/index.ts";
import { isMetal, WORDS_USED } from "../pairing/index.ts";
import { categoryMask, colourMask, styleMask } from "./masks.ts";
import { shelvesOf } from "./shelves.ts";

/**
 * By vendor id, how many jewels, scarves and accessories share the outfit's style or one of its
 * main colours. A metal alone does not count. Vendors with none are left out.
 */
export function countMatchesByVendor(guide: Guide, outfit: Tags): ReadonlyMap<string, number> {
  const { styles, colours, byCategories } = shelvesOf(guide).pieces;
  const used = WORDS_USED.style;
  const style = styleMask(outfit.style.slice(0, used.style));
  const cloth = colourMask(outfit.colours.slice(0, used.colours).filter((one) => !isMetal(one)));
  const wearable = categoryMask(STYLE_MATCH_CATEGORIES);
  const counts = new Map<string, number>();
  for (const [categories, entries] of byCategories) {
    for (const entry of categories & wearable ? entries : []) {
      if ((styles[entry.style] ?? 0) & style || (colours[entry.colour] ?? 0) & cloth) {
        const { id } = entry.listing.vendor;
        counts.set(id, (counts.get(id) ?? 0) + 1);
      }
    }
  }
  return counts;
}
