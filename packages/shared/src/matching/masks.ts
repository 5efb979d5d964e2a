import { CATEGORIES, COLOURS, STYLES } from "@antique-show/types";

/** Turns words of one list into a set held in the bits of a number. */
function masker<Word>(vocabulary: readonly Word[]): (words: readonly Word[]) => number {
  const bits = new Map(vocabulary.map((word, at) => [word, 1 << at]));
  return (words) => {
    let mask = 0;
    for (const word of words) {
      mask |= bits.get(word) ?? 0;
    }
    return mask;
  };
}

export const styleMask = masker(STYLES);
export const colourMask = masker(COLOURS);
export const categoryMask = masker(CATEGORIES);

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) {
    count++;
  }
  return count;
}

/** The Jaccard ratio of two sets. Two empty sets overlap 0. */
export function overlap(a: number, b: number): number {
  return (a & b) === 0 ? 0 : countBits(a & b) / countBits(a | b);
}
