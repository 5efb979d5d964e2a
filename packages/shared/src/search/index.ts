export { boothCode } from "./booths.ts";
export * from "./search-index.ts";
export * from "./spelling.ts";
