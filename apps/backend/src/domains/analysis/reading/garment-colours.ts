import { type Colour, COLOURS } from "@antique-show/types";

import { OUTFIT_COLOUR, PATCH_SUBJECT } from "../questions/outfit.ts";
import { type Ask, shareOf, type Shares, tally } from "../questions/question.ts";
import { GRID, SIDE } from "../siglip/checkpoint.ts";
import type { ImageVectors } from "../siglip/encoders.ts";
import { sum, type Vector } from "../siglip/vectors.ts";
import { likeness, nameFits, type Shade, shadeOf } from "./shades.ts";

const PATCH_SIDE = SIDE / GRID;
/** Pixels are averaged in small squares, which evens out noise and JPEG blocks. */
const SPOT_SIDE = 4;
const SPOTS_ACROSS = PATCH_SIDE / SPOT_SIDE;
/** In patches. The outfit is near the middle, and passers-by are not. */
const FOCUS = { across: 3, down: 7 };
/** How alike two shades must be to pass for the same surface. */
const SURFACE_REACH = 4;
/** How many patches one at the top or side counts for. The bottom edge often cuts through clothes. */
const BACKDROP_WEIGHT = 5;
/** A patch that weighs less is not worth measuring. */
const NEGLIGIBLE = 0.02;
/** Lets the model's word stand where odd light has moved the pixels far from it. */
const LEAST_FIT = 0.01;
/** The power to which the whole photo's colour word is raised. */
const WHOLE_PHOTO_SAY = 0.3;

interface Patch {
  vector: Vector;
  spots: Shade[];
  typical: Shade;
  /** The model's belief that it shows clothes. */
  clothes: number;
  focus: number;
  onEdge: boolean;
  weight: number;
}

function spotAt(pixels: Uint8Array, left: number, top: number): Shade {
  const mean = (channel: number) => {
    let total = 0;
    for (let y = top; y < top + SPOT_SIDE; y++) {
      for (let x = left; x < left + SPOT_SIDE; x++) {
        total += pixels[(y * SIDE + x) * 3 + channel] ?? 0;
      }
    }
    return total / SPOT_SIDE ** 2;
  };
  return shadeOf(mean(0), mean(1), mean(2));
}

function readPatch(ask: Ask, pixels: Uint8Array, vector: Vector, index: number): Patch {
  const column = index % GRID;
  const row = Math.floor(index / GRID);
  const spots = Array.from({ length: SPOTS_ACROSS ** 2 }, (_, spot) =>
    spotAt(
      pixels,
      column * PATCH_SIDE + (spot % SPOTS_ACROSS) * SPOT_SIDE,
      row * PATCH_SIDE + Math.floor(spot / SPOTS_ACROSS) * SPOT_SIDE
    )
  );
  const median = (axis: 0 | 1 | 2) =>
    spots.map((spot) => spot[axis]).sort((a, b) => a - b)[spots.length / 2] ?? 0;
  const onBackdrop = row < GRID - 1 && (row === 0 || column === 0 || column === GRID - 1);
  const middle = (GRID - 1) / 2;
  const offCentre = Math.hypot((column - middle) / FOCUS.across, (row - middle) / FOCUS.down);
  return {
    vector,
    spots,
    typical: [median(0), median(1), median(2)],
    clothes: shareOf(ask(PATCH_SUBJECT, vector), "clothes"),
    focus: Math.exp(-(offCentre ** 2) / 2),
    onEdge: onBackdrop || row === GRID - 1,
    weight: onBackdrop ? BACKDROP_WEIGHT : 1,
  };
}

/**
 * The share of a shade's look-alikes that are clothes. The model keeps notes on the whole picture
 * in blank patches, so a bit of wall may claim to be a dress; the rest of that wall outvotes it.
 */
function wornShare(shade: Shade, patches: readonly Patch[]): number {
  let worn = 0;
  let all = 0.01;
  for (const { typical, clothes, onEdge, weight } of patches) {
    const alike = likeness(shade, typical, SURFACE_REACH);
    worn += onEdge ? 0 : alike * clothes;
    all += alike * weight;
  }
  return worn / all;
}

/** Each spot of a patch votes for the colours on which its pixels and the model agree. */
function votesOf(ask: Ask, patch: Patch, patches: readonly Patch[]): [Colour, number][] {
  const said = ask(OUTFIT_COLOUR, patch.vector);
  const beliefs = COLOURS.map((colour) => shareOf(said, colour));
  return patch.spots.flatMap((spot) => {
    const agreed = nameFits(spot).map((fit, at) => (fit + LEAST_FIT) * (beliefs[at] ?? 0));
    // Halfway between one vote for each spot, and votes in step with the agreement.
    const vote =
      (patch.clothes * patch.focus * wornShare(spot, patches) ** 2) / Math.sqrt(sum(agreed));
    return COLOURS.map((colour, at): [Colour, number] => [colour, vote * (agreed[at] ?? 0)]);
  });
}

/** The colours of the clothes alone, roughly by the area that each covers. */
export function garmentColours(ask: Ask, pixels: Uint8Array, image: ImageVectors): Shares<Colour> {
  const patches = image.patches.map((vector, index) => readPatch(ask, pixels, vector, index));
  const measured = tally(
    patches
      .filter(({ clothes, focus }) => clothes * focus > NEGLIGIBLE)
      .flatMap((patch) => votesOf(ask, patch, patches))
  );
  const said = ask(OUTFIT_COLOUR, image.embedding);
  return measured.length === 0
    ? said
    : tally(
        said.map(([colour, share]) => [
          colour,
          shareOf(measured, colour) * share ** WHOLE_PHOTO_SAY,
        ])
      );
}
