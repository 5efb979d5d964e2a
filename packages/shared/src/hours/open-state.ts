import type { Hours, Venue } from "@antique-show/types";

import { isShowDate, MINUTES_PER_DAY, type ShowTime } from "./show-time.ts";

const CLOSING_SOON_MINUTES = 30;

export interface NextOpening {
  date: string;
  /** HH:mm */
  time: string;
  /** 0 for today, 1 for tomorrow. */
  daysAway: number;
}

export type OpenState =
  | { kind: "open" | "closingSoon"; minutesLeft: number }
  | { kind: "closed" | "showNotRunning"; next: NextOpening | null }
  | { kind: "noHours" };

interface Span {
  entry: Hours;
  start: number;
  end: number;
}

const spansByHours = new WeakMap<readonly Hours[], Span[]>();

function toSpan(entry: Hours): Span {
  const minuteOf = (time: string) => Date.parse(`${entry.date}T${time}:00Z`) / 60_000;
  const [start, close] = [minuteOf(entry.open), minuteOf(entry.close)];
  return { entry, start, end: close > start ? close : close + MINUTES_PER_DAY };
}

function spansOf(hours: readonly Hours[]): Span[] {
  const spans = spansByHours.get(hours) ?? hours.map(toSpan).sort((a, b) => a.start - b.start);
  spansByHours.set(hours, spans);
  return spans;
}

const dayOf = (minute: number) => Math.floor(minute / MINUTES_PER_DAY);

/** Entries that touch or overlap count as one opening. The last night may run past midnight. */
export function openStateOf({ hours }: Pick<Venue, "hours">, time: ShowTime): OpenState {
  let openUntil = time.minute;
  let next: NextOpening | null = null;
  for (const { entry, start, end } of spansOf(hours)) {
    if (end <= openUntil || !isShowDate(time.show, entry.date)) {
      continue;
    }
    if (start > openUntil) {
      next = { date: entry.date, time: entry.open, daysAway: dayOf(start) - dayOf(time.minute) };
      break;
    }
    openUntil = end;
  }
  const minutesLeft = openUntil - time.minute;
  if (minutesLeft > 0) {
    return { kind: minutesLeft < CLOSING_SOON_MINUTES ? "closingSoon" : "open", minutesLeft };
  }
  if (!time.isRunning) {
    return { kind: "showNotRunning", next };
  }
  return hours.length === 0 ? { kind: "noHours" } : { kind: "closed", next };
}

export function isOpen({ kind }: OpenState): boolean {
  return kind === "open" || kind === "closingSoon";
}
