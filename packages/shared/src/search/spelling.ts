import type SearchableMap from "minisearch/SearchableMap";

const SHORTEST_FOR_ONE_SLIP = 4;
const SHORTEST_FOR_TWO_SLIPS = 7;

function swapsOf(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, at) => word.slice(0, at) + word.charAt(at + 1) + word.charAt(at) + word.slice(at + 2)
  );
}

/** The dictionary's words that are the fewest slips of the thumb away. Numbers have none. */
export function nearestSpellings(dictionary: SearchableMap<unknown>, word: string): string[] {
  if (word.length < SHORTEST_FOR_ONE_SLIP || word.length > 30 || /\d/.test(word)) {
    return [];
  }
  // Edit distance counts two swapped letters as two slips, but they are the commonest single one.
  const near = [
    ...swapsOf(word).filter((swapped) => dictionary.has(swapped)),
    ...dictionary.fuzzyGet(word, 1).keys(),
  ];
  return near.length > 0 || word.length < SHORTEST_FOR_TWO_SLIPS
    ? near
    : [...dictionary.fuzzyGet(word, 2).keys()];
}
