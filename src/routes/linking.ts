import type { LinkingOptions } from "@react-navigation/native";

import { FEATURE_ROUTES, type RootStackParamList } from "./rootRoutes";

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
      ...Object.fromEntries(
        Object.entries(FEATURE_ROUTES).map(([name, route]) => [name, route.path]),
      ),
    },
  },
};
