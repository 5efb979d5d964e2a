import { pixelOf } from "@antique-show/shared/clusters";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { boxOf } from "../marker";
import { strings } from "../strings";
import { type EngineProps, pressHandlerOf } from "./engine";
import { MarkerButton } from "./MarkerButton";
import { PlanGround } from "./PlanGround";

/** The show on its plain ground, drawn by the app itself wherever no map library can run. */
export function PlanMap({ camera, markers, route, onPressMarker }: EngineProps) {
  const { viewport, drag, pinch } = camera;
  const isLive = onPressMarker !== undefined;
  const gestures = Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId("plan-pan")
      .enabled(isLive)
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => drag({ x: changeX, y: changeY })),
    Gesture.Pinch()
      .withTestId("plan-pinch")
      .enabled(isLive)
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => pinch(scaleChange, { x: focalX, y: focalY }))
  );

  return (
    <GestureDetector gesture={gestures}>
      <View
        role="region"
        aria-label={strings.map}
        testID="plan-map"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        <PlanGround viewport={viewport} route={route} />
        {markers.map((marker) => {
          const { x, y } = pixelOf(marker, viewport);
          const box = boxOf(marker.look);
          return (
            <View key={marker.id} style={[styles.marker, { left: x - box.x, top: y - box.y }]}>
              <MarkerButton marker={marker} onPress={pressHandlerOf(marker, onPressMarker)} />
            </View>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ marker: { position: "absolute", pointerEvents: "box-none" } });
