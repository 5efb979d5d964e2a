import { kindsFor, singular } from "@antique-show/types";

import { ANY_GIFT, GIFTS, type Need, PERSONAL_GIFTS } from "../meaning/needs.ts";
import { type Listen, nearestNeed, nearestTopic } from "../meaning/senses.ts";
import type { Topic } from "../meaning/topics.ts";
import { itemsWith, type Stock } from "../stock/stock.ts";
import { wordFacet } from "./facets.ts";
import { readWish } from "./read-wish.ts";
import { readSentence, type Sentence } from "./sentence.ts";
import { subjectOf, type Wish } from "./wish.ts";

/** "shopping" has a wish, "missing" names what the show lacks, and "unclear" says nothing by itself. */
export type Theme = Exclude<Topic, "browse"> | "shopping" | "missing" | "booth" | "unclear";

export interface Request {
  theme: Theme;
  sentence: Sentence;
  wish: Wish;
  /** Words that the guide does not know. */
  strangers: string[];
}

/** Cosines from the sentence model. */
const LIKELY = 0.36;
const SURE = 0.52;

const KEYWORDS: [Theme, RegExp][] = [
  ["booth", /\b(?:booth|stall) (?:number )?(?:[a-z]{1,2} ?)?\d/],
  [
    "restroom",
    /\b(?:restroom|toilet|loo|washroom|wc|lavatory|porta ?pott\w+|(?<!my |our )bathroom)\b/,
  ],
  ["atm", /\b(?:atm|cashpoint|cash machine|(?:get|withdraw|need|out of)(?: some| more)? cash)\b/],
  [
    "lodging",
    /\b(?:hotel|motel|inn|lodging|accommodation|airbnb|bnb|b b|guesthouse|campground|campsite|camping|camp|rv|overnight|stay(?! open)|for the night)\b/,
  ],
  ["parking", /\b(?:parking|park|parked)\b/],
  [
    "admission",
    /\b(?:admission|ticket|entry|entrance|fee|free|get in|get into|to enter|cover charge)\b(?<!gluten free)/,
  ],
  [
    "dining",
    /\b(?:eat|food|hungry|thirsty|lunch|dinner|supper|breakfast|brunch|restaurant|cafe|coffee|snack|bbq|barbecue|taco|beer|dining(?! room)|dine|ice cream)\b/,
  ],
  [
    "hours",
    /\b(?:open|opening|close(?! to| by)|closed|closing|shut|hour(?<!(?:\d|an|few|have|couple of) hour)|date|what time|what day|when)\b/,
  ],
];
/** These borrow the name of a piece. */
const IDIOMS: [Theme, RegExp][] = [
  [
    "lodging",
    /\bbed (?:and |n )?breakfast\b|\bbed for (?:the night|tonight)\b|\b(?:rent|book) a cabin\b/,
  ],
  [
    "dining",
    /\b(?:book|reserve) a table\b|\b(?:cup|mug|glass|bottle) of\b(?! the)|\bbeer garden\b/,
  ],
  [
    "unrelated",
    /^(?:(?:can|could|will) you |please )*(?:write|draw|sing|compose|translate|calculate|ignore|pretend)\b/,
  ],
  [
    "thanks",
    /^(?:(?:ok|okay|great|perfect|awesome|cool|many|thank|thx|ty|cheer|you|so|very|much|a|lot|bye|goodbye|that|helpful|,) ?)+$/,
  ],
  ["overview", /\bmap of the (?:show|ground|venue|fair)/],
];

const SHOPS =
  /\b(?:want|need|looking|look for|find|buy|sell|selling|sale|show me|any|got|have|ha|cost|price|how much|cheap\w*|recommend|after|where)\b/;
const ASKS_FOR_USE =
  /\b(?:something|somewhere|anything|place|way|thing|piece|idea|what)\b.*\b(?:to|for|that|on|in)\b|\b(?:decorat|furnish|redo|brighten)|\b(?:my|our)\b/;
const ASKS_FOR_A_THING = /\b(?:something|anything|thing|piece|idea|my|our|store|keep|put|serve)\b/;
const NARROWS = /^(?:\w+ ){0,3}(?:with|in)\b/;
const ASKS_HOW =
  /^(?:how (?:do|can|to|should) (?!(?:i |we )?(?:get|find|buy))|what (?:is|are) (?:my|the (?:history|difference))|what doe .* mean|why|who (?:invented|made|wa))|\bmy\b.*\bworth\b/;
const GIFT =
  /\b(?:gift|present|birthday|anniversary|christma|souvenir|housewarming|(?:mother|father|valentine) day)\b/;

const match = (rules: [Theme, RegExp][], text: string) =>
  rules.find(([, rule]) => rule.test(text))?.[0];

function forNeed(wish: Wish, { purpose, kinds }: Need): Wish {
  return { ...wish, purpose, subjects: kinds.map((kind) => subjectOf(kind, kindsFor(kind))) };
}

function withWords(stock: Stock, request: Request, runs: string[][]): Request {
  const facets = [...request.wish.facets, ...runs.map((run) => wordFacet(stock, run))];
  return { ...request, wish: { ...request.wish, facets } };
}

/** A gift follows the person's interests, then what she is said to like, and else the occasion. */
async function chooseGift(request: Request, listen: Listen): Promise<Wish> {
  const { wish, sentence } = request;
  const interest = /\b(?:love|like|enjoy|into|collect|who|keen)\b (.+)/.exec(sentence.text)?.[1];
  const need = interest ? nearestNeed(await listen(`someone who loves ${interest}`)) : undefined;
  if (need && need.score >= SURE && request.strangers.length > 0) {
    return forNeed(wish, need.sense);
  }
  return forNeed(wish, GIFTS.find(([words]) => words.test(sentence.text))?.[1] ?? ANY_GIFT);
}

/** Decides what a message is about: by its words where they are plain, and else by its meaning. */
export async function readRequest(
  stock: Stock,
  listen: Listen,
  message: string,
  isFollowUp: boolean
): Promise<Request> {
  const sentence = await readSentence(stock, listen, message);
  const { text, impression } = sentence;
  const { wish, strangers } = readWish(stock, sentence);
  const request: Request = {
    theme: "shopping",
    sentence,
    wish,
    strangers: strangers.map((run) => run.join(" ")),
  };
  const about = (theme: Theme | "browse") => (theme === "browse" ? request : { ...request, theme });
  const need = nearestNeed(impression);
  const topic = nearestTopic(impression);
  const idiom = match(IDIOMS, text);
  if (idiom) {
    return about(idiom);
  }
  if (
    ASKS_HOW.test(text) &&
    (wish.subjects.length > 0 ||
      wish.facets.length > 0 ||
      wish.hints.length > strangers.flat().length)
  ) {
    return about("advice");
  }
  if (wish.subjects.length > 0) {
    const isAside =
      ["practical", "unrelated", "advice"].includes(topic.sense) &&
      strangers.length > 0 &&
      topic.score > need.score;
    return isAside && topic.score >= (SHOPS.test(text) ? SURE : LIKELY)
      ? about(topic.sense)
      : request;
  }

  if (isFollowUp && NARROWS.test(text) && strangers.length > 0 && !match(KEYWORDS, text)) {
    return withWords(stock, request, strangers);
  }
  const isForSomeone =
    /\b(?:for|get|buy) (?:my|a|an|our|her|him|mom|mum|dad)\b/.test(text) &&
    PERSONAL_GIFTS.some(([who]) => who.test(text));
  if (GIFT.test(text) || (isForSomeone && need.score < SURE && !match(KEYWORDS, text))) {
    return { ...request, wish: await chooseGift(request, listen) };
  }
  const isNeed =
    need.score > topic.score && need.score >= (ASKS_FOR_USE.test(text) ? LIKELY : SURE);
  const keyword = match(KEYWORDS, text);
  if (keyword && !(isNeed && need.score >= SURE && ASKS_FOR_A_THING.test(text))) {
    return about(keyword);
  }
  const listed = strangers.filter((run) => itemsWith(stock, run.map(singular)).size > 0);
  if (
    listed.length > 0 &&
    listed.length === strangers.length &&
    !(isNeed && ASKS_FOR_USE.test(text)) &&
    topic.score < SURE
  ) {
    return withWords(stock, request, listed);
  }
  if (
    isNeed &&
    (strangers.length > 0 || wish.facets.length < wish.hints.length || need.score >= SURE)
  ) {
    return { ...request, wish: forNeed(wish, need.sense) };
  }
  if (strangers.length === 0 && wish.facets.length + wish.unwanted.length > 0) {
    return request;
  }
  const asksToBuy =
    /\b(?:sell|selling|sale|buy|looking for|do you have|got any|antique|vintage)\b/.test(text);
  if (
    topic.score >=
    (asksToBuy || strangers.length === 0 || sentence.named.length > 0 ? SURE : LIKELY)
  ) {
    return about(topic.sense);
  }
  if (strangers.length === 0) {
    return about("unclear");
  }
  if (
    wish.facets.length > 0 &&
    !text.includes(`${singular(strangers.at(-1)?.join(" ") ?? "")} ,`)
  ) {
    return request;
  }
  return about(SHOPS.test(text) || sentence.words.length <= 4 ? "missing" : "unrelated");
}
