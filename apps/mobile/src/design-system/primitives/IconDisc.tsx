import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";

import type { Gradient } from "../theme/colours";
import { radius } from "../theme/metrics";
import { useColours } from "../theme/useTheme";
import { Icon, type IconName } from "./Icon";

interface IconDiscProps {
  icon: IconName;
  size?: number;
  gradient?: Gradient;
}

export function IconDisc({ icon, size = 44, gradient = "brand" }: IconDiscProps) {
  return (
    <LinearGradient
      colors={useColours().gradients[gradient]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.disc, { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} ink="onGradient" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
});
