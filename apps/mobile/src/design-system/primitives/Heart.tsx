import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from "react-native-reanimated";

import { spring } from "../theme/metrics";
import { IconButton } from "./IconButton";

interface HeartProps {
  label: string;
  filled: boolean;
  onPress: () => void;
}

export function Heart({ label, filled, onPress }: HeartProps) {
  const scale = useSharedValue(1);
  const beat = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View style={beat}>
      <IconButton
        icon={filled ? "heart" : "heart-outline"}
        ink={filled ? "heart" : "soft"}
        label={label}
        onPress={() => {
          const peak = withTiming(filled ? 0.8 : 1.4, { duration: 100 });
          scale.set(withSequence(peak, withSpring(1, spring.release)));
          void impactAsync(ImpactFeedbackStyle.Light);
          onPress();
        }}
      />
    </Animated.View>
  );
}
