import { ListRow } from "../../../components/lists/ListRow";
import type { SkippedRow } from "../../../services/csv/import/createRowConverter";
import { describeSkippedRow } from "../../../services/csv/import/importMessages";
import type { ImportSettings } from "../../../services/csv/import/importSettings";
import { joinDetails } from "../../../translations/joinDetails";
import { RowNumber } from "./RowNumber";

const MAX_SUMMARY_LENGTH = 120;

export function SkippedRowItem({ row, settings }: { row: SkippedRow; settings: ImportSettings }) {
  const mappedCells = row.cells.filter((_, columnIndex) => settings.mapping[columnIndex]);
  const summary = joinDetails(...mappedCells) || joinDetails(...row.cells);
  return (
    <ListRow
      leading={<RowNumber rowNumber={row.rowNumber} tone="warning" />}
      title={describeSkippedRow(row, settings.groupId !== null)}
      titleColor="warning"
      subtitle={summary.slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, " ")}
    />
  );
}
