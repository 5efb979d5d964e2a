import {
  around,
  at,
  bead,
  blossom,
  body,
  chain,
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
  type Spot,
  spread,
  type Svg,
  times,
  turned,
} from "./marks.ts";
import { IRON, IVORY, WOOD } from "./paint.ts";
import type { Drawing, Pen } from "./pen.ts";
import { surface } from "./surfaces.ts";

const HEART = "M0 30C-44 2-28-34 0-16C28-34 44 2 0 30Z";
const TEARDROP = "M0-30C8-14 21-2 21 11A21 21 0 0 1-21 11C-21-2-8-14 0-30Z";

/** Marks strung on a loop between two angles, each turned to hang outwards. 180 is the bottom. */
function strung(
  count: number,
  reach: number,
  [rx, ry]: Spot,
  draw: (nearness: number, index: number) => Svg
): Svg {
  return spread(count, 180 - reach, 180 + reach, (angle, index) =>
    at(...polar(angle, rx, ry), draw(1 - Math.abs(angle - 180) / reach, index), 1, angle - 180)
  );
}

/** Beads that touch, growing towards the bottom of a closed loop. */
function threaded(
  [rx, ry]: Spot,
  small: number,
  large: number,
  draw: (x: number, y: number, r: number, index: number) => Svg
): Svg {
  const beads: Svg[] = [];
  for (let angle = 180, index = 0; angle > 1; index++) {
    const r = small + (large - small) * (angle / 180) ** 2;
    const [x, y] = polar(angle, rx, ry);
    const [nextX, nextY] = polar(angle - 1, rx, ry);
    beads.unshift(draw(x, y, r, index), draw(-x, y, r, index));
    angle -= (r * 1.92) / Math.hypot(nextX - x, nextY - y);
  }
  return beads;
}

/** A chain from the top of the picture, down to a bail at this height. */
const hanger = ({ metal }: Pen, y: number): Svg => [
  mirrored(chain(`M52-104C50-60 24 ${y - 26} 0 ${y - 4}`, metal)),
  rod(oval(0, y, 2.6, 5.5), metal, 2.2),
];

export const NECKLACES = {
  beads: ({ main, accent, third, metal, vary, stone }) => [
    threaded(vary<Spot>([56, 68], [64, 62]), 3.6, vary(10, 7.5, 12), (x, y, r, index) =>
      index % vary(3, 2, 4) === 1
        ? bead(x, y, r, index % 2 ? accent : third)
        : vary(bead(x, y, r, main), stone(x, y, r))
    ),
    body(rect(-7, vary(-71, -65), 14, 6, 3), metal),
  ],
  strands: ({ main, metal, vary, jewel }) => [
    times(vary(3, 2), (strand) =>
      at(
        0,
        -20 + strand * 9.5,
        threaded([47 + strand * 7.5, 47 + strand * 9.5], 2.8, vary(5.4, 7), (x, y, r) =>
          bead(x, y, r, main)
        )
      )
    ),
    face(rect(-11, -73, 22, 12, 4), metal),
    vary<Svg>(
      "",
      at(46, 26, [blossom(18, metal, metal), jewel(0, 0, 6)]),
      jewel(0, vary(68, 54), 8, 11)
    ),
  ],
  pendant: (pen) => {
    const { main, metal, vary, jewel } = pen;
    const halo = spread(19, 0, 360, (angle) => bead(...polar(angle, 23, 30), 4, metal));
    const scroll = mirrored(
      rod("M0-30C26-36 34-8 16-10C8-12 12-22 18-19M16-10C34 6 18 22 0 26", metal, 2.4)
    );
    return [
      hanger(pen, -8),
      at(
        0,
        32,
        vary(
          [
            at(0, 0, face(TEARDROP, metal), 1.2),
            at(0, 1, dome(TEARDROP, main)),
            gleam("M-13 10q0-9 7-17", 3),
          ],
          [halo, jewel(0, 0, 17, 24)],
          [jewel(0, -26, 7), jewel(0, -6, 9.5), jewel(0, 23, 15)],
          [scroll, jewel(0, 2, 10, 13), jewel(0, 36, 5, 8)],
          [rod(oval(0, -3, 31), metal, 4), rod("M0-33V-16", metal, 1.6), jewel(0, 2, 16)],
          [
            around(4, jewel(0, -20, 9, 12)),
            around(4, bead(14, 14, 3.4, metal)),
            bead(0, 0, 7, metal),
          ]
        )
      ),
    ];
  },
  geometric: (pen) => {
    const { main, metal, vary, jewel } = pen;
    const inlaid = (d: string) => [face(d, main), rod(d, metal, 2)];
    return [
      hanger(pen, -12),
      vary(
        [
          [2, 1].map((step) =>
            mirrored(inlaid(rect(step * 12 - 5, -6 + step * 8, 11, 72 - step * 22)))
          ),
          inlaid("M-7-6H7V62L0 74L-7 62Z"),
        ],
        [
          inlaid("M0-6L38 28L0 72L-38 28Z"),
          rod("M-38 28H38M0-6L-16 28L0 72L16 28Z", metal, 1.4),
          jewel(0, 28, 7),
        ],
        [
          inlaid("M-42 22A42 42 0 0 0 42 22Z"),
          at(
            0,
            22,
            spread(5, 120, 240, (angle) => turned(angle, rod("M0 0V-41", metal, 1.3)))
          ),
          rod("M-42 22L0-6L42 22", metal, 1.8),
          jewel(0, 22, 9),
        ]
      ),
    ];
  },
  locket: (pen) => {
    const { main, metal, vary } = pen;
    const outline = vary(oval(0, 2, 24, 30), HEART, oval(0, 2, 28));
    const sprig = [
      around(4, face(petal(13, 5), metal)),
      turned(45, around(4, face(petal(9, 3), metal))),
    ];
    return [
      hanger(pen, vary(-13, 0, -11)),
      at(0, 28, [
        at(2.5, 1, face(outline, metal), 1.32),
        at(0, 0, face(outline, metal), 1.32),
        at(0, 0, line(outline, metal.edge, 1, "0.1 2.6"), 1.2),
        at(0, 0, dome(outline, main), 1.06),
        at(0, 3, [vary(sprig, blossom(14, metal, metal)), bead(0, 0, 3, IVORY)]),
        gleam("M-19-2q1-8 7-12", 2.4),
      ]),
    ];
  },
  bib: ({ metal, vary, jewel }) =>
    at(0, -22, [
      chain(oval(0, 0, 50, 50), metal),
      strung(vary(9, 11, 7), 72, [50, 50], (nearness) => [
        rod(`M0 0V${8 + nearness * 26}`, metal, 1.2),
        nearness > 0.4 ? jewel(0, 7 + nearness * 8, 3.2) : "",
        jewel(0, 15 + nearness * 22, 3.6 + nearness * vary(3.5, 2), 6 + nearness * 4.5),
      ]),
      strung(19, 108, [50, 50], () => jewel(0, 0, 3.8)),
    ]),
  squash: ({ main, metal, vary, jewel }) => [
    at(0, -26, [
      threaded([42, 50], 2.8, 4, (x, y, r) => bead(x, y, r, metal)),
      strung(vary(8, 10), 98, [45, 53], (nearness) =>
        nearness < 0.8
          ? [
              at(
                0,
                10,
                [-38, 0, 38].map((a) => turned(180 + a, face(petal(14, 4), metal)))
              ),
              bead(0, 9, 4, metal),
              jewel(0, 0, 4.6, 6),
            ]
          : ""
      ),
    ]),
    at(0, 54, [
      rod("M-11 20A23 23 0 1 1 11 20", metal, 10),
      spread(9, -145, 145, (angle) => bead(...polar(angle, 23), 4.4, main)),
      jewel(0, -5, 5, 8),
    ]),
  ],
  choker: (pen) => {
    const { main, metal, vary, jewel } = pen;
    return at(0, -16, [
      flat("M-68-12C-68-46 68-46 68-12V6C68-28-68-28-68 6Z", main.dark),
      mirrored(
        vary<Svg>(
          [chain("M10 34Q30 62 44 26M44 26Q58 42 64 14", metal), bead(29, 51, 3.4, main, 5)],
          ""
        )
      ),
      surface("M-68-12C-68 24 68 24 68-12V6C68 44-68 44-68 6Z", pen),
      line("M-68 6C-68 44 68 44 68 6", main.dark, 3.4, "0.1 4"),
      chain("M0 40V62", metal),
      at(0, 28, [
        around(12, bead(0, -15, 3.4, metal)),
        vary(jewel(0, 0, 11), bead(0, 0, 12, IVORY), blossom(14, metal, main)),
      ]),
      jewel(0, 68, 6, 10),
    ]);
  },
  bolo: ({ metal, vary, jewel }) => [
    mirrored([
      rod("M0-80C52-80 34-38 5-6C2 20 14 36 15 58", vary(IRON, WOOD), 3.4),
      at(15, 56, [body(lathe("3,0 3,10 1.6,20"), metal), bead(0, 22, 2.8, metal)]),
    ]),
    at(0, -6, [
      vary(
        spread(17, 0, 360, (angle) => bead(...polar(angle, 20, 26), 4.6, metal)),
        face("M0-32L26-18V14L0 34L-26 14V-18Z", metal),
        around(12, face(petal(33, 10), metal))
      ),
      jewel(0, 0, 14, 19),
    ]),
  ],
} satisfies Record<string, Drawing>;
