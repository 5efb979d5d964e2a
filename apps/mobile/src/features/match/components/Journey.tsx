import { formatDistance, minutesOnFoot } from "@antique-show/shared/geo";
import { NEARBY_M } from "@antique-show/shared/matching";
import type { Venue } from "@antique-show/types";

import { Badge, Row } from "@/design-system";
import { OpenBadge } from "@/shared/hours/OpenBadge";
import { useSettings } from "@/shared/settings/useSettings";

import { strings } from "../strings";

interface JourneyProps {
  venue: Venue;
  metres: number | undefined;
}

/** Whether she can get there in time: the open state and, when it is known, the distance. */
export function Journey({ venue, metres }: JourneyProps) {
  const { units } = useSettings();
  const describe = (known: number) =>
    [formatDistance(known, units), known <= NEARBY_M && strings.results.walk(minutesOnFoot(known))]
      .filter(Boolean)
      .join(" · ");
  return (
    <Row wrap gap="xs">
      <OpenBadge venue={venue} />
      {metres !== undefined && <Badge icon="map-marker-outline" label={describe(metres)} />}
    </Row>
  );
}
