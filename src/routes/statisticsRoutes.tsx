import { StatisticsScreen } from "../screens/statistics/StatisticsScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type StatisticsParamList = {
  Statistics: undefined;
};

export const statisticsRoutes: FeatureRoutes<StatisticsParamList> = {
  Statistics: { component: StatisticsScreen, path: "statistics" },
};
