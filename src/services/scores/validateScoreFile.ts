import type { FileStore, StoredFile } from "../../interfaces/FileStore";

export const MAX_SCORE_BYTE_COUNT = 50 * 1024 * 1024;

const PDF_SIGNATURE = "%PDF-";
// PDF readers accept the signature anywhere in the first kilobyte.
const HEADER_BYTE_COUNT = 1024;

export type ScoreRefusal = "tooLarge" | "notPdf";

/** Returns null for an acceptable file and deletes any other. Reads only the file's header. */
export async function validateScoreFile(
  files: FileStore,
  file: StoredFile,
): Promise<ScoreRefusal | null> {
  const refusal = await findRefusal(files, file);
  if (refusal) await files.delete(file.path);
  return refusal;
}

async function findRefusal(files: FileStore, { path, byteCount }: StoredFile) {
  if (byteCount > MAX_SCORE_BYTE_COUNT) return "tooLarge";
  const header = await files.read(path, 0, HEADER_BYTE_COUNT);
  return new TextDecoder().decode(header).includes(PDF_SIGNATURE) ? null : "notPdf";
}
