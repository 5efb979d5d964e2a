import { at, generateWalk, SHOW_NOON } from "@antique-show/testing";
import { describe, expect, test } from "vitest";

import { createFixFilter, dueVendors, QUIET_MS } from "./due.ts";

const now = SHOW_NOON;
const aFix = (east, north, fields = {}) => ({
  ...at(east, north),
  accuracy: 5,
  time: now,
  ...fields,
});
const saved = (id, east, north, lastAlertAt = null) => ({ id, ...at(east, north), lastAlertAt });
const dueIds = (vendors, fixes, radiusM = 150) =>
  dueVendors(vendors, fixes, { radiusM, now }).map(({ vendor }) => vendor.id);

describe("dueVendors", () => {
  test("gives the vendors inside the radius, nearest first", () => {
    const vendors = [saved("edge", 0, 149), saved("beyond", 0, 151), saved("near", 30, 0)];
    expect(dueIds(vendors, [aFix(0, 0)])).toEqual(["near", "edge"]);
    expect(dueIds(vendors, [aFix(0, 0)], 50)).toEqual(["near"]);
    expect(dueIds(vendors, [])).toEqual([]);
  });

  test.each([
    [0, false],
    [QUIET_MS - 1, false],
    [QUIET_MS, true],
    [-60_000, false],
    [-365 * 24 * 3_600_000, true],
  ])("%i ms after its last alert, a vendor is due: %s", (elapsed, isDue) => {
    const vendors = [saved("v", 0, 100, now - elapsed)];
    expect(dueIds(vendors, [aFix(0, 0)])).toEqual(isDue ? ["v"] : []);
  });

  test.each([
    [{ accuracy: 150 }, true],
    [{ accuracy: 151 }, false],
    [{ accuracy: null }, true],
    [{ time: now - 60_000 }, true],
    [{ time: now - 3_600_000 }, false],
  ])("a fix with %o counts: %s", (fields, counts) => {
    expect(dueIds([saved("v", 0, 100)], [aFix(0, 0, fields)])).toEqual(counts ? ["v"] : []);
  });

  test("a vendor passed in the middle of a batch is due, at its distance from the newest fix", () => {
    const batch = [-200, 0, 200].map((north, step) => aFix(0, north, { time: now - 2000 + step }));
    const [due] = dueVendors([saved("v", 0, 0)], batch, { radiusM: 150, now });
    expect(due.distance).toBeCloseTo(200, 0);
  });
});

test.each([1, 2, 3, 4, 5])("the filter drops only the wild fixes of walk %i", (seed) => {
  const walk = generateWalk(seed).filter(({ phase }) => phase !== "warmingUp");
  const dropSuspect = createFixFilter();
  const kept = walk.filter(
    ({ east, north, accuracy, seconds }) =>
      dropSuspect([aFix(east, north, { accuracy, time: now + seconds * 1000 })]).length > 0
  );
  expect(kept).toEqual(walk.filter(({ phase }) => phase !== "wild"));
});
