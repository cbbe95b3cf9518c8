import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { CardList } from "../../../components/lists/CardList";
import { SwitchRow } from "../../../components/lists/SwitchRow";
import type { ParticipationUpdate } from "../../../database/participationWrites";
import { useCourse } from "../../../hooks/useCourse";
import type { Participant } from "../../../models/attendance";
import type { AgendaItem } from "../../../models/occurrences";
import { useUpdateParticipationMutation } from "../../../store/activityApi";
import { AutosavedTextField } from "./AutosavedTextField";
import { ParticipantRow } from "./ParticipantRow";

interface ParticipantCardProps {
  item: AgendaItem;
  participant: Participant;
}

/** One student's attendance, excuse and comment. */
export function ParticipantCard({ item, participant }: ParticipantCardProps) {
  const { t } = useTranslation();
  const { archived } = useCourse();
  const [updateParticipation] = useUpdateParticipationMutation();
  const { student, participation } = participant;
  const saveFields = (
    fields: ParticipationUpdate["fields"],
    original?: ParticipationUpdate["original"],
  ) => updateParticipation({ item, studentId: student.id, fields, original }).unwrap();

  return (
    <CardList>
      <ParticipantRow item={item} participant={participant} />
      {participation?.attendance === "absent" && !archived && (
        <SwitchRow
          title={t("activities.excusedAbsence")}
          value={participation.isExcused}
          onValueChange={(isExcused) => saveFields({ isExcused }).catch(showSaveError)}
        />
      )}
      <AutosavedTextField
        label={t("common.comment")}
        placeholder={t("activities.commentPlaceholder", { name: student.firstName })}
        storedText={participation?.comment ?? ""}
        onSave={(comment, original) => saveFields({ comment }, { comment: original })}
      />
    </CardList>
  );
}
