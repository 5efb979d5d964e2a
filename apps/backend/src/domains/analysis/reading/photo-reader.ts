import type { PhotoAdvice, PhotoMode, Tags } from "@antique-show/types";

import * as outfit from "../questions/outfit.ts";
import { type Ask, createAsk, leaders, promptsOf, shareOf } from "../questions/question.ts";
import * as things from "../questions/things.ts";
import {
  type ImageVectors,
  openImageEncoder,
  openTextEncoder,
  toPlanes,
} from "../siglip/encoders.ts";
import { embedPrompts } from "../siglip/prompt-cache.ts";

export interface Photo {
  mode: PhotoMode;
  /** From `decodePhoto`. */
  pixels: Uint8Array;
}

export interface Reading {
  seen: Tags;
  advice: PhotoAdvice[];
}

function read(ask: Ask, { mode }: Photo, { embedding }: ImageVectors): Reading {
  if (mode === "style") {
    return {
      seen: {
        style: leaders(ask(outfit.OUTFIT_STYLE, embedding), 2, 0),
        colours: leaders(ask(outfit.OUTFIT_COLOUR, embedding), 3, 0.1),
        materials: leaders(ask(outfit.OUTFIT_MATERIAL, embedding), 2, 0.3),
        categories: ["clothing"],
      },
      advice: shareOf(ask(outfit.SUBJECT, embedding), "outfit") < 0.5 ? ["no-outfit"] : [],
    };
  }
  const style = mode === "room" ? things.ROOM_STYLE : things.PIECE_STYLE;
  return {
    seen: {
      style: leaders(ask(style, embedding), 2, 0),
      colours: leaders(ask(things.THING_COLOUR, embedding), 3, 0.3),
      materials: leaders(ask(things.THING_MATERIAL, embedding), 2, 0.3),
      categories: leaders(ask(things.CATEGORY, embedding), mode === "room" ? 3 : 1, 0),
    },
    advice: [],
  };
}

/** Loads the model from its folder. Reading blocks the thread for the length of a pass. */
export async function openPhotoReader(folder: string): Promise<(photo: Photo) => Promise<Reading>> {
  const prompts = Object.values({ ...outfit, ...things }).flatMap(promptsOf);
  const ask = createAsk(await embedPrompts(folder, prompts, openTextEncoder));
  const encoder = await openImageEncoder(folder);
  return async (photo) => read(ask, photo, await encoder.encode(toPlanes(photo.pixels)));
}
