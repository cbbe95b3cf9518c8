import type { StoredFile } from "../../interfaces/FileStore";
import { buildAdditionalData, FORMAT_VERSION } from "./ciphertextFormat";
import { CHUNK_BYTE_COUNT, type EncryptedFile } from "./encryptedFile";

/** Encrypts appended bytes and holds one chunk in memory. Await each call before the next. */
export class EncryptedFileWriter {
  private readonly chunk = new Uint8Array(CHUNK_BYTE_COUNT);
  private bufferedByteCount = 0;
  private chunkIndex = 0;

  private constructor(private readonly file: EncryptedFile) {}

  /** Creates or replaces `file.path`. */
  static async create(file: EncryptedFile): Promise<EncryptedFileWriter> {
    await file.files.write(file.path, Uint8Array.of(...(file.header ?? []), FORMAT_VERSION));
    return new EncryptedFileWriter(file);
  }

  async append(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      // A full chunk waits for more bytes, because it may be the last one.
      if (this.bufferedByteCount === CHUNK_BYTE_COUNT) await this.writeChunk(false);
      const part = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT - this.bufferedByteCount);
      this.chunk.set(part, this.bufferedByteCount);
      this.bufferedByteCount += part.length;
      offset += part.length;
    }
  }

  async appendFile({ path, byteCount }: StoredFile): Promise<void> {
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      await this.append(await this.file.files.read(path, offset, CHUNK_BYTE_COUNT));
    }
  }

  /** Without this call the file fails authentication. */
  close(): Promise<void> {
    return this.writeChunk(true);
  }

  private async writeChunk(isLast: boolean): Promise<void> {
    const { files, cipher, path, fileId } = this.file;
    const additionalData = buildAdditionalData("chunk", fileId, this.chunkIndex++, isLast);
    const plaintext = this.chunk.slice(0, this.bufferedByteCount);
    this.bufferedByteCount = 0;
    await files.append(path, await cipher.encrypt(plaintext, additionalData));
  }
}
