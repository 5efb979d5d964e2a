import { ActivityIndicator, StyleSheet, View } from "react-native";

import { Text } from "../primitives/Text";
import { space } from "../theme/metrics";
import { useColours } from "../theme/useTheme";

interface SpinnerProps {
  label: string;
}

export function Spinner({ label }: SpinnerProps) {
  return (
    <View style={styles.spinner}>
      <ActivityIndicator aria-label={label} size="large" color={useColours().brand} />
      <Text ink="soft" centred aria-hidden>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    padding: space.xxl,
  },
});
