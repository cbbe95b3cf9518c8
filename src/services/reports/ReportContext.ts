import { keyBy, round } from "es-toolkit";
import type { TFunction } from "i18next";

import { getTextComparator, type TextComparator } from "../../models/collation";
import { getDatePart } from "../../models/dates";
import type { PieceSummary } from "../../models/pieceSummary";
import {
  type CombinedTotals,
  combineTotals,
  type ReportData,
  type ReportSectionName,
} from "../../models/report";
import type { Student } from "../../models/student";
import { createNameComparator } from "../../models/studentName";
import type { NameOrder } from "../../models/teacherSettings";
import type { Formatter } from "../../translations/formatter";
import { getReportTranslator } from "./getReportTranslator";
import type { ReportCell, ReportColumn } from "./reportDocument";

export interface ReportOptions {
  sections: readonly ReportSectionName[];
  formatter: Formatter;
  nameOrder: NameOrder;
  today: string;
}

export const buildTextColumn = (title: string): ReportColumn => ({ title, kind: "text" });
export const buildNumberColumn = (title: string): ReportColumn => ({ title, kind: "number" });

/** The data of one report, with the lookups and cell formats that its sections share. */
export class ReportContext {
  readonly t: TFunction;
  readonly formatter: Formatter;
  readonly compareText: TextComparator;
  readonly isGroupReport: boolean;
  /** In name order. */
  readonly students: Student[];
  readonly piecesById: Record<string, PieceSummary | undefined>;
  readonly dateColumn: ReportColumn;

  constructor(
    readonly data: ReportData,
    readonly options: ReportOptions,
  ) {
    const { language } = options.formatter;
    this.t = getReportTranslator(language);
    this.formatter = options.formatter;
    this.compareText = getTextComparator(language);
    this.isGroupReport = data.target.kind === "group";
    this.students = [...data.students].sort(createNameComparator(language, options.nameOrder));
    this.piecesById = keyBy(data.pieces, ({ id }) => id);
    this.dateColumn = { title: this.t("common.date"), kind: "date" };
  }

  /** The group's name, or "Individual classes" for null. */
  getClassName(groupId: string | null): string {
    if (groupId === null) return this.t("reports.individual");
    return this.data.groups.find(({ id }) => id === groupId)?.name ?? this.t("common.group");
  }

  /** Individual classes first, then the groups by name. */
  sortByClass<Item extends { groupId: string | null }>(items: Item[]): Item[] {
    return [...items].sort(
      (left, right) =>
        Number(left.groupId !== null) - Number(right.groupId !== null) ||
        this.compareText(this.getClassName(left.groupId), this.getClassName(right.groupId)),
    );
  }

  combineStudentTotals(students: Student[]): CombinedTotals {
    const studentIds = new Set(students.map(({ id }) => id));
    return combineTotals(this.data.totals.filter(({ studentId }) => studentIds.has(studentId)));
  }

  buildDateCell(dateOrDateTime: string): ReportCell {
    return { text: this.formatter.formatDate(dateOrDateTime), value: getDatePart(dateOrDateTime) };
  }

  buildCountCell(count: number): ReportCell {
    return { text: this.formatter.formatNumber(count), value: count };
  }

  buildGradeCell(grade: number | null): ReportCell {
    return { text: this.formatter.formatGrade(grade), value: grade };
  }

  /** The CSV holds the percentage as a number from 0 to 100. */
  buildPercentCell(ratio: number | null): ReportCell {
    const value = ratio === null ? null : round(ratio * 100, 1);
    return { text: this.formatter.formatPercent(ratio), value };
  }
}
