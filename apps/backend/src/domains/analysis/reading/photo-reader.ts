import type { PhotoAdvice, PhotoMode, Tags } from "@antique-show/types";

import * as outfit from "../questions/outfit.ts";
import * as piece from "../questions/piece.ts";
import { createAsk, promptsOf, shareOf } from "../questions/question.ts";
import * as room from "../questions/room.ts";
import {
  type ImageEncoder,
  openImageEncoder,
  openTextEncoder,
  toPlanes,
} from "../siglip/encoders.ts";
import { embedPrompts, type PromptVectors } from "../siglip/prompt-cache.ts";
import { brighten, qualityAdvice } from "./photo-quality.ts";
import { TAG_READERS } from "./read-tags.ts";

export interface Photo {
  mode: PhotoMode;
  /** From `decodePhoto`. */
  pixels: Uint8Array;
}

export interface Reading {
  seen: Tags;
  advice: PhotoAdvice[];
}

export type PhotoReader = (photo: Photo) => Promise<Reading>;

export const PROMPTS = Object.values({ ...outfit, ...piece, ...room }).flatMap(promptsOf);

export function createPhotoReader(encoder: ImageEncoder, prompts: PromptVectors): PhotoReader {
  const ask = createAsk(prompts);
  return async ({ mode, pixels }) => {
    const lit = brighten(pixels);
    const image = await encoder.encode(toPlanes(lit));
    const advice = qualityAdvice(pixels);
    if (mode === "style" && shareOf(ask(outfit.SUBJECT, image.embedding), "outfit") < 0.5) {
      advice.unshift("no-outfit");
    }
    return { seen: TAG_READERS[mode](ask, image, lit), advice };
  };
}

/** The text half of the model is released before the image half loads, to keep memory low. */
export async function openPhotoReader(folder: string): Promise<PhotoReader> {
  const prompts = await embedPrompts(folder, PROMPTS, openTextEncoder);
  return createPhotoReader(await openImageEncoder(folder), prompts);
}
