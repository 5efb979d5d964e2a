export * from "./nearest.ts";
export * from "./precision.ts";
export { categoriesOnSale } from "./shortlist.ts";
export * from "./surroundings.ts";
export * from "./track.ts";
