import { ShareCodeScreen } from "../screens/inbox/codes/ShareCodeScreen";
import { ShareCodesScreen } from "../screens/inbox/codes/ShareCodesScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { InboxItemScreen } from "../screens/inbox/item/InboxItemScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type InboxParamList = {
  Inbox: undefined;
  InboxItem: { itemId: string };
  ShareCodes: undefined;
  ShareCode: { personId: string };
};

export const inboxRoutes: FeatureRoutes<InboxParamList> = {
  Inbox: { component: InboxScreen, path: "inbox" },
  InboxItem: { component: InboxItemScreen, path: "inbox/:itemId" },
  ShareCodes: { component: ShareCodesScreen, path: "settings/share-codes" },
  ShareCode: { component: ShareCodeScreen, path: "settings/share-codes/:personId" },
};
