import type { Catalogue, Essential, Item, Point, Show, Vendor, Venue } from "@antique-show/types";

const ORIGIN: Point = { lat: 30.06, lon: -96.69 };
const METRES_PER_DEGREE = 111_195;
const UPDATED_AT = "2027-03-20T12:00:00Z";

/** Noon on the second day of the built show, when its venue is open. */
export const SHOW_NOON = Date.parse("2027-03-27T17:00:00Z");

/** A point so many metres east and north of the built show's first venue. */
export function at(east: number, north: number): Point {
  return {
    lat: ORIGIN.lat + north / METRES_PER_DEGREE,
    lon: ORIGIN.lon + east / METRES_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
  };
}

export function aVenue(fields: Partial<Venue> = {}): Venue {
  return {
    id: "p1",
    name: "Pecan Barn",
    ...ORIGIN,
    category: "shopping",
    hours: [26, 27, 28].map((day) => ({ date: `2027-03-${day}`, open: "09:00", close: "18:00" })),
    admission: "Free",
    vendorIds: [],
    ...fields,
  };
}

export function aVendor(fields: Partial<Vendor> = {}): Vendor {
  return {
    id: "v1",
    name: "Silver Spur",
    venueId: "p1",
    booth: "A1",
    ...ORIGIN,
    styleTags: ["western"],
    categories: ["jewellery"],
    priceMin: 20,
    priceMax: 900,
    photoUrls: [],
    ...fields,
  };
}

export function anItem(fields: Partial<Item> = {}): Item {
  return {
    id: "i1",
    vendorId: "v1",
    title: "Concho necklace",
    tags: ["western", "necklace", "silver"],
    colours: ["silver"],
    price: 120,
    photoUrl: "",
    ...fields,
  };
}

export function anEssential(fields: Partial<Essential> = {}): Essential {
  return { id: "e1", kind: "restroom", ...ORIGIN, name: null, fetchedAt: UPDATED_AT, ...fields };
}

export function aCatalogue({
  show,
  venues = [aVenue()],
  vendors = [aVendor()],
  ...fields
}: Partial<Omit<Catalogue, "show">> & { show?: Partial<Show> } = {}): Catalogue {
  return {
    catalogueVersion: 1,
    updatedAt: UPDATED_AT,
    show: {
      seasonName: "Spring Show",
      startDate: "2027-03-26",
      endDate: "2027-03-28",
      notes: "",
      timeZone: "America/Chicago",
      currency: "USD",
      essentialsRadiusM: 3000,
      fictional: false,
      ...show,
    },
    venues: venues.map((venue) => ({
      ...venue,
      vendorIds: vendors.filter(({ venueId }) => venueId === venue.id).map(({ id }) => id),
    })),
    vendors,
    items: [anItem()],
    essentials: [],
    ...fields,
  };
}
