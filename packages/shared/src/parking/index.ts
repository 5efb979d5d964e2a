export * from "./parking.ts";
