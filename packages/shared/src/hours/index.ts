export * from "./hours-text.ts";
export * from "./open-state.ts";
export * from "./show-time.ts";
