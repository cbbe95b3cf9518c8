import type { PickedDocument } from "../../interfaces/DocumentPicker";
import type { FileStore } from "../../interfaces/FileStore";
import type { Services } from "../../interfaces/Services";
import { createId } from "../../models/ids";
import { getScorePath } from "../media/scoreFiles";
import { type ScoreRefusal, validateScoreFile } from "./validateScoreFile";

/** A file in the temporary directory, so that a discarded form leaves no score behind. */
export interface PickedScore extends PickedDocument {
  /** The piece's future `pdfRef`. */
  mediaId: string;
  refusal: ScoreRefusal | null;
}

/** Resolves to null when the picker is cancelled. */
export async function pickScore({
  pickDocument,
  files,
}: Pick<Services, "pickDocument" | "files">): Promise<PickedScore | null> {
  const file = await pickDocument("pdf");
  return file && { ...file, mediaId: createId(), refusal: await validateScoreFile(files, file) };
}

/** Idempotent, since a form can be submitted again after a failed save. */
export async function storeScore(files: FileStore, { path, mediaId }: PickedScore): Promise<void> {
  const destination = getScorePath(mediaId);
  if ((await files.getByteCount(destination)) === null) await files.move(path, destination);
}
