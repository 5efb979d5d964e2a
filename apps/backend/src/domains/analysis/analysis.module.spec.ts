import { farmhouseTablePicture, outfitPicture } from "@antique-show/testing";
import { analysisSchema, type PhotoMode } from "@antique-show/types";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

import { startApp, type TestApp } from "../../../test/support/start-app.ts";
import { AnalysisModule } from "./analysis.module.ts";

let backend: TestApp;
beforeAll(async () => {
  backend = await startApp({ modules: [AnalysisModule] });
  await backend.untilReady();
}, 900_000);
afterAll(() => backend.close());

async function analyse(mode: PhotoMode, svg: string, { quality = 70, light = 1 } = {}) {
  const image = sharp(Buffer.from(svg)).removeAlpha().linear(light, 0);
  const photo = await image.jpeg({ quality }).toBuffer();
  const request = backend.http.post("/analyse").field("mode", mode).attach("photo", photo, "a.jpg");
  return analysisSchema.required().parse((await request.expect(200)).body);
}

describe("photo analysis on the real model", () => {
  it.each([
    ["red", { dress: "#c01f2a", wall: "#d9d2c3", skin: "#c68e6a" }],
    ["green", { dress: "#2f7d45", wall: "#c8372d", skin: "#4a2c1d" }],
    ["black", { dress: "#1c1b1d", wall: "#e8c62e", skin: "#f3d2bd" }],
    ["blue", { dress: "#2f5fc0", wall: "#4b9648", skin: "#8a5636" }],
    ["white", { dress: "#f6f5f2", wall: "#6d3f96", skin: "#c68e6a" }],
  ])("reads a %s dress, and not the wall, skin or hair", async (colour, paints) => {
    const { seen, advice } = await analyse("style", outfitPicture(paints));
    expect(seen.colours).toEqual([colour]);
    expect(advice).toEqual([]);
  });

  it.each([
    ["white", "grey", { dress: "#f6f5f2", wall: "#e8e8e6" }],
    ["beige", "brown", { dress: "#c9ad88", wall: "#d9d9d9" }],
  ])("does not take the folds of a %s dress for %s indoors", async (colour, _shadow, paints) => {
    const { seen } = await analyse("style", outfitPicture(paints), { light: 0.8 });
    expect(seen.colours).toEqual([colour]);
  });

  it("reads a very dark photo all the same, with advice", async () => {
    const { seen, advice } = await analyse("style", outfitPicture(), { light: 0.25 });
    expect([seen.colours[0], advice]).toEqual(["red", ["dark"]]);
  });

  it("keeps its tags when a photo is saved again at low quality", async () => {
    const { seen } = await analyse("style", outfitPicture());
    const again = await analyse("style", outfitPicture(), { quality: 30 });
    expect(again.seen.colours).toEqual(seen.colours);
    expect(again.seen.style).toContain(seen.style[0]);
  });

  it("says when there is no outfit", async () => {
    expect((await analyse("style", farmhouseTablePicture())).advice).toEqual(["no-outfit"]);
  });

  it("looks for farmhouse tables, given one", async () => {
    expect(await analyse("visual", farmhouseTablePicture())).toMatchObject({
      style: ["farmhouse", "rustic"],
      materials: ["wood"],
      categories: ["tables"],
    });
  });

  it("looks for furnishings in a room's style", async () => {
    const { style, categories } = await analyse("room", farmhouseTablePicture());
    expect(style[0]).toBe("farmhouse");
    expect(categories).toEqual(expect.arrayContaining(["tables", "seating"]));
  });
});
