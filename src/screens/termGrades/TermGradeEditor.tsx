import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { showSaveError } from "../../components/feedback/showSaveError";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { StatTiles } from "../../components/lists/StatTiles";
import type { TermGradeUpdate } from "../../database/termGrades";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { roundAverageGrade, type TermGradeEntry } from "../../models/termGradeList";
import { useUpdateTermGradesMutation } from "../../store/reportsApi";
import { AutosavedTextField } from "../activities/detail/AutosavedTextField";
import { type GradeEntryOptions, GradeField } from "../activities/detail/GradeField";
import { useResultStats } from "../students/detail/useResultStats";

interface TermGradeEditorProps extends GradeEntryOptions {
  entry: TermGradeEntry;
}

export function TermGradeEditor({ entry, ...entryOptions }: TermGradeEditorProps) {
  const { t } = useTranslation();
  const { formatGrade } = useFormatter();
  const { archived } = useCourse();
  const [updateTermGrades] = useUpdateTermGradesMutation();
  const { summary, termGrade } = entry;
  const stats = useResultStats(summary ?? undefined);
  const averageGrade = roundAverageGrade(summary);

  const saveFields = (fields: TermGradeUpdate["fields"], original?: TermGradeUpdate["original"]) =>
    updateTermGrades([{ termGrade, fields, original }]).unwrap();

  function applyAverage() {
    // A focused field keeps its draft instead of showing the stored grade.
    Keyboard.dismiss();
    saveFields({ grade: averageGrade }).catch(showSaveError);
  }

  return (
    <>
      <StatTiles stats={stats} />
      <CardList>
        <GradeField
          label={t("reports.finalGrade")}
          grade={termGrade.grade}
          fallbackGrade={null}
          autoFocus={!archived}
          onSave={(grade, original) => saveFields({ grade }, { grade: original })}
          {...entryOptions}
        />
        {!archived && averageGrade !== null && termGrade.grade === null && (
          <ActionRow
            icon="functions"
            label={t("reports.termGrades.useAverage", { grade: formatGrade(averageGrade) })}
            onPress={applyAverage}
          />
        )}
        <AutosavedTextField
          label={t("common.comment")}
          placeholder={t("reports.termGrades.commentPlaceholder")}
          storedText={termGrade.comment}
          onSave={(comment, original) => saveFields({ comment }, { comment: original })}
        />
      </CardList>
    </>
  );
}
