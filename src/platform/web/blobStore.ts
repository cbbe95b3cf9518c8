import { createStore, promisifyRequest } from "idb-keyval";

import type { FileDirectory, FilePath } from "../../interfaces/FileStore";

// A file is a run of Blobs keyed by [path, part index], so that appending never rewrites it.
const withStore = createStore("ledgerline-files", "parts");

function getFileRange(path: FilePath): IDBKeyRange {
  return IDBKeyRange.bound([path, 0], [path, Infinity]);
}

function getDirectoryRange(directory: FileDirectory): IDBKeyRange {
  return IDBKeyRange.bound([`${directory}/`], [`${directory}/\uffff`]);
}

function runWriteTransaction(write: (store: IDBObjectStore) => void): Promise<void> {
  return withStore("readwrite", (store) => {
    write(store);
    return promisifyRequest(store.transaction);
  });
}

/** The Blob refers to the stored parts; it does not load them into memory. */
export async function findBlob(path: FilePath): Promise<Blob | null> {
  const parts = await withStore("readonly", (store) =>
    promisifyRequest(store.getAll(getFileRange(path)) as IDBRequest<Blob[]>),
  );
  return parts.length > 0 ? new Blob(parts) : null;
}

export async function getBlob(path: FilePath): Promise<Blob> {
  const blob = await findBlob(path);
  if (!blob) throw new Error(`File ${path} does not exist`);
  return blob;
}

export function putBlob(path: FilePath, blob: Blob): Promise<void> {
  return runWriteTransaction((store) => {
    store.delete(getFileRange(path));
    store.put(blob, [path, 0]);
  });
}

export function appendBlob(path: FilePath, blob: Blob): Promise<void> {
  return runWriteTransaction((store) => {
    const partCount = store.count(getFileRange(path));
    partCount.onsuccess = () => store.put(blob, [path, partCount.result]);
  });
}

export function deleteBlob(path: FilePath): Promise<void> {
  return runWriteTransaction((store) => store.delete(getFileRange(path)));
}

export function deleteDirectory(directory: FileDirectory): Promise<void> {
  return runWriteTransaction((store) => store.delete(getDirectoryRange(directory)));
}

export async function listPaths(directory: FileDirectory): Promise<FilePath[]> {
  const keys = await withStore("readonly", (store) =>
    promisifyRequest(store.getAllKeys(getDirectoryRange(directory))),
  );
  return [...new Set((keys as [FilePath, number][]).map(([path]) => path))];
}
