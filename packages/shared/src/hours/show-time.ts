import type { Show } from "@antique-show/types";

export const MINUTES_PER_DAY = 24 * 60;

type ShowCalendar = Pick<Show, "startDate" | "endDate" | "timeZone">;

/** What a clock on the show's grounds reads, wherever the phone thinks it is. */
export interface ShowTime {
  /** Today at the show, as YYYY-MM-DD. */
  date: string;
  /** That clock's reading as minutes since 1970-01-01 00:00, to compare with opening hours. */
  minute: number;
  /** Whether today is one of the show's dates. The end date counts. */
  isRunning: boolean;
  show: Show;
}

// Building a formatter costs far more than using one, above all on Hermes.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isShowDate(show: ShowCalendar, date: string): boolean {
  return date >= show.startDate && date <= show.endDate;
}

/** Reads the clock from Intl's parts, since Hermes cannot parse a localised date back. */
function readClock(show: ShowCalendar, now: number): Omit<ShowTime, "show"> {
  const parts = formatterFor(show.timeZone).formatToParts(now);
  const part = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((candidate) => candidate.type === type)?.value);
  // Some engines call the hour after midnight 24.
  const hour = part("hour") % 24;
  const wallClock = Date.UTC(part("year"), part("month") - 1, part("day"), hour, part("minute"));
  const date = new Date(wallClock).toISOString().slice(0, 10);
  return { date, minute: wallClock / 60_000, isRunning: isShowDate(show, date) };
}

export function showTimeAt(show: Show, now: number): ShowTime {
  return { ...readClock(show, now), show };
}

export function isShowRunning(show: ShowCalendar, now: number): boolean {
  return readClock(show, now).isRunning;
}
