import { describe, expect, it } from "vitest";

import { foldWords, singular } from "./fold.ts";
import { KINDS } from "./kinds.ts";
import { isKnownLabel, readItemTags, readTags, readVendorTags } from "./tags.ts";

const piece = (title, tags = [], colours = []) => readItemTags({ title, tags, colours });

describe("vocabulary", () => {
  it("folds case, plurals and synonyms, and drops unknown words", () => {
    expect(
      readTags({
        style: ["Boho", "MCM", "Art Déco", "spaceage", "bohemian"],
        colours: ["Gray", "turquoise", "navy blue"],
        materials: ["Sterling"],
        categories: ["Jewelry", "Brooches", "scarf", "Tables & chairs"],
      })
    ).toEqual({
      style: ["bohemian", "mid-century", "art-deco"],
      colours: ["grey", "teal", "navy"],
      materials: ["silver"],
      categories: ["jewellery", "scarves", "tables", "seating"],
    });
  });

  it.each([
    ["accessories", "accessory"],
    ["ties", "tie"],
    ["watches", "watch"],
    ["dresses", "dress"],
    ["vases", "vase"],
    ["brass", "brass"],
  ])("reads %s as %s", (plural, expected) => {
    expect(singular(plural)).toBe(expected);
  });

  it("folds accents, joined letters and apostrophes", () => {
    expect(foldWords("Sèvres Røros Œuvre Nell’s")).toEqual(["sevre", "roro", "oeuvre", "nell"]);
  });

  it("gives every kind exactly its own category", () => {
    for (const [category, kinds] of Object.entries(KINDS)) {
      for (const kind of kinds) {
        expect(piece("", [kind])).toMatchObject({ categories: [category], kind });
      }
    }
  });

  it("does not mistake object properties for words", () => {
    expect(isKnownLabel("constructor")).toBe(false);
  });
});

describe("an item's tags", () => {
  it("come from its tags first and else from its title, field by field", () => {
    expect(piece("Victorian silver brooch", ["western"], ["Gray"])).toEqual({
      style: ["western"],
      colours: ["grey"],
      materials: ["silver"],
      categories: ["jewellery"],
      kind: "brooch",
    });
  });

  it.each([
    ["Ceramic table lamp", "lighting"],
    ["Art Deco mirror", "mirrors"],
    ["Dresser with mirror", "storage"],
    ["Set of six dining chairs", "seating"],
    ["Walnut jewelry box", "decor"],
    ["Floral print scarf, silk", "scarves"],
    ["Silver napkin rings", "silverware"],
    ["Oak dining table and four chairs", "tables"],
    ["Black and white headscarves", "scarves"],
    ["Still life with a jug", "art"],
    ["Engraved gold hoops", "jewellery"],
  ])("take the category of “%s” from its main noun", (title, category) => {
    expect(piece(title).categories).toEqual([category]);
  });

  it("do not let a material name a category", () => {
    expect(piece("Beads", ["necklace", "ceramic"]).categories).toEqual(["jewellery"]);
  });
});

it("reads a vendor's specialties", () => {
  expect(readVendorTags({ styleTags: ["Cowboy"], categories: ["hats", "Jewelry"] })).toMatchObject({
    style: ["western"],
    categories: ["accessories", "jewellery"],
  });
});
