import { gzipSync } from "node:zlib";

import {
  catalogueSchema,
  COLOURS,
  isKnownLabel,
  readItemTags,
  STYLE_MATCH_CATEGORIES,
  STYLES,
} from "@antique-show/types";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { sampleVersion } from "./calendar.ts";
import { createSampleShow } from "./create-sample-show.ts";
import { drawSamplePicture } from "./draw-sample-picture.ts";
import { readPictureName, VARIANTS } from "./picture-name.ts";
import { composePicture } from "./pictures/compose.ts";
import { SHAPES } from "./stock/designs.ts";

const now = Date.parse("2027-03-27T17:00:00Z");
const sample = createSampleShow({ now });
const { venues, vendors, items, essentials } = sample;
const pieces = items.map((item) => ({ ...item, ...readItemTags(item) }));
const wearables = pieces.filter(({ categories }) => STYLE_MATCH_CATEGORIES.includes(categories[0]));

describe("the sample show", () => {
  it("is a valid catalogue that says it is fictional", () => {
    expect(catalogueSchema.parse(sample)).toEqual(sample);
    expect(sample.show.fictional).toBe(true);
  });

  it("is the size of a large show, and still a small download", () => {
    expect(venues.filter(({ category }) => category === "shopping").length).toBeGreaterThan(47);
    expect([vendors.length, items.length]).toEqual([600, 3000]);
    expect(wearables.length).toBeGreaterThan(900);
    expect(gzipSync(JSON.stringify(sample)).length).toBeLessThan(150_000);
  });

  it("gives each record its own id, and each vendor its own name and a listing at its venue", () => {
    const ids = [venues, vendors, items, essentials].flat().map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
    expect(new Set(vendors.map(({ name }) => name)).size).toBe(vendors.length);
    expect(venues.flatMap(({ id, vendorIds }) => vendorIds.map((one) => [one, id]))).toEqual(
      vendors.map(({ id, venueId }) => [id, venueId])
    );
  });

  it("is the same all day, and keeps its stock when the version rises at midnight", () => {
    expect(createSampleShow({ now: Date.parse("2027-03-28T04:59:59Z") })).toEqual(sample);
    const tomorrow = createSampleShow({ now: Date.parse("2027-03-28T05:00:00Z") });
    expect(tomorrow.catalogueVersion).toBeGreaterThan(sample.catalogueVersion);
    expect([tomorrow.vendors, tomorrow.items]).toEqual([vendors, items]);
  });

  it.each([
    ["2027-01-01T03:00:00Z", "2026-12-31", "2026-12-31T06:00:00Z"],
    ["2027-03-14T20:00:00Z", "2027-03-14", "2027-03-14T06:00:00Z"],
    ["2027-11-07T20:00:00Z", "2027-11-07", "2027-11-07T05:00:00Z"],
  ])("at %s is open on %s", (time, today, midnight) => {
    const show = createSampleShow({ now: new Date(time), vendors: 0, items: 0 });
    const open = show.venues.filter(({ hours }) => hours.some(({ date }) => date === today));
    expect(open.length).toBeGreaterThan(55);
    expect(sampleVersion(new Date(time))).toBe(Date.parse(midnight) / 1000);
  });

  it("tags every piece in the vocabulary, within its vendor's styles and prices", () => {
    const vendorOf = new Map(vendors.map((vendor) => [vendor.id, vendor]));
    const misfits = pieces.filter(({ vendorId, tags, style, categories, price }) => {
      const { styleTags, priceMin, priceMax } = vendorOf.get(vendorId);
      return (
        !tags.every(isKnownLabel) ||
        categories.length !== 1 ||
        !style.every((one) => styleTags.includes(one)) ||
        (price !== null && (price < priceMin || price > priceMax))
      );
    });
    expect(misfits).toEqual([]);
  });

  it.each(STYLES)("has %s wearables of every category and colour", (style) => {
    const inStyle = wearables.filter((piece) => piece.style.includes(style));
    for (const category of STYLE_MATCH_CATEGORIES) {
      expect(inStyle.filter(({ categories }) => categories[0] === category).length).toBeGreaterThan(
        4
      );
    }
    expect(COLOURS.filter((one) => !inStyle.some(({ colours }) => colours.includes(one)))).toEqual(
      []
    );
  });

  it("has farmhouse tables on both sides of $2,000", () => {
    const prices = pieces
      .filter(({ style, kind }) => style.includes("farmhouse") && kind === "dining table")
      .flatMap(({ price }) => price ?? []);
    expect(prices.filter((price) => price < 2000).length).toBeGreaterThan(3);
    expect(prices.filter((price) => price > 2000).length).toBeGreaterThan(3);
  });

  it("comes in other sizes", () => {
    const large = createSampleShow({ now, vendors: 4000, items: 1000 });
    expect([large.vendors.length, large.items.length]).toEqual([4000, 1000]);
  });
});

describe("sample pictures", () => {
  it("draws a piece in its colour", async () => {
    const picture = await drawSamplePicture("handbag-leather-red-gold-1.webp");
    expect(await sharp(picture).metadata()).toMatchObject({ format: "webp", width: 600 });
    expect(picture.length).toBeLessThan(15_000);
    const [red, green] = await sharp(picture)
      .extract({ left: 230, top: 420, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red).toBeGreaterThan(green * 2);
  });

  it("has a picture behind every item's address", () => {
    const names = items.map(({ photoUrl }) => photoUrl.replace("/photos/sample/", ""));
    expect(names.map((name) => readPictureName(name)?.colours)).toEqual(
      items.map(({ colours }) => colours)
    );
  });

  it("has a whole drawing for every shape and variant", () => {
    for (const shape of SHAPES) {
      for (let variant = 0; variant < VARIANTS; variant++) {
        const svg = composePicture({ shape, material: "stone", colours: ["teal"], variant });
        expect(svg, shape).not.toMatch(/NaN|undefined|Infinity/);
      }
    }
  });

  it.each([
    "",
    "locket-enamel-teal-0",
    "locket-enamel-teal-9.webp",
    "locket-enamel-mauve-0.webp",
    "locket-enamel-red-red-red-red-0.webp",
    "constructor-enamel-teal-0.webp",
    "../locket-enamel-teal-0.webp",
  ])("draws nothing for %j", async (name) => {
    expect(await drawSamplePicture(name)).toBeUndefined();
  });
});
