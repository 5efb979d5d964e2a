import { isKnownLabel, readItemTags, readTags } from "@antique-show/types";

import { quote } from "../findings.ts";
import type { Draft } from "../sheets/draft.ts";
import type { Column } from "../sheets/layout.ts";
import type { Row } from "../sheets/row.ts";

const isKnownColour = (label: string) =>
  readTags({ style: [], colours: [label], materials: [], categories: [] }).colours.length > 0;

function warnOfUnknown(row: Row, column: Column, labels: string[], isKnown = isKnownLabel): void {
  for (const label of labels.filter((one) => !isKnown(one))) {
    row.warn(column, `Unknown tag ${quote(label)}. It is kept, but photo matches cannot use it.`);
  }
}

export function checkStock({ vendors, items }: Draft): void {
  const ranges = new Map<string, [min: number, max: number]>();
  for (const { row, id, priceMin, priceMax, styleTags, categories } of vendors) {
    const [min, max] = [priceMin ?? 0, priceMax ?? Infinity];
    if (min > max) {
      row.error("priceMin", `priceMin (${min}) is above priceMax (${max}).`);
    } else {
      ranges.set(id, [min, max]);
    }
    warnOfUnknown(row, "styleTags", styleTags);
    warnOfUnknown(row, "categories", categories);
  }
  for (const item of items) {
    const { row, vendorId, title, price, tags, colours } = item;
    const [min, max] = ranges.get(vendorId) ?? [0, Infinity];
    if (price !== null && (price < min || price > max)) {
      row.warn("price", "This is outside its vendor's priceMin and priceMax.");
    }
    warnOfUnknown(row, "tags", tags);
    warnOfUnknown(row, "colours", colours, isKnownColour);
    if (title && readItemTags(item).categories.length === 0) {
      row.warn("tags", 'Nothing says what this piece is. Add a tag such as "brooch" or "tables".');
    }
  }
}
