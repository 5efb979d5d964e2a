import type { Material } from "@antique-show/types";

import type { Picture } from "../picture-name.ts";
import { around, at, bead, dome, faceted, oval, type Svg } from "./marks.ts";
import { BRASS, isPale, mix, type Paint, paintFor, paintOf } from "./paint.ts";

/** What one picture is drawn with. */
export interface Pen {
  main: Paint;
  /** The second and third colours, or tones of the main one. */
  accent: Paint;
  third: Paint;
  metal: Paint;
  material: Material;
  /** One of the options, by the picture's variant. */
  vary: <T>(first: T, ...others: T[]) => T;
  /** A stone in the main colour, cut as its material would be. */
  stone: (x: number, y: number, rx: number, ry?: number) => Svg;
  /** The same in a metal setting. */
  jewel: (x: number, y: number, rx: number, ry?: number) => Svg;
}

export type Drawing = (pen: Pen) => Svg;

const CLEAR_STONES = ["red", "yellow", "purple"];

export function penFor({ colours, material, variant }: Picture): Pen {
  const paints = colours.map(paintFor);
  const [main = BRASS, second, third] = paints;
  const tone = paintOf(mix(main.base, isPale(main.base) ? "#6B5A48" : "#FFF8EA", 0.3));
  const metal = paints.find(({ metallic }) => metallic) ?? BRASS;
  const isCut =
    material === "rhinestone" ||
    material === "glass" ||
    (material === "stone" && CLEAR_STONES.includes(colours[0] ?? ""));
  const stone: Pen["stone"] = (x, y, rx, ry = rx) =>
    isCut ? at(x, y, faceted(rx, ry, main)) : bead(x, y, rx, main, ry);
  return {
    main,
    accent: second ?? tone,
    third: third ?? second ?? tone,
    metal,
    material,
    vary: (first, ...others) => [first, ...others][variant % (others.length + 1)] ?? first,
    stone,
    jewel: (x, y, rx, ry = rx) => {
      const rim = 1.2 + rx * 0.12;
      const claws = isCut && rx === ry ? around(4, bead(rx * 0.7, rx * 0.7, rim * 0.6, metal)) : "";
      return [dome(oval(x, y, rx + rim, ry + rim), metal), stone(x, y, rx, ry), at(x, y, claws)];
    },
  };
}
