import { eq, getTableColumns } from "drizzle-orm";
import { v4 as uuid } from "uuid";

import type { Db } from "@/services/database/database";
import { mustVisits, savedPlaces } from "@/services/database/tables";

import type { Listing } from "../catalogue/listing";
import type { StoredQuery } from "../storage/useStored";
import { forgetUnsavedPlaces, rememberPlace, type SavedPlace } from "./savedPlaces";

export type MustVisit = typeof mustVisits.$inferSelect & { place: SavedPlace };

export const mustVisitsQuery: StoredQuery<MustVisit[]> = {
  key: "mustVisits",
  read: (db) =>
    db
      .select({ ...getTableColumns(mustVisits), place: savedPlaces })
      .from(mustVisits)
      .innerJoin(savedPlaces, eq(savedPlaces.id, mustVisits.vendorId))
      .orderBy(mustVisits.position),
};

const readInOrder = (db: Db) => db.select().from(mustVisits).orderBy(mustVisits.position);

async function renumber(db: Db, entries: (typeof mustVisits.$inferSelect)[]): Promise<void> {
  for (const [position, entry] of entries.entries()) {
    if (entry.position !== position) {
      await db.update(mustVisits).set({ position }).where(eq(mustVisits.id, entry.id));
    }
  }
}

/** Adds at the end. A vendor that is on the list already keeps its place. */
export async function addMustVisit(db: Db, vendor: Listing, now: number): Promise<void> {
  await rememberPlace(db, vendor);
  await db
    .insert(mustVisits)
    .values({
      id: uuid(),
      vendorId: vendor.id,
      position: await db.$count(mustVisits),
      addedAt: now,
    })
    .onConflictDoNothing();
}

export async function removeMustVisit(db: Db, vendorId: string): Promise<void> {
  await db.delete(mustVisits).where(eq(mustVisits.vendorId, vendorId));
  await renumber(db, await readInOrder(db));
  await forgetUnsavedPlaces(db);
}

export async function moveMustVisit(db: Db, vendorId: string, to: number): Promise<void> {
  const entries = await readInOrder(db);
  const others = entries.filter((entry) => entry.vendorId !== vendorId);
  others.splice(to, 0, ...entries.filter((entry) => entry.vendorId === vendorId));
  await renumber(db, others);
}

export function setVisited(db: Db, vendorId: string, visited: boolean) {
  return db.update(mustVisits).set({ visited }).where(eq(mustVisits.vendorId, vendorId));
}
