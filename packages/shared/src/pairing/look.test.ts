import { expect, it } from "vitest";

import { correctTag, lookFrom, reviseLook } from "./index.ts";

const reply = {
  style: ["Boho", "cottagecore"],
  colours: ["Gray"],
  materials: [],
  categories: ["Jewelry"],
};

it("scores the reply's own fields, which also stand for what was seen, until a change", () => {
  const look = lookFrom("style", reply);
  const read = { style: ["bohemian"], colours: ["grey"], materials: [], categories: ["jewellery"] };
  expect(look).toEqual({ mode: "style", seen: read, query: read, choices: {} });
  expect(reviseLook(look, { choices: { metal: "gold" } }).query.colours).toEqual(["grey", "gold"]);
});

it.each([
  [{ from: "red", to: "pink" }, ["black", "pink", "white"]],
  [{ from: "white", to: "pink" }, ["pink", "black", "red"]],
  [{ from: "black", to: "white" }, ["white", "red"]],
  [{ from: "black" }, ["red", "white"]],
  [{ to: "pink" }, ["pink", "black", "red", "white"]],
])("corrects black, red and white by %j", (correction, colours) => {
  const look = lookFrom("style", { ...reply, colours: ["black", "red", "white"] });
  expect(correctTag(look, { field: "colours", ...correction }).seen.colours).toEqual(colours);
});
