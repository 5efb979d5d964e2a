import { createFixFilter } from "@antique-show/shared/alerts";
import { isShowRunning } from "@antique-show/shared/hours";

import type { Db } from "@/services/database/database";
import { showDates } from "@/services/database/tables";
import type { Services } from "@/services/services";

import { readSettings } from "../settings/settings";
import { raiseAlerts } from "./raiseAlerts";

type Devices = Pick<Services, "backgroundLocation" | "clock" | "database" | "notifications">;

async function isWanted(db: Db, now: number): Promise<boolean> {
  const { alertsEnabled } = await readSettings(db);
  const [dates] = await db.select().from(showDates);
  return alertsEnabled && dates !== undefined && isShowRunning(dates, now);
}

/**
 * Call it from the entry file's top level: a background launch mounts no component, and a task
 * that has no definition by then is unregistered.
 */
export function defineAlertTask({ backgroundLocation, clock, database, notifications }: Devices) {
  const dropSuspect = createFixFilter();
  backgroundLocation.defineTask(async (fixes) => {
    if (await database.read((db) => isWanted(db, clock.now()))) {
      await raiseAlerts({ clock, database, post: notifications.post }, dropSuspect(fixes));
    } else {
      // She may never open the app again after the show.
      await backgroundLocation.stop();
    }
  });
}
