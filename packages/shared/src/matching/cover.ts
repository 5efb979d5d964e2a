import { readItemTags } from "@antique-show/types";

import type { Guide } from "../guide/index.ts";
import type { Match, Search } from "./search.ts";

/** A row's picture. For a vendor, a piece of a kind that she seeks, if it has one. */
export function coverOf(guide: Guide, match: Match, { query }: Search): string | undefined {
  const piece =
    match.item ??
    guide
      .itemsOf(match.vendor.id)
      .find(
        (item) =>
          item.photoUrl &&
          readItemTags(item).categories.some((category) => query.categories.includes(category))
      );
  return piece?.photoUrl;
}
