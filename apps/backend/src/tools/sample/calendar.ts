import type { Hours } from "@antique-show/types";
import dayjs from "dayjs";

export const TIME_ZONE = "America/Chicago";

const DAYS_BEFORE_TODAY = 4;
const DAYS_RUNNING = 14;
const SEASONS = ["Winter", "Spring", "Summer", "Autumn"];

const dateInZone = new Intl.DateTimeFormat("en-CA", { timeZone: TIME_ZONE });
const hourInZone = new Intl.DateTimeFormat("en-GB", { timeZone: TIME_ZONE, hour: "numeric" });

/** The sample's version: the second at which its day began in the show's zone. */
export function sampleVersion(now: number | Date): number {
  // Six in the morning, UTC, is midnight there in winter and one o'clock in summer.
  const early = Date.parse(`${dateInZone.format(now)}T06:00:00Z`);
  return early / 1000 - Number(hourInZone.format(early)) * 3600;
}

export interface Season {
  seasonName: string;
  startDate: string;
  endDate: string;
}

const addDays = (date: string, days: number) => dayjs(date).add(days, "day").format("YYYY-MM-DD");

/** A fortnight that has today in it. */
export function seasonAround(now: number | Date): Season {
  const today = dateInZone.format(now);
  const startDate = addDays(today, -DAYS_BEFORE_TODAY);
  const season = SEASONS[Math.floor(((dayjs(today).month() + 1) % 12) / 3)] ?? "";
  return {
    seasonName: `Larkspur Road ${season} Show`,
    startDate,
    endDate: addDays(startDate, DAYS_RUNNING - 1),
  };
}

export type Sitting = readonly [open: string, close: string];

/** The same sittings on every day but the first and last few. */
export function dailyHours(
  { startDate }: Season,
  sittings: readonly Sitting[],
  { daysLate = 0, daysEarly = 0 } = {}
): Hours[] {
  return Array.from({ length: DAYS_RUNNING - daysLate - daysEarly }, (_, day) =>
    addDays(startDate, daysLate + day)
  ).flatMap((date) => sittings.map(([open, close]) => ({ date, open, close })));
}
