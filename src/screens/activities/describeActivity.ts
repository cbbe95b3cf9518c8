import type { TFunction } from "i18next";

import type { ActivityEntry } from "../../models/activityEntry";
import type { AttendanceCounts } from "../../models/attendance";
import { ATTENDANCE_VALUES } from "../../models/participation";
import { getStudentGrade } from "../../models/results";
import type { Target } from "../../models/target";
import { describeAttendance, getActivityLabel } from "../../translations/describeActivityFields";
import type { Formatter } from "../../translations/formatter";
import { joinDetails } from "../../translations/joinDetails";

export { describeAttendance, getActivityLabel };

/** "Violin · Grade 4" or "Chamber music · 4 students" */
export function describeTarget(t: TFunction, target: Target): string {
  if (target.kind === "student") {
    return joinDetails(target.student.instrument, target.student.level);
  }
  const { group, memberCount: count } = target;
  return joinDetails(group.subject, count !== undefined && t("common.studentCount", { count }));
}

/** "2 present · 1 absent" */
export function describeAttendanceCounts(t: TFunction, counts: AttendanceCounts): string {
  return joinDetails(
    ...ATTENDANCE_VALUES.filter((attendance) => counts[attendance] > 0).map((attendance) =>
      t(`activities.attendanceCount.${attendance}`, { count: counts[attendance] }),
    ),
  );
}

/** "Present · 8.5", "3 present · 1 absent" or "Cancelled"; empty while there is nothing to say. */
export function describeResult(t: TFunction, formatter: Formatter, entry: ActivityEntry): string {
  const { activity, participation, attendanceCounts } = entry;
  if (activity.status === "cancelled") {
    return joinDetails(
      t("common.activityStatus.cancelled"),
      activity.isMakeUpOwed && t("activities.makeUpOwed"),
    );
  }
  if (activity.status === "planned") {
    if (participation?.attendance === "absent") return describeAttendance(t, participation);
    return describeAttendanceCounts(t, {
      present: 0,
      late: 0,
      absent: attendanceCounts?.absent ?? 0,
    });
  }

  const grade = participation ? getStudentGrade(activity, participation) : activity.groupGrade;
  const attendance = participation
    ? describeAttendance(t, participation)
    : attendanceCounts && describeAttendanceCounts(t, attendanceCounts);
  return joinDetails(
    attendance ?? t("common.activityStatus.completed"),
    grade !== null && formatter.formatGrade(grade),
  );
}
