import { useTranslation } from "react-i18next";

import { ProgressScreen } from "../../../components/layout/ProgressScreen";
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
    <ProgressScreen
      {...ENTITY_ICONS[entity]}
      title={t("csv.importing")}
      progress={processedRowCount / rowCount}
      caption={t("csv.progress", { doneCount: processedRowCount, rowCount })}
    />
  );
}
