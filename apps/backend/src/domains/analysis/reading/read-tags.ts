import { type Category, type PhotoMode, type Tags, WEARABLE_CATEGORIES } from "@antique-show/types";

import { OUTFIT_MATERIAL, OUTFIT_STYLE } from "../questions/outfit.ts";
import {
  CATEGORY,
  FURNISHING_STYLE,
  PIECE_COLOUR,
  PIECE_MATERIAL,
  WEARABLE_STYLE,
} from "../questions/piece.ts";
import { type Ask, leaders, type Shares } from "../questions/question.ts";
import { ROOM_KIND, ROOM_STYLE, type RoomKind } from "../questions/room.ts";
import type { ImageVectors } from "../siglip/encoders.ts";
import { garmentColours } from "./garment-colours.ts";
import { outfitVector, readPatch } from "./patches.ts";
import { brighten } from "./photo-quality.ts";

/** The share of the first tag's belief that a later one needs to be reported. */
const CLOSE = 0.4;
const SECOND_GARMENT = 0.15;
/** The eye judges a cloth against the brightest thing in view, which it takes for white. */
const WHITE_LEVEL = 255;
/** Cloth is hard to tell from afar, and a wrong guess is worse than none. */
const SURE_OF_MATERIAL = 0.3;

const FURNISHINGS: Record<RoomKind, readonly Category[]> = {
  living: ["seating", "tables", "lighting"],
  dining: ["tables", "seating", "storage"],
  bedroom: ["beds", "storage", "lighting"],
  kitchen: ["ceramics", "storage", "seating"],
  bathroom: ["mirrors", "storage", "decor"],
  study: ["tables", "storage", "lighting"],
  hall: ["mirrors", "tables", "rugs"],
  porch: ["garden", "seating", "tables"],
};

type TagReader = (ask: Ask, image: ImageVectors, pixels: Uint8Array) => Tags;

const firstTwo = <Tag>(shares: Shares<Tag>) => leaders(shares, 2, 0);
const sureOf = <Tag>(shares: Shares<Tag>) =>
  shares.flatMap(([tag, share]) => (share >= SURE_OF_MATERIAL ? [tag] : []));

export const TAG_READERS: Record<PhotoMode, TagReader> = {
  style(ask, image, pixels) {
    const exposed = brighten(pixels, WHITE_LEVEL);
    const patches = image.patches.map((vector, index) => readPatch(ask, exposed, vector, index));
    const outfit = outfitVector(image.embedding, patches);
    return {
      style: firstTwo(ask(OUTFIT_STYLE, outfit)),
      colours: leaders(garmentColours(ask, image.embedding, patches), 3, SECOND_GARMENT),
      materials: sureOf(ask(OUTFIT_MATERIAL, outfit)),
      categories: ["clothing"],
    };
  },

  visual(ask, { embedding }) {
    const categories = leaders(ask(CATEGORY, embedding), 2, CLOSE);
    const worn = WEARABLE_CATEGORIES.some((category) => category === categories[0]);
    return {
      style: firstTwo(ask(worn ? WEARABLE_STYLE : FURNISHING_STYLE, embedding)),
      colours: leaders(ask(PIECE_COLOUR, embedding), 3, CLOSE),
      materials: leaders(ask(PIECE_MATERIAL, embedding), 2, CLOSE),
      categories,
    };
  },

  room: (ask, { embedding }) => ({
    style: firstTwo(ask(ROOM_STYLE, embedding)),
    colours: leaders(ask(PIECE_COLOUR, embedding), 3, CLOSE),
    materials: leaders(ask(PIECE_MATERIAL, embedding), 2, CLOSE),
    categories: leaders(ask(ROOM_KIND, embedding), 1, 0).flatMap((kind) => FURNISHINGS[kind]),
  }),
};
