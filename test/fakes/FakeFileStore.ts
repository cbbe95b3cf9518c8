import type { FileDirectory, FilePath, FileStore } from "../../src/interfaces/FileStore";

export class FakeFileStore implements FileStore {
  private readonly chunksByPath = new Map<FilePath, Uint8Array[]>();

  /** The whole file. Throws if it is missing. */
  getBytes(path: FilePath): Uint8Array {
    const chunks = this.chunksByPath.get(path);
    if (!chunks) throw new Error(`File ${path} does not exist`);
    if (chunks.length === 1 && chunks[0]) return chunks[0];
    const bytes = new Uint8Array(Buffer.concat(chunks));
    this.chunksByPath.set(path, [bytes]);
    return bytes;
  }

  async getByteCount(path: FilePath) {
    return this.chunksByPath.has(path) ? this.getBytes(path).length : null;
  }

  async read(path: FilePath, offset: number, length: number) {
    return this.getBytes(path).slice(offset, offset + length);
  }

  async write(path: FilePath, bytes: Uint8Array) {
    this.chunksByPath.set(path, [new Uint8Array(bytes)]);
  }

  async append(path: FilePath, bytes: Uint8Array) {
    this.chunksByPath.set(path, [...(this.chunksByPath.get(path) ?? []), new Uint8Array(bytes)]);
  }

  async move(source: FilePath, destination: FilePath) {
    this.chunksByPath.set(destination, [this.getBytes(source)]);
    this.chunksByPath.delete(source);
  }

  async delete(path: FilePath) {
    this.chunksByPath.delete(path);
  }

  async list(directory: FileDirectory) {
    return [...this.chunksByPath.keys()]
      .filter((path) => path.startsWith(`${directory}/`))
      .map((path) => ({ path, byteCount: this.getBytes(path).length }));
  }
}
