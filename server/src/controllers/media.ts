import { pipeline } from "node:stream/promises";
import type { Request, RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { MAX_MEDIA_BYTES, MEDIA_CHUNK_BYTES } from "../config/limits";
import { getSession } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { idParamsSchema } from "../schemas/common";
import type { Services } from "../services";

function assertMediaSize(byteLength: number): void {
  if (byteLength > MAX_MEDIA_BYTES) {
    throw new ApiError("media_too_large", `The body exceeds ${MAX_MEDIA_BYTES} bytes`);
  }
}

async function* readBody(request: Request): AsyncGenerator<Buffer> {
  try {
    // Destroying the request on an early return would close the socket before the error is sent.
    yield* request.iterator({ destroyOnReturn: false });
  } catch {
    throw new ApiError("invalid_request", "The connection closed before the body ended");
  }
}

/** Yields the body in chunks of MEDIA_CHUNK_BYTES; only the last one is shorter. */
async function* readBodyChunks(request: Request): AsyncGenerator<Buffer> {
  let byteLength = 0;
  let pending: Buffer[] = [];
  let pendingBytes = 0;
  for await (const data of readBody(request)) {
    byteLength += data.length;
    assertMediaSize(byteLength);
    pending.push(data);
    pendingBytes += data.length;
    while (pendingBytes >= MEDIA_CHUNK_BYTES) {
      const buffered = Buffer.concat(pending);
      yield buffered.subarray(0, MEDIA_CHUNK_BYTES);
      pending = [buffered.subarray(MEDIA_CHUNK_BYTES)];
      pendingBytes -= MEDIA_CHUNK_BYTES;
    }
  }
  if (byteLength === 0) throw new ApiError("invalid_request", "The body is empty");
  if (pendingBytes > 0) yield Buffer.concat(pending);
}

export function listMedia({ models }: Services): RequestHandler {
  return async (_request, response) => {
    response.json({ media: await models.media.listMedia(getSession(response).accountId) });
  };
}

export function uploadMedia({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { id } = validateInput(idParamsSchema, request.params);
    assertMediaSize(Number(request.get("Content-Length") ?? 0));
    await models.media.storeMedia(getSession(response).accountId, id, readBodyChunks(request));
    response.status(204).end();
  };
}

export function downloadMedia({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { id } = validateInput(idParamsSchema, request.params);
    const media = await models.media.findMedia(getSession(response).accountId, id);
    if (!media) throw new ApiError("not_found", `The account has no media ${id}`);

    response.type("application/octet-stream").set("Content-Length", String(media.byteLength));
    await pipeline(media.chunks, response).catch((error: NodeJS.ErrnoException) => {
      const isCancelledByClient = error.code === "ERR_STREAM_PREMATURE_CLOSE";
      if (!isCancelledByClient) throw error;
    });
  };
}

export function deleteMedia({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { id } = validateInput(idParamsSchema, request.params);
    await models.media.deleteMedia(getSession(response).accountId, id);
    response.status(204).end();
  };
}
