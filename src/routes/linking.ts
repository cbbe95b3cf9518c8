import type { LinkingOptions } from "@react-navigation/native";

import { ARCHIVE_STACK_ROUTES } from "./archiveStackRoutes";
import { FEATURE_ROUTES, type RootStackParamList } from "./rootRoutes";

function mapToPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, route.path]));
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["ledgerline://"],
  config: {
    // A link opens on top of the tabs, so Back always leads somewhere.
    initialRouteName: "Tabs",
    screens: {
      Onboarding: "welcome",
      Tabs: {
        screens: {
          Home: "",
          Students: "students",
          Groups: "groups",
          Repertoire: "repertoire",
          Calendar: "calendar",
          More: "more",
        },
      },
      ...mapToPaths(FEATURE_ROUTES),
      ArchivedCourse: {
        path: FEATURE_ROUTES.ArchivedCourse?.path,
        screens: { CourseOverview: "", ...mapToPaths(ARCHIVE_STACK_ROUTES) },
      },
    },
  },
};
