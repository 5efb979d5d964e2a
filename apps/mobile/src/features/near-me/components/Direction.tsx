import { compassPoint } from "@antique-show/shared/geo";
import { use } from "react";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Icon, Text } from "@/design-system";

import { HeadingContext } from "./Compass";

const SIZES = {
  small: { arrow: 16, name: "short" },
  large: { arrow: 26, name: "word" },
} as const;

interface DirectionProps {
  bearing: number;
  size: keyof typeof SIZES;
}

/** An arrow that points the way while the compass can be trusted, and otherwise a compass point. */
export function Direction({ bearing, size }: DirectionProps) {
  const heading = use(HeadingContext);
  return heading ? (
    <Arrow bearing={bearing} heading={heading} size={size} />
  ) : (
    <Text variant="badge">{compassPoint(bearing)[SIZES[size].name]}</Text>
  );
}

interface ArrowProps extends DirectionProps {
  heading: SharedValue<number>;
}

function Arrow({ bearing, heading, size }: ArrowProps) {
  const turn = useAnimatedStyle(() => ({
    transform: [{ rotate: `${bearing - heading.get()}deg` }],
  }));
  return (
    <Animated.View testID="compass-arrow" style={turn}>
      <Icon name="navigation" size={SIZES[size].arrow} ink="main" />
    </Animated.View>
  );
}
