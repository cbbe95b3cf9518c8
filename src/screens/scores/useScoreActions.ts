import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import type { SheetAction } from "../../hooks/useActionSheet";
import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";
import type { SharedFile } from "../../interfaces/Sharing";
import type { Piece } from "../../models/piece";
import { getPieceLabel } from "../../models/pieceSummary";
import type { ScoreSource } from "../../services/scores/scoreSource";
import { useAsyncValue } from "./useAsyncValue";

/**
 * "Open in …" for each installed score reader, and "Share PDF". An attachment is downloaded first
 * if necessary; a link must already have been.
 */
export function useScoreActions(piece: Piece, source: ScoreSource) {
  const { t } = useTranslation();
  const { scoreReaders, sharing } = useServices();
  const { media } = useSyncServices();
  const readers = useAsyncValue(
    useCallback(async () => scoreReaders?.listInstalled(), [scoreReaders]),
  );

  // A second tap during the download would open a second share sheet, which Android rejects.
  const isExporting = useRef(false);

  async function exportScore(send: (file: SharedFile) => Promise<void> | undefined) {
    if (isExporting.current) return;
    isExporting.current = true;
    try {
      const result = source.link ? "ready" : await media.ensureScore(source.id);
      if (result !== "ready") return showToast(t(`scores.problems.${result}.title`));
      const fileName = `${getPieceLabel(piece)}.pdf`;
      await send({ path: source.path, fileName, mimeType: "application/pdf" });
    } catch {
      showToast(t("scores.shareFailed"));
    } finally {
      isExporting.current = false;
    }
  }

  const readerActions = (readers ?? []).map((reader): SheetAction => ({
    label: t("scores.openIn", { name: reader.name }),
    icon: "open-in-new",
    onPress: () => void exportScore((file) => scoreReaders?.openScore(reader, file)),
  }));
  const shareAction: SheetAction = {
    label: t("scores.share"),
    icon: "ios-share",
    onPress: () => void exportScore((file) => sharing.shareFiles([file])),
  };
  return { readerActions, shareAction };
}
