import { StyleSheet, View } from "react-native";

import type { Tone } from "../theme/colours";
import { radius, space } from "../theme/metrics";
import { useColours } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { tint } = useColours().tones[tone];
  return (
    <View style={styles.slot}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} ink={tone} />}
        <Text variant="badge" ink={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Lets the badge hug its label in a column, take a row's alignment, and wrap in either.
  slot: { flexDirection: "row", maxWidth: "100%" },
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.xs,
  },
});
