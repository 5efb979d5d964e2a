import { type Fix, knownAccuracy, wrapDegrees } from "@antique-show/shared/geo";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { deviceClock } from "../clock/clock.device";
import type { LocationAccess, LocationService } from "./location";

/** On a scale of 0 to 3, where 2 is within 35 degrees. */
const TRUSTED_COMPASS_ACCURACY = 2;
const NO_TRUE_HEADING = -1;

const OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  // With a filter here, a bad first fix is never corrected for someone who stands still.
  distanceInterval: 0,
  timeInterval: 1000,
  // That dialog pauses the app, and resuming restarts the watch, which would show it again.
  mayShowUserSettingsDialog: false,
};

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: knownAccuracy(coords.accuracy),
    time: Math.round(timestamp),
  };
}

/**
 * Android sends no stale fix to a live request, but may date it by satellite time, which would make
 * every fix look old on a phone whose clock is fast. iOS does the opposite on both counts.
 */
function toLiveFix(location: Location.LocationObject): Fix {
  return toFix(
    Platform.OS === "android" ? { ...location, timestamp: deviceClock.now() } : location
  );
}

function toAccess(permission: Location.LocationPermissionResponse): LocationAccess {
  if (!permission.granted) {
    return permission.status === Location.PermissionStatus.UNDETERMINED ? "notAsked" : "denied";
  }
  const isApproximate =
    permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

/** Services come first, because iOS reads as denied while they are off. */
async function getAccess(): Promise<LocationAccess> {
  return (await Location.hasServicesEnabledAsync())
    ? toAccess(await Location.getForegroundPermissionsAsync())
    : "servicesOff";
}

async function requestAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) {
    // Android's own dialog, which rejects when declined. iOS has none, and this does nothing.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
    if (!(await Location.hasServicesEnabledAsync())) {
      return "servicesOff";
    }
  }
  const permission = await Location.requestForegroundPermissionsAsync();
  return permission.granted || permission.canAskAgain ? toAccess(permission) : "blocked";
}

/** A subscription arrives in a promise, possibly after its listener has gone. */
function subscribe<Value>(
  start: (
    onValue: (value: Value) => void,
    onError: () => void
  ) => Promise<Location.LocationSubscription>,
  onValue: (value: Value) => void,
  onError: () => void
) {
  let isWanted = true;
  const fail = () => {
    if (isWanted) {
      onError();
    }
  };
  const subscription = start((value) => {
    if (isWanted) {
      onValue(value);
    }
  }, fail).catch(fail);
  return () => {
    isWanted = false;
    void subscription.then((started) => started?.remove());
  };
}

export const deviceLocation: LocationService = {
  getAccess: () => getAccess().catch(() => "denied"),
  requestAccess: () => requestAccess().catch(() => "denied"),
  watch: (onFix, onError) =>
    subscribe<Location.LocationObject>(
      (...listeners) => Location.watchPositionAsync(OPTIONS, ...listeners),
      (location) => onFix(toLiveFix(location)),
      onError
    ),
  currentFix: () => Location.getCurrentPositionAsync(OPTIONS).then(toLiveFix),
  lastKnownFix: () =>
    Location.getLastKnownPositionAsync().then(
      (location) => location && toFix(location),
      () => null
    ),
  watchHeading: (onHeading) =>
    subscribe<Location.LocationHeadingObject>(
      Location.watchHeadingAsync,
      ({ trueHeading, accuracy }) => {
        // Android adds the declination without wrapping, so other negative headings are real.
        const isTrusted = accuracy >= TRUSTED_COMPASS_ACCURACY && trueHeading !== NO_TRUE_HEADING;
        onHeading(isTrusted ? wrapDegrees(trueHeading) : null);
      },
      () => onHeading(null)
    ),
};
