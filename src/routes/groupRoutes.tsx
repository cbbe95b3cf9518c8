import { GroupDetailScreen } from "../screens/groups/GroupDetailScreen";
import { GroupFormScreen } from "../screens/groups/GroupFormScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type GroupParamList = {
  GroupDetail: { groupId: string };
  /** `memberIds` holds a new group's student ids, comma-separated so that a URL can carry them. */
  GroupForm: { groupId?: string; memberIds?: string } | undefined;
};

export const groupRoutes: FeatureRoutes<GroupParamList> = {
  GroupDetail: { component: GroupDetailScreen, path: "groups/:groupId" },
  GroupForm: { component: GroupFormScreen, path: "groups/edit", isForm: true },
};
