import { at, generateWalk } from "@antique-show/testing";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { distanceBetween } from "../geo/index.ts";
import { advanceTrack, closenessOf } from "./index.ts";

/** Each step is [metres north, accuracy, seconds]. Returns where the list refreshed. */
function refreshes(...steps) {
  let track = null;
  return steps
    .filter(([north, accuracy, seconds], index) => {
      const fix = { ...at(0, north), accuracy, time: (seconds ?? index) * 1000 };
      track = advanceTrack(track, fix);
      return track.anchor === fix;
    })
    .map(([north]) => north);
}

describe("the 25 m rule", () => {
  it("refreshes on the first fix, then 25 m from the last refresh", () => {
    expect(refreshes([0, 5], [3, 5], [10, 5], [24, 5], [26, 5], [50, 5])).toEqual([0, 26]);
  });

  it("lets a much better fix replace a bad first one, but not a slightly better one", () => {
    expect(refreshes([0, 60], [10, 45], [12, 8], [13, 3])).toEqual([0, 12]);
  });

  it("holds back a wild fix, and follows a real jump at once", () => {
    expect(refreshes([0, 5], [300, 200], [1, 5], [400, 8])).toEqual([0, 400]);
  });

  it("holds back only a fix that is both poor and much worse than a recent one", () => {
    expect(refreshes([0, 3], [40, 28])).toEqual([0, 40]);
    expect(refreshes([0, 40], [40, 80])).toEqual([0, 40]);
    expect(refreshes([0, 5], [40, 80, 29], [41, 80, 30])).toEqual([0, 41]);
  });

  it("believes vague fixes once three in a row rule out the last good one", () => {
    expect(refreshes([0, 5], [300, 65], [301, 65], [302, 65])).toEqual([0, 302]);
    expect(refreshes([0, 5], [300, 900], [301, 900], [302, 900])).toEqual([0]);
  });

  it("uses fixes of unknown accuracy, before or after known ones", () => {
    expect(refreshes([0, 4], [30, null], [35, null], [90, 80])).toEqual([0, 30, 90]);
  });
});

describe("on any generated walk", { timeout: 30_000 }, () => {
  const replay = (seed) => {
    let track = null;
    return generateWalk(seed).map((step) => {
      const fix = {
        ...at(step.east, step.north),
        accuracy: step.accuracy,
        time: step.seconds * 1000,
      };
      track = advanceTrack(track, fix);
      return { ...step, fix, anchor: track.anchor };
    });
  };
  const forAnyWalk = (check) => fc.assert(fc.property(fc.nat(), (seed) => check(replay(seed))));

  it("stays within 25 m of every good fix", () => {
    forAnyWalk((steps) =>
      steps
        .filter(({ phase }) => phase === "walking" || phase === "standing")
        .every(({ fix, anchor }) => distanceBetween(fix, anchor) < 25)
    );
  });

  it("never moves to a wild fix", () => {
    forAnyWalk((steps) =>
      steps.every(({ phase, fix, anchor }) => phase !== "wild" || anchor !== fix)
    );
  });

  it("refreshes at most once during a stop, when the stop falls on the 25 m line", () => {
    forAnyWalk(
      (steps) =>
        steps.filter(({ phase, fix, anchor }) => phase === "standing" && anchor === fix).length <= 1
    );
  });
});

it.each([
  [8, 10, "here"],
  [11, 10, "measured"],
  [0, null, "measured"],
  [60, 80, "withinError"],
  [200, 80, "roughly"],
])("calls %d m with an accuracy of %s %s", (distance, accuracy, closeness) => {
  expect(closenessOf(distance, accuracy)).toBe(closeness);
});
