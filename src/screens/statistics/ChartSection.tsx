import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ChartProps } from "../../components/charts/chartData";
import { DonutChart } from "../../components/charts/DonutChart";
import { SeriesChart } from "../../components/charts/SeriesChart";
import { Icon } from "../../components/icons/Icon";
import { Card } from "../../components/lists/Card";
import { SectionHeader } from "../../components/lists/SectionHeader";
import { AppText } from "../../components/text/AppText";
import { useWindowLayout } from "../../hooks/useWindowLayout";
import type { ChartDefinition } from "./chartDefinitions";
import { RankingChart } from "./RankingChart";

const CHART_RENDERERS = {
  columns: (props: ChartProps) => <SeriesChart plot="ColumnPlot" {...props} />,
  line: (props: ChartProps) => <SeriesChart plot="LinePlot" {...props} />,
  ranking: (props: ChartProps) => <RankingChart {...props} />,
  donut: (props: ChartProps) => <DonutChart {...props} />,
};

export const ChartSection = memo(function ChartSection({ chart }: { chart: ChartDefinition }) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const { kind, caption, ...chartProps } = chart;
  const hasData = chart.data.length > 0;

  return (
    <View className={isWide ? "grow basis-[45%]" : "w-full"}>
      <SectionHeader title={chart.title} caption={hasData ? caption : undefined} />
      <Card className="grow justify-center">
        {hasData ? (
          CHART_RENDERERS[kind](chartProps)
        ) : (
          <View className="flex-row items-center justify-center gap-2 py-3">
            <Icon name="bar-chart" />
            <AppText color="textMuted" className="shrink">
              {t("statistics.notEnoughData")}
            </AppText>
          </View>
        )}
      </Card>
    </View>
  );
});
