import { useTranslation } from "react-i18next";

import { StatusHeading } from "../../../components/layout/StatusHeading";
import type { ImportEntity } from "../../../services/csv/import/importFields";
import type { ImportResult } from "../../../services/csv/import/importTable";

export function ResultSummary({ entity, result }: { entity: ImportEntity; result: ImportResult }) {
  const { t } = useTranslation();
  const { importedCount, skippedRows } = result;
  const hasImported = importedCount > 0;

  return (
    <StatusHeading
      icon={hasImported ? "check" : "info-outline"}
      tone={hasImported ? "success" : "warning"}
      title={
        hasImported
          ? t(`csv.result.imported.${entity}`, { count: importedCount })
          : t("csv.result.nothingImported")
      }
      message={
        skippedRows.length > 0
          ? t("csv.result.skippedCount", { count: skippedRows.length })
          : t("csv.result.nothingSkipped")
      }
    />
  );
}
