import type { Fix } from "@antique-show/shared/geo";
import { StyleSheet, View } from "react-native";

import { IconButton, Row, space, Text } from "@/design-system";
import { LocationPrompt } from "@/shared/position/LocationPrompt";
import type { Position } from "@/shared/position/usePosition";
import { strings as shared } from "@/shared/strings";

import { CAR, type Destination } from "../hooks/useDestination";
import { strings } from "../strings";
import { Way } from "./Way";

interface RoutePanelProps {
  /** What was asked for, which may be gone. */
  to: string;
  destination: Destination | undefined;
  from: Fix | null;
  status: Position["status"];
  onEnd: () => void;
}

export function RoutePanel({ to, destination, from, status, onEnd }: RoutePanelProps) {
  const whyNone = to === CAR ? strings.route.noCar : shared.noLongerListed;
  return (
    <View testID="route" style={styles.panel}>
      <Row>
        <View style={styles.words}>
          <Text variant="subheading" role="heading" aria-level={2}>
            {destination?.name ?? whyNone}
          </Text>
          {destination?.detail ? (
            <Text variant="caption" ink="soft">
              {destination.detail}
            </Text>
          ) : null}
        </View>
        <IconButton kind="grey" icon="close" label={strings.route.end} onPress={onEnd} />
      </Row>
      {destination &&
        (from ? <Way from={from} to={destination} /> : <LocationPrompt compact status={status} />)}
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.sm }, words: { flex: 1, gap: space.xxs } });
