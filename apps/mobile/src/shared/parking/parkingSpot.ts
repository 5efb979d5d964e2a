import { tidyParkingLabel } from "@antique-show/shared/parking";
import type { Point } from "@antique-show/types";
import { v4 as uuid } from "uuid";

import type { Db } from "@/services/database/database";
import { parkingSpots } from "@/services/database/tables";

import { useStored } from "../storage/useStored";

export type ParkingSpot = typeof parkingSpots.$inferSelect;

export async function readParkingSpot(db: Db): Promise<ParkingSpot | null> {
  const [spot] = await db.select().from(parkingSpots);
  return spot ?? null;
}

export function deleteParkingSpot(db: Db) {
  return db.delete(parkingSpots);
}

/** Only one spot is kept. The old label goes with the old spot, which it described. */
export async function replaceParkingSpot(db: Db, { lat, lon }: Point, savedAt: number) {
  await deleteParkingSpot(db);
  await db.insert(parkingSpots).values({ id: uuid(), lat, lon, label: "", savedAt });
}

export function labelParkingSpot(db: Db, typed: string) {
  return db.update(parkingSpots).set({ label: tidyParkingLabel(typed) });
}

export function useParkingSpot(): ParkingSpot | null {
  return useStored({ key: "parkingSpot", read: readParkingSpot }) ?? null;
}
