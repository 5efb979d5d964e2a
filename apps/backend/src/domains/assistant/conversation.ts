import { showTimeAt } from "@antique-show/shared/hours";
import { groundIds, limitOf, threadOf } from "@antique-show/shared/price-limit";
import type { Answer, Question, Turn } from "@antique-show/types";

import { answer } from "./answers/answer.ts";
import type { Enquiry } from "./answers/enquiry.ts";
import type { Listen } from "./meaning/senses.ts";
import type { Theme } from "./reading/keywords.ts";
import { readDay } from "./reading/read-day.ts";
import { readForm } from "./reading/read-form.ts";
import { readRequest, type Request } from "./reading/read-request.ts";
import { findNames } from "./reading/sentence.ts";
import { mergeWishes } from "./reading/wish.ts";
import { asAsked, isVendor, isVenue, type Place } from "./stock/name-index.ts";
import type { Stock } from "./stock/stock.ts";

const ABOUT_A_PLACE: Theme[] = ["hours", "admission", "dining", "lodging", "restroom", "atm"];
const POINTS_AT_A_PLACE = /\b(?:it|they|their|them|that (?:place|venue|one))\b|\bthere ,/;
const LEAVES_THE_PLACE =
  /\b(?:anywhere|elsewhere|(?:who|where) else|the show|venue|everything|what open)\b/;
const ASKS_FOR_ANYTHING =
  /\b(?:cheap\w*|expensive|priciest|bargain|buy|piece|item|something|anything)\b/;
const SMALL_TALK: Theme[] = ["unclear", "greeting"];

type Facts = Pick<Enquiry, "stock" | "time" | "limit" | "shown">;

/** A shortened name means the likeliest venue, or else any of the dealers that it fits. */
function placesNamed({ sentence }: Request): Place[] {
  return sentence.named.flatMap<Place>((places) =>
    places[0] && isVenue(places[0]) ? [places[0]] : places.filter(isVendor)
  );
}

/** The place that the visitor has just named or, for "when do they open?", just been told of. */
function placeInMind(stock: Stock, { sentence }: Request, lastTurns: Turn[]): Place[] {
  const turns = lastTurns.filter(
    ({ role }) => role === "user" || POINTS_AT_A_PLACE.test(sentence.text)
  );
  const [named] = turns.flatMap(({ text }) => findNames(stock, asAsked(text)));
  return named?.places.slice(0, 1) ?? [];
}

/** A message that says little takes its theme from the one before, or from its day or its limit. */
function themeOf(
  { theme, sentence, wish }: Request,
  earlier: Enquiry | undefined,
  { limit, time }: Facts
): Theme {
  const isEmptyWish =
    theme === "shopping" && wish.subjects.length + wish.facets.length + wish.unwanted.length === 0;
  if (!isEmptyWish && !SMALL_TALK.includes(theme)) {
    return theme;
  }
  if (earlier && !SMALL_TALK.includes(earlier.theme)) {
    return earlier.theme;
  }
  if ((limit.max ?? limit.min) !== undefined || ASKS_FOR_ANYTHING.test(sentence.text)) {
    return "shopping";
  }
  if (theme === "unclear" && readDay(sentence.text, time)) {
    return "hours";
  }
  return sentence.named.length > 0 ? "unclear" : theme;
}

function enquire(
  request: Request,
  earlier: Enquiry | undefined,
  facts: Facts,
  lastTurns: Turn[]
): Enquiry {
  const {
    sentence: { text },
    wish,
    strangers,
  } = request;
  const theme = themeOf(request, earlier, facts);
  const inherited = () => {
    const places = [...(earlier?.venues ?? []), ...(earlier?.vendors ?? [])];
    const isNewMatter = ABOUT_A_PLACE.includes(theme) && theme !== earlier?.theme;
    return places.length === 0 && isNewMatter
      ? placeInMind(facts.stock, request, lastTurns)
      : places;
  };
  const named = placesNamed(request);
  const places = named.length > 0 || LEAVES_THE_PLACE.test(text) ? named : inherited();
  const changesWish = wish.subjects.length + wish.facets.length > 0;
  const asksForMore = earlier?.form === "sellers" && /\b(?:else|other|more ,)/.test(text);
  return {
    ...request,
    ...facts,
    theme,
    wish: earlier ? mergeWishes(earlier.wish, wish) : wish,
    strangers: strangers.length > 0 ? strangers : (earlier?.strangers ?? []),
    form: readForm(text) ?? (changesWish || asksForMore ? earlier?.form : undefined),
    day: readDay(text, facts.time) ?? earlier?.day,
    venues: places.filter(isVenue),
    vendors: places.filter(isVendor),
  };
}

/**
 * The server keeps no chats. Answers depend only on the messages and the catalogue, so it replays
 * the thread to learn what a follow-up refers to.
 */
export async function converse(
  stock: Stock,
  listen: Listen,
  question: Question,
  now: number
): Promise<Answer> {
  const time = showTimeAt(stock.guide.show, now);
  const thread = threadOf(question);
  const replies: Answer[] = [];
  let enquiry: Enquiry | undefined;

  for (const [at, message] of thread.entries()) {
    const request = await readRequest(stock, listen, message, at > 0);
    const limit = limitOf(thread.slice(0, at + 1));
    const shown = replies.map(({ citedIds }) => citedIds);
    const lastTurns = at === thread.length - 1 ? question.turns.slice(-2) : [];
    enquiry = enquire(request, enquiry, { stock, time, limit, shown }, lastTurns);
    replies.push(answer(enquiry));
  }
  const { text = "", citedIds = [] } = replies.at(-1) ?? {};
  return { text, citedIds: groundIds(stock.guide, question, citedIds) };
}
