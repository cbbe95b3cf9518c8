import { useWindowDimensions } from "react-native";

const MIN_LARGE_FONT_SCALE = 1.3;

/** True when the system font size leaves no room on a phone for text beside other content. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
