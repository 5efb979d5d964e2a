import { StyleSheet, View, type ViewProps } from "react-native";

import { space } from "../theme/metrics";

interface RowProps extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ gap = "sm", wrap, spread, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { columnGap: space[gap] },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", rowGap: space.xs },
  spread: { justifyContent: "space-between" },
});
