import {
  type Bounds,
  groundsOf,
  metresPerPixel,
  type Outline,
  pixelOf,
  type Viewport,
  visibleBounds,
} from "@antique-show/shared/clusters";
import type { Point } from "@antique-show/types";
import { useId } from "react";
import Svg, { Circle, Defs, Path, Pattern, Polygon, Polyline, Rect } from "react-native-svg";

import { useColours } from "@/design-system";

import { useGuide } from "../../catalogue/useGuide";
import { type EngineProps, ROUTE_WIDTH } from "./engine";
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
} from "./ground";

interface PlanGroundProps extends Pick<EngineProps, "route"> {
  viewport: Viewport;
}

const meet = (a: Bounds, b: Bounds) =>
  a.west <= b.east && b.west <= a.east && a.south <= b.north && b.south <= a.north;

export function PlanGround({ viewport, route }: PlanGroundProps) {
  const guide = useGuide();
  const colours = useColours();
  const ground = groundColours(colours);
  const dotsId = useId();
  const visible = visibleBounds(viewport);
  const grounds = groundsOf(guide).filter(({ outskirts }) => meet(outskirts.bounds, visible));
  const trace = (points: readonly Point[]) =>
    points.map((point) => pixelOf(point, viewport)).flatMap(({ x, y }) => [x, y]);
  const around = ({ ring }: Outline) => trace(ring);
  const boothRadius =
    BOOTH_RADIUS_M /
    metresPerPixel({ ...viewport, zoom: Math.min(viewport.zoom, BOOTHS_GROW_TO_ZOOM) });
  // One path of round dots, since a view for each booth would slow the drag.
  const booths = grounds
    .filter(({ site }) => viewport.zoom >= BOOTHS_FROM_ZOOM && meet(site.bounds, visible))
    .flatMap(({ venueId }) => guide.vendorsAt(venueId))
    .map((booth) => `M${trace([booth]).join(" ")}h0.01`)
    .join("");
  const origin = pixelOf(guide.centre, viewport);

  return (
    <Svg aria-hidden width={viewport.width} height={viewport.height}>
      <Defs>
        <Pattern
          id={dotsId}
          patternTransform={`translate(${origin.x % DOT_PITCH} ${origin.y % DOT_PITCH})`}
          width={DOT_PITCH}
          height={DOT_PITCH}
          patternUnits="userSpaceOnUse"
        >
          <Circle
            cx={DOT_PITCH / 2}
            cy={DOT_PITCH / 2}
            r={DOT_RADIUS}
            fill={ground.dots}
            opacity={DOT_OPACITY}
          />
        </Pattern>
      </Defs>
      <Rect width={viewport.width} height={viewport.height} fill={ground.land} />
      {grounds.map(({ venueId, outskirts }) => (
        <Polygon key={venueId} points={around(outskirts)} fill={ground.outskirts} />
      ))}
      {grounds.map(({ venueId, surroundings }) => (
        <Polygon key={venueId} points={around(surroundings)} fill={ground.surroundings} />
      ))}
      <Rect width={viewport.width} height={viewport.height} fill={`url(#${dotsId})`} />
      {grounds.map(({ venueId, category, site }) => (
        <Polygon
          key={venueId}
          points={around(site)}
          fill={ground.site(category).tint}
          stroke={ground.site(category).ink}
          strokeOpacity={SITE_EDGE_OPACITY}
        />
      ))}
      {booths !== "" && (
        <Path
          d={booths}
          stroke={ground.booths}
          strokeOpacity={BOOTH_OPACITY}
          strokeWidth={2 * boothRadius}
          strokeLinecap="round"
        />
      )}
      {route && (
        <Polyline
          testID="route-line"
          points={trace(route)}
          stroke={colours.position}
          strokeWidth={ROUTE_WIDTH}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
