import type { Db } from "@/services/database/database";
import { settings } from "@/services/database/tables";

export type Settings = typeof settings.$inferSelect;

export const ALERT_RADIUS_M = { min: 50, max: 500, step: 50 };

export async function readSettings(db: Db): Promise<Settings> {
  const [stored] = await db.select().from(settings);
  if (!stored) {
    throw new Error("The settings row is missing");
  }
  return stored;
}

export function updateSettings(db: Db, change: Partial<Settings>) {
  return db.update(settings).set(change);
}

/** Steps from the stored radius, so that quick taps all count. */
export async function stepAlertRadius(db: Db, steps: number): Promise<void> {
  const { min, max, step } = ALERT_RADIUS_M;
  const wanted = (await readSettings(db)).alertRadiusM + steps * step;
  await updateSettings(db, { alertRadiusM: Math.min(max, Math.max(min, wanted)) });
}
