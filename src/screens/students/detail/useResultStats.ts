import { useTranslation } from "react-i18next";

import { useFormatter } from "../../../hooks/useFormatter";
import { roundToTenth } from "../../../models/decimal";
import { calculateAttendanceRate, type ResultSummary } from "../../../models/results";

/** The attendance and average tiles of a student or a group. */
export function useResultStats(summary: ResultSummary | undefined) {
  const { t } = useTranslation();
  const { formatPercent, formatGrade } = useFormatter();
  const averageGrade = summary?.averageGrade ?? null;
  return [
    {
      label: t("common.attendance.title"),
      value: formatPercent(summary ? calculateAttendanceRate(summary) : null),
    },
    {
      label: t("common.average"),
      value: formatGrade(averageGrade === null ? null : roundToTenth(averageGrade)),
    },
  ];
}
