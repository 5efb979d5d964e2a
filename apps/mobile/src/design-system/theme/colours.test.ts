import { darkColours, lightColours } from "./colours";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast([first, second]) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort();
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([
  ["light", lightColours],
  ["dark", darkColours],
])("all %s text has a contrast of 4.5 or more", (_, colours) => {
  const tones = Object.values(colours.tones);
  const inks = [colours.text, colours.textSoft, colours.brandText, ...tones.map(({ ink }) => ink)];
  const pairs = [
    ...inks.flatMap((ink) => [colours.page, colours.surface, colours.inset].map((on) => [ink, on])),
    ...[...tones, colours.banner].map(({ ink, tint }) => [ink, tint]),
    ...[colours.brandFill, colours.accentFill, colours.dangerFill].map((on) => [
      colours.onFill,
      on,
    ]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
