import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { type Ink, inkColour } from "../theme/ink";
import { type TextVariant, typography } from "../theme/typography";
import { useColours } from "../theme/useTheme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  ink?: Ink;
  centred?: boolean;
}

export function Text({ variant = "body", ink = "main", centred, style, ...props }: TextProps) {
  const color = inkColour(useColours(), ink);
  return (
    <NativeText
      {...props}
      style={[styles.text, styles[variant], { color }, centred && styles.centred, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // Lets text in a row wrap, where it would otherwise push its neighbours off the screen.
  text: { flexShrink: 1 },
  centred: { textAlign: "center" },
});
