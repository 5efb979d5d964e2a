import type { Item, Vendor } from "@antique-show/types";

/** The lowest and highest of the prices that are known. */
export function priceRangeOf(items: readonly Item[]): Pick<Vendor, "priceMin" | "priceMax"> {
  const prices = items.flatMap(({ price }) => price ?? []).sort((a, b) => a - b);
  return { priceMin: prices[0] ?? null, priceMax: prices.at(-1) ?? null };
}
