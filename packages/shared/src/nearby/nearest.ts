import type { Point, Vendor, Venue } from "@antique-show/types";

import { bearingBetween, distanceBetween } from "../geo/index.ts";
import type { Guide } from "../guide/index.ts";
import { type OpenState, openStateOf, type ShowTime } from "../hours/index.ts";
import { type Pitch, type ShortlistFilters, shortlistOf, type VendorIds } from "./shortlist.ts";

export interface NearbyFilters extends ShortlistFilters {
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

export function legBetween(from: Point, to: Point): Leg {
  return { distance: distanceBetween(from, to), bearing: bearingBetween(from, to) };
}

export function measureVendor(
  guide: Guide,
  vendor: Vendor,
  { from, time }: Pick<NearbyQuery, "from" | "time">
): NearbyVendor {
  const venue = guide.venueOf(vendor);
  const { distance, bearing } = legBetween(from, vendor);
  return { vendor, venue, distance, bearing, open: openStateOf(venue, time) };
}

/** The nearest vendors of those that pass the filters. Those on one point go in booth order. */
export function findNearby(guide: Guide, query: NearbyQuery): NearbyVendor[] {
  const { from, time, count, filters } = query;
  const isUnvisited = ({ id }: Vendor) => !filters.visited?.has(id);
  const hasUnvisited = filters.visited && ((pitch: Pitch) => pitch.vendors.some(isUnvisited));
  const rows: NearbyVendor[] = [];
  for (const pitch of shortlistOf(guide, filters, time).nearest(from, count, hasUnvisited)) {
    for (const vendor of pitch.vendors) {
      if (rows.length === count) {
        return rows;
      }
      if (isUnvisited(vendor)) {
        rows.push(measureVendor(guide, vendor, query));
      }
    }
  }
  return rows;
}
