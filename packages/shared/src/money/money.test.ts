import { anItem, aVendor } from "@antique-show/testing";
import { expect, it } from "vitest";

import { formatPrice, isWithinBudget } from "./money.ts";

it.each([
  [1200, 20, 900, "$1,200"],
  [12.5, 20, 900, "$12.50"],
  [null, 20, 900, "$20–$900"],
  [null, 20, 20, "$20"],
  [null, 20, null, "From $20"],
  [null, null, 900, "Up to $900"],
  [null, null, null, "Ask for price"],
])("shows a price of %s from a vendor of %s to %s as %s", (price, priceMin, priceMax, text) => {
  expect(formatPrice(anItem({ price }), aVendor({ priceMin, priceMax }), "USD")).toBe(text);
});

it.each([
  [100, 100, true],
  [100, null, true],
  [100, 101, false],
  [101, 50, false],
  [null, 50, false],
])("under a limit of 100, priceMin %s and price %s pass: %s", (priceMin, price, passes) => {
  expect(isWithinBudget(100, aVendor({ priceMin }), anItem({ price }))).toBe(passes);
});
