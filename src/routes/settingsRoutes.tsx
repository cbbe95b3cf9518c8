import { AboutScreen } from "../screens/about/AboutScreen";
import { ExtraScreenHost } from "../screens/more/ExtraScreenHost";
import { SettingsScreen } from "../screens/settings/SettingsScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type SettingsParamList = {
  Settings: undefined;
  About: undefined;
  ExtraScreen: { title: string };
};

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {
  Settings: { component: SettingsScreen, path: "settings" },
  About: { component: AboutScreen, path: "settings/about" },
  ExtraScreen: { component: ExtraScreenHost, path: "more/:title" },
};
