import {
  at,
  bead,
  blossom,
  body,
  crease,
  dome,
  face,
  flat,
  line,
  mirrored,
  oval,
  petal,
  rect,
  rod,
  shade,
  spread,
  stitches,
  type Svg,
  turned,
} from "./marks.ts";
import { BRASS, FLAME, IRON, IVORY, WOOD } from "./paint.ts";
import type { Drawing } from "./pen.ts";
import { cloth, surface } from "./surfaces.ts";

const hanger = (): Svg => [
  rod("M0-66V-72C10-74 9-85 0-85Q-5-85-6-80", BRASS, 1.6),
  rod("M-28-56L0-66L28-56", WOOD, 3.6),
];

export const HATS_AND_CLOTHES = {
  fedora: (pen) =>
    turned(pen.vary(-8, 6), [
      surface("M-78 14C-70-6 66-8 78 10C74 34 30 46-6 44C-40 42-74 34-78 14Z", pen),
      crease("M-72 16C-56 42 52 46 72 13"),
      surface(
        "M-45 14C-46-10-40-34-30-46Q-14-50 0-42Q16-52 30-46C40-32 46-10 45 14Q0 34-45 14Z",
        pen
      ),
      shade("M-26-41Q0-22 26-41Q12-43 0-37Q-12-43-26-41ZM20-26Q34-20 34-4Q24-10 20-26Z"),
      body("M-45-2Q0 16 45-2V14Q0 34-45 14Z", pen.accent),
      at(
        28,
        14,
        pen.vary<Svg>([face(petal(44, 9), pen.third), crease("M0 0V-38", 0.7)], "", ""),
        1,
        20
      ),
      face(rect(22, 4, 8, 16, 2), pen.accent),
    ]),
  rancher: (pen) => [
    face("M-80-8C-60-10-50 4 0 4S60-10 80-8C70 24 40 30 0 30S-70 24-80-8Z", pen.main),
    shade("M-80-8C-60-10-50 4 0 4S60-10 80-8C70 24 40 30 0 30S-70 24-80-8Z"),
    surface(
      "M-39 18C-40-10-36-38-26-52Q-14-56 0-46Q14-56 26-52C36-38 40-10 39 18Q0 36-39 18Z",
      pen
    ),
    mirrored(shade("M16-40Q30-26 28-6Q18-18 16-40Z", 0.16)),
    body("M-39 4Q0 20 39 4V13Q0 29-39 13Z", pen.vary(WOOD, IRON)),
    spread(pen.vary(5, 3, 7), -28, 28, (x) => bead(x, 16.5 - (x * x) / 190, 3, BRASS)),
    surface("M-80-8C-66 14-40 26 0 28C40 26 66 14 80-8C86 22 46 48 0 50C-46 48-86 22-80-8Z", pen),
  ],
  cloche: (pen) =>
    turned(-8, [
      surface("M-50 16Q-58 34-68 44C-40 60 30 52 66 36Q56 28 50 12Z", pen),
      dome("M-51 20C-58-80 56-82 51 16Q0 38-51 20Z", pen.main),
      body("M-51 2Q0 20 51-2V16Q0 38-51 20Z", pen.accent),
      at(28, 14, [
        [-20, 15, 50].map((angle) => turned(angle, face(petal(pen.vary(36, 48), 9), pen.third))),
        pen.vary(blossom(19, pen.accent, pen.main), bead(0, 0, 8, BRASS)),
      ]),
    ]),
  sunhat: (pen) =>
    turned(-10, [
      surface(
        "M-82 12C-78-22 76-26 82 8C80 30 56 34 36 44C10 54-16 44-40 44C-62 42-82 32-82 12Z",
        pen
      ),
      crease(oval(0, 12, 68, 26) + oval(0, 11, 55, 19), 0.7),
      surface("M-37 8C-42-58 42-58 37 8Q0 26-37 8Z", pen),
      body("M-37-6Q0 10 37-6V8Q0 26-37 8Z", pen.accent),
      face(
        "M26 10Q44 30 40 62L33 55L27 62Q32 34 22 12ZM28 8Q54 20 62 50L53 47L50 55Q44 28 26 13Z",
        pen.accent
      ),
      at(
        25,
        7,
        pen.vary(blossom(16, pen.third, FLAME), [
          [-70, 80].map((angle) => turned(angle, face(petal(22, 11), pen.accent))),
          bead(0, 0, 4.5, pen.accent),
        ])
      ),
    ]),
  gloves: (pen) => {
    const glove = [
      surface(
        "M-17 66L-14 16C-18 4-20-8-20-20L-22-46Q-18-54-14-46L-12-26L-12-58Q-7-66-3-58L-2-28L0-64Q5-71 9-63L8-28L12-56Q17-62 20-54L18-10L27-24Q35-27 33-17C28-4 22 8 15 18L19 66Q0 72-17 66Z",
        pen
      ),
      crease("M-10-16L-7 4M-1-18V4M8-16L5 4M-12 20Q0 24 13 20", 0.9),
      pen.vary(
        spread(3, 32, 54, (y) => bead(9, y, 2.6, IVORY)),
        rod("M-17 64Q0 70 19 64", pen.accent, 5)
      ),
    ];
    return [at(24, -2, glove, 1.05, 12), at(-26, 4, glove, 1.05, -10)];
  },
  dress: (pen) => [
    hanger(),
    cloth(
      "M-17-14H17C36 10 52 40 60 66Q46 78 30 74Q16 82 0 77Q-16 82-30 74Q-46 78-60 66C-52 40-36 10-17-14Z",
      pen
    ),
    mirrored(crease("M10-6Q24 34 30 73M3-4Q6 30 5 60", 1.8)),
    cloth("M-26-60L-15-63Q0-36 15-63L26-60C22-46 28-38 17-12H-17C-28-38-22-46-26-60Z", pen),
    body(rect(-19, -17, 38, 9, 2), pen.accent),
    rod(rect(-4, -17, 8, 9, 2), BRASS, 1.4),
  ],
  jacket: ({ main, vary }) => [
    hanger(),
    flat(rect(-16, -62, 32, 30, 5), main.edge),
    mirrored([
      face("M40-52C58-44 66 6 70 48L53 52L40-6Z", main),
      face("M52 44L70 41L71 52L54 55Z", main),
      face("M0-34L15-62L42-52Q44 0 39 56H0Z", main),
      face(rect(0, 48, 40, 11), main),
      stitches("M4-26H41M5-30V48M17 6L19 48M31 6L28 48", main),
      face("M13-18H35V1L24 7L13 1Z", main),
      bead(24, -12, 2, BRASS),
      vary<Svg>(
        "",
        spread(11, 8, 40, (x) => line(`M${x}-26v${10 + x / 5}`, main.light, 1.2))
      ),
      face("M0-34L14-65L27-55L19-33L12-41Z", main),
    ]),
    spread(5, -22, 53, (y) => bead(0, y, 2.4, BRASS)),
  ],
  kimono: (pen) => [
    rod("M-84-58H84", WOOD, 3.6),
    mirrored(cloth("M28-62H76V2Q76 14 62 14H32Z", pen)),
    cloth("M-30-62H30L38 76H-38Z", pen),
    shade("M-13-62H13L0-36Z", 0.5),
    rod("M-13-62L4-30M13-62L-10-18L-14 74", pen.accent, 5),
    body(rect(-33, -18, 66, 21), pen.accent),
    rod("M-33-7H33", pen.main, 1.8),
  ],
} satisfies Record<string, Drawing>;
