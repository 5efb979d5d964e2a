import type { Guide } from "@antique-show/shared/guide";
import { and, eq, notInArray } from "drizzle-orm";

import type { Db } from "@/services/database/database";
import { favourites, mustVisits, savedPlaces, showDates } from "@/services/database/tables";

import { findListing, type Listing } from "../catalogue/listing";

export type SavedPlace = typeof savedPlaces.$inferSelect;

function placeOf({ id, name, vendor, venue }: Listing): SavedPlace {
  const { lat, lon } = vendor ?? venue;
  return {
    id,
    name,
    vendorId: vendor?.id ?? null,
    vendorName: vendor?.name ?? null,
    venueName: venue.name,
    booth: vendor?.booth ?? null,
    lat,
    lon,
    listed: true,
  };
}

export function rememberPlace(db: Db, listing: Listing) {
  const place = placeOf(listing);
  return db
    .insert(savedPlaces)
    .values(place)
    .onConflictDoUpdate({ target: savedPlaces.id, set: place });
}

/** Keeps `savedPlaces` to exactly what is a favourite or on Must-visit. */
export function forgetUnsavedPlaces(db: Db) {
  return db
    .delete(savedPlaces)
    .where(
      and(
        notInArray(savedPlaces.id, db.select({ id: favourites.targetId }).from(favourites)),
        notInArray(savedPlaces.id, db.select({ id: mustVisits.vendorId }).from(mustVisits))
      )
    );
}

function agrees<Row extends object>(stored: Row | undefined, wanted: Row): boolean {
  return (Object.keys(wanted) as (keyof Row)[]).every((key) => stored?.[key] === wanted[key]);
}

/** Brings the stored copies up to date with the catalogue, writing only what has changed. */
export async function followCatalogue(db: Db, guide: Guide): Promise<void> {
  for (const stored of await db.select().from(savedPlaces)) {
    const listing = findListing(guide, stored.id);
    const place = listing ? placeOf(listing) : { ...stored, listed: false };
    if (!agrees(stored, place)) {
      await db.update(savedPlaces).set(place).where(eq(savedPlaces.id, stored.id));
    }
  }
  const { startDate, endDate, timeZone } = guide.show;
  const dates = { startDate, endDate, timeZone };
  if (!agrees(await db.select().from(showDates).get(), dates)) {
    await db.delete(showDates);
    await db.insert(showDates).values(dates);
  }
}
