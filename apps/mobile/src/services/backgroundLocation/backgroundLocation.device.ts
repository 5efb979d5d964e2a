import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";

import { toFix } from "../location/location.device";
import type { BackgroundLocation } from "./backgroundLocation";

const TASK = "proximity-alerts";

const OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.High,
  // Android's preset is 50 m, which can step right over the smallest alert radius.
  distanceInterval: 10,
  timeInterval: 5000,
  activityType: Location.ActivityType.Fitness,
  // Lingering at a booth would pause the updates, and iOS does not resume them.
  pausesUpdatesAutomatically: false,
  // Without the indicator, iOS may suspend an app that sets a distance filter.
  showsBackgroundLocationIndicator: true,
};

const isGranted = (permission: Promise<Location.PermissionResponse>) =>
  permission.then(
    ({ granted }) => granted,
    () => false
  );

let lastChange: Promise<unknown> = Promise.resolve();

/** Stopping takes two calls, and a start that fell between them would be undone. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change);
  lastChange = result.catch(() => undefined);
  return result;
}

export const deviceBackgroundLocation: BackgroundLocation = {
  isAvailable: true,
  isAllowed: () => isGranted(Location.getBackgroundPermissionsAsync()),
  requestAccess: () => isGranted(Location.requestBackgroundPermissionsAsync()),
  defineTask(task) {
    // iOS reports a lost signal as a run with an error and no data.
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) =>
      task(data?.locations?.map(toFix) ?? [])
    );
  },
  // Starts even a task that is registered: Android restores one without its foreground service,
  // and then gives it only a few fixes an hour.
  start: ({ title, body }) =>
    inTurn(() =>
      Location.startLocationUpdatesAsync(TASK, {
        ...OPTIONS,
        foregroundService: { notificationTitle: title, notificationBody: body },
      })
    ),
  stop: () =>
    inTurn(async () => {
      if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
        await Location.stopLocationUpdatesAsync(TASK);
      }
    }).catch(() => undefined),
};
