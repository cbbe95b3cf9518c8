import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useObservable } from "../../hooks/useObservable";
import { useServices } from "../../hooks/useServices";
import { describeSaveError } from "../../translations/describeError";
import { PasscodeEntry, type PasscodeEntryProps } from "./PasscodeEntry";
import { useAppLock } from "./useAppLock";

interface VerifyPasscodeProps extends Pick<PasscodeEntryProps, "title" | "extraKey" | "footer"> {
  onVerified: () => Promise<void>;
}

export function VerifyPasscode({ onVerified, ...entryProps }: VerifyPasscodeProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { passcode } = useAppLock();
  const lockoutSeconds = useObservable(passcode.lockoutSeconds);
  const [error, setError] = useState<string>();

  async function verifyPasscode(digits: string) {
    try {
      if (await passcode.verify(digits)) return await onVerified();
      device.playHaptic("error");
      setError(t("lock.wrongPasscode"));
    } catch (saveError) {
      setError(describeSaveError(saveError));
    }
  }

  return (
    <PasscodeEntry
      prompt={t("lock.enterPasscode")}
      error={lockoutSeconds > 0 ? t("lock.lockout", { seconds: lockoutSeconds }) : error}
      isDisabled={lockoutSeconds > 0}
      onComplete={verifyPasscode}
      {...entryProps}
    />
  );
}
