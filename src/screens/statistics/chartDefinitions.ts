import type { TFunction } from "i18next";

import type { ChartDatum, ChartProps } from "../../components/charts/chartData";
import { ACTIVITY_TYPES } from "../../models/activity";
import { ASSIGNMENT_STATUSES } from "../../models/assignment";
import type { GradeScale } from "../../models/course";
import { roundToTenth } from "../../models/decimal";
import { calculateAttendanceRate } from "../../models/results";
import {
  type CategoryStatistics,
  type CategoryTotal,
  formatGradeBand,
  groupAgesIntoBands,
  rankCategories,
  type ResultStatistics,
  sumCategory,
} from "../../models/statistics";
import type { Tone } from "../../theme/tones";
import type { Formatter } from "../../translations/formatter";
import { STATUS_TONES } from "../repertoire/assignments/StatusBadge";

export interface ChartDefinition extends ChartProps {
  kind: "columns" | "line" | "ranking" | "donut";
  /** The unit or a summary, beside the title. */
  caption: string;
}

const MINUTES_PER_HOUR = 60;

function toChartData(
  totals: CategoryTotal[],
  formatValue: (total: number) => string,
): ChartDatum[] {
  return totals.map(({ category, total }) => ({
    label: category,
    value: total,
    valueLabel: formatValue(total),
  }));
}

/** A chart of only zeros has nothing to show. */
function omitIfAllZero(data: ChartDatum[]): ChartDatum[] {
  return data.some(({ value }) => value > 0) ? data : [];
}

export function defineResultCharts(
  t: TFunction,
  { formatNumber, formatGrade, formatPercent, formatDateHeading }: Formatter,
  statistics: ResultStatistics,
  gradeScale: GradeScale,
): ChartDefinition[] {
  const gradeTotals = statistics.gradeBands.map(({ category, total }) => ({
    category: formatGradeBand(category, gradeScale),
    total,
  }));
  return [
    {
      kind: "columns",
      title: t("statistics.grades"),
      caption: t("statistics.average", {
        grade: formatGrade(roundToTenth(statistics.averageGrade ?? 0)),
      }),
      tone: "class",
      data: omitIfAllZero(toChartData(gradeTotals, formatNumber)),
    },
    {
      kind: "line",
      title: t("common.attendance.title"),
      caption: t("statistics.byMonth"),
      tone: "success",
      data: statistics.months.map((attendance) => {
        const rate = calculateAttendanceRate(attendance);
        return {
          label: formatDateHeading(`${attendance.month}-01`, "monthShort"),
          value: rate ?? 0,
          valueLabel: formatPercent(rate),
        };
      }),
    },
  ];
}

export function defineCategoryCharts(
  t: TFunction,
  { formatNumber, language }: Formatter,
  statistics: CategoryStatistics,
): ChartDefinition[] {
  const rank = (totals: CategoryTotal[], formatValue: (total: number) => string = formatNumber) =>
    toChartData(rankCategories(totals, language), formatValue);
  const formatHours = (minuteCount: number) =>
    t("common.hours", { value: formatNumber(minuteCount / MINUTES_PER_HOUR) });
  const buildTonedData = (label: string, value: number, tone: Tone): ChartDatum[] =>
    value > 0 ? [{ label, value, tone, valueLabel: formatNumber(value) }] : [];
  const definePieceChart = (
    field: "composers" | "styles" | "genres",
    tone: Tone,
  ): ChartDefinition => ({
    kind: "ranking",
    title: t(`statistics.${field}`),
    caption: t("statistics.pieces"),
    tone,
    data: rank(statistics[field]),
  });

  return [
    definePieceChart("composers", "recital"),
    {
      kind: "donut",
      title: t("common.tabs.repertoire"),
      caption: t("statistics.byStatus"),
      tone: "class",
      data: ASSIGNMENT_STATUSES.flatMap((status) =>
        buildTonedData(
          t(`repertoire.statuses.${status}`),
          sumCategory(statistics.assignmentStatuses, status),
          STATUS_TONES[status],
        ),
      ),
    },
    definePieceChart("styles", "concert"),
    definePieceChart("genres", "tutoring"),
    {
      kind: "columns",
      title: t("statistics.ages"),
      caption: t("common.tabs.students"),
      tone: "recital",
      data: omitIfAllZero(toChartData(groupAgesIntoBands(statistics.ages), formatNumber)),
    },
    {
      kind: "ranking",
      title: t("statistics.instruments"),
      caption: t("common.tabs.students"),
      tone: "class",
      data: rank(statistics.instruments),
    },
    {
      kind: "ranking",
      title: t("statistics.activityTypes"),
      caption: t("statistics.completed"),
      tone: "class",
      data: ACTIVITY_TYPES.flatMap((type) =>
        buildTonedData(
          t(`common.activityType.${type}`),
          sumCategory(statistics.activityTypes, type),
          type,
        ),
      ).sort((left, right) => right.value - left.value),
    },
    {
      kind: "ranking",
      title: t("statistics.spaceUsage"),
      caption: t("statistics.hoursByRoom"),
      tone: "tutoring",
      data: rank(statistics.roomMinutes, formatHours),
    },
  ];
}
