import {
  formatDay,
  formatHours,
  isOpen,
  isShowDate,
  openStateOf,
  type ShowTime,
} from "@antique-show/shared/hours";
import { capitalised, counted } from "@antique-show/shared/words";
import type { Answer, Hours, Show, Venue } from "@antique-show/types";
import dayjs from "dayjs";

import { type Enquiry, MAX_PICKS, unseen, venueMeant } from "./enquiry.ts";
import { allOf, present, say } from "./wording.ts";

const MAX_RUNS = 4;
const DAY_MS = 24 * 60 * 60 * 1000;

export const hoursOn = (venue: Venue, date: string): Hours[] =>
  venue.hours.filter((entry) => entry.date === date).sort((a, b) => a.open.localeCompare(b.open));

export const hoursText = (venue: Venue, date: string): string =>
  allOf(hoursOn(venue, date).map(formatHours));

export const dayText = (date: string, time: ShowTime) =>
  ["today", "tomorrow"][Math.round((Date.parse(date) - Date.parse(time.date)) / DAY_MS)] ??
  `on ${formatDay(date)}`;

/** Today, or the show's first day while it is still to come. */
export const defaultDay = ({ date, show }: ShowTime) =>
  date < show.startDate ? show.startDate : date;

const datesText = (show: Show) =>
  `${show.seasonName} runs from ${formatDay(show.startDate)} to ${formatDay(show.endDate)}.`;

/** Sorts as times do, with a close after midnight last. */
export const closingKey = ({ open, close }: Hours) => (close <= open ? `~${close}` : close);

/** The days from `from` on, with neighbours that keep the same hours joined. */
function scheduleText(venue: Venue, from: string): string {
  const runs: { first: string; last: string; hours: string }[] = [];
  for (const date of [...new Set(venue.hours.map((entry) => entry.date))]
    .sort()
    .filter((one) => one >= from)) {
    const run = runs.at(-1);
    const hours = hoursText(venue, date);
    if (run?.hours === hours && dayjs(date).diff(run.last, "day") <= 1) {
      run.last = date;
    } else {
      runs.push({ first: date, last: date, hours });
    }
  }
  const lines = runs
    .slice(0, MAX_RUNS)
    .map(
      ({ first, last, hours }) =>
        `\n• ${formatDay(first)}${first === last ? "" : ` to ${formatDay(last)}`}: ${hours}`
    );
  return lines.join("") + (runs.length > MAX_RUNS ? "\nIts card has the other days." : "");
}

export function venueHoursText(venue: Venue, { time, day }: Enquiry): string {
  if (venue.hours.length === 0) {
    return `The guide lists no hours for ${venue.name}.`;
  }
  const date = day ?? time.date;
  const hours = isShowDate(time.show, date) && hoursText(venue, date);
  if (hours) {
    const now = isOpen(openStateOf(venue, time)) ? " It's open now." : " It's closed right now.";
    return `${capitalised(dayText(date, time))}, ${venue.name} is open ${hours}.${date === time.date ? now : ""}`;
  }
  const schedule = scheduleText(venue, time.date) || scheduleText(venue, "");
  return `${venue.name} isn't open ${dayText(date, time)}. Its hours are:${schedule}`;
}

const admissionText = ({ name, admission }: Venue) =>
  admission
    ? `Admission at ${name}: ${admission.replace(/\.$/, "")}.`
    : `The guide lists no admission price for ${name}.`;

/** People often ask for both at once, so each answer has both, with what was asked first. */
function answerForVenues(enquiry: Enquiry, venue: Venue): Answer {
  const { theme, vendors, venues } = enquiry;
  const named = venues.length > 0 ? venues : [venue];
  const paragraphs = named.flatMap((one) => {
    const facts = [venueHoursText(one, enquiry), admissionText(one)];
    return theme === "admission"
      ? facts.reverse()
      : facts.slice(0, one.category === "shopping" ? 2 : 1);
  });
  const lead = vendors[0] && venues.length === 0 ? `${vendors[0].name} is at ${venue.name}. ` : "";
  return { text: lead + paragraphs.join("\n\n"), citedIds: named.map(({ id }) => id) };
}

export const shoppingVenues = ({ stock: { guide } }: Enquiry): Venue[] =>
  guide.venues
    .filter(({ category }) => category === "shopping")
    .sort((a, b) => guide.vendorsAt(b.id).length - guide.vendorsAt(a.id).length);

function unknownName({ strangers, sentence }: Enquiry): string {
  const name = strangers
    .map((run) => run.join(" "))
    .find((words) =>
      new RegExp(`\\b(?:does|is|at|for|into)(?: the)? ${words}\\b`).test(sentence.typed.join(" "))
    );
  return name ? `I can't find “${name}” in the guide. ` : "";
}

export function answerHours(enquiry: Enquiry): Answer {
  const { time, sentence, day } = enquiry;
  const venue = venueMeant(enquiry);
  if (venue) {
    return answerForVenues(enquiry, venue);
  }
  const date = day ?? defaultDay(time);
  const isNow = /\b(?:now|still)\b/.test(sentence.text);
  const open = shoppingVenues(enquiry).filter((one) =>
    isNow
      ? isOpen(openStateOf(one, time))
      : isShowDate(time.show, date) && hoursOn(one, date).length > 0
  );
  const when = isNow ? "right now" : dayText(date, time);
  const dates = unknownName(enquiry) + datesText(enquiry.stock.guide.show);
  if (open.length === 0 || unknownName(enquiry)) {
    return say(open.length > 0 ? dates : `${dates} No shopping venue is listed as open ${when}.`);
  }
  const asksForDates =
    !time.isRunning || (!day && /\b(?:show|date|day|fair|long)\b/.test(sentence.text));
  const first = (one: Venue) => hoursOn(one, date)[0]?.open ?? "";
  const last = (one: Venue) => hoursOn(one, date).map(closingKey).sort().at(-1) ?? "";
  const [which, ordered] = /\b(?:close|late|latest|evening|night|tonight|after)\b/.test(
    sentence.text
  )
    ? [
        "These close last",
        open.toSorted((a, b) => Number(last(b) > last(a)) - Number(last(b) < last(a))),
      ]
    : /\b(?:early|earliest|first thing|first(?! day))\b/.test(sentence.text)
      ? ["These open first", open.toSorted((a, b) => first(a).localeCompare(first(b)))]
      : ["Hours vary, and these are the biggest", open];
  return present(
    `${asksForDates ? `${dates} ` : ""}${counted(open.length, "shopping venue is", "shopping venues are")} open ${when}. ${which}:`,
    unseen(enquiry, ordered, ({ id }) => id)
      .slice(0, MAX_PICKS)
      .map((one) => ({ id: one.id, line: `${one.name}: ${hoursText(one, date) || "open now"}` }))
  );
}

export function answerAdmission(enquiry: Enquiry): Answer {
  const venue = venueMeant(enquiry);
  if (venue) {
    return answerForVenues(enquiry, venue);
  }
  const venues = shoppingVenues(enquiry).filter(({ admission }) => admission);
  if (venues.length === 0 || unknownName(enquiry)) {
    return say(
      unknownName(enquiry) +
        (venues.length > 0
          ? "Each venue sets its own admission, and the Info tab lists them all."
          : "The guide lists no admission prices.")
    );
  }
  const free = venues.filter(({ admission }) =>
    /^(?:free|none|no charge)(?: admission| entry)?\s*(?:$|[;,.])/i.test(admission)
  );
  const isAboutChildren = /\b(?:kid|child|children|toddler|teen)\b/.test(enquiry.sentence.text);
  const childTerms = ({ admission }: Venue) =>
    Number(isAboutChildren && /under|child|kid/i.test(admission));
  const paid = venues
    .filter((one) => !free.includes(one))
    .sort((a, b) => childTerms(b) - childTerms(a));
  const showsFree =
    paid.length === 0 ||
    (free.length > 0 && !isAboutChildren && /\bfree\b/.test(enquiry.sentence.text));
  return present(
    `Each venue sets its own admission, and ${free.length} of the ${venues.length} shopping venues are free. ${showsFree ? "The biggest free ones" : "Among those that charge"}:`,
    unseen(enquiry, showsFree ? free : paid, ({ id }) => id)
      .slice(0, MAX_PICKS)
      .map(({ id, name, admission }) => ({ id, line: `${name}: ${admission.replace(/\.$/, "")}` }))
  );
}
