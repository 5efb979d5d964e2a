import type { Hours } from "@antique-show/types";
import dayjs from "dayjs";

import type { NextOpening, OpenState } from "./open-state.ts";

const DAYS_PER_WEEK = 7;

/** "Sat 27 Mar", from YYYY-MM-DD. */
export function formatDay(date: string): string {
  return dayjs(date).format("ddd D MMM");
}

/** "9 am" or "5:30 pm", from HH:mm. */
function formatClockTime(time: string): string {
  // A day on which no zone changes its clocks, so that every time exists on the phone.
  return dayjs(`2001-01-10T${time}`).format(time.endsWith(":00") ? "h a" : "h:mm a");
}

/** "9 am – 5:30 pm" */
export function formatHours({ open, close }: Pick<Hours, "open" | "close">): string {
  return open === "00:00" && close === open
    ? "All day"
    : `${formatClockTime(open)} – ${formatClockTime(close)}`;
}

/** "Opens 2 pm", "Opens tomorrow 9 am", "Opens Sat 9 am" or "Opens Sat 27 Mar". */
export function formatNextOpening({ date, time, daysAway }: NextOpening): string {
  if (daysAway >= DAYS_PER_WEEK) {
    return `Opens ${formatDay(date)}`;
  }
  const day = ["", "tomorrow "][daysAway] ?? dayjs(date).format("ddd ");
  return `Opens ${day}${formatClockTime(time)}`;
}

export function formatOpenState(state: OpenState): string {
  switch (state.kind) {
    case "open":
      return "Open now";
    case "closingSoon":
      return `Closes in ${state.minutesLeft} min`;
    case "closed":
      return state.next ? formatNextOpening(state.next) : "Closed";
    case "showNotRunning":
      return "Show not running";
    case "noHours":
      return "Hours not listed";
  }
}
