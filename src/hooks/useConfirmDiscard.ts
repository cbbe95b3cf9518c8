import { useTranslation } from "react-i18next";

import { useConfirm } from "./useConfirm";

/** The returned function resolves to true if the teacher agrees to lose what they entered. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("common.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    });
}
