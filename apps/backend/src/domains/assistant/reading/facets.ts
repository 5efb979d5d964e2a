import { type Item, singular, type Style, type Term } from "@antique-show/types";

import { itemsWith, type Stock } from "../stock/stock.ts";
import { type Facet, isOfSubject, type Subject } from "./wish.ts";

const STYLE_LABELS: Partial<Record<Style, string>> = {
  "art-deco": "Art Deco",
  "art-nouveau": "Art Nouveau",
  victorian: "Victorian",
  french: "French",
  asian: "Asian",
  gothic: "Gothic",
  western: "Western",
};

export const styleLabel = (style: Style): string => STYLE_LABELS[style] ?? style;

export const styleFacet = (style: Style): Facet => ({
  field: "style",
  label: styleLabel(style),
  has: (piece) => piece.style.includes(style),
});

export const subjectFacet = (subject: Subject): Facet => ({
  field: `word ${subject.many}`,
  label: subject.many,
  has: (piece) => isOfSubject(piece, subject),
});

/** Met by pieces that are described in these very words. */
export function wordFacet(stock: Stock, typed: string[]): Facet {
  const label = typed.join(" ");
  let items: Set<Item> | undefined;
  return {
    field: `word ${label}`,
    label,
    has: ({ item }) => (items ??= itemsWith(stock, typed.map(singular))).has(item),
  };
}

export function termFacet(stock: Stock, { style, colour, material }: Term, typed: string[]): Facet {
  if (style) {
    return styleFacet(style);
  }
  const tag: Facet = {
    field: colour ? "colour" : "material",
    label: colour ?? material ?? "",
    has: (piece) =>
      piece.colours.some((one) => one === colour) ||
      (piece.materials.some((one) => one === material) && (!colour || colour === material)),
  };
  // "Wooden" asks for any wood, but "oak" for oak, and "jade" for more than green.
  const isFiner = material && !typed.join(" ").startsWith(material);
  return isFiner ? { ...wordFacet(stock, typed), field: "material", wider: tag } : tag;
}
