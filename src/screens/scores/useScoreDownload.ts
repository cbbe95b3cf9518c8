import { useEffect, useState } from "react";

import { useServices } from "../../hooks/useServices";
import { useScoreTransfers, useSyncServices } from "../../hooks/useSync";
import type { DownloadResult } from "../../services/media/MediaService";
import {
  downloadLinkedScore,
  type LinkDownloadResult,
} from "../../services/scores/downloadLinkedScore";
import type { ScoreSource } from "../../services/scores/scoreSource";

export type ScoreDownloadResult = DownloadResult | LinkDownloadResult;

type ScoreDownload =
  | { status: "checking" | ScoreDownloadResult }
  /** `fraction` is undefined while the total is unknown. */
  | { status: "downloading"; fraction: number | undefined };

/** Makes the file available at `source.path`. Remount the component to try again. */
export function useScoreDownload({ id, path, link }: ScoreSource): ScoreDownload {
  const services = useServices();
  const { media } = useSyncServices();
  const transfer = useScoreTransfers()[id];
  const [download, setDownload] = useState<ScoreDownload>({ status: "checking" });

  useEffect(() => {
    const controller = new AbortController();
    let isCurrent = true;
    const onProgress = (fraction?: number) => setDownload({ status: "downloading", fraction });
    // An attachment continues to download after the viewer closes; a link does not.
    const result = link
      ? downloadLinkedScore(services, { link, path, controller, onProgress })
      : media.ensureScore(id);
    void result
      .catch(() => "failed" as const)
      .then((status) => isCurrent && setDownload({ status }));
    return () => {
      isCurrent = false;
      controller.abort();
    };
  }, [services, media, id, path, link]);

  return download.status === "checking" && transfer?.status === "downloading"
    ? { status: "downloading", fraction: transfer.fraction }
    : download;
}
