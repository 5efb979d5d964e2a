import { readPriceLimit } from "@antique-show/shared/price-limit";
import { nearestSpellings } from "@antique-show/shared/search";
import { findPhrases, MAX_MESSAGE_LENGTH, singular, splitWords } from "@antique-show/types";
import SearchableMap from "minisearch/SearchableMap";

import type { Impression, Listen } from "../meaning/senses.ts";
import type { NameMatch, Place } from "../stock/name-index.ts";
import { itemsWith, type Stock } from "../stock/stock.ts";
import { EVERYDAY_WORDS, SETTINGS, wordSet } from "./everyday-words.ts";

/** A message with its price limit and names lifted out, and its slips mended. */
export interface Sentence {
  /** In lower case. A comma stands for each break, and `NAME` for each name. */
  typed: string[];
  /** The same words without plurals. */
  words: string[];
  /** `words`, joined, for patterns to test. */
  text: string;
  /** For each name, the places it could mean. */
  named: Place[][];
  impression: Impression;
}

export const NAME = "@";

const LEADS_TO_NAME = wordSet("at near about to from by in for is does are around");
const QUESTION_WORDS = new SearchableMap<true>();
for (const word of wordSet(
  "restaurant breakfast dinner lunch coffee hotel accommodation admission ticket restroom bathroom toilet parking tomorrow cheaper cheapest expensive furniture vendor dealer hours open close something where antique vintage"
)) {
  QUESTION_WORDS.set(word, true);
}

function respell(stock: Stock, typed: string): string {
  const word = singular(typed);
  if (EVERYDAY_WORDS.has(word) || stock.names.words.has(word)) {
    return typed;
  }
  const guesses = stock.index.respell(word);
  if (guesses[0] === word) {
    return typed;
  }
  const likely = [
    ...nearestSpellings(QUESTION_WORDS, word),
    ...guesses.filter((guess) => findPhrases([guess]).length > 0),
    ...guesses,
    ...nearestSpellings(stock.names.words, word),
  ];
  // People seldom slip on the first letter.
  return likely.find((guess) => guess.startsWith(word.charAt(0))) ?? typed;
}

/** "Silver Spur" is a name, but "French country" or "lucky" only where a name is expected. */
function isMeantAsName(stock: Stock, words: string[], { start, end, isWhole }: NameMatch): boolean {
  const own = words.slice(start, end);
  const phrases = findPhrases(own);
  const hasOwnWord = own.some(
    (word, at) =>
      !EVERYDAY_WORDS.has(word) && !phrases.some((one) => one.start <= at && at < one.end)
  );
  const lead = words[words[start - 1] === "the" ? start - 2 : start - 1] ?? "";
  const isExpected =
    LEADS_TO_NAME.has(lead) || /^(?:hour|open|close|admission)$/.test(words[end] ?? "");
  const namesPieces = () => itemsWith(stock, own).size > 0;
  if (own.length === 1) {
    // "For the porch" is not short for Porch Swing Supper Club.
    const isShortened = isExpected && !own.some((word) => SETTINGS.has(word));
    return hasOwnWord && (isWhole || isShortened) && !namesPieces();
  }
  if (hasOwnWord) {
    return isWhole || isExpected || !namesPieces();
  }
  return isWhole && (/^(?:at|does|doe)$/.test(lead) || !namesPieces());
}

/** The names in a text, without overlaps, in order. */
export function findNames(stock: Stock, words: string[]): NameMatch[] {
  const kept: NameMatch[] = [];
  const longestFirst = stock.names.find(words).sort((a, b) => b.end - b.start - (a.end - a.start));
  for (const match of longestFirst) {
    const overlaps = kept.some(({ start, end }) => match.start < end && start < match.end);
    // One word that starts many names, as "lucky" does, names none of them.
    const isVague = match.end - match.start === 1 && match.places.length > 2;
    if (!overlaps && !isVague && isMeantAsName(stock, words, match)) {
      kept.push(match);
    }
  }
  return kept.sort((a, b) => a.start - b.start);
}

export async function readSentence(
  stock: Stock,
  listen: Listen,
  message: string
): Promise<Sentence> {
  const { rest } = readPriceLimit(message.slice(0, MAX_MESSAGE_LENGTH));
  const impression = await listen(rest);
  const typed = rest
    .split(/[,;!?()]|\.(?!\d)| - /)
    .flatMap((clause) => [...splitWords(clause), ","])
    .map((word) => (impression.rareWords.includes(word) ? respell(stock, word) : word));
  const names = findNames(stock, typed.map(singular));
  for (const { start, end } of names.toReversed()) {
    typed.splice(start, end - start, NAME);
  }
  const words = typed.map(singular);
  return {
    typed,
    words,
    text: words.join(" "),
    named: names.map(({ places }) => places),
    // The words of a name would sway the model: a dealer called "… Jewellery" is no wish for any.
    impression:
      names.length > 0 ? await listen(typed.join(" ").replaceAll(NAME, "there")) : impression,
  };
}
