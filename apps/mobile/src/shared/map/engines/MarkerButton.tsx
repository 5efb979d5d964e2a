import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { radius, Touchable } from "@/design-system";

import { isSameMarker, type MarkerProps } from "../marker";
import { MarkerFace } from "../MarkerFace";

/** A marker on a map that is made of ordinary views. */
export const MarkerButton = memo(function MarkerButton({ marker, onPress }: MarkerProps) {
  const face = <MarkerFace look={marker.look} />;
  return onPress ? (
    <Touchable
      aria-label={marker.label}
      testID={`pin-${marker.id}`}
      pressedScale={0.92}
      style={styles.button}
      onPress={() => onPress(marker.id)}
    >
      {face}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={marker.label} style={styles.picture}>
      {face}
    </View>
  );
}, isSameMarker);

const styles = StyleSheet.create({
  button: { borderRadius: radius.xl, pointerEvents: "auto" },
  picture: { pointerEvents: "none" },
});
