import { useTranslation } from "react-i18next";

import { Section } from "../../../components/lists/Section";
import type { ActivityDetail } from "../../../database/activityDetail";
import { EvaluationSection } from "./EvaluationSection";
import { ParticipantCard } from "./ParticipantCard";
import { ResultEditor } from "./ResultEditor";

/** The attendance and evaluation of an individual activity. */
export function StudentResults({ detail }: { detail: ActivityDetail }) {
  const { t } = useTranslation();
  const { item } = detail;
  const [participant] = detail.participants;
  if (!participant) return null;

  return (
    <>
      <Section title={t("common.attendance.title")}>
        <ParticipantCard item={item} participant={participant} />
      </Section>
      {item.activity.status === "completed" && participant.participation && (
        <EvaluationSection detail={detail}>
          <ResultEditor detail={detail} participation={participant.participation} />
        </EvaluationSection>
      )}
    </>
  );
}
