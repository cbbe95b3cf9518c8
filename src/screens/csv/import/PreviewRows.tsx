import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { CardList } from "../../../components/lists/CardList";
import { Section } from "../../../components/lists/Section";
import { QueryContent } from "../../../components/states/QueryContent";
import {
  createRowConverter,
  indexExistingRecords,
  isSkippedRow,
} from "../../../services/csv/import/createRowConverter";
import type { ImportSettings } from "../../../services/csv/import/importSettings";
import type { CsvTable } from "../../../services/csv/import/readTable";
import { useGetExistingRecordsQuery } from "../../../store/csvApi";
import { ConvertedRowItem } from "./ConvertedRowItem";
import { SkippedRowItem } from "./SkippedRowItem";

const PREVIEW_ROW_COUNT = 5;

export function PreviewRows({ table, settings }: { table: CsvTable; settings: ImportSettings }) {
  const { t } = useTranslation();
  const { entity, courseId } = settings;
  const query = useGetExistingRecordsQuery({ entity, courseId });
  const existingIndex = useMemo(() => query.data && indexExistingRecords(query.data), [query.data]);
  const rows = table.rows.slice(0, PREVIEW_ROW_COUNT);

  return (
    <Section
      title={t("csv.preview.firstRows")}
      caption={t("csv.progress", { doneCount: rows.length, rowCount: table.rows.length })}
    >
      <QueryContent query={{ ...query, data: existingIndex }}>
        {(index) => (
          <CardList>
            {rows
              .map(createRowConverter(table.headers, settings, index))
              .map((row) =>
                isSkippedRow(row) ? (
                  <SkippedRowItem key={row.rowNumber} row={row} settings={settings} />
                ) : (
                  <ConvertedRowItem key={row.rowNumber} row={row} />
                ),
              )}
          </CardList>
        )}
      </QueryContent>
    </Section>
  );
}
