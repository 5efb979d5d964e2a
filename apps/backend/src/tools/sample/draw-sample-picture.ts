import sharp from "sharp";

import { readPictureName } from "./picture-name.ts";
import { composePicture } from "./pictures/compose.ts";

/** The WebP picture that a sample item's `photoUrl` names, or nothing for any other name. */
export async function drawSamplePicture(name: string): Promise<Buffer | undefined> {
  const picture = readPictureName(name);
  return (
    picture &&
    sharp(Buffer.from(composePicture(picture)))
      .removeAlpha()
      .webp({ quality: 70, effort: 2 })
      .toBuffer()
  );
}
