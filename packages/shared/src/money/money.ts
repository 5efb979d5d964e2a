import type { Item, Vendor } from "@antique-show/types";

// Building a formatter costs far more than using one, above all on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

export function formatMoney(amount: number, currency: string): string {
  const digits = Number.isInteger(amount) ? 0 : 2;
  const key = `${currency}${digits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat("en-US", {
      style: "currency",
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formatters.set(key, formatter);
  return formatter.format(amount);
}

export function formatPriceRange(
  { priceMin, priceMax }: Pick<Vendor, "priceMin" | "priceMax">,
  currency: string
): string {
  const money = (amount: number) => formatMoney(amount, currency);
  if (priceMin === null) {
    return priceMax === null ? "Ask for price" : `Up to ${money(priceMax)}`;
  }
  if (priceMax === null) {
    return `From ${money(priceMin)}`;
  }
  return priceMin === priceMax ? money(priceMin) : `${money(priceMin)}–${money(priceMax)}`;
}

/** The piece's own price, or else its vendor's range. */
export function formatPrice(item: Item | undefined, vendor: Vendor, currency: string): string {
  return item?.price == null
    ? formatPriceRange(vendor, currency)
    : formatMoney(item.price, currency);
}

/** A vendor with no known lowest price never passes. A piece must also pass on its own price. */
export function isWithinBudget(limit: number, vendor: Vendor, item?: Item): boolean {
  return vendor.priceMin !== null && vendor.priceMin <= limit && (item?.price ?? 0) <= limit;
}
