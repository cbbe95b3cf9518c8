import type { FeatureRoutes } from "./featureRoutes";

export type LockParamList = {
  Protection: undefined;
};

export const lockRoutes: FeatureRoutes<LockParamList> = {};
