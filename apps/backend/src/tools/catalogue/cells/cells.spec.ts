import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { InputError } from "../findings.ts";
import { dateAmong } from "./dates.ts";
import { readCurrency, readTimeZone } from "./locale.ts";
import { priceIn, readLatitude, readLongitude, readMetres } from "./numbers.ts";
import { readId, readList, readText } from "./text.ts";
import { doubtfulEnd, formatTime, readTime } from "./times.ts";

const seeded = { seed: 2027, numRuns: 500 };
const readPrice = priceIn("USD");
const readDate = dateAmong([]);
const readClock = (cell) => formatTime(readTime(cell).minutes);

describe("prices", () => {
  it.each([
    ["$1,200", 1200],
    ["US$ 1,200.50", 1200.5],
    ["1200 usd", 1200],
    ["12,5", 12.5],
    ["1.200,50", 1200.5],
    ["1\u00a0200", 1200],
    ["1.2E+03", 1200],
    ["１２０", 120],
    [1.2, 1.2],
    [19.990000000000002, 19.99],
    ["Ask", null],
  ])("reads %j as %j", (cell, price) => expect(readPrice(cell)).toBe(price));

  it.each([
    ["1.200", "could mean 1200 or 1.2"],
    ["€50", "not in the show's currency"],
    ["C$50", "not a price"],
    ["100-200", "not a price"],
    ["1,20,0", "not a price"],
    ["1,2000", "not a price"],
    ["-5", "not a price"],
    [-5, "not a price"],
    ["1e999", "not a price"],
    ["#REF!", "A formula gave #REF!"],
  ])("refuses %j", (cell, cause) => expect(() => readPrice(cell)).toThrow(cause));

  it("reads any amount as these countries write it", () => {
    const locale = fc.constantFrom("en-US", "de-DE", "fr-FR", "de-CH");
    fc.assert(
      fc.property(fc.nat(999_999_999), locale, (cents, name) => {
        const text = (cents / 100).toLocaleString(name, { style: "currency", currency: "EUR" });
        expect(priceIn("EUR")(text)).toBe(cents / 100);
      }),
      seeded
    );
  });
});

describe("degrees", () => {
  it.each([
    "-96.69",
    "−96,69",
    "96.69° W",
    "W 96.69",
    "-96.69 W",
    `96°41'24"W`,
    "96°41′24″W",
    -96.69,
  ])("reads %j", (cell) => expect(readLongitude(cell)).toBe(-96.69));

  it.each([
    ["-96.69", "swapped"],
    ["300612", "decimal point"],
    ["30.06 W", "not a latitude"],
    ["-30.06 N", "not a latitude"],
    ["30.06, -96.69", "not a latitude"],
    ["30 06", "not a latitude"],
  ])("refuses the latitude %j", (cell, cause) => expect(() => readLatitude(cell)).toThrow(cause));
});

describe("dates", () => {
  it.each([
    "2027-03-26",
    "2027/3/26",
    "3/26/27",
    "26.03.2027",
    "26-Mar-27",
    "Friday, March 26th, 2027",
    "26th of March 2027",
    "2027-03-26 00:00:00",
    new Date("2027-03-25T23:59:59.999Z"),
  ])("reads %j", (cell) => expect(readDate(cell)).toBe("2027-03-26"));

  it.each([
    ["3/4/2027", "4 March or 3 April"],
    ["March 26", "not a date with a year"],
    ["2027-02-30", "not a date"],
    ["March 26-28 2027", "not a date"],
    ["46472", "day number"],
    ["Monday 26 March 2027", "is a Friday"],
  ])("refuses %j", (cell, cause) => expect(() => readDate(cell)).toThrow(cause));

  it("takes the order of day and month from the sheet's other dates, if they agree", () => {
    expect(dateAmong(["3/26/2027"])("4/1/2027")).toBe("2027-04-01");
    expect(dateAmong(["26/3/2027"])("1/4/2027")).toBe("2027-04-01");
    expect(() => dateAmong(["3/26/2027", "27/3/2027"])("4/1/2027")).toThrow("ambiguous");
  });

  it("gives the right day or names the ambiguity, however a country writes it", () => {
    const day = fc.nat(9000).map((days) => new Date(Date.UTC(2020, 0, 1 + days)));
    const locale = fc.constantFrom("en-US", "en-GB", "en-AU", "en-CA");
    const dateStyle = fc.constantFrom("short", "medium", "long", "full");
    fc.assert(
      fc.property(day, locale, dateStyle, (date, name, style) => {
        const text = date.toLocaleDateString(name, { dateStyle: style, timeZone: "UTC" });
        const [month, dayOfMonth] = [date.getUTCMonth() + 1, date.getUTCDate()];
        if (text.includes("/") && dayOfMonth <= 12 && dayOfMonth !== month) {
          expect(() => readDate(text)).toThrow("ambiguous");
        } else {
          expect(readDate(text)).toBe(date.toISOString().slice(0, 10));
        }
      }),
      seeded
    );
  });
});

describe("times", () => {
  it.each([
    ["9am", "09:00"],
    ["5.50 P.M.", "17:50"],
    ["12am", "00:00"],
    ["noon", "12:00"],
    ["24:00", "00:00"],
    ["17:30:00", "17:30"],
    ["0930", "09:30"],
    [0.375, "09:00"],
    [new Date("1899-12-30T17:29:59.999Z"), "17:30"],
  ])("reads %j as %s", (cell, time) => expect(readClock(cell)).toBe(time));

  it.each(["25:00", "13pm", "9:75", "0.375", "9.25", 9.3, "dusk", new Date("2027-03-26")])(
    "refuses %j",
    (cell) => expect(() => readTime(cell)).toThrow("a time such as")
  );

  it.each([
    ["9:00", "5:00", "close"],
    ["9", "5", "close"],
    ["11:00", "10:00", "close"],
    [9 / 24, 5 / 24, "close"],
    ["5:00", "9pm", "open"],
    ["9:00", "17:00", undefined],
    ["8:00", "12:00", undefined],
    ["16:00", "1:00", undefined],
    ["9am", "5am", undefined],
    ["00:00", "00:00", undefined],
  ])("from %j to %j doubts %s", (open, close, end) => {
    expect(doubtfulEnd(readTime(open), readTime(close))).toBe(end);
  });
});

describe("text", () => {
  it("loses stray spacing and control characters, and nothing else", () => {
    expect(readText(" Cafe\u0301\u00a0<b>&\n👨‍🎨 22 ㎡\0")).toBe("Café <b>& 👨‍🎨 22 ㎡");
    expect(readId("007")).toBe("007");
  });

  it("splits a list on any separator", () => {
    expect(readList("boho; art deco|silk, boho,")).toEqual(["boho", "art deco", "silk"]);
  });

  it("takes a zone's name, but not an abbreviation", () => {
    expect(readTimeZone("america/new york")).toBe("America/New_York");
    expect(() => readTimeZone("EST")).toThrow("not a time zone");
  });
});

it("any cell gives a value or a message for the editor", () => {
  const readers = [
    readPrice,
    readMetres,
    readLatitude,
    readDate,
    readTime,
    readList,
    readId,
    readTimeZone,
    readCurrency,
  ];
  const nearMiss = fc.string({ unit: fc.constantFrom(..."0123456789.,:/-$ eapmW°'") });
  const cell = fc.oneof(
    nearMiss,
    fc.string({ unit: "binary" }),
    fc.double(),
    fc.date(),
    fc.jsonValue()
  );
  fc.assert(
    fc.property(cell, (value) => {
      for (const read of readers) {
        let result;
        try {
          result = read(value);
        } catch (error) {
          expect(error).toBeInstanceOf(InputError);
        }
        expect(result?.minutes ?? result).not.toBeNaN();
      }
    }),
    { ...seeded, numRuns: 2000 }
  );
});
