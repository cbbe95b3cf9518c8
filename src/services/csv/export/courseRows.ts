import { groupBy, memoize, sortBy } from "es-toolkit";

import { type ActivityHeading, selectActivityResults } from "../../../database/exportRecords";
import { selectRecords } from "../../../database/selectRecords";
import { ACTIVITY_TYPES, type Activity } from "../../../models/activity";
import { getTextComparator } from "../../../models/collation";
import { getDatePart, getTimePart } from "../../../models/dates";
import type { Attendance } from "../../../models/participation";
import {
  buildRows,
  type ExportColumn,
  type ExportContext,
  formatSchedule,
  formatStudentNames,
  indexById,
  LIST_SEPARATOR,
  selectSortedStudents,
} from "./exportColumns";

export async function selectGroupRows({ reader, courseId, formatter, t }: ExportContext) {
  const compareText = getTextComparator(formatter.language);
  const studentsById = indexById(await selectRecords(reader, "student", { courseId }));
  const groups = (await selectRecords(reader, "group", { courseId })).sort((left, right) =>
    compareText(left.name, right.name),
  );
  return buildRows(groups, [
    [t("common.group"), (group) => group.name],
    [t("common.subject"), (group) => group.subject],
    [t("common.level"), (group) => group.level],
    [t("common.schedule"), (group) => formatSchedule(group.slots, formatter)],
    [t("csv.fields.students"), (group) => formatStudentNames(group.studentIds, studentsById)],
  ]);
}

/** The columns that say which activity a row is about. */
async function selectActivityColumns({ reader, courseId, t }: ExportContext) {
  const groupsById = indexById(await selectRecords(reader, "group", { courseId }));
  const typeLabels = new Map(
    ACTIVITY_TYPES.map((type) => [type, t(`common.activityType.${type}`)]),
  );
  const columns: ExportColumn<{ activity: ActivityHeading }>[] = [
    [t("common.date"), ({ activity }) => getDatePart(activity.start)],
    [t("common.time"), ({ activity }) => getTimePart(activity.start)],
    [t("csv.headers.type"), ({ activity }) => typeLabels.get(activity.type)],
    [t("csv.fields.title"), ({ activity }) => activity.title],
    [t("common.group"), ({ activity }) => groupsById.get(activity.groupId)?.name],
  ];
  return columns;
}

/** Weekly classes that were never planned, completed or cancelled are not stored, and not listed. */
export async function selectActivityRows(context: ExportContext) {
  const { reader, courseId, t } = context;
  const studentsById = indexById(await selectRecords(reader, "student", { courseId }));
  const piecesById = indexById(await selectRecords(reader, "piece"));
  const activities = sortBy(await selectRecords(reader, "activity", { courseId }), ["start"]);
  const getStatusLabel = memoize((status: Activity["status"]) =>
    t(`common.activityStatus.${status}`),
  );
  const formatPieces = (pieceIds: string[]) =>
    pieceIds.flatMap((id) => piecesById.get(id)?.title ?? []).join(LIST_SEPARATOR);

  return buildRows(
    activities.map((activity) => ({ activity })),
    [
      ...(await selectActivityColumns(context)),
      [
        t("common.student"),
        ({ activity }) => formatStudentNames([activity.studentId], studentsById),
      ],
      [t("csv.headers.minutes"), ({ activity }) => activity.durationMin],
      [t("common.room"), ({ activity }) => activity.room],
      [t("csv.headers.status"), ({ activity }) => getStatusLabel(activity.status)],
      [t("csv.headers.content"), ({ activity }) => activity.content],
      [t("common.tabs.repertoire"), ({ activity }) => formatPieces(activity.pieceIds)],
      [t("csv.headers.exercises"), ({ activity }) => activity.exercises],
      [t("csv.headers.tasks"), ({ activity }) => activity.tasks],
      [t("csv.headers.groupGrade"), ({ activity }) => activity.groupGrade],
      [t("csv.headers.recording"), ({ activity }) => activity.recordingUrl],
    ],
  );
}

export async function selectAttendanceRows(context: ExportContext) {
  const { reader, courseId, t } = context;
  const studentsById = indexById(await selectRecords(reader, "student", { courseId }));
  const results = (await selectActivityResults(reader, courseId)).flatMap((activity) =>
    activity.results.flatMap(([studentId, attendance, isExcused, grade, comment]) => {
      const student = studentsById.get(studentId);
      return student ? { activity, student, attendance, isExcused, grade, comment } : [];
    }),
  );
  const getAttendanceLabel = memoize((attendance: Attendance | "excused") =>
    t(`common.attendance.${attendance}`),
  );

  return buildRows(results, [
    ...(await selectActivityColumns(context)),
    [t("csv.fields.firstName"), ({ student }) => student.firstName],
    [t("csv.fields.lastName"), ({ student }) => student.lastName],
    [
      t("common.attendance.title"),
      ({ attendance, isExcused }) =>
        getAttendanceLabel(attendance === "absent" && isExcused ? "excused" : attendance),
    ],
    [t("common.grade"), ({ grade }) => grade],
    [t("common.comment"), ({ comment }) => comment],
  ]);
}

/** A row for each assessment, and one for a subject without any. */
export async function selectSubjectRows(context: ExportContext) {
  const { reader, courseId, formatter, t } = context;
  const contactsById = indexById(await selectRecords(reader, "contact"));
  const subjectRecords = await selectRecords(reader, "subjectRecord", { courseId });
  const recordsByStudentId = groupBy(
    sortBy(subjectRecords, ["subject"]),
    (record) => record.studentId,
  );
  const items = (await selectSortedStudents(context)).flatMap((student) =>
    (recordsByStudentId[student.id] ?? []).flatMap((record) => {
      const assessments = record.assessments.length > 0 ? record.assessments : [null];
      return assessments.map((assessment) => ({ student, record, assessment }));
    }),
  );

  return buildRows(items, [
    [t("csv.fields.firstName"), ({ student }) => student.firstName],
    [t("csv.fields.lastName"), ({ student }) => student.lastName],
    [t("common.subject"), ({ record }) => record.subject],
    [t("contacts.roles.teacher"), ({ record }) => contactsById.get(record.teacherContactId)?.name],
    [t("common.schedule"), ({ record }) => formatSchedule(record.slots, formatter)],
    [t("common.assessment"), ({ assessment }) => assessment?.date],
    [t("common.grade"), ({ assessment }) => assessment?.grade],
    [t("csv.headers.absences"), ({ assessment }) => assessment?.absences],
    [t("common.comment"), ({ assessment }) => assessment?.comment],
  ]);
}
