import type { Point } from "@antique-show/types";
import { useEffect, useState } from "react";

import { framePoints } from "@/shared/map/framing";
import type { MapCamera } from "@/shared/map/useMapCamera";

interface Locating {
  /** Asked for, with no position to go to yet. */
  isWaiting: boolean;
  start: () => void;
  cancel: () => void;
}

/** Takes the map to the visitor, at once or as soon as there is a position. */
export function useLocate(you: Point | null, camera: MapCamera): Locating {
  const [isWaiting, setIsWaiting] = useState(false);
  const [found, setFound] = useState<{ at: Point }>();
  if (isWaiting && you) {
    setIsWaiting(false);
    setFound({ at: you });
  }
  const { show } = camera;
  useEffect(() => found && show(framePoints([found.at])), [found, show]);
  return { isWaiting, start: () => setIsWaiting(true), cancel: () => setIsWaiting(false) };
}
