import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { useCourse } from "../../../hooks/useCourse";
import { useLanguage } from "../../../hooks/useLanguage";
import { useNotebook } from "../../../hooks/useNotebook";
import { useServices } from "../../../hooks/useServices";
import type { ImportEntity } from "../../../services/csv/import/importFields";
import {
  guessImportSettings,
  type ImportSettings,
} from "../../../services/csv/import/importSettings";
import { type ImportResult, importTable } from "../../../services/csv/import/importTable";
import { describeSaveError } from "../../../translations/describeError";
import { ColumnsStep } from "./ColumnsStep";
import { type ImportOptions, PreviewStep } from "./PreviewStep";
import { ProgressStep } from "./ProgressStep";
import { ResultStep } from "./ResultStep";
import type { PickedFile } from "./usePickedFile";

interface ImportStepsProps {
  file: PickedFile;
  entity: ImportEntity;
  groupId: string | null;
  onChangeFile: () => void;
}

type Step =
  | { name: "columns" }
  | { name: "preview"; saveError?: string }
  | { name: "progress"; processedRowCount: number }
  | { name: "result"; result: ImportResult; settings: ImportSettings };

/** Holds the teacher's choices, so that going back or a failed import loses none of them. */
export function ImportSteps({ file, entity, groupId, onChangeFile }: ImportStepsProps) {
  const { table } = file;
  const notebook = useNotebook();
  const { device } = useServices();
  const courseId = useCourse().id;
  const language = useLanguage();
  const [step, setStep] = useState<Step>({ name: "columns" });
  const [settings, setSettings] = useState(() =>
    guessImportSettings(table, { entity, courseId, language, groupId }),
  );
  const form = useForm<ImportOptions>({ defaultValues: { ...settings, chosenDateOrder: null } });

  usePreventRemove(step.name === "preview" || step.name === "progress", () => {
    if (step.name === "preview") setStep({ name: "columns" });
  });

  async function runImport(finalSettings: ImportSettings) {
    const showProgress = (processedRowCount: number) =>
      setStep({ name: "progress", processedRowCount });
    showProgress(0);
    try {
      const result = await notebook.write((transaction) =>
        importTable(transaction, table, finalSettings, showProgress),
      );
      device.playHaptic(result.importedCount > 0 ? "success" : "warning");
      setStep({ name: "result", result, settings: finalSettings });
    } catch (error) {
      setStep({ name: "preview", saveError: describeSaveError(error) });
    }
  }

  switch (step.name) {
    case "columns":
      return (
        <ColumnsStep
          file={file}
          entity={entity}
          mapping={settings.mapping}
          onChangeMapping={(mapping) => setSettings({ ...settings, mapping })}
          onChangeFile={onChangeFile}
          onContinue={() => setStep({ name: "preview" })}
        />
      );
    case "preview":
      return (
        <PreviewStep
          table={table}
          baseSettings={settings}
          form={form}
          saveError={step.saveError}
          onImport={runImport}
        />
      );
    case "progress":
      return (
        <ProgressStep
          entity={entity}
          processedRowCount={step.processedRowCount}
          rowCount={table.rows.length}
        />
      );
    case "result":
      return <ResultStep table={table} settings={step.settings} result={step.result} />;
  }
}
