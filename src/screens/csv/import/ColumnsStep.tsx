import { range } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/buttons/Button";
import { TextButton } from "../../../components/buttons/TextButton";
import { Banner } from "../../../components/feedback/Banner";
import { IconTile } from "../../../components/icons/IconTile";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { SelectSheet } from "../../../components/sheets/SelectSheet";
import {
  type ColumnMapping,
  type ColumnTarget,
  getTargetLabel,
  hasRequiredColumn,
  type ImportEntity,
  listColumnTargets,
  remapColumn,
} from "../../../services/csv/import/importFields";
import { listSampleCells } from "../../../services/csv/import/importSettings";
import { ColumnRow } from "./ColumnRow";
import { StepHeading } from "./StepHeading";
import type { PickedFile } from "./usePickedFile";

interface ColumnsStepProps {
  file: PickedFile;
  entity: ImportEntity;
  mapping: ColumnMapping;
  onChangeMapping: (mapping: ColumnMapping) => void;
  onChangeFile: () => void;
  onContinue: () => void;
}

export function ColumnsStep({
  file: { fileName, table },
  entity,
  mapping,
  onChangeMapping,
  onChangeFile,
  onContinue,
}: ColumnsStepProps) {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const canContinue = hasRequiredColumn(mapping);
  const getHeader = (index: number) =>
    table.headers[index] || t("csv.columns.unnamed", { number: index + 1 });
  const columns = range(table.headers.length)
    .map((index) => ({ index, sampleCells: listSampleCells(table, index) }))
    .filter(({ index, sampleCells }) => table.headers[index] || sampleCells.length > 0);

  return (
    <DetailScreen
      isNarrow
      title={t(`csv.importTitle.${entity}`)}
      footer={
        <>
          {!canContinue && <Banner message={t(`csv.columns.required.${entity}`)} />}
          <Button label={t("common.continue")} isDisabled={!canContinue} onPress={onContinue} />
        </>
      }
    >
      <StepHeading stepNumber={1} title={t("csv.columns.title")} />
      <CardList>
        <ListRow
          leading={<IconTile icon="table-chart" tone="success" />}
          title={fileName}
          subtitle={t("csv.rowCount", { count: table.rows.length })}
          actions={
            <TextButton
              size="small"
              label={t("csv.changeFile")}
              aria-label={`${t("csv.changeFile")}: ${fileName}`}
              onPress={onChangeFile}
            />
          }
        />
      </CardList>
      <Section
        title={t("csv.columns.section")}
        caption={t("csv.columns.usedCount", {
          usedCount: mapping.filter(Boolean).length,
          columnCount: columns.length,
        })}
        footnote={t("csv.columns.hint")}
      >
        <CardList>
          {columns.map(({ index, sampleCells }) => (
            <ColumnRow
              key={index}
              header={getHeader(index)}
              sampleCells={sampleCells}
              target={mapping[index] ?? null}
              onPress={() => setEditedIndex(index)}
            />
          ))}
        </CardList>
      </Section>
      {editedIndex !== null && (
        <SelectSheet<ColumnTarget | null>
          title={getHeader(editedIndex)}
          options={[
            { value: null, label: t("csv.columns.omitted") },
            ...listColumnTargets(entity, mapping).map((value) => ({
              value,
              label: getTargetLabel(value, t),
            })),
          ]}
          value={mapping[editedIndex] ?? null}
          onSelect={(target) => onChangeMapping(remapColumn(mapping, editedIndex, target))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </DetailScreen>
  );
}
