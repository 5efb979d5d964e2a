import type { Draft } from "../sheets/draft.ts";

export function checkSchedule({ show, venues, hours }: Draft): void {
  const { startDate = "", endDate = "" } = show ?? {};
  if (endDate && startDate > endDate) {
    show?.row.error("endDate", `The show ends on ${endDate}, before it starts on ${startDate}.`);
  } else if (startDate && endDate) {
    for (const { row } of hours.filter(
      ({ date }) => date && (date < startDate || date > endDate)
    )) {
      row.warn("date", `This is outside the show's dates, ${startDate} to ${endDate}.`);
    }
  }
  const withHours = new Set(hours.map(({ venueId }) => venueId));
  for (const { id, row, category } of venues) {
    if (hours.length > 0 && category !== "lodging" && !withHours.has(id)) {
      row.warn("id", "This venue has no hours, so it will never show as open.");
    }
  }
}
