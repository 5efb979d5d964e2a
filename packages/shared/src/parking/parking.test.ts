import { at } from "@antique-show/testing";
import { expect, it } from "vitest";

import { isFreshForParking, isTooVagueForParking, tidyParkingLabel } from "./index.ts";

const fix = (accuracy) => ({ ...at(0, 0), accuracy, time: 0 });

it("warns of an accuracy worse than 50 m, and not of an unknown one", () => {
  expect([50, 50.1, null].map(fix).map(isTooVagueForParking)).toEqual([false, true, false]);
});

it("takes only a fix from the last half minute", () => {
  expect([30_000, 30_001].map((now) => isFreshForParking(fix(5), now))).toEqual([true, false]);
});

it("keeps a label to one line of 40 characters", () => {
  expect(tidyParkingLabel("  Row 4,\n by the oak ")).toBe("Row 4, by the oak");
  expect(tidyParkingLabel("x".repeat(60))).toHaveLength(40);
  expect(tidyParkingLabel(`${"x".repeat(39)}🚗`)).toBe("x".repeat(39));
});
