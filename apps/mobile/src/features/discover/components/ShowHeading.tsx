import { formatDay, showTimeAt } from "@antique-show/shared/hours";
import { StyleSheet, View } from "react-native";

import { Badge, Row, space, Text } from "@/design-system";
import { useServices } from "@/services/services";
import { useGuide } from "@/shared/catalogue/useGuide";

import { strings } from "../strings";

export function ShowHeading() {
  const { show } = useGuide();
  const { isRunning } = showTimeAt(show, useServices().clock.now());
  return (
    <View style={styles.heading}>
      <Text ink="soft">{`${formatDay(show.startDate)} – ${formatDay(show.endDate)}`}</Text>
      <Text variant="display" role="heading">
        {show.seasonName}
      </Text>
      <Row wrap style={styles.badges}>
        <Badge
          tone={isRunning ? "success" : "neutral"}
          label={isRunning ? strings.running : strings.notRunning}
        />
        {show.fictional && <Badge tone="info" label={strings.fictional} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xxs, paddingTop: space.md },
  badges: { marginTop: space.xs },
});
