import { type Guide, perGuide } from "@antique-show/shared/guide";
import { type ShowTime, showTimeAt } from "@antique-show/shared/hours";

import { useGuide } from "../catalogue/useGuide";
import { useMinute } from "./useMinute";

const lastReadingOf = perGuide<{ minute?: number; time?: ShowTime }>(() => ({}));

/** Intl is slow on phones, so all callers share one reading a minute. */
function readShowTime(guide: Guide, minute: number): ShowTime {
  const last = lastReadingOf(guide);
  if (!last.time || last.minute !== minute) {
    last.minute = minute;
    last.time = showTimeAt(guide.show, minute);
  }
  return last.time;
}

/** The clock at the show, kept current to the minute. */
export function useShowTime(): ShowTime {
  return readShowTime(useGuide(), useMinute());
}
