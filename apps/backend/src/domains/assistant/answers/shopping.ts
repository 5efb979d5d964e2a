import { formatMoney } from "@antique-show/shared/money";
import { counted } from "@antique-show/shared/words";
import type { Answer } from "@antique-show/types";

import { isOfSubject } from "../reading/wish.ts";
import type { Piece } from "../stock/stock.ts";
import { answerFromSpecialities, answerWhichVenue, answerWhoSells } from "./dealers.ts";
import { type Enquiry, MAX_PICKS, unseen } from "./enquiry.ts";
import { describeWish, findMatches, type Matches, pricedOf, pricesOf } from "./matches.ts";
import { choosePicks, describePicks } from "./picks.ts";
import { allOf, limitText, present, say } from "./wording.ts";

const CHEAPER =
  /\b(?:cheaper|less expensive|lower|more affordable|too (?:expensive|pricey|much|dear))\b/;
const DEARER = /\b(?:pricier|dearer|more expensive|fancier)\b/;
const CHEAPEST =
  /\b(?:cheap|cheapest|least expensive|lowest|inexpensive|affordable|bargain|deal(?! in)|(?:tight|small|low|on a) budget)\b/;
const DEAREST =
  /\b(?:most expensive|priciest|dearest|highest|high end|splurge|luxury|most valuable)\b/;
const SIZE =
  /\b(?:big|bigger|large|larger|small|smaller|tall|narrow|wide|feet|foot|ft|inch|cm|seat \d+|size|\d+x\d+)\b/;

const money = ({ stock }: Enquiry, amount = 0) => formatMoney(amount, stock.guide.show.currency);

/** " at Pecan Barn for $500 or less" */
function scopeOf({ stock, vendors, venues, limit }: Enquiry): string {
  const names = (vendors.length > 0 ? vendors : venues).map(({ name }) => name);
  return (
    (names.length > 0 ? ` at ${allOf(names)}` : "") + limitText(limit, stock.guide.show.currency)
  );
}

function nothingExact(enquiry: Enquiry, { atAnyPrice }: Matches): string {
  const [lowest] = pricesOf(atAnyPrice);
  const { max = Infinity } = enquiry.limit;
  const start =
    lowest !== undefined && lowest > max ? ` They start at ${money(enquiry, lowest)}.` : "";
  const { purpose } = enquiry.wish;
  const what = purpose
    ? `${describeWish({ ...enquiry.wish, subjects: [] })} for ${purpose}`
    : describeWish(enquiry.wish);
  return `I can't find any ${what}${scopeOf(enquiry)} in the guide.${start}`;
}

function opening(enquiry: Enquiry, matches: Matches, picks: Piece[]): string {
  const { pieces, wish, isExact } = matches;
  const picked = wish.subjects.filter((subject) =>
    picks.some((pick) => isOfSubject(pick, subject))
  );
  const lacking = wish.subjects.filter(
    (subject) => !pieces.some((piece) => isOfSubject(piece, subject))
  );
  const what = describeWish({ ...wish, subjects: picked });
  if (!isExact) {
    return `${nothingExact(enquiry, matches)} The closest I have ${picks.length > 1 ? "are these" : "is among the"} ${what}:`;
  }
  if (wish.purpose) {
    return `For ${wish.purpose}, I'd look at ${what}${scopeOf(enquiry)}:`;
  }
  const gap =
    lacking.length > 0 ? `I can't find any ${describeWish({ ...wish, subjects: lacking })}. ` : "";
  if (pieces.length === 1) {
    return `${gap}There's just one match for ${what}${scopeOf(enquiry)}:`;
  }
  const lead = pieces.length > picks.length ? ". I'd start with these:" : ":";
  return `${gap}I found ${counted(pieces.length, what, what)}${scopeOf(enquiry)}${lead}`;
}

function byPrice(pieces: Piece[]): Piece[] {
  return pricedOf(pieces).sort((a, b) => Number(a.item.price) - Number(b.item.price));
}

function answerWhatPrice(enquiry: Enquiry, { pieces, wish }: Matches): Answer | undefined {
  const priced = byPrice(pieces);
  const [low, middle, high] = [priced[0], priced[priced.length >> 1], priced.at(-1)];
  if (!low || !middle || !high || priced.length < MAX_PICKS) {
    return undefined;
  }
  const price = ({ item }: Piece) => money(enquiry, item.price ?? 0);
  const line = (label: string, piece: Piece) => ({
    id: piece.item.id,
    line: `${label}: ${piece.item.title}, ${price(piece)}, from ${piece.vendor.name}`,
  });
  return present(
    `The ${priced.length} priced ${describeWish(wish)}${scopeOf(enquiry)} run from ${price(low)} to ${price(high)}, and ${price(middle)} is typical.`,
    [line("Lowest", low), line("In the middle", middle), line("Highest", high)]
  );
}

/** "Cheaper?" means than all that was just shown, or failing that, than the first of it. */
function answerBeyond(
  enquiry: Enquiry,
  { pieces, wish }: Matches,
  direction: 1 | -1
): Answer | undefined {
  const shown = (enquiry.shown.at(-1) ?? []).flatMap(
    (id) => enquiry.stock.guide.itemById.get(id)?.price ?? []
  );
  const ordered = direction < 0 ? byPrice(pieces) : byPrice(pieces).reverse();
  if (shown.length === 0 || ordered.length === 0) {
    return undefined;
  }
  const edge = direction < 0 ? Math.min(...shown) : Math.max(...shown);
  const beyond = ordered.filter(({ item }) => (Number(item.price) - edge) * direction > 0);
  const [side, end] = direction < 0 ? ["under", "lowest"] : ["over", "highest"];
  return beyond.length > 0
    ? present(
        `Yes, here's what I have ${side} ${money(enquiry, edge)}:`,
        describePicks(enquiry, choosePicks(wish, beyond), pieces)
      )
    : present(
        `No, ${money(enquiry, ordered[0]?.item.price ?? 0)} is the ${end} price among the ${describeWish(wish)}${scopeOf(enquiry)}:`,
        describePicks(enquiry, ordered.slice(0, 1), pieces)
      );
}

function answerByPrice(enquiry: Enquiry, matches: Matches): Answer | undefined {
  const { text } = enquiry.sentence;
  const direction = CHEAPER.test(text) ? -1 : DEARER.test(text) ? 1 : undefined;
  const beyond = direction && answerBeyond(enquiry, matches, direction);
  if (beyond) {
    return beyond;
  }
  const isDearest = direction === 1 || DEAREST.test(text);
  if (!isDearest && !direction && !CHEAPEST.test(text)) {
    return enquiry.form === "prices" ? answerWhatPrice(enquiry, matches) : undefined;
  }
  const priced = byPrice(matches.pieces);
  const picks = (isDearest ? priced.reverse() : priced).slice(0, MAX_PICKS);
  const lead = `The ${isDearest ? "highest" : "lowest"} prices among the ${describeWish(matches.wish)}${scopeOf(enquiry)}:`;
  return picks.length > 0
    ? present(lead, describePicks(enquiry, picks, matches.pieces))
    : undefined;
}

function answerWithPicks(enquiry: Enquiry, matches: Matches): Answer {
  const left = unseen(enquiry, matches.pieces, ({ item }) => item.id);
  if (left.length === 0) {
    return say(`That's all the ${describeWish(matches.wish)} I can find${scopeOf(enquiry)}.`);
  }
  const picks = choosePicks({ ...enquiry.wish, subjects: matches.wish.subjects }, left);
  const lead =
    left.length < matches.pieces.length
      ? `Here are more ${describeWish(matches.wish)}${scopeOf(enquiry)}:`
      : opening(enquiry, matches, picks);
  const { text, citedIds } = present(lead, describePicks(enquiry, picks, matches.pieces));
  const note = SIZE.test(enquiry.sentence.text)
    ? "\n\nThe guide has no measurements, so check the size with the dealer."
    : "";
  return { text: text + note, citedIds };
}

export function answerShopping(enquiry: Enquiry): Answer {
  const matches = findMatches(enquiry);
  if (matches.pieces.length === 0) {
    return answerFromSpecialities(enquiry) ?? say(nothingExact(enquiry, matches));
  }
  if (!matches.isExact) {
    return answerWithPicks(enquiry, matches);
  }
  const isOpenToAll = enquiry.vendors.length === 0;
  if (isOpenToAll && enquiry.form === "sellers") {
    return answerWhoSells(enquiry, matches);
  }
  // Under a limit a venue gets no card, so its pieces answer instead.
  if (isOpenToAll && enquiry.form === "venues" && scopeOf(enquiry) === "") {
    return answerWhichVenue(enquiry, matches);
  }
  return answerByPrice(enquiry, matches) ?? answerWithPicks(enquiry, matches);
}
