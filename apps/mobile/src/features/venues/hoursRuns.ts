import { formatHours } from "@antique-show/shared/hours";
import type { Hours, Show } from "@antique-show/types";
import dayjs from "dayjs";

/** Days in a row with the same hours. `times` is empty while the venue is closed. */
export interface HoursRun {
  first: string;
  last: string;
  times: string[];
}

/** Every day of the show, with like days folded into one line. */
export function hoursRuns(
  hours: readonly Hours[],
  { startDate, endDate }: Pick<Show, "startDate" | "endDate">
): HoursRun[] {
  const byOpening = [...hours].sort((a, b) => Number(a.open > b.open) - Number(a.open < b.open));
  const runs: HoursRun[] = [];
  for (let day = dayjs(startDate); !day.isAfter(endDate, "day"); day = day.add(1, "day")) {
    const date = day.format("YYYY-MM-DD");
    const times = byOpening.filter((entry) => entry.date === date).map(formatHours);
    const run = runs.at(-1);
    if (run?.times.join() === times.join()) {
      run.last = date;
    } else {
      runs.push({ first: date, last: date, times });
    }
  }
  return runs;
}
