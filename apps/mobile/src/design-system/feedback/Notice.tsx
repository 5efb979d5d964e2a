import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import type { Tone } from "../theme/colours";
import { radius, space } from "../theme/metrics";
import { useColours } from "../theme/useTheme";

interface NoticeProps extends PropsWithChildren {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

/** A tinted line of advice. Its children are actions, set under the message. */
export function Notice({
  message,
  icon = "information-outline",
  tone = "info",
  children,
}: NoticeProps) {
  const { tint } = useColours().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} size={20} ink={tone} />
      <View style={styles.body}>
        <Text ink={tone} role={tone === "danger" ? "alert" : undefined}>
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
  },
  body: { flex: 1, alignItems: "flex-start", gap: space.xs },
});
