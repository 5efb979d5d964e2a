import { useWindowDimensions } from "react-native";

/** Phones scale text by the user's setting on their own. */
export function scalable(size: number): number {
  return size;
}

export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
