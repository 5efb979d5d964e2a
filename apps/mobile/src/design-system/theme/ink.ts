import type { Colours, Tone } from "./colours";

/** The colours that text and icons may take. */
export type Ink = "main" | "soft" | "onFill" | "onGradient" | "heart" | Tone;

export function inkColour(colours: Colours, ink: Ink): string {
  switch (ink) {
    case "main":
      return colours.text;
    case "soft":
      return colours.textSoft;
    case "onFill":
    case "onGradient":
    case "heart":
      return colours[ink];
    default:
      return colours.tones[ink].ink;
  }
}
