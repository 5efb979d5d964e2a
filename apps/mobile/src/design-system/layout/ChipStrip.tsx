import type { PropsWithChildren } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { GUTTER, space } from "../theme/metrics";

/** One sideways-scrolling line of chips. It brings its own gutter, so give it the full width. */
export function ChipStrip({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { alignItems: "center", gap: space.sm, paddingHorizontal: GUTTER },
});
