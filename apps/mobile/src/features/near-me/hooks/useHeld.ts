import { useState } from "react";

/** Follows `value`, except while `isHeld`. The function returned catches up once, even then. */
export function useHeld<T extends object>(value: T, isHeld: boolean): [T, () => void] {
  const [kept, keep] = useState(value);
  if (!isHeld && kept !== value) {
    keep(value);
  }
  return [isHeld ? kept : value, () => keep(value)];
}
