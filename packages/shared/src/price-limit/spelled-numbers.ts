const ONES =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen";
const TENS = "twenty thirty forty fifty sixty seventy eighty ninety";

const VALUES = new Map<string, number>([
  ...ONES.split(" ").map((word, at) => [word, at + 1] as const),
  ...TENS.split(" ").map((word, at) => [word, (at + 2) * 10] as const),
  ["couple", 2],
  ["few", 3],
]);

const SMALL = `(?:${`${TENS} ${ONES}`.replaceAll(" ", "|")})\\b`;
const SCALE = "(?:hundred|thousand|grand)\\b";
const FIRST = `(?:${SMALL}|(?:a )?(?:couple|few)(?: of)? ${SCALE}|(?:a|\\d+(?:\\.\\d+)?) ${SCALE}|(?:hundred|thousand)\\b)`;
// "Two hundred and fifty" is one number, but "two hundred and five hundred" is two.
const REST = `(?:[ -](?:${SMALL}|${SCALE})|(?<=hundred|thousand) and ${SMALL}(?!(?:[ -]${SMALL})? ${SCALE}))`;
const SPELLED = new RegExp(`(?<![\\d,.])\\b${FIRST}${REST}*`, "g");

function valueOf(phrase: string): number {
  let thousands = 0;
  let rest = 0;
  for (const word of phrase.split(/[ -]/)) {
    if (word === "hundred") {
      rest = (rest || 1) * 100;
    } else if (word === "thousand" || word === "grand") {
      thousands += (rest || 1) * 1000;
      rest = 0;
    } else {
      rest += VALUES.get(word) ?? (Number(word) || 0);
    }
  }
  return thousands + rest;
}

/** Writes "two hundred and fifty" as 250 in lower-case text. "One" and "a grand piano" stay words. */
export function spelledToDigits(text: string): string {
  return text.replace(SPELLED, (phrase: string, at: number) => {
    const after = text.slice(at + phrase.length);
    const isWord =
      phrase === "one" ||
      (phrase === "a grand" &&
        /^ (?!or |for |to |and |on |max|tops|total|please)[a-z]/.test(after));
    return isWord ? phrase : String(valueOf(phrase));
  });
}
