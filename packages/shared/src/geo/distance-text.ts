export type Units = "mi" | "km";

/** A stroll through a crowd, 4.5 km an hour. */
const WALKING_METRES_PER_MINUTE = 75;
const SHORT_UNIT_LIMIT = 1000;

const SCALES = {
  km: {
    short: { metres: 1, symbol: "m", name: "metres", step: 5, fineBelow: 100 },
    long: { metres: 1000, symbol: "km", name: "kilometres" },
  },
  mi: {
    short: { metres: 0.3048, symbol: "ft", name: "feet", step: 10, fineBelow: 300 },
    long: { metres: 1609.344, symbol: "mi", name: "miles" },
  },
} as const;

const roundTo = (step: number, value: number) => Math.round(value / step) * step;

/** Rounds to what a phone can know. Written by hand, as Hermes's unit formats vary by system. */
function measure(metres: number, units: Units) {
  const { short, long } = SCALES[units];
  const exact = metres / short.metres;
  const step = exact < short.fineBelow ? short.step : short.step * 2;
  const rounded = Math.max(short.step, roundTo(step, exact));
  if (rounded < SHORT_UNIT_LIMIT) {
    return { figure: String(rounded), unit: short };
  }
  const amount = roundTo(0.01, metres / long.metres);
  // A tenth of a mile is a two-minute walk, too coarse to show progress within the first mile.
  const decimals = amount < 1 ? 2 : roundTo(0.1, amount) < 10 ? 1 : 0;
  return { figure: amount.toFixed(decimals).replace(/\B(?=(\d{3})+$)/g, ","), unit: long };
}

/** "45 m", "1.2 km", "150 ft" or "0.85 mi". */
export function formatDistance(metres: number, units: Units): string {
  const { figure, unit } = measure(metres, units);
  return `${figure} ${unit.symbol}`;
}

/** The same figure with its unit in full, for screen readers. */
export function speakDistance(metres: number, units: Units): string {
  const { figure, unit } = measure(metres, units);
  return `${figure} ${unit.name}`;
}

export function minutesOnFoot(metres: number): number {
  return Math.max(1, Math.round(metres / WALKING_METRES_PER_MINUTE));
}
