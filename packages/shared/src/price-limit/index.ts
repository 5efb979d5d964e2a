export * from "./grounding.ts";
export * from "./price-limit.ts";
export * from "./thread.ts";
