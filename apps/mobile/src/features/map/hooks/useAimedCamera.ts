import type { Point } from "@antique-show/types";
import { useEffect, useEffectEvent } from "react";

import { useGuide } from "@/shared/catalogue/useGuide";
import { framePlace, framePoints, frameShow } from "@/shared/map/framing";
import { type MapCamera, useMapCamera } from "@/shared/map/useMapCamera";

import type { Destination } from "./useDestination";

interface Aim {
  /** The screen's params, a new object each time that it is sent somewhere. */
  request: object | undefined;
  target: Destination | undefined;
  /** Where the route starts, if there is one. */
  from: Point | null;
}

/** Frames a target when it is asked for, and its route when that can be drawn. Walking moves nothing. */
export function useAimedCamera({ request, target, from }: Aim): MapCamera {
  const guide = useGuide();
  const framing = () => target && (from ? framePoints([from, target]) : framePlace(guide, target));
  const camera = useMapCamera(() => framing() ?? frameShow(guide));
  const aim = useEffectEvent(() => {
    const wanted = framing();
    if (wanted) {
      camera.show(wanted);
    }
  });
  const hasStart = from !== null;
  useEffect(() => aim(), [request, target?.lat, target?.lon, hasStart]);
  return camera;
}
