import type { FilePath } from "../../interfaces/FileStore";
import type { Services } from "../../interfaces/Services";
import { MAX_SCORE_BYTE_COUNT, type ScoreRefusal, validateScoreFile } from "./validateScoreFile";

const IDLE_TIMEOUT_MS = 15_000;

export type LinkDownloadResult = "ready" | "offline" | "linkFailed" | ScoreRefusal;

interface LinkDownload {
  link: string;
  path: FilePath;
  /** Aborted here too, as soon as the file exceeds the size limit. */
  controller: AbortController;
  /** `fraction` is undefined when the site sends no length. */
  onProgress: (fraction: number | undefined) => void;
}

/** Downloads `link` to `path` unless it is already there. */
export async function downloadLinkedScore(
  services: Pick<Services, "files" | "fileTransfer" | "connectivity">,
  { link, path, controller, onProgress }: LinkDownload,
): Promise<LinkDownloadResult> {
  const { files, fileTransfer, connectivity } = services;
  if ((await files.getByteCount(path)) !== null) return "ready";

  let isTooLarge = false;
  function handleProgress(byteCount: number, totalByteCount: number | null) {
    isTooLarge ||= Math.max(byteCount, totalByteCount ?? 0) > MAX_SCORE_BYTE_COUNT;
    if (isTooLarge) controller.abort();
    else onProgress(totalByteCount ? byteCount / totalByteCount : undefined);
  }

  try {
    onProgress(undefined);
    await fileTransfer.download({
      url: link,
      path,
      idleTimeoutMs: IDLE_TIMEOUT_MS,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch {
    if (isTooLarge) return "tooLarge";
    return connectivity.isOnline() ? "linkFailed" : "offline";
  }

  // Only a 2xx response writes the file.
  const byteCount = await files.getByteCount(path);
  if (byteCount === null) return "linkFailed";
  return (await validateScoreFile(files, { path, byteCount })) ?? "ready";
}
