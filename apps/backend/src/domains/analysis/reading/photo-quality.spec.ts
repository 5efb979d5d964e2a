import { outfitPicture } from "@antique-show/testing";
import sharp, { type Sharp } from "sharp";
import { expect, it } from "vitest";

import { decodePhoto } from "../photo-file.ts";
import { brighten, qualityAdvice } from "./photo-quality.ts";

const pixelsOf = async (spoil: (image: Sharp) => Sharp, svg = outfitPicture()) =>
  decodePhoto(
    await spoil(sharp(Buffer.from(svg)).removeAlpha())
      .jpeg()
      .toBuffer()
  );

const shake = { width: 61, height: 3, kernel: Array(183).fill(1) };

it.each<[string, (image: Sharp) => Sharp, string[]]>([
  ["a clear photo", (image) => image, []],
  ["a hazy but sharp photo", (image) => image.linear(0.3, 150), []],
  ["a dim photo", (image) => image.linear(0.5, 0), []],
  ["a very dark photo", (image) => image.linear(0.2, 0), ["dark"]],
  ["a black frame", (image) => image.linear(0, 0), ["dark"]],
  ["a photo out of focus", (image) => image.blur(12), ["blurred"]],
  ["a shaken photo", (image) => image.convolve(shake), ["blurred"]],
])("advises on %s", async (_, spoil, advice) => {
  expect(qualityAdvice(await pixelsOf(spoil))).toEqual(advice);
});

it("leaves a well-lit photo of black clothes on a dark wall alone", async () => {
  const pixels = await pixelsOf((image) => image, outfitPicture({ dress: "#111", wall: "#223" }));
  expect(qualityAdvice(pixels)).toEqual([]);
  expect(brighten(pixels)).toBe(pixels);
});
