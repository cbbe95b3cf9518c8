import { v4 as createUuid } from "uuid";

import type { FilePath } from "../../interfaces/FileStore";

// File systems allow 255 bytes a name, and a code point takes up to 4.
const MAX_STEM_LENGTH = 58;
const UNSAFE_CHARACTERS = /[\\/:*?"<>|[\]^\p{Cc}]/gu;
const EXTENSION = /\.[a-z0-9]{1,12}$/i;

export function createTemporaryPath(): FilePath {
  return `temporary/${createUuid()}`;
}

/** Makes each file's name safe on every system, and numbers the names that repeat. */
export function withSafeFileNames<File extends { fileName: string }>(files: File[]): File[] {
  const usedNames = new Set<string>();
  return files.map((file) => {
    const extension = EXTENSION.exec(file.fileName)?.[0] ?? "";
    const safeStem = file.fileName
      .replace(EXTENSION, "")
      .replace(UNSAFE_CHARACTERS, "-")
      .replace(/^[.\s]+/, "");
    const stem = Array.from(safeStem).slice(0, MAX_STEM_LENGTH).join("").trim() || "Ledgerline";

    let fileName = stem + extension;
    for (let copyNumber = 2; usedNames.has(fileName.toLowerCase()); copyNumber++) {
      fileName = `${stem} (${copyNumber})${extension}`;
    }
    usedNames.add(fileName.toLowerCase());
    return { ...file, fileName };
  });
}
