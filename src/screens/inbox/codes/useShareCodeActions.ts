import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { useConfirm } from "../../../hooks/useConfirm";
import { useServices } from "../../../hooks/useServices";
import { useSyncServices } from "../../../hooks/useSync";
import { useCreateShareCodeMutation, useRevokeShareCodesMutation } from "../../../store/inboxApi";

/** Each change syncs at once, because the teacher is waiting for the server's confirmation. */
export function useShareCodeActions(personId: string) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { connectivity } = useServices();
  const { engine } = useSyncServices();
  const [createShareCode, { isLoading: isCreating }] = useCreateShareCodeMutation();
  const [revokeShareCodes] = useRevokeShareCodesMutation();

  function startSync() {
    if (connectivity.isOnline()) void engine.sync();
  }

  const createCode = () => createShareCode(personId).unwrap().then(startSync, showSaveError);

  async function replaceCode() {
    const isConfirmed = await confirm({
      title: t("inbox.codes.replaceTitle"),
      message: t("inbox.codes.replaceMessage"),
      confirmLabel: t("inbox.codes.confirmReplace"),
    });
    if (isConfirmed) await createCode();
  }

  async function revokeCode() {
    const isConfirmed = await confirm({
      title: t("inbox.codes.revokeTitle"),
      message: t("inbox.codes.revokeMessage"),
      confirmLabel: t("inbox.codes.confirmRevoke"),
      isDestructive: true,
    });
    if (isConfirmed) await revokeShareCodes(personId).unwrap().then(startSync, showSaveError);
  }

  return { createCode, replaceCode, revokeCode, isCreating };
}
