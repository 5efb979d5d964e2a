export * from "./look.ts";
export * from "./pairing.ts";
export { FOR_COLOUR, METALS, type Occasion, OCCASIONS } from "./table.ts";
