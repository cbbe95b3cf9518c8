import type { ScoreReader, ScoreReaders } from "../../src/interfaces/ScoreReaders";
import type { SharedFile } from "../../src/interfaces/Sharing";

export class FakeScoreReaders implements ScoreReaders {
  isReaderInstalled = true;
  readonly openedFiles: SharedFile[] = [];

  async listInstalled() {
    return this.isReaderInstalled ? [{ id: "forscore", name: "forScore" }] : [];
  }

  async openScore(_reader: ScoreReader, file: SharedFile) {
    this.openedFiles.push(file);
  }
}
