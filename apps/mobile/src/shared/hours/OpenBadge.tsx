import { formatOpenState, type OpenState, openStateOf } from "@antique-show/shared/hours";
import type { Venue } from "@antique-show/types";

import { Badge, type Tone } from "@/design-system";

import { useShowTime } from "./useShowTime";

export const OPEN_TONES: Record<OpenState["kind"], Tone> = {
  open: "success",
  closingSoon: "warning",
  closed: "neutral",
  showNotRunning: "neutral",
  noHours: "neutral",
};

interface OpenBadgeProps {
  venue: Venue;
}

export function OpenBadge({ venue }: OpenBadgeProps) {
  const state = openStateOf(venue, useShowTime());
  return (
    <Badge icon="clock-outline" label={formatOpenState(state)} tone={OPEN_TONES[state.kind]} />
  );
}
