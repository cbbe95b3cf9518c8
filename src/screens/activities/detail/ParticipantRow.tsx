import { memo } from "react";
import { useTranslation } from "react-i18next";

import { StudentAvatar } from "../../../components/icons/StudentAvatar";
import { ListRow } from "../../../components/lists/ListRow";
import { useCourse } from "../../../hooks/useCourse";
import { useFormatter } from "../../../hooks/useFormatter";
import { useServices } from "../../../hooks/useServices";
import type { Participant } from "../../../models/attendance";
import type { AgendaItem } from "../../../models/occurrences";
import type { Attendance } from "../../../models/participation";
import { getFullName } from "../../../models/studentName";
import { useUpdateParticipationMutation } from "../../../store/activityApi";
import { joinDetails } from "../../../translations/joinDetails";
import { describeAttendance } from "../describeActivity";
import { useOptimisticValue } from "../useOptimisticValue";
import { AttendanceToggle } from "./AttendanceToggle";

interface ParticipantRowProps {
  item: AgendaItem;
  participant: Participant;
  onOpen?: (studentId: string) => void;
}

export const ParticipantRow = memo(function ParticipantRow({
  item,
  participant,
  onOpen,
}: ParticipantRowProps) {
  const { t } = useTranslation();
  const { formatGrade } = useFormatter();
  const { archived } = useCourse();
  const { device } = useServices();
  const [updateParticipation] = useUpdateParticipationMutation({ selectFromResult: () => ({}) });
  const { student, participation } = participant;
  const [attendance, applyAttendance] = useOptimisticValue(
    participant,
    participation?.attendance ?? null,
  );

  function changeAttendance(value: Attendance) {
    device.playHaptic("selection");
    applyAttendance(
      value,
      updateParticipation({ item, studentId: student.id, fields: { attendance: value } }).unwrap(),
    );
  }

  const name = getFullName(student);
  const { grade = null, rubricScores = {}, comment, isExcused = false } = participation ?? {};
  const isRubricIncomplete = grade === null && Object.keys(rubricScores).length > 0;
  const subtitle = joinDetails(
    attendance ? describeAttendance(t, { attendance, isExcused }) : t("activities.expected"),
    grade !== null && formatGrade(grade),
    isRubricIncomplete && t("rubrics.incomplete"),
    onOpen && comment,
  );

  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      leading={<StudentAvatar student={student} size="small" />}
      actions={
        !archived && (
          <AttendanceToggle studentName={name} value={attendance} onChange={changeAttendance} />
        )
      }
      onPress={onOpen && (() => onOpen(student.id))}
    />
  );
});
