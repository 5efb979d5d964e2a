import { foldWords } from "./fold.ts";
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

const LONGEST_PHRASE = 3;
const terms = new Map<string, Term>();

function define(phrase: string, meaning: Term): void {
  const key = foldWords(phrase).join(" ");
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
    define(kind, { category, kind });
  }
}

/** The known words and phrases of a text, in order. The longest phrase wins: "art deco" is no art. */
export function findTerms(text: string): Term[] {
  const words = foldWords(text);
  const found: Term[] = [];
  for (let at = 0; at < words.length; at++) {
    for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 0; length--) {
      const term = terms.get(words.slice(at, at + length).join(" "));
      if (term) {
        found.push(term);
        at += length - 1;
        break;
      }
    }
  }
  return found;
}
