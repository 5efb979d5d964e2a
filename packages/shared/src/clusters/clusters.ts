import type { Point } from "@antique-show/types";
import Supercluster, { type PointFeature } from "supercluster";

import { distanceBetween } from "../geo/index.ts";
import type { Place, PlaceKind } from "./places.ts";
import { contains, metresPerPixel, type Viewport, visibleBounds, WORLD_SIZE } from "./viewport.ts";

/** In screen points: a pin's touch target, and room between two of them. */
export const CLUSTER_RADIUS = 56;
/** A phone's map comes to rest a hair short of the zoom that it was sent to. */
const ZOOM_SLACK = 0.1;
/** Half a zoom. Whole ones would leave pins up to twice as far apart as they need be. */
export const LEVEL_STEP = 0.5;

/** One place, or a cluster of those that are too close to tell apart at this zoom. */
export interface Pin extends Point {
  /** The first of its places, on which the pin stands. */
  lead: Place;
  places: readonly Place[];
  counts: Partial<Record<PlaceKind, number>>;
}

/** The pins in view, and up to `margin` screen points outside it. */
export type PinFinder = (viewport: Viewport, margin?: number) => Pin[];

export function clusterLevel(zoom: number): number {
  return Math.floor((zoom + ZOOM_SLACK) / LEVEL_STEP) * LEVEL_STEP;
}

function pinOf(lead: Place, places: readonly Place[] = [lead]): Pin {
  const counts: Pin["counts"] = {};
  for (const { kind } of places) {
    counts[kind] = (counts[kind] ?? 0) + 1;
  }
  return { lat: lead.lat, lon: lead.lon, lead, places, counts };
}

type Leaf = PointFeature<{ place: Place; order: number }>;

/**
 * Supercluster grows each cluster around its earliest point, and no two of those are within its
 * radius. A pin stands there, since pins at the centroids can overlap.
 */
function clusterAt(leaves: Leaf[], level: number) {
  const zoom = Math.floor(level);
  const tree = new Supercluster<Leaf["properties"], object>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: WORLD_SIZE,
    radius: CLUSTER_RADIUS / 2 ** (level - zoom),
  }).load(leaves);
  const pins = new Map<number, Pin>();

  function clusterPin(clusterId: number): Pin {
    const members = tree.getLeaves(clusterId, Infinity).map(({ properties }) => properties);
    const first = members.reduce((best, next) => (next.order < best.order ? next : best));
    const pin = pinOf(
      first.place,
      members.map(({ place }) => place)
    );
    pins.set(clusterId, pin);
    return pin;
  }

  return (box: [number, number, number, number]) =>
    tree
      .getClusters(box, zoom)
      .map(({ properties }) =>
        "place" in properties
          ? pinOf(properties.place)
          : (pins.get(properties.cluster_id) ?? clusterPin(properties.cluster_id))
      );
}

/**
 * Earlier places lead clusters. Each zoom level is clustered when it is first seen, so a change of
 * filter pays for one level and not for twenty.
 */
export function indexPins(places: readonly Place[]): PinFinder {
  const leaves = places.map((place, order): Leaf => ({
    type: "Feature",
    properties: { place, order },
    geometry: { type: "Point", coordinates: [place.lon, place.lat] },
  }));
  const levels = new Map<number, ReturnType<typeof clusterAt>>();
  return (viewport, margin = 0) => {
    const level = clusterLevel(viewport.zoom);
    const pinsWithin = levels.get(level) ?? clusterAt(leaves, level);
    levels.set(level, pinsWithin);
    // The tree files a cluster under its centroid, which may be a radius from its pin.
    const { west, south, east, north } = visibleBounds(viewport, margin + CLUSTER_RADIUS * 2);
    const bounds = visibleBounds(viewport, margin);
    return pinsWithin([west, south, east, north]).filter((pin) => contains(bounds, pin));
  };
}

/** The least zoom at which a pin's places come apart. Infinity when they share one point. */
export function splitZoom({ lead, places }: Pin): number {
  const reach = places.reduce((most, place) => Math.max(most, distanceBetween(lead, place)), 0);
  const zoom = Math.log2((CLUSTER_RADIUS * metresPerPixel({ centre: lead, zoom: 0 })) / reach);
  return Math.ceil(zoom / LEVEL_STEP) * LEVEL_STEP;
}
