import { at } from "@antique-show/testing";
import { describe, expect, it } from "vitest";

import {
  bearingBetween,
  compareBooths,
  compassPoint,
  distanceBetween,
  formatDistance,
  knownAccuracy,
  minutesOnFoot,
  speakDistance,
} from "./index.ts";

describe("distance and bearing", () => {
  it.each([
    [0, 40, 40, 0],
    [30, 40, 50, 36.87],
    [-300, 0, 300, 270],
    [-1000, -1000, 1414.2, 225],
  ])("to %d m east and %d m north", (east, north, metres, bearing) => {
    expect(distanceBetween(at(0, 0), at(east, north))).toBeCloseTo(metres, 0);
    expect(bearingBetween(at(0, 0), at(east, north))).toBeCloseTo(bearing, 1);
  });

  it("takes the short way over the date line", () => {
    const [west, east] = [179.9995, -179.9995].map((lon) => ({ lat: 0, lon }));
    expect(distanceBetween(west, east)).toBeCloseTo(111.2, 1);
    expect(bearingBetween(west, east)).toBeCloseTo(90);
  });

  it("names the nearest of eight compass points", () => {
    const points = [0, 22, 23, 180, 300, 338, 360, -45].map((angle) => compassPoint(angle).short);
    expect(points).toEqual(["N", "N", "NE", "S", "NW", "N", "N", "NW"]);
  });
});

it.each([
  [0, "5 m", "10 ft"],
  [12, "10 m", "40 ft"],
  [43, "45 m", "140 ft"],
  [144, "140 m", "480 ft"],
  [304, "300 m", "0.19 mi"],
  [996, "1.0 km", "0.62 mi"],
  [9960, "10 km", "6.2 mi"],
  [2_500_000, "2,500 km", "1,553 mi"],
])("writes %d m as %s or %s", (metres, metric, imperial) => {
  expect([formatDistance(metres, "km"), formatDistance(metres, "mi")]).toEqual([metric, imperial]);
});

it("spells out units for screen readers", () => {
  expect([speakDistance(43, "km"), speakDistance(900, "mi")]).toEqual(["45 metres", "0.56 miles"]);
});

it("never promises a walk of no minutes", () => {
  expect([5, 100, 750].map(minutesOnFoot)).toEqual([1, 1, 10]);
});

it("reads null, zero and negative accuracies as unknown", () => {
  expect([null, undefined, 0, -1, NaN, 4].map(knownAccuracy)).toEqual([...Array(5).fill(null), 4]);
});

it("orders booths as they are walked", () => {
  const booths = ["2", "10", "10b", "A2", "a-3", "A 10", "B1", null];
  expect([...booths].reverse().sort(compareBooths)).toEqual(booths);
});
