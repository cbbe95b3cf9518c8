import type { FeatureRoutes } from "./featureRoutes";

export type ArchiveParamList = {
  Archive: undefined;
};

export const archiveRoutes: FeatureRoutes<ArchiveParamList> = {};
