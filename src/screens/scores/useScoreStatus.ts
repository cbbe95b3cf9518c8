import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import type { TransferState } from "../../services/media/MediaService";
import type { ScoreSource } from "../../services/scores/scoreSource";
import { useAsyncValue } from "./useAsyncValue";

/** "2.4 MB on this device", "Not downloaded yet" or the progress of `transfer`. */
export function useScoreStatus({ path }: ScoreSource, transfer: TransferState | undefined) {
  const { t } = useTranslation();
  const { formatFileSize, formatPercent } = useFormatter();
  const { files } = useServices();
  const isDownloading = transfer?.status === "downloading";
  const byteCount = useAsyncValue(
    useCallback(
      async () => (isDownloading ? undefined : files.getByteCount(path)),
      [files, path, isDownloading],
    ),
  );

  if (transfer && "fraction" in transfer) {
    return t(`scores.${transfer.status}`, { percent: formatPercent(transfer.fraction) });
  }
  if (byteCount === undefined) return undefined;
  return byteCount === null
    ? t("scores.notDownloaded")
    : t("scores.onDevice", { size: formatFileSize(byteCount) });
}
