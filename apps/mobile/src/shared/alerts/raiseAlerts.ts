import { type DueVendor, dueVendors } from "@antique-show/shared/alerts";
import { type Fix, formatDistance, type Units } from "@antique-show/shared/geo";

import type {
  LocalNotification,
  NotificationService,
} from "@/services/notifications/notifications";
import type { Services } from "@/services/services";

import { describePlace } from "../catalogue/listing";
import { readSettings } from "../settings/settings";
import { claimAlerts, readSavedVendors, releaseAlerts, type SavedVendor } from "./alertLog";
import { strings } from "./strings";

type Devices = Pick<Services, "clock" | "database"> & Pick<NotificationService, "post">;

function aboutOne({ vendor, distance }: DueVendor<SavedVendor>, units: Units): LocalNotification {
  const place = describePlace(vendor.venueName, vendor.booth);
  return {
    title: strings.one.title(vendor.name),
    body: strings.one.body(formatDistance(distance, units), place),
    vendorId: vendor.id,
  };
}

function aboutSeveral(due: DueVendor<SavedVendor>[]): LocalNotification {
  return {
    title: strings.several.title(due.length),
    body: strings.several.body(due.map(({ vendor }) => vendor.name)),
    vendorId: null,
  };
}

/** Posts one notification for the saved vendors that these fixes make due, if there are any. */
export async function raiseAlerts({ clock, database, post }: Devices, fixes: Fix[]): Promise<void> {
  const now = clock.now();
  const { alertsEnabled, alertRadiusM, units } = await database.read(readSettings);
  const vendors = alertsEnabled ? await database.read(readSavedVendors) : [];
  const due = dueVendors(vendors, fixes, { radiusM: alertRadiusM, now });
  if (due.length === 0) {
    return;
  }
  const dueIds = due.map(({ vendor }) => vendor.id);
  const claimedIds = await database.write((db) => claimAlerts(db, dueIds, now));
  const claimed = due.filter(({ vendor }) => claimedIds.includes(vendor.id));
  const [nearest] = claimed;
  if (!nearest) {
    return;
  }
  try {
    await post(claimed.length === 1 ? aboutOne(nearest, units) : aboutSeveral(claimed));
  } catch (error) {
    await database.write((db) => releaseAlerts(db, claimedIds));
    throw error;
  }
}
