import { NotoSerif_700Bold } from "@expo-google-fonts/noto-serif/700Bold";
import { PlusJakartaSans_400Regular } from "@expo-google-fonts/plus-jakarta-sans/400Regular";
import { PlusJakartaSans_500Medium } from "@expo-google-fonts/plus-jakarta-sans/500Medium";
import { PlusJakartaSans_600SemiBold } from "@expo-google-fonts/plus-jakarta-sans/600SemiBold";
import { PlusJakartaSans_700Bold } from "@expo-google-fonts/plus-jakarta-sans/700Bold";
import type { TextStyle } from "react-native";

import { scalable } from "./textScale";

export const fontFiles = {
  SerifBold: NotoSerif_700Bold,
  SansRegular: PlusJakartaSans_400Regular,
  SansMedium: PlusJakartaSans_500Medium,
  SansSemiBold: PlusJakartaSans_600SemiBold,
  SansBold: PlusJakartaSans_700Bold,
};

function face(fontFamily: keyof typeof fontFiles, size: number, lineHeight: number) {
  return { fontFamily, fontSize: scalable(size), lineHeight: scalable(lineHeight) };
}

export const typography = {
  display: { ...face("SerifBold", 30, 38), letterSpacing: -0.5 },
  title: { ...face("SerifBold", 24, 32), letterSpacing: -0.3 },
  heading: face("SansSemiBold", 18, 24),
  subheading: face("SansSemiBold", 16, 22),
  figure: face("SansBold", 16, 22),
  input: face("SansRegular", 16, 22),
  body: face("SansRegular", 14, 21),
  label: face("SansSemiBold", 14, 20),
  caption: face("SansMedium", 12, 17),
  badge: face("SansSemiBold", 12, 16),
  overline: { ...face("SansSemiBold", 12, 16), letterSpacing: 0.5, textTransform: "uppercase" },
  /** Five labels share one row, so these keep their size, as the platforms' own tab bars do. */
  tab: { fontFamily: "SansSemiBold", fontWeight: "normal", fontSize: 11, lineHeight: 15 },
  /** The count inside a map pin, which cannot grow. */
  pin: { fontFamily: "SansBold", fontSize: 14, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
