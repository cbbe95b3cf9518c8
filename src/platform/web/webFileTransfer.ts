import axios from "axios";

import type { FileTransfer } from "../../interfaces/FileTransfer";
import { runTransfer, UPLOAD_HEADERS } from "../common/runTransfer";
import { getBlob, putBlob } from "./blobStore";

const client = axios.create({ validateStatus: null });

export const webFileTransfer: FileTransfer = {
  upload: (request) =>
    runTransfer(request, async (signal, reportProgress) => {
      const { status, data } = await client.put<string>(request.url, await getBlob(request.path), {
        headers: { ...UPLOAD_HEADERS, ...request.headers },
        responseType: "text",
        signal,
        onUploadProgress: ({ loaded, total }) => reportProgress(loaded, total ?? null),
      });
      return { status, body: data };
    }),

  download: (request) =>
    runTransfer(request, async (signal, reportProgress) => {
      const { status, data } = await client.get<Blob>(request.url, {
        headers: request.headers,
        responseType: "blob",
        signal,
        onDownloadProgress: ({ loaded, total }) => reportProgress(loaded, total ?? null),
      });
      if (status >= 200 && status < 300) await putBlob(request.path, data);
      return { status, body: "" };
    }),
};
