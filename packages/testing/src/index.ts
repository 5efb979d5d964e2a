export * from "./backend-process.ts";
export * from "./builders.ts";
export * from "./chromium.ts";
export * from "./fake-backend.ts";
export * from "./photos.ts";
export * from "./plain-ranking.ts";
export * from "./walks.ts";
