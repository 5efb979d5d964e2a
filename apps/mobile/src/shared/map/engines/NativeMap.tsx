import { cameraOver, type Viewport, visibleBounds } from "@antique-show/shared/clusters";
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import ProviderMap, { Polyline, type Region } from "react-native-maps";
import { useReducedMotion } from "react-native-reanimated";

import { useColours, useIsDark } from "@/design-system";

import { type EngineProps, FLIGHT_MS, pressHandlerOf, ROUTE_WIDTH } from "./engine";
import { NativeMarker, toLatLng } from "./NativeMarker";
import { PlanMap } from "./PlanMap";
import { useArrivalOrder } from "./useArrivalOrder";
import { useElapsed } from "./useElapsed";

const ROUTE_KEY = "route";
/** With no signal the map may never get ready, and until then it draws no marker. */
const PATIENCE_MS = 2000;
/** Lets Apple's map come down to booth level. */
const ZOOM_RANGE = { minCenterCoordinateDistance: 40 };
/** Google's own shops and cafés would pass for the show's. */
const WITHOUT_BUSINESSES = [{ featureType: "poi.business", stylers: [{ visibility: "off" }] }];

function toRegion(viewport: Viewport): Region {
  const { west, south, east, north } = visibleBounds(viewport);
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region) {
  return {
    west: longitude - longitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
  };
}

/** Apple's or Google's map. The location dot is a marker, since theirs would prompt for access. */
export function NativeMap(props: EngineProps) {
  const { camera, markers, route, onPressMarker } = props;
  const { viewport, goal } = camera;
  const colours = useColours();
  const isDark = useIsDark();
  const isStill = useReducedMotion();
  const map = useRef<ProviderMap>(null);
  const [initialRegion] = useState(() => toRegion(viewport));
  const [isReady, setIsReady] = useState(false);
  const isOverdue = useElapsed(PATIENCE_MS, !isReady);
  const isLive = onPressMarker !== undefined;

  const catchUp = useEffectEvent(() =>
    map.current?.animateToRegion(toRegion(viewport), isStill || !isLive ? 0 : FLIGHT_MS)
  );
  useEffect(() => {
    if (isReady) {
      catchUp();
    }
  }, [goal, isReady]);

  const features = new Map<string, ReactElement>();
  for (const marker of markers) {
    const key = `${marker.id} ${JSON.stringify(marker.look)}`;
    const onPress = pressHandlerOf(marker, onPressMarker);
    features.set(key, <NativeMarker key={key} marker={marker} onPress={onPress} />);
  }
  if (route) {
    features.set(
      ROUTE_KEY,
      <Polyline
        key={ROUTE_KEY}
        testID="route-line"
        coordinates={route.map(toLatLng)}
        strokeColor={colours.position}
        strokeWidth={ROUTE_WIDTH}
      />
    );
  }
  // On Android, a child added before the end overwrites another in the library's own list.
  const order = useArrivalOrder([...features.keys()]);

  return (
    <>
      <ProviderMap
        ref={map}
        testID="native-map"
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        userInterfaceStyle={isDark ? "dark" : "light"}
        cameraZoomRange={ZOOM_RANGE}
        customMapStyle={WITHOUT_BUSINESSES}
        showsPointsOfInterests={false}
        scrollEnabled={isLive}
        zoomEnabled={isLive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onTouchStart={camera.release}
        onPanDrag={camera.release}
        onRegionChangeComplete={(region) => {
          if (isReady && isLive) {
            camera.report(cameraOver(toBounds(region), viewport));
          }
        }}
      >
        {order.map((key) => features.get(key))}
      </ProviderMap>
      {!isReady && isOverdue && <PlanMap {...props} />}
    </>
  );
}
