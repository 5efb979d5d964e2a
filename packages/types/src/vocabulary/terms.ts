import { foldWords } from "./fold.ts";
import { KIND_WORDS } from "./kind-words.ts";
import { type Kind, KINDS } from "./kinds.ts";
import {
  CATEGORIES,
  type Category,
  CATEGORY_WORDS,
  type Colour,
  COLOUR_WORDS,
  type Material,
  MATERIAL_WORDS,
  type Style,
  STYLE_WORDS,
} from "./words.ts";

/** What a word or phrase means. It can mean several things: "gold" is a colour and a material. */
export interface Term {
  style?: Style;
  colour?: Colour;
  material?: Material;
  category?: Category;
  kind?: Kind;
}

const terms = new Map<string, Term>();
/** How many words the longest phrase that starts with a word has. */
const longestFrom = new Map<string, number>();

function define(phrase: string, meaning: Term): void {
  const words = foldWords(phrase);
  const [first = ""] = words;
  const key = words.join(" ");
  longestFrom.set(first, Math.max(words.length, longestFrom.get(first) ?? 0));
  terms.set(key, { ...terms.get(key), ...meaning });
}

function defineAll(field: keyof Term, table: Record<string, readonly string[]>): void {
  for (const [tag, synonyms] of Object.entries(table)) {
    for (const phrase of [tag, ...synonyms]) {
      define(phrase, { [field]: tag });
    }
  }
}

defineAll("style", STYLE_WORDS);
defineAll("colour", COLOUR_WORDS);
defineAll("material", MATERIAL_WORDS);
defineAll("category", CATEGORY_WORDS);
for (const category of CATEGORIES) {
  for (const kind of KINDS[category]) {
    for (const phrase of [kind, ...(KIND_WORDS[kind] ?? [])]) {
      define(phrase, { category, kind });
    }
  }
}

/** A known phrase, at words `start` up to but not including `end`. */
export interface Phrase {
  term: Term;
  start: number;
  end: number;
}

/** The known phrases among folded words, in order. The longest wins: "art deco" is no art. */
export function findPhrases(words: readonly string[]): Phrase[] {
  const found: Phrase[] = [];
  for (let start = 0; start < words.length; start++) {
    const longest = longestFrom.get(words[start] ?? "") ?? 0;
    for (let end = Math.min(start + longest, words.length); end > start; end--) {
      const term = terms.get(words.slice(start, end).join(" "));
      if (term) {
        found.push({ term, start, end });
        start = end - 1;
        break;
      }
    }
  }
  return found;
}

export function findTerms(text: string): Term[] {
  return findPhrases(foldWords(text)).map(({ term }) => term);
}

/** Every folded word that is a known phrase or a part of one. */
export function vocabularyWords(): string[] {
  return [...new Set([...terms.keys()].flatMap((phrase) => phrase.split(" ")))];
}
