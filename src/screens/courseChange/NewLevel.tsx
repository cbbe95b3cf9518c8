import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/chips/Badge";

export function NewLevel({ level, previousLevel }: { level: string; previousLevel: string }) {
  const { t } = useTranslation();
  const isChanged = level !== previousLevel;
  return (
    <View className="max-w-[45%]">
      <Badge
        tone={isChanged ? "success" : "neutral"}
        label={isChanged ? level || t("students.noLevel") : t("archive.change.sameLevel")}
      />
    </View>
  );
}
