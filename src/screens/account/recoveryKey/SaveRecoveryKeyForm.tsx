import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { FieldError } from "../../../components/fields/FieldError";
import { CardList } from "../../../components/lists/CardList";
import { SwitchRow } from "../../../components/lists/SwitchRow";
import type { RecoveryKey } from "../../../services/crypto/recoveryKey";
import { useRequest } from "../useRequest";
import { RecoveryKeyCard } from "./RecoveryKeyCard";

interface SaveRecoveryKeyFormProps {
  recoveryKey: RecoveryKey;
  onConfirm: () => Promise<void>;
}

export function SaveRecoveryKeyForm({ recoveryKey, onConfirm }: SaveRecoveryKeyFormProps) {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const { runRequest, isRunning, error } = useRequest();
  return (
    <>
      <RecoveryKeyCard recoveryKey={recoveryKey} />
      <CardList>
        <SwitchRow title={t("account.key.isSaved")} value={isSaved} onValueChange={setIsSaved} />
      </CardList>
      <FieldError message={error} />
      <Button
        label={t("common.continue")}
        isDisabled={!isSaved}
        isLoading={isRunning}
        onPress={() => runRequest(onConfirm)}
      />
    </>
  );
}
