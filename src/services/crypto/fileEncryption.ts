import type { FilePath } from "../../interfaces/FileStore";
import { CHUNK_BYTE_COUNT, type EncryptedFile } from "./encryptedFile";
import { EncryptedFileReader } from "./EncryptedFileReader";
import { EncryptedFileWriter } from "./EncryptedFileWriter";

export interface FileEncryptionOptions extends Omit<EncryptedFile, "path"> {
  source: FilePath;
  /** Replaced, and deleted if the operation fails. */
  destination: FilePath;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Holds one chunk in memory at a time. */
export async function encryptFile(options: FileEncryptionOptions): Promise<void> {
  const { files, source, destination, onProgress } = options;
  const byteCount = await files.getByteCount(source);
  if (byteCount === null) throw new Error(`File does not exist (source=${source})`);
  try {
    const writer = await EncryptedFileWriter.create({ ...options, path: destination });
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
      await writer.append(await files.read(source, offset, CHUNK_BYTE_COUNT));
      onProgress?.(Math.min(1, (offset + CHUNK_BYTE_COUNT) / byteCount));
    }
    await writer.close();
  } catch (error) {
    await files.delete(destination);
    throw error;
  }
}

/** Rejects with `DecryptionError` for a wrong key and for a changed, reordered or truncated file. */
export async function decryptFile(options: FileEncryptionOptions): Promise<void> {
  const { files, source, destination, onProgress } = options;
  try {
    const reader = await EncryptedFileReader.open({ ...options, path: source });
    await files.write(destination, new Uint8Array());
    while (!reader.isAtEnd) {
      await files.append(destination, await reader.readPart());
      onProgress?.(reader.progress);
    }
  } catch (error) {
    await files.delete(destination);
    throw error;
  }
}
