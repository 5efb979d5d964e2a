import {
  type Camera,
  cameraFor,
  clampZoom,
  type Framing,
  type Pixel,
  pixelOf,
  pointAt,
  type Size,
  type Viewport,
} from "@antique-show/shared/clusters";
import { useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";

interface CameraState {
  viewport: Viewport;
  /** Where the map was last sent. Each new object is a new order to move. */
  goal: Camera;
  /** Kept in frame while the map changes size, until a hand moves it. */
  framing?: Framing;
}

export interface MapCamera extends Omit<CameraState, "framing"> {
  show: (framing: Framing) => void;
  resize: (size: Size) => void;
  /** A hand is on the map. */
  release: () => void;
  /** The map says where it is. */
  report: (camera: Camera) => void;
  /** For a map with no gestures of its own. */
  drag: (by: Pixel) => void;
  pinch: (scale: number, focus: Pixel) => void;
}

/** The viewport jumps ahead of the animation, so the pins are there when the map arrives. */
function frame(framing: Framing, { width, height }: Size): CameraState {
  const goal = cameraFor(framing, { width, height });
  return { framing, goal, viewport: { ...goal, width, height } };
}

function dragged(viewport: Viewport, { x, y }: Pixel): Viewport {
  const centre = pointAt({ x: viewport.width / 2 - x, y: viewport.height / 2 - y }, viewport);
  return { ...viewport, centre };
}

/** What lies under the fingers stays there. */
function pinched(viewport: Viewport, scale: number, focus: Pixel): Viewport {
  const zoomed = { ...viewport, zoom: clampZoom(viewport.zoom + Math.log2(scale)) };
  const { x, y } = pixelOf(pointAt(focus, viewport), zoomed);
  return dragged(zoomed, { x: focus.x - x, y: focus.y - y });
}

export function useMapCamera(first: () => Framing): MapCamera {
  const window = useWindowDimensions();
  const [state, setState] = useState(() => frame(first(), window));
  const actions = useMemo<Omit<MapCamera, keyof CameraState>>(
    () => ({
      show: (framing) => setState(({ viewport }) => frame(framing, viewport)),
      resize: (size) =>
        setState((now) => {
          const isSame = size.width === now.viewport.width && size.height === now.viewport.height;
          // On the web, a screen behind another has no size.
          if (isSame || size.width === 0 || size.height === 0) {
            return now;
          }
          return now.framing
            ? frame(now.framing, size)
            : { ...now, viewport: { ...now.viewport, ...size } };
        }),
      release: () => setState((now) => (now.framing ? { ...now, framing: undefined } : now)),
      report: (camera) => setState((now) => ({ ...now, viewport: { ...now.viewport, ...camera } })),
      drag: (by) => setState(({ goal, viewport }) => ({ goal, viewport: dragged(viewport, by) })),
      pinch: (scale, focus) =>
        setState(({ goal, viewport }) => ({ goal, viewport: pinched(viewport, scale, focus) })),
    }),
    []
  );
  return { viewport: state.viewport, goal: state.goal, ...actions };
}
