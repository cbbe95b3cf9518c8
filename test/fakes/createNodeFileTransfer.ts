import { once } from "node:events";
import { type IncomingMessage, request as sendRequest } from "node:http";
import { buffer } from "node:stream/consumers";

import type { FileTransfer, TransferRequest } from "../../src/interfaces/FileTransfer";
import { runTransfer, UPLOAD_HEADERS } from "../../src/platform/common/runTransfer";
import type { FakeFileStore } from "./FakeFileStore";

async function exchange(request: TransferRequest, signal: AbortSignal, body?: Uint8Array) {
  const method = body ? "PUT" : "GET";
  const headers = { ...(body && UPLOAD_HEADERS), ...request.headers };
  const outgoing = sendRequest(request.url, { method, headers, signal, agent: false }).end(body);
  const [response] = (await once(outgoing, "response")) as [IncomingMessage];
  // A server that refuses an upload may close the socket while the body is still being sent.
  outgoing.on("error", () => undefined);
  return { status: response.statusCode ?? 0, bytes: await buffer(response) };
}

/** Real HTTP between `files` and a server on loopback. */
export function createNodeFileTransfer(files: FakeFileStore): FileTransfer {
  return {
    upload: (request) =>
      runTransfer(request, async (signal, reportProgress) => {
        const body = files.getBytes(request.path);
        const { status, bytes } = await exchange(request, signal, body);
        reportProgress(body.length, body.length);
        return { status, body: bytes.toString() };
      }),
    download: (request) =>
      runTransfer(request, async (signal, reportProgress) => {
        const { status, bytes } = await exchange(request, signal);
        reportProgress(bytes.length, bytes.length);
        if (status >= 200 && status < 300) await files.write(request.path, bytes);
        return { status, body: "" };
      }),
  };
}
