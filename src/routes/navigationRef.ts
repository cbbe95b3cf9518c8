import { createNavigationContainerRef } from "@react-navigation/native";

/** Navigates from outside a screen, as after a tap on a reminder. */
export const navigationRef = createNavigationContainerRef<ReactNavigation.RootParamList>();
