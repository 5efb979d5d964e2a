import { QUIET_MS, type WatchedVendor } from "@antique-show/shared/alerts";
import { eq, inArray, sql } from "drizzle-orm";

import type { Db } from "@/services/database/database";
import { alertLog, savedPlaces } from "@/services/database/tables";

export interface SavedVendor extends WatchedVendor {
  id: string;
  name: string;
  venueName: string;
  booth: string | null;
}

/** Each listed vendor that is saved, or has a saved piece, once. */
export async function readSavedVendors(db: Db): Promise<SavedVendor[]> {
  const rows = await db
    .select({ place: savedPlaces, lastAlertAt: alertLog.firedAt })
    .from(savedPlaces)
    .leftJoin(alertLog, eq(alertLog.vendorId, savedPlaces.vendorId))
    .where(eq(savedPlaces.listed, true))
    .groupBy(savedPlaces.vendorId);
  return rows.flatMap(
    ({ place: { vendorId, vendorName, venueName, booth, lat, lon }, lastAlertAt }) =>
      vendorId === null || vendorName === null
        ? []
        : { id: vendorId, name: vendorName, venueName, booth, lat, lon, lastAlertAt }
  );
}

/** Resolves to the vendors that this caller won. One statement, because runs can overlap. */
export async function claimAlerts(db: Db, vendorIds: string[], now: number): Promise<string[]> {
  const claimed = await db
    .insert(alertLog)
    .values(vendorIds.map((vendorId) => ({ vendorId, firedAt: now })))
    .onConflictDoUpdate({
      target: alertLog.vendorId,
      set: { firedAt: now },
      setWhere: sql`abs(${now} - ${alertLog.firedAt}) >= ${QUIET_MS}`,
    })
    .returning();
  return claimed.map(({ vendorId }) => vendorId);
}

export function releaseAlerts(db: Db, vendorIds: string[]) {
  return db.delete(alertLog).where(inArray(alertLog.vendorId, vendorIds));
}
