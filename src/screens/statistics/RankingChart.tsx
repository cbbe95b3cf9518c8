import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { TextButton } from "../../components/buttons/TextButton";
import { BarChart } from "../../components/charts/BarChart";
import { BarRow } from "../../components/charts/BarRow";
import { type ChartProps, getMaxValue } from "../../components/charts/chartData";
import { SectionedCardList } from "../../components/lists/SectionedCardList";
import { Sheet } from "../../components/sheets/Sheet";

const MAX_VISIBLE_BAR_COUNT = 6;

/** Shows the first bars of `data`, and all of them in a sheet. */
export function RankingChart({ title, data, tone }: ChartProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const maxValue = getMaxValue(data);
  const showAllLabel = t("statistics.showAll", { total: data.length });

  return (
    <>
      <BarChart title={title} data={data.slice(0, MAX_VISIBLE_BAR_COUNT)} tone={tone} />
      {data.length > MAX_VISIBLE_BAR_COUNT && (
        <View className="-mb-2.5 items-start">
          <TextButton
            size="small"
            label={showAllLabel}
            aria-label={`${showAllLabel}: ${title}`}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && (
        <Sheet hasList title={title} onClose={() => setIsSheetOpen(false)}>
          <SectionedCardList
            tabIndex={0}
            sections={[{ key: title, items: data }]}
            getItemKey={({ label }) => label}
            renderItem={(datum) => (
              <View className="px-3.5 py-1">
                <BarRow datum={datum} maxValue={maxValue} tone={tone} />
              </View>
            )}
          />
        </Sheet>
      )}
    </>
  );
}
