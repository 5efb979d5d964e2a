import type { Essential, EssentialKind, Vendor, Venue, VenueCategory } from "@antique-show/types";

import { dailyHours, type Season, type Sitting } from "./calendar.ts";
import { DINING_NAMES, FOOD_STALL_NAMES, LODGING_NAMES, SHOPPING_NAMES } from "./names.ts";
import type { Random } from "./random.ts";
import { beside, ROAD_LENGTH_M } from "./road.ts";

const BOOTH_WIDTH_M = 4;
const ROW_SPACING_M = 9;

const SHOPPING_HOURS: Sitting[] = [
  ["09:00", "18:00"],
  ["09:00", "17:00"],
  ["08:00", "18:00"],
  ["10:00", "18:00"],
  ["07:30", "16:30"],
  ["09:00", "21:00"],
];
const ADMISSIONS = [
  "Free",
  "Free",
  "Free",
  "Free",
  "Free; parking $5",
  "$5 a day",
  "$10, good all week",
  "$15; under 12s free",
  "$20 before 11 am, then free",
];
const LUNCH: Sitting = ["11:00", "14:30"];
const SUPPER: Sitting = ["17:30", "22:00"];

function diningHours(name: string): Sitting[] {
  if (/Coffee|Kolache|Café/.test(name)) {
    return [["06:30", "15:00"]];
  }
  if (/Saloon|Beer/.test(name)) {
    return [["16:00", "01:00"]];
  }
  return /Supper|Catfish/.test(name) ? [LUNCH, SUPPER] : [["11:00", "20:00"]];
}

/** A venue and where it stands, in metres along and across the road. */
export interface Site {
  venue: Venue;
  along: number;
  across: number;
}

export function layOutSites(random: Random, season: Season): Site[] {
  const termsOf = (category: VenueCategory, name: string): Pick<Venue, "hours" | "admission"> => {
    switch (category) {
      case "shopping":
        return {
          hours: dailyHours(season, [random.pick(SHOPPING_HOURS)], {
            daysLate: random.pick([0, 0, 0, 0, 0, 1, 2, 2, 3, 6]),
            daysEarly: random.pick([0, 0, 0, 1, 3]),
          }),
          admission: random.pick(ADMISSIONS),
        };
      case "dining":
        return { hours: dailyHours(season, diningHours(name)), admission: "Free" };
      case "lodging":
        return { hours: dailyHours(season, [["07:00", "23:00"]]), admission: "Guests only" };
    }
  };
  let count = 0;
  const stringOut = (category: VenueCategory, names: string[], setBack: number) =>
    names.map((name, index): Site => {
      const share = (index + random.between(0.3, 0.7)) / names.length;
      // Venues bunch into five hamlets, with open country between them.
      const along = (share + Math.sin(share * Math.PI * 8) * -0.03) * ROAD_LENGTH_M;
      const across = (index % 2 === 0 ? 1 : -1) * (setBack + random.between(0, 30));
      const place = beside(along, across);
      const id = `p${++count}`;
      const venue = { id, name, ...place, category, ...termsOf(category, name), vendorIds: [] };
      return { venue, along, across };
    });
  return [
    ...stringOut("shopping", SHOPPING_NAMES, 55),
    ...stringOut("dining", DINING_NAMES, 12),
    ...stringOut("lodging", LODGING_NAMES, 260),
  ];
}

export type Pitch = Pick<Vendor, "booth" | "lat" | "lon"> & { venue: Venue };

function rowLetters(row: number): string {
  const letter = String.fromCharCode(65 + (row % 26));
  return row < 26 ? letter : rowLetters(Math.floor(row / 26) - 1) + letter;
}

/** Shares so many booths among the shopping venues, some large and some small. */
export function layOutPitches(random: Random, sites: Site[], total: number): Pitch[] {
  const markets = sites
    .filter(({ venue }) => venue.category === "shopping")
    .map((site) => ({ ...site, size: random.pick([2, 3, 3, 4, 5, 6, 8, 14]) }));
  const totalSize = markets.reduce((sum, { size }) => sum + size, 0);
  let sizeSoFar = 0;
  const boothsSoFar = () => Math.round((total * sizeSoFar) / totalSize);

  return markets.flatMap(({ venue, along, across, size }) => {
    const before = boothsSoFar();
    sizeSoFar += size;
    const count = boothsSoFar() - before;
    const perRow = Math.ceil(Math.sqrt(count * 2));
    return Array.from({ length: count }, (_, index): Pitch => {
      const [row, place] = [Math.floor(index / perRow), index % perRow];
      const booth = random.chance(0.05) ? null : `${rowLetters(row)}${place + 1}`;
      // The smallest venues are one room, where nobody has surveyed the booths.
      const { lat, lon } =
        size === 2 || booth === null
          ? venue
          : beside(
              along + (place - perRow / 2) * BOOTH_WIDTH_M,
              across + Math.sign(across) * (row + 1) * ROW_SPACING_M
            );
      return { venue, booth, lat, lon };
    });
  });
}

export function placeEssentials(random: Random, sites: Site[], fetchedAt: string): Essential[] {
  const essentials: Essential[] = [];
  const add = ({ along, across }: Site, kind: EssentialKind, name: string | null) => {
    const place = beside(along + random.between(-45, 45), across * random.between(0.5, 0.8));
    essentials.push({ id: `e${essentials.length + 1}`, kind, ...place, name, fetchedAt });
  };
  sites
    .filter(({ venue }) => venue.category === "shopping")
    .forEach((site, index) => {
      if (index % 3 !== 2) {
        add(site, "restroom", random.chance(0.7) ? `${site.venue.name} restrooms` : null);
      }
      if (index % 3 === 2) {
        add(site, "food", random.pick(FOOD_STALL_NAMES));
      }
      if (index % 5 === 1) {
        add(site, "atm", `ATM at ${site.venue.name}`);
      }
    });
  return essentials;
}
