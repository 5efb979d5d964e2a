import type { Clock } from "./clock";

export const deviceClock: Clock = { now: () => Date.now() };
