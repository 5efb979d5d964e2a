import type { Piece } from "../stock/stock.ts";
import { styleFacet } from "./facets.ts";
import { LOOSE_STYLES } from "./loose-words.ts";
import type { Facet } from "./wish.ts";

const DECADES = "twenties thirties forties fifties sixties seventies eighties nineties".split(" ");
const YEAR = /\b1[5-9]\d\d(?!\d)/;

/** Age has no field in the catalogue, so only a year in a title can show it. */
function between(age: string, from: number, to: number): Facet {
  const has = ({ item }: Piece) => {
    const year = Number(YEAR.exec(item.title)?.[0]);
    return year >= from && year < to;
  };
  const [style] = LOOSE_STYLES.get(`${from}s`) ?? [];
  return { field: "age", label: `from ${age}`, has, wider: style && styleFacet(style) };
}

export const isDecadeWord = (word: string) => DECADES.includes(word) || /^\d+s$/.test(word);

/** "before 1900", "19th century", "1950s", "50s" and "fifties". */
export function readAges(typed: string[]): Facet[] {
  const text = typed.join(" ");
  const before = Number(/\b(?:before|pre|older than) (?:the )?(1[5-9]\d\d)/.exec(text)?.[1]);
  const century = Number(
    /\b(1[6-9])(?:th century)\b/.exec(text)?.[1] ?? Number(/\b(1[5-8])00s\b/.exec(text)?.[1]) + 1
  );
  if (before) {
    return [between(`before ${before}`, 0, before)];
  }
  if (century) {
    return [between(`the ${century}th century`, (century - 1) * 100, century * 100)];
  }
  // "My mother is in her 70s" dates no piece.
  return typed
    .filter((word, at) => isDecadeWord(word) && !/^(?:her|his|my|their)$/.test(typed[at - 1] ?? ""))
    .map((word) => {
      const number = parseInt(word) || (DECADES.indexOf(word) + 2) * 10;
      const year = number < 100 ? 1900 + number : number;
      return between(`the ${year}s`, year, year + 10);
    });
}
