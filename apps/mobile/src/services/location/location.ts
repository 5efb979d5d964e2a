import type { Fix } from "@antique-show/shared/geo";

export type LocationAccess =
  | "notAsked"
  | "denied"
  /** Only Settings can change it. Only a request can tell, so `getAccess` says "denied". */
  | "blocked"
  | "servicesOff"
  /** Granted, but to within a few kilometres. */
  | "approximate"
  | "granted";

type Stop = () => void;

/** The device's position while the app is in front. Screens reach it through `shared/position`. */
export interface LocationService {
  /** Never prompts and never rejects. */
  getAccess: () => Promise<LocationAccess>;
  /** Shows whichever system prompt could improve the access. Never rejects. */
  requestAccess: () => Promise<LocationAccess>;
  /** Reports every fix, however small the move. After `onError` the watch is dead. */
  watch: (onFix: (fix: Fix) => void, onError: () => void) => Stop;
  /** Asks for a new fix. It may reject, and it may never settle. */
  currentFix: () => Promise<Fix>;
  /** The device's cached fix, of any age. Never rejects. */
  lastKnownFix: () => Promise<Fix | null>;
  /** Degrees from true north that the phone points to, or null while the compass is unsure. */
  watchHeading: (onHeading: (degrees: number | null) => void) => Stop;
}
