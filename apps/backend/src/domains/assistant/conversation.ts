import { showTimeAt } from "@antique-show/shared/hours";
import { groundIds, limitOf, threadOf } from "@antique-show/shared/price-limit";
import { type Answer, foldWords, type Question } from "@antique-show/types";

import { answer } from "./answers/answer.ts";
import type { Enquiry } from "./answers/enquiry.ts";
import type { Listen } from "./meaning/senses.ts";
import { readDay } from "./reading/read-day.ts";
import { readRequest, type Request, type Theme } from "./reading/read-request.ts";
import { findNames } from "./reading/sentence.ts";
import { mergeWishes } from "./reading/wish.ts";
import { isVendor, isVenue, type Place } from "./stock/name-index.ts";
import type { Stock } from "./stock/stock.ts";

const POINTS_AT_A_PLACE =
  /\b(?:it|they|their|them|that (?:place|venue|one)|nearby|near there)\b|\bthere ,|^(?:and|what about|how about)\b/;
const ABOUT_A_PLACE: Theme[] = [
  "hours",
  "admission",
  "dining",
  "lodging",
  "restroom",
  "atm",
  "parking",
];
const ASKS_FOR_ANYTHING =
  /\b(?:cheap\w*|expensive|priciest|bargain|buy|piece|item|something|anything)\b/;

/** For "when do they open?": the place that the visitor last named, or else the one she was told of. */
function placeInMind(stock: Stock, { turns }: Question): Place[] {
  const [named] = turns.slice(-2).flatMap(({ text }) => findNames(stock, foldWords(text)));
  return named?.places.slice(0, 1) ?? [];
}

/** A shortened name means the likeliest venue, or else any of the dealers that it fits. */
function placesNamed({ sentence }: Request): Place[] {
  return sentence.named.flatMap<Place>((places) =>
    places[0] && isVenue(places[0]) ? [places[0]] : places.filter(isVendor)
  );
}

function themeOf(
  { theme, sentence, wish }: Request,
  earlier: Enquiry | undefined,
  facts: Pick<Enquiry, "limit" | "day">
): Theme {
  const hasLimit = (facts.limit.max ?? facts.limit.min) !== undefined;
  const isBare =
    theme === "unclear" ||
    (hasLimit && theme === "greeting") ||
    (theme === "shopping" &&
      wish.subjects.length + wish.facets.length + wish.unwanted.length === 0);
  if (earlier && (isBare || ["greeting", "overview"].includes(theme))) {
    return earlier.theme;
  }
  if (!isBare) {
    return theme;
  }
  if (facts.day && !ASKS_FOR_ANYTHING.test(sentence.text)) {
    return "hours";
  }
  const wantsPieces = hasLimit || ASKS_FOR_ANYTHING.test(sentence.text);
  return wantsPieces ? "shopping" : sentence.named.length > 0 ? "unclear" : theme;
}

/**
 * The server keeps no chats. Answers depend only on the messages and the catalogue, so it replays the
 * thread to learn what a follow-up refers to.
 */
export async function converse(
  stock: Stock,
  listen: Listen,
  question: Question,
  now: number
): Promise<Answer> {
  const time = showTimeAt(stock.guide.show, now);
  const thread = threadOf(question);
  const shown: string[][] = [];
  let earlier: Enquiry | undefined;
  let reply: Answer = { text: "", citedIds: [] };

  for (const [at, message] of thread.entries()) {
    const request = await readRequest(stock, listen, message, at > 0);
    const { sentence } = request;
    const limit = limitOf(thread.slice(0, at + 1));
    const day = readDay(sentence.text, time) ?? earlier?.day;
    const theme = themeOf(request, earlier, { limit, day });
    let places = placesNamed(request);
    if (
      places.length === 0 &&
      earlier &&
      !/\b(?:anywhere|elsewhere|(?:who|where) else)\b/.test(sentence.text)
    ) {
      places = [...earlier.venues, ...earlier.vendors];
    }
    if (
      places.length === 0 &&
      at === thread.length - 1 &&
      ABOUT_A_PLACE.includes(theme) &&
      theme !== earlier?.theme &&
      POINTS_AT_A_PLACE.test(sentence.text)
    ) {
      places = placeInMind(stock, question);
    }
    earlier = {
      ...request,
      stock,
      time,
      limit,
      day,
      theme,
      wish: earlier ? mergeWishes(earlier.wish, request.wish) : request.wish,
      strangers: request.strangers.length > 0 ? request.strangers : (earlier?.strangers ?? []),
      venues: places.filter(isVenue),
      vendors: places.filter(isVendor),
      shown: [...shown],
    };
    reply = answer(earlier);
    shown.push(reply.citedIds);
  }
  return { text: reply.text, citedIds: groundIds(stock.guide, question, reply.citedIds) };
}
