import type { Category, PhotoMode, Tags, Vendor } from "@antique-show/types";

import type { Listing } from "./shelves.ts";

/** About ten minutes on foot. */
export const NEARBY_M = 800;

/** Filters narrow the rows and never change a score. */
export interface Filters {
  /** Any of these. Empty means all. */
  categories?: readonly Category[];
  /** The most to pay for one piece. */
  budget?: number;
  openNow?: boolean;
  nearby?: boolean;
}

export interface Surroundings {
  isOpen: (vendor: Vendor) => boolean;
  /** Undefined while her position is unknown. */
  metresTo: ((vendor: Vendor) => number) | undefined;
}

export interface Search {
  mode: PhotoMode;
  query: Tags;
  filters?: Filters;
  surroundings?: Surroundings;
}

export interface Match extends Listing {
  score: number;
}
