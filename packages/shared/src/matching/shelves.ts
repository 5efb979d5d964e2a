import {
  type Item,
  type PieceTags,
  readItemTags,
  readVendorTags,
  type Vendor,
} from "@antique-show/types";

import { groupBy, perGuide } from "../guide/index.ts";
import { categoryMask, colourMask, styleMask } from "./masks.ts";

/** A piece, or with no `item` a vendor in its own right. */
export interface Listing {
  id: string;
  item: Item | undefined;
  vendor: Vendor;
  tags: PieceTags;
}

/** A listing with the places of its masks in `Shelves.styles` and `Shelves.colours`. */
export interface Entry {
  listing: Listing;
  style: number;
  colour: number;
}

/**
 * A show has far fewer distinct sets of styles and colours than pieces. A query weighs each set
 * once, and passes over whole shelves whose categories it does not want.
 */
export interface Shelves {
  styles: number[];
  colours: number[];
  byCategories: Map<number, Entry[]>;
}

function placeOf(mask: number, places: Map<number, number>): number {
  const place = places.get(mask) ?? places.size;
  places.set(mask, place);
  return place;
}

function shelve(listings: readonly Listing[]): Shelves {
  const styles = new Map<number, number>();
  const colours = new Map<number, number>();
  const entries = listings.map((listing) => ({
    listing,
    style: placeOf(styleMask(listing.tags.style), styles),
    colour: placeOf(colourMask(listing.tags.colours), colours),
  }));
  return {
    styles: [...styles.keys()],
    colours: [...colours.keys()],
    byCategories: groupBy(entries, ({ listing }) => categoryMask(listing.tags.categories)),
  };
}

/** Built on first use. Call it early, while a photo uploads, and the first ranking is instant. */
export const shelvesOf = perGuide((guide) => ({
  pieces: shelve(
    guide.items.map((item) => ({
      id: item.id,
      item,
      vendor: guide.vendorOf(item),
      tags: readItemTags(item),
    }))
  ),
  vendors: shelve(
    guide.vendors.map((vendor) => ({
      id: vendor.id,
      item: undefined,
      vendor,
      tags: { ...readVendorTags(vendor), kind: undefined },
    }))
  ),
}));
