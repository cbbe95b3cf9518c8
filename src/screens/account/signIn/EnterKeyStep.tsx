import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { FieldError } from "../../../components/fields/FieldError";
import { useConfirm } from "../../../hooks/useConfirm";
import { useFormatter } from "../../../hooks/useFormatter";
import { toDateString } from "../../../models/dates";
import type { RecoveryKey } from "../../../services/crypto/recoveryKey";
import { EnterRecoveryKeyForm } from "../recoveryKey/EnterRecoveryKeyForm";
import { useRecoveryKey } from "../recoveryKey/useRecoveryKey";
import { useRequest } from "../useRequest";
import { SignInPage } from "./SignInPage";

interface EnterKeyStepProps {
  email: string;
  deletionScheduledAt: number | null;
  /** This device has a saved key that is not the account's. */
  hasOtherKey: boolean;
  onSubmit: (key: RecoveryKey) => Promise<boolean>;
  onRequestDeletion: () => Promise<void>;
  onCancel: () => void;
}

export function EnterKeyStep({
  email,
  deletionScheduledAt,
  hasOtherKey,
  onSubmit,
  onRequestDeletion,
  onCancel,
}: EnterKeyStepProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const confirm = useConfirm();
  const { showKey } = useRecoveryKey();
  const { runRequest, error } = useRequest();

  async function requestDeletion() {
    const isConfirmed = await confirm({
      title: t("account.lostKey.title"),
      message: t("account.lostKey.message", { email }),
      confirmLabel: t("account.lostKey.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await onRequestDeletion();
  }

  return (
    <SignInPage
      icon="key"
      title={t("account.key.enterTitle")}
      message={t("account.key.enterMessage")}
      onCancel={onCancel}
    >
      {deletionScheduledAt !== null && (
        <Banner
          icon="event-busy"
          message={t("account.lostKey.scheduled", {
            date: formatDate(toDateString(new Date(deletionScheduledAt)), "long"),
          })}
        />
      )}
      {hasOtherKey && (
        <Banner
          message={t("account.key.replacesKey")}
          action={{ label: t("account.key.showCurrent"), onPress: () => void runRequest(showKey) }}
        />
      )}
      <EnterRecoveryKeyForm onSubmit={onSubmit} />
      {deletionScheduledAt === null && (
        <Button
          variant="text"
          label={t("account.key.lost")}
          onPress={() => runRequest(requestDeletion)}
        />
      )}
      <FieldError message={error} />
    </SignInPage>
  );
}
