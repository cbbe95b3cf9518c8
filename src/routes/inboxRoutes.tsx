import type { FeatureRoutes } from "./featureRoutes";

export type InboxParamList = {
  Inbox: undefined;
  ShareCodes: undefined;
};

export const inboxRoutes: FeatureRoutes<InboxParamList> = {};
