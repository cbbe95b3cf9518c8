import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { FieldError } from "../../../components/fields/FieldError";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { useConfirm } from "../../../hooks/useConfirm";
import { useSyncServices } from "../../../hooks/useSync";
import { useRequest } from "../useRequest";

export function AccountActions({ email, pendingCount }: { email: string; pendingCount: number }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { account } = useSyncServices();
  const { runRequest, error } = useRequest();

  async function signOut() {
    const pendingMessage = t("account.signOutPending", { count: pendingCount });
    const isConfirmed = await confirm({
      title: t("account.signOutTitle"),
      message: [t("account.signOutMessage"), ...(pendingCount > 0 ? [pendingMessage] : [])].join(
        " ",
      ),
      confirmLabel: t("account.signOut"),
    });
    if (isConfirmed) await account.signOut();
  }

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t("account.deleteTitle"),
      message: t("account.deleteMessage", { email }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.deleteAccount();
    showToast(t("account.deleted"));
  }

  return (
    <>
      <CardList className="mt-2">
        <ActionRow icon="logout" label={t("account.signOut")} onPress={() => runRequest(signOut)} />
        <ActionRow
          isDestructive
          icon="delete-outline"
          label={t("account.delete")}
          onPress={() => runRequest(deleteAccount)}
        />
      </CardList>
      <FieldError message={error} />
    </>
  );
}
