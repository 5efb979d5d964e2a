import { z } from "zod";

export const VENUE_CATEGORIES = ["shopping", "dining", "lodging"] as const;
export const ESSENTIAL_KINDS = ["atm", "food", "restroom"] as const;
export const DEFAULT_ESSENTIALS_RADIUS_M = 3000;

const id = z.string().min(1);
const words = z.array(z.string());
const price = z.number().nonnegative().nullable();
const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Expected a time as HH:mm");
const timestamp = z.iso.datetime({ offset: true });
const version = z.int().nonnegative();

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

/** Wall-clock times in the show's zone. A close at or before the open is on the next day. */
export const hoursSchema = z.object({ date: z.iso.date(), open: clockTime, close: clockTime });

export const venueSchema = z.object({
  id,
  name: z.string(),
  ...pointSchema.shape,
  category: z.enum(VENUE_CATEGORIES),
  hours: z.array(hoursSchema),
  admission: z.string(),
  vendorIds: z.array(id),
});

export const vendorSchema = z.object({
  id,
  name: z.string(),
  venueId: id,
  booth: z.string().nullable(),
  ...pointSchema.shape,
  styleTags: words,
  categories: words,
  priceMin: price,
  priceMax: price,
  photoUrls: words,
});

export const itemSchema = z.object({
  id,
  vendorId: id,
  title: z.string(),
  tags: words,
  colours: words,
  price,
  /** A path on the backend, such as `/photos/i12.webp`, or "" when there is no picture. */
  photoUrl: z.string(),
});

export const essentialSchema = z.object({
  id,
  kind: z.enum(ESSENTIAL_KINDS),
  ...pointSchema.shape,
  name: z.string().nullable(),
  fetchedAt: timestamp,
});

export const showSchema = z.object({
  seasonName: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  notes: z.string(),
  timeZone: z.string().refine(isTimeZone, "Expected a time zone such as America/Chicago"),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/, "Expected a currency code such as USD")
    .default("USD"),
  /** The middle of the venues, when left out. */
  centre: pointSchema.optional(),
  essentialsRadiusM: z.number().positive().default(DEFAULT_ESSENTIALS_RADIUS_M),
  /** True for the sample show, which the app then says is made up. */
  fictional: z.boolean().default(false),
  /** Copies of the catalogue's own fields, which are the ones to read. */
  catalogueVersion: version.optional(),
  updatedAt: timestamp.optional(),
});

/**
 * Unknown fields are dropped and unknown tags kept, so an old app reads a newer catalogue.
 * It is compiled because a phone checks its whole cache at every launch.
 */
export const catalogueSchema = z.compile(
  z.object({
    catalogueVersion: version,
    updatedAt: timestamp,
    show: showSchema,
    venues: z.array(venueSchema),
    vendors: z.array(vendorSchema),
    items: z.array(itemSchema),
    essentials: z.array(essentialSchema),
  })
);

export type Point = z.infer<typeof pointSchema>;
export type Hours = z.infer<typeof hoursSchema>;
export type Venue = z.infer<typeof venueSchema>;
export type VenueCategory = Venue["category"];
export type Vendor = z.infer<typeof vendorSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Essential = z.infer<typeof essentialSchema>;
export type EssentialKind = Essential["kind"];
export type Show = z.infer<typeof showSchema>;
export type Catalogue = z.infer<typeof catalogueSchema>;
