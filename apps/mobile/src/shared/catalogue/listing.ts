import type { Guide } from "@antique-show/shared/guide";
import type { Item, Vendor, Venue } from "@antique-show/types";

import { strings } from "../strings";

/** Any record that can be shown in a row or saved, with the records that it belongs to. */
export type Listing = { id: string; name: string; venue: Venue } & (
  | { type: "venue"; vendor?: undefined; item?: undefined }
  | { type: "vendor"; vendor: Vendor; item?: undefined }
  | { type: "item"; vendor: Vendor; item: Item }
);

export function findListing(guide: Guide, id: string): Listing | undefined {
  const item = guide.itemById.get(id);
  const vendor = item ? guide.vendorOf(item) : guide.vendorById.get(id);
  if (vendor) {
    const place = { id, vendor, venue: guide.venueOf(vendor) };
    return item
      ? { ...place, type: "item", name: item.title, item }
      : { ...place, type: "vendor", name: vendor.name };
  }
  const venue = guide.venueById.get(id);
  return venue && { type: "venue", id, name: venue.name, venue };
}

/** "Pecan Barn · Booth A1" */
export function describePlace(venueName: string, booth: string | null): string {
  return booth ? `${venueName} · ${strings.booth(booth)}` : venueName;
}
