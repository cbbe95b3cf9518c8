import type { FilePath, FileStore, StoredFile } from "../../interfaces/FileStore";

export function getScorePath(mediaId: string): FilePath {
  return `scores/${mediaId}`;
}

/** The scores on this device, by media id. */
export async function listScoreFiles(files: FileStore): Promise<Map<string, StoredFile>> {
  const storedFiles = await files.list("scores");
  return new Map(storedFiles.map((file) => [file.path.slice(getScorePath("").length), file]));
}
