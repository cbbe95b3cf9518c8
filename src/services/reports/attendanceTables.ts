import { sectionByText } from "../../models/listSections";
import { type CombinedTotals, combineTotals } from "../../models/report";
import { calculateAttendanceRate } from "../../models/results";
import type { Student } from "../../models/student";
import { getFullName } from "../../models/studentName";
import { describeAttendance, getActivityLabel } from "../../translations/describeActivityFields";
import { buildNumberColumn, buildTextColumn, type ReportContext } from "./ReportContext";
import type { ReportColumn, ReportRow, ReportTable } from "./reportDocument";

export function buildAttendanceTables(context: ReportContext): ReportTable[] {
  if (context.data.totals.length === 0) return [];
  return context.isGroupReport ? buildGroupTables(context) : buildStudentTables(context);
}

function buildColumns({ t }: ReportContext, firstTitle: string): ReportColumn[] {
  return [
    buildTextColumn(firstTitle),
    ...[
      t("reports.attended"),
      t("common.attendance.late"),
      t("reports.absences"),
      t("reports.excused"),
      t("reports.rate"),
    ].map(buildNumberColumn),
  ];
}

function buildRow(context: ReportContext, label: string, totals: CombinedTotals): ReportRow {
  const { attendedCount, participationCount, lateCount, absentCount, excusedCount } = totals;
  const attendedText = context.t("reports.fraction", {
    part: context.formatter.formatNumber(attendedCount),
    total: context.formatter.formatNumber(participationCount),
  });
  return {
    cells: [
      label,
      { text: attendedText, value: attendedCount },
      ...[lateCount, absentCount, excusedCount].map((count) => context.buildCountCell(count)),
      context.buildPercentCell(calculateAttendanceRate(totals)),
    ],
  };
}

/** A single row is its own total. */
function appendTotalRow(context: ReportContext, rows: ReportRow[]): ReportRow[] {
  if (rows.length === 1) return rows;
  const totalRow = buildRow(
    context,
    context.t("reports.total"),
    combineTotals(context.data.totals),
  );
  return [...rows, { ...totalRow, isTotal: true }];
}

function buildStudentTables(context: ReportContext): ReportTable[] {
  const { t, data } = context;
  const classRows = context
    .sortByClass(data.totals)
    .map((totals) =>
      buildRow(context, context.getClassName(totals.groupId), combineTotals([totals])),
    );
  const absenceRows = data.entries.flatMap(({ activity, participation }) => {
    if (!participation || participation.attendance === "present") return [];
    const cells = [
      context.buildDateCell(activity.start),
      context.getClassName(activity.groupId),
      getActivityLabel(t, activity),
      describeAttendance(t, participation),
    ];
    return [{ cells }];
  });

  return [
    {
      columns: buildColumns(context, t("reports.class")),
      rows: appendTotalRow(context, classRows),
    },
    {
      caption: t("reports.absencesAndLateArrivals"),
      columns: [
        context.dateColumn,
        ...[t("reports.class"), t("reports.activity"), t("common.attendance.title")].map(
          buildTextColumn,
        ),
      ],
      rows: absenceRows,
    },
  ];
}

function buildGroupTables(context: ReportContext): ReportTable[] {
  const { t, students, formatter } = context;
  const buildStudentsRow = (label: string, rowStudents: Student[]) =>
    buildRow(context, label, context.combineStudentTotals(rowStudents));
  const studentRows = students.map((student) => buildStudentsRow(getFullName(student), [student]));
  const instrumentRows = sectionByText(
    students,
    ({ instrument }) => instrument,
    formatter.language,
  ).map(({ items }) => buildStudentsRow(items[0]?.instrument || t("common.notSet"), items));

  const studentTable = {
    columns: buildColumns(context, t("common.student")),
    rows: appendTotalRow(context, studentRows),
  };
  // With one instrument, or one student for each, the table would repeat the students' rows.
  if (instrumentRows.length === 1 || instrumentRows.length === students.length)
    return [studentTable];
  return [
    {
      caption: t("reports.byInstrument"),
      columns: buildColumns(context, t("common.instrument")),
      rows: appendTotalRow(context, instrumentRows),
    },
    { ...studentTable, caption: t("reports.byStudent") },
  ];
}
