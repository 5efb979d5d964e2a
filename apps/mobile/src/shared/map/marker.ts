import type { CaptionSide, PlaceKind } from "@antique-show/shared/clusters";
import type { Point } from "@antique-show/types";

import { TOUCH_TARGET } from "@/design-system";

export const CAPTION_WIDTH = 104;
const FLAG_HEIGHT = 50;
const CLEAR_OF_COUNT = 14;
const DOT_SIZE = 28;

export type MarkerKind = PlaceKind | "car";

export interface Caption {
  text: string;
  side: CaptionSide;
  width: number;
}

export interface PinLook {
  shape: "pin";
  kind: PlaceKind;
  isSaved: boolean;
  caption?: Caption;
}

export interface ClusterLook {
  shape: "cluster";
  kind: PlaceKind;
  count: number;
  /** The essentials inside it, which must show from any height. */
  badges: PlaceKind[];
  caption?: Caption;
}

export type MarkerLook =
  | PinLook
  | ClusterLook
  /** Stands above its point, so that what lies there still shows. */
  | { shape: "flag"; kind: MarkerKind; isOnCluster?: boolean }
  | { shape: "dot" };

/** Higher shapes are drawn over lower ones. */
export const LAYERS: Record<MarkerLook["shape"], number> = { pin: 0, cluster: 0, dot: 1, flag: 2 };

/** Plain data, so that two markers can be compared. */
export interface MapMarker extends Point {
  id: string;
  label: string;
  look: MarkerLook;
}

/** The marker's size, and where in it the point lies. */
export function boxOf(look: MarkerLook) {
  if (look.shape === "dot") {
    return { width: DOT_SIZE, height: DOT_SIZE, x: DOT_SIZE / 2, y: DOT_SIZE / 2 };
  }
  const middle = TOUCH_TARGET / 2;
  if (look.shape === "flag") {
    const height = FLAG_HEIGHT + (look.isOnCluster ? CLEAR_OF_COUNT : 0);
    return { width: TOUCH_TARGET, height, x: middle, y: height };
  }
  const width = TOUCH_TARGET + (look.caption?.width ?? 0);
  const x = look.caption?.side === "left" ? width - middle : middle;
  return { width, height: TOUCH_TARGET, x, y: middle };
}

export interface MarkerProps {
  marker: MapMarker;
  /** Without it the marker is only a picture. */
  onPress?: (id: string) => void;
}

/** For `memo`: markers are built afresh whenever the map moves, but few of them change. */
export function isSameMarker(before: MarkerProps, after: MarkerProps): boolean {
  return (
    before.onPress === after.onPress &&
    (before.marker === after.marker ||
      JSON.stringify(before.marker) === JSON.stringify(after.marker))
  );
}
