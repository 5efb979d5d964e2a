import { aCatalogue, anEssential, at, aVendor, aVenue } from "@antique-show/testing";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { distanceBetween } from "../geo/index.ts";
import { createGuide } from "../guide/index.ts";
import {
  cameraFor,
  cameraOver,
  CLUSTER_RADIUS,
  contains,
  filterPlaces,
  findPlace,
  groundsOf,
  indexPins,
  MAX_ZOOM,
  pixelOf,
  placeCaptions,
  pointAt,
  scaleBar,
  splitZoom,
  visibleBounds,
} from "./index.ts";

const PHONE = { width: 390, height: 600 };
const view = (zoom, centre = at(0, 0)) => ({ ...PHONE, centre, zoom });
const showOf = (spots) =>
  createGuide(
    aCatalogue({
      vendors: spots.map(([east, north], index) =>
        aVendor({ id: `v${index}`, ...at(east, north) })
      ),
    })
  );
const pinsOf = (guide) => indexPins(filterPlaces(guide, { layers: [] }));

describe("filters", () => {
  const guide = createGuide(
    aCatalogue({
      venues: [
        aVenue({ id: "cafe", category: "dining" }),
        aVenue({ id: "inn", category: "lodging" }),
        aVenue(),
      ],
      vendors: [aVendor(), aVendor({ id: "v2" })],
      essentials: [anEssential()],
    })
  );
  const saved = new Set(["v2", "inn"]);

  test.each([
    [[], undefined, "p1 cafe inn v1 v2"],
    [["shopping"], undefined, "p1 v1 v2"],
    [["dining", "lodging"], undefined, "cafe inn"],
    [["essentials"], undefined, "e1"],
    [[], saved, "inn v2"],
    [["shopping"], saved, "v2"],
    [["essentials"], saved, "inn v2 e1"],
  ])("layers %j with saved %o show %s", (layers, savedIds, ids) => {
    expect(
      filterPlaces(guide, { layers, savedIds })
        .map(({ id }) => id)
        .join(" ")
    ).toBe(ids);
  });

  test("a piece is found at its vendor, and an unknown id nowhere", () => {
    expect(findPlace(guide, "i1").id).toBe("v1");
    expect(findPlace(guide, "e1").kind).toBe("restroom");
    expect(findPlace(guide, "gone")).toBeUndefined();
  });
});

describe("clusters", () => {
  test("every place is in exactly one pin, and no two pins overlap", () => {
    const metres = fc.integer({ min: -300, max: 300 });
    const spots = fc.array(fc.tuple(metres, metres), { maxLength: 150, size: "max" });
    fc.assert(
      fc.property(
        spots,
        fc.integer({ min: 4, max: 2 * MAX_ZOOM }).map((halves) => halves / 2),
        (booths, zoom) => {
          const viewport = view(zoom);
          const pins = pinsOf(showOf(booths))(viewport, 6000 / 2 ** (MAX_ZOOM - zoom));
          const ids = pins.flatMap(({ places }) => places.map(({ id }) => id));
          expect(new Set(ids).size).toBe(booths.length + 1);
          expect(ids).toHaveLength(booths.length + 1);
          const pixels = pins.map((pin) => pixelOf(pin, viewport));
          const gaps = pixels.flatMap((a, index) =>
            pixels.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y))
          );
          expect(Math.min(...gaps)).toBeGreaterThan(CLUSTER_RADIUS - 1);
        }
      )
    );
  });

  test("a cluster stands on its venue, and comes apart at its split zoom", () => {
    const findPins = pinsOf(
      showOf([
        [0, 30],
        [10, 0],
      ])
    );
    const [pin] = findPins(view(12));
    expect(pin).toMatchObject({ ...at(0, 0), counts: { shopping: 1, vendor: 2 } });
    expect(findPins(view(splitZoom(pin) - 0.5))).toHaveLength(1);
    expect(findPins(view(splitZoom(pin) - 0.01))).toHaveLength(2);
  });

  test("places on one point never come apart", () => {
    const [pin, ...others] = pinsOf(
      showOf([
        [0, 0],
        [0, 0],
      ])
    )(view(MAX_ZOOM));
    expect(others).toEqual([]);
    expect(splitZoom(pin)).toBe(Infinity);
  });

  test("pins out of view are left out, and no places give no pins", () => {
    expect(pinsOf(showOf([[0, 900]]))(view(18)).map(({ lead }) => lead.id)).toEqual(["p1"]);
    expect(indexPins([])(view(12))).toEqual([]);
  });
});

describe("viewport", () => {
  test("pixels, points and bounds agree", () => {
    expect(
      distanceBetween(pointAt(pixelOf(at(80, -45), view(17)), view(17)), at(80, -45))
    ).toBeLessThan(0.01);
    expect(cameraOver(visibleBounds(view(17)), PHONE).zoom).toBeCloseTo(17);
  });

  test("a framing shows all its points, and one point from its closest zoom", () => {
    const points = [at(-4000, 0), at(5000, 9000)];
    const bounds = visibleBounds(
      { ...PHONE, ...cameraFor({ points, closestZoom: 18 }, PHONE) },
      -60
    );
    expect(points.every((point) => contains(bounds, point))).toBe(true);
    expect(cameraFor({ points: [at(0, 0)], closestZoom: 18 }, PHONE).zoom).toBe(18);
  });

  test.each([
    [17, "km", "50 m", 50],
    [11, "km", "5 km", 5000],
    [17, "mi", "200 ft", 60.96],
    [11, "mi", "2 mi", 3218.7],
  ])("the scale at zoom %i in %s reads %s", (zoom, units, label, metres) => {
    const bar = scaleBar(view(zoom), units, 80);
    const ends = [0, bar.width].map((x) => pointAt({ x, y: 300 }, view(zoom)));
    expect(bar.label).toBe(label);
    expect(distanceBetween(...ends) / metres).toBeCloseTo(1, 2);
  });
});

test("a caption takes the free side, or is left out", () => {
  const caption = { width: 80, height: 16 };
  const row = [20, 80, 240, 370].map((x) => ({ x, y: 0, caption }));
  expect(placeCaptions(row, 44, 390)).toEqual([undefined, "right", "right", undefined]);
  expect(placeCaptions(row.slice(3), 44, 390)).toEqual(["left"]);
});

test("a venue's grounds hold its booths and little more", () => {
  const [{ site }] = groundsOf(
    showOf([
      [60, 0],
      [60, 40],
    ])
  );
  expect(site.ring.at(-1)).toEqual(site.ring[0]);
  expect(contains(site.bounds, at(70, 50))).toBe(true);
  expect(contains(site.bounds, at(80, 0))).toBe(false);
});
