import type { ShowTime } from "@antique-show/shared/hours";
import {
  findNearby,
  measureVendor,
  type NearbyFilters,
  type NearbyVendor,
} from "@antique-show/shared/nearby";
import type { Point } from "@antique-show/types";
import { useMemo, useState } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";

import { useHeld } from "./useHeld";

const PAGE_SIZE = 50;

interface NearbyRowsOptions {
  from: Point;
  time: ShowTime;
  filters: NearbyFilters;
  /** Keeps the rows in their places, while their distances and hours stay true. */
  holdsOrder: boolean;
}

interface NearbyRows {
  rows: NearbyVendor[];
  /** Whether she has moved since the rows were put in order. */
  isOutOfOrder: boolean;
  reorder: () => void;
  showMore: () => void;
}

export function useNearbyRows({ from, time, filters, holdsOrder }: NearbyRowsOptions): NearbyRows {
  const guide = useGuide();
  const [count, setCount] = useState(PAGE_SIZE);
  const current = useMemo(() => ({ from, time }), [from, time]);
  const [ordered, reorder] = useHeld(current, holdsOrder);

  const nearest = useMemo(
    () => findNearby(guide, { ...ordered, count, filters }),
    [count, filters, guide, ordered]
  );
  const rows = useMemo(
    () =>
      ordered === current
        ? nearest
        : nearest.map(({ vendor }) => measureVendor(guide, vendor, current)),
    [current, guide, nearest, ordered]
  );

  return {
    rows,
    isOutOfOrder: ordered.from !== from,
    reorder() {
      reorder();
      setCount(PAGE_SIZE);
    },
    showMore: () => setCount(rows.length === count ? count + PAGE_SIZE : count),
  };
}
