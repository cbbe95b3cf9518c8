import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import type { ActivityDetail } from "../../../database/activityDetail";
import type { Participation } from "../../../models/participation";
import { getStudentGrade } from "../../../models/results";
import { useSetGradeMutation } from "../../../store/activityApi";
import { type GradeEntryOptions, GradeField } from "./GradeField";
import { RubricScorer } from "./RubricScorer";

interface ResultEditorProps extends GradeEntryOptions {
  detail: ActivityDetail;
  /** Null edits the group's result. */
  participation: Participation | null;
}

/** A grade field or a rubric, by the activity's evaluation method. */
export function ResultEditor({ detail, participation, ...entryOptions }: ResultEditorProps) {
  const { t } = useTranslation();
  const [setGrade] = useSetGradeMutation();
  const { item, rubric } = detail;
  const { activity } = item;
  const label = t(participation ? "common.grade" : "activities.groupGrade");
  const recipient = { item, studentId: participation?.studentId ?? null };

  if (rubric) {
    const scores = participation ? participation.rubricScores : activity.groupRubricScores;
    return (
      <RubricScorer label={label} recipient={recipient} rubric={rubric} storedScores={scores} />
    );
  }
  return (
    <CardList>
      <GradeField
        label={label}
        onSave={(grade, originalGrade) => setGrade({ ...recipient, grade, originalGrade }).unwrap()}
        grade={participation ? participation.grade : activity.groupGrade}
        fallbackGrade={
          participation && getStudentGrade(activity, { ...participation, grade: null })
        }
        {...entryOptions}
      />
    </CardList>
  );
}
