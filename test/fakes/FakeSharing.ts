import type { SharedFile, Sharing } from "../../src/interfaces/Sharing";
import { withSafeFileNames } from "../../src/platform/common/fileNames";
import type { FakeFileStore } from "./FakeFileStore";

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: (SharedFile & { bytes: Uint8Array })[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async shareText(text: string) {
    this.sharedTexts.push(text);
    return "shared" as const;
  }

  async shareFiles(files: SharedFile[]) {
    for (const file of withSafeFileNames(files)) {
      this.sharedFiles.push({ ...file, bytes: this.files.getBytes(file.path) });
    }
  }
}
