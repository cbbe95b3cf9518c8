import type { StoredFile } from "./FileStore";

export interface PickedDocument extends StoredFile {
  /** The name that the user knows the file by. */
  fileName: string;
}

export type DocumentType = "pdf" | "any";

/**
 * Copies the chosen file into the temporary directory, or resolves to null on cancel.
 * CSV files need "any", since Android reports several MIME types for them.
 */
export type PickDocument = (type: DocumentType) => Promise<PickedDocument | null>;
