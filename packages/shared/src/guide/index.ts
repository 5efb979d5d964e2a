export * from "./guide.ts";
