export * from "./booth-order.ts";
export * from "./distance-text.ts";
export * from "./fix.ts";
export * from "./sphere.ts";
