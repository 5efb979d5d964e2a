import type { Point } from "@antique-show/types";
import { around } from "geokdbush";
import KDBush from "kdbush";

/** Smaller than kdbush's default, since an interpreter pays dearly for each distance in a leaf. */
const LEAF_SIZE = 32;

export interface PointIndex<T> {
  /** Up to `count` of the points that `keep` accepts, nearest first. */
  nearest: (from: Point, count: number, keep?: (point: T) => boolean) => T[];
}

export function indexPoints<T extends Point>(points: readonly T[]): PointIndex<T> {
  const tree = new KDBush(points.length, LEAF_SIZE);
  for (const { lon, lat } of points) {
    tree.add(lon, lat);
  }
  tree.finish();
  return {
    nearest(from, count, keep) {
      const keepsId = keep && ((id: number) => keep(points[id] as T));
      return around(tree, from.lon, from.lat, count, Infinity, keepsId).map(
        (id) => points[id] as T
      );
    },
  };
}
