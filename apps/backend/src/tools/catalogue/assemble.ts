import { groupBy } from "@antique-show/shared/guide";
import { type Catalogue, catalogueSchema, type Hours, type Item } from "@antique-show/types";

import { priceRangeOf } from "../price-range.ts";
import type { Draft } from "./sheets/draft.ts";

interface Edition {
  catalogueVersion: number;
  updatedAt: string;
  /** The address of each photo, by the name that the sheets give it. */
  photoUrls: ReadonlyMap<string, string>;
  pricesFromItems: boolean;
}

function inOrder(hours: Hours[]): Hours[] {
  const byKey = new Map(hours.map((entry) => [entry.date + entry.open + entry.close, entry]));
  return [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, entry]) => entry);
}

/** A blank end of the range comes from the items, unless that would cross the end that is given. */
function filledRange({ priceMin, priceMax }: Draft["vendors"][number], items: Item[]) {
  const own = priceRangeOf(items);
  const filled = { priceMin: priceMin ?? own.priceMin, priceMax: priceMax ?? own.priceMax };
  return (filled.priceMin ?? 0) <= (filled.priceMax ?? Infinity) ? filled : {};
}

/** The catalogue of a draft that has no errors. The schema drops the draft's extra fields. */
export function assemble(draft: Draft, edition: Edition): Catalogue {
  const { catalogueVersion, updatedAt, photoUrls, pricesFromItems } = edition;
  const hoursAt = groupBy(draft.hours, ({ venueId }) => venueId);
  const vendorsAt = groupBy(draft.vendors, ({ venueId }) => venueId);
  const itemsOf = groupBy(draft.items, ({ vendorId }) => vendorId);
  const pointOf = new Map(draft.venues.map(({ id, lat, lon }) => [id, { lat, lon }]));

  return catalogueSchema.parse({
    catalogueVersion,
    updatedAt,
    show: { ...draft.show, catalogueVersion, updatedAt },
    venues: draft.venues.map((venue) => ({
      ...venue,
      hours: inOrder(hoursAt.get(venue.id) ?? []),
      vendorIds: (vendorsAt.get(venue.id) ?? []).map(({ id }) => id),
    })),
    vendors: draft.vendors.map((vendor) => ({
      ...vendor,
      ...(vendor.point ?? pointOf.get(vendor.venueId)),
      ...(pricesFromItems && filledRange(vendor, itemsOf.get(vendor.id) ?? [])),
      photoUrls: vendor.photoUrls.map((name) => photoUrls.get(name)),
    })),
    items: draft.items.map((item) => ({ ...item, photoUrl: photoUrls.get(item.photoUrl) ?? "" })),
    essentials: draft.essentials.map((essential) => ({ ...essential, fetchedAt: updatedAt })),
  });
}
