import {
  around,
  at,
  bead,
  body,
  crease,
  dome,
  face,
  gleam,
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
import { IVORY } from "./paint.ts";
import type { Drawing, Pen } from "./pen.ts";

const PROFILE =
  "M-19 30C-14 22-7 22-7 13C-14 10-18 3-17-4C-27-4-27-20-17-20C-13-31 8-33 12-19C14-15 13-12 14-10L18-2L14 0L15 3L13 5C15 12 9 12 5 12C3 19 12 22 16 29C6 37-9 37-19 30Z";

const shank = ({ metal }: Pen, width: number): Svg => rod(oval(0, 24, 38, 40), metal, width);

export const BROOCHES_AND_RINGS = {
  flower: ({ main, metal, vary }) => {
    const petals = (count: number, length: number, width: number) =>
      around(count, [
        dome(petal(length, width), main),
        line(petal(length, width), metal.base, 1.3),
        crease(`M0-8V${-length * 0.6}`, 0.7),
      ]);
    const count = vary(6, 12, 5);
    return [
      rod("M-8-14C0 20 14 48 36 70", metal, 4),
      at(
        19,
        48,
        [-82, 38].map((angle) => turned(angle, [face(petal(42, 14), metal), crease("M0 0V-34")]))
      ),
      at(-8, -22, [
        petals(count, 50, 140 / count),
        turned(180 / count, petals(count, 32, 95 / count)),
        around(8, bead(0, -9, 3.4, metal)),
        bead(0, 0, 6.5, vary(IVORY, metal)),
      ]),
    ];
  },
  cameo: ({ main, metal, vary }) => [
    spread(vary(29, 19, 23), 0, 360, (angle) =>
      vary(
        bead(...polar(angle, 50, 63), 5.6, IVORY),
        rod(oval(...polar(angle, 49, 62), 8), metal, 2.4),
        bead(...polar(angle, 48, 61), 8, metal)
      )
    ),
    face(oval(0, 0, 48, 61), metal),
    line(oval(0, 0, 44, 57), metal.edge, 1.4, "0.1 3.4"),
    dome(oval(0, 0, 40, 53), main),
    at(
      2,
      -2,
      [
        dome(PROFILE, IVORY),
        crease(
          "M11-19C4-20 0-12-3-5C-6-3-10-1-15 0M5-25C-3-22-5-13-13-9M-3-26C-8-22-10-17-16-15M7-9h3",
          0.6
        ),
        line("M-8 19Q0 25 7 20", IVORY.dark, 2, "0.1 2.6"),
      ],
      1.3
    ),
  ],
  dragonfly: ({ main, metal, vary, jewel }) => {
    const wing = (length: number, width: number) => [
      face(petal(length, width), main),
      line(`M0 0V${-length}`, metal.base, 0.9),
      mirrored(
        spread(5, 0.2, 0.72, (share) =>
          line(`M0 ${-length * share}l${width * 0.6} -8`, metal.base, 0.8)
        )
      ),
      rod(petal(length, width), metal, 1.4),
    ];
    return turned(vary(-18, 16), [
      mirrored([
        at(3, -18, wing(66, vary(14, 19, 12)), 1, 108),
        at(3, -26, wing(76, vary(15, 21, 13)), 1, 74),
        rod("M2-46Q6-60 14-61", metal, 1),
      ]),
      spread(8, 68, 0, (y) => bead(0, y, 5.4 - y / 24, metal, 6.5)),
      jewel(0, -21, 6.5, 14),
      bead(0, -42, 6.5, metal),
      mirrored(bead(5, -45, 3.2, main)),
    ]);
  },
  starburst: ({ metal, vary, stone, jewel }) => {
    const rays = vary(8, 12, 10);
    return [
      around(rays, face("M0-76L7-28L0 0L-7-28Z", metal)),
      turned(
        180 / rays,
        around(rays, [rod("M0 0V-54", metal, 1.8), jewel(0, -56, vary(6.5, 5), 7.5)])
      ),
      around(rays, jewel(0, -33, 6, vary(10, 6))),
      around(10, stone(0, -19, 4)),
      jewel(0, 0, 13),
    ];
  },
  cocktail: (pen) => {
    const { metal, vary, jewel } = pen;
    return turned(vary(-14, 12), [
      shank(pen, 8),
      mirrored([face("M14-30Q40-22 42 6Q30-10 12-8Z", metal), bead(33, -13, 3.6, IVORY)]),
      at(
        0,
        -30,
        vary(
          [
            spread(17, 0, 360, (angle) => bead(...polar(angle, 29, 33), 5.6, IVORY)),
            jewel(0, 0, 22, 26),
          ],
          [mirrored(jewel(29, 8, 11)), jewel(0, 0, 23)],
          [around(7, jewel(0, -23, 10)), jewel(0, 0, 13)]
        )
      ),
    ]);
  },
  signet: (pen) => {
    const { main, metal, vary } = pen;
    const table = vary(
      oval(0, 0, 32, 23),
      rect(-30, -21, 60, 42, 9),
      "M-20-22H20L32-10V10L20 22H-20L-32 10V-10Z"
    );
    return turned(
      vary(14, -16),
      at(0, -4, [
        shank(pen, 12),
        body("M-44 20C-46-10-42-30-30-44H30C42-30 46-10 44 20C30-10-30-10-44 20Z", metal),
        mirrored(crease("M38-16L41 2M33-12L36-2")),
        at(0, -33, [
          at(0, 0, face(table, metal), 1.16),
          at(0, 0, dome(table, main), 0.92),
          line(
            "M0-11L3-3L12 0L3 3L0 11L-3 3L-12 0L-3-3Z",
            main.metallic ? main.edge : metal.base,
            1.2
          ),
          gleam("M-22-6q3-8 12-10"),
        ]),
      ])
    );
  },
} satisfies Record<string, Drawing>;
