import type { FeatureRoutes } from "./featureRoutes";

export type RubricParamList = {
  Rubrics: undefined;
};

export const rubricRoutes: FeatureRoutes<RubricParamList> = {};
