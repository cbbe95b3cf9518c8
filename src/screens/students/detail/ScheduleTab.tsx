import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCourse } from "../../../hooks/useCourse";
import type { Student } from "../../../models/student";
import type { TimetableEntry } from "../../../models/timetable";
import { ScheduleSection } from "../slots/ScheduleSection";
import { useStudentTimetable } from "../slots/useStudentTimetable";

export function ScheduleTab({ student }: { student: Student }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  const timetable = useStudentTimetable(student);
  const editSchedule = () => navigation.navigate("ScheduleForm", { targetId: student.id });

  function getEntryAction({ ownerKind, ownerId }: TimetableEntry) {
    switch (ownerKind) {
      case "student":
        return course.archived ? undefined : editSchedule;
      case "group":
        return () => navigation.navigate("GroupDetail", { groupId: ownerId });
      case "subject":
        return () => navigation.navigate("SubjectDetail", { subjectRecordId: ownerId });
    }
  }

  return (
    <ScheduleSection
      title={t("students.slot.week")}
      timetable={timetable}
      getEntryAction={getEntryAction}
      canAddSlot={!timetable.some(({ ownerKind }) => ownerKind === "student")}
      onAddSlot={editSchedule}
    />
  );
}
