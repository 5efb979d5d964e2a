import dayjs from "dayjs";
import { z } from "zod";

import { InputError, quote } from "../findings.ts";
import { type Cell, readText } from "./text.ts";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " "
  );
const WEEKDAYS = "sunday monday tuesday wednesday thursday friday saturday".split(" ");
const MIDNIGHT = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? ?am)$/;
const NUMERIC = /^\s*(\d{1,2})[-/. ]+(\d{1,2})[-/. ]+(\d{2}|\d{4})\b/;
const isoDate = z.iso.date();

const indexIn = (names: string[], word: string) =>
  word.length < 3 ? -1 : names.findIndex((name) => name.startsWith(word));

function toIso([year = "", month = "", day = ""]: (string | undefined)[]): string | undefined {
  const date = `${year.length === 2 ? `20${year}` : year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
  return /^(19|20)/.test(date) ? isoDate.safeParse(date).data : undefined;
}

type Order = "day first" | "month first";

/** The order that a sheet's dates prove, as 26/3/2027 does, unless others contradict it. */
function provenOrder(cells: Cell[]): Order | undefined {
  const orders = new Set<Order>();
  for (const cell of cells) {
    const [, first = 0, second = 0] = (typeof cell === "string" && NUMERIC.exec(cell)) || [];
    if (+first > 12 !== +second > 12) {
      orders.add(+first > 12 ? "day first" : "month first");
    }
  }
  return orders.size === 1 ? [...orders][0] : undefined;
}

/** Every real date that the words could mean. */
function readingsOf(words: string[], order: Order | undefined): string[] {
  const month = words.find((word) => indexIn(MONTHS, word) >= 0);
  const [first = "", second = "", third] = words.filter((word) => word !== month);
  const real = (...dates: (string | undefined)[][]) => [
    ...new Set(dates.flatMap((date) => toIso(date) ?? [])),
  ];
  if (words.length !== 3) {
    return [];
  }
  if (month) {
    const number = String(indexIn(MONTHS, month) + 1);
    return real(first.length === 4 ? [first, number, second] : [second, number, first]);
  }
  if (first.length === 4) {
    return real([first, second, third]);
  }
  const readings = real([third, first, second], [third, second, first]);
  return order && readings.length > 1
    ? readings.splice(order === "day first" ? 1 : 0, 1)
    : readings;
}

/** Reads dates as YYYY-MM-DD. The sheet's other dates settle whether the day or the month is first. */
export function dateAmong(others: Cell[]): (cell: Cell) => string {
  const order = provenOrder(others);
  return (cell) => {
    if (cell instanceof Date) {
      // A workbook's dates have no zone, and arrive as UTC, sometimes a moment short of midnight.
      const day = new Date(+cell + 1000);
      const date = day.getUTCFullYear() > 1904 && toIso(day.toISOString().split(/[-T]/));
      if (!date) {
        throw new InputError("This is not a date with a year, such as 2027-03-26.");
      }
      return date;
    }
    const text = readText(cell);
    const plain = text.normalize("NFKC").toLowerCase().replace(MIDNIGHT, "");
    const words = plain.replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, "").match(/\p{L}+|\d+/gu) ?? [];
    const weekday = words.find((word) => indexIn(WEEKDAYS, word) >= 0);
    const [date, other] = readingsOf(
      words.filter((word) => word !== weekday),
      order
    );
    if (!date) {
      const cause = /^\d{5}$/.test(text) ? "a spreadsheet's day number" : "not a date with a year";
      throw new InputError(`${quote(text)} is ${cause}. Write it like 2027-03-26.`);
    }
    if (other) {
      const [one, two] = [date, other].map((reading) => dayjs(reading).format("D MMMM"));
      throw new InputError(
        `${quote(text)} is ambiguous: it could be ${one} or ${two}. Write ${date} or ${other}.`
      );
    }
    if (weekday && indexIn(WEEKDAYS, weekday) !== dayjs(date).day()) {
      throw new InputError(`${quote(text)} cannot be: ${date} is a ${dayjs(date).format("dddd")}.`);
    }
    return date;
  };
}
