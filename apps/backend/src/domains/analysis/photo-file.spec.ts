import { outfitPicture } from "@antique-show/testing";
import sharp, { type Sharp } from "sharp";
import { describe, expect, it } from "vitest";

import { checkPhoto, decodePhoto } from "./photo-file.ts";

// The marker in one corner tells a mirror image from the original.
const drawing = outfitPicture().replace("</svg>", '<path d="M0 0h250v250H0z" fill="#14c"/></svg>');
const upright = await sharp(Buffer.from(drawing)).removeAlpha().png().toBuffer();
const expected = await decodePhoto(upright);

async function meanError(file: Buffer, reference = expected) {
  await checkPhoto(file);
  const pixels = await decodePhoto(file);
  expect(pixels).toHaveLength(reference.length);
  return (
    pixels.reduce((sum, value, at) => sum + Math.abs(value - reference[at]), 0) / pixels.length
  );
}

describe("decodePhoto", () => {
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])("turns EXIF orientation %i upright", async (orientation, angle, mirrored) => {
    const turned = await sharp(upright).rotate(angle).toBuffer();
    const stored = sharp(turned).flop(mirrored).withMetadata({ orientation });
    expect(await meanError(await stored.jpeg().toBuffer())).toBeLessThan(3);
  });

  it.each<[string, (image: Sharp) => Sharp]>([
    ["a progressive JPEG", (image) => image.jpeg({ progressive: true })],
    ["a CMYK JPEG", (image) => image.withIccProfile("cmyk").toColourspace("cmyk").jpeg()],
    ["a Display P3 JPEG", (image) => image.withIccProfile("p3").jpeg()],
    ["a 16-bit PNG with alpha", (image) => image.ensureAlpha().toColourspace("rgb16").png()],
    ["a WebP", (image) => image.webp()],
  ])("reads %s in true colour", async (_, save) => {
    expect(await meanError(await save(sharp(upright)).toBuffer())).toBeLessThan(12);
  });

  it("gives a greyscale JPEG three channels", async () => {
    const grey = sharp(upright).toColourspace("b-w");
    const reference = await decodePhoto(await grey.clone().png().toBuffer());
    expect(reference).toHaveLength(expected.length);
    expect(await meanError(await grey.jpeg().toBuffer(), reference)).toBeLessThan(3);
  });

  it("reads a JPEG with stray bytes between its segments and a video after its end", async () => {
    const jpeg = await sharp(upright).jpeg().toBuffer();
    const scan = jpeg.indexOf("ffda", 0, "hex");
    const parts = [
      jpeg.subarray(0, scan),
      Buffer.alloc(3),
      jpeg.subarray(scan),
      Buffer.alloc(999, 7),
    ];
    expect(await meanError(Buffer.concat(parts))).toBeLessThan(3);
  });
});
