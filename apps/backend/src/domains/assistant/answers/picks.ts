import { groupBy } from "@antique-show/shared/guide";
import { formatMoney } from "@antique-show/shared/money";
import { readVendorTags } from "@antique-show/types";

import { styleLabel } from "../reading/facets.ts";
import { isOfSubject, type Wish } from "../reading/wish.ts";
import type { Piece } from "../stock/stock.ts";
import { whereIs } from "./dealers.ts";
import { type Enquiry, MAX_PICKS } from "./enquiry.ts";
import { pricesOf } from "./matches.ts";
import { allOf } from "./wording.ts";

/** How many of the best are looked at closely. */
const SHORTLIST = 30;

function bestOf(pieces: Piece[], fit: (piece: Piece) => number): Piece[] {
  const byFit = [...groupBy(pieces, fit)].sort(([a], [b]) => b - a);
  return byFit.flatMap(([, equals]) => equals.slice(0, SHORTLIST)).slice(0, SHORTLIST);
}

/** The best few, from different dealers, and one of each subject where several were asked for. */
export function choosePicks({ subjects, facets, hints }: Wish, pieces: Piece[]): Piece[] {
  const liked = [...facets, ...hints];
  const likes = (piece: Piece) => liked.reduce((sum, { has }) => sum + Number(has(piece)), 0);
  const fit = (piece: Piece) =>
    4 * likes(piece) +
    3 * Number(subjects.some(({ members }) => members[0] === piece.kind)) +
    2 * Number(piece.item.price !== null) +
    Number(piece.item.photoUrl !== "");
  // A piece's first style and colour are its main ones.
  const mainLikes = (piece: Piece) =>
    likes({ ...piece, style: piece.style.slice(0, 1), colours: piece.colours.slice(0, 1) });
  const shelves = (
    subjects.length > 1
      ? subjects.map((subject) => pieces.filter((piece) => isOfSubject(piece, subject)))
      : [pieces]
  )
    .filter((shelf) => shelf.length > 0)
    .map((shelf) => bestOf(shelf, fit));

  const picks: Piece[] = [];
  const isNewDealer = (piece: Piece) => picks.every(({ vendor }) => vendor !== piece.vendor);
  const closeFit = (piece: Piece) =>
    fit(piece) + mainLikes(piece) + 1.5 * Number(isNewDealer(piece));
  for (let turn = 0; turn < MAX_PICKS; turn++) {
    const left = [shelves[turn % shelves.length] ?? [], shelves.flat()]
      .map((shelf) => shelf.filter((piece) => !picks.includes(piece)))
      .find((shelf) => shelf.length > 0);
    picks.push(...bestOf(left ?? [], closeFit).slice(0, 1));
  }
  return picks;
}

/** True things to say for a pick, those nearest to the question first. */
function reasonsFor({ stock, wish, limit }: Enquiry, pick: Piece, prices: Float64Array): string[] {
  const { item, vendor, style, colours } = pick;
  const met = wish.facets.filter(({ has, field }) => has(pick) && !field.startsWith("word"));
  const echo = wish.hints.find(
    (hint) => hint.field === "colour" && hint.has(pick) && !met.includes(hint)
  );
  const speciality = readVendorTags(vendor)
    .style.map(styleLabel)
    .find((one) => met.some(({ label }) => label === one));
  const spare = Math.round(((limit.max ?? 0) - (item.price ?? Infinity)) * 100) / 100;
  const isOneOfMany = prices.length > 1 && !wish.purpose;
  return [
    echo && `It picks up the ${echo.label} you mentioned`,
    isOneOfMany && item.price === prices[0] && "None of them costs less",
    met.length > 0 && `It's ${allOf(met.map(({ label }) => label))}, as you asked`,
    speciality && `They specialise in ${speciality} pieces`,
    spare > 0 && `It leaves ${formatMoney(spare, stock.guide.show.currency)} of your budget`,
    isOneOfMany && item.price === prices.at(-1) && "At the top of the range",
    style.length > 0 && `Good for the ${allOf(style.map(styleLabel))} look`,
    colours.length > 0 && `Pick it if you like ${allOf(colours)}`,
  ].filter((reason) => typeof reason === "string");
}

/** A line for each pick, each with a different sort of reason where there is one. */
export function describePicks(enquiry: Enquiry, picks: Piece[], among: Piece[]) {
  const { guide } = enquiry.stock;
  const prices = pricesOf(among);
  const used = new Set<string>();
  const sortOf = (reason: string) => reason.slice(0, 4);
  return picks.map((pick) => {
    const { item, vendor } = pick;
    const reasons = reasonsFor(enquiry, pick, prices);
    const reason = reasons.find((one) => !used.has(sortOf(one))) ?? reasons[0];
    used.add(sortOf(reason ?? ""));
    const price =
      item.price === null ? "price on request" : formatMoney(item.price, guide.show.currency);
    const facts = `${item.title}, ${price}, from ${vendor.name} ${whereIs(guide, vendor)}`;
    return { id: item.id, line: reason ? `${facts}. ${reason}` : facts };
  });
}
