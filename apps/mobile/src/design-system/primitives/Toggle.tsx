import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { duration, radius, space, TOUCH_TARGET } from "../theme/metrics";
import { themedStyles } from "../theme/useTheme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB = 24;
const TRAVEL = 20;

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function Toggle({ label, detail, value, disabled, onChange }: ToggleProps) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: duration.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      pressedScale={1}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <View style={styles.words}>
        <Text variant="subheading">{label}</Text>
        {detail && (
          <Text variant="caption" ink="soft">
            {detail}
          </Text>
        )}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: TOUCH_TARGET },
  words: { flex: 1, gap: space.xxs },
  track: {
    width: THUMB + TRAVEL + 6,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colours.outline,
  },
  trackOn: { backgroundColor: colours.brandFill },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.full,
    backgroundColor: colours.onGradient,
  },
}));
