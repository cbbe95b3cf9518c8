import type { FilePath } from "../../interfaces/FileStore";
import type { EncryptedFile } from "./encryptedFile";
import { EncryptedFileReader } from "./EncryptedFileReader";
import { EncryptedFileWriter } from "./EncryptedFileWriter";

export interface FileEncryptionOptions extends Omit<EncryptedFile, "path"> {
  source: FilePath;
  /** Replaced, and deleted if the operation fails. */
  destination: FilePath;
}

/** Holds one chunk in memory at a time. */
export async function encryptFile(options: FileEncryptionOptions): Promise<void> {
  const { files, source, destination } = options;
  const byteCount = await files.getByteCount(source);
  if (byteCount === null) throw new Error(`File does not exist (source=${source})`);
  try {
    const writer = await EncryptedFileWriter.create({ ...options, path: destination });
    await writer.appendFile({ path: source, byteCount });
    await writer.close();
  } catch (error) {
    await files.delete(destination);
    throw error;
  }
}

/** Rejects with `DecryptionError` for a wrong key and for a changed, reordered or truncated file. */
export async function decryptFile(options: FileEncryptionOptions): Promise<void> {
  const { files, source, destination } = options;
  try {
    const reader = await EncryptedFileReader.open({ ...options, path: source });
    await files.write(destination, new Uint8Array());
    while (!reader.isAtEnd) {
      await files.append(destination, await reader.readPart());
    }
  } catch (error) {
    await files.delete(destination);
    throw error;
  }
}
