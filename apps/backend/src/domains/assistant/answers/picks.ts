import { formatMoney } from "@antique-show/shared/money";
import { readVendorTags } from "@antique-show/types";

import { styleLabel } from "../reading/facets.ts";
import { isOfSubject } from "../reading/wish.ts";
import type { Piece } from "../stock/stock.ts";
import { type Enquiry, MAX_PICKS } from "./enquiry.ts";
import { pricesOf } from "./matches.ts";
import { allOf } from "./wording.ts";

const FEWEST_FOR_A_USUAL_PRICE = 5;

/** The best few, from different dealers, and one of each subject where several were asked for. */
export function choosePicks({ wish }: Enquiry, pieces: Piece[]): Piece[] {
  const liked = [...wish.facets, ...wish.hints];
  const fit = (piece: Piece) =>
    4 * liked.filter(({ has }) => has(piece)).length +
    3 * Number(wish.subjects.some(({ members }) => members[0] === piece.kind)) +
    2 * Number(piece.item.price !== null) +
    Number(piece.item.photoUrl !== "") +
    // A piece's first style and colour are its main ones.
    liked.filter(({ has }) =>
      has({ ...piece, style: piece.style.slice(0, 1), colours: piece.colours.slice(0, 1) })
    ).length;
  const ranked = pieces
    .map((piece) => ({ piece, fit: fit(piece) }))
    .sort((a, b) => b.fit - a.fit)
    .map(({ piece }) => piece);
  const shelves = wish.subjects
    .map((subject) => ranked.filter((piece) => isOfSubject(piece, subject)))
    .filter((shelf) => shelf.length > 0);

  const picks: Piece[] = [];
  for (let turn = 0; turn < MAX_PICKS; turn++) {
    const left = [...(shelves[turn % shelves.length] ?? []), ...ranked].filter(
      (piece) => !picks.includes(piece)
    );
    const [best] = left;
    const fromAnotherDealer = left
      .slice(0, 10)
      .find(
        (piece) =>
          best &&
          fit(piece) >= fit(best) - 1 &&
          picks.every(({ vendor }) => vendor !== piece.vendor)
      );
    picks.push(...[fromAnotherDealer ?? best].filter((piece) => piece !== undefined));
  }
  return picks;
}

/** True things to say for a pick, most telling first. */
function reasonsFor({ stock, wish, limit }: Enquiry, pick: Piece, among: Piece[]): string[] {
  const { item, vendor, style, colours } = pick;
  const money = (amount: number) => formatMoney(amount, stock.guide.show.currency);
  const prices = pricesOf(among.filter(({ kind }) => !wish.purpose || kind === pick.kind));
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
  const used = new Set<string>();
  const sortOf = (reason: string) => reason.split(" ", 2).join(" ");
  return picks.map((pick) => {
    const { item, vendor } = pick;
    const reasons = reasonsFor(enquiry, pick, among);
    const reason =
      reasons.find((one) => !used.has(sortOf(one))) ??
      reasons[0] ??
      `They're at ${enquiry.stock.guide.venueOf(vendor).name}`;
    used.add(sortOf(reason));
    const price = item.price === null ? "price on request" : formatMoney(item.price, currency);
    return { id: item.id, line: `${item.title}, ${price}, from ${vendor.name}. ${reason}` };
  });
}
