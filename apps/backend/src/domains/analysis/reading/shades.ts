import { type Colour, COLOURS } from "@antique-show/types";
import { converter } from "culori";

import { sum } from "../siglip/vectors.ts";

/** How cloth of each colour comes out in photos: black is never pure, and white has shadows. */
const CLOTH_SHADES: Record<Colour, readonly string[]> = {
  black: ["#0c0c0e", "#1e1d20", "#2c2b2e"],
  white: ["#fafafa", "#e6e6ea", "#d2d4dc"],
  grey: ["#48484b", "#6c6c70", "#929295", "#b4b4b6"],
  cream: ["#f3ead3", "#e4dccb"],
  beige: ["#d6bf9f", "#bba381", "#9c8a70", "#dcc0ac"],
  brown: ["#3e2a20", "#63422c", "#8a5a34", "#6f5c4c", "#a06e3c"],
  red: ["#d8261f", "#a51c24", "#641a24", "#ee4035"],
  pink: ["#f4c2cc", "#ec8fa8", "#dc3c82", "#c48490", "#f08080"],
  orange: ["#f0641e", "#f59a3c", "#c86420"],
  yellow: ["#f0d830", "#f2e696", "#c8a828"],
  green: ["#2e8044", "#1c4430", "#50522f", "#8ca478", "#70b040"],
  teal: ["#148888", "#14505a", "#5cc4c0"],
  blue: ["#2848b8", "#4670aa", "#84a8d8", "#b0cce6", "#465c7c"],
  navy: ["#161c34", "#242e50"],
  purple: ["#6a3c96", "#3c2440", "#b49cd0", "#96588c"],
  gold: ["#b8964a", "#8c7444"],
  silver: ["#c0c0c4", "#98989c"],
};

/** Folds and shadows change a cloth's lightness far more than its hue. */
const LIGHTNESS_WEIGHT = 0.6;
/** The eye tells dull colours apart more finely than vivid ones. The curve is DIN99's in form. */
const CHROMA_COMPRESSION = 0.03;
/** How far from a listed shade its name still fits. */
const NAME_REACH = 6;
const FAR_EXPONENT = 12;

/** A point in CIELAB, reshaped so that near points pass for the same cloth. */
export type Shade = readonly [lightness: number, a: number, b: number];

const toLab = converter("lab65");

/** Channels run from 0 to 255. */
export function shadeOf(red: number, green: number, blue: number): Shade {
  const { l, a, b } = toLab({ mode: "rgb", r: red / 255, g: green / 255, b: blue / 255 });
  const chroma = CHROMA_COMPRESSION * Math.hypot(a, b);
  const scale = chroma > 0 ? Math.log1p(chroma) / chroma : 1;
  return [l * LIGHTNESS_WEIGHT, a * scale, b * scale];
}

/** 1 for the same shade, falling away on a bell curve whose width is `reach`. */
export function likeness(one: Shade, other: Shade, reach: number): number {
  const l = one[0] - other[0];
  const a = one[1] - other[1];
  const b = one[2] - other[2];
  const exponent = (l * l + a * a + b * b) / (2 * reach * reach);
  // Most pairs are far apart, and the exponential is the costly part.
  return exponent < FAR_EXPONENT ? Math.exp(-exponent) : 0;
}

const NAMED_SHADES = COLOURS.map((colour) =>
  CLOTH_SHADES[colour].map((hex) => {
    const [red = 0, green = 0, blue = 0] = Buffer.from(hex.slice(1), "hex");
    return shadeOf(red, green, blue);
  })
);

/** How well each word of `COLOURS` fits a shade. The fits add up to 1, unless none comes near. */
export function nameFits(shade: Shade): number[] {
  const fits = NAMED_SHADES.map((named) =>
    named.reduce((total, other) => total + likeness(shade, other, NAME_REACH), 0)
  );
  const total = sum(fits);
  return total > 0 ? fits.map((fit) => fit / total) : fits;
}
