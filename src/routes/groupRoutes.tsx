import type { FeatureRoutes } from "./featureRoutes";

export type GroupParamList = {
  GroupDetail: { groupId: string };
  GroupForm: { groupId?: string } | undefined;
};

export const groupRoutes: FeatureRoutes<GroupParamList> = {};
