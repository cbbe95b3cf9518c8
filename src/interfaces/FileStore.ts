/** "temporary" is emptied at each launch. */
export type FileDirectory = "scores" | "temporary";

/** A directory and a file name without slashes, such as `scores/<id>.pdf`. */
export type FilePath = `${FileDirectory}/${string}`;

export interface StoredFile {
  path: FilePath;
  byteCount: number;
}

export interface FileStore {
  /** Null when the file does not exist. */
  getByteCount(path: FilePath): Promise<number | null>;
  /** Returns fewer than `length` bytes only at the end of the file. Rejects if it is missing. */
  read(path: FilePath, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. */
  write(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  append(path: FilePath, bytes: Uint8Array): Promise<void>;
  /** Replaces `destination`. Rejects if `source` is missing. */
  move(source: FilePath, destination: FilePath): Promise<void>;
  /** Resolves when the file is missing too. */
  delete(path: FilePath): Promise<void>;
  list(directory: FileDirectory): Promise<StoredFile[]>;
}
