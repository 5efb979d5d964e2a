import { type Need, NEEDS } from "./needs.ts";
import { type Topic, TOPIC_LINES } from "./topics.ts";

/** What the sentence model makes of a text. */
export interface Impression {
  /** The cosine of the text with each of `LINES`. */
  closeness: number[];
  /** Its words that are not everyday English, and so may be misspelt. */
  rareWords: string[];
}

export type Listen = (text: string) => Promise<Impression>;

interface Scored<Sense> {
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

function best<Sense>(lines: { sense: Sense }[], closeness: number[]): Scored<Sense> {
  return lines
    .map(({ sense }, at) => ({ sense, score: closeness[at] ?? 0 }))
    .reduce((one, other) => (other.score > one.score ? other : one));
}

export const nearestNeed = ({ closeness }: Impression): Scored<Need> => best(NEED_LINES, closeness);

export const nearestTopic = ({ closeness }: Impression): Scored<Topic> =>
  best(TOPIC_LINE_LIST, closeness.slice(NEED_LINES.length));
