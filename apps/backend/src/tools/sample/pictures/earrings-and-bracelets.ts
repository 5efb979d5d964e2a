import {
  around,
  at,
  bead,
  body,
  chain,
  dome,
  face,
  faceted,
  flat,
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
import type { Drawing, Pen } from "./pen.ts";

/** Two earrings side by side, one a little lower. */
const pair = (earring: Svg, gap = 36): Svg => [at(-gap, -5, earring), at(gap, 5, earring)];

const hook = ({ metal }: Pen): Svg => [
  rod("M0-40V-54C0-70 18-70 17-54C17-48 14-44 15-38", metal, 1.6),
  bead(0, -43, 3.2, metal),
];

export const EARRINGS_AND_BRACELETS = {
  drops: (pen) => {
    const { metal, vary, jewel } = pen;
    return pair([
      hook(pen),
      vary(
        [
          rod("M0-40V10", metal, 1.6),
          jewel(0, -28, 7),
          bead(0, -12, 4, metal),
          jewel(0, 22, 17, 27),
        ],
        [
          rod("M0-40C-6-20-24-18-22 6H22C24-18 6-20 0-40", metal, 2.2),
          jewel(0, -9, 8),
          [-19, 0, 19].map((x) => [
            chain(`M${x} 7v${x ? 14 : 26}`, metal),
            jewel(x, x ? 30 : 46, 6.5, 11),
          ]),
        ],
        [rod("M0-40V30", metal, 1.6), jewel(0, -28, 7), jewel(0, -3, 11), jewel(0, 33, 17)],
        [
          face("M0-40L25 10L0 62L-25 10Z", metal),
          line("M0-31L20 10L0 53L-20 10Z", metal.edge, 1.2, "0.1 3"),
          jewel(0, 10, 11, 19),
        ],
        [
          chain("M0-40V14", metal),
          jewel(0, 32, 19),
          at(
            0,
            8,
            [-40, 0, 40].map((a) => turned(180 + a, face(petal(16, 5), metal)))
          ),
        ],
        [rod(oval(0, 6, 24, 44), metal, 3), chain("M0-38V0", metal), jewel(0, 16, 12, 19)]
      ),
    ]);
  },
  hoops: ({ main, metal, vary }) =>
    pair(
      [
        rod("M-13-28C-13-52 13-52 13-28", metal, 1.8),
        vary(
          [rod("M-13-28A32 34 0 1 0 13-28", main, 11), mirrored(bead(13, -28, 6, metal))],
          [
            face("M-13-30A36 40 0 1 0 13-30A25 25 0 1 1-13-30Z", main),
            rod("M-13-30A36 40 0 1 0 13-30", metal, 2),
            spread(5, 130, 230, (angle) => at(0, 4, bead(...polar(angle, 29, 31), 2.4, metal))),
          ],
          [
            rod("M-13-28A31 33 0 1 0 13-28", metal, 2.6),
            at(
              0,
              2,
              spread(9, 80, 280, (angle) => bead(...polar(angle, 31, 33), 6.6, main))
            ),
          ]
        ),
      ],
      41
    ),
  fans: (pen) => {
    const { main, metal, vary, jewel } = pen;
    const blade = vary("M0 0L-7 54Q0 66 7 54Z", "M0 0L-7 50L0 68L7 50Z", "M0 0L-7 58H7Z");
    return pair(
      [
        hook(pen),
        at(
          0,
          -20,
          [-28, 28, -14, 14, 0].map((angle) =>
            at(
              0,
              0,
              [face(blade, main), rod(blade, metal, 1.2)],
              vary(1, 1.15 - Math.abs(angle) / 90),
              angle
            )
          )
        ),
        face("M0-22L-12 2Q0 9 12 2Z", metal),
        jewel(0, -28, 8),
      ],
      39
    );
  },
  clusters: ({ metal, vary, stone, jewel }) => {
    const cluster = vary(
      [
        dome(oval(0, 0, 28), metal),
        around(8, stone(0, -25, 9.5)),
        around(8, bead(6, -14, 3.4, metal)),
        stone(0, 0, 12),
      ],
      [around(6, jewel(0, -22, 8.5, 13)), around(6, bead(14, -24, 3.4, metal)), jewel(0, 0, 9)],
      [around(16, bead(0, -29, 5.6, metal)), jewel(0, 0, 23)]
    );
    return [at(-36, -22, cluster), at(36, 24, cluster)];
  },
  bangles: ({ main, accent, third, vary }) =>
    turned(
      vary(-16, 12),
      [main, accent, main, third].slice(0, vary(3, 4, 3)).map((paint, level, stack) => {
        const y = (stack.length / 2 - level) * 20 - 16;
        const front = `M-62 ${y}a62 24 0 0 0 124 0v15a62 24 0 0 1-124 0Z`;
        return [
          flat(`M-62 ${y}a62 24 0 0 1 124 0v15a62 24 0 0 0-124 0Z`, paint.dark),
          body(front, paint),
          rod(oval(0, y, 60, 23), paint, 3.6),
          level % 2
            ? ""
            : line(
                `M-54 ${y + 21}a62 24 0 0 0 108 0`,
                vary(accent.base, paint.dark, paint.light),
                vary(5, 3, 1),
                vary("0.1 14", "0.1 6", "none")
              ),
        ];
      })
    ),
  cuff: ({ metal, vary, jewel }) =>
    turned(vary(-10, 9), [
      mirrored(flat("M66-18C66-36 44-44 22-46Q12-32 22-18C44-16 62-6 66 14Z", metal.dark)),
      body("M-66-18C-60 2 60 2 66-18V16C62 56-62 56-66 16Z", metal),
      rod("M-66-18C-60 2 60 2 66-18M66 16C62 56-62 56-66 16", metal, 3),
      line("M-61-6C-44 7 44 7 61-6M61 19C48 47-48 47-61 19", metal.edge, 1.6, "0.1 4.5"),
      vary(
        [mirrored(jewel(39, 17, 7, 10)), jewel(0, 21, 19, 25)],
        [-48, -26, 0, 26, 48].map((x) =>
          jewel(x, 22 - (x * x) / 300, 11 - Math.abs(x) / 12, 14 - Math.abs(x) / 12)
        ),
        at(0, 21, [around(10, jewel(0, -20, 4.4, 8)), jewel(0, 0, 9)])
      ),
    ]),
  links: ({ main, metal, vary, jewel }) =>
    turned(vary(-20, 15), [
      rod(oval(0, 0, 62), metal, 2),
      around(vary(10, 12, 14), [
        turned(180 / vary(10, 12, 14), rod(oval(0, -62, 7, 4.4), metal, 2.4)),
        vary(
          jewel(0, -62, 12, 9.5),
          [face(rect(-11, -73, 22, 22, 3), metal), face(rect(-8, -70, 16, 16, 2), main)],
          jewel(0, -62, 8.5)
        ),
      ]),
    ]),
  cufflinks: ({ main, metal, vary, jewel }) => {
    const link = [
      rod("M0 0L26-26", metal, 7),
      rod("M16-42L42-16", metal, 9),
      vary(
        [
          face(rect(-26, -26, 52, 52, 7), metal),
          face(rect(-20, -20, 40, 40, 4), main),
          line("M-20 8L8-20M-8 20L20-8", metal.base, 1.8),
        ],
        [
          face(oval(0, 0, 29), metal),
          line(oval(0, 0, 25), metal.edge, 1.4, "0.1 3.4"),
          jewel(0, 0, 18),
        ],
        [faceted(30, 25, metal), jewel(0, 0, 17, 13)]
      ),
    ];
    return [at(-40, -12, link, 1, -12), at(30, 36, link)];
  },
} satisfies Record<string, Drawing>;
