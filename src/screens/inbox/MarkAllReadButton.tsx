import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/buttons/IconButton";
import { showSaveError } from "../../components/feedback/showSaveError";
import { showToast } from "../../components/feedback/showToast";
import { useCourse } from "../../hooks/useCourse";
import { useMarkAllItemsReadMutation, useSetItemsReadMutation } from "../../store/inboxApi";

export function MarkAllReadButton({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const course = useCourse();
  const [markAllItemsRead, { isLoading }] = useMarkAllItemsReadMutation();
  const [setItemsRead] = useSetItemsReadMutation();

  function offerUndo(itemIds: string[]) {
    showToast(t("inbox.markedRead", { count: itemIds.length }), {
      label: t("common.undo"),
      onPress: () => void setItemsRead({ itemIds, read: false }).unwrap().catch(showSaveError),
    });
  }

  return (
    <IconButton
      icon="done-all"
      label={t("inbox.markAllRead")}
      isDisabled={isDisabled || isLoading}
      onPress={() => markAllItemsRead(course.id).unwrap().then(offerUndo, showSaveError)}
    />
  );
}
