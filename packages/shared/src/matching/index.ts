export * from "./count.ts";
export * from "./cover.ts";
export * from "./ensemble.ts";
export * from "./loosen.ts";
export { CATEGORIES_OF_MODE, rankMatches } from "./rank.ts";
export * from "./reasons.ts";
export * from "./search.ts";
export { shelvesOf } from "./shelves.ts";
