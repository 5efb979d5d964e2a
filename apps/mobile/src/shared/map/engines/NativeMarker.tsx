import type { Point } from "@antique-show/types";
import { memo, useRef } from "react";
import { Platform } from "react-native";
import { type LatLng, type MapMarker, Marker } from "react-native-maps";

import { boxOf, isSameMarker, LAYERS, type MarkerProps } from "../marker";
import { MarkerFace } from "../MarkerFace";
import { useElapsed } from "./useElapsed";

/** Android paints a marker into a bitmap: blank if never tracked, and slow if always. */
const TRACK_FOR_MS = 500;
const isAndroid = Platform.OS === "android";

export function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

/** Painted once: give it a new key for a new look. */
export const NativeMarker = memo(function NativeMarker({ marker, onPress }: MarkerProps) {
  const native = useRef<MapMarker>(null);
  const isPainted = useElapsed(TRACK_FOR_MS, isAndroid);
  const { width, height, x, y } = boxOf(marker.look);
  return (
    <Marker
      ref={native}
      accessible
      role={onPress ? "button" : "img"}
      accessibilityLabel={marker.label}
      // TalkBack reads only the title. A press also opens it as a callout, which is not wanted.
      title={isAndroid ? marker.label : undefined}
      testID={`pin-${marker.id}`}
      coordinate={toLatLng(marker)}
      anchor={{ x: x / width, y: y / height }}
      centerOffset={{ x: width / 2 - x, y: height / 2 - y }}
      // React Native would reorder the map's children by it, which Android's map cannot follow.
      zIndex={isAndroid ? undefined : LAYERS[marker.look.shape]}
      tracksViewChanges={isAndroid && !isPainted}
      onPress={() => {
        native.current?.hideCallout();
        onPress?.(marker.id);
      }}
    >
      <MarkerFace look={marker.look} />
    </Marker>
  );
}, isSameMarker);
