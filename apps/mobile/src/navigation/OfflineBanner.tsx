import { View } from "react-native";

import { Icon, Row, space, Text, themedStyles, useColours } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

import { strings } from "./strings";

/** Sits on the tab bar: at the top, a signal that comes and goes would shove rows under a finger. */
export function OfflineBanner() {
  const styles = useStyles();
  const { ink } = useColours().banner;
  const isOnline = useFlag(useServices().online);
  return (
    <View aria-live="polite">
      {!isOnline && (
        <Row style={styles.banner}>
          <Icon name="cloud-off-outline" size={16} colour={ink} />
          <Text variant="badge" style={{ color: ink }}>
            {strings.offline}
          </Text>
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: { justifyContent: "center", padding: space.xs, backgroundColor: colours.banner.tint },
}));
