import { type Colour, SWATCHES } from "@antique-show/types";
import { formatHex, interpolate, wcagLuminance } from "culori";

/** A colour in light and shade. Its gradients are named after `id`. */
export interface Paint {
  id: string;
  base: string;
  light: string;
  dark: string;
  edge: string;
  metallic: boolean;
}

export const mix = (from: string, to: string, share: number): string =>
  formatHex(interpolate([from, to], "oklab")(share));

export const isPale = (colour: string): boolean => wcagLuminance(colour) > 0.45;

export function paintOf(base: string, metallic = false): Paint {
  return {
    id: base.replace("#", metallic ? "m" : "p"),
    base,
    light: mix(base, "#FFFDF4", metallic ? 0.72 : 0.26),
    dark: mix(base, "#1C1210", metallic ? 0.32 : isPale(base) ? 0.16 : 0.28),
    edge: mix(base, "#1C1210", isPale(base) ? 0.4 : 0.5),
    metallic,
  };
}

export const paintFor = (colour: Colour): Paint =>
  paintOf(SWATCHES[colour], colour === "gold" || colour === "silver");

export const BRASS = paintOf("#B8944A", true);
export const WOOD = paintOf("#84562F");
export const IVORY = paintOf("#F7F0DE");
export const IRON = paintOf("#34302D");
export const LEAF = paintOf("#5E8456");
export const GLASS = paintOf("#CFDFE2");
export const FLAME = paintOf("#FFD878");

function stops(...colours: [offset: number, colour: string][]): string {
  return colours.map(([at, colour]) => `<stop offset="${at}" stop-color="${colour}"/>`).join("");
}

/** Shading for flat faces, for round bodies and for domes, all lit from the upper left. */
export function gradientsOf({ id, base, light, dark, metallic }: Paint): string {
  const face = metallic
    ? stops([0, base], [0.22, light], [0.48, base], [0.66, dark], [0.85, base], [1, dark])
    : stops([0, light], [0.42, base], [1, dark]);
  const body = stops([0, dark], [0.1, base], [0.28, light], [0.55, base], [1, dark]);
  const dome = stops([0, light], [0.55, base], [1, dark]);
  return `<linearGradient id="${id}-face" x1="0.1" y1="-0.1" x2="0.9" y2="1.1">${face}</linearGradient>
    <linearGradient id="${id}-body">${body}</linearGradient>
    <radialGradient id="${id}-dome" cx="0.36" cy="0.3" r="0.75">${dome}</radialGradient>`;
}
