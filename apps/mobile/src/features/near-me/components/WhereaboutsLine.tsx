import { formatDistance } from "@antique-show/shared/geo";
import { isPoor, type Whereabouts } from "@antique-show/shared/nearby";
import { StyleSheet } from "react-native";

import { Badge, GUTTER, Icon, Row, space, Text } from "@/design-system";

import type { Origin } from "../hooks/useOrigin";
import { strings } from "../strings";

interface WhereaboutsLineProps {
  origin: Origin;
  whereabouts: Whereabouts | null;
}

function describe({ origin, whereabouts }: WhereaboutsLineProps): string {
  if (origin.venue) {
    return strings.whereabouts.planning(origin.venue.name);
  }
  if (!whereabouts) {
    return "";
  }
  const { relation, venue } = whereabouts;
  const distance = formatDistance(whereabouts.distance, origin.units);
  if (relation === "at") {
    // A vague fix may as well be at the venue next door.
    return strings.whereabouts[isPoor(origin.accuracy) ? "around" : "at"](venue.name);
  }
  return strings.whereabouts[relation](distance, venue.name);
}

/** Where she is, and how far to trust it. The warnings share the line, so the list stays put. */
export function WhereaboutsLine(props: WhereaboutsLineProps) {
  const { accuracy, staleMinutes, units, isPlanning } = props.origin;
  return (
    <Row wrap style={styles.line}>
      <Row gap="xs" style={styles.place}>
        <Icon name={isPlanning ? "flag-checkered" : "map-marker"} size={18} ink="brand" />
        <Text variant="label">{describe(props)}</Text>
      </Row>
      {isPoor(accuracy) && (
        <Badge tone="warning" label={strings.weakSignal(formatDistance(accuracy ?? 0, units))} />
      )}
      {staleMinutes !== null && (
        <Badge
          tone={staleMinutes > 0 ? "warning" : "neutral"}
          label={strings.lastKnown(staleMinutes)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: GUTTER, paddingBottom: space.xs },
  place: { flexGrow: 1, flexShrink: 1, minHeight: 22 },
});
