import { Mutex } from "async-mutex";
import { difference, isEqual, omit, partition, pick } from "es-toolkit";

import type { Notebook } from "../../database/Notebook";
import {
  expireUnusedServerMedia,
  type MediaLocation,
  selectReferencedMediaIds,
  updateUnusedMedia,
} from "../../database/sync/media";
import { countUnreadableRecords } from "../../database/sync/unreadableRecords";
import type { StoredFile } from "../../interfaces/FileStore";
import type { Account } from "../account/Account";
import { ApiError, hasErrorStatus } from "../api/ApiError";
import { Observable } from "../Observable";
import { classifySyncFailure, type SyncFailure } from "../sync/syncFailure";
import type { SyncSession, SyncStep } from "../sync/SyncStep";
import { getScorePath, listScoreFiles } from "./scoreFiles";
import { downloadScore, type TransferServices, uploadScore } from "./transferScore";

/** Another device may still hold a replaced or unsynced edit that refers to an unused score. */
export const UNUSED_SCORE_RETENTION_MS = 30 * 24 * 60 * 60_000;

export type TransferState =
  | { status: "uploading" | "downloading"; fraction: number }
  /** The server answered 413. The score stays on this device. */
  | { status: "tooLarge" | "quotaExceeded" }
  /** The next sync repeats the upload. */
  | { status: "uploadFailed"; failure: SyncFailure };

/** "notFound": neither this device nor the server has the file, or there is no account. */
export type DownloadResult = "ready" | "offline" | "signedOut" | "notFound" | "failed";

/** Uploads the scores that pieces refer to, downloads them on demand and deletes unused ones. */
export class MediaService implements SyncStep {
  /** By media id. A score without an entry has no transfer in progress, refused or failed. */
  readonly transfers = new Observable<Record<string, TransferState>>({});
  private readonly uploadMutex = new Mutex();
  private readonly downloads = new Map<string, Promise<DownloadResult>>();
  /** The referenced ids at the last complete pass. While they are the same, a pass is skipped. */
  private syncedIds: Set<string> | null = null;
  /** Also covers the scores that became unused after the last pass, which have no expiry yet. */
  private isCleanupRequested = false;

  constructor(
    private readonly notebook: Notebook,
    private readonly account: Account,
    private readonly services: TransferServices,
  ) {}

  /** Starts the uploads without waiting, so that a large score does not delay the records. */
  async run(session: SyncSession): Promise<void> {
    // The next cycle repeats a pass that fails.
    this.uploadMutex.runExclusive(() => this.syncScores(session)).catch(() => undefined);
  }

  async reset(): Promise<void> {
    this.syncedIds = null;
    this.transfers.setValue({});
  }

  waitForUploads(): Promise<void> {
    return this.uploadMutex.waitForUnlock();
  }

  /** After "ready" the score is at `getScorePath(mediaId)`. Progress is in `transfers`. */
  ensureScore(mediaId: string): Promise<DownloadResult> {
    const download =
      this.downloads.get(mediaId) ??
      this.downloadIfMissing(mediaId).finally(() => this.downloads.delete(mediaId));
    this.downloads.set(mediaId, download);
    return download;
  }

  /** The files on this device that no piece or replaced edit refers to. */
  async listUnusedScores(): Promise<StoredFile[]> {
    const scoreFiles = await listScoreFiles(this.services.files);
    const referencedIds = await this.notebook.read(selectReferencedMediaIds);
    return [...scoreFiles].filter(([id]) => !referencedIds.has(id)).map(([, file]) => file);
  }

  /** Deletes the unused scores from this device now, and from the server at the next sync. */
  async deleteUnusedScores(): Promise<void> {
    for (const { path } of await this.listUnusedScores()) await this.services.files.delete(path);
    await this.notebook.write(expireUnusedServerMedia);
    this.isCleanupRequested = true;
    this.syncedIds = null;
  }

  /** Deletes the scores on this device that have been unused for the retention period. */
  async deleteExpiredScores(): Promise<void> {
    const { files } = this.services;
    const storedIds = [...(await listScoreFiles(files)).keys()];
    for (const id of await this.findExpiredIds("device", storedIds, UNUSED_SCORE_RETENTION_MS)) {
      await files.delete(getScorePath(id));
    }
  }

  private async syncScores(session: SyncSession): Promise<void> {
    const referencedIds = await this.notebook.read(selectReferencedMediaIds);
    if (isEqual(referencedIds, this.syncedIds)) return;
    // Assigned first, so that a `reset` during this pass is not overwritten at its end.
    this.syncedIds = referencedIds;
    this.transfers.setValue(pick(this.transfers.getValue(), [...referencedIds]));
    try {
      const serverIds = (await session.api.listMedia()).media.map(({ id }) => id);
      for (const id of serverIds) {
        // An upload whose response was lost has succeeded.
        if (this.hasUploadFailed(id)) this.setTransfer(id, null);
      }
      await this.deleteExpiredUploads(session, serverIds);
      await this.uploadMissingScores(session, difference([...referencedIds], serverIds));
    } catch (error) {
      this.syncedIds = null;
      throw error;
    }
  }

  private async deleteExpiredUploads(session: SyncSession, serverIds: string[]): Promise<void> {
    const retentionMs = this.isCleanupRequested ? 0 : UNUSED_SCORE_RETENTION_MS;
    this.isCleanupRequested = false;
    for (const id of await this.findExpiredIds("server", serverIds, retentionMs)) {
      await session.api.deleteMedia(id);
    }
  }

  /** Earlier failures go last, so that one score that always fails does not block the others. */
  private async uploadMissingScores(session: SyncSession, missingIds: string[]): Promise<void> {
    const scoreFiles = await listScoreFiles(this.services.files);
    const [failedIds, otherIds] = partition(missingIds, (id) => this.hasUploadFailed(id));
    for (const id of [...otherIds, ...failedIds]) {
      if (scoreFiles.has(id)) await this.upload(session, id);
    }
  }

  private findExpiredIds(
    location: MediaLocation,
    storedIds: string[],
    retentionMs: number,
  ): Promise<string[]> {
    return this.notebook.write(async (transaction) => {
      // A record that this app cannot read may be a piece that refers to a score.
      if ((await countUnreadableRecords(transaction)) > 0) return [];
      const referencedIds = await selectReferencedMediaIds(transaction);
      const unusedIds = storedIds.filter((id) => !referencedIds.has(id));
      const expiresAt = Date.now() + retentionMs;
      return updateUnusedMedia(transaction, location, unusedIds, expiresAt);
    });
  }

  private async upload(session: SyncSession, mediaId: string): Promise<void> {
    if (this.transfers.getValue()[mediaId]?.status === "tooLarge") return;
    const onProgress = (fraction: number) =>
      this.setTransfer(mediaId, { status: "uploading", fraction });
    try {
      onProgress(0);
      await uploadScore(this.services, { session, mediaId, onProgress });
      this.setTransfer(mediaId, null);
    } catch (error) {
      const failure = classifySyncFailure(error);
      if (!hasErrorStatus(error, 413)) {
        this.setTransfer(mediaId, { status: "uploadFailed", failure });
        throw error;
      }
      this.setTransfer(mediaId, { status: failure === "quota" ? "quotaExceeded" : "tooLarge" });
    }
  }

  private async downloadIfMissing(mediaId: string): Promise<DownloadResult> {
    if ((await this.services.files.getByteCount(getScorePath(mediaId))) !== null) return "ready";
    const session = this.account.getSession();
    if (!session) return this.account.state.getValue() ? "signedOut" : "notFound";

    const onProgress = (fraction: number) =>
      this.setTransfer(mediaId, { status: "downloading", fraction });
    try {
      onProgress(0);
      await downloadScore(this.services, { session, mediaId, onProgress });
      return "ready";
    } catch (error) {
      if (hasErrorStatus(error, 401)) await this.account.expireSession(session);
      return classifyDownloadFailure(error);
    } finally {
      this.setTransfer(mediaId, null);
    }
  }

  private hasUploadFailed(mediaId: string): boolean {
    return this.transfers.getValue()[mediaId]?.status === "uploadFailed";
  }

  private setTransfer(mediaId: string, state: TransferState | null): void {
    const otherTransfers = omit(this.transfers.getValue(), [mediaId]);
    this.transfers.setValue(state ? { ...otherTransfers, [mediaId]: state } : otherTransfers);
  }
}

function classifyDownloadFailure(error: unknown): DownloadResult {
  if (!(error instanceof ApiError)) return "failed";
  if (error.status === null) return "offline";
  if (error.status === 401) return "signedOut";
  return error.status === 404 ? "notFound" : "failed";
}
