import {
  type Colour,
  type PhotoMode,
  type Style,
  STYLE_MATCH_CATEGORIES,
  type Tags,
  WEARABLE_CATEGORIES,
} from "@antique-show/types";

import {
  FOR_ANY_ROOM,
  FOR_COLOUR,
  MATERIALS_FOR_CLOTH,
  type Metal,
  type Occasion,
  STYLES_FOR_LOOK,
  STYLES_FOR_OCCASION,
} from "./table.ts";

/** What the visitor asked of Style match. Whatever she left alone is undefined. */
export interface Choices {
  contrast?: boolean;
  metal?: Metal;
  occasion?: Occasion;
}

/** How many seen words of each kind reach the query. Every extra word dilutes a Jaccard ratio. */
export const WORDS_USED: Record<PhotoMode, Record<keyof Tags, number>> = {
  style: { style: 1, colours: 2, materials: 3, categories: 0 },
  visual: { style: 2, colours: 3, materials: 3, categories: 1 },
  room: { style: 2, colours: 3, materials: 3, categories: 3 },
};

const distinct = <T>(words: readonly (T | undefined)[]): T[] =>
  [...new Set(words)].filter((word) => word !== undefined);

export function isMetal(colour: Colour): colour is Metal {
  return colour === "gold" || colour === "silver";
}

/** The occasion decides, else the photo's second style if it suits the first, else the table. */
function vintageStyleFor([look, runnerUp]: readonly Style[], occasion?: Occasion) {
  const suited: readonly Style[] = look ? STYLES_FOR_LOOK[look] : [];
  if (!occasion) {
    return suited.find((style) => style === runnerUp) ?? suited[0];
  }
  const fitting = STYLES_FOR_OCCASION[occasion];
  return suited.find((style) => fitting.includes(style)) ?? fitting.find((style) => style !== look);
}

function coloursFor(worn: readonly Colour[], choices: Choices): Colour[] {
  const metal = choices.metal ?? worn.find(isMetal) ?? (worn[0] && FOR_COLOUR[worn[0]].metal);
  const wanted = choices.contrast
    ? worn.map((colour) => FOR_COLOUR[colour].contrasts.find((other) => !worn.includes(other)))
    : worn.filter((colour) => !isMetal(colour));
  return distinct([...wanted, metal]);
}

function outfitQuery(seen: Tags, choices: Choices): Tags {
  const used = WORDS_USED.style;
  const colours = coloursFor(seen.colours.slice(0, used.colours), choices);
  const cloths = seen.materials.slice(0, used.materials);
  return {
    style: distinct([seen.style[0], vintageStyleFor(seen.style, choices.occasion)]),
    colours,
    materials: distinct([
      ...cloths,
      ...cloths.flatMap((cloth) => MATERIALS_FOR_CLOTH[cloth] ?? []),
      ...colours.filter(isMetal),
    ]),
    categories: [...STYLE_MATCH_CATEGORIES],
  };
}

/** What to look for, given what a photo shows (most likely first). */
export function queryFor(mode: PhotoMode, seen: Tags, choices: Choices = {}): Tags {
  if (mode === "style") {
    return outfitQuery(seen, choices);
  }
  const used = WORDS_USED[mode];
  const furnishings = seen.categories.filter((category) => !WEARABLE_CATEGORIES.includes(category));
  const roomCategories = furnishings.length > 0 ? furnishings : FOR_ANY_ROOM;
  return {
    style: seen.style.slice(0, used.style),
    colours: seen.colours.slice(0, used.colours),
    materials: seen.materials.slice(0, used.materials),
    categories: (mode === "room" ? roomCategories : seen.categories).slice(0, used.categories),
  };
}
