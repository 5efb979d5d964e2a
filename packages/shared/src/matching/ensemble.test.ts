import { aCatalogue, anItem, aVendor, aVenue } from "@antique-show/testing";
import { expect, it } from "vitest";

import { createGuide } from "../guide/index.ts";
import { ensembleFor, swapPiece, totalOf, venueIdsOf } from "./index.ts";

const query = {
  style: ["western"],
  colours: ["black", "silver"],
  materials: [],
  categories: ["jewellery", "scarves", "accessories"],
};

/** Each piece is written "colour kind", and is at the barn unless it ends in "afar". */
function lookFrom(names, { prices = [], filters, surroundings, colours = query.colours } = {}) {
  const items = names.map((id, at) => {
    const [colour, kind, afar] = id.split(" ");
    const vendorId = afar ? "v2" : "v1";
    return anItem({ id, vendorId, tags: ["western", kind], colours: [colour], price: prices[at] });
  });
  const venues = [aVenue(), aVenue({ id: "p2" })];
  const vendors = [aVendor(), aVendor({ id: "v2", venueId: "p2" })];
  const guide = createGuide(aCatalogue({ items, vendors, venues }));
  return ensembleFor(guide, { mode: "style", query: { ...query, colours }, filters, surroundings });
}

const ids = (ensemble) => ensemble.map(({ match }) => match.id);

it("keeps to one venue, even past a better piece", () => {
  const look = lookFrom(["silver ring afar", "brown ring", "black scarf", "black hat"]);
  expect(ids(look)).toEqual(["brown ring", "black scarf", "black hat"]);
  expect(venueIdsOf(look)).toEqual(["p1"]);
});

it("prefers an open venue, and the nearer of two equal looks", () => {
  const pieces = ["black scarf", "black hat", "black scarf afar", "black hat afar"];
  const venuesWith = (surroundings) => venueIdsOf(lookFrom(pieces, { surroundings }));
  const metresTo = ({ id }) => (id === "v1" ? 5000 : 50);
  expect(venuesWith({ isOpen: () => true, metresTo })).toEqual(["p2"]);
  expect(venuesWith({ isOpen: ({ id }) => id === "v1", metresTo })).toEqual(["p1"]);
});

it("walks to a second venue rather than mix metals or strong colours", () => {
  expect(ids(lookFrom(["silver ring", "black scarf", "gold belt", "brown belt afar"]))).toContain(
    "brown belt afar"
  );
  expect(ids(lookFrom(["red ring", "green scarf", "red scarf afar", "black hat"]))).toContain(
    "red scarf afar"
  );
});

it("adds no second strong colour to an outfit, and no tie to a scarf", () => {
  const pieces = ["teal ring", "brown ring afar", "red scarf", "red tie", "black hat"];
  const look = lookFrom(pieces, { colours: ["red", "gold"] });
  expect(ids(look)).toEqual(["brown ring afar", "red scarf", "black hat"]);
});

it("leaves out a place that nothing fills, and makes no look of one piece", () => {
  expect(ids(lookFrom(["black scarf", "black hat"]))).toEqual(["black scarf", "black hat"]);
  expect(lookFrom(["black scarf"])).toBeUndefined();
});

it("keeps to her budget, whichever category she is browsing", () => {
  const filters = { budget: 50, categories: ["scarves"] };
  const look = lookFrom(["silver ring", "brown ring", "black scarf"], {
    prices: [90, 40, 30],
    filters,
  });
  expect(ids(look)).toEqual(["brown ring", "black scarf"]);
});

it("swaps through the pieces that suit the rest, and comes round again", () => {
  let look = lookFrom(["silver ring", "black hat", "brown hat afar", "grey hat", "gold belt"]);
  const hats = [1, 2, 3].map(() => {
    look = swapPiece(look, look[1]);
    return ids(look)[1];
  });
  expect(hats).toEqual(["grey hat", "brown hat afar", "black hat"]);
  expect(swapPiece(look, look[0])).toBeUndefined();
});

it("totals the marked prices and counts the unmarked", () => {
  const look = lookFrom(["silver ring", "black scarf", "black hat"], { prices: [0.1, 0.2, null] });
  expect(totalOf(look)).toEqual({ amount: 0.3, unpriced: 1 });
});
