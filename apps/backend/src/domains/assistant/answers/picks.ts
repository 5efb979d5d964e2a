import { groupBy } from "@antique-show/shared/guide";
import { formatMoney } from "@antique-show/shared/money";
import { readVendorTags } from "@antique-show/types";

import { styleLabel } from "../reading/facets.ts";
import { isOfSubject, type Wish } from "../reading/wish.ts";
import type { Piece } from "../stock/stock.ts";
import { type Enquiry, MAX_PICKS } from "./enquiry.ts";
import { pricesOf } from "./matches.ts";
import { allOf } from "./wording.ts";

const FEWEST_FOR_A_USUAL_PRICE = 5;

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

/** True things to say for a pick, most telling first. */
function reasonsFor(
  { stock, wish, limit }: Enquiry,
  pick: Piece,
  among: Piece[],
  allPrices: Float64Array
): string[] {
  const { item, vendor, style, colours } = pick;
  const money = (amount: number) => formatMoney(amount, stock.guide.show.currency);
  const prices = wish.purpose
    ? pricesOf(among.filter(({ kind }) => kind === pick.kind))
    : allPrices;
  const usual = prices.length >= FEWEST_FOR_A_USUAL_PRICE ? (prices[prices.length >> 1] ?? 0) : 0;
  const echo = wish.hints.find(
    (hint) => hint.field === "colour" && hint.has(pick) && !wish.facets.includes(hint)
  );
  const siblings = among.filter((other) => other.vendor === vendor).length - 1;
  const speciality = readVendorTags(vendor).style.find((one) => style.includes(one));
  const spare = (limit.max ?? 0) - (item.price ?? Infinity);
  const isOneOfMany = prices.length > 1 && !wish.purpose;
  return [
    echo && `It picks up the ${echo.label} you mentioned`,
    isOneOfMany && item.price === prices[0] && "None of them costs less",
    speciality && `They specialise in ${styleLabel(speciality)} pieces`,
    item.price !== null &&
      item.price < usual &&
      `That's below the ${money(usual)} that is typical of these`,
    spare > 0 && `It leaves you ${money(Math.round(spare * 100) / 100)} to spare`,
    siblings > 0 && `They have ${siblings} more to compare it with`,
    isOneOfMany && item.price === prices.at(-1) && "It's the top of the range",
    style.length > 0 && `Pick this one for the ${allOf(style.map(styleLabel))} look`,
    colours.length > 0 && `Pick this one if you like ${allOf(colours)}`,
  ].filter((reason) => typeof reason === "string");
}

/** A line for each pick, each with a different sort of reason where there is one. */
export function describePicks(enquiry: Enquiry, picks: Piece[], among: Piece[]) {
  const { currency } = enquiry.stock.guide.show;
  const prices = pricesOf(among);
  const used = new Set<string>();
  const sortOf = (reason: string) => reason.split(" ", 2).join(" ");
  return picks.map((pick) => {
    const { item, vendor } = pick;
    const reasons = reasonsFor(enquiry, pick, among, prices);
    const reason =
      reasons.find((one) => !used.has(sortOf(one))) ??
      reasons[0] ??
      `They're at ${enquiry.stock.guide.venueOf(vendor).name}`;
    used.add(sortOf(reason));
    const price = item.price === null ? "price on request" : formatMoney(item.price, currency);
    return { id: item.id, line: `${item.title}, ${price}, from ${vendor.name}. ${reason}` };
  });
}
