import * as fs from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

// The part of expo-file-system that the adapters use, on a temporary directory. As in the library,
// nothing creates a parent directory, replaces a destination or deletes a missing file unasked.

export const FileMode = { ReadOnly: "r" };

abstract class Entry {
  /** A plain path, where the library has a `file://` URL. */
  readonly uri: string;

  constructor(...segments: (string | Entry)[]) {
    this.uri = path.join(...segments.map((part) => (typeof part === "string" ? part : part.uri)));
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(this.uri);
  }

  delete() {
    fs.rmSync(this.uri, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory ${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.uri, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.uri, { withFileTypes: true })
      .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
  }
}

export class File extends Entry {
  get parentDirectory() {
    return new Directory(path.dirname(this.uri));
  }

  get size() {
    return fs.statSync(this.uri).size;
  }

  async base64() {
    return fs.readFileSync(this.uri, "base64");
  }

  write(bytes: Uint8Array, { append = false } = {}) {
    fs.writeFileSync(this.uri, bytes, { flag: append ? "a" : "w" });
  }

  open() {
    const bytes = new Uint8Array(fs.readFileSync(this.uri));
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {},
    };
  }

  async copy(destination: File) {
    fs.copyFileSync(this.uri, destination.uri, fs.constants.COPYFILE_EXCL);
  }

  /** Like iOS, deletes the destination before it finds out that the source is missing. */
  async move(destination: File, { overwrite = false } = {}) {
    if (overwrite && destination.exists) destination.delete();
    await this.copy(destination);
    this.delete();
  }
}

const container = new Directory(fs.mkdtempSync(path.join(tmpdir(), "ledgerline-files-")));

export const Paths = {
  document: new Directory(container, "documents"),
  cache: new Directory(container, "cache"),
};

export function deleteAllFiles(): void {
  if (container.exists) container.delete();
}
