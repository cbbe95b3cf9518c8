import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeSaveError } from "../../translations/describeError";
import { PasscodeEntry } from "./PasscodeEntry";
import { useAppLock } from "./useAppLock";

/** Asks for a new passcode twice and stores it. */
export function ChoosePasscode({ onStored }: { onStored: () => Promise<void> | void }) {
  const { t } = useTranslation();
  const appLock = useAppLock();
  const [firstEntry, setFirstEntry] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  async function submitEntry(digits: string) {
    setError(undefined);
    if (firstEntry === null) return setFirstEntry(digits);
    try {
      if (digits === firstEntry) {
        await appLock.setPasscode(digits);
        return await onStored();
      }
      setError(t("lock.mismatch"));
    } catch (saveError) {
      setError(describeSaveError(saveError));
    }
    setFirstEntry(null);
  }

  return (
    <PasscodeEntry
      title={t("lock.newPasscode")}
      prompt={t(firstEntry === null ? "lock.choosePasscode" : "lock.repeatPasscode")}
      error={error}
      onComplete={submitEntry}
    />
  );
}
