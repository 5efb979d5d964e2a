import { SWATCHES } from "@antique-show/types";
import sharp from "sharp";

import { readPictureName } from "./picture-name.ts";

/** The WebP picture that a sample item's `photoUrl` names, or nothing for any other name. */
export async function drawSamplePicture(name: string): Promise<Buffer | undefined> {
  const picture = readPictureName(name);
  if (!picture) {
    return undefined;
  }
  const discs = picture.colours.map(
    (colour, index) =>
      `<circle cx="100" cy="100" r="${60 - index * 20}" fill="${SWATCHES[colour]}"/>`
  );
  return sharp(Buffer.from(`<svg viewBox="0 0 200 200">${discs.join("")}</svg>`))
    .webp()
    .toBuffer();
}
