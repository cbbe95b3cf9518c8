import type { PickDocument } from "../../src/interfaces/DocumentPicker";
import type { FileStore } from "../../src/interfaces/FileStore";
import { createTemporaryPath } from "../../src/platform/common/fileNames";

/** Each pick takes the next queued file. With none queued, the user cancels. */
export class FakeDocumentPicker {
  private readonly queue: { fileName: string; bytes: Uint8Array }[] = [];

  constructor(private readonly files: FileStore) {}

  enqueueFile(fileName: string, content: Uint8Array | string) {
    const bytes = typeof content === "string" ? Buffer.from(content) : content;
    this.queue.push({ fileName, bytes });
  }

  pickDocument: PickDocument = async () => {
    const file = this.queue.shift();
    if (!file) return null;
    const path = createTemporaryPath();
    await this.files.write(path, file.bytes);
    return { path, fileName: file.fileName, byteCount: file.bytes.length };
  };
}
