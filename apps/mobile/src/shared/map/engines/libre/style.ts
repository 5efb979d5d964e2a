import {
  type Grounds,
  groundsOf,
  MAX_ZOOM,
  metresPerPixel,
  type Outline,
} from "@antique-show/shared/clusters";
import type { Guide } from "@antique-show/shared/guide";
import type { Point } from "@antique-show/types";
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from "maplibre-gl";

import type { Colours } from "@/design-system";

import { type EngineProps, ROUTE_WIDTH } from "../engine";
import {
  BOOTH_OPACITY,
  BOOTH_RADIUS_M,
  BOOTHS_FROM_ZOOM,
  BOOTHS_GROW_TO_ZOOM,
  DOT_OPACITY,
  DOT_PITCH,
  DOT_RADIUS,
  groundColours,
  SITE_EDGE_OPACITY,
} from "../ground";

/** MapLibre's world is twice as wide as the phones' at the same zoom. */
export const ZOOM_OFFSET = 1;
export const DOTS_IMAGE = "show-dots";
export const DOTS_PIXEL_RATIO = 2;

export const toLngLat = ({ lon, lat }: Point): [number, number] => [lon, lat];

/** One tile of the dotted pattern. */
export function drawDots(colours: Colours): ImageData | undefined {
  const side = DOT_PITCH * DOTS_PIXEL_RATIO;
  const pen = new OffscreenCanvas(side, side).getContext("2d");
  if (pen) {
    pen.fillStyle = groundColours(colours).dots;
    pen.globalAlpha = DOT_OPACITY;
    pen.arc(side / 2, side / 2, DOT_RADIUS * DOTS_PIXEL_RATIO, 0, 2 * Math.PI);
    pen.fill();
  }
  return pen?.getImageData(0, 0, side, side);
}

export function plainStyle(guide: Guide, colours: Colours): StyleSpecification {
  const grounds = groundsOf(guide);
  const boothRadiusAt = (zoom: number): [number, number] => [
    zoom - ZOOM_OFFSET,
    BOOTH_RADIUS_M / metresPerPixel({ centre: guide.centre, zoom }),
  ];
  const ground = groundColours(colours);
  const source = (outlineOf: (venue: Grounds) => Outline): GeoJSONSourceSpecification => ({
    type: "geojson",
    data: {
      type: "FeatureCollection",
      features: grounds.map((venue) => ({
        type: "Feature",
        properties: ground.site(venue.category),
        geometry: { type: "Polygon", coordinates: [outlineOf(venue).ring.map(toLngLat)] },
      })),
    },
  });
  return {
    version: 8,
    sources: {
      surroundings: source(({ surroundings }) => surroundings),
      sites: source(({ site }) => site),
      outskirts: source(({ outskirts }) => outskirts),
      booths: {
        type: "geojson",
        maxzoom: MAX_ZOOM - ZOOM_OFFSET,
        data: { type: "MultiPoint", coordinates: guide.vendors.map(toLngLat) },
      },
    },
    layers: [
      { id: "land", type: "background", paint: { "background-color": ground.land } },
      {
        id: "outskirts",
        type: "fill",
        source: "outskirts",
        paint: { "fill-color": ground.outskirts },
      },
      {
        id: "surroundings",
        type: "fill",
        source: "surroundings",
        paint: { "fill-color": ground.surroundings },
      },
      { id: "dots", type: "background", paint: { "background-pattern": DOTS_IMAGE } },
      { id: "sites", type: "fill", source: "sites", paint: { "fill-color": ["get", "tint"] } },
      {
        id: "site-edges",
        type: "line",
        source: "sites",
        paint: { "line-color": ["get", "ink"], "line-opacity": SITE_EDGE_OPACITY },
      },
      {
        id: "booths",
        type: "circle",
        source: "booths",
        minzoom: BOOTHS_FROM_ZOOM - ZOOM_OFFSET,
        paint: {
          "circle-color": ground.booths,
          "circle-opacity": BOOTH_OPACITY,
          "circle-radius": [
            "interpolate",
            ["exponential", 2],
            ["zoom"],
            ...boothRadiusAt(BOOTHS_FROM_ZOOM),
            ...boothRadiusAt(BOOTHS_GROW_TO_ZOOM),
          ],
        },
      },
    ],
  };
}

export function withRoute(
  style: StyleSpecification,
  route: EngineProps["route"],
  colours: Colours
): StyleSpecification {
  if (!route) {
    return style;
  }
  const source: GeoJSONSourceSpecification = {
    type: "geojson",
    data: { type: "LineString", coordinates: route.map(toLngLat) },
  };
  const line: LayerSpecification = {
    id: "show-route",
    type: "line",
    source: "show-route",
    layout: { "line-cap": "round" },
    paint: { "line-color": colours.position, "line-width": ROUTE_WIDTH },
  };
  return {
    ...style,
    sources: { ...style.sources, [line.id]: source },
    layers: [...style.layers, line],
  };
}
