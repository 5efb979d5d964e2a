import type { Point } from "@antique-show/types";

/** The world's width in screen points at zoom 0, as the phones' maps count zoom. */
export const WORLD_SIZE = 256;
/** Neighbouring booths are a thumb apart at this zoom. */
export const MAX_ZOOM = 21;
export const MIN_ZOOM = 2;

const EQUATOR_M = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The projection stretches without end towards the poles. */
const MAX_LATITUDE = 85;
/** Keeps a framed point's pin whole and clear of the map's buttons. */
const FRAME_PADDING = 72;

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** North is always up. */
export interface Camera {
  centre: Point;
  zoom: number;
}

export interface Viewport extends Camera, Size {}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** A wish to see all these points, from no nearer than a zoom. */
export interface Framing {
  points: readonly Point[];
  closestZoom: number;
}

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export function clampZoom(zoom: number): number {
  return clamp(zoom, MIN_ZOOM, MAX_ZOOM);
}

/** Web Mercator, from 0 to 1 across and down the world. */
function project({ lat, lon }: Point): Pixel {
  const tangent = Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(tangent) / (2 * Math.PI) };
}

function unproject({ x, y }: Pixel): Point {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: (x - 0.5) * 360 };
}

/** Where a point falls, measured from the viewport's top left corner. */
export function pixelOf(point: Point, { centre, zoom, width, height }: Viewport): Pixel {
  const [place, middle, scale] = [project(point), project(centre), WORLD_SIZE * 2 ** zoom];
  return {
    x: (place.x - middle.x) * scale + width / 2,
    y: (place.y - middle.y) * scale + height / 2,
  };
}

export function pointAt({ x, y }: Pixel, { centre, zoom, width, height }: Viewport): Point {
  const [middle, scale] = [project(centre), WORLD_SIZE * 2 ** zoom];
  return unproject({
    x: middle.x + (x - width / 2) / scale,
    y: middle.y + (y - height / 2) / scale,
  });
}

/** What the viewport shows, and `margin` screen points beyond each edge. */
export function visibleBounds(viewport: Viewport, margin = 0): Bounds {
  const topLeft = pointAt({ x: -margin, y: -margin }, viewport);
  const bottomRight = pointAt(
    { x: viewport.width + margin, y: viewport.height + margin },
    viewport
  );
  return { west: topLeft.lon, north: topLeft.lat, east: bottomRight.lon, south: bottomRight.lat };
}

export function contains({ west, south, east, north }: Bounds, { lat, lon }: Point): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function boundsOf(points: readonly Point[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lon } of points) {
    bounds.west = Math.min(bounds.west, lon);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lon);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

/** The nearest camera that shows all of `bounds` in a box of this size. Its zoom has no limit. */
export function cameraOver({ west, south, east, north }: Bounds, { width, height }: Size): Camera {
  const [first, last] = [project({ lat: north, lon: west }), project({ lat: south, lon: east })];
  const scale = Math.min(width / (last.x - first.x), height / (last.y - first.y));
  return {
    centre: unproject({ x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 }),
    zoom: Math.log2(scale / WORLD_SIZE),
  };
}

export function cameraFor({ points, closestZoom }: Framing, size: Size): Camera {
  const inside = (side: number) => Math.max(1, side / 2, side - 2 * FRAME_PADDING);
  const room = { width: inside(size.width), height: inside(size.height) };
  const { centre, zoom } = cameraOver(boundsOf(points), room);
  return { centre, zoom: clampZoom(Math.min(zoom, closestZoom)) };
}

export function metresPerPixel({ centre, zoom }: Camera): number {
  return (EQUATOR_M * Math.cos(centre.lat * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
}
