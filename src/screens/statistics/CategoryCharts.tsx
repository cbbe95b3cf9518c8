import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState } from "../../components/states/ErrorState";
import { useFormatter } from "../../hooks/useFormatter";
import type { StatisticsScope } from "../../models/statistics";
import { useGetCategoryStatisticsQuery } from "../../store/statisticsApi";
import { defineCategoryCharts } from "./chartDefinitions";
import { ChartSection } from "./ChartSection";

/** These charts start off screen on a phone, so they render in the background. */
export function CategoryCharts({ scope }: { scope: StatisticsScope }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data, isError, refetch } = useGetCategoryStatisticsQuery(scope);
  const categories = useDeferredValue(data);

  if (isError) {
    return (
      <View className="w-full">
        <ErrorState onRetry={refetch} />
      </View>
    );
  }
  const charts = categories ? defineCategoryCharts(t, formatter, categories) : [];
  return charts.map((chart) => <ChartSection key={chart.title} chart={chart} />);
}
