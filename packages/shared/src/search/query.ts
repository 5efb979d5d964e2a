import { findPhrases, kindsFor, singular, splitWords, type Term } from "@antique-show/types";

import { BOOTH_TAG, boothCode } from "./booths.ts";
import type { Lexicon, Postings } from "./lexicon.ts";
import { nearestSpellings } from "./spelling.ts";

interface Way {
  postings: Postings;
  closeness: number;
}

/** One word of a query, as the lists of records that would satisfy it. */
export interface Clause {
  ways: Way[];
  /** An optional word only lifts the records that have it. */
  optional: boolean;
}

const MAX_WORDS = 10;
const CLOSENESS = { exact: 6, meaning: 4, prefix: 3, typo: 3 };
/** A shorter start could mean too many things to follow through the vocabulary. */
const SHORTEST_MEANINGFUL_PREFIX = 4;
const OPTIONAL_WORDS = new Set("a an and the of for in with at by antique vintage".split(" "));
const BOOTH_WORDS = new Set(["booth", "stall"]);

const isUsed = (lexicon: Lexicon, word: string) => Boolean(lexicon.words.get(word)?.length);

/** Writes booths as the index does: "B-07" is "b7". */
function joinBoothCodes(lexicon: Lexicon, typed: readonly string[]): string[] {
  const words: string[] = [];
  for (const word of typed) {
    const pair = `${words.at(-1) ?? ""} ${word}`;
    const isCode =
      /^[b-z] \d+$/.test(pair) ||
      (/^(?:[a-z]{1,2} \d+|\d+ [a-z])$/.test(pair) && isUsed(lexicon, boothCode(pair)));
    if (isCode) {
      words.splice(-1, 1, boothCode(pair));
    } else {
      words.push(/\d/.test(word) ? boothCode(word) : word);
    }
  }
  return words;
}

function tagsMeant(lexicon: Lexicon, term: Term, phrase: string): string[] {
  if (term.kind) {
    return kindsFor(term.kind);
  }
  const tag = term.category ?? term.style ?? term.colour;
  // Pine will not do for "oak", but any wood will do for "wooden".
  const isWholeMaterial = phrase.startsWith(term.material ?? "") || !isUsed(lexicon, phrase);
  return [tag ?? (isWholeMaterial ? term.material : undefined)].filter((one) => one !== undefined);
}

/** For each word, the ways to satisfy it through the vocabulary phrase that it is part of. */
function waysByMeaning(lexicon: Lexicon, words: readonly string[], closeness: number): Way[][] {
  const ways = words.map((): Way[] => []);
  for (const { term, start, end } of findPhrases(words)) {
    const tags = tagsMeant(lexicon, term, words.slice(start, end).join(" "));
    ways.fill(
      tags.map((tag) => ({ postings: lexicon.tags.get(tag) ?? [], closeness })),
      start,
      end
    );
  }
  return ways;
}

function waysBySpelling(lexicon: Lexicon, typed: string, isLast: boolean): Way[] {
  const word = singular(typed);
  const exact = lexicon.words.get(word);
  const ways = exact ? [{ postings: exact, closeness: CLOSENESS.exact }] : [];
  const add = (other: string, closeness: number) => {
    ways.push({ postings: lexicon.words.get(other) ?? [], closeness });
    if (typed.length >= SHORTEST_MEANINGFUL_PREFIX && !exact) {
      ways.push(...waysByMeaning(lexicon, [other], closeness).flat());
    }
  };
  if (isLast || !exact) {
    for (const longer of lexicon.words.atPrefix(typed).keys()) {
      if (longer !== word) {
        add(longer, CLOSENESS.prefix);
      }
    }
  }
  if (ways.length === 0) {
    for (const near of nearestSpellings(lexicon.words, word)) {
      add(near, CLOSENESS.typo);
    }
  }
  return ways;
}

export function readQuery(lexicon: Lexicon, text: string): Clause[] {
  const typed = joinBoothCodes(lexicon, splitWords(text).slice(0, MAX_WORDS));
  const meanings = waysByMeaning(lexicon, typed.map(singular), CLOSENESS.meaning);
  const hasSubject = typed.some((word) => !OPTIONAL_WORDS.has(singular(word)));
  const clauses = typed.map((word, at) => {
    const isLast = at === typed.length - 1;
    const ways = [...waysBySpelling(lexicon, word, isLast), ...(meanings[at] ?? [])];
    if (BOOTH_WORDS.has(word)) {
      ways.push({ postings: lexicon.tags.get(BOOTH_TAG) ?? [], closeness: CLOSENESS.meaning });
    }
    return { ways, optional: hasSubject && OPTIONAL_WORDS.has(singular(word)) };
  });
  // Being the thing counts on top of naming it, so that tables come before table lamps.
  const lifts = [...new Set(meanings)].filter((ways) => ways.length > 0);
  return [...clauses, ...lifts.map((ways) => ({ ways, optional: true }))];
}
