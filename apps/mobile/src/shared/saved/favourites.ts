import { desc, eq, getTableColumns, sql } from "drizzle-orm";
import { v4 as uuid } from "uuid";

import type { Db } from "@/services/database/database";
import { favourites, savedPlaces } from "@/services/database/tables";

import type { Listing } from "../catalogue/listing";
import type { StoredQuery } from "../storage/useStored";
import { forgetUnsavedPlaces, rememberPlace, type SavedPlace } from "./savedPlaces";

export const MAX_NOTE_LENGTH = 500;

export type Favourite = typeof favourites.$inferSelect & { place: SavedPlace };

/** Newest first. */
export const favouritesQuery: StoredQuery<Favourite[]> = {
  key: "favourites",
  read: (db) =>
    db
      .select({ ...getTableColumns(favourites), place: savedPlaces })
      .from(favourites)
      .innerJoin(savedPlaces, eq(savedPlaces.id, favourites.targetId))
      .orderBy(desc(sql`${favourites}.rowid`)),
};

export async function addFavourite(db: Db, listing: Listing, now: number): Promise<void> {
  await rememberPlace(db, listing);
  await db
    .insert(favourites)
    .values({ id: uuid(), targetType: listing.type, targetId: listing.id, createdAt: now })
    .onConflictDoNothing();
}

/** Writing a note saves its subject. Clearing one leaves the heart as it is. */
export async function writeNote(db: Db, listing: Listing, note: string, now: number) {
  if (note !== "") {
    await addFavourite(db, listing, now);
  }
  await db.update(favourites).set({ note }).where(eq(favourites.targetId, listing.id));
}

export async function removeFavourite(db: Db, targetId: string): Promise<void> {
  await db.delete(favourites).where(eq(favourites.targetId, targetId));
  await forgetUnsavedPlaces(db);
}
