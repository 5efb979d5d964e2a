import {
  BadRequestException,
  PayloadTooLargeException,
  UnsupportedMediaTypeException,
} from "@nestjs/common";
import sharp from "sharp";

import { SIDE } from "./siglip/checkpoint.ts";

export const MAX_MEGAPIXELS = 50;

const SIGNATURE_BYTES = 12;
/** JPEG, PNG and WebP. No other of libvips's many decoders ever sees an upload. */
const SUPPORTED = /^(\xFF\xD8\xFF|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei.|hev.|mif1)/s;

// The cache would keep visitors' photos in memory.
sharp.cache(false);

function damaged(): never {
  throw new BadRequestException("The photo is cut off or damaged. Send it again.");
}

/** Throws a 4xx for what the file's header gives away, before any pixel is decoded. */
export async function checkPhoto(file: Buffer): Promise<void> {
  const signature = file.toString("latin1", 0, SIGNATURE_BYTES);
  if (HEIC.test(signature)) {
    throw new UnsupportedMediaTypeException("The photo is a HEIC file. Save it as a JPEG first.");
  }
  if (!SUPPORTED.test(signature)) {
    throw new UnsupportedMediaTypeException("The photo is not a JPEG, PNG or WebP image.");
  }
  const { width, height } = await sharp(file, { limitInputPixels: false, failOn: "error" })
    .metadata()
    .catch(damaged);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new PayloadTooLargeException(
      `The photo is ${width} by ${height} pixels, over the limit of ${MAX_MEGAPIXELS} megapixels.`
    );
  }
}

/** A checked photo, upright and squashed to the model's square, as interleaved sRGB bytes. */
export function decodePhoto(file: Buffer): Promise<Uint8Array> {
  // Cameras write many harmless oddities, which libvips reports as warnings.
  return sharp(file, { autoOrient: true, failOn: "error" })
    .flatten({ background: "white" })
    .resize(SIDE, SIDE, { fit: "fill", kernel: "cubic" })
    .toColourspace("srgb")
    .raw()
    .toBuffer()
    .catch(damaged);
}
