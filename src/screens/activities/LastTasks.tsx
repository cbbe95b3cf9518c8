import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import type { Activity } from "../../models/activity";

interface LastTasksProps {
  lastClass: Activity;
  numberOfLines?: number;
}

export function LastTasks({ lastClass, numberOfLines }: LastTasksProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <View className="gap-px">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" className="shrink">
          {t("activities.lastTasks")}
        </AppText>
        <AppText variant="caption">{formatDate(lastClass.start, "short")}</AppText>
      </View>
      <AppText numberOfLines={numberOfLines}>{lastClass.tasks}</AppText>
    </View>
  );
}
