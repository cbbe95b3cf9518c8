import { downloadZip } from "client-zip";

import type { Sharing } from "../../interfaces/Sharing";
import { copyText } from "../common/deviceActions";
import { withSafeFileNames } from "../common/fileNames";
import { getBlob } from "./blobStore";

const ARCHIVE_FILE_NAME = "Ledgerline.zip";
// A page cannot tell when the browser has started to read a download.
const OBJECT_URL_LIFETIME_MS = 60_000;

export function downloadFile(file: File): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

export const webSharing: Sharing = {
  async shareText(text) {
    await copyText(text);
    return "copied";
  },
  async shareFiles(sharedFiles) {
    const files = await Promise.all(
      withSafeFileNames(sharedFiles).map(async (file) => ({
        name: file.fileName,
        type: file.mimeType,
        input: "bytes" in file ? (file.bytes as Uint8Array<ArrayBuffer>) : await getBlob(file.path),
      })),
    );
    // Browsers block a burst of downloads, so several files go into one archive.
    if (files.length > 1) {
      downloadFile(new File([await downloadZip(files).arrayBuffer()], ARCHIVE_FILE_NAME));
    } else if (files[0]) {
      const { input, name, type } = files[0];
      downloadFile(new File([input], name, { type }));
    }
  },
};
