import {
  at,
  bead,
  body,
  chain,
  crease,
  dial,
  dome,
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
  turned,
} from "./marks.ts";
import { BRASS, IRON, IVORY, WOOD } from "./paint.ts";
import type { Drawing } from "./pen.ts";
import { cloth } from "./surfaces.ts";

export const FINERY = {
  sunglasses: ({ main, vary }) => {
    const rim = vary(
      "M8-10C24-22 56-20 78-28C76 6 64 26 40 26C18 26 8 10 8-10Z",
      oval(40, 2, 32, 30),
      "M8-16Q40-26 74-18C76 14 66 28 40 28C16 28 8 10 8-16Z"
    );
    return turned(
      vary(-10, 8),
      at(
        0,
        10,
        mirrored([
          rod("M70-14L42-52Q36-58 28-48", main, 4.4),
          rod("M0-9Q6-9 12-5", main, 7),
          face(rim, main),
          at(9, 0.5, [face(rim, IRON), flat(rim, "#7A5A3A", 0.3)], 0.77),
          gleam("M26 8L42-8M34 12L46 0", 2.4, 0.3),
          bead(68, vary(-19, -8, -13), 1.8, BRASS),
        ])
      )
    );
  },
  wristwatch: ({ main, metal, vary }) =>
    turned(vary(18, -16), [
      body("M-16-20L-14-76H14L16-20ZM-16 20L-14 72Q0 94 14 72L16 20Z", main),
      stitches("M-12-30L-11-72M12-30L11-72M-12 30L-11 70Q0 86 11 70L12 30", main),
      [52, 61, 70].map((y) => shade(oval(0, y, 1.5), 0.6)),
      rod(rect(-15, -86, 30, 14, 4), metal, 3),
      body(rect(-16, -64, 32, 6), main),
      mirrored(face(rect(15, -37, 5, 74, 2), metal)),
      face(rect(24, -4, vary(13, 8, 13), 8, 2), metal),
      face(vary(oval(0, 0, 32), rect(-27, -33, 54, 66, 6), rect(-31, -31, 62, 62, 16)), metal),
      dial(vary(27, 23, 26)),
    ]),
  pocketwatch: ({ main, metal, vary }) => [
    chain("M0-66C30-92 78-70 70-20C66 10 78 30 68 56", metal),
    rod("M58 60L78 54", metal, 3.4),
    at(-8, 16, [
      rod(oval(2, -71, 12, 11), metal, 3),
      body(rect(-3, -58, 10, 12), metal),
      bead(2, -61, 7, metal, 5.5),
      face(oval(0, 0, 52), metal),
      dome(oval(0, 0, 47), main),
      line(oval(0, 0, 43), main.metallic ? main.edge : metal.base, 1.6, vary("0.1 4", "4 3")),
      rod(oval(0, 0, vary(38, 32, 38)), metal, 2),
      dial(vary(37, 31, 37)),
    ]),
  ],
  comb: ({ metal, vary, jewel }) =>
    turned(vary(-12, 10), [
      spread(9, -36, 36, (x) => body(`M${x - 3} 0h6L${x * 0.9 + 1} 68h-2Z`, metal)),
      at(
        0,
        0,
        spread(vary(7, 9, 5), -68, 68, (angle) =>
          turned(angle, [
            face(petal(62, vary(15, 11, 20)), metal),
            crease("M0-16V-32"),
            jewel(0, -44, vary(5.4, 4.2, 7.5), 9.5),
            bead(0, -64, 3.2, IVORY),
          ])
        )
      ),
      rod("M-42 2Q0-6 42 2", metal, 7),
      jewel(0, -6, 11),
    ]),
  fan: (pen) =>
    at(0, 42, [
      rod("M0 0Q8 14 2 22", pen.accent, 1.2),
      body("M0 20h4l4 18h-12Z", pen.accent),
      spread(13, -66, 66, (angle) => turned(angle, rod("M0 8V-40", pen.vary(WOOD, IVORY), 2.6))),
      cloth("M-79-35A86.5 92 0 0 1 79-35L31-14A34 34 0 0 0-31-14Z", pen),
      spread(11, -60, 60, (angle) => turned(angle, shade("M0-34V-89L8.5-88L3.4-34Z", 0.13))),
      line("M-79-35A86.5 92 0 0 1 79-35", pen.accent.base, 4, "0.1 4.4"),
      mirrored(turned(66, rod("M0 8V-86", pen.vary(WOOD, IVORY), 4))),
      bead(0, 0, 3, BRASS),
    ]),
} satisfies Record<string, Drawing>;
