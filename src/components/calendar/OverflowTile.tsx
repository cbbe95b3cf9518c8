import { useTranslation } from "react-i18next";
import { Pressable, type ViewStyle } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../text/AppText";

interface OverflowTileProps {
  itemCount: number;
  /** The first items' names, one a line. Only the remaining items are counted. */
  labels?: string[];
  date: string;
  onPress: () => void;
  style?: ViewStyle;
}

/** Stands for the items that have no room in the week grid. */
export function OverflowTile({ itemCount, labels = [], date, onPress, style }: OverflowTileProps) {
  const { t } = useTranslation();
  const dateLabel = useFormatter().formatDate(date, "weekdayLong");
  const remainingCount = itemCount - labels.length;
  const lines = remainingCount > 0 ? [...labels, `+${remainingCount}`] : labels;
  return (
    <Pressable
      role="button"
      aria-label={t("calendar.moreItems", { count: itemCount, date: dateLabel })}
      onPress={onPress}
      style={style}
      className="min-h-6 overflow-hidden rounded-md bg-surface-muted py-1 active:opacity-60"
    >
      {lines.map((line, index) => (
        <AppText
          key={index}
          className="text-center"
          variant="tiny"
          weight="semibold"
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
        >
          {line}
        </AppText>
      ))}
    </Pressable>
  );
}
