import { counted } from "@antique-show/shared/words";

export const strings = {
  title: "Venues",
  venue: "Venue",
  count: (count: number) => counted(count, "venue"),
  sorts: { name: "Name", distance: "Distance" },
  sortBy: (sort: string) => `Sort by ${sort.toLowerCase()}`,
  byNameForNow: "Sorted by name until your position is known.",
  noVenues: "No venues are listed yet",
  noVenuesAdvice: "Refresh the guide from Info closer to the show.",
  admission: "Admission",
  notListed: "Not listed",
  hours: "Hours",
  closed: "Closed",
  showOnMap: "Show on map",
  navigate: "Navigate",
  noVendors: "No vendors are listed here yet.",
};
