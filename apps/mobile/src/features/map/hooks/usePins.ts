import { indexPins, type Pin, type Place, type Viewport } from "@antique-show/shared/clusters";
import { useMemo } from "react";

import { toMarkers } from "@/shared/map/describePin";
import { mapLimits } from "@/shared/map/MapView";
import type { MapMarker } from "@/shared/map/marker";

/** The pins in view and their markers. A new position changes neither. */
export function usePins(
  places: readonly Place[],
  viewport: Viewport,
  savedIds: ReadonlySet<string>
): { pins: Pin[]; markers: MapMarker[] } {
  const findPins = useMemo(() => indexPins(places), [places]);
  return useMemo(() => {
    const pins = findPins(viewport, mapLimits.pinMargin);
    return { pins, markers: toMarkers(pins, viewport, savedIds) };
  }, [findPins, viewport, savedIds]);
}
