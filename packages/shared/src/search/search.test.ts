import { aCatalogue, anItem, aVendor } from "@antique-show/testing";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createGuide } from "../guide/index.ts";
import { loadSearchIndex } from "./search-index.ts";

const piece = (id, title, tags = [], colours = []) => anItem({ id, title, tags, colours });
const vendor = (id, name, booth) => aVendor({ id, name, booth, categories: [], styleTags: [] });

const guide = createGuide(
  aCatalogue({
    vendors: [
      aVendor({ id: "v1", name: "Silver Spur", booth: "B120", categories: ["Jewellery"] }),
      vendor("cafe", "Café Brocante", "B-12"),
      vendor("nell", "Nell’s Attic & Co", "Booth C07"),
      vendor("tent", "Hollow Hill Antiques", "Tent 4"),
    ],
    items: [
      piece("lamp", "Brass table lamp", ["MCM"], ["gold"]),
      piece("oak", "Oak harvest table", ["farmhouse"], ["brown"]),
      piece("pine", "Pine table", ["rustic"], ["gray"]),
      piece("necklace", "Concho necklace", ["western", "silver"]),
      piece("locket", "Engraved locket", ["victorian"]),
      piece("scarf", "Hermès silk scarf", ["bohemian"]),
      piece("sofa", "Velvet settee"),
      piece("hat", "Felt fedora"),
    ],
  })
);
const index = await loadSearchIndex(guide);
const find = (text) => index.search(text).map((hit) => (hit.item ?? hit.vendor).id);

describe("search", () => {
  it.each([
    ["neckl", ["necklace", "locket"]],
    ["neckalce", ["necklace", "locket"]],
    ["oak tabel", ["oak"]],
    ["farmhose tables", ["oak"]],
    ["scarves", ["scarf"]],
    ["hermes", ["scarf"]],
    ["CAFE", ["cafe"]],
    ["nells attic and co", ["nell"]],
    ["jewelry", ["necklace", "locket", "v1"]],
    ["jewlry", ["necklace", "locket", "v1"]],
    ["boho", ["scarf"]],
    ["mid century modern", ["lamp"]],
    ["grey", ["pine"]],
    ["couch", ["sofa"]],
    ["hats", ["hat"]],
    ["a vintage wooden table", ["oak", "pine"]],
    ["antiques", ["tent"]],
    ["submarine", []],
    ["oak scarf", []],
    [" ?! ", []],
  ])("for “%s” finds %j", (text, ids) => {
    expect(find(text)).toEqual(ids);
  });

  it.each(["B12", "b-12", "b 12", "booth 12", "Booth #B12"])(
    "puts booth B-12 first for “%s”",
    (text) => {
      expect(find(text)[0]).toBe("cafe");
    }
  );

  it.each([
    ["c7", "nell"],
    ["C-07", "nell"],
    ["tent 4", "tent"],
  ])("finds booth “%s”", (text, id) => {
    expect(find(text)).toEqual([id]);
  });

  it("puts tables before a table lamp", () => {
    expect(find("table")).toEqual(["oak", "pine", "lamp"]);
  });

  it("puts a vendor's name before a tag, and finds a venue's vendors", () => {
    expect(find("silver")).toEqual(["v1", "necklace"]);
    expect(find("pecan barn")).toHaveLength(4);
  });

  it("lists each record at most once, for any text", () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: "binary" })), (text) => {
        expect(new Set(find(text)).size).toBe(find(text).length);
      }),
      { seed: 7, numRuns: 500 }
    );
  });

  it("does no indexing before the caller's next turn", async () => {
    let reads = 0;
    const watched = { ...guide, venueOf: (one) => (reads++, guide.venueOf(one)) };
    const loading = loadSearchIndex(watched);
    await Promise.resolve();
    expect(reads).toBe(0);
    await loading;
    expect(reads).toBe(4);
  });
});
