import { File } from "expo-file-system";

import type { FileTransfer } from "../../interfaces/FileTransfer";
import { createTemporaryPath } from "../common/fileNames";
import { runTransfer, UPLOAD_HEADERS } from "../common/runTransfer";
import { nativeFileStore, resolveFile } from "./nativeFileStore";

// A download that is not 2xx rejects, with its status only in the message. Android adds the colon.
const STATUS_IN_ERROR_MESSAGE = /response has status:? (\d{3})/;

export const nativeFileTransfer: FileTransfer = {
  upload: (request) =>
    runTransfer(request, async (signal, reportProgress) => {
      const { status, body } = await resolveFile(request.path).upload(request.url, {
        httpMethod: "PUT",
        headers: { ...UPLOAD_HEADERS, ...request.headers },
        // A background session on iOS waits for a connection instead of failing.
        sessionType: "foreground",
        signal,
        onProgress: ({ bytesSent, totalBytes }) => reportProgress(bytesSent, totalBytes),
      });
      return { status, body };
    }),

  download: (request) =>
    runTransfer(request, async (signal, reportProgress) => {
      // Android leaves a partial file behind when a download fails.
      const partialPath = createTemporaryPath();
      try {
        await File.downloadFileAsync(request.url, resolveFile(partialPath), {
          headers: request.headers,
          signal,
          onProgress: ({ bytesWritten, totalBytes }) =>
            reportProgress(bytesWritten, totalBytes > 0 ? totalBytes : null),
        });
        await nativeFileStore.move(partialPath, request.path);
        return { status: 200, body: "" };
      } catch (error) {
        await nativeFileStore.delete(partialPath);
        const status = STATUS_IN_ERROR_MESSAGE.exec(String(error))?.[1];
        if (status === undefined) throw error;
        return { status: Number(status), body: "" };
      }
    }),
};
