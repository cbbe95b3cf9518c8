import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CourseContext } from "../../provider/appContexts";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";

/** Tells the screens of the Archive browser from those of the current course. */
export function ArchiveBanner() {
  const { t } = useTranslation();
  const course = useContext(CourseContext);
  if (!course?.archived) return null;
  return (
    <View className="mx-4 mt-1 flex-row items-center justify-center gap-1.5 rounded-control bg-surface-muted px-3 py-1.5">
      <Icon name="inventory-2" size={16} color="text" />
      <AppText
        variant="caption"
        weight="semibold"
        color="text"
        maxFontSizeMultiplier={1.5}
        className="shrink"
      >
        {t("archive.readOnly", { name: course.name })}
      </AppText>
    </View>
  );
}
