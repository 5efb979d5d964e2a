import {
  CATEGORIES,
  type Colour,
  COLOURS,
  type PhotoMode,
  STYLES,
  type Tags,
} from "@antique-show/types";

import {
  type Ask,
  promptsOf,
  type Question,
  tally,
} from "../../domains/analysis/questions/question.ts";
import { nameFits, shadeOf } from "../../domains/analysis/reading/shades.ts";
import { SIDE } from "../../domains/analysis/siglip/checkpoint.ts";
import type { Vector } from "../../domains/analysis/siglip/vectors.ts";

/** The wording that zero-shot pipelines use unless told otherwise. */
export const STOCK_WORDING = "This is a photo of {}.";

const oneForEach = <Tag extends string>(tags: readonly Tag[], wording: string): Question<Tag> => ({
  wordings: [wording],
  looks: Object.fromEntries(tags.map((tag) => [tag, [tag.replace("-", " ")]])) as Record<
    Tag,
    [string]
  >,
});

const stockQuestions = (style: string, colour: string, category: string) => ({
  style: oneForEach(STYLES, style),
  colours: oneForEach(COLOURS, colour),
  categories: oneForEach(CATEGORIES, category),
});

const plain = stockQuestions(STOCK_WORDING, STOCK_WORDING, STOCK_WORDING);
const worded = (thing: string) =>
  stockQuestions(`a photo of a {} style ${thing}`, "a photo of a {} outfit", "a photo of {}");

/** One prompt for each vocabulary word, in two wordings. */
const STOCK: Record<PhotoMode, ReturnType<typeof stockQuestions>[]> = {
  style: [plain, worded("outfit")],
  visual: [plain, worded("object")],
  room: [plain, worded("room")],
};

export const stockPrompts = (mode: PhotoMode): string[] =>
  STOCK[mode].flatMap((questions) => Object.values(questions).flatMap(promptsOf));

/** The model's stock zero-shot answers, once for each wording. */
export function stockTags(ask: Ask, mode: PhotoMode, embedding: Vector): Partial<Tags>[] {
  const rank = <Tag extends string>(question: Question<Tag>) =>
    ask(question, embedding).map(([tag]) => tag);
  return STOCK[mode].map(({ style, colours, categories }) => ({
    style: rank(style),
    colours: rank(colours),
    categories: rank(categories),
  }));
}

/** With no model: the commonest colours in the middle third across and the middle half down. */
export function centreCropTags(pixels: Uint8Array): Partial<Tags> {
  const votes: [Colour, number][] = [];
  for (let y = SIDE / 4; y < (SIDE * 3) / 4; y += 2) {
    for (let x = Math.round(SIDE / 3); x < (SIDE * 2) / 3; x += 2) {
      const [red = 0, green = 0, blue = 0] = pixels.subarray((y * SIDE + x) * 3);
      const fits = nameFits(shadeOf(red, green, blue));
      votes.push(...COLOURS.map((colour, at): [Colour, number] => [colour, fits[at] ?? 0]));
    }
  }
  return { colours: tally(votes).map(([colour]) => colour) };
}
