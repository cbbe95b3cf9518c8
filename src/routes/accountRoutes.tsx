import { ReplacedEditsScreen } from "../screens/account/replacedEdits/ReplacedEditsScreen";
import { SignInScreen } from "../screens/account/signIn/SignInScreen";
import { SyncStatusScreen } from "../screens/account/status/SyncStatusScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type AccountParamList = {
  /** `expectsNotebook`: the teacher is told if the account turns out to be new. */
  SignIn: { expectsNotebook?: boolean } | undefined;
  SyncStatus: undefined;
  ReplacedEdits: undefined;
};

export const accountRoutes: FeatureRoutes<AccountParamList> = {
  SignIn: {
    component: SignInScreen,
    path: "sign-in",
    isForm: true,
    isAvailableWithoutCourse: true,
  },
  SyncStatus: { component: SyncStatusScreen, path: "settings/sync" },
  ReplacedEdits: { component: ReplacedEditsScreen, path: "settings/sync/replaced-edits" },
};
