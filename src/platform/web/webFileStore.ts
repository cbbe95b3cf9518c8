import type { FileStore } from "../../interfaces/FileStore";
import { appendBlob, deleteBlob, findBlob, getBlob, listPaths, putBlob } from "./blobStore";

function toBlob(bytes: Uint8Array): Blob {
  return new Blob([bytes as Uint8Array<ArrayBuffer>]);
}

export const webFileStore: FileStore = {
  getByteCount: async (path) => (await findBlob(path))?.size ?? null,
  async read(path, offset, length) {
    const blob = await getBlob(path);
    return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  },
  write: (path, bytes) => putBlob(path, toBlob(bytes)),
  append: (path, bytes) => appendBlob(path, toBlob(bytes)),
  async move(source, destination) {
    await putBlob(destination, await getBlob(source));
    await deleteBlob(source);
  },
  delete: deleteBlob,
  async list(directory) {
    const paths = await listPaths(directory);
    return Promise.all(
      paths.map(async (path) => ({ path, byteCount: (await findBlob(path))?.size ?? 0 })),
    );
  },
};
