import { singular } from "@antique-show/types";

import { DRESSING_UP, type Need } from "../meaning/needs.ts";
import {
  CERTAIN,
  LIKELY,
  type Listen,
  nearestNeed,
  nearestTopic,
  POSSIBLE,
  type Scored,
  SURE,
} from "../meaning/senses.ts";
import type { Topic } from "../meaning/topics.ts";
import { itemsWith, type Stock } from "../stock/stock.ts";
import { wordFacet } from "./facets.ts";
import { type Theme, themeByIdiom, themeByKeyword } from "./keywords.ts";
import { chooseGift, isForSomeone, speaksOfGift } from "./read-gift.ts";
import { readWish, type WishReading } from "./read-wish.ts";
import { readSentence, type Sentence } from "./sentence.ts";
import { kindSubject, type Wish } from "./wish.ts";

export interface Request extends WishReading {
  theme: Theme;
  sentence: Sentence;
}

interface Evidence extends WishReading, Sentence {
  stock: Stock;
  listen: Listen;
  isFollowUp: boolean;
  need: Scored<Need>;
  topic: Scored<Topic>;
  keyword: Theme | undefined;
}

/** A theme, or a wish to shop with. Undefined leaves it to the next reader. */
type Verdict = Theme | Wish | undefined;

const SHOPS =
  /\b(?:want|need|looking|look for|find|buy|sell|selling|sale|show me|any|got|have|cost|price|how much|cheap\w*|recommend|after|where|collect|love|into)\b/;
const NAMES_A_THING =
  /\b(?:sell|selling|sale|buy|looking for|do you have|got any|antique|vintage)\b/;
const ASKS_FOR_USE =
  /\b(?:something|somewhere|anything|place|way|thing|piece|idea|what)\b.*\b(?:to|for|that|on|in)\b|\b(?:decorat|furnish|redo|brighten)|\b(?:my|our)\b/;
const ASKS_FOR_A_THING = /\b(?:something|anything|thing|piece|idea|my|our|store|keep|put|serve)\b/;
const WANTS_SOMETHING = /\b(?:something|what (?:can|could) i (?:wear|put|get|use))\b/;
const ASKS_HOW =
  /^(?:how (?:do|can|to|should) (?!(?:i |we )?(?:get|find|buy))|what (?:is|are) (?:my|the (?:history|difference))|what doe .* mean|why|who (?:invented|made|wa))|\bmy\b.*\bworth\b/;
const GOES_OUT =
  /\b(?:for|wear to) (?:\w+ ){0,3}(?:party|wedding|gala|prom|ball|new year|night out|date night)\b/;
const HOSTS = /\b(?:serv|decorat|host|table|centrepiece|centerpiece)/;
const NARROWS = /^(?:\w+ ){0,3}(?:with|in)\b/;
const OTHER_MATTERS: Topic[] = ["practical", "unrelated", "advice"];

function forNeed(wish: Wish, { purpose, kinds }: Need): Wish {
  return { ...wish, purpose, subjects: kinds.map(kindSubject) };
}

function withStrangers({ stock, wish, strangers }: Evidence): Wish {
  return { ...wish, facets: [...wish.facets, ...strangers.map((run) => wordFacet(stock, run))] };
}

const verdictOf = ({ topic, wish }: Evidence): Verdict =>
  topic.sense === "browse" ? wish : topic.sense;

/** "Any vinyl records?" is near the need to hold records, so a bare name has to be much nearer. */
function isNeed({ text, need, topic }: Evidence): boolean {
  const forName = NAMES_A_THING.test(text) ? CERTAIN : SURE;
  const rival =
    WANTS_SOMETHING.test(text) && OTHER_MATTERS.includes(topic.sense) && topic.score < CERTAIN
      ? 0
      : topic.score;
  return need.score > rival && need.score >= (ASKS_FOR_USE.test(text) ? LIKELY : forName);
}

function asAdvice({ text, wish }: Evidence): Verdict {
  return ASKS_HOW.test(text) && wish.subjects.length + wish.facets.length > 0
    ? "advice"
    : undefined;
}

/** A piece's name settles it, unless the rest is plainly about something else: "do they ship tables?" */
function asNamedPiece(evidence: Evidence): Verdict {
  const { text, wish, strangers, need, topic } = evidence;
  if (wish.subjects.length === 0) {
    return undefined;
  }
  const mayBeAside =
    OTHER_MATTERS.includes(topic.sense) && strangers.length > 0 && topic.score > need.score;
  return mayBeAside && topic.score >= (SHOPS.test(text) ? SURE : POSSIBLE)
    ? verdictOf(evidence)
    : wish;
}

function asOccasion({ text, wish, keyword }: Evidence): Verdict {
  return GOES_OUT.test(text) && !HOSTS.test(text) && keyword !== "dining"
    ? forNeed(wish, DRESSING_UP)
    : undefined;
}

function asNarrowing(evidence: Evidence): Verdict {
  const { isFollowUp, text, strangers, keyword } = evidence;
  return isFollowUp && NARROWS.test(text) && strangers.length > 0 && !keyword
    ? withStrangers(evidence)
    : undefined;
}

async function asGift({ text, wish, need, keyword, listen }: Evidence): Promise<Verdict> {
  const isGift = speaksOfGift(text) || (isForSomeone(text) && need.score < SURE && !keyword);
  return isGift ? forNeed(wish, await chooseGift(text, listen)) : undefined;
}

/** "Coffee" is a place to eat, but "something to serve coffee in" is not. */
function byKeyword(evidence: Evidence): Verdict {
  const { text, need, keyword } = evidence;
  return isNeed(evidence) && need.score >= SURE && ASKS_FOR_A_THING.test(text)
    ? undefined
    : keyword;
}

function asCatalogueWords(evidence: Evidence): Verdict {
  const { stock, text, strangers, topic } = evidence;
  const areListed =
    strangers.length > 0 && strangers.every((run) => itemsWith(stock, run.map(singular)).size > 0);
  const isOtherwise = topic.score >= SURE || (isNeed(evidence) && ASKS_FOR_USE.test(text));
  return areListed && !isOtherwise ? withStrangers(evidence) : undefined;
}

/** With nothing else to go on, a name is a question about that place. */
function asPlace({ named, strangers, wish, topic }: Evidence): Verdict {
  const isBare = strangers.length + wish.facets.length + wish.hints.length === 0;
  return named.length > 0 && isBare && !["hours", "admission"].includes(topic.sense)
    ? "unclear"
    : undefined;
}

function asNeed(evidence: Evidence): Verdict {
  const { wish, strangers, need, isFollowUp } = evidence;
  const isOnlyALook =
    strangers.length === 0 && wish.facets.length > 0 && (isFollowUp || need.score < CERTAIN);
  return isNeed(evidence) && !isOnlyALook ? forNeed(wish, need.sense) : undefined;
}

function asLook({ wish, strangers }: Evidence): Verdict {
  return strangers.length === 0 && wish.facets.length + wish.unwanted.length > 0 ? wish : undefined;
}

function byMeaning(evidence: Evidence): Verdict {
  const { text, wish, strangers, named, topic } = evidence;
  const hasOtherLeads =
    NAMES_A_THING.test(text) ||
    strangers.length === 0 ||
    named.length > 0 ||
    wish.facets.length > 0;
  return topic.score >= (hasOtherLeads ? SURE : POSSIBLE) ? verdictOf(evidence) : undefined;
}

function asLastResort({ text, words, wish, strangers }: Evidence): Theme | Wish {
  const asksForUse =
    /\b(?:something|somewhere|anything|thing|idea|wear)\b.*\b(?:to|for|that)\b/.test(text);
  // "Red tractor" ends in the thing itself, but "decorating a farmhouse" in its look.
  const endsInStranger = text.includes(`${singular(strangers.at(-1)?.at(-1) ?? "")} ,`);
  if (wish.facets.length > 0 && (asksForUse || !endsInStranger)) {
    return wish;
  }
  if (strangers.length === 0 || asksForUse) {
    return "unclear";
  }
  return SHOPS.test(text) || (words.length <= 5 && !/^(?:who|what|how|why)/.test(text))
    ? "missing"
    : "unrelated";
}

/** From the plainest evidence to the vaguest: words come before the model's sense of them. */
const READERS: ((evidence: Evidence) => Verdict | Promise<Verdict>)[] = [
  ({ text }) => themeByIdiom(text),
  asAdvice,
  asNamedPiece,
  asNarrowing,
  asGift,
  asOccasion,
  byKeyword,
  asCatalogueWords,
  asPlace,
  asNeed,
  asLook,
  byMeaning,
];

export async function readRequest(
  stock: Stock,
  listen: Listen,
  message: string,
  isFollowUp: boolean
): Promise<Request> {
  const sentence = await readSentence(stock, listen, message);
  const reading = readWish(stock, sentence);
  const evidence: Evidence = {
    ...sentence,
    ...reading,
    stock,
    listen,
    isFollowUp,
    need: nearestNeed(sentence.impression),
    topic: nearestTopic(sentence.impression),
    keyword: themeByKeyword(sentence.text),
  };
  let verdict: Verdict;
  for (const read of READERS) {
    verdict ??= await read(evidence);
  }
  verdict ??= asLastResort(evidence);
  return typeof verdict === "string"
    ? { ...reading, sentence, theme: verdict }
    : { ...reading, sentence, theme: "shopping", wish: verdict };
}
