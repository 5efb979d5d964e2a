import { aCatalogue, anItem, aVendor } from "@antique-show/testing";
import { describe, expect, it } from "vitest";

import { createGuide } from "../guide/index.ts";
import { reviseLook } from "../pairing/index.ts";
import { coverOf, looseningsFor, percentOf, rankMatches, reasonFor, strengthOf } from "./index.ts";

const seen = { style: ["western"], colours: ["black"], materials: [], categories: ["tables"] };
const lookOf = (mode, choices = {}) => reviseLook({ mode }, { seen, choices });
const guideOf = (items, vendor = { styleTags: [], categories: [] }) =>
  createGuide(aCatalogue({ items: items.map(anItem), vendors: [aVendor(vendor)] }));

describe("a reason", () => {
  it.each([
    ["style", {}, "western ring", "silver", "Western, like your outfit; silver suits black"],
    ["style", {}, "boho scarf", "black red", "Bohemian, to suit your outfit; picks up the black"],
    ["style", {}, "gothic ring", "black", "Picks up the black"],
    ["style", { occasion: "party" }, "glam ring", "gold", "Glam, for a party"],
    ["style", { contrast: true }, "scarf", "red", "Red sets off black"],
    ["style", { metal: "gold" }, "ring", "gold", "Gold, as you chose"],
    ["room", {}, "western lamp", "black", "Western, like your room; picks up the black"],
    ["room", {}, "table", "red", "Tables, for your room"],
    ["visual", {}, "western table", "black", "Western, like your photo; also black"],
    ["visual", {}, "table", "red", "Tables, like your photo"],
  ])("in %s mode with %j, for a %s in %s", (mode, choices, title, colours, reason) => {
    const look = lookOf(mode, choices);
    const [match] = rankMatches(guideOf([{ title, tags: [], colours: colours.split(" ") }]), look);
    expect(reasonFor(match, look)).toBe(reason);
  });

  it("says what a vendor sells", () => {
    const look = lookOf("style");
    const guide = guideOf([], { categories: ["scarves", "tables", "jewelry"] });
    expect(reasonFor(rankMatches(guide, look)[0], look)).toBe(
      "Western, like your outfit; sells jewellery and scarves"
    );
  });
});

it("pictures a vendor by a piece of the kind that she seeks", () => {
  const look = lookOf("style");
  const items = ["jacket", "scarf"].map((id) => ({ id, tags: [id], colours: [], photoUrl: id }));
  const guide = guideOf(items, { categories: ["clothing", "scarves"] });
  expect(coverOf(guide, rankMatches(guide, look)[0], look)).toBe("scarf");
});

it.each([
  [0.15, 15, "Loose match"],
  [0.285, 29, "Good match"],
  [0.396, 40, "Strong match"],
  [0.616666667, 62, "Superb match"],
])("shows %f as %i%%, %s", (score, percent, word) => {
  expect([percentOf(score), strengthOf(score)]).toEqual([percent, word]);
});

describe("an empty list", () => {
  const guide = guideOf([{ price: 120 }]);

  it("offers only the filter that is in the way", () => {
    const filters = { budget: 50, categories: ["jewellery"] };
    expect(looseningsFor(guide, lookOf("style"), filters)).toEqual([
      { drop: "filter", name: "budget", filters: { categories: ["jewellery"] }, rows: 1 },
    ]);
  });

  it("offers to clear the filters when no single one is", () => {
    const filters = { budget: 50, categories: ["scarves"] };
    expect(looseningsFor(guide, lookOf("style"), filters)).toMatchObject([{ drop: "filters" }]);
  });

  it("offers the choice or the tag that is in the way", () => {
    const black = guideOf([{ title: "Scarf", tags: [], colours: ["black"] }]);
    expect(looseningsFor(black, lookOf("style", { contrast: true }), {})).toMatchObject([
      { drop: "choice", name: "contrast" },
    ]);
    const colours = ["red", "pink", "black"];
    const look = reviseLook(lookOf("style"), { seen: { ...seen, colours } });
    expect(looseningsFor(black, look, {}).map(({ name }) => name)).toEqual(["red", "pink"]);
  });

  it("offers nothing when nothing would help", () => {
    expect(looseningsFor(guideOf([]), lookOf("style"), { budget: 50 })).toEqual([]);
  });
});
