import { compact } from "es-toolkit";

import { type CombinedTotals, combineTotals, type ReportEntry } from "../../models/report";
import { getStudentGrade } from "../../models/results";
import type { Rubric, RubricScores } from "../../models/rubric";
import { countScoredCriteria, getMaxPoints } from "../../models/rubricGrade";
import { getFullName } from "../../models/studentName";
import type { TermGrade } from "../../models/termGrade";
import { roundAverageGrade, sortTerms } from "../../models/termGradeList";
import { getActivityLabel } from "../../translations/describeActivityFields";
import { joinDetails } from "../../translations/joinDetails";
import { buildNumberColumn, buildTextColumn, type ReportContext } from "./ReportContext";
import type { ReportRow, ReportTable } from "./reportDocument";

export function buildGradeTables(context: ReportContext): ReportTable[] {
  return context.isGroupReport ? buildGroupTables(context) : buildStudentTables(context);
}

/** "Intonation: Good (3/4) · Rhythm: Fair (2/4)"; empty without a score. */
function describeRubricScores(
  { t, formatter }: ReportContext,
  rubric: Rubric | null,
  scores: RubricScores,
): string {
  const scoredCount = rubric ? countScoredCriteria(rubric, scores) : 0;
  if (!rubric || scoredCount === 0) return "";
  const descriptions = rubric.criteria.map((criterion) => {
    const points = scores[criterion.id];
    if (points === undefined) return "";
    const level = criterion.levels.find((candidate) => candidate.points === points);
    const fraction = [points, getMaxPoints(criterion)].map((value) =>
      formatter.formatNumber(value, 2),
    );
    return compact([`${criterion.label}:`, level?.label, `(${fraction.join("/")})`]).join(" ");
  });
  return joinDetails(
    ...descriptions,
    scoredCount < rubric.criteria.length && t("rubrics.incomplete"),
  );
}

/** Returns no row for an activity without a grade or a rubric score. */
function buildActivityRows(context: ReportContext, entry: ReportEntry): ReportRow[] {
  const { t } = context;
  const { activity, participation } = entry;
  const grade = participation ? getStudentGrade(activity, participation) : activity.groupGrade;
  const isGroupGrade = grade !== null && participation?.grade === null;
  const scores =
    !participation || isGroupGrade ? activity.groupRubricScores : participation.rubricScores;
  const rubricDetail = describeRubricScores(context, activity.rubricSnapshot, scores);
  if (grade === null && rubricDetail === "") return [];

  const label = joinDetails(
    getActivityLabel(t, activity),
    isGroupGrade && t("activities.groupGrade"),
  );
  return [
    {
      cells: [context.buildDateCell(activity.start), label, context.buildGradeCell(grade)],
      notes: compact([rubricDetail, participation?.comment]),
    },
  ];
}

function buildActivityTable(
  context: ReportContext,
  caption: string,
  rows: ReportRow[],
): ReportTable {
  const { t, dateColumn } = context;
  const columns = [
    dateColumn,
    buildTextColumn(t("reports.activity")),
    buildNumberColumn(t("common.grade")),
  ];
  return { caption, columns, rows };
}

function buildStudentTables(context: ReportContext): ReportTable[] {
  const { t, data } = context;
  return context.sortByClass(data.totals).map((totals) => {
    const rows = data.entries
      .filter(({ activity }) => activity.groupId === totals.groupId)
      .flatMap((entry) => buildActivityRows(context, entry));
    const averageGrade = roundAverageGrade(combineTotals([totals]));
    if (averageGrade !== null) {
      rows.push({
        cells: [t("common.average"), "", context.buildGradeCell(averageGrade)],
        isTotal: true,
      });
    }
    return buildActivityTable(context, context.getClassName(totals.groupId), rows);
  });
}

function buildGroupTables(context: ReportContext): ReportTable[] {
  const { t, data, students } = context;
  const groupTotals = combineTotals(data.totals);
  const buildAverageRow = (label: string, totals: CombinedTotals): ReportRow => ({
    cells: [
      label,
      context.buildCountCell(totals.gradeCount),
      context.buildGradeCell(roundAverageGrade(totals)),
    ],
  });
  const studentRows = [
    ...students.map((student) =>
      buildAverageRow(getFullName(student), context.combineStudentTotals([student])),
    ),
    { ...buildAverageRow(t("reports.total"), groupTotals), isTotal: true },
  ];
  const activityRows = data.entries.flatMap((entry) => buildActivityRows(context, entry));

  return [
    {
      caption: t("reports.byStudent"),
      columns: [
        buildTextColumn(t("common.student")),
        ...[t("statistics.grades"), t("common.average")].map(buildNumberColumn),
      ],
      rows: groupTotals.gradeCount === 0 ? [] : studentRows,
    },
    buildActivityTable(context, t("reports.groupGrades"), activityRows),
  ];
}

export function buildTermGradeTables(context: ReportContext): ReportTable[] {
  const { t, data, students, isGroupReport } = context;
  const buildRow = (label: string, { grade, comment }: TermGrade): ReportRow => ({
    cells: [label, context.buildGradeCell(grade)],
    notes: compact([comment]),
  });
  const buildStudentRows = (termGrades: TermGrade[]) =>
    students.flatMap((student) =>
      termGrades
        .filter(({ studentId }) => studentId === student.id)
        .map((termGrade) => buildRow(getFullName(student), termGrade)),
    );
  const buildClassRows = (termGrades: TermGrade[]) =>
    context
      .sortByClass(termGrades)
      .map((termGrade) => buildRow(context.getClassName(termGrade.groupId), termGrade));

  return sortTerms(data.course.terms).map((term) => {
    const termGrades = data.termGrades.filter(({ termId }) => termId === term.id);
    return {
      caption: data.term ? undefined : term.name,
      columns: [
        buildTextColumn(t(isGroupReport ? "common.student" : "reports.class")),
        buildNumberColumn(t("reports.finalGrade")),
      ],
      rows: isGroupReport ? buildStudentRows(termGrades) : buildClassRows(termGrades),
    };
  });
}
