import {
  around,
  at,
  bead,
  blossom,
  body,
  crease,
  dial,
  dome,
  face,
  flat,
  gleam,
  lathe,
  line,
  mirrored,
  oval,
  petal,
  polar,
  rect,
  rod,
  spread,
  type Svg,
  turned,
} from "./marks.ts";
import { BRASS, FLAME, GLASS, IRON, IVORY, LEAF, type Paint, WOOD } from "./paint.ts";
import type { Drawing } from "./pen.ts";
import { surface } from "./surfaces.ts";

const framed = (halfWidth: number, halfHeight: number, frame: Paint, picture: Svg): Svg => {
  const edge = rect(-halfWidth, -halfHeight, halfWidth * 2, halfHeight * 2);
  return [
    face(edge, IVORY),
    picture,
    rod(edge, frame, frame === BRASS ? 10 : 5),
    frame === BRASS ? line(edge, frame.edge, 2, "0.1 5") : "",
  ];
};

const lookingGlass = (rx: number, ry: number): Svg => [
  face(oval(0, 0, rx, ry), GLASS),
  gleam(
    `M${-rx * 0.6} 0L${rx * 0.1} ${-ry * 0.6}M${-rx * 0.45} ${ry * 0.3}L${rx * 0.5} ${-ry * 0.5}`,
    rx / 10
  ),
];

export const CURIOS = {
  mirror: ({ main, vary }) =>
    at(0, 6, [
      vary(
        spread(25, 0, 360, (angle) => bead(...polar(angle, 48, 63), 6, main)),
        ""
      ),
      at(0, -62, [
        mirrored(rod("M6-2C16-20 36-10 30 2", main, 4)),
        spread(5, -56, 56, (angle) => turned(angle, face(petal(24, 7), main))),
      ]),
      lookingGlass(43, 58),
      rod(oval(0, 0, 43, 58), main, 9),
      line(oval(0, 0, 43, 58), main.edge, 1.6, "0.1 4"),
    ]),
  sunburst: ({ main, vary }) => [
    turned(
      180 / vary(16, 20),
      around(vary(16, 20), face(vary(petal(64, 7), "M0 0L-4-62H4Z"), main))
    ),
    around(vary(16, 20), face(vary(petal(80, 8), "M0 0L-4-74L0-80L4-74Z"), main)),
    lookingGlass(30, 30),
    rod(oval(0, 0, 31), main, 6),
  ],
  mantel: (pen) => [
    mirrored(bead(56, 48, 6, BRASS, 4)),
    surface(
      pen.vary(
        "M-76 38V26C-40 24-48-48 0-48S40 24 76 26V38Z",
        "M-66 38V0H-52V-20H-38V-44H38V-20H52V0H66V38Z"
      ),
      pen
    ),
    surface(rect(-78, 36, 156, 10, 2), pen),
    at(0, -6, [dial(28), rod(oval(0, 0, 29), BRASS, 3.6)]),
  ],
  station: ({ main }) => [
    rod(oval(0, -68, 10), main, 3.6),
    at(0, 8, [dial(57), rod(oval(0, 0, 61), main, 11), around(8, bead(0, -61, 1.8, BRASS))]),
  ],
  landscape: ({ main, accent, vary }) =>
    framed(70, 52, BRASS, [
      face(rect(-70, -52, 140, 70), GLASS),
      flat(oval(vary(30, -26), -18, 11), FLAME.light),
      flat("M-70 0Q-36-26-4-4T70-10V52H-70Z", accent.base),
      flat("M-70 16Q-20-4 20 12T70 8V52H-70Z", main.base),
      flat("M-70 34Q0 14 70 36V52H-70Z", main.dark),
      flat("M-6 52Q24 30 8 10H11Q38 30 22 52Z", IVORY.dark),
      at(vary(-38, 44), 20, [
        rod("M0 0V-20", WOOD, 3),
        [
          [-9, -22],
          [9, -23],
          [0, -33],
        ].map(([x = 0, y = 0]) => dome(oval(x, y, 12, 10), LEAF)),
      ]),
    ]),
  abstract: ({ main, accent, third, vary }) =>
    framed(
      54,
      70,
      IRON,
      turned(
        vary(0, 180),
        vary(
          [
            flat(oval(-8, -22, 28), main.base),
            flat(rect(-8, -10, 44, 52), accent.base, 0.85),
            flat("M-38 52A26 26 0 0 1 14 52Z", third.dark),
            line("M-36 12L34-50", IRON.base, 1.2),
          ],
          [
            flat(rect(-38, -54, 76, 58, 3), main.base),
            flat(rect(-38, 8, 76, 28, 3), accent.base),
            flat(rect(-38, 40, 76, 14, 3), main.dark),
          ],
          [
            [main, accent, third, main].map((paint, ring) =>
              line(
                `M${-36 + ring * 10} 50V-12a${36 - ring * 10} ${36 - ring * 10} 0 0 1 ${72 - ring * 20} 0V50`,
                paint.base,
                7
              )
            ),
          ]
        )
      )
    ),
  botanical: ({ main, accent, vary }) =>
    framed(52, 68, vary(BRASS, WOOD), [
      line(rect(-40, -56, 80, 112), IVORY.edge, 0.5),
      line("M0 46Q-4 10 2-26M-1 16Q12 8 20-4M-1 10Q-14 4-21-10", LEAF.dark, 1.4),
      [
        [40, -58],
        [34, 54],
        [22, -48],
      ].map(([y = 0, angle]) => at(-1, y, face(petal(26, 8), LEAF), 1, angle)),
      at(2, -30, blossom(19, main, FLAME)),
      at(22, -5, blossom(11, main, accent)),
      at(-22, -11, blossom(10, main, accent)),
    ]),
  radio: (pen) => [
    mirrored(face(rect(38, 42, 16, 8, 2), IRON)),
    surface(pen.vary(rect(-70, -42, 140, 86, 16), "M-70 44V-8Q-68-50 0-50T70-8V44Z"), pen),
    face(rect(-56, -20, 56, 52, 6), IVORY),
    spread(6, -13, 25, (y) => rod(`M-56 ${y}H0`, pen.main, 2.8)),
    at(33, -6, [
      dome(oval(0, 0, 19), FLAME),
      around(16, line("M0-16V-13", IRON.base, 0.7)),
      line("M-8 9L9-10", IRON.base, 1.4),
      rod(oval(0, 0, 20), BRASS, 3),
    ]),
    [20, 46].map((x) => bead(x, 28, 6.5, IVORY)),
  ],
  weathervane: ({ main }) => [
    rod("M0 0V78M-62 24H56M-26 56H26", main, 3),
    face("M74 24L52 14V34ZM-50 24L-60 13H-78L-68 24L-78 35H-60Z", main),
    bead(0, 40, 7, main),
    mirrored(bead(28, 56, 3.6, main)),
    at(
      -10,
      -14,
      [-8, -30, -52, -74, -96].map((angle) =>
        turned(angle, face("M0 0C14-24 4-52-16-52C-2-40-4-20-8-2Z", main))
      )
    ),
    face("M24-62Q20-76 28-72Q32-80 36-72Q44-76 40-62Z", main),
    face(
      "M-20-18C-4-16 12-22 18-46C20-68 40-68 42-56L52-51L42-48Q46-36 38-38C46-10 26 6 8 8L6 22H0L-2 8C-14 4-20-6-20-18Z",
      main
    ),
    crease("M22-22Q12 2-10-10M16-20Q8-6-4-12"),
    flat(oval(35, -56, 1.6), main.light),
  ],
  urn: ({ main }) => [
    at(
      0,
      -28,
      spread(9, -76, 76, (angle, index) => turned(angle, face(petal(index % 2 ? 46 : 56, 9), LEAF)))
    ),
    mirrored(rod("M32-8C62-14 58 22 28 22", main, 4)),
    body(lathe("48,-32 32,-22 32,4 40,18 20,36 5,40 8,52 24,62"), main),
    spread(7, -24, 24, (x) => crease(`M${x * 1.2} 12Q${x * 1.1} 26 ${x * 0.4} 35`)),
    rod("M-47-32H47M-33 7H33", main, 4),
    face(rect(-29, 61, 58, 12), main),
  ],
  can: ({ main }) => [
    rod("M-8-26C-8-72 50-72 50-26M52-16C86-16 84 34 56 38", main, 4),
    body("M-14 50L-66-24L-60-29L-12 24Z", main),
    at(-63, -27, [body("M-4 2L-14-16H14L4 2Z", main), face(oval(0, -16, 14, 4.6), BRASS)], 1, -38),
    body("M-12-26H54L58 58H-16Z", main),
    rod("M-12-26H54M-13-6H55M-15 40H57M-16 58H58", main, 2.4),
  ],
} satisfies Record<string, Drawing>;
