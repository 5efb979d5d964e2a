import { type Colour, COLOURS } from "@antique-show/types";

import { OUTFIT_COLOUR } from "../questions/outfit.ts";
import { type Ask, shareOf, type Shares, tally } from "../questions/question.ts";
import { sum, type Vector } from "../siglip/vectors.ts";
import type { Patch } from "./patches.ts";
import { likeness, nameFits, type Shade } from "./shades.ts";

/** How alike two shades must be to pass for the same surface. */
const SURFACE_REACH = 5;
/** In patches: how far off a like shade is still taken for that surface. */
const SURFACE_SPAN = 3;
/** What weighs less is not worth measuring. */
const NEGLIGIBLE_PATCH = 0.03;
const NEGLIGIBLE_NEARNESS = 0.01;
const NEGLIGIBLE_SPOT = 0.0005;
/** Lets the model's word stand where odd light has moved the pixels far from it. */
const LEAST_FIT = 0.02;
/** The power to which the whole photo's colour word is raised. */
const WHOLE_PHOTO_SAY = 0.2;
/** In its own folds, white looks grey, cream looks beige, and orange and gold look brown. */
const SHADOW_ALLOWANCE: Partial<Record<Colour, number>> = {
  white: 1.1,
  cream: 1.3,
  orange: 1.3,
  gold: 1.2,
  grey: 0.8,
  beige: 0.85,
  brown: 0.75,
};

interface Neighbour {
  patch: Patch;
  nearness: number;
}

function neighboursOf({ column, row }: Patch, patches: readonly Patch[]): Neighbour[] {
  return patches
    .map((patch) => {
      const squaredDistance = (patch.column - column) ** 2 + (patch.row - row) ** 2;
      return { patch, nearness: Math.exp(-squaredDistance / (2 * SURFACE_SPAN ** 2)) };
    })
    .filter(({ nearness }) => nearness > NEGLIGIBLE_NEARNESS);
}

/**
 * The share of a shade's look-alikes that are clothes. The model keeps notes on the whole picture
 * in blank patches, so a bit of wall may claim to be a dress; the wall around it outvotes it. Only
 * neighbours count, or a white wall would outvote a white shirt too.
 */
function wornShare(shade: Shade, neighbours: readonly Neighbour[]): number {
  let worn = 0;
  let all = 0.01;
  for (const { patch, nearness } of neighbours) {
    const alike = nearness * likeness(shade, patch.typical, SURFACE_REACH);
    worn += patch.onEdge ? 0 : alike * patch.clothes;
    all += alike * patch.weight;
  }
  return worn / all;
}

/** Each spot of a patch votes for the colours on which its pixels and the model agree. */
function votesOf(ask: Ask, patch: Patch, neighbours: readonly Neighbour[]): [Colour, number][] {
  const spots = patch.spots
    .map((shade) => ({
      shade,
      weight: patch.clothes * patch.focus * wornShare(shade, neighbours) ** 3,
    }))
    .filter(({ weight }) => weight > NEGLIGIBLE_SPOT);
  if (spots.length === 0) {
    return [];
  }
  const said = ask(OUTFIT_COLOUR, patch.vector);
  const beliefs = COLOURS.map((colour) => shareOf(said, colour));
  const ballots = spots.map(({ shade, weight }) => {
    const agreed = nameFits(shade).map((fit, at) => (fit + LEAST_FIT) * (beliefs[at] ?? 0));
    // Halfway between one vote for each spot, and votes in step with the agreement.
    const scale = weight / Math.sqrt(sum(agreed));
    return agreed.map((agreement) => agreement * scale);
  });
  return COLOURS.map((colour, at) => [colour, sum(ballots.map((ballot) => ballot[at] ?? 0))]);
}

/** The colours of the clothes alone, roughly by the area that each covers. */
export function garmentColours(
  ask: Ask,
  embedding: Vector,
  patches: readonly Patch[]
): Shares<Colour> {
  const measured = tally(
    patches
      .filter(({ clothes, focus }) => clothes * focus > NEGLIGIBLE_PATCH)
      .flatMap((patch) => votesOf(ask, patch, neighboursOf(patch, patches)))
  );
  const said = ask(OUTFIT_COLOUR, embedding);
  return measured.length === 0
    ? said
    : tally(
        said.map(([colour, share]) => [
          colour,
          shareOf(measured, colour) * (SHADOW_ALLOWANCE[colour] ?? 1) * share ** WHOLE_PHOTO_SAY,
        ])
      );
}
