import { concatBytes } from "@noble/hashes/utils.js";

import { NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from "../../interfaces/Cipher";
import { assertFormatVersion, buildAdditionalData, DecryptionError } from "./ciphertextFormat";
import { CHUNK_BYTE_COUNT, type EncryptedFile } from "./encryptedFile";

const ENCRYPTED_CHUNK_BYTE_COUNT = NONCE_BYTE_COUNT + CHUNK_BYTE_COUNT + TAG_BYTE_COUNT;

/**
 * Reads the plaintext in order and holds one chunk in memory. A read rejects with `DecryptionError`
 * for a wrong key, for a changed, reordered or truncated chunk, and past the end of the file.
 */
export class EncryptedFileReader {
  /** The number of plaintext bytes that were read. */
  offset = 0;
  private unreadBytes: Uint8Array = new Uint8Array();
  private chunkIndex = 0;

  private constructor(
    private readonly file: EncryptedFile,
    private readonly firstChunkOffset: number,
    private readonly chunkCount: number,
  ) {}

  static async open(file: EncryptedFile): Promise<EncryptedFileReader> {
    const { files, path } = file;
    const versionOffset = file.header?.length ?? 0;
    const [formatVersion] = await files.read(path, versionOffset, 1);
    assertFormatVersion(formatVersion);
    const firstChunkOffset = versionOffset + 1;
    const byteCount = ((await files.getByteCount(path)) ?? 0) - firstChunkOffset;
    // At least one, so that truncation to zero chunks is detected too.
    const chunkCount = Math.max(1, Math.ceil(byteCount / ENCRYPTED_CHUNK_BYTE_COUNT));
    const reader = new EncryptedFileReader(file, firstChunkOffset, chunkCount);
    await reader.decryptNextChunk();
    return reader;
  }

  /** True once every byte has been authenticated and read. */
  get isAtEnd(): boolean {
    return this.chunkIndex === this.chunkCount && this.unreadBytes.length === 0;
  }

  /** The decrypted share of the file, from 0 to 1. */
  get progress(): number {
    return this.chunkIndex / this.chunkCount;
  }

  /** Returns up to `maxByteCount` bytes of one chunk. */
  async readPart(maxByteCount = CHUNK_BYTE_COUNT): Promise<Uint8Array> {
    if (this.unreadBytes.length === 0) await this.decryptNextChunk();
    const part = this.unreadBytes.slice(0, maxByteCount);
    this.unreadBytes = this.unreadBytes.subarray(part.length);
    this.offset += part.length;
    return part;
  }

  async read(byteCount: number): Promise<Uint8Array> {
    const endOffset = this.offset + byteCount;
    const parts: Uint8Array[] = [];
    while (this.offset < endOffset) parts.push(await this.readPart(endOffset - this.offset));
    return concatBytes(...parts);
  }

  private async decryptNextChunk(): Promise<void> {
    const { files, cipher, path, fileId } = this.file;
    const index = this.chunkIndex++;
    const chunkOffset = this.firstChunkOffset + index * ENCRYPTED_CHUNK_BYTE_COUNT;
    const chunk = await files.read(path, chunkOffset, ENCRYPTED_CHUNK_BYTE_COUNT);
    const isLast = index === this.chunkCount - 1;
    try {
      const additionalData = buildAdditionalData("chunk", fileId, index, isLast);
      this.unreadBytes = await cipher.decrypt(chunk, additionalData);
    } catch (cause) {
      const message = `File chunk failed authentication (fileId=${fileId}, index=${index})`;
      throw new DecryptionError(message, { cause });
    }
  }
}
