import { type Category, type Colour, type Kind, STYLE_MATCH_CATEGORIES } from "@antique-show/types";

import type { Guide } from "../guide/index.ts";
import { METALS } from "../pairing/index.ts";
import { colourMask } from "./masks.ts";
import { rankPieces } from "./rank.ts";
import type { Match, Search } from "./search.ts";

const NEUTRALS: readonly Colour[] = ["black", "white", "grey", "cream", "beige", "brown", "navy"];
const METAL_MASK = colourMask(METALS);
const STRONG_MASK = ~(colourMask(NEUTRALS) | METAL_MASK);
/** These stay in the list, but nothing tells us that the outfit has a collar and cuffs. */
const NEED_A_SHIRT: readonly Kind[] = ["tie", "tie clip", "cravat", "cufflinks"];
const FEWEST_PIECES = 2;
/** What a look gains or loses, beside the scores of its pieces. */
const POINTS = {
  piece: 1000,
  shut: -100,
  venue: -10,
  otherColour: -4,
  newStrongColour: -3,
  km: -0.01,
};
const FAR_KM = 20;

interface Option {
  match: Match;
  /** Whether its main colour is one that the query asks for. */
  echoes: boolean;
  /** Its strong colours that the outfit did not ask for. */
  accents: number;
}

/** One place in the look: the piece in it, and all the results that could take it. */
export interface Slot extends Option {
  category: Category;
  options: readonly Option[];
}

/** A jewel, a scarf and an accessory that go together. A place that nothing can fill is left out. */
export type Ensemble = readonly Slot[];

const agree = (a: number, b: number) => a === 0 || b === 0 || (a & b) !== 0;

/** Two pieces clash when each adds a strong colour of its own. */
function goTogether(a: Option, b: Option): boolean {
  return a.match.id !== b.match.id && agree(a.accents, b.accents);
}

/** The options that go with all the others, best first, but those at the same venues before them. */
function companions(options: readonly Option[], others: Ensemble): Option[] {
  const venues = others.map(({ match }) => match.vendor.venueId);
  const near: Option[] = [];
  const far: Option[] = [];
  for (const option of options) {
    if (others.every((other) => goTogether(option, other))) {
      (venues.includes(option.match.vendor.venueId) ? near : far).push(option);
    }
  }
  return near.concat(far);
}

export function venueIdsOf(ensemble: Ensemble): string[] {
  return [...new Set(ensemble.map(({ match }) => match.vendor.venueId))];
}

function meritOf(ensemble: Ensemble, { surroundings }: Search): number {
  let sum = POINTS.venue * venueIdsOf(ensemble).length;
  for (const { match, echoes, accents } of ensemble) {
    const isShut = surroundings?.isOpen(match.vendor) === false;
    const km = Math.min(FAR_KM, (surroundings?.metresTo?.(match.vendor) ?? 0) / 1000);
    sum += POINTS.piece + match.score + POINTS.km * km;
    sum += isShut ? POINTS.shut : 0;
    sum += echoes ? 0 : POINTS.otherColour;
    sum += accents === 0 ? 0 : POINTS.newStrongColour;
  }
  return sum;
}

/** The results of a category that she could wear with this outfit, those in its colours first. */
function optionsFor(guide: Guide, search: Search, category: Category): Option[] {
  const wanted = colourMask(search.query.colours);
  const filters = { ...search.filters, categories: [category] };
  return rankPieces(guide, { ...search, filters })
    .flatMap((match) => {
      const colours = colourMask(match.tags.colours);
      const suits =
        agree(colours & METAL_MASK, wanted & METAL_MASK) &&
        agree(colours & STRONG_MASK, wanted & STRONG_MASK) &&
        !NEED_A_SHIRT.some((kind) => kind === match.tags.kind);
      const accents = colours & STRONG_MASK & ~wanted;
      const echoes = (colourMask(match.tags.colours.slice(0, 1)) & wanted) !== 0;
      return suits ? { match, echoes, accents } : [];
    })
    .sort((a, b) => Number(b.echoes) - Number(a.echoes));
}

/** The best look from the results of each category, under her other filters. */
export function ensembleFor(guide: Guide, search: Search): Ensemble | undefined {
  const places = STYLE_MATCH_CATEGORIES.map((category) => ({
    category,
    options: optionsFor(guide, search, category),
  }));
  const [first, ...rest] = places.filter(({ options }) => options.length > 0);

  let best: { ensemble: Ensemble; merit: number } = { ensemble: [], merit: 0 };
  for (const anchor of first?.options.map((option) => ({ ...first, ...option })) ?? []) {
    const ensemble = [anchor];
    for (const place of rest) {
      const [option] = companions(place.options, ensemble);
      if (option) {
        ensemble.push({ ...place, ...option });
      }
    }
    const merit = meritOf(ensemble, search);
    if (merit > best.merit) {
      best = { ensemble, merit };
    }
  }
  return best.ensemble.length >= FEWEST_PIECES ? best.ensemble : undefined;
}

/** The look with the next piece that suits the others in `slot`, or undefined if there is none. */
export function swapPiece(ensemble: Ensemble, slot: Slot): Ensemble | undefined {
  const others = ensemble.filter((other) => other !== slot);
  const options = companions(slot.options, others);
  const at = options.findIndex(({ match }) => match === slot.match);
  const next = options[(at + 1) % options.length];
  return next && next.match !== slot.match
    ? ensemble.map((other) => (other === slot ? { ...slot, ...next } : other))
    : undefined;
}

/** The sum of the marked prices, and how many pieces have none. */
export function totalOf(ensemble: Ensemble): { amount: number; unpriced: number } {
  const prices = ensemble.flatMap(({ match }) => match.item?.price ?? []);
  const cents = prices.reduce((sum, price) => sum + Math.round(price * 100), 0);
  return { amount: cents / 100, unpriced: ensemble.length - prices.length };
}
