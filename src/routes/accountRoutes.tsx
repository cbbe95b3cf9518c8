import type { FeatureRoutes } from "./featureRoutes";

export type AccountParamList = {
  SignIn: undefined;
  SyncStatus: undefined;
};

export const accountRoutes: FeatureRoutes<AccountParamList> = {};
