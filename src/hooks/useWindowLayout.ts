import { useWindowDimensions } from "react-native";

const WIDE_WINDOW_WIDTH = 768;
const SPLIT_WINDOW_WIDTH = 1000;
// Excludes a phone in landscape.
const MIN_WIDE_WINDOW_HEIGHT = 450;

/** A wide window has the sidebar; a split one also has room for two panes or columns. */
export function useWindowLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= WIDE_WINDOW_WIDTH && height >= MIN_WIDE_WINDOW_HEIGHT;
  return { isWide, isSplit: isWide && width >= SPLIT_WINDOW_WIDTH };
}
