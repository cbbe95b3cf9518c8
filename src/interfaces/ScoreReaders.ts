import type { SharedFile } from "./Sharing";

export interface ScoreReader {
  id: string;
  /** The product's name, the same in every language. */
  name: string;
}

export interface ScoreReaders {
  listInstalled(): Promise<ScoreReader[]>;
  /** iPadOS cannot preselect an app, so there this opens the share sheet. */
  openScore(reader: ScoreReader, file: SharedFile): Promise<void>;
}
