/** A pale ground and the ink that reads on it. */
interface ToneColours {
  tint: string;
  ink: string;
}

export type Tone = "neutral" | "brand" | "accent" | "success" | "warning" | "danger" | "info";
export type Gradient = "brand" | "warm" | "cool";

export interface Colours {
  page: string;
  surface: string;
  inset: string;
  text: string;
  textSoft: string;
  /** The identity colour, for icons, bars and pins. Too light for text. */
  brand: string;
  brandText: string;
  brandFill: string;
  accentFill: string;
  dangerFill: string;
  /** Text and icons on any fill. */
  onFill: string;
  onGradient: string;
  heart: string;
  /** The location dot and the route, in the blue that people know from other maps. */
  position: string;
  border: string;
  /** The edge of a field or an unchecked control. */
  outline: string;
  scrim: string;
  banner: ToneColours;
  tones: Record<Tone, ToneColours>;
  gradients: Record<Gradient, readonly [string, string]>;
}

const gradients: Colours["gradients"] = {
  brand: ["#C67B5C", "#A86548"],
  warm: ["#C67B5C", "#B98A34"],
  cool: ["#6E7A62", "#7B8FA2"],
};

export const lightColours: Colours = {
  page: "#FAFAF8",
  surface: "#FFFFFF",
  inset: "#F5F5F3",
  text: "#1A1A18",
  textSoft: "#52524D",
  brand: "#C67B5C",
  brandText: "#9A5B3E",
  brandFill: "#A86548",
  accentFill: "#5A6451",
  dangerFill: "#C44536",
  onFill: "#FFFFFF",
  onGradient: "#FFFFFF",
  heart: "#C44536",
  position: "#2F6FB5",
  border: "#EBEBE8",
  outline: "#8A8A85",
  scrim: "rgba(0, 0, 0, 0.4)",
  banner: { tint: "#D9A441", ink: "#1A1A18" },
  tones: {
    neutral: { tint: "#F0F0ED", ink: "#52524D" },
    brand: { tint: "#FAEDE6", ink: "#8A533B" },
    accent: { tint: "#EBEEE7", ink: "#5A6451" },
    success: { tint: "#E8F3EE", ink: "#4A705C" },
    warning: { tint: "#FDF5E6", ink: "#745625" },
    danger: { tint: "#FDECEA", ink: "#9D372B" },
    info: { tint: "#EEF1F4", ink: "#55636F" },
  },
  gradients,
};

export const darkColours: Colours = {
  page: "#161412",
  surface: "#221E1A",
  inset: "#2B2722",
  text: "#F5F2ED",
  textSoft: "#B8B0A8",
  brand: "#D68B6C",
  brandText: "#E4A08A",
  brandFill: "#D68B6C",
  accentFill: "#9DAA90",
  dangerFill: "#D87264",
  onFill: "#191613",
  onGradient: "#FFFFFF",
  heart: "#D87264",
  position: "#6FA8E6",
  border: "#38332E",
  outline: "#8A8A85",
  scrim: "rgba(0, 0, 0, 0.72)",
  banner: { tint: "#E8B451", ink: "#191613" },
  tones: {
    neutral: { tint: "#322D28", ink: "#D4D4D0" },
    brand: { tint: "#3A281F", ink: "#E4A08A" },
    accent: { tint: "#2A2F24", ink: "#B5C0A9" },
    success: { tint: "#1A2D22", ink: "#8FBBA4" },
    warning: { tint: "#352A18", ink: "#E8B451" },
    danger: { tint: "#381C1A", ink: "#E58F83" },
    info: { tint: "#232930", ink: "#ABB9C6" },
  },
  gradients,
};
