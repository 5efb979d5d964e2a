import {
  foldWords,
  type Item,
  readItemTags,
  readVendorTags,
  type Tags,
  type Vendor,
  vocabularyWords,
} from "@antique-show/types";
import SearchableMap from "minisearch/SearchableMap";

import type { Guide } from "../guide/index.ts";
import { BOOTH_TAG, boothWords } from "./booths.ts";

/** A vendor, or one of its pieces. */
export interface SearchHit {
  vendor: Vendor;
  item?: Item;
}

/** Record numbers in rising order, each followed by what a match in that record is worth. */
export type Postings = number[];

/** A show has many records but few distinct words, so only the words go into the search tree. */
export interface Lexicon {
  records: SearchHit[];
  words: SearchableMap<Postings>;
  /** By tag or kind, in the vocabulary's spelling. */
  tags: Map<string, Postings>;
}

const WORTH = { booth: 9, name: 8, title: 6, kind: 5, tag: 4, speciality: 3, venue: 2 };

function post(postings: Postings, record: number, worth: number): void {
  // Fields are read from the best down, so a repeat has nothing to add.
  if (postings[postings.length - 2] !== record) {
    postings.push(record, worth);
  }
}

function entry(table: Map<string, Postings>, key: string): Postings {
  let postings = table.get(key);
  if (!postings) {
    postings = [];
    table.set(key, postings);
  }
  return postings;
}

/** Yields after each record, so that the caller decides how much work to do at a time. */
export function* readLexicon(guide: Guide): Generator<undefined, Lexicon> {
  const lexicon: Lexicon = { records: [], words: new SearchableMap(), tags: new Map() };
  const postingsOf = (word: string) => lexicon.words.fetch(word, () => []);
  const byChunk = new Map<string, Postings[]>();
  let record = 0;

  // Folding a word and finding it in the tree is the slow part, so each spelling does it once.
  const addText = (text: string, worth: number) => {
    for (const chunk of text.split(" ")) {
      let lists = byChunk.get(chunk);
      if (!lists) {
        lists = foldWords(chunk).map(postingsOf);
        byChunk.set(chunk, lists);
      }
      for (const postings of lists) {
        post(postings, record, worth);
      }
    }
  };
  const addTags = ({ style, colours, materials, categories }: Tags, worth: number) => {
    for (const tag of [...style, ...colours, ...materials, ...categories]) {
      post(entry(lexicon.tags, tag), record, worth);
    }
  };

  // Vocabulary words need no record: "jewlry" must reach "jewelry" to reach jewellery.
  for (const word of vocabularyWords()) {
    postingsOf(word);
    yield;
  }
  for (const vendor of guide.vendors) {
    record = lexicon.records.push({ vendor }) - 1;
    if (vendor.booth) {
      addText(boothWords(vendor.booth).join(" "), WORTH.booth);
      post(entry(lexicon.tags, BOOTH_TAG), record, WORTH.booth);
    }
    addText(vendor.name, WORTH.name);
    addText([...vendor.categories, ...vendor.styleTags].join(" "), WORTH.speciality);
    addText(guide.venueOf(vendor).name, WORTH.venue);
    addTags(readVendorTags(vendor), WORTH.speciality);
    yield;
  }
  for (const item of guide.items) {
    record = lexicon.records.push({ vendor: guide.vendorOf(item), item }) - 1;
    const tags = readItemTags(item);
    addText(item.title, WORTH.title);
    addText([...item.tags, ...item.colours].join(" "), WORTH.tag);
    addTags(tags, WORTH.tag);
    if (tags.kind) {
      post(entry(lexicon.tags, tags.kind), record, WORTH.kind);
    }
    yield;
  }
  return lexicon;
}
