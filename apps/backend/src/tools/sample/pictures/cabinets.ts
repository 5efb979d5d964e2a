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
  rect,
  rod,
  shade,
  spread,
  type Svg,
  times,
} from "./marks.ts";
import { BRASS, GLASS, IRON, IVORY, LEAF, WOOD } from "./paint.ts";
import type { Drawing, Pen } from "./pen.ts";
import { surface } from "./surfaces.ts";

const panel = (pen: Pen, x: number, y: number, width: number, height: number): Svg => [
  surface(rect(x, y, width, height), pen),
  crease(rect(x + 3.5, y + 3.5, width - 7, height - 7), 0.8),
];

const plates = (y: number, count: number, half: number): Svg =>
  spread(count, -half, half, (x) => [
    dome(oval(x, y - 9, 9), IVORY),
    line(oval(x, y - 9, 6), "#6F8FB5", 1),
  ]);

const feet = ({ main }: Pen, x: number, y: number): Svg =>
  mirrored(at(x, y, body(lathe("4,0 8,4 3.5,10"), main)));

export const CABINETS = {
  hutch: (pen) => [
    feet(pen, 44, 70),
    surface(rect(-47, -72, 94, 84), pen),
    shade(rect(-41, -66, 82, 76), 0.35),
    [-42, -17].map((y) => [plates(y, pen.vary(4, 3), 29), surface(rect(-42, y, 84, 3), pen)]),
    [-24, 0, 24].map((x) => at(x, 10, body(lathe("5,-16 4,-13 10,-7 5,0"), IVORY))),
    surface("M-54-80H54L48-70H-48Z", pen),
    surface(rect(-52, 12, 104, 60), pen),
    surface(rect(-56, 9, 112, 5), pen),
    mirrored([
      surface(rect(2, 18, 45, 12), pen),
      bead(24, 24, 2, BRASS),
      panel(pen, 2, 33, 45, 35),
      bead(8, 48, 2, BRASS),
    ]),
  ],
  cabinet: (pen) => [
    feet(pen, 38, 70),
    surface(pen.vary("M-46 72V-62Q0-94 46-62V72Z", "M-46 72V-66H-30V-74H30V-66H46V72Z"), pen),
    shade(rect(-39, -58, 78, 92), 0.5),
    [-30, 1, 32].map((y) => [plates(y, 3, 24), rod(`M-38 ${y}H38`, pen.main, 1.6)]),
    flat(rect(-39, -58, 78, 92), GLASS.base, 0.22),
    gleam("M-32-20L-10-50M8 20L32-14", 4, 0.25),
    mirrored([
      rod(rect(1, -58, 38, 92), pen.main, 2.6),
      line("M2-38Q20-68 38-38", pen.main.base, 1.6),
      bead(4, -6, 1.8, BRASS),
      panel(pen, 1, 40, 40, 27),
      bead(8, 53, 1.8, BRASS),
    ]),
  ],
  drawers: (pen) => {
    const count = pen.vary(3, 4);
    const height = 96 / count;
    return [
      feet(pen, 48, 56),
      surface(rect(-58, -46, 116, 104), pen),
      surface(rect(-63, -52, 126, 7, 2), pen),
      times(count, (row) => [
        panel(pen, -52, -41 + row * height, 104, height - 3),
        mirrored(
          at(
            28,
            -43 + (row + 0.5) * height,
            pen.vary(
              bead(0, 0, 3.2, BRASS),
              rod("M-7-2C-7 6 7 6 7-2", BRASS, 2),
              dome("M-7 3C-7-6 7-6 7 3Z", IRON)
            )
          )
        ),
      ]),
    ];
  },
  credenza: (pen) => [
    mirrored(body("M52 26h8L66 54h-3Z", pen.main)),
    surface(rect(-82, -24, 164, 54, 3), pen),
    mirrored([
      surface(rect(28, -20, 50, 46), pen),
      pen.vary(rod("M34-6V10", BRASS, 2), bead(37, 2, 3.6, BRASS)),
    ]),
    spread(3, -20, 11.4, (y) => [
      surface(rect(-26, y, 52, 14.4), pen),
      rod(`M-8 ${y + 7}H8`, BRASS, 1.8),
    ]),
    at(-48, -24, body(lathe("3,-36 2,-22 13,-10 6,0"), IVORY)),
    at(-28, -24, body(lathe("3,-20 2,-15 10,-7 5,0"), LEAF)),
  ],
  trunk: (pen) => [
    surface(rect(-70, -10, 140, 62, 3), pen),
    surface(
      pen.vary("M-70-10V-22Q-68-46-44-46H44Q68-46 70-22V-10Z", rect(-70, -40, 140, 30, 4)),
      pen
    ),
    [-13, 18, 46].map((y) => [
      face(rect(-71, y, 142, 6), IRON),
      line(`M-66 ${y + 3}H66`, BRASS.light, 1.8, "0.1 8"),
    ]),
    mirrored([
      body(rect(34, pen.vary(-46, -40), 11, pen.vary(98, 92)), WOOD),
      rod(rect(33, 0, 13, 11, 2), BRASS, 2),
      face("M71 36V53H54Q56 38 71 36Z", BRASS),
    ]),
    face(rect(-8, -18, 16, 26, 6), BRASS),
    shade(oval(0, -1, 2, 3.4), 0.7),
  ],
} satisfies Record<string, Drawing>;
