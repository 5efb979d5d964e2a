import type { Item, Vendor } from "../catalogue.ts";
import { categoryOfKind, type Kind } from "./kinds.ts";
import { findTerms, type Term } from "./terms.ts";
import type { Category, Colour, Material, Style } from "./words.ts";

/** Tags in the vocabulary's own spelling, with no repeats. */
export interface Tags {
  style: Style[];
  colours: Colour[];
  materials: Material[];
  categories: Category[];
}

export interface PieceTags extends Tags {
  kind: Kind | undefined;
}

const CLAUSE_BREAK = /[,;:(&]| [-–—] |\b(?:with|and|in|on|for|from|by)\b/i;
const LABEL_CACHE_LIMIT = 10_000;
const labelCache = new Map<string, Term[]>();

/** Only the last noun of a name says what the thing is: a "mirror cabinet" is no mirror. */
function readName(name: string): Term[] {
  const clauses = name.split(CLAUSE_BREAK).map(findTerms);
  const nouns = clauses.find((clause) => clause.some(isNoun))?.filter(isNoun) ?? [];
  const head = nouns.filter((term) => term.kind).at(-1) ?? nouns.at(-1);
  return clauses.flat().filter((term) => !isNoun(term) || term === head);
}

function isNoun(term: Term): boolean {
  return term.category !== undefined;
}

/** A show repeats a few hundred labels many thousand times, so each is read once. */
function readLabels(labels: readonly string[]): Term[] {
  const found: Term[] = [];
  for (const label of labels) {
    let terms = labelCache.get(label);
    if (!terms) {
      if (labelCache.size === LABEL_CACHE_LIMIT) {
        labelCache.clear();
      }
      terms = label.split(/[&/,]|\band\b/i).flatMap(readName);
      labelCache.set(label, terms);
    }
    found.push(...terms);
  }
  return found;
}

function pluck<Field extends keyof Term>(terms: Term[], field: Field): NonNullable<Term[Field]>[] {
  const values: NonNullable<Term[Field]>[] = [];
  for (const term of terms) {
    const value = term[field];
    if (value && !values.includes(value)) {
      values.push(value);
    }
  }
  return values;
}

/** Whether the vocabulary understands any part of a label. */
export function isKnownLabel(label: string): boolean {
  return readLabels([label]).length > 0;
}

/** Puts four lists of free words into the vocabulary, in order. Unknown words are dropped. */
export function readTags(lists: Record<keyof Tags, readonly string[]>): Tags {
  return {
    style: pluck(readLabels(lists.style), "style"),
    colours: pluck(readLabels(lists.colours), "colour"),
    materials: pluck(readLabels(lists.materials), "material"),
    categories: pluck(readLabels(lists.categories), "category"),
  };
}

/** Each field comes from the item's tags, or from its title when the tags say nothing of it. */
export function readItemTags(item: Pick<Item, "title" | "tags" | "colours">): PieceTags {
  const tagged = readLabels(item.tags);
  let titled: Term[] | undefined;
  const read = <Field extends keyof Term>(field: Field) => {
    const values = pluck(tagged, field);
    return values.length > 0 ? values : pluck((titled ??= readName(item.title)), field);
  };
  const categories = read("category");
  return {
    style: read("style"),
    colours: pluck(readLabels(item.colours), "colour"),
    materials: read("material"),
    categories,
    kind: read("kind").find((kind) => categories.includes(categoryOfKind(kind))),
  };
}

export function readVendorTags(vendor: Pick<Vendor, "styleTags" | "categories">): Tags {
  return readTags({
    style: vendor.styleTags,
    colours: [],
    materials: vendor.styleTags,
    categories: vendor.categories,
  });
}
