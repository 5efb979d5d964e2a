import { distanceBetween, type Fix, formatDistance } from "@antique-show/shared/geo";
import type { Venue } from "@antique-show/types";

import { Badge } from "@/design-system";
import { OpenBadge } from "@/shared/hours/OpenBadge";
import { ListingRow } from "@/shared/rows/ListingRow";
import { useSettings } from "@/shared/settings/useSettings";

interface VenueRowProps {
  venue: Venue;
  fix: Fix | null;
}

export function VenueRow({ venue, fix }: VenueRowProps) {
  const { units } = useSettings();
  const status = (
    <>
      <OpenBadge venue={venue} />
      {fix && (
        <Badge
          tone="brand"
          icon="walk"
          label={formatDistance(distanceBetween(fix, venue), units)}
        />
      )}
    </>
  );
  return <ListingRow id={venue.id} testID={`venue-${venue.id}`} status={status} />;
}
