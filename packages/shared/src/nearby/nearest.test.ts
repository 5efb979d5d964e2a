import { aCatalogue, anEssential, at, aVendor, aVenue, SHOW_NOON } from "@antique-show/testing";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { distanceBetween } from "../geo/index.ts";
import { createGuide } from "../guide/index.ts";
import { showTimeAt } from "../hours/index.ts";
import { categoriesOnSale, findNearby, nearestEssential, whereaboutsOf } from "./index.ts";

const time = showTimeAt(aCatalogue().show, SHOW_NOON);
const guideOf = (fields) => createGuide(aCatalogue(fields));
const idsNear = (guide, count, filters = {}) =>
  findNearby(guide, { from: at(0, 0), time, count, filters }).map(({ vendor }) => vendor.id);

describe("the nearest vendors", { timeout: 30_000 }, () => {
  const venues = [aVenue({ id: "open" }), aVenue({ id: "shut", hours: [] })];
  // A coarse grid, so that many vendors share a point.
  const step = fc.integer({ min: -12, max: 12 });
  const aStall = fc.record({
    north: step,
    east: step,
    venueId: fc.constantFrom("open", "shut"),
    categories: fc.subarray(["rugs", "clocks", "art"]),
    saved: fc.boolean(),
    matching: fc.boolean(),
    visited: fc.boolean(),
  });
  const aSearch = fc.record({
    origin: fc.constantFrom(at(0, 0), { lat: -33.9, lon: 179.999 }, { lat: 78, lon: 15 }),
    spacing: fc.constantFrom(0.00004, 0.001, 0.3),
    stalls: fc.array(aStall, { maxLength: 400, size: "max" }),
    north: fc.double({ min: -30, max: 30, noNaN: true }),
    east: fc.double({ min: -30, max: 30, noNaN: true }),
    count: fc.integer({ min: 1, max: 80 }),
    category: fc.constantFrom(undefined, "rugs", "beds"),
    on: fc.subarray(["openNow", "saved", "matching", "visited"]),
  });

  it("equal a brute-force search for any catalogue, position and filter", () => {
    const check = ({ origin, spacing, stalls, count, category, on, ...walker }) => {
      const place = ({ north, east }) => ({
        lat: origin.lat + north * spacing,
        lon: ((origin.lon + east * spacing + 540) % 360) - 180,
      });
      const vendors = stalls.map((stall, id) =>
        aVendor({ ...stall, ...place(stall), id: `v${id}` })
      );
      const idsOf = (flag) =>
        on.includes(flag) ? new Set(vendors.filter((v) => v[flag]).map((v) => v.id)) : undefined;
      const filters = {
        category,
        openNow: on.includes("openNow"),
        saved: idsOf("saved"),
        matching: idsOf("matching"),
        visited: idsOf("visited"),
      };
      const from = place(walker);
      const passing = vendors.filter(
        (vendor) =>
          (!category || vendor.categories.includes(category)) &&
          (!filters.openNow || vendor.venueId === "open") &&
          (!filters.saved || vendor.saved) &&
          (!filters.matching || vendor.matching) &&
          (!filters.visited || !vendor.visited)
      );
      const expected = passing.map((vendor) => distanceBetween(from, vendor)).sort((a, b) => a - b);

      const rows = findNearby(guideOf({ venues, vendors }), { from, time, count, filters });

      expect(rows.map(({ vendor }) => distanceBetween(from, vendor))).toEqual(
        expected.slice(0, count)
      );
      expect(new Set(rows.map(({ vendor }) => vendor)).size).toBe(rows.length);
      expect(rows.every(({ vendor }) => passing.includes(vendor))).toBe(true);
    };
    fc.assert(fc.property(aSearch, check), { numRuns: 150 });
  });

  it("go in booth order where they share a point, also across the cut", () => {
    const vendors = ["B1", null, "A10", "A2"].map((booth) => aVendor({ id: String(booth), booth }));
    expect(idsNear(guideOf({ vendors }), 9)).toEqual(["A2", "A10", "B1", "null"]);
    expect(idsNear(guideOf({ vendors }), 2)).toEqual(["A2", "A10"]);
  });

  it("follow a change of filter, and a venue closing, on the same guide", () => {
    const guide = guideOf({ vendors: [aVendor({ id: "v1" }), aVendor({ id: "v2" })] });
    expect(idsNear(guide, 9, { saved: new Set(["v1"]) })).toEqual(["v1"]);
    expect(idsNear(guide, 9, { saved: new Set(["v2"]) })).toEqual(["v2"]);
    expect(idsNear(guide, 9, { openNow: true })).toEqual(["v1", "v2"]);
    const night = showTimeAt(guide.show, SHOW_NOON + 9 * 3_600_000);
    const query = { from: at(0, 0), time: night, count: 9, filters: { openNow: true } };
    expect(findNearby(guide, query)).toEqual([]);
  });

  it("read categories through the vocabulary", () => {
    const guide = guideOf({
      vendors: [
        aVendor({ id: "v1", categories: ["Rugs"] }),
        aVendor({ id: "v2", categories: ["Jewelry", "gizmos"] }),
      ],
    });
    expect(categoriesOnSale(guide)).toEqual(["jewellery", "rugs"]);
    expect(idsNear(guide, 1, { category: "jewellery" })).toEqual(["v2"]);
  });
});

describe("whereabouts", () => {
  const guide = guideOf({
    venues: [aVenue({ id: "field" }), aVenue({ id: "cafe", ...at(0, 300) })],
    vendors: [aVendor({ venueId: "field", ...at(0, 220) })],
  });

  it.each([
    [230, "at", "field"],
    [290, "at", "cafe"],
    [-400, "near", "field"],
    [9000, "far", "cafe"],
  ])("%d m north is %s the %s", (north, relation, id) => {
    expect(whereaboutsOf(guide, at(0, north))).toMatchObject({ relation, venue: { id } });
  });

  it("are unknown in a show with no venues", () => {
    expect(whereaboutsOf(guideOf({ venues: [] }), at(0, 0))).toBeNull();
  });
});

it("finds the nearest essential of a kind, if there is one", () => {
  const guide = guideOf({
    essentials: [
      anEssential({ id: "far", ...at(0, 500) }),
      anEssential({ id: "near", ...at(90, 0) }),
      anEssential({ id: "cash", kind: "atm" }),
    ],
  });
  expect(nearestEssential(guide, at(0, 0), "restroom").id).toBe("near");
  expect(nearestEssential(guide, at(0, 0), "food")).toBeUndefined();
});
