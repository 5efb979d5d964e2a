import { useCallback, useLayoutEffect, useRef } from "react";

/** One function that always runs the latest `handler`, so that markers need not render again. */
export function useStableHandler<Argument>(
  handler: (argument: Argument) => void
): (argument: Argument) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((argument) => latest.current(argument), []);
}
