import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";

import { ARCHIVE_STACK_ROUTES } from "./archiveStackRoutes";
import { LIST_PANES } from "./listPanes";
import { FEATURE_ROUTES, type RootStackParamList } from "./rootRoutes";
import type { TabName } from "./tabs";

/** The tab that a screen belongs to, by the first segment of its path. All others belong to More. */
const TAB_NAMES_BY_PATH_SEGMENT: Record<string, TabName> = {
  activities: "Home",
  students: "Students",
  subjects: "Students",
  schedule: "Students",
  groups: "Groups",
  repertoire: "Repertoire",
};

const FEATURE_PATHS = mapToPaths(FEATURE_ROUTES);

function mapToPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, route.path]));
}

/** Puts a screen's tab under it, and a detail's list between them, as if opened in turn. */
function insertParentRoutes(state: PartialState<NavigationState>): PartialState<NavigationState> {
  const route = state.routes.at(-1);
  const pathSegment = route && FEATURE_PATHS[route.name]?.split("/")[0];
  if (!pathSegment) return state;

  const tabName = TAB_NAMES_BY_PATH_SEGMENT[pathSegment] ?? "More";
  const tabsRoute = { name: "Tabs", state: { routes: [{ name: tabName }] } };
  const listName = LIST_PANES.find(({ detailName }) => detailName === route.name)?.listName;
  const needsListRoute = listName !== undefined && listName !== tabName;
  const routes = needsListRoute ? [tabsRoute, { name: listName }, route] : [tabsRoute, route];
  return { index: routes.length - 1, routes };
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["ledgerline://"],
  getStateFromPath: (path, options) => {
    const state = getStateFromPath(path, options);
    return state && insertParentRoutes(state);
  },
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
      ...FEATURE_PATHS,
      ArchivedCourse: {
        path: FEATURE_ROUTES.ArchivedCourse?.path,
        screens: { CourseOverview: "", ...mapToPaths(ARCHIVE_STACK_ROUTES) },
      },
    },
  },
};
