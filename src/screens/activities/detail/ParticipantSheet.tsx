import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { showToast } from "../../../components/feedback/showToast";
import { Sheet } from "../../../components/sheets/Sheet";
import type { ActivityDetail } from "../../../database/activityDetail";
import type { Participant } from "../../../models/attendance";
import { getFullName } from "../../../models/studentName";
import { ParticipantCard } from "./ParticipantCard";
import { ResultEditor } from "./ResultEditor";

interface ParticipantSheetProps {
  detail: ActivityDetail;
  /** In the order of the attendance list. */
  participants: Participant[];
  initialStudentId: string;
  /** Puts the caret in each student's grade field. */
  isGrading: boolean;
  onClose: () => void;
}

/** Steps through the group, one student's grade, attendance and comment at a time. */
export function ParticipantSheet({
  detail,
  participants,
  initialStudentId,
  isGrading,
  onClose,
}: ParticipantSheetProps) {
  const { t } = useTranslation();
  const [studentId, setStudentId] = useState(initialStudentId);
  const [isGradeValid, setIsGradeValid] = useState(true);
  const index = participants.findIndex(({ student }) => student.id === studentId);
  const participant = participants[index];
  if (!participant) return null;

  const previousStudent = participants[index - 1]?.student;
  const nextStudent = participants[index + 1]?.student;
  const showNext = () => (nextStudent ? setStudentId(nextStudent.id) : onClose());
  const name = getFullName(participant.student);

  function closeSheet() {
    if (!isGradeValid) showToast(t("activities.gradeNotSaved", { name }));
    onClose();
  }

  return (
    <Sheet
      title={t("activities.participantPosition", {
        name: participant.student.firstName,
        position: index + 1,
        total: participants.length,
      })}
      onClose={closeSheet}
      footer={
        <View className="flex-row gap-2">
          <Button
            variant="neutral"
            className="flex-1"
            label={t("activities.previous")}
            isDisabled={!previousStudent || !isGradeValid}
            onPress={() => setStudentId(previousStudent?.id ?? studentId)}
          />
          <Button
            className="flex-1"
            label={t(nextStudent ? "activities.next" : "common.done")}
            isDisabled={!isGradeValid}
            onPress={showNext}
          />
        </View>
      }
    >
      {/* Unmounting the previous student's fields saves what was typed in them. */}
      <Fragment key={studentId}>
        {detail.item.activity.status === "completed" && participant.participation && (
          <ResultEditor
            detail={detail}
            participation={participant.participation}
            autoFocus={isGrading}
            onSubmit={showNext}
            onValidityChange={setIsGradeValid}
          />
        )}
        <ParticipantCard item={detail.item} participant={participant} />
      </Fragment>
    </Sheet>
  );
}
