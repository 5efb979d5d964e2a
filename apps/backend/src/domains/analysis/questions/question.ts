import { dot } from "../../../common/models/dot.ts";
import type { PromptVectors } from "../siglip/prompt-cache.ts";
import { meanDirection, type Vector } from "../siglip/vectors.ts";

/** A multiple-choice question about a picture. */
export interface Question<Tag extends string> {
  /** Ways to say one look, which stands in for `{}`. Their vectors are averaged. */
  wordings: readonly string[];
  /** Concrete looks for each tag. Unlike looks are never averaged: their shares are added. */
  looks: Partial<Record<Tag, readonly string[]>>;
}

/** Each tag's share of the belief, largest first. They add up to 1. */
export type Shares<Tag> = [tag: Tag, share: number][];

/** From a cosine to a logit. It is below the model's own 117, so that near misses add up too. */
const SHARPNESS = 80;

const looksOf = <Tag extends string>({ looks, wordings }: Question<Tag>) =>
  (Object.entries(looks) as [Tag, readonly string[]][]).flatMap(([tag, phrases]) =>
    phrases.map((phrase) => ({ tag, prompts: wordings.map((text) => text.replace("{}", phrase)) }))
  );

export function promptsOf(question: Question<string>): string[] {
  return looksOf(question).flatMap(({ prompts }) => prompts);
}

/** Adds up the weights of each tag, as shares of all the weight. */
export function tally<Tag>(weights: Iterable<readonly [Tag, number]>): Shares<Tag> {
  const totals = new Map<Tag, number>();
  let all = 0;
  for (const [tag, weight] of weights) {
    totals.set(tag, (totals.get(tag) ?? 0) + weight);
    all += weight;
  }
  return [...totals]
    .map(([tag, total]): [Tag, number] => [tag, all > 0 ? total / all : 0])
    .sort(([, a], [, b]) => b - a);
}

export function shareOf<Tag>(shares: Shares<Tag>, wanted: Tag): number {
  return shares.find(([tag]) => tag === wanted)?.[1] ?? 0;
}

/** The first tag, and those next in rank that have at least `ratio` of its share. */
export function leaders<Tag>(shares: Shares<Tag>, most: number, ratio: number): Tag[] {
  const least = (shares[0]?.[1] ?? 0) * ratio;
  return shares.slice(0, most).flatMap(([tag, share]) => (share >= least ? [tag] : []));
}

export type Ask = <Tag extends string>(question: Question<Tag>, picture: Vector) => Shares<Tag>;

/** Answers any question whose prompts are among `promptVectors`. */
export function createAsk(promptVectors: PromptVectors): Ask {
  const prepared = new Map<object, { tag: string; vector: Vector }[]>();
  const vectorOf = (prompt: string) => {
    const vector = promptVectors.get(prompt);
    if (!vector) {
      throw new Error(`The prompt "${prompt}" was not embedded`);
    }
    return vector;
  };
  return <Tag extends string>(question: Question<Tag>, picture: Vector) => {
    const looks =
      prepared.get(question) ??
      looksOf(question).map(({ tag, prompts }) => ({
        tag,
        vector: meanDirection(prompts.map(vectorOf)),
      }));
    prepared.set(question, looks);
    return tally(
      looks.map(({ tag, vector }) => [tag as Tag, Math.exp(SHARPNESS * dot(vector, picture))])
    );
  };
}
