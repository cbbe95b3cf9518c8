import type { SharedFile } from "./Sharing";

export interface ScoreReader {
  id: string;
  /** The product's name, the same in every language. */
  name: string;
}

export interface ScoreReaders {
  listInstalled(): Promise<ScoreReader[]>;
  /** Opens the share sheet, through which readers import files. It cannot preselect `reader`. */
  openScore(reader: ScoreReader, file: SharedFile): Promise<void>;
}
