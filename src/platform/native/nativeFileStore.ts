import { Directory, File, FileMode, Paths } from "expo-file-system";

import type { FileDirectory, FilePath, FileStore } from "../../interfaces/FileStore";
import { createTemporaryPath } from "../common/fileNames";

// The container's path changes with each iOS update of the app, so it is never stored.
function getRoot(path: FilePath | FileDirectory): Directory {
  return path.startsWith("scores") ? Paths.document : Paths.cache;
}

/** Creates the file's directory too, since the system may purge the cache at any time. */
export function resolveFile(path: FilePath): File {
  const file = new File(getRoot(path), path);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

export function deleteTemporaryFiles(): void {
  const directory = new Directory(Paths.cache, "temporary");
  if (directory.exists) directory.delete();
}

/** Takes over a file that another library wrote into the cache. */
export async function moveToTemporaryFile(uri: string): Promise<FilePath> {
  const path = createTemporaryPath();
  await new File(uri).move(resolveFile(path));
  return path;
}

export const nativeFileStore: FileStore = {
  async getByteCount(path) {
    const file = resolveFile(path);
    return file.exists ? file.size : null;
  },
  async read(path, offset, length) {
    const handle = resolveFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async write(path, bytes) {
    resolveFile(path).write(bytes);
  },
  async append(path, bytes) {
    resolveFile(path).write(bytes, { append: true });
  },
  async move(source, destination) {
    const sourceFile = resolveFile(source);
    if (!sourceFile.exists) throw new Error(`File ${source} does not exist`);
    await sourceFile.move(resolveFile(destination), { overwrite: true });
  },
  async delete(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
  async list(directoryName) {
    const directory = new Directory(getRoot(directoryName), directoryName);
    if (!directory.exists) return [];
    return directory
      .list()
      .filter((entry) => entry instanceof File)
      .map((file) => ({ path: `${directoryName}/${file.name}`, byteCount: file.size }));
  },
};
