import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatTiles } from "../../components/lists/StatTiles";
import { ErrorState } from "../../components/states/ErrorState";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { calculateAttendanceRate } from "../../models/results";
import type { ResultStatistics, StatisticsScope } from "../../models/statistics";
import { useGetCategoryStatisticsQuery } from "../../store/statisticsApi";
import { defineCategoryCharts, defineResultCharts } from "./chartDefinitions";
import { ChartSection } from "./ChartSection";

interface StatisticsChartsProps {
  scope: StatisticsScope;
  results: ResultStatistics;
}

/** Queries the charts below the fold only once `results` is on screen. */
export function StatisticsCharts({ scope, results }: StatisticsChartsProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { gradeScale } = useCourse();
  const { data: categories, isError, refetch } = useGetCategoryStatisticsQuery(scope);

  const resultCharts = useMemo(
    () => defineResultCharts(t, formatter, results, gradeScale),
    [t, formatter, results, gradeScale],
  );
  const categoryCharts = useMemo(
    () => (categories && !isError ? defineCategoryCharts(t, formatter, categories) : []),
    [t, formatter, categories, isError],
  );

  return (
    <>
      <StatTiles
        stats={[
          { label: t("common.tabs.students"), value: formatter.formatNumber(results.studentCount) },
          {
            label: t("statistics.activities"),
            value: formatter.formatNumber(results.activityCount),
          },
          {
            label: t("common.attendance.title"),
            value: formatter.formatPercent(calculateAttendanceRate(results)),
          },
        ]}
      />
      <View className="-mt-1 flex-row flex-wrap gap-x-4 gap-y-2">
        {[...resultCharts, ...categoryCharts].map((chart) => (
          <ChartSection key={chart.title} chart={chart} />
        ))}
      </View>
      {isError && <ErrorState onRetry={refetch} />}
    </>
  );
}
