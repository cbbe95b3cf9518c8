import { type Cipher, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from "../../interfaces/Cipher";
import type { FilePath, FileStore } from "../../interfaces/FileStore";
import {
  assertFormatVersion,
  buildAdditionalData,
  DecryptionError,
  FORMAT_VERSION,
} from "./ciphertextFormat";

export const CHUNK_BYTE_COUNT = 1024 * 1024;
const ENCRYPTED_CHUNK_BYTE_COUNT = NONCE_BYTE_COUNT + CHUNK_BYTE_COUNT + TAG_BYTE_COUNT;

export interface FileEncryptionOptions {
  files: FileStore;
  cipher: Cipher;
  /** Authenticated with every chunk, so that chunks of two files cannot be mixed. */
  fileId: string;
  source: FilePath;
  /** Replaced, and deleted if the operation fails. */
  destination: FilePath;
  /** Unencrypted bytes that precede the ciphertext. Decryption skips as many bytes. */
  header?: Uint8Array;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Holds one chunk in memory at a time. */
export function encryptFile(options: FileEncryptionOptions): Promise<void> {
  const { cipher, header = new Uint8Array() } = options;
  return transformChunks(options, {
    sourceOffset: 0,
    sourceChunkByteCount: CHUNK_BYTE_COUNT,
    destinationPrefix: Uint8Array.of(...header, FORMAT_VERSION),
    transform: (chunk, additionalData) => cipher.encrypt(chunk, additionalData),
  });
}

/** Rejects with `DecryptionError` for a wrong key and for a changed, reordered or truncated file. */
export async function decryptFile(options: FileEncryptionOptions): Promise<void> {
  const { files, cipher, fileId, source, header = new Uint8Array() } = options;
  const [formatVersion] = await files.read(source, header.length, 1);
  assertFormatVersion(formatVersion);
  await transformChunks(options, {
    sourceOffset: header.length + 1,
    sourceChunkByteCount: ENCRYPTED_CHUNK_BYTE_COUNT,
    destinationPrefix: new Uint8Array(),
    transform: (chunk, additionalData) =>
      cipher.decrypt(chunk, additionalData).catch((cause: unknown) => {
        throw new DecryptionError(`File chunk failed authentication (fileId=${fileId})`, { cause });
      }),
  });
}

interface ChunkTransform {
  sourceOffset: number;
  sourceChunkByteCount: number;
  destinationPrefix: Uint8Array;
  transform: (chunk: Uint8Array, additionalData: Uint8Array) => Promise<Uint8Array>;
}

async function transformChunks(
  { files, fileId, source, destination, onProgress }: FileEncryptionOptions,
  { sourceOffset, sourceChunkByteCount, destinationPrefix, transform }: ChunkTransform,
): Promise<void> {
  const byteCount = await files.getByteCount(source);
  if (byteCount === null) throw new Error(`File does not exist (source=${source})`);
  // An empty file has one empty chunk, so that truncation to zero chunks is detected too.
  const chunkCount = Math.max(1, Math.ceil((byteCount - sourceOffset) / sourceChunkByteCount));

  try {
    await files.write(destination, destinationPrefix);
    for (let index = 0; index < chunkCount; index++) {
      const offset = sourceOffset + index * sourceChunkByteCount;
      const chunk = await files.read(source, offset, sourceChunkByteCount);
      const additionalData = buildAdditionalData("chunk", fileId, index, index === chunkCount - 1);
      await files.append(destination, await transform(chunk, additionalData));
      onProgress?.((index + 1) / chunkCount);
    }
  } catch (error) {
    await files.delete(destination);
    throw error;
  }
}
