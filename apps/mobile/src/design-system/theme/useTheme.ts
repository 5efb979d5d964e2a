import { Appearance, StyleSheet, useWindowDimensions } from "react-native";
import { create } from "zustand";

import { type Colours, darkColours, lightColours } from "./colours";
import { useTextScale } from "./textScale";

const ROOMY_WIDTH = 300;

// One listener for the app: on the web, `useColorScheme` resubscribes at each render and misses changes.
export const useIsDark = create(() => Appearance.getColorScheme() === "dark");
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === "dark"));

export function useColours(): Colours {
  return useIsDark() ? darkColours : lightColours;
}

/** Builds a style sheet for each mode, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles
): () => Styles {
  const light = StyleSheet.create(build(lightColours));
  const dark = StyleSheet.create(build(darkColours));
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}

/** True when large text leaves too little width for things to sit side by side. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < ROOMY_WIDTH;
}
