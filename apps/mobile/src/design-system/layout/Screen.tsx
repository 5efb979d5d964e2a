import type { PropsWithChildren, ReactNode } from "react";
import { type ScrollViewProps, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, space } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Actions that stay in view under the content. */
  footer?: ReactNode;
}

/** The page behind every screen, clear of the status bar. The tab bar clears the home bar. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {header}
      <View style={styles.body}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

/** Keeps the focused field above the keyboard. A list takes it as `renderScrollComponent`. */
export function KeyboardScroll(props: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={space.huge}
      {...props}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** A scrolling body of sections. */
export function ScreenScroll(props: ScrollViewProps) {
  return <KeyboardScroll contentContainerStyle={contentStyles.sections} {...props} />;
}

/** Goes between the cards of a list. */
export function ListGap() {
  return <View style={contentStyles.gap} />;
}

export const contentStyles = StyleSheet.create({
  sections: { flexGrow: 1, gap: space.xxl, padding: GUTTER, paddingTop: space.sm },
  /** For a list's `contentContainerStyle`. */
  list: { paddingHorizontal: GUTTER, paddingTop: space.sm, paddingBottom: GUTTER },
  gap: { height: space.md },
});

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.border,
    backgroundColor: colours.surface,
  },
}));
