import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ProgressBar } from "../../../components/feedback/ProgressBar";
import { IconTile } from "../../../components/icons/IconTile";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/text/AppText";
import type { ImportEntity } from "../../../services/csv/import/importFields";
import { ENTITY_ICONS } from "../entityIcons";

interface ProgressStepProps {
  entity: ImportEntity;
  processedRowCount: number;
  rowCount: number;
}

export function ProgressStep({ entity, processedRowCount, rowCount }: ProgressStepProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View className="w-full max-w-[340px] grow items-center justify-center gap-4 self-center px-6">
        <IconTile {...ENTITY_ICONS[entity]} size="large" />
        <AppText role="heading" variant="figure" className="text-center">
          {t("csv.importing")}
        </AppText>
        <ProgressBar label={t("csv.importing")} progress={processedRowCount / rowCount} />
        <AppText isTabular color="textMuted">
          {t("csv.progress", { doneCount: processedRowCount, rowCount })}
        </AppText>
      </View>
    </Screen>
  );
}
