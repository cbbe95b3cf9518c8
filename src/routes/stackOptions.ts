import type { StackNavigationOptions } from "@react-navigation/stack";

export const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without `flex: 1` a browser scrolls the whole page instead of the screen's list.
  cardStyle: { flex: 1 },
  // A detached screen can get `display: none`. FlashList then measures every row as 0 points high
  // and mounts them all.
  detachPreviousScreen: false,
};
export const FORM_OPTIONS: StackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};
export const REDUCED_MOTION_OPTIONS: StackNavigationOptions = { animation: "none" };
