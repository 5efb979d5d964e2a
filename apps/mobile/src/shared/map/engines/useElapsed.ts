import { useEffect, useState } from "react";

/** Turns true for good once `isCounting` has held for `delayMs`. */
export function useElapsed(delayMs: number, isCounting: boolean): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = isCounting ? setTimeout(() => setHasElapsed(true), delayMs) : undefined;
    return () => clearTimeout(timer);
  }, [delayMs, isCounting]);
  return hasElapsed;
}
