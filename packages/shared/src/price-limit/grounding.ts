import type { Item, Question, Vendor } from "@antique-show/types";

import type { Guide } from "../guide/index.ts";
import { isWithinBudget } from "../money/index.ts";
import type { PriceLimit } from "./price-limit.ts";
import { limitOf, threadOf } from "./thread.ts";

export function meetsLimit({ min, max }: PriceLimit, vendor: Vendor, item?: Item): boolean {
  return (
    (max === undefined || isWithinBudget(max, vendor, item)) &&
    (min === undefined || (item?.price ?? vendor.priceMax ?? min) >= min)
  );
}

/** The cited ids that may be shown: in the catalogue, within the limit, and each only once. */
export function groundIds(guide: Guide, question: Question, ids: readonly string[]): string[] {
  const limit = limitOf(threadOf(question));
  return [...new Set(ids)].filter((id) => {
    const item = guide.itemById.get(id);
    const vendor = item ? guide.vendorOf(item) : guide.vendorById.get(id);
    // A venue has no price, so it cannot be shown to meet a limit.
    return vendor
      ? meetsLimit(limit, vendor, item)
      : guide.venueById.has(id) && limit.min === undefined && limit.max === undefined;
  });
}
