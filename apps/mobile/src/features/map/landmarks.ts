import type { Place } from "@antique-show/shared/clusters";
import type { Point } from "@antique-show/types";

import { labelOf } from "@/shared/map/describePin";
import type { MapMarker, MarkerLook } from "@/shared/map/marker";
import { strings as map } from "@/shared/map/strings";

import { CAR } from "./hooks/useDestination";
import { strings } from "./strings";

export const TARGET = "target";

interface Landmarks {
  you: Point | null;
  car: Point | null;
  target: Place | undefined;
}

function mark(id: string, { lat, lon }: Point, label: string, look: MarkerLook): MapMarker {
  return { id, lat, lon, label, look };
}

/** Adds the markers that no chip hides and no cluster swallows. The target's flag replaces its pin. */
export function withLandmarks(
  markers: readonly MapMarker[],
  { you, car, target }: Landmarks
): MapMarker[] {
  const others = markers.filter(({ id, look }) => look.shape === "cluster" || id !== target?.id);
  const isOnCluster = others.some(({ lat, lon }) => lat === target?.lat && lon === target.lon);
  return [
    ...others,
    you && mark("you", you, map.you, { shape: "dot" }),
    car && mark(CAR, car, strings.parkingPin, { shape: "flag", kind: "car" }),
    target &&
      mark(TARGET, target, labelOf(target), { shape: "flag", kind: target.kind, isOnCluster }),
  ].filter((marker) => marker != null);
}
