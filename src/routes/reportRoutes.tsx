import type { FeatureRoutes } from "./featureRoutes";

export type ReportParamList = {
  Reports: { studentId?: string; groupId?: string } | undefined;
};

export const reportRoutes: FeatureRoutes<ReportParamList> = {};
