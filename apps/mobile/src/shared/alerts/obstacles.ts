import type { Db } from "@/services/database/database";
import type { LocationAccess } from "@/services/location/location";
import type { Services } from "@/services/services";

import { type Settings, updateSettings } from "../settings/settings";

/** Why alerts are off although they were asked for. */
export type Obstacle = NonNullable<Settings["alertsObstacle"]>;

/** Each step either reads a permission or prompts for it. */
interface Steps {
  notifications: () => Promise<boolean>;
  location: () => Promise<LocationAccess>;
  always: () => Promise<boolean>;
}

const LOCATION_OBSTACLES: Record<LocationAccess, Obstacle | null> = {
  notAsked: "location",
  denied: "location",
  blocked: "location",
  servicesOff: "servicesOff",
  approximate: "precise",
  granted: null,
};

/** Stops at the first refusal. "Always" comes last, as it cannot be had before plain location. */
export async function firstObstacle(
  { backgroundLocation }: Services,
  steps: Steps
): Promise<Obstacle | null> {
  if (!(await steps.notifications())) {
    return "notifications";
  }
  const obstacle = LOCATION_OBSTACLES[await steps.location()];
  if (obstacle || !backgroundLocation.isAvailable) {
    return obstacle;
  }
  return (await steps.always()) ? null : "always";
}

/** Never prompts. */
export function findObstacle(services: Services): Promise<Obstacle | null> {
  return firstObstacle(services, {
    notifications: services.notifications.isAllowed,
    location: services.location.getAccess,
    always: services.backgroundLocation.isAllowed,
  });
}

/** Turns alerts on, or with an obstacle turns them off and keeps the reason. */
export function settleAlerts(db: Db, obstacle: Obstacle | null) {
  return updateSettings(db, { alertsEnabled: obstacle === null, alertsObstacle: obstacle });
}
