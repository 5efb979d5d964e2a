import { InputError, quote } from "../findings.ts";
import { type Cell, readText } from "./text.ts";

const HOUR = 60;
const HALF_DAY = 12 * HOUR;
const DAY = 24 * HOUR;
const CLOCK = /^(\d{1,2})(?:[:.h]?([0-5]\d)(?::00)?|h)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;

export interface Time {
  /** Since midnight. */
  minutes: number;
  /** False for a time such as "5:00", whose writer may have meant the afternoon. */
  certain: boolean;
}

export const formatTime = (minutes: number): string =>
  [Math.floor(minutes / HOUR) % 24, minutes % HOUR]
    .map((n) => String(n).padStart(2, "0"))
    .join(":");

/** A workbook keeps no trace of a typed "am", and only bars close in the first hours of the day. */
function fromWorkbook(minutes: number): Time {
  const inDay = ((Math.round(minutes) % DAY) + DAY) % DAY;
  return { minutes: inDay, certain: inDay < 3 * HOUR || inDay > HALF_DAY + HOUR };
}

export function readTime(cell: Cell): Time {
  if (cell instanceof Date) {
    if (!(cell.getUTCFullYear() <= 1904 || +cell % (DAY * 60_000) > 0)) {
      throw new InputError("This is a date, but should be a time such as 9am or 17:30.");
    }
    return fromWorkbook(+cell / 60_000);
  }
  if (typeof cell === "number" && cell > 0 && cell < 1) {
    return fromWorkbook(cell * DAY);
  }
  const text = readText(cell);
  const spelt = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/^(12 ?)?(noon|midday)$/, "12pm")
    .replace(/^(12 ?)?midnight$/, "12am");
  const [, hours = "", past = 0, half] = CLOCK.exec(spelt) ?? [];
  const minutes = half
    ? (+hours % 12) * HOUR + +past + (half === "p" ? HALF_DAY : 0)
    : +hours * HOUR + +past;
  // As a bare number, 9.25 may be a quarter past and 0.25 a quarter of a day.
  const isFraction = /^0\.|\.25$|\.50$/.test(spelt) || (typeof cell === "number" && cell % 1 > 0);
  if (!hours || isFraction || minutes > DAY || (half && +hours > 12)) {
    throw new InputError(`${quote(text)} is not a time such as 9am or 17:30.`);
  }
  return { minutes: minutes % DAY, certain: Boolean(half) || hours.startsWith("0") || +hours > 12 };
}

/** Which end of an opening, if either, reads more sensibly twelve hours later. */
export function doubtfulEnd(open: Time, close: Time): "open" | "close" | undefined {
  const closesOddly =
    close.minutes < 10 * HOUR
      ? close.minutes + HALF_DAY > open.minutes
      : close.minutes <= open.minutes;
  if (!close.certain && closesOddly) {
    return "close";
  }
  const opensOddly = open.minutes < 6 * HOUR && open.minutes + HALF_DAY < close.minutes;
  return !open.certain && opensOddly ? "open" : undefined;
}

export function describeDoubt({ minutes }: Time): string {
  const clock = formatTime(minutes).replace(/^0/, "");
  return `${clock} is ambiguous: it could be morning or evening. Write "${clock} a.m." or "${clock} p.m.".`;
}
