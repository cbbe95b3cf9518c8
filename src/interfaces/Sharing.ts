import type { FilePath } from "./FileStore";

export interface SharedFile {
  path: FilePath;
  /** The name that the recipient sees, with its extension. Unsafe characters are replaced. */
  fileName: string;
  mimeType: string;
}

/** A file that exists only in memory, which saves storing it before it is shared. */
export interface SharedBytes extends Omit<SharedFile, "path"> {
  bytes: Uint8Array;
}

/** Cancelling a share sheet resolves like sharing. */
export interface Sharing {
  /** A browser has no share sheet: it copies `text` and resolves to "copied". */
  shareText(text: string): Promise<"shared" | "copied">;
  /** One share sheet for all `files`; a download in a browser. */
  shareFiles(files: (SharedFile | SharedBytes)[]): Promise<void>;
}
