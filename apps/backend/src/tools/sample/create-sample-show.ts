import type { Catalogue } from "@antique-show/types";

import { sampleVersion, seasonAround, TIME_ZONE } from "./calendar.ts";
import { createDealers } from "./dealers.ts";
import { layOutPitches, layOutSites, placeEssentials } from "./grounds.ts";
import { Random } from "./random.ts";
import { beside, ROAD_LENGTH_M } from "./road.ts";

const SEED = 19_680_407;

export interface SampleOptions {
  now: number | Date;
  vendors?: number;
  items?: number;
}

/** A fictional show. Only its dates and version follow `now`, so saved ids last from day to day. */
export function createSampleShow({ now, vendors = 600, items = 3000 }: SampleOptions): Catalogue {
  const random = new Random(SEED);
  const catalogueVersion = sampleVersion(now);
  const updatedAt = new Date(catalogueVersion * 1000).toISOString();
  const season = seasonAround(now);
  const sites = layOutSites(random, season);
  const essentials = placeEssentials(random, sites, updatedAt);
  const dealers = createDealers(random, layOutPitches(random, sites, vendors), items);
  return {
    catalogueVersion,
    updatedAt,
    show: {
      ...season,
      notes:
        "Eleven miles of barns, halls and tents along Larkspur Road. Come early for the best " +
        "pick, wear boots, and bring cash: card readers often lose their signal.",
      timeZone: TIME_ZONE,
      currency: "USD",
      centre: beside(ROAD_LENGTH_M / 2, 0),
      essentialsRadiusM: 10_000,
      fictional: true,
      catalogueVersion,
      updatedAt,
    },
    venues: sites.map(({ venue }) => venue),
    ...dealers,
    essentials,
  };
}
