import type { ShowTime } from "@antique-show/shared/hours";
import dayjs from "dayjs";

const ISO = "YYYY-MM-DD";
const WEEKDAYS = [
  "sun(?:day)?",
  "mon(?:day)?",
  "tue(?:s|sday)?",
  "wed(?:nesday)?",
  "thu(?:r|rs|rsday)?",
  "fri(?:day)?",
  "sat(?:urday)?|weekend",
];
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH = `(${MONTHS.join("|")})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`;
const DAY_NUMBER = "(\\d\\d?)(?:st|nd|rd|th)?";

function readDate(text: string, from: dayjs.Dayjs): dayjs.Dayjs | undefined {
  const monthFirst = new RegExp(`\\b${MONTH} (?:the )?${DAY_NUMBER}\\b`).exec(text);
  const dayFirst = new RegExp(`\\b${DAY_NUMBER} (?:of )?${MONTH}\\b`).exec(text);
  const month = monthFirst?.[1] ?? dayFirst?.[2];
  const day = Number(
    monthFirst?.[2] ?? dayFirst?.[1] ?? /\b(\d\d?)(?:st|nd|rd|th)\b/.exec(text)?.[1]
  );
  // The nearest such date, looking a little way back and a year ahead.
  return Array.from({ length: day ? 366 : 0 }, (_, days) =>
    from.add(days - (month ? 30 : 0), "day")
  ).find((date) => date.date() === day && (!month || MONTHS[date.month()] === month));
}

/** The day that a question names, as YYYY-MM-DD. Before the show, "Saturday" is its first one. */
export function readDay(text: string, { date, show }: ShowTime): string | undefined {
  const from = dayjs(date < show.startDate ? show.startDate : date);
  const weekday = WEEKDAYS.findIndex((name) => new RegExp(`\\b(?:${name})\\b`).test(text));
  const days: [boolean, dayjs.Dayjs][] = [
    [/\btomorrow\b/.test(text), dayjs(date).add(1, "day")],
    [
      /\b(?:today|tonight|now|still open|this (?:morning|afternoon|evening))\b/.test(text),
      dayjs(date),
    ],
    [/\b(?:first|opening) day\b/.test(text), dayjs(show.startDate)],
    [/\b(?:last|final|closing) day\b/.test(text), dayjs(show.endDate)],
    [weekday >= 0, from.add((weekday - from.day() + 7) % 7, "day")],
  ];
  return (readDate(text, from) ?? days.find(([isNamed]) => isNamed)?.[1])?.format(ISO);
}
