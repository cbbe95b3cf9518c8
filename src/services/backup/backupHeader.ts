import { concatBytes } from "@noble/hashes/utils.js";

import { type Cipher, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from "../../interfaces/Cipher";
import type { FilePath, FileStore } from "../../interfaces/FileStore";
import { BackupError } from "./BackupError";

export const UUID_BYTE_COUNT = 36;

const SIGNATURE = "LEDGERLINE-BACKUP";
const BACKUP_VERSION = 1;
const PREFIX = Uint8Array.of(...new TextEncoder().encode(SIGNATURE), BACKUP_VERSION);
const HEADER_BYTE_COUNT = PREFIX.length + NONCE_BYTE_COUNT + UUID_BYTE_COUNT + TAG_BYTE_COUNT;

/** `fileId` is stored encrypted, so a wrong key can be told from a damaged body. */
export async function buildHeader(cipher: Cipher, fileId: string): Promise<Uint8Array> {
  return concatBytes(PREFIX, await cipher.encrypt(new TextEncoder().encode(fileId), PREFIX));
}

/** Needs no key. Rejects with `BackupError` unless the file is a backup that this app can read. */
export async function readHeader(files: FileStore, path: FilePath): Promise<Uint8Array> {
  const header = await files.read(path, 0, HEADER_BYTE_COUNT);
  const signature = new TextDecoder().decode(header.slice(0, SIGNATURE.length));
  if (signature !== SIGNATURE) throw new BackupError("notBackup");
  const version = header[SIGNATURE.length] ?? 0;
  if (version > BACKUP_VERSION) throw new BackupError("newerFormat");
  if (version < BACKUP_VERSION || header.length < HEADER_BYTE_COUNT) {
    throw new BackupError("damaged");
  }
  return header;
}

/** Null if the backup was made with another key. */
export function decryptFileId(cipher: Cipher, header: Uint8Array): Promise<string | null> {
  return cipher.decrypt(header.slice(PREFIX.length), PREFIX).then(
    (bytes) => new TextDecoder().decode(bytes),
    () => null,
  );
}
