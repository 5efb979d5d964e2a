import { useState } from "react";

/** The same keys, with each newcomer after all those that were already there. */
export function useArrivalOrder(keys: readonly string[]): readonly string[] {
  const [order, setOrder] = useState(keys);
  const wanted = new Set(keys);
  const staying = order.filter((key) => wanted.has(key));
  if (staying.length === order.length && staying.length === wanted.size) {
    return order;
  }
  const next = [...new Set([...staying, ...keys])];
  setOrder(next);
  return next;
}
