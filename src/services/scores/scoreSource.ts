import type { FilePath } from "../../interfaces/FileStore";
import { deriveId } from "../../models/ids";
import type { Piece } from "../../models/piece";
import { getScorePath } from "../media/scoreFiles";

/** A piece's attached PDF, or one of its PDF links. */
export interface ScoreSource {
  /** The media id of an attachment; derived from `link` otherwise. */
  id: string;
  /** Where the file is once it has been downloaded. */
  path: FilePath;
  link: string | null;
}

/** Null when the piece has no attachment, or `link` is not one of its own. */
export function findScoreSource({ pdfRef, links }: Piece, link?: string): ScoreSource | null {
  if (link === undefined) {
    return pdfRef === null ? null : { id: pdfRef, path: getScorePath(pdfRef), link: null };
  }
  const id = deriveId("score link", link);
  return links.includes(link) ? { id, path: `temporary/${id}.pdf`, link } : null;
}
