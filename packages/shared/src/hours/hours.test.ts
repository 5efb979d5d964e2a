import { aCatalogue, aVenue } from "@antique-show/testing";
import { afterEach, describe, expect, it, vi } from "vitest";

import {
  formatDay,
  formatHours,
  formatOpenState,
  isShowRunning,
  openStateOf,
  showTimeAt,
} from "./index.ts";

const entry = (day, open, close) => ({ date: `2027-03-${day}`, open, close });

function wordsAt(instant, hours = aVenue().hours, show = {}) {
  const time = showTimeAt(aCatalogue({ show }).show, Date.parse(instant));
  return formatOpenState(openStateOf({ hours }, time));
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

describe("the show's clock", () => {
  it.each(["America/New_York", "Asia/Tokyo", "Pacific/Honolulu"])(
    "ignores a phone set to %s",
    (zone) => {
      vi.stubEnv("TZ", zone);
      expect(wordsAt("2027-03-27T22:30Z")).toBe("Open now");
      expect(formatDay("2027-03-27")).toBe("Sat 27 Mar");
    }
  );

  it("holds on the day clocks change, on an engine that parses only ISO dates", () => {
    const isLocalised = (value) => typeof value === "string" && !/^\d{4}-\d\d-\d\d/.test(value);
    vi.stubGlobal(
      "Date",
      new Proxy(Date, {
        construct: (Real, values) =>
          values.length === 1 && isLocalised(values[0]) ? new Real(NaN) : new Real(...values),
        get: (Real, key) =>
          key === "parse" ? (text) => (isLocalised(text) ? NaN : Real.parse(text)) : Real[key],
      })
    );
    const day = [[entry(14, "09:00", "18:00")], { startDate: "2027-03-14" }];
    expect(wordsAt("2027-03-14T13:59Z", ...day)).toBe("Opens 9 am");
    expect(wordsAt("2027-03-14T14:00Z", ...day)).toBe("Open now");
  });

  it("runs from the first minute of the start date to the last of the end date", () => {
    const isRunning = (instant) => isShowRunning(aCatalogue().show, Date.parse(instant));
    expect(
      ["26T04:59", "26T05:00", "29T04:59", "29T05:00"].map((at) => isRunning(`2027-03-${at}Z`))
    ).toEqual([false, true, true, false]);
  });
});

describe("a venue's open state", () => {
  it.each([
    ["2027-03-25T17:00Z", "Show not running"],
    ["2027-03-26T05:10Z", "Opens 9 am"],
    ["2027-03-26T14:00Z", "Open now"],
    ["2027-03-26T22:40Z", "Closes in 20 min"],
    ["2027-03-26T23:00Z", "Opens tomorrow 9 am"],
    ["2027-03-28T23:00Z", "Closed"],
    ["2027-03-29T17:00Z", "Show not running"],
  ])("at %s is %s", (instant, words) => {
    expect(wordsAt(instant)).toBe(words);
  });

  it("reads a close at or before the open as the next day, also on the last night", () => {
    const hours = [entry(28, "20:00", "02:00"), entry(26, "10:00", "10:00")];
    expect(wordsAt("2027-03-27T12:00Z", hours)).toBe("Open now");
    expect(wordsAt("2027-03-27T15:00Z", hours)).toBe("Opens tomorrow 8 pm");
    expect(wordsAt("2027-03-29T05:30Z", hours)).toBe("Open now");
    expect(wordsAt("2027-03-29T07:00Z", hours)).toBe("Show not running");
  });

  it("closes between a day's entries, but not between entries that touch", () => {
    const morning = entry(27, "09:00", "12:00");
    expect(wordsAt("2027-03-27T17:10Z", [entry(27, "13:30", "18:00"), morning])).toBe(
      "Opens 1:30 pm"
    );
    expect(wordsAt("2027-03-27T16:50Z", [entry(27, "12:00", "18:00"), morning])).toBe("Open now");
  });

  it("names the day of a later opening", () => {
    const hours = [entry(28, "08:00", "12:00")];
    expect(wordsAt("2027-03-26T17:00Z", hours)).toBe("Opens Sun 8 am");
    expect(wordsAt("2027-03-21T17:00Z", hours, { startDate: "2027-03-20" })).toBe(
      "Opens Sun 28 Mar"
    );
  });

  it("ignores hours outside the show's dates, and admits to having none", () => {
    expect(wordsAt("2027-03-25T17:00Z", [entry(25, "09:00", "18:00")])).toBe("Show not running");
    expect(wordsAt("2027-03-27T17:00Z", [])).toBe("Hours not listed");
  });
});

it("writes an entry's hours", () => {
  expect(formatHours(entry(27, "09:00", "17:30"))).toBe("9 am – 5:30 pm");
  expect(formatHours(entry(27, "12:00", "00:00"))).toBe("12 pm – 12 am");
  expect(formatHours(entry(27, "00:00", "00:00"))).toBe("All day");
});
