import {
  at,
  bead,
  body,
  crease,
  dome,
  face,
  flat,
  gleam,
  lathe,
  line,
  mirrored,
  oval,
  petal,
  rect,
  rod,
  shade,
  spread,
  type Svg,
  turned,
} from "./marks.ts";
import { BRASS, GLASS, IRON, IVORY, LEAF, type Paint, WOOD } from "./paint.ts";
import type { Drawing, Pen } from "./pen.ts";
import { surface } from "./surfaces.ts";

const turnedLeg = (x: number, y: number, paint: Paint, scale = 1): Svg =>
  at(
    x,
    y,
    body(lathe("5.5,0 5.5,13 5.5,14 2,16 6,19 2.5,22 7,28 5,40 3,52 5,55 2.5,58 2.5,62"), paint),
    scale
  );

const taperedLeg = (x: number, y: number, length: number, splay: number, paint: Paint): Svg =>
  body(`M${x - 4} ${y}h8L${x + splay + 1.6} ${y + length}h-3.2Z`, paint);

/** A top seen from a little above, with its front edge. */
const top = (pen: Pen, half: number, y: number): Svg => [
  surface(`M${16 - half} ${y - 16}H${half - 16}L${half} ${y}H${-half}Z`, pen),
  flat(`M${16 - half} ${y - 16}H${half - 16}L${half} ${y}H${-half}Z`, "#FFFFFF", 0.14),
  crease(`M${11 - half} ${y - 11}H${half - 11}M${6 - half} ${y - 6}H${half - 6}`, 0.5),
  surface(rect(-half, y, half * 2, 6), pen),
];

const jugOfLeaves = (x: number, y: number): Svg =>
  at(x, y, [
    at(
      0,
      -17,
      [-42, -14, 12, 40].map((angle) => turned(angle, face(petal(24, 5), LEAF)))
    ),
    body(lathe("6,-20 3,-15 10,-8 6,0"), IVORY),
  ]);

const buttons = (count: number, half: number, y: number, { edge }: Paint): Svg =>
  spread(count, -half, half, (x) => [
    crease(`M${x - 6} ${y - 6}l12 12m0-12l-12 12`, 0.6),
    flat(oval(x, y, 1.4), edge),
  ]);

export const TABLES_AND_SEATS = {
  farmtable: (pen) => [
    mirrored([turnedLeg(52, -10, pen.main, 0.9), shade(rect(47, 0, 10, 10))]),
    surface(rect(-70, -8, 140, 16), pen),
    pen
      .vary([0], [-30, 30], [])
      .map((x) => [crease(rect(x - 19, -3, 38, 9), 0.9), bead(x, 1.5, 2, BRASS)]),
    mirrored(turnedLeg(68, -6, pen.main, 1.05)),
    top(pen, 83, -12),
    jugOfLeaves(pen.vary(-24, 22), -19),
  ],
  trestle: (pen) => [
    surface(rect(-62, 24, 124, 8), pen),
    mirrored(
      at(48, 0, [
        pen.vary(
          body(lathe("12,-6 5,4 15,20 10,34 5,44 12,52"), pen.main),
          rod("M-16-6L16 50M16-6L-16 50", pen.main, 8)
        ),
        surface("M-23 58Q-22 49-10 49H10Q22 49 23 58Z", pen),
        bead(0, 24, 2.6, IRON),
      ])
    ),
    top(pen, 83, -12),
    jugOfLeaves(pen.vary(20, 0, -26), -19),
  ],
  pedestal: (pen) => [
    mirrored(rod("M3 42C22 36 24 64 40 68", pen.main, 6)),
    body(lathe("9,-26 3,-16 8,-10 3,-4 13,20 4,30 9,36 8,50"), pen.main),
    rod("M0 46V74", pen.main, 6),
    body("M-52-30v6a52 13 0 0 0 104 0v-6Z", pen.main),
    surface(oval(0, -30, 52, 13), pen),
    jugOfLeaves(0, -30),
  ],
  coffeetable: (pen) => [
    mirrored([taperedLeg(36, 4, 34, 8, pen.main), taperedLeg(52, 6, 44, 14, pen.main)]),
    pen.vary(surface(rect(-56, 24, 112, 4), pen), ""),
    body("M-80-2v5a80 16 0 0 0 160 0v-5Z", pen.main),
    surface(oval(0, -2, 80, 16), pen),
    jugOfLeaves(26, -2),
    face(rect(-42, -8, 34, 5), IVORY),
  ],
  desk: (pen) => [
    mirrored([taperedLeg(50, 0, 50, 0, pen.main), turnedLeg(62, 8, pen.main, 0.9)]),
    surface("M-68-10H68V20H30V6H-30V20H-68Z", pen),
    mirrored([[-2, 9].map((y) => [crease(rect(34, y, 30, 9), 0.9), bead(49, y + 4.5, 2, BRASS)])]),
    bead(0, 0, 2, BRASS),
    top(pen, 74, -12),
    surface(rect(-56, -48, 112, 22, 3), pen),
    spread(4, -51, 27, (x) => [crease(rect(x, -43, 24, 13), 0.9), bead(x + 12, -36.5, 1.6, BRASS)]),
  ],
  windsor: (pen) => [
    mirrored([
      rod("M18 16L24 64", pen.main, 3.6),
      at(26, 16, turnedLeg(0, 0, pen.main), 0.98, -10),
    ]),
    rod("M-30 50H30", pen.main, 3),
    spread(7, -1, 1, (share) =>
      rod(`M${share * 21} 8L${share * 31} ${-73 + share * share * 19}`, pen.main, 1.9)
    ),
    rod("M-28 8C-58-102 58-102 28 8", pen.main, 4.4),
    pen.vary(mirrored(rod("M0-26Q46-26 46-12L36 12", pen.main, 3.6)), ""),
    surface("M-30 4H30Q44 14 38 22Q0 30-38 22Q-44 14-30 4Z", pen),
  ],
  armchair: (pen) => [
    mirrored(rod("M38 46Q46 56 41 68", WOOD, 6)),
    dome(
      pen.vary(
        "M-42 20L-46-46Q-44-68 0-70Q44-68 46-46L42 20Z",
        "M-40 20C-66-40-44-68 0-68S66-40 40 20Z"
      ),
      pen.main
    ),
    [-46, -30, -14].map((y, row) => buttons(row === 1 ? 4 : 3, row === 1 ? 24 : 16, y, pen.main)),
    face(rect(-48, 28, 96, 22, 4), pen.main),
    dome(rect(-38, 10, 76, 22, 9), pen.main),
    mirrored([
      body("M36 48V2C32-18 64-20 62-2Q60 6 54 10L51 48Z", pen.main),
      crease(oval(48, -4, 6)),
    ]),
    line("M-48 46H48", BRASS.base, 2, "0.1 4"),
  ],
  lounge: ({ main }) => [
    mirrored(rod("M36-30L38 54", WOOD, 4.4)),
    dome("M-42-50Q-42-58-32-58H32Q42-58 42-50L38 16H-38Z", main),
    [-36, -14].map((y) => buttons(3, 20, y, main)),
    face(rect(-50, 30, 100, 7), WOOD),
    dome("M-38 8H38Q50 18 48 26Q48 32 40 32H-40Q-48 32-48 26Q-50 18-38 8Z", main),
    mirrored([taperedLeg(53, -2, 68, 5, WOOD), rod("M42-16L58-2", WOOD, 7)]),
  ],
  sofa: ({ main, vary }) => [
    mirrored(at(64, 38, body(lathe("5,0 7,5 3,12"), WOOD))),
    face(
      vary(rect(-70, -36, 140, 56, 10), "M-70 20V-24Q-68-34-44-32Q0-58 44-32Q68-34 70-24V20Z"),
      main
    ),
    buttons(7, 48, -22, main),
    buttons(8, 56, -9, main),
    face(rect(-72, 20, 144, 20, 3), main),
    [-60, 0].map((x) => dome(rect(x, 6, 60, 18, 7), main)),
    mirrored([body("M58 40V-4C54-26 88-26 85-8Q83 0 77 3L75 40Z", main), crease(oval(71, -10, 6))]),
    line("M-72 36H72", BRASS.base, 1.8, "0.1 4"),
  ],
  stool: ({ main }) => [
    mirrored([rod("M6-22Q18-16 20 56", main, 3.6), rod("M6-26C30-26 28 10 42 70", main, 5)]),
    rod(oval(0, 36, 33, 8), main, 3),
    rod("M0-48V6", main, 6),
    spread(8, -42, 2, (y) => gleam(`M-3 ${y}l6-2`, 0.7)),
    body(rect(-11, -30, 22, 11, 2), main),
    body("M-38-58v7a38 10 0 0 0 76 0v-7Z", WOOD),
    face(oval(0, -58, 38, 10), WOOD),
  ],
  bed: ({ main }) => {
    const end = (half: number, y: number, foot: number) => [
      spread(7, -0.75, 0.75, (share) => [
        rod(`M${share * half} ${y - 16 + share * share * 22}V${foot - 16}`, main, 1.8),
        bead(share * half, y + 16, 2.4, main),
      ]),
      rod(
        `M${-half} ${y + 6}Q0 ${y - 38} ${half} ${y + 6}M${-half} ${foot - 16}H${half}`,
        main,
        3.2
      ),
      mirrored([rod(`M${half} ${y - 6}V${foot}`, main, 4.6), bead(half, y - 9, 4.6, BRASS)]),
    ];
    return [
      end(48, -48, 30),
      face("M-46-12H46L64 26V46H-64V26Z", IVORY),
      mirrored(dome(rect(3, -24, 38, 17, 7), IVORY)),
      face("M-50-2H50L56 10H-56Z", GLASS),
      end(66, 18, 70),
    ];
  },
} satisfies Record<string, Drawing>;
