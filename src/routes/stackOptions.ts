import type { StackNavigationOptions } from "@react-navigation/stack";

// Without `flex: 1` a browser scrolls the whole page instead of the screen's list.
export const SCREEN_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};
export const FORM_OPTIONS: StackNavigationOptions = {
  animation: "slide_from_bottom",
  gestureEnabled: false,
};
export const REDUCED_MOTION_OPTIONS: StackNavigationOptions = { animation: "none" };
