import type { FeatureRoutes } from "./featureRoutes";

export type StatisticsParamList = {
  Statistics: undefined;
};

export const statisticsRoutes: FeatureRoutes<StatisticsParamList> = {};
