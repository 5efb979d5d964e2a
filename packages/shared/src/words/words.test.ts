import { expect, it } from "vitest";

import { counted, listOf, tagLabel } from "./words.ts";

it("counts in the singular only for one", () => {
  expect([0, 1, 1200].map((count) => counted(count, "match", "matches"))).toEqual([
    "0 matches",
    "1 match",
    "1,200 matches",
  ]);
});

it("writes tags as people do", () => {
  expect(tagLabel("art-deco")).toBe("Art deco");
  expect(listOf(["mid-century", "victorian", "art-nouveau"])).toBe(
    "mid-century, Victorian and art nouveau"
  );
});
