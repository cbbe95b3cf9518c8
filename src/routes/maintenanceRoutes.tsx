import type { FeatureRoutes } from "./featureRoutes";

export type MaintenanceParamList = {
  Maintenance: undefined;
  About: undefined;
};

export const maintenanceRoutes: FeatureRoutes<MaintenanceParamList> = {};
