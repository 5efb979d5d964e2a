import { scaleBar } from "@antique-show/shared/clusters";
import type { PropsWithChildren } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { radius, space, Text, themedStyles } from "@/design-system";

import { useSettings } from "../settings/useSettings";
import type { EngineProps } from "./engines/engine";
import { MapEngine } from "./engines/MapEngine";
import { strings } from "./strings";

export { engineLimits as mapLimits } from "./engines/MapEngine";

const LONGEST_SCALE = 80;

interface MapViewProps extends EngineProps, PropsWithChildren {
  style: StyleProp<ViewStyle>;
}

/** The app's one map, whatever draws it on this device. Its children float above it. */
export function MapView({ style, children, ...engine }: MapViewProps) {
  const styles = useStyles();
  const { viewport, resize } = engine.camera;
  const scale = scaleBar(viewport, useSettings().units, LONGEST_SCALE);
  return (
    <View
      testID="map"
      style={[styles.map, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        resize({ width: layout.width, height: layout.height })
      }
    >
      <MapEngine {...engine} />
      <View accessible role="img" aria-label={strings.scale(scale.label)} style={styles.scale}>
        <Text variant="tab" ink="soft" allowFontScaling={false}>
          {scale.label}
        </Text>
        <View style={[styles.bar, { width: scale.width }]} />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  map: { overflow: "hidden", backgroundColor: colours.page },
  scale: {
    position: "absolute",
    top: space.sm,
    left: space.md,
    padding: space.xs,
    borderRadius: radius.xs,
    backgroundColor: colours.page,
    pointerEvents: "none",
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colours.textSoft },
}));
