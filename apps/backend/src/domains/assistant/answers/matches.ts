import { groupBy } from "@antique-show/shared/guide";
import { meetsLimit } from "@antique-show/shared/price-limit";

import { type Facet, isOfSubject, widerSubject, type Wish } from "../reading/wish.ts";
import type { Piece } from "../stock/stock.ts";
import type { Enquiry } from "./enquiry.ts";
import { allOf, anyOf } from "./wording.ts";

export interface Matches {
  pieces: Piece[];
  /** The wish that they meet, which is looser than the one asked for when `isExact` is false. */
  wish: Wish;
  isExact: boolean;
  /** What meets the whole wish at any price. */
  atAnyPrice: Piece[];
}

const SAYING_ORDER = ["colour", "style", "material", "word"];
const GIVING_UP_ORDER = ["word", "age", "colour", "material", "style"];

function byField(facets: Facet[], order: string[]): Facet[][] {
  const place = ([facet]: Facet[]) => order.findIndex((field) => facet?.field.startsWith(field));
  return [...groupBy(facets, ({ field }) => field).values()].sort((a, b) => place(a) - place(b));
}

/** "blue farmhouse oak tables" */
export function describeWish({ subjects, facets }: Wish): string {
  // With no subject, a word may be the thing itself, and a saddle-leather chair is no saddle.
  const quoted = facets.filter(
    ({ field, label }) => subjects.length === 0 && field === `word ${label}`
  );
  const mention =
    quoted.length > 0 ? [`that mention ${allOf(quoted.map(({ label }) => `“${label}”`))}`] : [];
  const ages = facets.filter(({ field }) => field === "age");
  const adjectives = byField(
    facets.filter((facet) => !quoted.includes(facet) && !ages.includes(facet)),
    SAYING_ORDER
  ).map((field) => anyOf([...new Set(field.map(({ label }) => label))]));
  return [
    ...adjectives,
    anyOf([...new Set(subjects.map(({ many }) => many))]) || "pieces",
    anyOf(ages.map(({ label }) => label)),
    ...mention,
  ]
    .filter(Boolean)
    .join(" ");
}

function having(pieces: Piece[], facets: Facet[]): Piece[] {
  const fields = byField(facets, GIVING_UP_ORDER);
  return pieces.filter((piece) => fields.every((field) => field.some(({ has }) => has(piece))));
}

/** Ever looser sets of facets: wood for oak, then one field fewer, then only the last few. */
function loosenings(facets: Facet[]): Facet[][] {
  const wider = facets.map((facet) => facet.wider ?? facet);
  const fields = byField(wider, GIVING_UP_ORDER);
  return [
    wider,
    ...fields.map((_, at) => fields.toSpliced(at, 1).flat()),
    ...fields.map((_, at) => fields.slice(at + 1).flat()),
  ];
}

function matchSubjects({ stock, limit, venues, vendors }: Enquiry, wish: Wish): Matches {
  const { subjects, facets, unwanted } = wish;
  const candidates = stock.pieces.filter(
    (piece) =>
      (subjects.length === 0 || subjects.some((subject) => isOfSubject(piece, subject))) &&
      (vendors.length === 0 || vendors.includes(piece.vendor)) &&
      (venues.length === 0 || venues.some(({ id }) => id === piece.vendor.venueId)) &&
      !unwanted.some(({ has }) => has(piece))
  );
  // Only a price can show that a piece is within a limit, unless the show lists none.
  const needsPrice =
    (limit.max ?? limit.min) !== undefined && candidates.some(({ item }) => item.price !== null);
  const affordable = candidates.filter(
    ({ item, vendor }) => meetsLimit(limit, vendor, item) && !(needsPrice && item.price === null)
  );
  const exact = {
    pieces: having(affordable, facets),
    wish,
    isExact: true,
    atAnyPrice: having(candidates, facets),
  };
  if (exact.pieces.length > 0) {
    return exact;
  }
  for (const looser of loosenings(facets)) {
    const pieces = looser.length + subjects.length > 0 ? having(affordable, looser) : [];
    if (pieces.length > 0) {
      return { ...exact, pieces, wish: { ...wish, facets: looser }, isExact: false };
    }
  }
  return exact;
}

/** What meets the wish, or else the nearest thing to it. The limit is never loosened. */
export function findMatches(enquiry: Enquiry): Matches {
  const { wish, stock } = enquiry;
  const isStocked =
    wish.subjects.length === 0 ||
    stock.pieces.some((piece) => wish.subjects.some((subject) => isOfSubject(piece, subject)));
  return isStocked || wish.purpose
    ? matchSubjects(enquiry, wish)
    : {
        ...matchSubjects(enquiry, { ...wish, subjects: wish.subjects.map(widerSubject) }),
        isExact: false,
        atAnyPrice: [],
      };
}

export const pricedOf = (pieces: Piece[]): Piece[] =>
  pieces.filter(({ item }) => item.price !== null);

/** In rising order. */
export const pricesOf = (pieces: Piece[]): Float64Array =>
  new Float64Array(pricedOf(pieces).map(({ item }) => Number(item.price))).sort();
