import { useTranslation } from "react-i18next";

import { useConfirm } from "../../../hooks/useConfirm";
import { useCourse } from "../../../hooks/useCourse";
import type { Slot } from "../../../models/slot";
import { listSlotMoves } from "../../../models/slotChanges";
import { useLazyGetMovableActivityCountQuery } from "../../../store/studentsApi";

type SlotMoveChoice = "move" | "keep" | "cancel";

/** The returned function asks only if a changed slot has planned future classes. */
export function useSlotMoveChoice() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const course = useCourse();
  const [getMovableActivityCount] = useLazyGetMovableActivityCountQuery();

  return async (originalSlots: Slot[], editedSlots: Slot[]): Promise<SlotMoveChoice> => {
    const slotMoves = listSlotMoves(originalSlots, editedSlots);
    if (slotMoves.length === 0) return "keep";
    const count = await getMovableActivityCount({ courseId: course.id, slotMoves }).unwrap();
    if (count === 0) return "keep";

    let declinedChoice: SlotMoveChoice = "cancel";
    const isConfirmed = await confirm({
      title: t("students.slot.moveTitle", { count }),
      message: t("students.slot.moveMessage"),
      confirmLabel: t("students.slot.move"),
      cancelLabel: t("common.keepEditing"),
      alternative: {
        label: t("students.slot.keep"),
        onPress: () => (declinedChoice = "keep"),
      },
    });
    return isConfirmed ? "move" : declinedChoice;
  };
}
