import { singular, splitWords } from "@antique-show/types";

import { EVERYDAY_WORDS, wordSet } from "../reading/everyday-words.ts";
import { type Need, NEEDS } from "./needs.ts";
import { type Topic, TOPIC_LINES } from "./topics.ts";

/** What the sentence model makes of a text. */
export interface Impression {
  /** The cosine of the text with each of `LINES`. */
  closeness: number[];
  /** The same for its gist and the gist of each need's lines. Empty when it has no gist. */
  gistCloseness: number[];
  /** Its words that are not everyday English, and so may be misspelt. */
  rareWords: string[];
}

export type Listen = (text: string) => Promise<Impression>;

/** How near a text has to be to a line, as a cosine. */
export const POSSIBLE = 0.36;
export const LIKELY = 0.45;
export const SURE = 0.52;
export const CERTAIN = 0.68;

export interface Scored<Sense> {
  sense: Sense;
  score: number;
}

const NEED_LINES = NEEDS.flatMap(({ lines, ...sense }) => lines.map((line) => ({ sense, line })));
const TOPICS = Object.keys(TOPIC_LINES) as Topic[];
const TOPIC_LINE_LIST = TOPICS.flatMap((sense) =>
  TOPIC_LINES[sense].map((line) => ({ sense, line }))
);

/** All that is embedded ahead of time. It does not grow with the catalogue. */
export const LINES = [...NEED_LINES, ...TOPIC_LINE_LIST].map(({ line }) => line);

const TELLING_WORDS = wordSet("dark light bright");
const VAGUE_VERBS = wordSet("hold holding keep keeping put store set");

/** What is left of a text without its frame, on which "something to hold …" is like any other. */
export function gistOf(text: string): string {
  return splitWords(text)
    .filter(
      (word) =>
        TELLING_WORDS.has(word) || !(EVERYDAY_WORDS.has(singular(word)) || VAGUE_VERBS.has(word))
    )
    .join(" ");
}

export const GISTS = NEED_LINES.map(({ line }) => gistOf(line) || line);

function best<Sense>(lines: { sense: Sense }[], closeness: number[]): Scored<Sense> {
  return lines
    .map(({ sense }, at) => ({ sense, score: closeness[at] ?? 0 }))
    .reduce((one, other) => (other.score > one.score ? other : one));
}

/** A need must be near both in what is said and in what it is said of. */
export function nearestNeed({ closeness, gistCloseness }: Impression): Scored<Need> {
  const blend = (gist: number, at: number) =>
    Math.min(gist + 0.05, (gist + (closeness[at] ?? 0)) / 2);
  return best(NEED_LINES, gistCloseness.map(blend));
}

export const nearestTopic = ({ closeness }: Impression): Scored<Topic> =>
  best(TOPIC_LINE_LIST, closeness.slice(NEED_LINES.length));
