import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { Section } from "../../../components/lists/Section";
import type { ActivityDetail } from "../../../database/activityDetail";
import { useConfirm } from "../../../hooks/useConfirm";
import { useCourse } from "../../../hooks/useCourse";
import type { Activity } from "../../../models/activity";
import { useClearGradesMutation, useUpdateActivityMutation } from "../../../store/activityApi";
import { RubricPickerSheet } from "../../rubrics/RubricPickerSheet";

interface EvaluationSectionProps {
  detail: ActivityDetail;
  children: ReactNode;
}

/** The method can change until the first grade; after it, the grades have to be cleared first. */
export function EvaluationSection({ detail, children }: EvaluationSectionProps) {
  const { t } = useTranslation();
  const { archived } = useCourse();
  const confirm = useConfirm();
  const [updateActivity] = useUpdateActivityMutation();
  const [clearGrades] = useClearGradesMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { item, rubric, isGraded } = detail;

  function saveMethod(fields: Pick<Activity, "evalMethod" | "rubricId">) {
    updateActivity({ item, fields }).unwrap().catch(showSaveError);
  }

  async function confirmClearing() {
    const isConfirmed = await confirm({
      title: t("activities.clearGradesTitle"),
      message: t("activities.clearGradesMessage"),
      confirmLabel: t("activities.clearGrades"),
      isDestructive: true,
    });
    if (isConfirmed) await clearGrades(item.activity.id).unwrap().catch(showSaveError);
  }

  function getAction() {
    if (isGraded) return { label: t("activities.clearGrades"), onPress: confirmClearing };
    if (!rubric) return { label: t("activities.useRubric"), onPress: () => setIsPickerOpen(true) };
    return {
      label: t("activities.useGrade"),
      onPress: () => saveMethod({ evalMethod: "grade", rubricId: null }),
    };
  }

  return (
    <Section title={t("activities.evaluation")} action={archived ? undefined : getAction()}>
      {children}
      {isPickerOpen && (
        <RubricPickerSheet
          rubricId={null}
          onSelect={(rubricId) => saveMethod({ evalMethod: "rubric", rubricId })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
