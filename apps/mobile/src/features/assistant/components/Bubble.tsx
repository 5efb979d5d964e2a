import type { Turn } from "@antique-show/types";
import { View } from "react-native";

import { IconDisc, radius, space, Text, themedStyles } from "@/design-system";

export function Bubble({ role, text }: Turn) {
  const styles = useStyles();
  return role === "user" ? (
    <View style={[styles.bubble, styles.mine]}>
      <Text ink="onFill" selectable>
        {text}
      </Text>
    </View>
  ) : (
    <View style={styles.withAvatar}>
      <IconDisc icon="creation" size={28} />
      <View style={[styles.bubble, styles.theirs]}>
        <Text selectable>{text}</Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bubble: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: radius.lg },
  mine: {
    alignSelf: "flex-end",
    maxWidth: "80%",
    borderBottomRightRadius: space.xs,
    backgroundColor: colours.brandFill,
  },
  withAvatar: { flexDirection: "row", alignItems: "flex-end", gap: space.sm },
  theirs: {
    flexShrink: 1,
    borderBottomLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
