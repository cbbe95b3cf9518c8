import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { MenuRow } from "../../../components/lists/MenuRow";
import type { ActivityDetail } from "../../../database/activityDetail";
import { useLanguage } from "../../../hooks/useLanguage";
import { listParticipantSections } from "../../../models/participantSections";
import { useTeacherSettings } from "../../../store/settingsApi";
import { EvaluationSection } from "./EvaluationSection";
import { GroupAttendance } from "./GroupAttendance";
import { ParticipantSheet } from "./ParticipantSheet";
import { ResultEditor } from "./ResultEditor";

/** The attendance and evaluation of a group's activity. */
export function GroupResults({ detail }: { detail: ActivityDetail }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { nameOrder } = useTeacherSettings();
  const [sheet, setSheet] = useState<{ studentId: string; isGrading: boolean } | null>(null);
  const openParticipant = useCallback(
    (studentId: string) => setSheet({ studentId, isGrading: false }),
    [],
  );

  const sections = useMemo(
    () => listParticipantSections(detail.participants, language, nameOrder),
    [detail.participants, language, nameOrder],
  );
  const participants = sections.flatMap((section) => section.participants);
  const [firstParticipant] = participants;
  const gradedCount = participants.filter(
    ({ participation }) => participation && participation.grade !== null,
  ).length;

  return (
    <>
      <GroupAttendance detail={detail} sections={sections} onOpenParticipant={openParticipant} />
      {detail.item.activity.status === "completed" && (
        <EvaluationSection detail={detail}>
          <ResultEditor detail={detail} participation={null} />
          {firstParticipant && (
            <CardList>
              <MenuRow
                icon="format-list-numbered"
                tone="class"
                title={t("activities.individualGrades")}
                subtitle={t("activities.gradedCount", { gradedCount, total: participants.length })}
                onPress={() =>
                  setSheet({ studentId: firstParticipant.student.id, isGrading: true })
                }
              />
            </CardList>
          )}
        </EvaluationSection>
      )}
      {sheet && (
        <ParticipantSheet
          detail={detail}
          participants={participants}
          initialStudentId={sheet.studentId}
          isGrading={sheet.isGrading}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
