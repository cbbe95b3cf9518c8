import { PasscodeScreen } from "../screens/lock/PasscodeScreen";
import { ProtectionScreen } from "../screens/lock/ProtectionScreen";
import type { FeatureRoutes } from "./featureRoutes";

export type LockParamList = {
  Protection: undefined;
  Passcode: { action: "set" | "remove" };
};

export const lockRoutes: FeatureRoutes<LockParamList> = {
  Protection: { component: ProtectionScreen, path: "settings/protection" },
  Passcode: { component: PasscodeScreen, path: "settings/passcode/:action" },
};
