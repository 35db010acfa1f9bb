import { useWindowDimensions } from "react-native";

/** Whether text needs a row's whole width, or its words would break in the middle. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= 1.5;
}
