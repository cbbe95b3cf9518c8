import { uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Badge } from "../../../components/chips/Badge";
import { Icon } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";
import { type ColumnTarget, getTargetLabel } from "../../../services/csv/import/importFields";
import { joinDetails } from "../../../translations/joinDetails";

const SHOWN_SAMPLE_COUNT = 3;

interface ColumnRowProps {
  header: string;
  sampleCells: string[];
  target: ColumnTarget | null;
  onPress: () => void;
}

/** A column of the file, its first values, and the field that it fills. */
export function ColumnRow({ header, sampleCells, target, onPress }: ColumnRowProps) {
  const { t } = useTranslation();
  const targetLabel = target ? getTargetLabel(target, t) : t("csv.columns.omitted");
  const samples = joinDetails(...uniq(sampleCells).slice(0, SHOWN_SAMPLE_COUNT));

  return (
    <Pressable
      role="button"
      aria-label={`${header}, ${targetLabel}`}
      accessibilityHint={samples}
      onPress={() => onPress()}
      className="min-h-[53px] flex-row items-center gap-2 px-3.5 py-2.5 active:bg-surface-muted web:-outline-offset-2"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <AppText variant="rowTitle" color={target ? "text" : "textMuted"} className="shrink">
            {header}
          </AppText>
          <Badge label={targetLabel} tone={target ? "success" : "neutral"} />
        </View>
        <AppText variant="caption" numberOfLines={1}>
          {samples.replace(/\s+/g, " ") || t("csv.columns.empty")}
        </AppText>
      </View>
      <Icon name="expand-more" />
    </Pressable>
  );
}
