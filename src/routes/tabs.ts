import { getFocusedRouteNameFromRoute, type Route } from "@react-navigation/native";

export const TABS = [
  { name: "Home", icon: "today", labelKey: "common.tabs.home" },
  { name: "Students", icon: "person", labelKey: "common.tabs.students" },
  { name: "Groups", icon: "groups", labelKey: "common.tabs.groups" },
  { name: "Repertoire", icon: "library-music", labelKey: "common.tabs.repertoire" },
  { name: "Calendar", icon: "calendar-month", labelKey: "common.tabs.calendar" },
  { name: "More", icon: "apps", labelKey: "common.tabs.more" },
] as const;

export type TabName = (typeof TABS)[number]["name"];

export function getSelectedTab(tabsRoute: Route<string>): string {
  return getFocusedRouteNameFromRoute(tabsRoute) ?? TABS[0].name;
}
