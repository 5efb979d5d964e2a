import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { readPriceLimit } from "./price-limit.ts";

const limitIn = (text) => readPriceLimit(text).limit;
const seeded = { seed: 7, numRuns: 500 };

describe("a price limit", () => {
  it.each([
    ["farmhouse table under 2000", 2000],
    ["Under 2,000.", 2000],
    ["under 2.000 €", 2000],
    ["under 2 000", 2000],
    ["under2000", 2000],
    ["$2k max", 2000],
    ["up to 1.5K", 1500],
    ["lamp <$80", 80],
    ["lamp<80", 80],
    ["less then 19.99", 19.99],
    ["no more than 300 dollars", 300],
    ["nothing over 75", 75],
    ["I don’t want to spend more than $150", 150],
    ["can't go above 400", 400],
    ["my budget is about 250", 250],
    ["budget: 90", 90],
    ["I've got 60 bucks", 60],
    ["I have 500 to spend", 500],
    ["a ring for 200", 200],
    ["brooch, 40 or less", 40],
    ["around 300 max", 300],
    ["scarf $25", 25],
    ["under a grand", 1000],
    ["under 2 grand", 2000],
    ["under two hundred and fifty", 250],
    ["below fifteen hundred dollars", 1500],
    ["under a couple hundred", 200],
    ["twenty-five bucks tops", 25],
    ["under 1900", 1900],
    ["1920s lamp under 6 feet, under 400", 400],
    ["table for 8 under 900 in oak", 900],
    ["14k gold ring under 1k", 1000],
    ["a gift for kids under 30", 30],
    ["under 200 and 6 feet long", 200],
    ["under 200 and 100 years old", 200],
    ["under $200 and 4 chairs", 200],
    ["what's open under $20", 20],
    ["under 0", 0],
    ["lamps at Cedar Row under 300", 300],
    ["seating under 500", 500],
    ["something hand made under 80", 80],
  ])("in “%s” is at most %d", (text, max) => {
    expect(limitIn(text)).toEqual({ max });
  });

  it.each([
    ["between 200 and 500", { min: 200, max: 500 }],
    ["between two hundred and five hundred", { min: 200, max: 500 }],
    ["between 1500 and 2000", { min: 1500, max: 2000 }],
    ["$20-30", { min: 20, max: 30 }],
    ["from 500 to 200", { min: 200, max: 500 }],
    ["1-2k", { min: 1000, max: 2000 }],
    ["500-2k", { min: 500, max: 2000 }],
    ["over 100 but under 300", { min: 100, max: 300 }],
    ["over $1,000", { min: 1000 }],
    ["no less than 500", { min: 500 }],
    ["$500+", { min: 500 }],
    ["around $100", { min: 80, max: 120 }],
    ["any price", {}],
  ])("in “%s” is %o", (text, limit) => {
    expect(limitIn(text)).toEqual(limit);
  });

  it.each([
    "before 1900",
    "from around 1920",
    "made between 1850 and 2000",
    "between 1900 and 1950",
    "1920-1930",
    "up to the 1950s",
    "under 6 feet",
    "under six ft",
    'under 30" wide',
    "under 36 in wide",
    "over 100 years old",
    "weighing under 50 pounds",
    "seats up to 8",
    "a table for 12",
    "within 5 miles",
    "open between 9 and 5",
    "open past 6pm",
    "March 26-28",
    "booth 100-120",
    "are kids under 12 free",
    "at least 14k gold",
    "a 9x12 rug",
    "I have 2 dogs",
    "a grand piano",
    "the blue one",
  ])("is not found in “%s”", (text) => {
    expect(limitIn(text)).toBeUndefined();
  });

  it("is cut out of the rest of the question", () => {
    expect(readPriceLimit("Oak desk no more than $300 please").rest).toMatch(/^oak desk\W+please$/);
  });

  it("is read back from any amount, however it is written", () => {
    const written = fc.constantFrom(
      String,
      (n) => `$${n}`,
      (n) => n.toLocaleString("en-US"),
      (n) => `${n} USD`
    );
    const phrase = fc.constantFrom("under #", "# max", "up to #", "# or less", "not over #");
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9_999_999 }), written, phrase, (max, write, words) => {
        expect(limitIn(`oak desk ${words.split("#").join(write(max))}?`)).toEqual({ max });
      }),
      seeded
    );
  });

  it("is absent or sound in any text", () => {
    const piece = fc.oneof(
      fc.constantFrom(..."under |over |between | and |-|$|k|,|.| hundred|a grand|two ".split("|")),
      fc.nat().map(String),
      fc.constant("9".repeat(400)),
      fc.string({ unit: "binary" })
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
        const { min = 0, max = min } = limitIn(pieces.join("")) ?? {};
        expect(min >= 0 && min <= max && Number.isFinite(max)).toBe(true);
      }),
      seeded
    );
  });
});
