import { useIsFocused } from "@react-navigation/native";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { useIsDark } from "@/design-system";
import { useFlag } from "@/services/flags/flag";
import { useServices } from "@/services/services";

import type { EngineLimits, EngineProps } from "./engine";
import { NativeMap } from "./NativeMap";
import { PlanMap } from "./PlanMap";

/** A phone's map may stop short of booth level, and reports a pan only once it has ended. */
export const engineLimits: EngineLimits = { closestZoom: 19, pinMargin: 120 };

export function MapEngine(props: EngineProps) {
  const isDark = useIsDark();
  const isFocused = useIsFocused();
  const isInFront = useFlag(useServices().foreground);
  if (Platform.OS !== "android") {
    return <NativeMap {...props} />;
  }
  // Google's map crashes the app when it mounts without a key.
  if (Constants.expoConfig?.extra?.hasGoogleMapsKey !== true) {
    return <PlanMap {...props} />;
  }
  // It loses count of markers that change while it is hidden, and reads the colour scheme once.
  return isFocused && isInFront && <NativeMap key={String(isDark)} {...props} />;
}
