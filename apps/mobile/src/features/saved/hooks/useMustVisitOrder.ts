import { useState } from "react";
import { reorderItems } from "react-native-reorderable-list";

import { moveMustVisit, type MustVisit, mustVisitsQuery } from "@/shared/saved/mustVisits";
import { useStored, useWrite } from "@/shared/storage/useStored";

interface MustVisitOrder {
  entries: MustVisit[] | undefined;
  move: (from: number, to: number) => void;
}

/** A dropped row stays where it fell while the move is stored, and goes back if that fails. */
export function useMustVisitOrder(): MustVisitOrder {
  const write = useWrite();
  const stored = useStored(mustVisitsQuery);
  const [moved, setMoved] = useState<MustVisit[]>();
  const entries = moved ?? stored;

  async function move(from: number, to: number) {
    const entry = entries?.[from];
    if (!entry) {
      return;
    }
    const order = reorderItems(entries, from, to);
    setMoved(order);
    await write((db) => moveMustVisit(db, entry.vendorId, to));
    setMoved((latest) => (latest === order ? undefined : latest));
  }

  return { entries, move: (from, to) => void move(from, to) };
}
