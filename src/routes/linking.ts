import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from "@react-navigation/native";

import { ARCHIVE_STACK_ROUTES } from "./archiveStackRoutes";
import { LIST_PANES } from "./listPanes";
import { FEATURE_ROUTES, type RootStackParamList } from "./rootRoutes";

function mapToPaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, route]) => [name, route.path]));
}

/** Puts a list's tab under the list, and both under its detail, as if they had been opened in turn. */
function insertListRoutes(state: PartialState<NavigationState>): PartialState<NavigationState> {
  const route = state.routes.at(-1);
  const pane = LIST_PANES.find(
    ({ listName, detailName }) => route?.name === listName || route?.name === detailName,
  );
  if (!route || !pane) return state;

  const { tabName, listName } = pane;
  const tabsRoute = { name: "Tabs", state: { routes: [{ name: tabName }] } };
  const needsListRoute = listName !== tabName && listName !== route.name;
  const routes = needsListRoute ? [tabsRoute, { name: listName }, route] : [tabsRoute, route];
  return { index: routes.length - 1, routes };
}

export const LINKING: LinkingOptions<RootStackParamList> = {
  prefixes: ["ledgerline://"],
  getStateFromPath: (path, options) => {
    const state = getStateFromPath(path, options);
    return state && insertListRoutes(state);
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
      ...mapToPaths(FEATURE_ROUTES),
      ArchivedCourse: {
        path: FEATURE_ROUTES.ArchivedCourse?.path,
        screens: { CourseOverview: "", ...mapToPaths(ARCHIVE_STACK_ROUTES) },
      },
    },
  },
};
