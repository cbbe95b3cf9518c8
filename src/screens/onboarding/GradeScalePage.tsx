import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { IconTile } from "../../components/icons/IconTile";
import { CardList } from "../../components/lists/CardList";
import { ChoiceRow } from "../../components/lists/ChoiceRow";
import { useFormatter } from "../../hooks/useFormatter";
import { GRADE_SCALES, type Course } from "../../models/course";
import { OnboardingPage, type PagePosition } from "./OnboardingPage";

const EXAMPLE_GRADE_RATIO = 0.85;

interface GradeScalePageProps extends PagePosition {
  control: Control<Course>;
  onContinue: () => void;
}

export function GradeScalePage({ control, onContinue, ...position }: GradeScalePageProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { field } = useController({ control, name: "gradeScale" });
  return (
    <OnboardingPage
      {...position}
      illustration={<IconTile icon="star" tone="concert" size="large" />}
      title={t("onboarding.scaleTitle")}
      message={t("onboarding.scaleMessage")}
      actions={<Button label={t("common.continue")} onPress={onContinue} />}
    >
      <CardList>
        {GRADE_SCALES.map((scale) => (
          <ChoiceRow
            key={scale}
            title={`0–${scale}`}
            subtitle={t("onboarding.scaleExample", {
              grade: formatNumber(scale * EXAMPLE_GRADE_RATIO),
            })}
            isSelected={scale === field.value}
            onPress={() => field.onChange(scale)}
          />
        ))}
      </CardList>
    </OnboardingPage>
  );
}
