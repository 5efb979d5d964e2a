import {
  at,
  bead,
  blossom,
  body,
  chain,
  crease,
  dome,
  face,
  faceted,
  faded,
  flat,
  gleam,
  lathe,
  line,
  mirrored,
  oval,
  petal,
  rect,
  rod,
  spread,
  type Svg,
} from "./marks.ts";
import { BRASS, FLAME, GLASS, IRON, IVORY } from "./paint.ts";
import type { Drawing } from "./pen.ts";

const glow = (x: number, y: number, radius: number): Svg =>
  [1, 0.72, 0.46].map((share) => flat(oval(x, y, radius * share), FLAME.light, 0.22));

const candle = (x: number, y: number, height: number): Svg => [
  body(rect(x - 2.6, y - height, 5.2, height), IVORY),
  at(x, y - height - 1, flat(petal(11, 4), FLAME.base)),
];

export const LIGHTS = {
  lamp: ({ main, vary }) => [
    rod("M0-78V0", BRASS, 3),
    body(
      lathe(
        vary(
          "7,-8 6,2 34,22 26,52 12,66",
          "6,-8 4,0 19,12 5,26 34,48 14,66",
          "8,-8 22,2 20,30 11,66"
        )
      ),
      main
    ),
    gleam(vary("M-17 20Q-22 30-18 42", "M-14 42Q-18 48-15 55", "M-11 6Q-13 20-10 36"), 3),
    body(rect(-19, 65, 38, 7, 2), BRASS),
    body(vary("M-26-72H26L48-16Q0-8-48-16Z", "M-38-70H38L41-16Q0-9-41-16Z"), IVORY),
    spread(9, -1, 1, (share) =>
      crease(`M${share * vary(23, 34)}-69L${share * vary(42, 37)}-16`, 0.5)
    ),
    rod(vary("M-48-16Q0-8 48-16", "M-41-16Q0-9 41-16"), main, 2),
  ],
  leaded: ({ main, accent, third }) => [
    body(lathe("4,-14 3,10 10,26 3,40 5,60 30,68 30,74"), BRASS),
    chain("M16-12V14", BRASS),
    bead(0, -71, 5, BRASS),
    dome("M-62-12C-60-86 60-86 62-12Z", main),
    glow(0, -36, 24),
    spread(7, -1, 1, (share) =>
      line(`M${share * 8}-67Q${share * 48}-54 ${share * 52}-12`, IRON.base, 0.9)
    ),
    line("M-42-53Q0-46 42-53M-55-36Q0-28 55-36", IRON.base, 0.9),
    spread(7, -52, 52, (x, index) => at(x, -17, blossom(11, index % 2 ? third : accent, FLAME))),
  ],
  chandelier: ({ main, vary }) => [
    chain("M0-104V-56", main),
    mirrored([
      line("M4-48Q20-6 62-6M4-48Q10-14 32-12", GLASS.light, 2.6, "0.1 4"),
      [
        [32, -10],
        [64, -2],
      ].map(([x = 0, y = 0]) => [
        rod(`M0 22C${x * 0.3} ${y + 60} ${x} ${y + 54} ${x} ${y}`, main, 3),
        at(x, y, [
          body(lathe("10,0 7,4 2,6"), main),
          vary(at(7, 15, faceted(2.6, 6.5, GLASS)), ""),
        ]),
        candle(x, y, 20),
        at(x * 0.66, y + 56, faceted(3.4, 8, GLASS)),
      ]),
    ]),
    body(lathe("3,-58 10,-50 2,-40 3,-22 12,-6 3,8 16,24 3,38 2,48"), main),
    at(0, 60, faceted(6, 11, GLASS)),
  ],
  shade: ({ main, vary }) => [
    glow(0, 40, 42),
    rod("M0-104V-40", IRON, 2.4),
    body(rect(-10, -46, 20, 18, 4), BRASS),
    body(
      vary(
        "M-15-30H15V-12C44-8 64 10 68 32H-68C-64 10-44-8-15-12Z",
        "M-13-30H13L68 32H-68Z",
        "M-68 32C-66-52 66-52 68 32Z"
      ),
      main
    ),
    face(oval(0, 32, 68, 10), IVORY),
    dome("M-13 23C-22 54 22 54 13 23Z", FLAME),
    rod(oval(0, 32, 68, 10), main, 1.4),
  ],
  lantern: ({ main }) => [
    rod("M-36-10C-50-102 50-102 36-10", main, 1.6),
    mirrored(rod("M14-40Q38-42 38-16V30Q38 48 24 52", main, 6)),
    faded(0.75, body(lathe("14,-28 32,4 22,34 16,42"), GLASS)),
    glow(0, 14, 22),
    at(0, 32, dome(petal(30, 9), FLAME)),
    line("M-24-8L22 32M24-8L-22 32", main.dark, 1.2),
    body(lathe("8,-58 18,-52 12,-48 13,-36 22,-28"), main),
    body(lathe("15,38 16,48 34,52 34,64 37,72"), main),
  ],
  candlesticks: ({ main, vary }) =>
    [-28, 28].map((x) => [
      glow(x, -68, 15),
      candle(x, -20, 42),
      at(
        x,
        0,
        body(
          lathe(
            vary(
              "11,-22 5,-18 8,-8 2,-4 9,4 2,10 10,30 2,42 8,50 3,56 22,66 22,72",
              "10,-22 5,-18 7,-8 3,-4 4,20 6,54 4,58 20,64 22,72"
            )
          ),
          main
        )
      ),
    ]),
} satisfies Record<string, Drawing>;
