import { useTranslation } from "react-i18next";

import { AppText } from "../../../components/text/AppText";
import { useRequiredContext } from "../../../hooks/useRequiredContext";
import { useSyncServices } from "../../../hooks/useSync";
import { DialogContext } from "../../../provider/dialogContext";
import type { RecoveryKey } from "../../../services/crypto/recoveryKey";
import { RecoveryKeyCard } from "./RecoveryKeyCard";
import { SaveRecoveryKeyForm } from "./SaveRecoveryKeyForm";

export function useRecoveryKey() {
  const { t } = useTranslation();
  const { recoveryKeys } = useSyncServices();
  const showDialog = useRequiredContext(DialogContext, "DialogProvider");

  /** Asks the teacher to save the key unless they already have. Null if they close the sheet. */
  async function requireSavedKey(): Promise<RecoveryKey | null> {
    const savedKey = await recoveryKeys.getSavedKey();
    if (savedKey) return savedKey;
    const key = await recoveryKeys.getOrCreateKey();
    return new Promise((resolve) => {
      showDialog({
        title: t("account.key.saveTitle"),
        onDismiss: () => resolve(null),
        renderContent: (close) => (
          <>
            <AppText color="textMuted" className="px-1">
              {t("account.key.saveMessage")}
            </AppText>
            <SaveRecoveryKeyForm
              recoveryKey={key}
              onConfirm={async () => {
                await recoveryKeys.storeSavedKey(key);
                close();
                resolve(key);
              }}
            />
          </>
        ),
      });
    });
  }

  async function showKey(): Promise<void> {
    const key = await recoveryKeys.getSavedKey();
    if (!key) return void (await requireSavedKey());
    showDialog({
      title: t("account.key.title"),
      renderContent: () => (
        <>
          <AppText color="textMuted" className="px-1">
            {t("account.key.showMessage")}
          </AppText>
          <RecoveryKeyCard recoveryKey={key} />
        </>
      ),
    });
  }

  return { requireSavedKey, showKey };
}
