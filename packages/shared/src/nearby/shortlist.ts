import { type Category, type Point, readVendorTags, type Vendor } from "@antique-show/types";

import { compareBooths } from "../geo/index.ts";
import { groupBy, type Guide, perGuide } from "../guide/index.ts";
import { isOpen, openStateOf, type ShowTime } from "../hours/index.ts";
import { indexPoints, type PointIndex } from "./point-index.ts";

/** Never change one in place: a shortlist is kept for as long as it gets the same object. */
export type VendorIds = Pick<ReadonlySet<string>, "has">;

export interface ShortlistFilters {
  category?: Category;
  openNow?: boolean;
  saved?: VendorIds;
  matching?: VendorIds;
}

/** The vendors on one point, in booth order. Those with no position share their venue's. */
export interface Pitch extends Point {
  vendors: Vendor[];
}

const pitchesOf = perGuide((guide) => {
  const pitches: Pitch[] = [];
  for (const vendors of groupBy(guide.vendors, ({ lat, lon }) => `${lat} ${lon}`).values()) {
    const [first] = vendors.sort((a, b) => compareBooths(a.booth, b.booth));
    if (first) {
      pitches.push({ lat: first.lat, lon: first.lon, vendors });
    }
  }
  return pitches;
});

export const pitchIndexOf = perGuide((guide) => indexPoints(pitchesOf(guide)));

const sellersOf = perGuide((guide) => {
  const sellers = new Map<Category, Set<Vendor>>();
  for (const vendor of guide.vendors) {
    for (const category of readVendorTags(vendor).categories) {
      sellers.set(category, (sellers.get(category) ?? new Set<Vendor>()).add(vendor));
    }
  }
  return sellers;
});

/** The categories that some vendor sells. */
export function categoriesOnSale(guide: Guide): Category[] {
  return [...sellersOf(guide).keys()].sort();
}

function indexPassing(guide: Guide, passes: (vendor: Vendor) => boolean) {
  const pitches: Pitch[] = [];
  for (const { lat, lon, vendors } of pitchesOf(guide)) {
    if (vendors.some(passes)) {
      pitches.push({ lat, lon, vendors: vendors.filter(passes) });
    }
  }
  return indexPoints(pitches);
}

const lastShortlistOf = perGuide<{ inputs?: unknown[]; index?: PointIndex<Pitch> }>(() => ({}));

/**
 * An index of only the vendors that pass, kept until a filter changes or a venue opens or closes.
 * Filtering during the search would visit the whole show on each refresh when few vendors pass.
 */
export function shortlistOf(
  guide: Guide,
  { category, openNow, saved, matching }: ShortlistFilters,
  time: ShowTime
): PointIndex<Pitch> {
  if (!category && !openNow && !saved && !matching) {
    return pitchIndexOf(guide);
  }
  const closedIds = openNow
    ? guide.venues.filter((venue) => !isOpen(openStateOf(venue, time))).map(({ id }) => id)
    : [];
  const inputs = [category, saved, matching, closedIds.join("\n")];
  const last = lastShortlistOf(guide);
  if (!last.index || inputs.some((input, place) => input !== last.inputs?.[place])) {
    const closed = new Set(closedIds);
    const sellers = category && (sellersOf(guide).get(category) ?? new Set());
    last.inputs = inputs;
    last.index = indexPassing(
      guide,
      (vendor) =>
        (!saved || saved.has(vendor.id)) &&
        (!matching || matching.has(vendor.id)) &&
        (!sellers || sellers.has(vendor)) &&
        !closed.has(vendor.venueId)
    );
  }
  return last.index;
}
