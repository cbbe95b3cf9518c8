import { useWindowDimensions } from "react-native";

const WIDE_WINDOW_WIDTH = 768;
const SPLIT_WINDOW_WIDTH = 1000;

export function useWindowLayout() {
  const { width } = useWindowDimensions();
  return { isWide: width >= WIDE_WINDOW_WIDTH, isSplit: width >= SPLIT_WINDOW_WIDTH };
}
