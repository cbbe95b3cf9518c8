import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { showSaveError } from "../../../components/feedback/showSaveError";
import { hideToast, showToast } from "../../../components/feedback/showToast";
import type { ActivityDetail } from "../../../database/activityDetail";
import { type SheetAction, useActionSheet } from "../../../hooks/useActionSheet";
import { useConfirm } from "../../../hooks/useConfirm";
import { useFormatter } from "../../../hooks/useFormatter";
import type { ActivityStatus } from "../../../models/activity";
import { getTargetName } from "../../../models/target";
import {
  useCancelActivityMutation,
  useDeleteActivityMutation,
  useReopenActivityMutation,
} from "../../../store/activityApi";
import { getActivityLabel } from "../describeActivity";
import { MoveSheet } from "./MoveSheet";

interface ActivityMenuProps {
  detail: ActivityDetail;
  onDeleted: () => void;
}

/** Move, cancel, reopen and delete. Each affects this activity only, never its weekly slot. */
export function ActivityMenu({ detail: { item, isGraded }, onDeleted }: ActivityMenuProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const showActionSheet = useActionSheet();
  const confirm = useConfirm();
  const [cancelActivity] = useCancelActivityMutation();
  const [reopenActivity] = useReopenActivityMutation();
  const [deleteActivity] = useDeleteActivityMutation();
  const [isMoving, setIsMoving] = useState(false);
  const { activity, target } = item;

  async function confirmCancellation(isMakeUpOwed: boolean) {
    const isConfirmed =
      !isGraded ||
      (await confirm({
        title: t("activities.cancelGradedTitle"),
        message: t("activities.cancelGradedMessage"),
        confirmLabel: t("activities.cancel"),
        cancelLabel: t("activities.keep"),
        isDestructive: true,
      }));
    if (isConfirmed) await cancelActivity({ item, isMakeUpOwed }).unwrap();
  }

  async function confirmDeletion() {
    const summary = t("activities.deleteMessage", {
      name: getTargetName(target),
      dateTime: formatDateTime(activity.start),
    });
    const isConfirmed = await confirm({
      title: t("activities.deleteTitle"),
      message: activity.slotId ? `${summary} ${t("activities.onlyThisWeek")}` : summary,
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteActivity(item).unwrap();
    showToast(t("activities.deleted"));
    onDeleted();
  }

  const moveAction: SheetAction = {
    icon: "event",
    label: t("activities.move"),
    onPress: () => setIsMoving(true),
  };
  const reopenAction: SheetAction = {
    icon: "undo",
    label: t(activity.status === "cancelled" ? "activities.reinstate" : "activities.reopen"),
    onPress: () => void reopenActivity(item).unwrap().catch(showSaveError),
  };
  const cancelActions: SheetAction[] = [
    {
      icon: "event-busy",
      label: t("activities.cancel"),
      onPress: () => void confirmCancellation(false).catch(showSaveError),
    },
    {
      icon: "event-repeat",
      label: t("activities.cancelWithMakeUp"),
      onPress: () => void confirmCancellation(true).catch(showSaveError),
    },
  ];
  const deleteAction: SheetAction = {
    icon: "delete-outline",
    label: t("common.delete"),
    isDestructive: true,
    onPress: () => void confirmDeletion().catch(showSaveError),
  };
  const actionsByStatus: Record<ActivityStatus, SheetAction[]> = {
    planned: [moveAction, ...cancelActions, deleteAction],
    completed: [reopenAction, ...cancelActions, deleteAction],
    cancelled: [reopenAction, deleteAction],
  };

  function showActions() {
    // A completion's Undo must not outlive a cancellation or a deletion.
    hideToast();
    showActionSheet({
      title: getActivityLabel(t, activity),
      actions: actionsByStatus[activity.status],
    });
  }

  return (
    <>
      <IconButton icon="more-horiz" label={t("common.moreActions")} onPress={showActions} />
      {isMoving && <MoveSheet item={item} onClose={() => setIsMoving(false)} />}
    </>
  );
}
