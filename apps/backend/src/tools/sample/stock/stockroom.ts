import {
  categoryOfKind,
  type Colour,
  COLOURS,
  type Item,
  type Style,
  WEARABLE_CATEGORIES,
} from "@antique-show/types";

import { pictureUrl, VARIANTS } from "../picture-name.ts";
import type { Random } from "../random.ts";
import type { Design } from "./design.ts";
import { DESIGNS, type Shape } from "./designs.ts";
import { COMPANIONS, LOOKS } from "./looks.ts";
import { MEDIA, type Medium } from "./media.ts";

export type Piece = Omit<Item, "id" | "vendorId">;

const SILVER_STYLES: readonly Style[] = ["western", "industrial", "gothic"];
const UNPRICED_SHARE = 0.06;

function mediaFor(shape: Shape, style: Style): Medium[] {
  const { media, styles } = DESIGNS[shape];
  return styles.includes(style)
    ? media.map((name): Medium => MEDIA[name]).filter(({ never }) => !never?.includes(style))
    : [];
}

export const isMadeIn = (shape: Shape, style: Style) => mediaFor(shape, style).length > 0;

/** Prices as dealers write them: $38, $145, $1,250. */
function ticketPrice(dollars: number): number {
  const step = dollars < 50 ? 2 : dollars < 300 ? 5 : dollars < 1000 ? 25 : 50;
  return Math.round(dollars / step) * step;
}

function trimColours(random: Random, { trim }: Design, style: Style, main: Colour): Colour[] {
  if (trim === "pattern") {
    const companions = [random.pick(COMPANIONS[main]), random.pick(COMPANIONS[main])];
    return [...new Set(companions.slice(0, random.pick([0, 1, 1, 1, 2])))];
  }
  if (trim === "metal" && main !== "gold" && main !== "silver") {
    return [random.chance(SILVER_STYLES.includes(style) ? 0.85 : 0.42) ? "silver" : "gold"];
  }
  return [];
}

/**
 * Makes pieces of the given shapes in one style, with a second style where the design suits it.
 * Wearables come in every colour in turn, so that any outfit finds some. Furnishings keep to the
 * style's own colours where they can.
 */
export function stockroom(random: Random, shapes: readonly Shape[], style: Style) {
  const { eras, palette } = LOOKS[style];
  const ranges = shapes
    .filter((shape) => isMadeIn(shape, style))
    .map((shape) => ({
      shape,
      finishes: mediaFor(shape, style).flatMap((medium) =>
        COLOURS.flatMap((colour) => {
          const word = medium.words[colour];
          return word ? [{ medium, colour, word }] : [];
        })
      ),
    }));
  const nextRange = random.deck(ranges);
  const nextColour = random.deck([...COLOURS, ...palette]);

  return (otherStyle: Style | undefined): Piece => {
    const { shape, finishes } = nextRange();
    const design = DESIGNS[shape];
    const category = categoryOfKind(design.kind);
    const wanted = WEARABLE_CATEGORIES.includes(category) ? [nextColour()] : palette;
    const fitting = finishes.filter(
      ({ colour, medium }) =>
        wanted.includes(colour) || (colour === "brown" && medium.material === "wood")
    );
    const { medium, colour, word } = random.pick(fitting.length > 0 ? fitting : finishes);
    const colours = [colour, ...trimColours(random, design, style, colour)];
    const isBoth = otherStyle && mediaFor(shape, otherStyle).includes(medium) && random.chance(0.6);
    const { material, worth } = medium;
    const [low, high] = design.price;
    const dollars = low * (high / low) ** random.next() * worth;
    return {
      title: `${random.pick(eras)} ${word} ${design.noun ?? design.kind}`,
      tags: [style, ...(isBoth ? [otherStyle] : []), material, design.kind, category],
      colours,
      price: random.chance(UNPRICED_SHARE) ? null : ticketPrice(dollars),
      photoUrl: pictureUrl({ shape, material, colours, variant: random.below(VARIANTS) }),
    };
  };
}
