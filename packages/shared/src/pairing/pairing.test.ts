import { CATEGORIES, COLOURS, MATERIALS, PHOTO_MODES, STYLES } from "@antique-show/types";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { isMetal, METALS, OCCASIONS, queryFor } from "./index.ts";

const outfit = {
  style: ["western"],
  colours: ["black", "blue", "white"],
  materials: ["denim"],
  categories: ["clothing"],
};

describe("an outfit's query", () => {
  it("holds its look, a vintage style, two main colours and their metal", () => {
    expect(queryFor("style", outfit)).toEqual({
      style: ["western", "bohemian"],
      colours: ["black", "blue", "silver"],
      materials: ["denim", "leather", "stone", "silver"],
      categories: ["jewellery", "scarves", "accessories"],
    });
  });

  it("takes the second style seen only when it suits the first", () => {
    const stylesFor = (style) => queryFor("style", { ...outfit, style }).style;
    expect(stylesFor(["casual", "western"])).toEqual(["casual", "western"]);
    expect(stylesFor(["casual", "formal"])).toEqual(["casual", "mid-century"]);
  });

  it("follows her choices", () => {
    const query = queryFor("style", outfit, { contrast: true, metal: "gold", occasion: "party" });
    expect(query).toMatchObject({ style: ["western", "glam"], colours: ["red", "orange", "gold"] });
  });

  it("never offers one of her own colours as the contrast", () => {
    const seen = { ...outfit, colours: ["red", "black"] };
    expect(queryFor("style", seen, { contrast: true }).colours).toEqual(["cream", "gold"]);
  });

  it("keeps to a metal that she wears, unless she chooses the other", () => {
    const seen = { ...outfit, colours: ["black", "gold"] };
    expect(queryFor("style", seen).colours).toEqual(["black", "gold"]);
    expect(queryFor("style", seen, { metal: "silver" }).colours).toEqual(["black", "silver"]);
  });

  it("invents nothing when nothing was seen", () => {
    const nothing = { style: [], colours: [], materials: [], categories: [] };
    expect(queryFor("style", nothing)).toMatchObject({ style: [], colours: [], materials: [] });
  });
});

describe("other queries", () => {
  const seen = { ...outfit, categories: ["scarves", "tables", "seating", "rugs", "art"] };

  it("asks Visual search for one category", () => {
    expect(queryFor("visual", seen).categories).toEqual(["scarves"]);
  });

  it("asks Room match for a few furnishings", () => {
    expect(queryFor("room", seen).categories).toEqual(["tables", "seating", "rugs"]);
    expect(queryFor("room", outfit).categories).toEqual(["lighting", "art", "decor"]);
  });
});

it("keeps every query to two styles, three colours and one metal for an outfit", () => {
  const some = (words) => fc.shuffledSubarray([...words]);
  const maybe = (words) => fc.constantFrom(undefined, ...words);
  fc.assert(
    fc.property(
      fc.constantFrom(...PHOTO_MODES),
      fc.record({
        style: some(STYLES),
        colours: some(COLOURS),
        materials: some(MATERIALS),
        categories: some(CATEGORIES),
      }),
      fc.record({ contrast: fc.boolean(), metal: maybe(METALS), occasion: maybe(OCCASIONS) }),
      (mode, seen, choices) => {
        const { style, colours } = queryFor(mode, seen, choices);
        expect(style.length).toBeLessThanOrEqual(2);
        expect(colours.length).toBeLessThanOrEqual(3);
        if (mode === "style" && seen.colours.length > 0) {
          expect(colours.filter(isMetal)).toHaveLength(1);
        }
      }
    ),
    { seed: 1 }
  );
});
