export * from "./captions.ts";
export * from "./clusters.ts";
export * from "./grounds.ts";
export * from "./places.ts";
export * from "./scale.ts";
export * from "./viewport.ts";
