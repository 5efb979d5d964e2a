import { perGuide } from "../guide/index.ts";
import { type Lexicon, readLexicon, type SearchHit } from "./lexicon.ts";
import { type Clause, readQuery } from "./query.ts";
import { nearestSpellings } from "./spelling.ts";

export type { SearchHit };

/** Short enough to fit between two frames. */
const SLICE_MS = 8;

export interface SearchIndex {
  /** Vendors and pieces that have every word of the text, best first. */
  search: (text: string) => SearchHit[];
  /** The vendors and pieces that have exactly this folded word. */
  withWord: (word: string) => SearchHit[];
  /** A folded word itself if the show or the vocabulary has it, or else what it may be a slip for. */
  respell: (word: string) => string[];
}

/** Runs a generator to its end, and lets timers, touches and requests through between slices. */
export async function runInSlices<Result>(steps: Iterator<unknown, Result>): Promise<Result> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume));
    const until = Date.now() + SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) {
        return step.value;
      }
    } while (Date.now() < until);
  }
}

function rank(records: readonly SearchHit[], clauses: readonly Clause[]): SearchHit[] {
  const totals = new Uint16Array(records.length);
  const required = clauses.filter(({ optional }) => !optional);
  let found: number[] | undefined;

  for (const clause of [...required, ...clauses.filter(({ optional }) => optional)]) {
    const best = new Uint8Array(records.length);
    for (const { postings, closeness } of clause.ways) {
      for (let at = 0; at < postings.length; at += 2) {
        const record = postings[at] ?? 0;
        const score = (postings[at + 1] ?? 0) * closeness;
        if (score > (best[record] ?? 0)) {
          best[record] = score;
        }
      }
    }
    const kept: number[] = [];
    const count = found?.length ?? records.length;
    for (let at = 0; at < count; at++) {
      const record = found?.[at] ?? at;
      const score = best[record] ?? 0;
      if (score > 0 || clause.optional) {
        totals[record] = (totals[record] ?? 0) + score;
        kept.push(record);
      }
    }
    found = kept;
  }

  // Scores are small whole numbers, so buckets sort them in one pass and keep ties in order.
  const byTotal: (SearchHit[] | undefined)[] = [];
  for (const record of found ?? []) {
    const hit = records[record];
    if (hit) {
      (byTotal[totals[record] ?? 0] ??= []).push(hit);
    }
  }
  return ([] as SearchHit[]).concat(...byTotal.filter((hits) => hits !== undefined).reverse());
}

function indexOf(lexicon: Lexicon): SearchIndex {
  const { records, words } = lexicon;
  return {
    search: (text) => rank(records, readQuery(lexicon, text)),
    withWord: (word) =>
      rank(records, [
        { ways: [{ postings: words.get(word) ?? [], closeness: 1 }], optional: false },
      ]),
    respell: (word) => (words.has(word) ? [word] : nearestSpellings(words, word)),
  };
}

/** A guide's index, built once and in slices. */
export const loadSearchIndex = perGuide(async (guide): Promise<SearchIndex> =>
  indexOf(await runInSlices(readLexicon(guide)))
);
