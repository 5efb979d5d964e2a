import {
  CATEGORIES,
  type Category,
  type PhotoMode,
  STYLE_MATCH_CATEGORIES,
  WEARABLE_CATEGORIES,
} from "@antique-show/types";

import type { Guide } from "../guide/index.ts";
import { isWithinBudget } from "../money/index.ts";
import { categoryMask, colourMask, overlap, styleMask } from "./masks.ts";
import { type Match, NEARBY_M, type Search } from "./search.ts";
import { type Listing, type Shelves, shelvesOf } from "./shelves.ts";
import { inOrder } from "./tie-order.ts";

const WEIGHTS = { style: 0.5, colours: 0.3, categories: 0.2 };
const LOWEST_SCORE = 0.15;
const MOST_ROWS = 30;
const MOST_VENDOR_ROWS = 5;
/** Scores are rounded to nine places, so that equal ones tie and an exact 0.15 is shown. */
const PRECISION = 1e9;

export const CATEGORIES_OF_MODE: Record<PhotoMode, readonly Category[]> = {
  style: STYLE_MATCH_CATEGORIES,
  room: CATEGORIES.filter((category) => !WEARABLE_CATEGORIES.includes(category)),
  visual: CATEGORIES,
};

interface Rules {
  limit: number;
  /** The categories of a shelf that count towards its score, or undefined to pass it over. */
  counted: (categories: number) => number | undefined;
  admits: (listing: Listing) => boolean;
}

function best(shelves: Shelves, search: Search, { limit, counted, admits }: Rules): Match[] {
  const { query, filters } = search;
  const weigh = (masks: number[], wanted: number, weight: number) =>
    masks.map((mask) => weight * overlap(mask, wanted));
  const styles = weigh(shelves.styles, styleMask(query.style), WEIGHTS.style);
  const colours = weigh(shelves.colours, colourMask(query.colours), WEIGHTS.colours);
  const wanted = categoryMask(query.categories);
  const only = categoryMask(filters?.categories ?? []);

  const found: { listing: Listing; score: number }[] = [];
  // The best scores so far, lowest first. Nothing under the lowest can make the cut.
  const leaders = new Array<number>(limit).fill(LOWEST_SCORE);
  let cut = LOWEST_SCORE;
  let nearCut = cut - 1 / PRECISION;
  for (const [onShelf, entries] of shelves.byCategories) {
    const categories = counted(onShelf);
    if (categories === undefined || (only !== 0 && (categories & only) === 0)) {
      continue;
    }
    const base = WEIGHTS.categories * overlap(categories, wanted);
    for (const entry of entries) {
      const sum = base + (styles[entry.style] ?? 0) + (colours[entry.colour] ?? 0);
      if (sum < nearCut || !admits(entry.listing)) {
        continue;
      }
      const score = Math.round(sum * PRECISION) / PRECISION;
      found.push({ listing: entry.listing, score });
      if (score > cut) {
        cut = admitLeader(leaders, score);
        nearCut = cut - 1 / PRECISION;
      }
    }
  }
  const matches = found
    .filter(({ score }) => score >= cut)
    .map(({ listing: { id, item, vendor, tags }, score }) => ({ id, item, vendor, tags, score }));
  return inOrder(matches, search, limit);
}

/** Puts `score` in place of the lowest leader, and returns the new lowest. */
function admitLeader(leaders: number[], score: number): number {
  let at = 0;
  for (let next = leaders[1]; next !== undefined && next < score; next = leaders[at + 1]) {
    leaders[at++] = next;
  }
  leaders[at] = score;
  return leaders[0] ?? score;
}

function passesFilters({ filters = {}, surroundings }: Search): Rules["admits"] {
  const { budget, openNow, nearby } = filters;
  const isOpen = openNow ? surroundings?.isOpen : undefined;
  const metresTo = nearby ? surroundings?.metresTo : undefined;
  return ({ vendor, item }) =>
    (budget === undefined || isWithinBudget(budget, vendor, item)) &&
    (!isOpen || isOpen(vendor)) &&
    (!metresTo || metresTo(vendor) <= NEARBY_M);
}

/** Whether a piece with these categories may be shown. Room match wants nothing wearable at all. */
function suitsMode(categories: number, mode: PhotoMode, allowed: number): boolean {
  return mode === "style" ? (categories & allowed) !== 0 : (categories & ~allowed) === 0;
}

export function rankPieces(guide: Guide, search: Search): Match[] {
  const allowed = categoryMask(CATEGORIES_OF_MODE[search.mode]);
  return best(shelvesOf(guide).pieces, search, {
    limit: MOST_ROWS,
    counted: (categories) => (suitsMode(categories, search.mode, allowed) ? categories : undefined),
    admits: passesFilters(search),
  });
}

/** The best pieces, and a few vendors that have none among them, in one list by score. */
export function rankMatches(guide: Guide, search: Search): Match[] {
  const pieces = rankPieces(guide, search);
  const listed = new Set(pieces.map(({ vendor }) => vendor));
  const allowed = categoryMask(CATEGORIES_OF_MODE[search.mode]);
  const passes = passesFilters(search);
  const vendors = best(shelvesOf(guide).vendors, search, {
    limit: MOST_VENDOR_ROWS,
    counted: (categories) =>
      (categories & allowed) !== 0 || suitsMode(categories, search.mode, allowed)
        ? categories & allowed
        : undefined,
    admits: (listing) => !listed.has(listing.vendor) && passes(listing),
  });
  return inOrder([...pieces, ...vendors], search, MOST_ROWS);
}
