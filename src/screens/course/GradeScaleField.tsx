import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Icon } from "../../components/icons/Icon";
import { SegmentedControl } from "../../components/inputs/SegmentedControl";
import { CardList } from "../../components/lists/CardList";
import { ListRow } from "../../components/lists/ListRow";
import { Section } from "../../components/lists/Section";
import { type Course, GRADE_SCALES } from "../../models/course";

interface GradeScaleFieldProps {
  control: Control<Course>;
  isLocked: boolean;
}

export function GradeScaleField({ control, isLocked }: GradeScaleFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "gradeScale" });
  const title = t("onboarding.scaleTitle");
  return (
    <Section
      title={title}
      footnote={t(isLocked ? "course.scaleLocked" : "onboarding.scaleMessage")}
    >
      {isLocked ? (
        <CardList>
          <ListRow title={`0–${field.value}`} trailing={<Icon name="lock-outline" />} />
        </CardList>
      ) : (
        <SegmentedControl
          label={title}
          options={GRADE_SCALES.map((value) => ({ value, label: `0–${value}` }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </Section>
  );
}
