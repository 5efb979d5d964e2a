import { type Category, categoryOfKind } from "@antique-show/types";

import { DESIGNS, type Shape, SHAPES } from "./designs.ts";

/** One sort of dealer. */
export interface Trade {
  /** How its shops' names end. */
  signs: readonly string[];
  shapes: readonly Shape[];
  /** How many of every 30 vendors follow it. */
  share: number;
}

const shapesOf = (...categories: Category[]) =>
  SHAPES.filter((shape) => categories.includes(categoryOfKind(DESIGNS[shape].kind)));

export const TRADES: readonly Trade[] = [
  {
    signs: ["Jewels", "Estate Jewellery", "Trinkets", "Adornments"],
    shapes: shapesOf("jewellery"),
    share: 6,
  },
  {
    signs: ["Vintage", "Finery", "Dressing Room"],
    shapes: shapesOf("scarves", "accessories", "clothing"),
    share: 5,
  },
  { signs: ["Scarves", "Drapery"], shapes: shapesOf("scarves"), share: 2 },
  {
    signs: ["Haberdashery", "Outfitters"],
    shapes: SHAPES.filter((shape) => DESIGNS[shape].menswear),
    share: 2,
  },
  {
    signs: ["Furniture", "Antiques", "Furnishings"],
    shapes: shapesOf("tables", "seating", "storage", "beds"),
    share: 6,
  },
  { signs: ["Interiors", "Home"], shapes: shapesOf("lighting", "mirrors", "clocks"), share: 3 },
  { signs: ["Textiles", "Loom Room"], shapes: shapesOf("rugs", "textiles"), share: 1 },
  {
    signs: ["Tableware", "Pantry"],
    shapes: shapesOf("ceramics", "glassware", "silverware"),
    share: 3,
  },
  {
    signs: ["Curios", "Finds", "Trading Post"],
    shapes: shapesOf("art", "decor", "garden"),
    share: 2,
  },
];
