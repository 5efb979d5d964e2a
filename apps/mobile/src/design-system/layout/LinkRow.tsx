import { StyleSheet, View } from "react-native";

import { Card } from "../primitives/Card";
import { Icon, type IconName } from "../primitives/Icon";
import { Text } from "../primitives/Text";
import { Touchable } from "../primitives/Touchable";
import { space } from "../theme/metrics";

interface LinkRowProps {
  icon: IconName;
  title: string;
  caption?: string;
  onPress: () => void;
}

/** A card that leads to another screen. */
export function LinkRow({ icon, title, caption, onPress }: LinkRowProps) {
  return (
    <Card flush>
      <Touchable
        aria-label={title}
        accessibilityHint={caption}
        style={styles.row}
        onPress={onPress}
      >
        <Icon name={icon} size={24} ink="brand" />
        <View style={styles.words}>
          <Text variant="subheading">{title}</Text>
          {caption && (
            <Text variant="caption" ink="soft">
              {caption}
            </Text>
          )}
        </View>
        <Icon name="chevron-right" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: space.xxs },
});
