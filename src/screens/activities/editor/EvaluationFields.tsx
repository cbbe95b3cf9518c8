import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FieldError } from "../../../components/fields/FieldError";
import { SegmentedControl } from "../../../components/inputs/SegmentedControl";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { MenuRow } from "../../../components/lists/MenuRow";
import { Section } from "../../../components/lists/Section";
import type { ActivityDetail } from "../../../database/activityDetail";
import { type Activity, EVALUATION_METHODS, type EvaluationMethod } from "../../../models/activity";
import { useGetRubricsQuery } from "../../../store/rubricApi";
import { describeFieldError } from "../../../translations/describeError";
import { RubricPickerSheet } from "../../rubrics/RubricPickerSheet";

interface EvaluationFieldsProps {
  control: Control<Activity>;
  /** Set when the activity has grades, which fixes its method. */
  lockedDetail: ActivityDetail | null;
}

export function EvaluationFields({ control, lockedDetail }: EvaluationFieldsProps) {
  const { t } = useTranslation();
  const { field: methodField } = useController({ control, name: "evalMethod" });
  const { field: rubricField, fieldState } = useController({ control, name: "rubricId" });
  const rubric = useGetRubricsQuery().data?.find(({ id }) => id === rubricField.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  if (lockedDetail) {
    return (
      <Section title={t("activities.evaluation")} footnote={t("activities.methodLocked")}>
        <CardList>
          <ListRow title={lockedDetail.rubric?.name ?? t("activities.method.grade")} />
        </CardList>
      </Section>
    );
  }

  function changeMethod(method: EvaluationMethod) {
    methodField.onChange(method);
    if (method !== "rubric") rubricField.onChange(null);
    else if (!rubric) setIsPickerOpen(true);
  }

  return (
    <Section title={t("activities.evaluation")}>
      <SegmentedControl
        label={t("activities.evaluation")}
        options={EVALUATION_METHODS.map((value) => ({
          value,
          label: t(`activities.method.${value}`),
        }))}
        value={methodField.value}
        onChange={changeMethod}
      />
      {methodField.value === "rubric" && (
        <CardList>
          <MenuRow
            icon="rule"
            tone="warning"
            title={rubric?.name ?? t("rubrics.choose")}
            subtitle={rubric && t("rubrics.criterionCount", { count: rubric.criteria.length })}
            onPress={() => setIsPickerOpen(true)}
          />
        </CardList>
      )}
      <FieldError message={describeFieldError(fieldState.error)} />
      {isPickerOpen && (
        <RubricPickerSheet
          rubricId={rubricField.value}
          onSelect={rubricField.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
