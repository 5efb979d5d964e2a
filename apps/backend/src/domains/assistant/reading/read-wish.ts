import { findPhrases, singular, type Term } from "@antique-show/types";

import type { Stock } from "../stock/stock.ts";
import { isDecadeWord, readAges } from "./ages.ts";
import { EVERYDAY_WORDS, SETTINGS, wordSet } from "./everyday-words.ts";
import { styleFacet, subjectFacet, termFacet, wordFacet } from "./facets.ts";
import { LOOSE_NOUNS, LOOSE_STYLES } from "./loose-words.ts";
import { NAME, type Sentence } from "./sentence.ts";
import { categorySubject, type Facet, kindSubject, type Subject, type Wish } from "./wish.ts";

export interface WishReading {
  wish: Wish;
  /** Runs of words that seem to name something, but nothing that the vocabulary knows. */
  strangers: string[][];
}

/** A word or phrase that says something: a noun, some facets, or neither. */
interface Part {
  typed: string[];
  subject?: Subject;
  facets: Facet[];
}

/** Parts side by side, as in "blue enamel brooch". */
interface Group {
  parts: Part[];
  /** The words since the group before. */
  lead: string;
}

const OWNED =
  /\b(?:my|our|his|her|their|(?:i|we|ive|weve)(?: just| already)? (?:have|got|bought|own)|wearing)(?: (?:a|an|this|new|old|big|little|small|antique|vintage|favou?rite))*$/;
const RELATED =
  /\b(?:for|with|over|above|beside|behind|under|on|of|to|match|matching)\b(?!.*(?:,|\b(?:or|and|want|need|looking)\b))/;
const SHOPPED_FOR =
  /\b(?:(?:pay|go|look|looking|shop|shopping|spend|budget|place|price) (?:for|on)|buy|find|get|sells?|selling|like|maybe|perhaps|such as)(?: (?:a|an|some|any|good|nice|old|antique|vintage|cheap))*$/;
const UNWANTED =
  /\b(?:no|not|without|except|anything but|other than|nothing|dont (?:want|like)|doesnt (?:want|like|wear)|hate)(?: (?:a|an|any|in|too|the|made|of))*$/;
const SOME_THING =
  /\b(?:something|somewhere|anything|place|way|thing|piece|what can|what should|what would)\b.*\b(?:to|for|that|i|with)\b/;
/** Nouns that are verbs or mere adjectives after these words. */
const BEFORE_A_VERB = wordSet("to i we you can should");

function nounOf({ kind, category }: Term): Subject | undefined {
  return kind ? kindSubject(kind) : category && categorySubject(category);
}

function readPart(stock: Stock, typed: string[], term: Term | undefined): Part | undefined {
  const [first = ""] = typed;
  if (isDecadeWord(first)) {
    return undefined;
  }
  const word = singular(first);
  const loose = typed.length === 1 ? (LOOSE_NOUNS.get(first) ?? LOOSE_NOUNS.get(word)) : undefined;
  const subject = loose ?? (term && nounOf(term));
  if (subject) {
    return { typed, subject, facets: [] };
  }
  const facets = term
    ? [termFacet(stock, term, typed)]
    : (LOOSE_STYLES.get(first)?.map(styleFacet) ?? []);
  const isSilent = EVERYDAY_WORDS.has(word) || /^(?:,|\d.*|.)$/.test(word) || word === NAME;
  return facets.length === 0 && isSilent ? undefined : { typed, facets };
}

function readGroups(stock: Stock, { typed, words }: Sentence): Group[] {
  const phrases = findPhrases(words);
  const groups: Group[] = [];
  let lead: string[] = [];
  for (let at = 0; at < words.length;) {
    const phrase = phrases.find(({ start }) => start === at);
    const end = phrase?.end ?? at + 1;
    const isVerb =
      end === at + 1 &&
      phrase?.term.kind &&
      typed[at] === words[at] &&
      BEFORE_A_VERB.has(words[at - 1] ?? "");
    const isShade =
      words[at] === "light" &&
      phrases.some(({ start, term }) => start === end && (term.colour ?? term.material));
    const part =
      isVerb || isShade ? undefined : readPart(stock, typed.slice(at, end), phrase?.term);
    const previous = groups.at(-1);
    // "Blue and white vase" is one group, and "lamps and rugs" are two.
    const continues =
      /^(?:and|or|style|coloured|colored|dark|light|old|antique|vintage)?$/.test(lead.join(" ")) &&
      (lead.length === 0 || previous?.parts.at(-1)?.facets.length);
    if (!part) {
      lead.push(...typed.slice(at, end));
    } else if (previous && continues) {
      previous.parts.push(part);
      lead = [];
    } else {
      groups.push({ parts: [part], lead: lead.join(" ") });
      lead = [];
    }
    at = end;
  }
  return groups;
}

/** In "milk glass" and "carnival glass", the material stands for the thing. */
function asGlassware(parts: Part[]): Part | undefined {
  const last = parts.at(-1);
  return last?.typed[0] === "glass" && parts.at(-2)?.facets.length === 0
    ? { ...last, subject: categorySubject("glassware") }
    : undefined;
}

/** A "table saw" is no table. */
function isOtherThing(parts: Part[], { text }: Sentence): boolean {
  const [before, last] = [parts.at(-2), parts.at(-1)];
  const word = singular(last?.typed.join(" ") ?? "");
  const isUnknown = !last?.subject && last?.facets.length === 0 && !SETTINGS.has(word);
  return (
    isUnknown &&
    before?.subject !== undefined &&
    text.includes(`${before.typed.join(" ")} ${word} ,`)
  );
}

/** Sorts a sentence's words into what is wanted, what is not, and what merely sets the scene. */
export function readWish(stock: Stock, sentence: Sentence): WishReading {
  const wish: Wish = { subjects: [], facets: readAges(sentence.typed), unwanted: [], hints: [] };
  const strangers: string[][] = [];
  let isAfterWanted = false;

  for (const { parts, lead } of readGroups(stock, sentence)) {
    if (
      isOtherThing(parts, sentence) &&
      !OWNED.test(lead) &&
      !isAfterWanted &&
      !SOME_THING.test(lead)
    ) {
      strangers.push(parts.flatMap(({ typed }) => typed));
      continue;
    }
    const head = parts.findLast(({ subject }) => subject) ?? asGlassware(parts);
    const facets = parts.flatMap((part) => part.facets);
    const others = parts.filter((part) => part !== head && part.facets.length === 0);
    const asWords = (some: Part[]) => some.map(({ typed }) => wordFacet(stock, typed));
    const isSetting = others.some(({ typed }) => SETTINGS.has(singular(typed.join(" "))));
    const isRelated: boolean = (isAfterWanted && RELATED.test(lead)) || SOME_THING.test(lead);
    const isScene: boolean = OWNED.test(lead) || (isRelated && !SHOPPED_FOR.test(lead));

    if (UNWANTED.test(lead)) {
      wish.unwanted.push(
        ...(head?.subject ? [subjectFacet(head.subject)] : [...facets, ...asWords(others)])
      );
    } else if (head?.subject && !isScene) {
      wish.subjects.push(head.subject);
      const headAt = parts.findIndex(({ typed }) => typed === head.typed);
      const modifiers = others.filter((part) => parts.indexOf(part) < headAt);
      wish.facets.push(
        ...facets.filter((facet) => !head.facets.includes(facet)),
        ...asWords(modifiers.filter(({ subject }) => !subject))
      );
      wish.hints.push(
        ...asWords([head, ...others, ...parts.filter((part) => part.facets.length > 0)])
      );
      strangers.push(
        ...others.filter((part) => !modifiers.includes(part)).map(({ typed }) => typed)
      );
    } else if (head || (isScene && others.length > 0 && !isSetting)) {
      // A navy dress is no reason to rule out what is not navy.
      wish.facets.push(...facets.filter(({ field }) => !head && field === "style"));
      wish.hints.push(...facets.filter(({ field }) => field !== "material"), ...asWords(others));
    } else {
      wish.facets.push(...facets.filter(({ field }) => !isSetting || field === "style"));
      wish.hints.push(...facets, ...asWords(parts));
    }
    if (!head && others.length > 0 && !UNWANTED.test(lead)) {
      strangers.push(others.flatMap(({ typed }) => typed));
    }
    isAfterWanted ||=
      (head !== undefined && !isScene) || /\b(?:something|somewhere|anything)\b/.test(lead);
  }
  return { wish, strangers };
}
