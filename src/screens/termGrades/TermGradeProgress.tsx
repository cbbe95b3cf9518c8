import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { showSaveError } from "../../components/feedback/showSaveError";
import { showToast } from "../../components/feedback/showToast";
import { Card } from "../../components/lists/Card";
import { AppText } from "../../components/text/AppText";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import type { Period } from "../../models/course";
import { roundAverageGrade, type TermGradeEntry } from "../../models/termGradeList";
import { useUpdateTermGradesMutation } from "../../store/reportsApi";

export function TermGradeProgress({ term, entries }: { term: Period; entries: TermGradeEntry[] }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const { archived } = useCourse();
  const [updateTermGrades, { isLoading }] = useUpdateTermGradesMutation();

  const ungradedEntries = entries.filter(({ termGrade }) => termGrade.grade === null);
  const gradedCount = entries.length - ungradedEntries.length;
  const suggestedUpdates = ungradedEntries
    .map(({ termGrade, summary }) => ({ termGrade, fields: { grade: roundAverageGrade(summary) } }))
    .filter(({ fields }) => fields.grade !== null);
  const label = t("reports.termGrades.progress", { gradedCount, total: entries.length });

  function undoSuggestions() {
    const updates = suggestedUpdates.map(({ termGrade }) => ({
      termGrade,
      fields: { grade: null },
    }));
    updateTermGrades(updates).unwrap().catch(showSaveError);
  }

  function applySuggestions() {
    const message = t("reports.termGrades.filled", { count: suggestedUpdates.length });
    updateTermGrades(suggestedUpdates)
      .unwrap()
      .then(
        () => showToast(message, { label: t("common.undo"), onPress: undoSuggestions }),
        showSaveError,
      );
  }

  return (
    <Card className="mb-3 mt-1 gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="name">{label}</AppText>
        <AppText variant="caption">{formatDateRange(term, "short")}</AppText>
      </View>
      <ProgressBar label={label} progress={gradedCount / entries.length} />
      {!archived && suggestedUpdates.length > 0 && (
        <Button
          variant="tonal"
          label={t("reports.termGrades.fillBlanks")}
          isLoading={isLoading}
          onPress={applySuggestions}
        />
      )}
    </Card>
  );
}
