import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { Badge } from "../../components/chips/Badge";

export function NewLevel({ level, previousLevel }: { level: string; previousLevel: string }) {
  const isTextLarge = useIsTextLarge();
  const { t } = useTranslation();
  const isChanged = level !== previousLevel;
  return (
    <View className={isTextLarge ? "max-w-full" : "max-w-[45%]"}>
      <Badge
        tone={isChanged ? "success" : "neutral"}
        label={isChanged ? level || t("students.noLevel") : t("archive.change.sameLevel")}
      />
    </View>
  );
}
