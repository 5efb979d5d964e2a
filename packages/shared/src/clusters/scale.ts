import type { Units } from "../geo/index.ts";
import { type Camera, metresPerPixel } from "./viewport.ts";

const UNITS = {
  km: { short: { symbol: "m", metres: 1 }, long: { symbol: "km", metres: 1000 } },
  mi: { short: { symbol: "ft", metres: 0.3048 }, long: { symbol: "mi", metres: 1609.344 } },
} as const;

export interface ScaleBar {
  width: number;
  label: string;
}

/** The longest bar within `maxWidth` that stands for a round distance. */
export function scaleBar(camera: Camera, units: Units, maxWidth: number): ScaleBar {
  const { short, long } = UNITS[units];
  const metres = metresPerPixel(camera) * maxWidth;
  const unit = metres >= long.metres ? long : short;
  const most = metres / unit.metres;
  const power = 10 ** Math.floor(Math.log10(most));
  const round = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { width: (maxWidth * round) / most, label: `${round} ${unit.symbol}` };
}
