import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { buildCsvFile, type CsvDocument } from "../../services/csv/writeCsv";

/** Shares one document at a time and reports a failure. `pendingKey` names the one under way. */
export function useShareCsv() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const formatter = useFormatter();
  const [pendingKey, setPendingKey] = useState<string | null>(null);
  // A ref, because a second tap can precede the next render, and Android rejects two share sheets.
  const isSharing = useRef(false);

  async function shareCsv(key: string, buildDocument: () => CsvDocument | Promise<CsvDocument>) {
    if (isSharing.current) return;
    isSharing.current = true;
    setPendingKey(key);
    try {
      await sharing.shareFiles([buildCsvFile(await buildDocument(), formatter)]);
    } catch {
      showToast(t("csv.exportFailed"));
    } finally {
      isSharing.current = false;
      setPendingKey(null);
    }
  }

  return { shareCsv, pendingKey };
}
