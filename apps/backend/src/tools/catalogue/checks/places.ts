import { distanceBetween, formatDistance } from "@antique-show/shared/geo";
import { middleOf } from "@antique-show/shared/guide";
import type { Point } from "@antique-show/types";

import { MAX_DISTANCE_M } from "../limits.ts";
import type { Draft, Entry } from "../sheets/draft.ts";

const FAR_FROM_VENUE_M = 2000;
/** How far a zone's clocks can be from the sun, in hours: anywhere, and in most places. */
const GREATEST_SUN_GAP = 4;
const USUAL_SUN_GAP = 2;

/** The usual slips, each with the point that undoes it. */
const slipsOf = ({ lat, lon }: Point) => [
  { column: "lon", hint: "Is the minus sign of lon lost or extra?", point: { lat, lon: -lon } },
  { column: "lat", hint: "Is the minus sign of lat lost or extra?", point: { lat: -lat, lon } },
  { column: "lat", hint: "Are lat and lon swapped?", point: { lat: lon, lon: lat } },
];

/** Gives the hours between the sun at a point and the zone's clocks. */
function sunGapIn(timeZone: string): (point: Point) => number {
  const clock = new Intl.DateTimeFormat("en-GB", { timeZone, hour: "numeric" });
  const offset = Number(clock.format(Date.UTC(2027, 0, 1)));
  return ({ lon }) => Math.abs(((lon / 15 - offset + 60) % 24) - 12);
}

function medianOf(points: Point[]): Point {
  const median = (axis: keyof Point) =>
    points.map((point) => point[axis]).sort((a, b) => a - b)[points.length >> 1] ?? NaN;
  return { lat: median("lat"), lon: median("lon") };
}

const kilometres = (metres: number) => formatDistance(metres, "km");

/** The middle of the points, leaving out those that the time zone shows to be astray. */
function locateShow(points: Entry<Point>[], show: Draft["show"]): Point {
  if (!show?.timeZone || show.timeZone === "UTC") {
    return medianOf(points);
  }
  const sunGap = sunGapIn(show.timeZone);
  const inZone = points.filter((point) => sunGap(point) <= GREATEST_SUN_GAP);
  if (inZone.length > 0 || points.length === 0) {
    return medianOf(inZone);
  }
  // When every point has the same slip, only the time zone gives it away.
  const middle = medianOf(points);
  const slip = slipsOf(middle).find(({ point }) => sunGap(point) <= USUAL_SUN_GAP);
  if (!slip) {
    show.row.warn("timeZone", `The venues lie far from ${show.timeZone}. Is this their zone?`);
  }
  return slip?.point ?? middle;
}

export function checkPlaces({ show, venues, vendors, essentials }: Draft): void {
  const points = [
    ...(show?.centre ? [{ row: show.row, ...show.centre }] : []),
    ...venues,
    ...vendors.flatMap(({ row, point }) => (point ? { row, ...point } : [])),
    ...essentials,
  ].filter(({ lat, lon }) => !Number.isNaN(lat + lon));
  const middle = locateShow(points, show);
  const isNear = (point: Point) => distanceBetween(point, middle) <= MAX_DISTANCE_M;

  for (const { row, ...point } of points.filter((one) => !isNear(one))) {
    const slip = slipsOf(point).find((one) => isNear(one.point));
    const column = isNear({ ...middle, lat: point.lat }) ? "lon" : "lat";
    const distance = kilometres(distanceBetween(point, middle));
    row.error(
      slip?.column ?? column,
      `The point ${point.lat}, ${point.lon} is ${distance} from the show, which is too far. ` +
        (slip?.hint ?? `The limit is ${kilometres(MAX_DISTANCE_M)}.`)
    );
  }

  const venueById = new Map(venues.filter(isNear).map((venue) => [venue.id, venue]));
  for (const { row, point, venueId } of vendors) {
    const venue = venueById.get(venueId);
    if (point && venue && isNear(point) && distanceBetween(point, venue) > FAR_FROM_VENUE_M) {
      row.warn("lat", `This booth is ${kilometres(distanceBetween(point, venue))} from its venue.`);
    }
  }
}

/** The essentials that the catalogue carries. Each of the others gets a warning. */
export function essentialsInReach({ show, venues, essentials }: Draft): Draft["essentials"] {
  const centre = show?.centre ?? middleOf(venues);
  const radius = show?.essentialsRadiusM ?? Infinity;
  return essentials.filter((essential) => {
    const isInReach = distanceBetween(essential, centre) <= radius;
    if (!isInReach) {
      essential.row.warn(
        "lat",
        `This is over ${radius} m from the show's centre, so it is left out. ` +
          "To keep it, raise essentialsRadiusM in the show sheet."
      );
    }
    return isInReach;
  });
}
