import { View, type ViewProps } from "react-native";

import { radius, shadow, space } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";

interface CardProps extends ViewProps {
  /** Drops the padding, for a card whose children reach its edges. */
  flush?: boolean;
}

export function Card({ flush, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const useStyles = themedStyles((colours) => ({
  card: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
    boxShadow: shadow.card,
  },
  padded: { padding: space.lg, gap: space.md },
}));
