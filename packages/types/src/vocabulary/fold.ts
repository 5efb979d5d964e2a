const IRREGULAR_PLURALS = new Map([
  ["scarves", "scarf"],
  ["shelves", "shelf"],
  ["knives", "knife"],
  ["cloches", "cloche"],
  ["hippies", "hippie"],
  // The category stays apart from the material: a ceramic lamp is lighting.
  ["ceramics", "ceramics"],
]);

/** A key on which the singular and the plural of a lower-case word agree. */
export function singular(word: string): string {
  if (word.length <= 3 || !word.endsWith("s") || word.endsWith("ss")) {
    return word;
  }
  return (
    IRREGULAR_PLURALS.get(word) ??
    word.replace(/(?<=..)ies$|(?<=ch|sh|ss|x)es$|s$/, (ending) => (ending === "ies" ? "y" : ""))
  );
}

/** The words of a text in lower case, without accents or apostrophes. */
export function splitWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize("NFD")
      .replace(/[\u0300-\u036f'’]/g, "")
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The words of a text with case, accents and plurals folded away. */
export function foldWords(text: string): string[] {
  return splitWords(text).map(singular);
}
