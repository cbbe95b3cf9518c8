import { useTranslation } from "react-i18next";
import { Pressable, type ViewStyle } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../text/AppText";

interface OverflowTileProps {
  itemCount: number;
  date: string;
  onPress: () => void;
  style?: ViewStyle;
}

/** Stands for the items that have no room in the week grid. */
export function OverflowTile({ itemCount, date, onPress, style }: OverflowTileProps) {
  const { t } = useTranslation();
  const dateLabel = useFormatter().formatDate(date, "weekdayLong");
  return (
    <Pressable
      role="button"
      aria-label={t("calendar.moreItems", { count: itemCount, date: dateLabel })}
      onPress={onPress}
      style={style}
      className="min-h-6 items-center rounded-md bg-surface-muted py-1 active:opacity-60"
    >
      <AppText
        variant="tiny"
        weight="semibold"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
      >
        +{itemCount}
      </AppText>
    </Pressable>
  );
}
