import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { SectionedCardList } from "../../../components/lists/SectionedCardList";
import type { SkippedRow } from "../../../services/csv/import/createRowConverter";
import { buildSkippedRowsDocument } from "../../../services/csv/import/importMessages";
import type { ImportSettings } from "../../../services/csv/import/importSettings";
import type { ImportResult } from "../../../services/csv/import/importTable";
import type { CsvTable } from "../../../services/csv/import/readTable";
import { useShareCsv } from "../useShareCsv";
import { ResultSummary } from "./ResultSummary";
import { SkippedRowItem } from "./SkippedRowItem";

interface ResultStepProps {
  table: CsvTable;
  settings: ImportSettings;
  result: ImportResult;
}

const getRowKey = (row: SkippedRow) => String(row.rowNumber);

export function ResultStep({ table, settings, result }: ResultStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareCsv } = useShareCsv();
  const { skippedRows } = result;
  const hasSkippedRows = skippedRows.length > 0;
  const sections = useMemo(
    () => [{ key: "skipped", title: t("csv.result.skippedRows"), items: skippedRows }],
    [skippedRows, t],
  );
  const summary = <ResultSummary entity={settings.entity} result={result} />;

  function shareSkippedRows() {
    return shareCsv("skipped", () =>
      buildSkippedRowsDocument(table.headers, skippedRows, settings.groupId !== null),
    );
  }

  return (
    <DetailScreen
      isScrollable={!hasSkippedRows}
      title={t(`csv.importTitle.${settings.entity}`)}
      footer={
        <>
          <Button label={t("common.done")} onPress={navigation.goBack} />
          {hasSkippedRows && (
            <Button variant="text" label={t("csv.result.share")} onPress={shareSkippedRows} />
          )}
        </>
      }
    >
      {hasSkippedRows ? (
        <View className="w-full max-w-form flex-1 self-center">
          <SectionedCardList
            header={summary}
            sections={sections}
            getItemKey={getRowKey}
            renderItem={(row) => <SkippedRowItem row={row} settings={settings} />}
          />
        </View>
      ) : (
        <View className="grow justify-center">{summary}</View>
      )}
    </DetailScreen>
  );
}
