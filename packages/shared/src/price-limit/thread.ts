import { findPhrases, foldWords, type Question } from "@antique-show/types";

import { type PriceLimit, readPriceLimit } from "./price-limit.ts";

const wordSet = (words: string) => new Set(foldWords(words));

const CARRIES_ON =
  /^(?:(?:ok|okay|thank|hmm|no|actually) )*(?:and|or|also|(?:what|how) about|same|not|(?:he|she|they) (?:doesnt|dont|already|hate|never))\b|\b(?:instead|as well|same (?:budget|price|limit))\b|\btoo$/;
const ABOUT_THE_VISIT = wordSet(
  "eat food lunch dinner breakfast restaurant stay hotel sleep open close hours admission tickets parking restroom toilet bathroom atm"
);
const NARROWS =
  /^(?:(?:got |are there )?any(?:thing)? |something |maybe |only )?(?:in|with|without|from|at)\b/;
const STARTS_AFRESH = /\b(?:gift|present|(?:at|in) the (?:whole )?show)\b/;
const POINTS_BACK = wordSet(
  "it one ones they them those these else other others another similar cheaper cheapest pricier dearer bigger smaller expensive"
);
const SAYS_NOTHING_NEW = wordSet(
  `a an the any anything some something in of with made from but not no only just or and to for at is are there ive
  do does you have got i id im we me my can could would like want prefer rather show see find try make let lets that this what which how much
  more less best better nicer nicest bit little maybe perhaps please ok okay actually hmm well then now too still go up raise
  colour color style price today options choices ideas who where sells`
);

/** "My budget is 200" is said for the sake of the question that comes next. */
function onlyStatesBudget(message: string): boolean {
  const { limit, rest } = readPriceLimit(message);
  return (
    limit !== undefined &&
    /budget|spend|have|got/i.test(message) &&
    foldWords(rest).every((word) => SAYS_NOTHING_NEW.has(word))
  );
}

/** Whether a message leans on the one before it, as "cheaper?" and "what about lamps?" do. */
function isFollowUp(message: string, previous: string): boolean {
  const words = foldWords(readPriceLimit(message).rest);
  const phrases = findPhrases(words);
  const namesPiece = phrases.some(({ term }) => term.category);
  if (!namesPiece && words.some((word) => ABOUT_THE_VISIT.has(word))) {
    return false;
  }
  const isKnown = (word: string, at: number) =>
    SAYS_NOTHING_NEW.has(word) || phrases.some(({ start, end }) => start <= at && at < end);
  const text = words.join(" ");
  const leansBack =
    NARROWS.test(text) || words.some((word) => POINTS_BACK.has(word)) || words.every(isKnown);
  return (
    CARRIES_ON.test(text) ||
    onlyStatesBudget(previous) ||
    (leansBack && !namesPiece && !STARTS_AFRESH.test(text))
  );
}

/** The visitor's messages on the present subject, oldest first, ending with the new one. */
export function threadOf({ message, turns }: Question): string[] {
  const asked = [...turns.filter(({ role }) => role === "user").map(({ text }) => text), message];
  let start = asked.length - 1;
  while (start > 0 && isFollowUp(asked[start] ?? "", asked[start - 1] ?? "")) {
    start--;
  }
  return asked.slice(start);
}

/** The latest limit that a thread states. */
export function limitOf(thread: readonly string[]): PriceLimit {
  return thread.reduce<PriceLimit>((limit, text) => readPriceLimit(text).limit ?? limit, {});
}
