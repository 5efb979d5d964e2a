import {
  around,
  at,
  bead,
  blossom,
  body,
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
  polar,
  rect,
  rod,
  shade,
  spread,
  type Svg,
  turned,
} from "./marks.ts";
import { FLAME, IVORY, LEAF } from "./paint.ts";
import type { Drawing, Pen } from "./pen.ts";
import { type Print, printed } from "./surfaces.ts";

const posy = ({ accent, third }: Pen, x: number, y: number, scale = 1): Svg =>
  at(
    x,
    y,
    [
      mirrored([55, 115].map((angle) => turned(angle, face(petal(24, 6), third)))),
      blossom(13, accent, FLAME),
    ],
    scale
  );

export const TABLEWARE = {
  vase: (pen) => {
    const outline = lathe(
      pen.vary(
        "20,-70 9,-52 14,-34 50,-6 36,44 18,64 22,70",
        "10,-72 6,-30 10,-10 52,24 40,60 20,70",
        "18,-68 14,-58 44,-44 38,10 22,70"
      )
    );
    return [
      body(outline, pen.main),
      pen.vary(printed(outline, "scallops"), posy(pen, 0, pen.vary(6, 32, -14))),
      shade(oval(0, pen.vary(-70, -72, -68), pen.vary(18, 9, 17), 2.4), 0.5),
      gleam(pen.vary("M-28-4Q-33 8-29 24", "M-28 20Q-35 30-32 42", "M-26-38Q-32-26-29-8"), 3.4),
    ];
  },
  ginger: (pen) => {
    const outline = lathe("20,-46 20,-40 56,-26 50,26 28,58 32,68");
    return [
      body(outline, pen.main),
      printed(outline, pen.vary<Print>("flowers", "scallops", "paisley")),
      bead(0, -70, 6, pen.accent),
      body(lathe("6,-66 24,-62 25,-48 29,-44"), pen.main),
      rod("M-28-44H28M-31 67H31", pen.accent, 2.6),
      gleam("M-34-20Q-41-6-37 12", 3.4),
    ];
  },
  crock: ({ main, vary }) => [
    mirrored(rod("M42-34Q60-34 44-18", main, 6)),
    body(lathe("44,-50 42,-42 49,-20 49,30 44,62"), main),
    body(rect(-48, -56, 96, 10, 4), main),
    crease("M-45-34H45M-46 48H46", 0.8),
    at(0, 32, [
      line("M0 0V-34", "#2F4A8A", 2),
      at(0, -36, around(vary(5, 7, 6), flat(petal(14, 5), "#2F4A8A", 0.9))),
      mirrored([40, 75].map((angle) => turned(angle, flat(petal(28, 6), "#2F4A8A", 0.9)))),
    ]),
  ],
  pitcher: (pen) => [
    rod("M22-44C74-62 68 14 32 28", pen.main, 8),
    body(
      "M-48-64Q-20-54 24-62C14-30 44-10 44 26Q44 52 22 62L26 68H-34L-30 62Q-52 52-52 26C-52-10-18-30-48-64Z",
      pen.main
    ),
    rod("M-47-63Q-20-54 23-61M-33 67H25", pen.accent, 2),
    pen.vary(posy(pen, -4, 22), line("M-49 12Q-4 22 42 12M-50 22Q-4 32 43 22", pen.accent.base, 3)),
    gleam("M-32-4Q-42 10-41 28", 3.4),
  ],
  platter: (pen) => [
    spread(25, 0, 360, (angle) => dome(oval(...polar(angle, 68, 51), 11), pen.main)),
    flat(oval(0, 0, 72, 55), pen.main.base),
    printed(oval(0, 0, 73, 56), pen.vary<Print>("flowers", "scallops", "dots")),
    dome(oval(0, 0, 53, 37), IVORY),
    line(oval(0, 0, 53, 37), pen.accent.base, 1.8),
    posy({ ...pen, accent: pen.main, third: LEAF }, 0, 0, 1.3),
  ],
  teapot: (pen) => [
    rod("M40-10C88-30 84 36 38 36", pen.main, 7),
    body("M-40 38C-68 34-60-4-80-20L-68-23C-52-12-56 6-40 6Z", pen.main),
    dome(lathe("22,-28 52,-12 54,32 24,50 28,56"), pen.main),
    bead(0, -48, 6, pen.accent),
    dome("M-24-28C-20-48 20-48 24-28Z", pen.main),
    rod("M-25-28H25M-27 55H27", pen.accent, 2.4),
    posy(pen, 0, 14),
    gleam("M-28-12Q-39-4-40 10", 3.4),
  ],
  decanter: ({ main, vary }) => {
    const outline = lathe(
      vary("14,-44 6,-38 7,-10 52,30 46,62 30,70", "14,-44 7,-38 7,-22 38,-18 38,0 38,64 34,70")
    );
    return [
      at(0, -60, faceted(12, 17, main)),
      faded(0.88, body(outline, main)),
      spread(5, -24, 24, (x) => gleam(`M${x} 22l6 18l-6 18l-6-18Z`, 0.9, 0.6)),
      gleam(vary("M-12 0Q-34 22-36 40", "M-29-6V54"), 3),
      rod("M-13-44H13", main, 3),
    ];
  },
  goblets: ({ main }) =>
    [
      [-48, -6, 0.86],
      [48, -6, 0.86],
      [0, 6, 1.05],
    ].map(([x = 0, y = 0, scale]) =>
      at(
        x,
        y,
        [
          body(lathe("3,0 2,14 8,22 2,30 3,48 22,54 22,57"), main),
          faded(0.9, body(lathe("24,-52 26,-20 18,-2 3,4"), main)),
          face(oval(0, -52, 24, 4), main),
          spread(4, -15, 15, (cut) => gleam(oval(cut, -26, 4, 10), 0.8, 0.6)),
        ],
        scale
      )
    ),
  flatware: ({ main }) => {
    const handle = [
      body(lathe("3,-20 2,10 5,40 11,62 4,74"), main),
      at(0, 58, blossom(6, main, main)),
    ];
    return [
      at(
        -42,
        0,
        [
          handle,
          face(
            "M-3-18C-14-26-12-40-11-72h3l1 30h3l1-30h3l1 30h2l1-30h3l1 30h3l1-30h2C12-40 14-26 3-18Z",
            main
          ),
        ],
        1,
        -5
      ),
      [handle, face("M-4-14V-76C12-70 12-36 8-22L4-14Z", main)],
      at(42, 0, [handle, bead(0, -44, 17, main, 27)], 1, 5),
    ];
  },
  tray: ({ main }) =>
    turned(-12, [
      mirrored(rod("M60-18C90-22 90 22 60 18", main, 5)),
      face(oval(0, 0, 68, 50), main),
      line(oval(0, 0, 65, 47), main.edge, 2.4, "0.1 4.4"),
      dome(oval(0, 0, 56, 38), main),
      faded(0.6, [
        around(8, line(petal(24, 8), main.edge, 0.6)),
        line(oval(0, 0, 46, 30), main.edge, 0.6, "5 3"),
      ]),
    ]),
} satisfies Record<string, Drawing>;
