import { type Guide, perGuide } from "@antique-show/shared/guide";
import { loadSearchIndex, runInSlices, type SearchIndex } from "@antique-show/shared/search";
import {
  type Category,
  type Item,
  type Kind,
  type PieceTags,
  readItemTags,
  type Vendor,
} from "@antique-show/types";

import { NameIndex } from "./name-index.ts";

export interface Piece extends Omit<PieceTags, "categories"> {
  item: Item;
  vendor: Vendor;
  /** Its categories and kinds. The title can be finer than the tags: a locket tagged "necklace". */
  names: (Category | Kind)[];
}

/** A catalogue, read for answering questions. */
export interface Stock {
  guide: Guide;
  pieces: Piece[];
  index: SearchIndex;
  names: NameIndex;
}

function* readStock(guide: Guide, index: SearchIndex): Generator<undefined, Stock> {
  const names = new NameIndex();
  for (const place of [...guide.venues, ...guide.vendors]) {
    names.add(place);
    yield;
  }
  const pieces: Piece[] = [];
  for (const item of guide.items) {
    const tags = readItemTags(item);
    const titled = readItemTags({ title: item.title, tags: [], colours: [] });
    const agrees = titled.categories.some((category) => tags.categories.includes(category));
    const { style, colours, materials, categories, kind } = tags;
    const kinds = [kind, agrees ? titled.kind : undefined].filter((one) => one !== undefined);
    pieces.push({
      item,
      vendor: guide.vendorOf(item),
      style,
      colours,
      materials,
      kind,
      names: [...categories, ...new Set(kinds)],
    });
    yield;
  }
  return { guide, pieces, index, names };
}

export const loadStock = perGuide(async (guide) =>
  runInSlices(readStock(guide, await loadSearchIndex(guide)))
);

/** The pieces whose title, tags or colours have all of these folded words. */
export function itemsWith({ index }: Stock, words: readonly string[]): Set<Item> {
  const [first = [], ...others] = words.map((word) =>
    index.withWord(word).flatMap(({ item }) => item ?? [])
  );
  const required = others.map((items) => new Set(items));
  return new Set(first.filter((item) => required.every((items) => items.has(item))));
}
