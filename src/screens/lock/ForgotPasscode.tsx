import { useTranslation } from "react-i18next";

import { BackButton } from "../../components/buttons/BackButton";
import { Button } from "../../components/buttons/Button";
import { HeaderBar } from "../../components/layout/HeaderBar";
import { ScrollContent } from "../../components/layout/ScrollContent";
import { StatusHeading } from "../../components/layout/StatusHeading";
import { Section } from "../../components/lists/Section";
import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";
import type { RecoveryKey } from "../../services/crypto/recoveryKey";
import { EnterRecoveryKeyForm } from "../account/recoveryKey/EnterRecoveryKeyForm";
import { useResetMethods } from "./useResetMethods";

interface ForgotPasscodeProps {
  onVerified: () => void;
  onBack: () => void;
}

export function ForgotPasscode({ onVerified, onBack }: ForgotPasscodeProps) {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const { recoveryKeys } = useSyncServices();
  const methods = useResetMethods();
  const hasNoMethod = methods !== null && !methods.hasDeviceLock && !methods.hasRecoveryKey;

  async function verifyDeviceOwner() {
    const result = await biometrics?.authenticateDeviceOwner(t("lock.resetPrompt"));
    if (result === "success") onVerified();
  }

  async function verifyKey(key: RecoveryKey) {
    const isCorrect = key === (await recoveryKeys.getSavedKey());
    if (isCorrect) onVerified();
    return isCorrect;
  }

  return (
    <>
      <HeaderBar leading={<BackButton onPress={onBack} />} />
      <ScrollContent isNarrow>
        <StatusHeading
          icon="lock-reset"
          tone="class"
          title={t("lock.forgot")}
          message={t(hasNoMethod ? "lock.noResetMethod" : "lock.resetMessage")}
        />
        {methods?.hasDeviceLock && (
          <Button
            variant={methods.hasRecoveryKey ? "tonal" : "filled"}
            icon="phonelink-lock"
            label={t("lock.useDeviceLock")}
            onPress={verifyDeviceOwner}
          />
        )}
        {methods?.hasRecoveryKey && (
          <Section title={t("lock.useRecoveryKey")}>
            <EnterRecoveryKeyForm onSubmit={verifyKey} />
          </Section>
        )}
      </ScrollContent>
    </>
  );
}
