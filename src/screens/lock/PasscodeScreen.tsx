import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { DetailScreen } from "../../components/layout/DetailScreen";
import type { ScreenProps } from "../../interfaces/ScreenProps";
import { useDeviceSettings } from "../../store/settingsApi";
import { ChoosePasscode } from "./ChoosePasscode";
import { useAppLock } from "./useAppLock";
import { VerifyPasscode } from "./VerifyPasscode";

/** Sets, changes or removes the passcode. An existing one is always asked for first. */
export function PasscodeScreen({ navigation, route }: ScreenProps<"Passcode">) {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const { isPasscodeSet } = useDeviceSettings();
  const [isVerified, setIsVerified] = useState(!isPasscodeSet);
  const isRemoval = route.params.action === "remove";

  function closeScreen(message: string) {
    showToast(message);
    navigation.goBack();
  }

  async function continueAfterVerification() {
    if (!isRemoval) return setIsVerified(true);
    await appLock.removePasscode();
    closeScreen(t("lock.removed"));
  }

  return (
    <DetailScreen isScrollable={false}>
      {isVerified ? (
        <ChoosePasscode onStored={() => closeScreen(t("lock.stored"))} />
      ) : (
        <VerifyPasscode
          title={t(isRemoval ? "lock.remove" : "lock.change")}
          onVerified={continueAfterVerification}
        />
      )}
    </DetailScreen>
  );
}
