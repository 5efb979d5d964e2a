import type { PropsWithChildren } from "react";
import { ScrollView } from "react-native";

import { GUTTER, space, themedStyles } from "@/design-system";

/** Sits under the map. With large text it scrolls, so that the map keeps half the screen. */
export function MapDock({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.dock}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  dock: {
    flexGrow: 0,
    maxHeight: "45%",
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
  content: { gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.md },
}));
