import { compassPoint, type Fix } from "@antique-show/shared/geo";
import { legBetween } from "@antique-show/shared/nearby";
import type { Point } from "@antique-show/types";
import { StyleSheet, View } from "react-native";

import { Icon, Row, space, Text } from "@/design-system";
import { describeLeg } from "@/shared/position/describeLeg";
import { useSettings } from "@/shared/settings/useSettings";

import { strings } from "../strings";

interface WayProps {
  from: Fix;
  to: Point;
}

/** How far and which way. The arrow agrees with the map, on which north is up. */
export function Way({ from, to }: WayProps) {
  const { units } = useSettings();
  const { distance, way, spoken } = describeLeg(legBetween(from, to), {
    accuracy: from.accuracy,
    isPlanning: false,
    units,
  });
  const { straightLine, bearing, onFoot } = strings.route;
  const heading = way && bearing(compassPoint(way.bearing).short, Math.round(way.bearing) % 360);
  return (
    <Row accessible role="group" aria-label={`${spoken}, ${straightLine}`} gap="md">
      <View style={way && { transform: [{ rotate: `${way.bearing}deg` }] }}>
        <Icon name={way ? "navigation" : "map-marker-check-outline"} size={28} ink="brand" />
      </View>
      <View style={styles.words}>
        <Text variant="figure">{[distance, heading].filter(Boolean).join(" · ")}</Text>
        <Text variant="caption" ink="soft">
          {[way && onFoot(way.walk), straightLine].filter(Boolean).join(", ")}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1, gap: space.xxs } });
