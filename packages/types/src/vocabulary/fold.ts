const IRREGULAR_PLURALS = new Map([
  ["scarves", "scarf"],
  ["shelves", "shelf"],
  ["bookshelves", "bookshelf"],
  ["headscarves", "headscarf"],
  ["knives", "knife"],
  ["cloches", "cloche"],
  ["hippies", "hippie"],
  // The category stays apart from the material: a ceramic lamp is lighting.
  ["ceramics", "ceramics"],
]);

/** Letters that Unicode does not split into a plain letter and an accent. */
const UNMARKED_LETTERS: Record<string, string> = { æ: "ae", œ: "oe", ø: "o", ł: "l", ß: "ss" };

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
  const lower = text.toLowerCase().replace(/['’]/g, "");
  // Most text is plain, and Unicode tables are slow on a phone.
  if (!/[^ -~]/.test(lower)) {
    return lower.match(/[a-z\d]+/g) ?? [];
  }
  return (
    lower
      .normalize("NFD")
      .replace(/[\u0300-\u036fæœøłß]/g, (mark) => UNMARKED_LETTERS[mark] ?? "")
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** The words of a text with case, accents and plurals folded away. */
export function foldWords(text: string): string[] {
  return splitWords(text).map(singular);
}
