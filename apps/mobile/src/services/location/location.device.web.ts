// The browser's own API, since expo-location's web watch loses fixes and hides errors.
import { type Fix, knownAccuracy } from "@antique-show/shared/geo";

import type { LocationAccess, LocationService } from "./location";

const OPTIONS: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };
const ACCESS = { granted: "granted", denied: "denied", prompt: "notAsked" } as const;

/** The live watch's newest position. A browser reports every change, so it is still current. */
let watched: GeolocationPosition | null = null;

/** Safari goes on reporting "prompt" after a grant that lasts for one visit. */
let wasGranted = false;

/** Dated on arrival: no cached position is accepted, and browsers disagree on the epoch. */
function toFix({ coords }: GeolocationPosition): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracy: knownAccuracy(coords.accuracy),
    time: Date.now(),
  };
}

async function getAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" && wasGranted ? "granted" : ACCESS[state];
}

/** Asking for a position is a browser's only way to prompt. Any other failure follows a grant. */
async function requestAccess(): Promise<LocationAccess> {
  wasGranted = await new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      (error) => resolve(error.code !== error.PERMISSION_DENIED),
      { maximumAge: Infinity, timeout: 1000 }
    );
  });
  return wasGranted ? "granted" : "blocked";
}

export const deviceLocation: LocationService = {
  getAccess: () => getAccess().catch(() => "denied"),
  requestAccess,
  watch(onFix, onError) {
    const id = navigator.geolocation.watchPosition(
      (position) => {
        watched = position;
        onFix(toFix(position));
      },
      (error) => {
        watched = null;
        // A browser's watch outlives a lost signal. Only a refusal ends it.
        if (error.code === error.PERMISSION_DENIED) {
          wasGranted = false;
          onError();
        }
      },
      OPTIONS
    );
    return () => {
      watched = null;
      navigator.geolocation.clearWatch(id);
    };
  },
  async currentFix() {
    // Beside a watch, Chromium answers a second request only when the device next moves.
    return toFix(
      watched ??
        (await new Promise((resolve, reject) => {
          navigator.geolocation.getCurrentPosition(resolve, reject, OPTIONS);
        }))
    );
  },
  lastKnownFix: () => Promise.resolve(null),
  watchHeading: () => () => undefined,
};
