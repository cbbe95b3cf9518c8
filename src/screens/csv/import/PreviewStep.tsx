import { skipToken } from "@reduxjs/toolkit/query";
import { useMemo } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { Banner } from "../../../components/feedback/Banner";
import { DetailScreen } from "../../../components/layout/DetailScreen";
import {
  detectTableDateOrder,
  findUnmarkedName,
  type ImportSettings,
} from "../../../services/csv/import/importSettings";
import type { DateOrder } from "../../../services/csv/import/parseDate";
import type { CsvTable } from "../../../services/csv/import/readTable";
import { useGetGroupQuery } from "../../../store/rosterApi";
import { DateOrderQuestion } from "./DateOrderQuestion";
import { NameOrderQuestion } from "./NameOrderQuestion";
import { PreviewRows } from "./PreviewRows";
import { StepHeading } from "./StepHeading";
import { StudentDefaults } from "./StudentDefaults";

export interface ImportOptions extends Pick<
  ImportSettings,
  "nameOrder" | "defaultInstrument" | "defaultLevel" | "groupId"
> {
  chosenDateOrder: DateOrder | null;
}

interface PreviewStepProps {
  table: CsvTable;
  /** The values of `form` override these. */
  baseSettings: ImportSettings;
  form: UseFormReturn<ImportOptions>;
  saveError: string | undefined;
  onImport: (settings: ImportSettings) => void;
}

export function PreviewStep({ table, baseSettings, form, saveError, onImport }: PreviewStepProps) {
  const { t } = useTranslation();
  const { entity, mapping } = baseSettings;
  const [chosenDateOrder, nameOrder, defaultInstrument, defaultLevel, groupId] = useWatch({
    control: form.control,
    name: ["chosenDateOrder", "nameOrder", "defaultInstrument", "defaultLevel", "groupId"],
  });
  const { currentData: group } = useGetGroupQuery(groupId ?? skipToken);
  const detection = useMemo(() => detectTableDateOrder(table, mapping), [table, mapping]);
  const unmarkedName = entity === "students" && findUnmarkedName(table, mapping);
  const dateOrder = detection.dateOrder ?? chosenDateOrder;
  const settings = dateOrder && {
    ...baseSettings,
    dateOrder,
    nameOrder,
    defaultInstrument,
    defaultLevel,
    groupId,
  };

  function startImport() {
    Keyboard.dismiss();
    if (settings) onImport(settings);
  }

  return (
    <DetailScreen
      isNarrow
      title={t(`csv.importTitle.${entity}`)}
      footer={
        <>
          {saveError && <Banner tone="danger" message={`${saveError} ${t("csv.importFailed")}`} />}
          <Button
            label={t("csv.preview.start", { count: table.rows.length })}
            isDisabled={!settings}
            onPress={startImport}
          />
        </>
      }
    >
      <StepHeading stepNumber={2} title={t("csv.preview.title")} detail={group?.name} />
      {detection.dateOrder === null && (
        <DateOrderQuestion
          ambiguousText={detection.ambiguousText}
          value={chosenDateOrder}
          onChange={(value) => form.setValue("chosenDateOrder", value)}
        />
      )}
      {settings && <PreviewRows table={table} settings={settings} />}
      {settings && unmarkedName && (
        <NameOrderQuestion
          fullName={unmarkedName}
          value={nameOrder}
          onChange={(value) => form.setValue("nameOrder", value)}
        />
      )}
      {settings && entity === "students" && <StudentDefaults control={form.control} />}
    </DetailScreen>
  );
}
