import {
  type Category,
  type Point,
  readVendorTags,
  type Vendor,
  type Venue,
} from "@antique-show/types";

import { bearingBetween, compareBooths, distanceBetween } from "../geo/index.ts";
import { groupBy, type Guide, perGuide } from "../guide/index.ts";
import { isOpen, type OpenState, openStateOf, type ShowTime } from "../hours/index.ts";
import { indexPoints } from "./point-index.ts";

type VendorIds = Pick<ReadonlySet<string>, "has">;

export interface NearbyFilters {
  category?: Category;
  openNow?: boolean;
  /** Keeps only these vendors. */
  saved?: VendorIds;
  /** Keeps only these vendors. */
  matching?: VendorIds;
  /** Leaves these vendors out. */
  visited?: VendorIds;
}

export interface NearbyQuery {
  from: Point;
  time: ShowTime;
  count: number;
  filters: NearbyFilters;
}

/** A straight line, in metres and in degrees from true north. */
export interface Leg {
  distance: number;
  bearing: number;
}

export interface NearbyVendor extends Leg {
  vendor: Vendor;
  venue: Venue;
  open: OpenState;
}

/** Vendors with no position of their own all stand on their venue's point. */
interface Pitch extends Point {
  vendors: Vendor[];
}

export function legBetween(from: Point, to: Point): Leg {
  return { distance: distanceBetween(from, to), bearing: bearingBetween(from, to) };
}

function indexPitches(vendors: readonly Vendor[]) {
  const pitches: Pitch[] = [];
  for (const group of groupBy(vendors, ({ lat, lon }) => `${lat} ${lon}`).values()) {
    const [first] = group.sort((a, b) => compareBooths(a.booth, b.booth));
    if (first) {
      pitches.push({ lat: first.lat, lon: first.lon, vendors: group });
    }
  }
  return indexPoints(pitches);
}

export const pitchIndexOf = perGuide((guide) => indexPitches(guide.vendors));

const vendorsByCategory = perGuide((guide) => {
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
  return [...vendorsByCategory(guide).keys()].sort();
}

function toPredicate(guide: Guide, { time, filters }: NearbyQuery) {
  const { category, openNow, saved, matching, visited } = filters;
  const sellers = category && (vendorsByCategory(guide).get(category) ?? new Set());
  const openVenues = openNow
    ? new Set(guide.venues.filter((venue) => isOpen(openStateOf(venue, time))).map(({ id }) => id))
    : undefined;
  return (vendor: Vendor) =>
    (!saved || saved.has(vendor.id)) &&
    (!matching || matching.has(vendor.id)) &&
    (!sellers || sellers.has(vendor)) &&
    (!openVenues || openVenues.has(vendor.venueId)) &&
    !visited?.has(vendor.id);
}

/** The nearest vendors of those that pass the filters. Those on one point go in booth order. */
export function findNearby(guide: Guide, query: NearbyQuery): NearbyVendor[] {
  const { from, time, count } = query;
  const passes = toPredicate(guide, query);
  const pitches = pitchIndexOf(guide).nearest(from, count, ({ vendors }) => vendors.some(passes));
  const rows: NearbyVendor[] = [];
  for (const pitch of pitches) {
    const { distance, bearing } = legBetween(from, pitch);
    for (const vendor of pitch.vendors) {
      if (rows.length === count) {
        return rows;
      }
      if (passes(vendor)) {
        const venue = guide.venueOf(vendor);
        rows.push({ vendor, venue, distance, bearing, open: openStateOf(venue, time) });
      }
    }
  }
  return rows;
}
