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

/** The markers that no chip hides and no cluster swallows. */
export function landmarkMarkers({ you, car, target }: Landmarks): MapMarker[] {
  return [
    you && mark("you", you, map.you, { shape: "dot" }),
    car && mark(CAR, car, strings.parkingPin, { shape: "flag", kind: "car" }),
    target && mark(TARGET, target, labelOf(target), { shape: "flag", kind: target.kind }),
  ].filter((marker) => marker != null);
}
