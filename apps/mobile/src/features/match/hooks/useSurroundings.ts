import { distanceBetween } from "@antique-show/shared/geo";
import { isOpen, openStateOf } from "@antique-show/shared/hours";
import type { Surroundings } from "@antique-show/shared/matching";
import { useMemo } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";
import { useShowTime } from "@/shared/hours/useShowTime";
import { useKnownPosition } from "@/shared/position/usePosition";

/** What is open now and how far away it is. It never asks for her location. */
export function useSurroundings(): Surroundings {
  const { venues } = useGuide();
  const time = useShowTime();
  const position = useKnownPosition();
  return useMemo(() => {
    const open = new Set(
      venues.filter((venue) => isOpen(openStateOf(venue, time))).map(({ id }) => id)
    );
    return {
      isOpen: ({ venueId }) => open.has(venueId),
      metresTo: position ? (vendor) => distanceBetween(position, vendor) : undefined,
    };
  }, [venues, time, position]);
}
