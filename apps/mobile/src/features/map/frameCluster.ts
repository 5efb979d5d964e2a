import {
  cameraFor,
  clusterLevel,
  type Framing,
  LEVEL_STEP,
  type Pin,
  splitZoom,
  type Viewport,
} from "@antique-show/shared/clusters";

import { mapLimits } from "@/shared/map/MapView";

/** A view in which the pin comes apart, or undefined when this map cannot go that close. */
export function frameCluster(pin: Pin, viewport: Viewport): Framing | undefined {
  const { closestZoom } = mapLimits;
  const needed = Math.max(splitZoom(pin), clusterLevel(viewport.zoom) + LEVEL_STEP);
  if (needed > closestZoom) {
    return undefined;
  }
  const { centre, zoom } = cameraFor({ points: pin.places, closestZoom }, viewport);
  return { points: [centre], closestZoom: Math.max(needed, zoom) };
}
