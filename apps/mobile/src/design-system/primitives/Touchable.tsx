import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";

import { spring } from "../theme/metrics";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_FADE = 0.25;
const DISABLED_OPACITY = 0.5;

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
  /** How far it shrinks under the finger. */
  pressedScale?: number;
}

/** A button by default. Never nest one in another: screen readers cannot reach the inner one. */
export function Touchable({
  style,
  pressedScale = 0.98,
  disabled,
  onPressIn,
  onPressOut,
  ...props
}: TouchableProps) {
  const pressed = useSharedValue(0);
  const feedback = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_FADE * pressed.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressed.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      style={[style, feedback]}
      onPressIn={(event) => {
        pressed.set(withSpring(1, spring.press));
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        pressed.set(withSpring(0, spring.release));
        onPressOut?.(event);
      }}
    />
  );
}
