import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "../../../components/icons/IconTile";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { AppText } from "../../../components/text/AppText";
import type { GradeRecipient } from "../../../database/participationWrites";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../hooks/useServices";
import type { Rubric, RubricScores } from "../../../models/rubric";
import {
  calculateRubricGrade,
  countScoredCriteria,
  setCriterionScore,
} from "../../../models/rubricGrade";
import { useScoreCriterionMutation } from "../../../store/activityApi";
import { useOptimisticValue } from "../useOptimisticValue";
import { CriterionLevels } from "./CriterionLevels";

interface RubricScorerProps {
  label: string;
  recipient: GradeRecipient;
  rubric: Rubric;
  storedScores: RubricScores;
}

export function RubricScorer({ label, recipient, rubric, storedScores }: RubricScorerProps) {
  const { t } = useTranslation();
  const { formatGrade } = useFormatter();
  const { gradeScale } = useCourse();
  const { device } = useServices();
  const [scoreCriterion] = useScoreCriterionMutation();
  const [scores, applyScores] = useOptimisticValue(storedScores, storedScores);

  function changeScore(criterionId: string, points: number | null) {
    device.playHaptic("selection");
    applyScores(
      setCriterionScore(scores, criterionId, points),
      scoreCriterion({ ...recipient, criterionId, points }).unwrap(),
    );
  }

  const grade = calculateRubricGrade(rubric, scores, gradeScale);
  const scoredCount = countScoredCriteria(rubric, scores);
  const progress = t("rubrics.incompleteCount", { scoredCount, total: rubric.criteria.length });

  return (
    <CardList>
      <ListRow
        title={label}
        subtitle={grade === null && scoredCount > 0 ? progress : rubric.name}
        leading={<IconTile icon="rule" tone="warning" />}
        trailing={
          <View accessible aria-live="polite" className="flex-row items-baseline gap-2">
            <AppText isTabular variant="figure">
              {formatGrade(grade)}
            </AppText>
            <AppText variant="caption">{`/ ${gradeScale}`}</AppText>
          </View>
        }
      />
      {rubric.criteria.map((criterion) => (
        <CriterionLevels
          key={criterion.id}
          criterion={criterion}
          points={scores[criterion.id]}
          onChange={(points) => changeScore(criterion.id, points)}
        />
      ))}
    </CardList>
  );
}
