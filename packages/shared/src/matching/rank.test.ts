import { aCatalogue, anItem, aVendor, plainRanking } from "@antique-show/testing";
import { CATEGORIES, COLOURS, PHOTO_MODES, readTags, STYLES } from "@antique-show/types";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createGuide } from "../guide/index.ts";
import { countMatchesByVendor, NEARBY_M, rankMatches } from "./index.ts";

const WORN = ["jewellery", "scarves", "accessories"];
const tags = (fields) =>
  readTags({ style: [], colours: [], materials: [], categories: [], ...fields });
const outfit = tags({ style: ["western"], colours: ["black", "silver"], categories: WORN });
const plainVendor = (id, fields) => aVendor({ id, styleTags: [], categories: [], ...fields });
const guideOf = (items, vendors = [plainVendor("v1")]) =>
  createGuide(aCatalogue({ items: items.map(anItem), vendors }));
const rank = (guide, search) => rankMatches(guide, { mode: "style", query: outfit, ...search });
const ids = (matches) => matches.map(({ id }) => id);

describe("the score", () => {
  it("weighs style, colour and category 5, 3 and 2", () => {
    const [match] = rank(guideOf([{ tags: ["Cowboy", "necklaces"], colours: ["Silver"] }]));
    expect(match.score).toBeCloseTo(0.5 * 1 + 0.3 / 2 + 0.2 / 3, 9);
  });

  it("shows exactly 0.15 and nothing under it", () => {
    const guide = guideOf([
      { id: "at", title: "Thing", tags: [], colours: ["black"] },
      { id: "under", title: "Thing", tags: [], colours: ["black", "red"] },
    ]);
    expect(rank(guide, { mode: "visual" })).toMatchObject([{ id: "at", score: 0.15 }]);
  });

  it("gives two empty sets no overlap", () => {
    const guide = guideOf([{ title: "Thing", tags: [], colours: [] }]);
    expect(rank(guide, { mode: "visual", query: tags({}) })).toEqual([]);
  });

  it("has a bit for every word", () => {
    expect(Math.max(STYLES.length, COLOURS.length, CATEGORIES.length)).toBeLessThan(32);
  });
});

describe("the modes", () => {
  const guide = guideOf(
    ["necklace", "jacket", "table", "thing"].map((id) => ({ id, title: id, tags: ["western"] })),
    [plainVendor("v1", { categories: ["jewellery"] })]
  );

  it.each([
    ["style", ["necklace"]],
    ["room", ["table", "thing"]],
    ["visual", ["necklace", "jacket", "table", "thing"]],
  ])("%s shows %j", (mode, expected) => {
    expect(ids(rank(guide, { mode }))).toEqual(expected);
  });
});

describe("the list", () => {
  it("breaks ties by materials, then a new vendor, distance and id", () => {
    const piece = (id, vendorId, material = "glass") => ({
      id,
      vendorId,
      tags: ["western", "ring", material],
    });
    const guide = guideOf(
      [
        piece("a", "far"),
        piece("b", "near"),
        piece("c", "near"),
        piece("d", "mid"),
        piece("e", "mid", "pearl"),
      ],
      ["near", "mid", "far"].map((id) => plainVendor(id))
    );
    const surroundings = { metresTo: ({ id }) => ({ near: 1, mid: 2, far: 3 })[id] };
    const query = { ...outfit, materials: ["pearl"] };
    expect(ids(rank(guide, { query, surroundings }))).toEqual(["e", "b", "a", "c", "d"]);
  });

  it("gives a row to at most five vendors with no piece listed, on wearable categories", () => {
    const vendors = [1, 2, 3, 4, 5, 6, 7].map((n) =>
      aVendor({ id: `v${n}`, categories: ["jewellery", "tables", "rugs"] })
    );
    const rows = rank(guideOf([{}], [aVendor({ id: "v0", categories: ["rugs"] }), ...vendors]));
    expect(ids(rows)).toEqual(["i1", "v2", "v3", "v4", "v5", "v6"]);
    expect(rows[1].score).toBeCloseTo(0.5 + 0.2 / 3, 9);
  });

  it("filters before the cut at 30, and keeps the scores", () => {
    const rings = Array.from({ length: 40 }, (_, n) => ({ id: `r${n}` }));
    const scarves = [
      { id: "scarf", tags: ["western", "scarf"], colours: [] },
      { id: "unrelated", tags: ["scarf"], colours: [] },
    ];
    const guide = guideOf([...rings, ...scarves]);
    expect(rank(guide)).toHaveLength(30);
    expect(ids(rank(guide))).not.toContain("scarf");
    expect(ids(rank(guide, { filters: { categories: ["scarves"] } }))).toEqual(["scarf"]);
  });
});

it("counts each vendor's wearable pieces that share a style or a garment colour", () => {
  const guide = guideOf(
    [
      { id: "style", tags: ["western", "ring"], colours: [] },
      { id: "colour", tags: ["scarf"], colours: ["black"] },
      { id: "metal", tags: ["ring"], colours: ["silver"], vendorId: "v2" },
      { id: "table", tags: ["western", "table"], vendorId: "v2" },
    ],
    [aVendor(), aVendor({ id: "v2" })]
  );
  expect([...countMatchesByVendor(guide, outfit)]).toEqual([["v1", 2]]);
});

it("agrees with plain sets on any show, query and filters", () => {
  const some = (words, maxLength) => fc.shuffledSubarray(words, { maxLength });
  const style = some(STYLES.slice(-4), 3);
  const colours = some(COLOURS.slice(-4), 3);
  const materials = some(["pearl", "silk", "canvas"], 2);
  const categories = some([...WORN, "clothing", "tables", "garden"], 3);
  const price = fc.constantFrom(null, 10, 100);
  const vendor = fc.record({ styleTags: style, categories, priceMin: price });
  const item = fc.record({ style, colours, materials, categories, price, seller: fc.nat(11) });
  const filters = fc.record(
    { categories, budget: fc.constant(50), openNow: fc.boolean(), nearby: fc.boolean() },
    { requiredKeys: [] }
  );
  const number = ({ id }) => Number(id.slice(1));
  const surroundings = {
    isOpen: (seller) => number(seller) % 4 > 0,
    metresTo: (seller) => (number(seller) % 3) * NEARBY_M,
  };
  fc.assert(
    fc.property(
      fc.array(vendor, { minLength: 12, maxLength: 24 }),
      fc.array(item, { maxLength: 300, size: "max" }),
      fc.record({
        mode: fc.constantFrom(...PHOTO_MODES),
        query: fc.record({ style, colours, materials, categories }),
        filters,
      }),
      (vendors, items, search) => {
        const guide = guideOf(
          items.map((fields, n) => ({
            id: `i${n}`,
            title: "Thing",
            vendorId: `v${fields.seller}`,
            tags: [...fields.style, ...fields.materials, ...fields.categories],
            colours: fields.colours,
            price: fields.price,
          })),
          vendors.map((fields, n) => aVendor({ id: `v${n}`, ...fields }))
        );
        const { categories = [], budget, openNow, nearby } = search.filters;
        const passes = ({ vendor, item, categories: own }) =>
          (categories.length === 0 || categories.some((category) => own.has(category))) &&
          (!budget || ((vendor.priceMin ?? Infinity) <= budget && !(item?.price > budget))) &&
          (!openNow || surroundings.isOpen(vendor)) &&
          (!nearby || surroundings.metresTo(vendor) <= NEARBY_M);
        const rows = rankMatches(guide, { ...search, surroundings });
        expect(rows.map(({ id, score }) => ({ id, score }))).toEqual(
          plainRanking(guide)({ ...search, passes, metresTo: surroundings.metresTo })
        );
      }
    ),
    { seed: 1, numRuns: 300 }
  );
}, 60_000);
