import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/fields/DateTimeField";
import { NumberField } from "../../components/fields/NumberField";
import { TextField } from "../../components/fields/TextField";
import { FormScreen } from "../../components/layout/FormScreen";
import { CardList } from "../../components/lists/CardList";
import { DeleteAction } from "../../components/lists/DeleteAction";
import { useCourse } from "../../hooks/useCourse";
import { getToday } from "../../models/dates";
import { buildAssessment, createAssessmentFormSchema } from "../../models/subjectForm";
import type { Assessment } from "../../models/subjectRecord";
import { useDeleteAssessmentMutation, useSaveAssessmentMutation } from "../../store/subjectsApi";

interface AssessmentFormProps {
  subjectRecordId: string;
  original: Assessment | null;
}

export function AssessmentForm({ subjectRecordId, original }: AssessmentFormProps) {
  const { t } = useTranslation();
  const { gradeScale } = useCourse();
  const [saveAssessment] = useSaveAssessmentMutation();
  const [deleteAssessment] = useDeleteAssessmentMutation();
  const [defaultValues] = useState(() => original ?? buildAssessment(getToday()));
  const form = useForm({
    resolver: zodResolver(createAssessmentFormSchema(gradeScale)),
    defaultValues,
  });
  const { control } = form;

  async function deleteOriginal() {
    // A clean form leaves without asking to discard changes.
    form.reset(defaultValues);
    await deleteAssessment({ subjectRecordId, assessmentId: defaultValues.id }).unwrap();
  }

  return (
    <FormScreen
      title={t(original ? "subjects.editAssessment" : "subjects.newAssessment")}
      form={form}
      onSubmit={(edited) => saveAssessment({ subjectRecordId, original, edited }).unwrap()}
    >
      <CardList>
        <DateTimeField
          control={control}
          name="date"
          mode="date"
          isClearable
          icon="event"
          label={t("common.date")}
        />
        <NumberField
          control={control}
          name="grade"
          icon="star-outline"
          label={t("common.grade")}
          placeholder="–"
          unit={`/ ${gradeScale}`}
        />
        <NumberField
          control={control}
          name="absences"
          isInteger
          icon="person-off"
          label={t("subjects.absences")}
        />
        <TextField control={control} name="comment" kind="multiline" label={t("common.comment")} />
      </CardList>
      {original && (
        <DeleteAction
          label={t("subjects.deleteAssessment")}
          confirmationTitle={t("subjects.deleteAssessmentTitle")}
          describeConsequences={() => t("subjects.deleteAssessmentMessage")}
          onDelete={deleteOriginal}
        />
      )}
    </FormScreen>
  );
}
