import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { showToast } from "../../../components/feedback/showToast";
import { DateTimeField } from "../../../components/fields/DateTimeField";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ChoiceRow } from "../../../components/lists/ChoiceRow";
import { Sheet } from "../../../components/sheets/Sheet";
import { type Assignment, ASSIGNMENT_STATUSES } from "../../../models/assignment";
import { dateSchema } from "../../../models/fields";
import { pickChangedFields } from "../../../models/recordChange";
import {
  useDeleteAssignmentMutation,
  useRestoreAssignmentMutation,
  useUpdateAssignmentMutation,
} from "../../../store/repertoireApi";

interface AssignmentSheetProps {
  assignment: Assignment;
  title: string;
  onClose: () => void;
}

/** Saves when it closes, which choosing a status also does. */
export function AssignmentSheet({ assignment, title, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const [updateAssignment] = useUpdateAssignmentMutation();
  const [deleteAssignment] = useDeleteAssignmentMutation();
  const [restoreAssignment] = useRestoreAssignmentMutation();
  const { control, getValues } = useForm({ defaultValues: { startedAt: assignment.startedAt } });

  function saveAssignment(status = assignment.status) {
    const startedAt = dateSchema.catch(assignment.startedAt).parse(getValues("startedAt"));
    const fields = pickChangedFields(assignment, { ...assignment, status, startedAt });
    onClose();
    updateAssignment({ id: assignment.id, fields }).unwrap().catch(showSaveError);
  }

  async function removeAssignment() {
    onClose();
    await deleteAssignment(assignment.id).unwrap();
    showToast(t("repertoire.unassigned"), {
      label: t("common.undo"),
      onPress: () => void restoreAssignment(assignment).unwrap().catch(showSaveError),
    });
  }

  return (
    <Sheet title={title} onClose={() => saveAssignment()}>
      <CardList>
        {ASSIGNMENT_STATUSES.map((status) => (
          <ChoiceRow
            key={status}
            title={t(`repertoire.statuses.${status}`)}
            isSelected={status === assignment.status}
            onPress={() => saveAssignment(status)}
          />
        ))}
      </CardList>
      <CardList>
        <DateTimeField
          control={control}
          name="startedAt"
          mode="date"
          icon="event"
          label={t("repertoire.startedAt")}
        />
        <ActionRow
          isDestructive
          icon="remove-circle-outline"
          label={t("repertoire.unassign")}
          onPress={() => removeAssignment().catch(showSaveError)}
        />
      </CardList>
    </Sheet>
  );
}
