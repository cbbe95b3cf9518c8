import type { Cipher } from "../../interfaces/Cipher";
import type { FilePath, FileStore } from "../../interfaces/FileStore";

/** The plaintext size of every chunk but the last. An empty file has one empty chunk. */
export const CHUNK_BYTE_COUNT = 1024 * 1024;

export interface EncryptedFile {
  files: FileStore;
  cipher: Cipher;
  path: FilePath;
  /** Authenticated with every chunk, so that chunks of two files cannot be mixed. */
  fileId: string;
  /** Unencrypted bytes that precede the ciphertext. Decryption skips as many bytes. */
  header?: Uint8Array;
}
