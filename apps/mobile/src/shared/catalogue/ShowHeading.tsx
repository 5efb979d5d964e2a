import { formatDay } from "@antique-show/shared/hours";
import { StyleSheet, View } from "react-native";

import { Badge, Row, space, Text } from "@/design-system";

import { useShowTime } from "../hours/useShowTime";
import { strings } from "../strings";
import { useGuide } from "./useGuide";

interface ShowHeadingProps {
  variant: "display" | "heading";
}

export function ShowHeading({ variant }: ShowHeadingProps) {
  const { show } = useGuide();
  const { isRunning } = useShowTime();
  return (
    <View style={styles.heading}>
      <Text ink="soft">
        {`${formatDay(show.startDate)} – ${formatDay(show.endDate)} ${show.endDate.slice(0, 4)}`}
      </Text>
      <Text variant={variant} role="heading">
        {show.seasonName}
      </Text>
      <Row wrap style={styles.badges}>
        <Badge
          tone={isRunning ? "success" : "neutral"}
          label={isRunning ? strings.show.running : strings.show.notRunning}
        />
        {show.fictional && <Badge tone="info" label={strings.show.fictional} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: space.xxs }, badges: { marginTop: space.xs } });
