import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "../primitives/Icon";
import { IconDisc } from "../primitives/IconDisc";
import { Text } from "../primitives/Text";
import { space } from "../theme/metrics";

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
}

/** Says why there is nothing to show. Its children are the ways out. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      <IconDisc icon={icon} size={80} />
      <View style={styles.words} aria-live="polite">
        <Text variant="heading" role="heading" aria-level={2} centred>
          {title}
        </Text>
        {message && (
          <Text ink="soft" centred>
            {message}
          </Text>
        )}
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    width: "100%",
    maxWidth: 340,
    paddingVertical: space.xxl,
  },
  words: { alignSelf: "stretch", gap: space.sm },
  actions: { alignSelf: "stretch", gap: space.sm },
});
