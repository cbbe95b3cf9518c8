import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DeferredContent } from "../../components/layout/DeferredContent";
import { StatTiles } from "../../components/lists/StatTiles";
import { useCourse } from "../../hooks/useCourse";
import { useFormatter } from "../../hooks/useFormatter";
import { calculateAttendanceRate } from "../../models/results";
import type { ResultStatistics, StatisticsScope } from "../../models/statistics";
import { CategoryCharts } from "./CategoryCharts";
import { defineResultCharts } from "./chartDefinitions";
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
  const resultCharts = defineResultCharts(t, formatter, results, gradeScale);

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
        {resultCharts.map((chart) => (
          <ChartSection key={chart.title} chart={chart} />
        ))}
        <DeferredContent>
          <CategoryCharts scope={scope} />
        </DeferredContent>
      </View>
    </>
  );
}
