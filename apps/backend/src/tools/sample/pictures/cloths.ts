import {
  around,
  at,
  bead,
  blossom,
  crease,
  face,
  faded,
  flat,
  gleam,
  line,
  mirrored,
  oval,
  petal,
  polygon,
  rect,
  rod,
  shade,
  type Spot,
  spread,
  stitches,
  type Svg,
  times,
  turned,
} from "./marks.ts";
import { IVORY, type Paint } from "./paint.ts";
import type { Drawing } from "./pen.ts";
import { cloth, type Print, printed, surface } from "./surfaces.ts";

const fringe = (
  count: number,
  [fromX, fromY]: Spot,
  [toX, toY]: Spot,
  paint: Paint,
  length = 12
): Svg =>
  spread(count, 0, 1, (share, index) =>
    line(
      `M${fromX + (toX - fromX) * share} ${fromY + (toY - fromY) * share}q${(index % 3) - 1} ${length / 2} ${(index % 2) - 0.5} ${length}`,
      index % 2 ? paint.base : paint.dark,
      1.3
    )
  );

const diamond = (x: number, y: number, rx: number, ry: number) =>
  polygon([
    [x, y - ry],
    [x + rx, y],
    [x, y + ry],
    [x - rx, y],
  ]);

const rugEnds = (): Svg =>
  [0, 180].map((angle) => turned(angle, fringe(34, [-51, 70], [51, 70], IVORY, 8)));

export const CLOTHS = {
  square: (pen) => {
    const { main, accent, third, vary } = pen;
    const hem =
      "M-60-60Q-30-65 0-60T60-60Q65-30 60 0T60 34L34 60Q16 64 0 60T-60 60Q-65 30-60 0T-60-60Z";
    return turned(
      vary(-10, 45, 8),
      at(
        0,
        0,
        [
          face(hem, main),
          line("M52 36V-52H-52V52H36", accent.base, 5),
          printed(
            rect(-44, -44, 88, 88),
            vary<Print>("paisley", "scallops", "flowers", "dots", "flowers", "stripes")
          ),
          line(rect(-44, -44, 88, 88), third.base, 1.2),
          vary<Svg>(
            [
              face(oval(0, 0, 25), main),
              line(oval(0, 0, 25), accent.base, 2),
              blossom(20, accent, third),
            ],
            ""
          ),
          gleam("M-54-18Q-20-24-8-54M-40 48Q10 20 46-42", 7, 0.1),
          shade("M60 34L34 60L26 26Z"),
          face("M60 34Q48 50 34 60Q37 44 30 30Q46 36 60 34Z", accent),
        ],
        vary(1.05, 0.96, 1.05)
      )
    );
  },
  oblong: (pen) => [
    cloth("M-56-50C-50-80 36-82 44-52L34-30H-44Z", pen),
    shade("M-56-50C-50-80 36-82 44-52L34-30H-44Z", 0.3),
    cloth("M22-14C44-6 50 20 78 30C72 44 62 52 48 60C40 34 20 22 12-4Z", pen),
    crease("M24-4C36 14 44 30 64 44", 2),
    cloth("M10-12C-8 8-8 32-30 54C-18 68 0 76 18 80C16 50 34 24 26-10Z", pen),
    crease("M15-2C6 22 2 42-12 64M21 0C22 24 10 46 6 70", 2),
    gleam("M11 2C0 22-4 38-20 56", 2.4, 0.25),
    cloth("M-56-52C-40-34 10-34 30-50Q36-56 38-62C56-48 46-24 26-10C-6 8-66-6-56-52Z", pen),
    crease("M-52-38C-36-16-4-14 18-18M-30-32Q6-22 40-46M-40-14Q-14-2 12-10", 2),
    gleam("M-48-40Q-30-24-4-23", 2.4, 0.25),
    cloth("M8-22Q20-32 32-22Q37-10 29-1Q18 4 9-3Q3-12 8-22Z", pen),
    crease("M14-22Q22-14 20-2"),
  ],
  muffler: (pen) => [
    fringe(14, [6, 56], [40, 54], pen.main),
    surface("M6-30H38Q42 14 41 55L5 57Q8 14 6-30Z", pen, "plaid"),
    fringe(14, [-37, 68], [-1, 70], pen.main),
    surface("M-32-30H2Q-2 20 0 71L-38 69Q-38 20-32-30Z", pen, "plaid"),
    shade("M-34-20H39V-2Q0 14-35-2Z"),
    surface("M-42-58C-34-80 34-80 42-58V-40H-42Z", pen, "plaid"),
    shade(oval(0, -55, 30, 12), 0.45),
    surface(
      "M-42-60C-28-36 28-36 42-60C58-44 52-20 36-11C16 0-16 0-36-11C-52-20-58-44-42-60Z",
      pen,
      "plaid"
    ),
    crease("M-46-42C-26-18 20-22 42-44M-30-16Q6-6 40-26", 1.8),
  ],
  shawl: (pen) => [
    mirrored(fringe(30, [80, -34], [0, 58], pen.accent, 18)),
    cloth("M-80-36Q-50-58-24-56Q0-42 24-56Q50-58 80-36Q44 18 0 60Q-44 18-80-36Z", pen),
    line("M-74-35Q-42 14 0 53Q42 14 74-35", pen.accent.base, 2.4),
    mirrored(crease("M30-40Q26-4 6 36M52-42Q44-14 28 10", 1.8)),
    face("M-46-52Q-34-58-24-56Q0-42 24-56Q34-58 46-52Q0-12-46-52Z", pen.main),
    pen.vary(
      at(0, 6, [
        mirrored(at(6, 0, face(petal(24, 8), pen.third), 1, 70)),
        blossom(17, pen.accent, pen.third),
      ]),
      ""
    ),
  ],
  bandana: (pen) => [
    rod("M-54-26C-50-54-20-52 0-48C20-52 50-54 54-26", pen.main, 9),
    at(
      0,
      -50,
      [62, -48].map((angle) => turned(angle, surface(petal(38, 13), pen, "dots")))
    ),
    bead(0, -49, 8, pen.main),
    surface(
      "M-60-32Q0 4 60-32Q64 14 0 74Q-64 14-60-32Z",
      pen,
      pen.vary<Print>("paisley", "dots", "paisley", "flowers")
    ),
    line("M-54-14Q-46 20 0 64Q46 20 54-14", pen.accent.base, 2),
    line("M-49-12Q-40 18 0 57Q40 18 49-12", pen.third.base, 1.6, "0.1 4"),
    face("M-60-32Q0 4 60-32L59-20Q0 22-59-20Z", pen.main),
    crease("M-44-16Q0 6 46-18M-30 12Q0 28 30 12"),
  ],
  cravat: (pen) => [
    rod("M0-40C-50-44-50-72 0-72C50-72 50-44 0-40", pen.main, 11),
    cloth("M4-30C30-10 46 20 48 52L20 70L-4 40Z", pen),
    cloth("M-4-30C-30-10-46 20-48 52L-20 70L4 40Z", pen),
    shade("M-14-24H14L30 40L0 66L-30 40Z", 0.15),
    cloth("M-11-34C-30-10-30 20-26 50L0 78L26 50C30 20 30-10 11-34Z", pen),
    crease("M-6-26Q-16-4-14 24M6-26Q16-4 14 24M0-26V-8", 1.6),
    cloth("M-17-50Q0-44 17-50L11-26Q0-22-11-26Z", pen),
    bead(0, 6, 5, IVORY),
  ],
  necktie: (pen) =>
    turned(pen.vary(10, -10), [
      rod("M0-46C-44-58-36-78 0-78C36-78 44-58 0-46", pen.main, 6),
      cloth("M0-36L22 10L34 48L28 62L15 54Z", pen),
      cloth("M-7-36H7L21 58L0 82L-21 58Z", pen),
      crease("M0-34V-20", 1.8),
      cloth("M-14-56Q0-52 14-56L7-34H-7Z", pen),
    ]),
  bowtie: (pen) =>
    turned(pen.vary(-10, 8), [
      rod(oval(0, -20, 44, 24), pen.main, 7),
      mirrored([
        face("M6 0L70-20Q80 8 72 40L6 12Z", pen.main),
        cloth("M6-4C26-16 46-32 66-30Q74 4 66 36C46 38 26 24 6 14Z", pen),
        crease("M12 1Q26-6 38-8M12 9Q26 14 38 16", 2),
      ]),
      cloth(rect(-11, -11, 22, 32, 7), pen),
    ]),
  rug: (pen) => {
    const { main, accent, third, vary } = pen;
    const medallion = [around(8, face(petal(25, 10), accent)), blossom(14, third, main)];
    return [
      rugEnds(),
      face(rect(-53, -71, 106, 142), main),
      line(rect(-45, -63, 90, 126), accent.base, 10),
      line(rect(-45, -63, 90, 126), main.dark, 4, "0.1 9"),
      faded(0.5, printed(rect(-37, -55, 74, 110), vary<Print>("flowers", "paisley"))),
      line(rect(-37, -55, 74, 110), third.base, 1.4),
      face(diamond(0, 0, 34, 50), main),
      line(diamond(0, 0, 34, 50), third.base, 1.6),
      medallion,
      [-34, 34].map((y) => at(0, y, blossom(7, accent, third))),
    ];
  },
  kilim: ({ main, accent, third, vary }) => [
    rugEnds(),
    face(rect(-53, -71, 106, 142), main),
    [-64, -21, 21, 64].map((y) => [
      line(`M-51 ${y}H51`, third.base, 1.2),
      spread(vary(9, 12), -46, 46, (x) => flat(diamond(x, y, 4, 4), IVORY.base)),
    ]),
    [-42, 0, 42].map((y, row) =>
      (row === 1 ? [0] : vary([-33, 0, 33], [-25, 25])).map((x) =>
        [accent, main, IVORY, third].map((paint, ring) =>
          flat(
            diamond(x, y, (row === 1 ? 48 : vary(16, 24)) * (1 - ring / 4), 16 - ring * 4),
            paint.base
          )
        )
      )
    ),
  ],
  quilt: ({ main, accent, third, vary }) => {
    const star = times(8, (point) =>
      turned(point * 45, flat("M0 0L4.6-11L0-19L-4.6-11Z", point % 2 ? main.base : third.dark))
    );
    const patches = [
      flat(diamond(0, 0, 19, 19), main.base),
      flat(rect(-9, -9, 18, 18, 0), accent.base),
      flat(diamond(0, 0, 8, 8), IVORY.base),
    ];
    return turned(-5, [
      face(rect(-70, -70, 140, 140, 5), main),
      stitches(rect(-66, -66, 132, 132, 3), main),
      spread(3, -43, 43, (x) =>
        spread(3, -43, 43, (y) =>
          at(x, y, [face(rect(-20, -20, 40, 40), IVORY), vary(star, patches)])
        )
      ),
    ]);
  },
  cushion: (pen) => [
    around(4, at(58, 58, face(petal(16, 6), pen.accent), 1, 135)),
    cloth("M-60-60Q0-48 60-60Q48 0 60 60Q0 48-60 60Q-48 0-60-60Z", pen),
    rod("M-60-60Q0-48 60-60Q48 0 60 60Q0 48-60 60Q-48 0-60-60Z", pen.accent, 2),
    around(4, crease("M55 55L38 42M55 55L44 36M4 4L14 14")),
    bead(0, 0, 5.5, pen.main),
  ],
} satisfies Record<string, Drawing>;
