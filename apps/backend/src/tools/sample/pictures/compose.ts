import { categoryOfKind, WEARABLE_CATEGORIES } from "@antique-show/types";

import type { Picture } from "../picture-name.ts";
import { DESIGNS, type Shape } from "../stock/designs.ts";
import { BAGS_AND_BELTS } from "./bags-and-belts.ts";
import { BROOCHES_AND_RINGS } from "./brooches-and-rings.ts";
import { CABINETS } from "./cabinets.ts";
import { CLOTHS } from "./cloths.ts";
import { CURIOS } from "./curios.ts";
import { EARRINGS_AND_BRACELETS } from "./earrings-and-bracelets.ts";
import { FINERY } from "./finery.ts";
import { HATS_AND_CLOTHES } from "./hats-and-clothes.ts";
import { LIGHTS } from "./lights.ts";
import { flatten } from "./marks.ts";
import { NECKLACES } from "./necklaces.ts";
import { BRASS, FLAME, GLASS, gradientsOf, IRON, isPale, IVORY, LEAF, mix, WOOD } from "./paint.ts";
import { type Drawing, penFor } from "./pen.ts";
import { patternsOf } from "./surfaces.ts";
import { TABLES_AND_SEATS } from "./tables-and-seats.ts";
import { TABLEWARE } from "./tableware.ts";

const SIZE_PX = 600;

const DRAWINGS: Record<Shape, Drawing> = {
  ...NECKLACES,
  ...BROOCHES_AND_RINGS,
  ...EARRINGS_AND_BRACELETS,
  ...CLOTHS,
  ...BAGS_AND_BELTS,
  ...HATS_AND_CLOTHES,
  ...FINERY,
  ...TABLES_AND_SEATS,
  ...CABINETS,
  ...LIGHTS,
  ...TABLEWARE,
  ...CURIOS,
};

/** A whole picture as SVG: the piece and its shadow, on a ground that sets it off. */
export function composePicture(picture: Picture): string {
  const pen = penFor(picture);
  const { main, accent, third, metal } = pen;
  const ground = isPale(main.base)
    ? pen.vary("#A9B8A8", "#A5B4C2", "#C7AA9C")
    : mix(pen.vary("#EFE2CF", "#DFE6D8", "#F1DED6"), main.base, 0.07);
  const isWorn = WEARABLE_CATEGORIES.includes(categoryOfKind(DESIGNS[picture.shape].kind));
  const backdrop = isWorn
    ? `<circle r="84" fill="#FFFFFF" opacity="0.3"/>`
    : `<path d="M-68 100V-18a68 68 0 0 1 136 0V100Z" fill="#FFFFFF" opacity="0.3"/>`;
  const paints = [main, accent, third, metal, BRASS, WOOD, IVORY, IRON, LEAF, GLASS, FLAME];

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}"
    viewBox="-100 -100 200 200" stroke-linecap="round" stroke-linejoin="round">
    <defs>
      ${paints.map(gradientsOf).join("")}
      ${patternsOf(pen)}
      <linearGradient id="sheen" x2="1" y2="1">
        <stop stop-color="#FFFFFF" stop-opacity="0.16"/>
        <stop offset="0.45" stop-color="#FFFFFF" stop-opacity="0"/>
        <stop offset="0.55" stop-opacity="0"/>
        <stop offset="1" stop-opacity="0.14"/>
      </linearGradient>
      <filter id="shadow" filterUnits="userSpaceOnUse" x="-100" y="-100" width="200" height="200"
        color-interpolation-filters="sRGB">
        <feDropShadow dx="1.6" dy="3" stdDeviation="2.2" flood-color="#2E1D12" flood-opacity="0.3"/>
      </filter>
    </defs>
    <rect x="-100" y="-100" width="200" height="200" fill="${ground}"/>
    ${backdrop}
    <g filter="url(#shadow)">${flatten(DRAWINGS[picture.shape](pen))}</g>
  </svg>`;
}
