// The strokes from which every picture is built. The canvas runs from -100 to 100 both ways.
import { BRASS, IRON, IVORY, type Paint } from "./paint.ts";

export type Svg = string | Svg[];
export type Spot = readonly [x: number, y: number];

export const flatten = (svg: Svg): string =>
  typeof svg === "string" ? svg : svg.map(flatten).join("");

export const times = (count: number, draw: (index: number) => Svg): Svg =>
  Array.from({ length: count }, (_, index) => draw(index));

/** So many marks, evenly spaced from one value to another. */
export const spread = (
  count: number,
  from: number,
  to: number,
  draw: (value: number, index: number) => Svg
): Svg => times(count, (index) => draw(from + ((to - from) * index) / (count - 1), index));

const moved = (transform: string, svg: Svg) => `<g transform="${transform}">${flatten(svg)}</g>`;

export const at = (x: number, y: number, svg: Svg, scale = 1, turn = 0): Svg =>
  moved(`translate(${x} ${y}) rotate(${turn}) scale(${scale})`, svg);

export const turned = (degrees: number, svg: Svg): Svg => moved(`rotate(${degrees})`, svg);

export const mirrored = (svg: Svg): Svg => [moved("scale(-1 1)", svg), svg];

export const around = (count: number, svg: Svg): Svg =>
  times(count, (index) => turned((index * 360) / count, svg));

export const faded = (opacity: number, svg: Svg): Svg =>
  `<g opacity="${opacity}">${flatten(svg)}</g>`;

export const oval = (x: number, y: number, rx: number, ry = rx): string =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export function rect(x: number, y: number, width: number, height: number, r = 1): string {
  const [w, h] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${w}q${r} 0 ${r} ${r}v${h}q0 ${r} ${-r} ${r}h${-w}q${-r} 0 ${-r} ${-r}v${-h}q0 ${-r} ${r} ${-r}Z`;
}

export const polygon = (spots: Spot[]): string => `M${spots.map((s) => s.join(" ")).join("L")}Z`;

/** An outline as if turned on a lathe, from "radius,y" pairs that run top to bottom. */
export function lathe(profile: string): string {
  const right = profile.split(" ").map((pair): Spot => {
    const [radius = 0, y = 0] = pair.split(",").map(Number);
    return [radius, y];
  });
  const side = (spots: Spot[]) =>
    spots
      .map(([x, y], index) => {
        const [nextX, nextY] = spots[index + 1] ?? [x, y];
        return index === 0 ? `${x} ${y}` : `Q${x} ${y} ${(x + nextX) / 2} ${(y + nextY) / 2}`;
      })
      .join("");
  return `M${side(right)}L${side(right.map(([x, y]): Spot => [-x, y]).reverse())}Z`;
}

export const flat = (d: string, fill: string, opacity = 1): Svg =>
  `<path d="${d}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const line = (d: string, colour: string, width = 0.8, dashes = "none"): Svg =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;

const shaded =
  (shading: "face" | "body" | "dome") =>
  (d: string, { id, edge }: Paint): Svg =>
    `<path d="${d}" fill="url(#${id}-${shading})" stroke="${edge}" stroke-width="0.55"/>`;

export const face = shaded("face");
export const body = shaded("body");
export const dome = shaded("dome");

export const shade = (d: string, opacity = 0.2): Svg => flat(d, "#1C1210", opacity);
export const gleam = (d: string, width = 2, opacity = 0.5): Svg =>
  faded(opacity, line(d, "#FFFFFF", width));
export const crease = (d: string, width = 1.2): Svg => faded(0.22, line(d, "#1C1210", width));
export const stitches = (d: string, paint: Paint): Svg => line(d, paint.light, 0.7, "2 2.2");

/** A round bar, wire or strap. */
export const rod = (d: string, paint: Paint, width = 3): Svg => [
  line(d, paint.edge, width + 0.9),
  line(d, paint.dark, width),
  at(-width * 0.08, -width * 0.08, line(d, paint.base, width * 0.72)),
  at(-width * 0.16, -width * 0.16, line(d, paint.light, width * 0.22)),
];

export const chain = (d: string, paint: Paint): Svg => [
  line(d, paint.edge, 2.8, "1.6 2.4"),
  line(d, paint.base, 1.9, "1.6 2.4"),
  line(d, paint.light, 0.7, "0.8 3.2"),
];

export const bead = (x: number, y: number, rx: number, paint: Paint, ry = rx): Svg => [
  dome(oval(x, y, rx, ry), paint),
  flat(oval(x - rx * 0.34, y - ry * 0.4, rx * 0.24, ry * 0.17), "#FFFFFF", 0.75),
];

export const polar = (degrees: number, rx: number, ry = rx): Spot => [
  rx * Math.sin((degrees * Math.PI) / 180),
  -ry * Math.cos((degrees * Math.PI) / 180),
];

const FACET_LIGHT = [0.15, -0.12, 0.08, -0.32, -0.1, 0.22, 0.05, 0.5];

/** An eight-sided cut stone. */
export function faceted(rx: number, ry: number, paint: Paint): Svg {
  const corner = (index: number, size: number) => polar(index * 45 + 22.5, rx * size, ry * size);
  const ring = (size: number) => polygon(FACET_LIGHT.map((_, index) => corner(index, size)));
  return [
    face(ring(1.06), paint),
    FACET_LIGHT.map((light, i) =>
      flat(
        polygon([corner(i - 1, 1.06), corner(i, 1.06), corner(i, 0.6), corner(i - 1, 0.6)]),
        light > 0 ? "#FFFFFF" : "#000000",
        Math.abs(light)
      )
    ),
    flat(polygon([corner(5, 0.6), corner(6, 0.6), corner(7, 0.6), corner(0, 0.6)]), "#FFF", 0.28),
    gleam(ring(0.6), 0.4, 0.6),
  ];
}

/** A leaf or petal that points up from the origin. */
export const petal = (length: number, width: number): string =>
  `M0 0C${-width} ${-length * 0.3} ${-width} ${-length * 0.8} 0 ${-length}C${width} ${-length * 0.8} ${width} ${-length * 0.3} 0 0Z`;

export const blossom = (size: number, petals: Paint, heart: Paint): Svg => [
  around(6, face(petal(size, size * 0.46), petals)),
  dome(oval(0, 0, size * 0.24), heart),
];

/** The face of a watch or clock, at ten past ten. */
export const dial = (radius: number): Svg =>
  at(
    0,
    0,
    [
      dome(oval(0, 0, 30), IVORY),
      line(oval(0, 0, 27.5), IRON.base, 0.4),
      around(12, line("M0-25.5V-21.5", IRON.base, 1)),
      around(4, line("M0-25.5V-19.5", IRON.base, 2)),
      turned(-55, flat(petal(16, 2.6), IRON.base)),
      turned(60, flat(petal(24, 2), IRON.base)),
      bead(0, 0, 2, BRASS),
    ],
    radius / 30
  );
