import type { Colour } from "./words.ts";

/** How each colour word is drawn, in swatches and in pictures of pieces. */
export const SWATCHES: Record<Colour, string> = {
  black: "#1F1D1B",
  white: "#FBFAF7",
  grey: "#8E8E8B",
  cream: "#F2E7CD",
  beige: "#D2BA96",
  brown: "#77502F",
  red: "#B52B2B",
  pink: "#EBA0B4",
  orange: "#E07B2E",
  yellow: "#EDC93A",
  green: "#437F4B",
  teal: "#259A9B",
  blue: "#3C72C2",
  navy: "#1F2F57",
  purple: "#74479B",
  gold: "#CBA135",
  silver: "#BFC3C8",
};
