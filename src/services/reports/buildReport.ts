import { compact } from "es-toolkit";

import {
  combineTotals,
  REPORT_SECTIONS,
  type ReportData,
  type ReportSectionName,
} from "../../models/report";
import { calculateAttendanceRate } from "../../models/results";
import { getTargetName } from "../../models/target";
import { roundAverageGrade } from "../../models/termGradeList";
import { joinDetails } from "../../translations/joinDetails";
import { buildRecitalTables, buildRepertoireTables, buildTutoringTables } from "./activityTables";
import { buildAttendanceTables } from "./attendanceTables";
import { buildGradeTables, buildTermGradeTables } from "./gradeTables";
import { ReportContext, type ReportOptions } from "./ReportContext";
import type { ReportDocument, ReportTable } from "./reportDocument";
import { buildPracticeTables, buildSubjectTables } from "./studyTables";

const TABLE_BUILDERS: Record<ReportSectionName, (context: ReportContext) => ReportTable[]> = {
  termGrades: buildTermGradeTables,
  attendance: buildAttendanceTables,
  grades: buildGradeTables,
  repertoire: buildRepertoireTables,
  recitals: buildRecitalTables,
  subjects: buildSubjectTables,
  tutoring: buildTutoringTables,
  practice: buildPracticeTables,
};

export function buildReport(data: ReportData, options: ReportOptions): ReportDocument {
  const context = new ReportContext(data, options);
  const { t, formatter } = context;
  const { course, term, target } = data;
  const title = getTargetName(target);

  return {
    eyebrow: joinDetails(t(`reports.kind.${target.kind}`), course.name),
    title,
    subtitle:
      target.kind === "student"
        ? joinDetails(target.student.instrument, target.student.level)
        : joinDetails(
            target.group.subject,
            target.group.level,
            t("common.studentCount", { count: data.students.length }),
          ),
    period: joinDetails(
      term?.name ?? t("reports.wholeCourse"),
      formatter.formatDateRange(term ?? course),
    ),
    fileName: `${title} - ${(term ?? course).name}`,
    figures: buildFigures(context),
    sections: REPORT_SECTIONS.filter((name) => options.sections.includes(name)).map((name) => ({
      title: t(`reports.sections.${name}`),
      tables: TABLE_BUILDERS[name](context).filter(({ rows }) => rows.length > 0),
    })),
    emptyMessage: t("reports.emptySection"),
    footer: t("reports.footer", {
      date: formatter.formatDate(options.today, "long"),
      gradeScale: course.gradeScale,
    }),
  };
}

/** A section that is left out also leaves out its headline figure. */
function buildFigures({ t, formatter, data, options }: ReportContext): ReportDocument["figures"] {
  const totals = combineTotals(data.totals);
  const hasAttendance = options.sections.includes("attendance");
  return compact([
    hasAttendance && {
      label: t("statistics.activities"),
      value: formatter.formatNumber(data.entries.length),
    },
    hasAttendance && {
      label: t("common.attendance.title"),
      value: formatter.formatPercent(calculateAttendanceRate(totals)),
    },
    options.sections.includes("grades") && {
      label: t("common.average"),
      value: formatter.formatGrade(roundAverageGrade(totals)),
    },
  ]);
}
