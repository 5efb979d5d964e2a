import type { BackgroundLocation } from "./backgroundLocation";

export const deviceBackgroundLocation: BackgroundLocation = {
  isAvailable: false,
  isAllowed: () => Promise.resolve(false),
  requestAccess: () => Promise.resolve(false),
  defineTask: () => undefined,
  start: () => Promise.reject(new Error("A browser gives no position to a hidden page")),
  stop: () => Promise.resolve(),
};
