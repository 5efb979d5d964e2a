import { type Colour, COLOURS } from "@antique-show/types";

import { OUTFIT_COLOUR } from "../questions/outfit.ts";
import { type Ask, shareOf, type Shares, tally } from "../questions/question.ts";
import { sum, type Vector } from "../siglip/vectors.ts";
import type { Patch } from "./patches.ts";
import { likeness, nameFits, type Shade } from "./shades.ts";

/** How alike two shades must be to pass for the same surface. */
const SURFACE_REACH = 4;
/** What weighs less is not worth measuring. */
const NEGLIGIBLE_PATCH = 0.03;
const NEGLIGIBLE_SPOT = 0.0005;
/** Lets the model's word stand where odd light has moved the pixels far from it. */
const LEAST_FIT = 0.01;
/** The power to which the whole photo's colour word is raised. */
const WHOLE_PHOTO_SAY = 0.3;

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
  const spots = patch.spots
    .map((shade) => ({
      shade,
      weight: patch.clothes * patch.focus * wornShare(shade, patches) ** 2,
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
      .flatMap((patch) => votesOf(ask, patch, patches))
  );
  const said = ask(OUTFIT_COLOUR, embedding);
  return measured.length === 0
    ? said
    : tally(
        said.map(([colour, share]) => [
          colour,
          shareOf(measured, colour) * share ** WHOLE_PHOTO_SAY,
        ])
      );
}
