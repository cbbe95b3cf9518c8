import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { LabeledInput } from "../../../components/fields/LabeledInput";
import { CardList } from "../../../components/lists/CardList";
import { parseRecoveryKey, type RecoveryKey } from "../../../services/crypto/recoveryKey";
import { useRequest } from "../useRequest";

interface EnterRecoveryKeyFormProps {
  /** Resolves to false if `key` is well formed but not the expected key. */
  onSubmit: (key: RecoveryKey) => Promise<boolean>;
  mismatchMessage?: string;
}

export function EnterRecoveryKeyForm({ onSubmit, mismatchMessage }: EnterRecoveryKeyFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { runRequest, isRunning, error, setError } = useRequest();

  async function submitKey() {
    const key = parseRecoveryKey(text);
    if (!key) setError(t("account.key.malformed"));
    else if (!(await onSubmit(key))) setError(mismatchMessage ?? t("account.key.mismatch"));
  }

  return (
    <>
      <CardList>
        <LabeledInput
          label={t("account.key.title")}
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
          value={text}
          onChangeText={setText}
          error={error}
          multiline
          autoFocus
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          onSubmitEditing={() => runRequest(submitKey)}
        />
      </CardList>
      <Button
        label={t("common.continue")}
        isLoading={isRunning}
        onPress={() => runRequest(submitKey)}
      />
    </>
  );
}
