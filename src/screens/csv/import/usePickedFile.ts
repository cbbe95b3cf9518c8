import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { useServices } from "../../../hooks/useServices";
import type { PickedDocument } from "../../../interfaces/DocumentPicker";
import { RefusedFileError } from "../../../services/csv/import/importErrors";
import type { ImportEntity } from "../../../services/csv/import/importFields";
import { type CsvTable, readPickedTable } from "../../../services/csv/import/readTable";

export interface PickedFile extends PickedDocument {
  table: CsvTable;
}

/** `file` and `refusal` are both set when the file's header was not recognized. */
export function usePickedFile(entity: ImportEntity) {
  const { t } = useTranslation();
  const { pickDocument, files } = useServices();
  const [file, setFile] = useState<PickedFile | null>(null);
  const [refusal, setRefusal] = useState<RefusedFileError | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function pickFile() {
    try {
      const pickedDocument = await pickDocument("any");
      if (!pickedDocument) return;
      setIsReading(true);
      const table = await readPickedTable(files, pickedDocument, entity);
      setFile({ ...pickedDocument, table });
      setRefusal(table.isHeaderRecognized ? null : new RefusedFileError("noHeader"));
    } catch (error) {
      if (!(error instanceof RefusedFileError)) return showToast(t("csv.readFailed"));
      setFile(null);
      setRefusal(error);
    } finally {
      setIsReading(false);
    }
  }

  return { file, refusal, isReading, pickFile, acceptHeader: () => setRefusal(null) };
}
