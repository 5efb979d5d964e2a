import { type PropsWithChildren, useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { duration, space } from "../theme/metrics";

const STAGGER_MS = 50;

interface EntranceProps extends PropsWithChildren {
  /** Its place among the blocks that enter together. */
  order?: number;
  style?: StyleProp<ViewStyle>;
}

/** Fades a block up once, when it mounts. Reanimated skips this when motion is reduced. */
export function Entrance({ order = 0, style, children }: EntranceProps) {
  const shown = useSharedValue(0);
  useEffect(() => {
    shown.set(withDelay(order * STAGGER_MS, withTiming(1, { duration: duration.standard })));
  }, [order, shown]);
  const rise = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * space.md }],
  }));
  return <Animated.View style={[style, rise]}>{children}</Animated.View>;
}
