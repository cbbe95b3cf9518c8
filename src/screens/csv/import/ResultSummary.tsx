import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconTile } from "../../../components/icons/IconTile";
import { AppText } from "../../../components/text/AppText";
import type { ImportEntity } from "../../../services/csv/import/importFields";
import type { ImportResult } from "../../../services/csv/import/importTable";

export function ResultSummary({ entity, result }: { entity: ImportEntity; result: ImportResult }) {
  const { t } = useTranslation();
  const { importedCount, skippedRows } = result;
  const hasImported = importedCount > 0;

  return (
    <View className="items-center px-4 py-5">
      <IconTile
        icon={hasImported ? "check" : "info-outline"}
        tone={hasImported ? "success" : "warning"}
        size="large"
      />
      <AppText role="heading" aria-live="polite" variant="figure" className="mt-4 text-center">
        {hasImported
          ? t(`csv.result.imported.${entity}`, { count: importedCount })
          : t("csv.result.nothingImported")}
      </AppText>
      <AppText color="textMuted" className="mt-1.5 text-center">
        {skippedRows.length > 0
          ? t("csv.result.skippedCount", { count: skippedRows.length })
          : t("csv.result.nothingSkipped")}
      </AppText>
    </View>
  );
}
