import { isPoor } from "@antique-show/shared/nearby";
import type { Point, Venue } from "@antique-show/types";
import { useMemo } from "react";

import type { Precision } from "@/shared/position/describeLeg";
import { type Position, usePosition, useStaleMinutes } from "@/shared/position/usePosition";
import { useSettings } from "@/shared/settings/useSettings";

/** Where the list is measured from: her position, or a venue that she is planning from. */
export interface Origin extends Precision {
  point: Point;
  venue?: Venue;
  /** Null for a live position. */
  staleMinutes: number | null;
}

export function useOrigin(
  venue: Venue | undefined,
  isFocused: boolean
): { origin: Origin | null; status: Position["status"] } {
  const { status, fix } = usePosition({ enabled: isFocused && !venue });
  const staleMinutes = useStaleMinutes();
  const { units } = useSettings();

  const origin = useMemo(() => {
    if (venue) {
      return { point: venue, venue, accuracy: null, isPlanning: true, units, staleMinutes: null };
    }
    if (!fix) {
      return null;
    }
    // An old fix no longer earns "Right here", however good it was.
    const accuracy = staleMinutes && !isPoor(fix.accuracy) ? null : fix.accuracy;
    return { point: fix, accuracy, isPlanning: false, units, staleMinutes };
  }, [fix, staleMinutes, units, venue]);

  return { origin, status };
}
