import {
  type Essential,
  ESSENTIAL_KINDS,
  type Point,
  type Vendor,
  type Venue,
  VENUE_CATEGORIES,
} from "@antique-show/types";

import { type Guide, perGuide } from "../guide/index.ts";

export const LAYERS = [...VENUE_CATEGORIES, "essentials"] as const;
export const PLACE_KINDS = ["vendor", ...VENUE_CATEGORIES, ...ESSENTIAL_KINDS] as const;

export type Layer = (typeof LAYERS)[number];
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A venue, a vendor or an essential, as the map sees it. */
export interface Place extends Point {
  id: string;
  kind: PlaceKind;
  layer: Layer;
  name: string | null;
}

export interface MapFilter {
  /** With none chosen, the map shows every venue and vendor. */
  layers: readonly Layer[];
  /** Keeps only these venues and vendors. Essentials cannot be saved, so it leaves them be. */
  savedIds?: Pick<ReadonlySet<string>, "has">;
}

function toPlace(record: Venue | Vendor | Essential, kind: PlaceKind, layer: Layer): Place {
  return { id: record.id, name: record.name, lat: record.lat, lon: record.lon, kind, layer };
}

/** The largest venues come first, so that they lead the clusters. */
const placesOf = perGuide((guide) => {
  const sizeOf = ({ id }: Venue) => guide.vendorsAt(id).length;
  const venues = [...guide.venues].sort((a, b) => sizeOf(b) - sizeOf(a));
  return [
    ...venues.map((venue) => toPlace(venue, venue.category, venue.category)),
    ...guide.vendors.map((vendor) => toPlace(vendor, "vendor", "shopping")),
    ...guide.essentials.map((essential) => toPlace(essential, essential.kind, "essentials")),
  ];
});

/** An item's place is its vendor's. */
export function findPlace(guide: Guide, id: string): Place | undefined {
  const placeId = guide.itemById.get(id)?.vendorId ?? id;
  return placesOf(guide).find((place) => place.id === placeId);
}

export function filterPlaces(guide: Guide, { layers, savedIds }: MapFilter): Place[] {
  const wantsEveryVenue = layers.length === 0 || (savedIds && layers.join() === "essentials");
  const shown = new Set<Layer>(wantsEveryVenue ? [...layers, ...VENUE_CATEGORIES] : layers);
  return placesOf(guide).filter(
    ({ id, layer }) => shown.has(layer) && (!savedIds || layer === "essentials" || savedIds.has(id))
  );
}
