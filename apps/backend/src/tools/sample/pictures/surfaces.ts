import {
  around,
  at,
  face,
  faded,
  flat,
  flatten,
  line,
  oval,
  petal,
  rect,
  type Svg,
  times,
} from "./marks.ts";
import type { Pen } from "./pen.ts";

const PAISLEY = "M0 6C-7 6-7-3-1-5C2-6 3-8 2-10C8-6 7 6 0 6Z";

function tile(id: string, size: number, turn: number, svg: Svg): string {
  return `<pattern id="${id}" width="${size}" height="${size}" patternUnits="userSpaceOnUse"
    patternTransform="rotate(${turn})">${flatten(svg)}</pattern>`;
}

const halfDrop = (size: number, svg: Svg): Svg => [
  at(size / 4, size / 4, svg),
  at(size * 0.75, size * 0.75, svg, 1, 180),
];

export type Print = keyof ReturnType<typeof printsOf>;

function printsOf({ main, accent, third }: Pen) {
  const [ink, other] = [accent.base, third.base];
  const sprig = [around(5, flat(petal(5.5, 3), ink)), flat(oval(0, 0, 1.3), third.dark)];
  const paisley = [
    flat(PAISLEY, ink),
    at(0, 0.6, flat(PAISLEY, main.base), 0.55),
    flat(oval(0, 1, 1.1), other),
  ];
  const scallop = (x: number, y: number) => line(`M${x - 7} ${y}a7 7 0 0 1 14 0`, ink, 1.1);
  return {
    dots: tile("dots", 14, 0, halfDrop(14, flat(oval(0, 0, 1.9), ink))),
    stripes: tile("stripes", 16, 40, [
      flat(rect(0, 1, 16, 4.5, 0), ink),
      flat(rect(0, 8, 16, 1.2, 0), other),
    ]),
    flowers: tile("flowers", 26, 12, [
      halfDrop(26, sprig),
      flat(oval(19, 6, 1.1) + oval(6, 19, 1.1), other),
    ]),
    paisley: tile("paisley", 36, 20, [
      halfDrop(36, paisley),
      flat(oval(27, 9, 1.6) + oval(9, 27, 1.6), other),
    ]),
    scallops: tile("scallops", 14, 0, [scallop(7, 7.6), scallop(0, 14.6), scallop(14, 14.6)]),
    plaid: tile("plaid", 22, 0, [
      flat(rect(2, 0, 8, 22, 0), ink, 0.4),
      flat(rect(0, 2, 22, 8, 0), ink, 0.4),
      line("M16 0v22M0 16h22", other, 0.9),
    ]),
    lace: tile(
      "lace",
      14,
      45,
      faded(0.8, [
        at(7, 7, around(6, line(petal(6, 3), ink, 0.6))),
        line("M0 0h14v14H0Z", ink, 0.4, "0.5 1.5"),
      ])
    ),
    sequins: tile("sequins", 7, 45, [
      flat(oval(1.8, 1.8, 1.6), main.light),
      flat(oval(5.3, 5.3, 1.6) + oval(5.3, 1.8, 1.6), main.dark, 0.6),
      flat(oval(1.3, 1.3, 0.6), "#FFFFFF"),
    ]),
    weave: tile(
      "weave",
      7,
      0,
      faded(
        0.4,
        line(
          "M0.5 1h2.5M0.5 2.8h2.5M4 4.5h2.5M4 6.3h2.5M4.5 0.5v2.5M6.2 0.5v2.5M1 4v2.5M2.8 4v2.5",
          main.edge,
          0.5
        )
      )
    ),
    grain: tile(
      "grain",
      46,
      0,
      faded(
        0.25,
        times(9, (row) =>
          line(
            `M0 ${row * 5 + 2}q11 ${(row % 3) - 1.4} 23 0t23 0`,
            main.edge,
            0.4,
            `${14 + row * 3} 7`
          )
        )
      )
    ),
  };
}

export const patternsOf = (pen: Pen): string => Object.values(printsOf(pen)).join("");

const TEXTURES: Partial<Record<Pen["material"], Print>> = {
  lace: "lace",
  sequin: "sequins",
  straw: "weave",
  wood: "grain",
};

export const printed = (d: string, print: Print): Svg => [
  flat(d, `url(#${print})`),
  flat(d, "url(#sheen)"),
];

/** A face in the main colour, with its material's own texture or else the given print. */
export function surface(d: string, pen: Pen, print?: Print): Svg {
  const shown = TEXTURES[pen.material] ?? print;
  return [face(d, pen.main), shown ? printed(d, shown) : ""];
}

/** The same, in whichever print the variant calls for. */
export const cloth = (d: string, pen: Pen): Svg =>
  surface(d, pen, pen.vary<Print>("paisley", "dots", "flowers", "stripes", "scallops", "flowers"));
