import type { Notebook } from "../../database/Notebook";
import type { Cipher } from "../../interfaces/Cipher";
import type { FileStore } from "../../interfaces/FileStore";

export interface BackupContext {
  notebook: Notebook;
  files: FileStore;
  /** Uses the encryption key that is derived from the recovery key. */
  cipher: Cipher;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}
