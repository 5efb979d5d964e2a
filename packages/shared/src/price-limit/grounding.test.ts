import { aCatalogue, anItem, aVendor } from "@antique-show/testing";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createGuide } from "../guide/index.ts";
import { groundIds } from "./grounding.ts";
import { limitOf, threadOf } from "./thread.ts";

const asking = (...texts) => ({
  message: texts.at(-1),
  turns: texts.slice(0, -1).flatMap((text) => [
    { role: "user", text },
    { role: "assistant", text: "This one is under $5." },
  ]),
});

const guide = createGuide(
  aCatalogue({
    vendors: [
      aVendor({ id: "low", priceMin: 100 }),
      aVendor({ id: "high", priceMin: 2500, priceMax: 9000 }),
      aVendor({ id: "unknown", priceMin: null }),
    ],
    items: [
      anItem({ id: "exact", vendorId: "low", price: 2000 }),
      anItem({ id: "dear", vendorId: "low", price: 2001 }),
      anItem({ id: "unpriced", vendorId: "low", price: null }),
    ],
  })
);
const ALL = ["p1", "low", "high", "unknown", "exact", "dear", "unpriced"];

describe("cited ids", () => {
  it("lose unknown and repeated ids", () => {
    expect(groundIds(guide, asking("tables"), ["ghost", ...ALL, "low"])).toEqual(ALL);
  });

  it("lose venues, and whatever is not known to be within a limit", () => {
    expect(groundIds(guide, asking("table under 2,000"), ALL)).toEqual([
      "low",
      "exact",
      "unpriced",
    ]);
  });

  it("lose what is below a range", () => {
    expect(groundIds(guide, asking("$2,001 to $3,000"), ALL)).toEqual(["high", "dear"]);
  });

  it("never break a limit", () => {
    fc.assert(
      fc.property(fc.nat(4000), fc.shuffledSubarray(ALL), (max, ids) => {
        for (const id of groundIds(guide, asking(`under $${max}`, "in blue?"), ids)) {
          const item = guide.itemById.get(id);
          expect(guide.vendorById.get(item?.vendorId ?? id).priceMin).toBeLessThanOrEqual(max);
          expect(item?.price ?? 0).toBeLessThanOrEqual(max);
        }
      }),
      { seed: 7 }
    );
  });
});

it("keeps a budget that was stated on its own for the next question", () => {
  expect(limitOf(threadOf(asking("My budget is $200", "show me lamps")))).toEqual({ max: 200 });
});

describe("after “farmhouse table under 500”", () => {
  const limitAfter = (...texts) => limitOf(threadOf(asking("farmhouse table under 500", ...texts)));

  it.each([
    "cheaper?",
    "any in blue?",
    "any with carving?",
    "what about chairs?",
    "show me more",
    "do they come in oak",
  ])("“%s” keeps the limit", (text) => {
    expect(limitAfter(text)).toEqual({ max: 500 });
    expect(limitAfter("something French", text)).toEqual({ max: 500 });
  });

  it.each([
    "art deco lamps",
    "and where can I eat?",
    "something to sit on",
    "the cheapest thing at the show",
    "any price",
  ])("“%s” has no limit", (text) => {
    expect(limitAfter(text)).toEqual({});
    expect(limitAfter(text, "any others?")).toEqual({});
  });

  it("a new limit replaces the old one and keeps the subject", () => {
    expect(limitAfter("ok, up to 900")).toEqual({ max: 900 });
    expect(threadOf(asking("lamps", "tables", "ok, up to 900"))).toEqual([
      "tables",
      "ok, up to 900",
    ]);
  });
});
