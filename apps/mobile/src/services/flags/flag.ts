import { useSyncExternalStore } from "react";

/** A yes or no about the device that changes over time. */
export interface Flag {
  getState: () => boolean;
  subscribe: (listener: (value: boolean) => void) => () => void;
}

export function useFlag(flag: Flag): boolean {
  return useSyncExternalStore(flag.subscribe, flag.getState);
}
