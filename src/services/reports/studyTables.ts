import { sumBy } from "es-toolkit";

import { isDateInRange } from "../../models/dates";
import type { PracticeTotals } from "../../models/report";
import { getFullName } from "../../models/studentName";
import type { SubjectRecord } from "../../models/subjectRecord";
import { sortAssessments, summarizeAssessments } from "../../models/subjectSummary";
import { joinDetails } from "../../translations/joinDetails";
import { buildNumberColumn, buildTextColumn, type ReportContext } from "./ReportContext";
import type { ReportRow, ReportTable } from "./reportDocument";

/** An assessment without a date counts only in the whole course. */
function buildSubjectRow(context: ReportContext, record: SubjectRecord): ReportRow {
  const { t, data, formatter, options, isGroupReport } = context;
  const { term, teachers } = data;
  const assessments = sortAssessments(record.assessments).filter(
    ({ date }) => !term || (date !== null && isDateInRange(date, term)),
  );
  const { averageGrade, absenceCount } = summarizeAssessments(assessments, options.today);
  const notes = assessments
    .filter(({ grade, comment }) => grade !== null || comment !== "")
    .map(({ date, grade, comment }) =>
      joinDetails(
        date && formatter.formatDate(date),
        grade !== null && `${t("common.grade")} ${formatter.formatGrade(grade)}`,
        comment,
      ),
    );

  return {
    cells: [
      record.subject,
      teachers.find(({ id }) => id === record.teacherContactId)?.name ?? "",
      context.buildCountCell(absenceCount),
      context.buildGradeCell(averageGrade),
    ],
    notes: isGroupReport ? [] : notes,
  };
}

export function buildSubjectTables(context: ReportContext): ReportTable[] {
  const { t, data, students, compareText, isGroupReport } = context;
  const columns = [
    ...[t("common.subject"), t("subjects.teacher")].map(buildTextColumn),
    ...[t("reports.absences"), t("common.average")].map(buildNumberColumn),
  ];
  return students.map((student) => ({
    caption: isGroupReport ? getFullName(student) : undefined,
    columns,
    rows: data.subjectRecords
      .filter(({ studentId }) => studentId === student.id)
      .sort((left, right) => compareText(left.subject, right.subject))
      .map((record) => buildSubjectRow(context, record)),
  }));
}

/** One table for study sessions and one for rehearsals: by piece, or by student for a group. */
export function buildPracticeTables(context: ReportContext): ReportTable[] {
  const { t, data, students, isGroupReport } = context;
  const columns = [
    buildTextColumn(t(isGroupReport ? "common.student" : "reports.piece")),
    ...[t("reports.sessions"), t("reports.minutes")].map(buildNumberColumn),
  ];
  const buildRow = (label: string, totals: PracticeTotals[]): ReportRow => ({
    cells: [
      label,
      context.buildCountCell(sumBy(totals, ({ sessionCount }) => sessionCount)),
      context.buildCountCell(sumBy(totals, ({ minuteCount }) => minuteCount)),
    ],
  });
  const buildStudentRows = (totals: PracticeTotals[]) =>
    students.flatMap((student) => {
      const studentTotals = totals.filter(({ studentId }) => studentId === student.id);
      return studentTotals.length > 0 ? [buildRow(getFullName(student), studentTotals)] : [];
    });

  return (["study", "rehearsal"] as const).map((kind) => {
    const totals = data.practice.filter((row) => row.kind === kind);
    const rows = isGroupReport
      ? buildStudentRows(totals)
      : totals.map((row) => buildRow(row.pieceTitle || t("reports.noPiece"), [row]));
    if (rows.length > 1) rows.push({ ...buildRow(t("reports.total"), totals), isTotal: true });
    return { caption: t(`reports.practiceKind.${kind}`), columns, rows };
  });
}
