import {
  around,
  at,
  bead,
  blossom,
  body,
  chain,
  crease,
  face,
  flat,
  gleam,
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
import { BRASS, IVORY, type Paint, WOOD } from "./paint.ts";
import type { Drawing } from "./pen.ts";
import { type Print, surface } from "./surfaces.ts";

const kissLock = (y: number, metal: Paint): Svg => [
  bead(-4, y, 4.6, metal),
  bead(4, y - 1, 4.6, metal),
];

export const BAGS_AND_BELTS = {
  handbag: ({ main, metal, vary }) => [
    rod(vary("M-26-18C-30-80 30-80 26-18", "M-28-18V-46Q-28-64 0-64T28-46V-18"), main, 5),
    vary(
      [
        face("M-50-22H50L63 50Q64 62 52 62H-52Q-64 62-63 50Z", main),
        shade("M-52-10H52L56 20Q0 36-56 20Z"),
        face("M-50-22H50L55 14Q0 30-55 14Z", main),
        stitches("M-47-17L-50 11Q0 25 50 11L47-17", main),
        face(rect(-9, 13, 18, 16, 3), metal),
        bead(0, 21, 3.4, metal),
      ],
      [
        kissLock(-27, metal),
        face("M-48-20H48C62 10 70 40 58 62H-58C-70 40-62 10-48-20Z", main),
        mirrored(crease("M40-14Q52 20 50 56")),
        rod("M-52-4L-48-20H48L52-4", metal, 4),
      ],
      [
        face("M-62 54C-66-6-40-26 0-26S66-6 62 54Q62 62 54 62H-54Q-62 62-62 54Z", main),
        stitches("M-56 44C-58-2-36-20 0-20S58-2 56 44Z", main),
        mirrored([face("M21-18H33V8L27 15L21 8Z", main), bead(27, 5, 2.2, metal)]),
        face(rect(-7, 20, 14, 9, 2), metal),
      ]
    ),
    mirrored([rod(oval(27, -22, 4), metal, 2), body(rect(38, 62, 9, 3), metal)]),
    gleam("M-50 30L-52 48", 3, 0.25),
  ],
  clutch: (pen) => {
    const { main, metal, vary, jewel } = pen;
    const flap = vary(
      "M-70-38H70V-22L0 16L-70-22Z",
      "M-70-38H70V-16Q0 46-70-16Z",
      "M-70-38H70V-10L40 14H-40L-70-10Z"
    );
    return turned(vary(-8, 7), [
      chain("M-66-34C-70-84 30-84 66-34", metal),
      surface(rect(-70, -38, 140, 86, 7), pen),
      stitches(rect(-65, -33, 130, 76, 4), main),
      at(0, 4, shade(flap)),
      surface(flap, pen),
      rod(flap, metal, 1.4),
      vary(jewel(0, 13, 8), at(0, 14, blossom(12, metal, metal))),
    ]);
  },
  purse: (pen) => {
    const { main, metal, vary } = pen;
    return [
      chain("M-32-24C-34-98 34-98 32-24", metal),
      spread(15, -42, 42, (x) =>
        line(`M${x} ${58 - (x * x) / 130}v${vary(18, 11)}`, metal.base, 2.4, "0.1 3")
      ),
      kissLock(-39, metal),
      surface(
        "M-36-22Q0-42 36-22C66 10 62 62 0 62S-66 10-36-22Z",
        pen,
        vary<Print | undefined>(undefined, "scallops", undefined)
      ),
      mirrored(crease("M28-20Q42 4 40 30M16-26Q22-14 23-4", 1.6)),
      rod("M-42-4L-36-22Q0-42 36-22L42-4", metal, 5.5),
      at(0, 22, [
        mirrored([62, 118].map((angle) => turned(angle, face(petal(30, 7), metal)))),
        blossom(15, metal, main),
      ]),
    ];
  },
  satchel: ({ main, metal, vary }) => [
    rod(vary("M-62-20C-74-98 74-98 62-20", "M-20-32C-22-62 22-62 20-32"), main, 5.5),
    face(rect(-65, -32, 130, 92, 9), main),
    stitches(rect(-60, -20, 120, 75, 6), main),
    shade(rect(-65, -10, 130, 35, 12)),
    face(rect(-67, -34, 134, 54, 12), main),
    stitches(rect(-62, -29, 124, 44, 9), main),
    mirrored([
      face("M29-34H43V42L36 49L29 42Z", main),
      shade("M29-34H43V42L36 49L29 42Z", 0.16),
      rod(rect(27, 15, 18, 15, 3), metal, 2.4),
      rod("M36 15V25", metal, 1.4),
      bead(36, -22, 2.2, metal),
    ]),
    vary<Svg>("", "", face(rect(-10, -6, 20, 12, 2), metal)),
  ],
  tote: (pen) => [
    at(5, -3, rod("M-26-14C-32-84 32-84 26-14", WOOD, 3.6)),
    surface("M-66-18Q0-8 66-18L50 56Q0 72-50 56Z", pen),
    flat("M-59 14Q0 26 59 14L56 28Q0 41-56 28Z", pen.accent.base, 0.85),
    pen.vary(
      line("M-53 37Q0 50 53 37", pen.third.base, 3),
      at(0, 27, blossom(15, IVORY, pen.third))
    ),
    rod("M-66-18Q0-8 66-18", pen.main, 5),
    rod("M-26 0C-36-84 36-84 26 0", WOOD, 4.2),
    mirrored([face(rect(21, -6, 10, 15, 4), WOOD), bead(26, 3, 1.8, BRASS)]),
  ],
  belt: ({ main, metal, vary }) =>
    turned(vary(-12, 10), [
      flat("M-72-16C-72-52 72-52 72-16V6C72-30-72-30-72 6Z", main.dark),
      rod("M-72-16C-72-52 72-52 72-16", main, 1.6),
      body("M-72-16C-72 20 72 20 72-16V8C72 44-72 44-72 8Z", main),
      stitches("M-69-4C-52 20 52 20 69-4M69 12C52 37-52 37-69 12", main),
      face("M-8 11Q26 10 46 6L58 14L48 29Q24 35-8 35Z", main),
      [22, 32, 42].map((x) => shade(oval(x, 25 - x / 7, 1.6), 0.6)),
      vary<Svg>(
        "",
        "",
        [-60, -48, -36].map((x) => bead(x, 25 - (x * x) / 290, 4, metal))
      ),
      rod(vary(rect(-24, 4, 32, 38, 6), oval(-8, 23, 19, 21)), metal, 5),
      rod("M-24 23H0", metal, 3),
    ]),
  buckle: ({ metal, vary, jewel }) => {
    const plate = vary(oval(0, 0, 62, 46), rect(-60, -43, 120, 86, 20));
    const scroll = "M20-4C26-30 52-24 47-9C44-1 34-6 38-12";
    return [
      face(rect(-104, -22, 208, 44), WOOD),
      stitches("M-100-17H100M-100 17H100", WOOD),
      face(plate, metal),
      rod(plate, metal, 5),
      line(plate, metal.edge, 2.2, "0.1 5"),
      [0, 180].map((angle) =>
        turned(angle, [
          mirrored([rod(scroll, metal, 2.2), at(5, -31, face(petal(17, 5), metal), 1, 85)]),
        ])
      ),
      vary(
        jewel(0, 0, 17, 22),
        [around(8, jewel(0, -17, 4.4, 7)), jewel(0, 0, 7)],
        face("M0-26L7-8L26-8L11 4L16 23L0 12L-16 23L-11 4L-26-8L-7-8Z", metal)
      ),
      vary<Svg>("", "", jewel(0, 0, 7)),
    ];
  },
} satisfies Record<string, Drawing>;
