import type { SharedBytes, SharedFile, Sharing } from "../../src/interfaces/Sharing";
import { withSafeFileNames } from "../../src/platform/common/fileNames";
import type { FakeFileStore } from "./FakeFileStore";

export class FakeSharing implements Sharing {
  readonly sharedTexts: string[] = [];
  readonly sharedFiles: SharedBytes[] = [];

  constructor(private readonly files: FakeFileStore) {}

  async shareText(text: string) {
    this.sharedTexts.push(text);
    return "shared" as const;
  }

  async shareFiles(files: (SharedFile | SharedBytes)[]) {
    for (const file of withSafeFileNames(files)) {
      const bytes = "bytes" in file ? file.bytes : this.files.getBytes(file.path);
      this.sharedFiles.push({ ...file, bytes });
    }
  }
}
