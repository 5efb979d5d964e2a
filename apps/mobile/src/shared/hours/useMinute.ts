import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "@/services/services";

const MINUTE_MS = 60_000;

/** The start of the current minute, in epoch milliseconds. Renders again as each minute turns. */
export function useMinute(): number {
  const { clock, foreground } = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const tick = () => {
        clearTimeout(timer);
        timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
        onChange();
      };
      tick();
      // Timers stand still while the app is suspended.
      const unsubscribe = foreground.subscribe(tick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, foreground]
  );
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}
