import type { Point } from "@antique-show/types";

import type { MapMarker } from "../marker";
import type { MapCamera } from "../useMapCamera";

export const FLIGHT_MS = 400;
export const ROUTE_WIDTH = 5;

/** What each way of drawing the map is given. */
export interface EngineProps {
  camera: MapCamera;
  markers: readonly MapMarker[];
  route?: readonly [from: Point, to: Point];
  /** Without it the map is a still picture. */
  onPressMarker?: (id: string) => void;
}

/** The location dot takes no presses, so that the pins beneath it can. */
export function pressHandlerOf({ look }: MapMarker, onPress: EngineProps["onPressMarker"]) {
  return look.shape === "dot" ? undefined : onPress;
}

export interface EngineLimits {
  /** The nearest that this map is sure to go when it is told to. */
  closestZoom: number;
  /** How far outside the view, in screen points, pins should stand ready. */
  pinMargin: number;
}
