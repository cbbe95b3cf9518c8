import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/icons/Icon";
import { ListRow } from "../../../components/lists/ListRow";
import { useFormatter } from "../../../hooks/useFormatter";
import { getFullName } from "../../../models/studentName";
import { formatSchedule } from "../../../services/csv/export/exportColumns";
import type { ConvertedRow } from "../../../services/csv/import/createRowConverter";
import type { Formatter } from "../../../translations/formatter";
import { joinDetails } from "../../../translations/joinDetails";
import { RowNumber } from "./RowNumber";

function describeRecord({ type, record }: ConvertedRow, formatter: Formatter, t: TFunction) {
  switch (type) {
    case "student":
      return {
        title: getFullName(record),
        subtitle: joinDetails(
          record.birthDate && formatter.formatDate(record.birthDate),
          record.instrument,
          record.level,
          formatSchedule(record.classSlots, formatter),
          record.phone,
          record.email,
          ...record.guardians.map(({ name, phone }) => `${name} ${phone}`.trim()),
        ),
      };
    case "piece":
      return {
        title: record.title,
        subtitle: joinDetails(
          record.composer,
          record.style,
          record.genre,
          record.instrument,
          record.ensemble,
          record.level,
          record.difficulty !== null && `${t("csv.fields.difficulty")} ${record.difficulty}`,
          ...record.links,
        ),
      };
    case "contact":
      return {
        title: record.name,
        subtitle: joinDetails(
          t(`contacts.roles.${record.role}`),
          record.phone,
          record.email,
          record.studentIds.length > 0 &&
            t("common.studentCount", { count: record.studentIds.length }),
        ),
      };
  }
}

export function ConvertedRowItem({ row }: { row: ConvertedRow }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <ListRow
      {...describeRecord(row, formatter, t)}
      leading={<RowNumber rowNumber={row.rowNumber} tone="neutral" />}
      trailing={<Icon name="check" color="success" />}
    />
  );
}
