import axios, { type AxiosRequestConfig, type AxiosResponse, isAxiosError } from "axios";
import { attempt } from "es-toolkit";

import { toBinaryRecord } from "../../models/sync/encryptedRecord";
import { ApiError, hasErrorStatus, parseRetryAfter } from "./ApiError";
import type { components } from "./generated/schema";
import { parseBinaryPage, type PulledPage } from "./parseBinaryPage";

export type ApiSchemas = components["schemas"];

const REQUEST_TIMEOUT_MS = 15_000;
// A full page does not arrive within the timeout on a slow connection.
const REDUCED_PULL_LIMIT = 250;
const BINARY_MEDIA_TYPE = "application/octet-stream";

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
}

function hasMediaType(headers: AxiosResponse["headers"], mediaType: string): boolean {
  return String(headers["content-type"]).includes(mediaType);
}

/** With the response type "arraybuffer", axios leaves JSON unparsed, that of errors too. */
function decodeBody(body: ArrayBuffer, headers: AxiosResponse["headers"]): unknown {
  const bytes = new Uint8Array(body);
  const isJson = hasMediaType(headers, "application/json");
  if (!isJson) return bytes;
  // A proxy's malformed error body must not hide its status.
  const [, value] = attempt((): unknown => JSON.parse(new TextDecoder().decode(bytes)));
  return value;
}

/** Every call makes one attempt and rejects with `ApiError`. The sync scheduler retries. */
export function createApiClient({ apiUrl, token, signal }: ApiClientOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, headers, signal });
  let pullLimit: number | undefined;

  async function request<Body>(config: AxiosRequestConfig<unknown>): Promise<Body> {
    try {
      const response = await client.request<Body>(config);
      // A captive portal answers every request with its own page and status 200.
      if (hasMediaType(response.headers, "text/html")) throw new ApiError(null);
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // The axios error is dropped because it holds the token and the request body.
      const { response } = error;
      const retryAfterMs = parseRetryAfter(response?.headers["retry-after"]);
      throw new ApiError(response?.status ?? null, response?.data, retryAfterMs);
    }
  }

  function send<Body = void>(
    method: "GET" | "POST" | "PUT" | "DELETE",
    url: string,
    config: Pick<AxiosRequestConfig<unknown>, "data" | "params"> = {},
  ): Promise<Body> {
    return request<Body>({ method, url, ...config });
  }

  async function requestPage(since: string | null): Promise<PulledPage> {
    const data = await request<Uint8Array | ApiSchemas["PullResponse"]>({
      url: "/sync",
      params: { since, limit: pullLimit },
      headers: { Accept: `${BINARY_MEDIA_TYPE}, application/json;q=0.5` },
      responseType: "arraybuffer",
      transformResponse: decodeBody,
    });
    // A server of version 1.0.0 always responds with JSON.
    if ("records" in data) return { ...data, records: data.records.map(toBinaryRecord) };
    return parseBinaryPage(data);
  }

  /** After a request without a response, pages stay small until the last one has arrived. */
  async function pullRecords(since: string | null): Promise<PulledPage> {
    try {
      const page = await requestPage(since);
      if (!page.hasMore) pullLimit = undefined;
      return page;
    } catch (error) {
      if (hasErrorStatus(error, null)) pullLimit = REDUCED_PULL_LIMIT;
      throw error;
    }
  }

  return {
    requestSignInCode: (data: ApiSchemas["CodeRequest"]) => send("POST", "/auth/code", { data }),
    verifySignInCode: (data: ApiSchemas["VerifyRequest"]) =>
      send<ApiSchemas["VerifyResponse"]>("POST", "/auth/verify", { data }),
    presentKey: (data: ApiSchemas["KeyRequest"]) => send("PUT", "/account/key", { data }),
    requestAccountDeletion: () =>
      send<ApiSchemas["DeletionSchedule"]>("POST", "/account/deletion-request"),
    deleteAccount: () => send("DELETE", "/account"),
    listSessions: () => send<ApiSchemas["SessionList"]>("GET", "/sessions"),
    deleteSession: (sessionId: string) => send("DELETE", `/sessions/${sessionId}`),

    pullRecords,
    pushRecords: (data: ApiSchemas["PushRequest"]) =>
      send<ApiSchemas["PushResponse"]>("POST", "/sync", { data }),

    listShareCodes: () => send<ApiSchemas["ShareCodeList"]>("GET", "/share-codes"),
    registerShareCode: (data: ApiSchemas["ShareCodeRequest"]) =>
      send("POST", "/share-codes", { data }),
    revokeShareCode: (codeHash: string) => send("DELETE", `/share-codes/${codeHash}`),
    pullInbox: (since: string | null) =>
      send<ApiSchemas["InboxResponse"]>("GET", "/inbox", { params: { since } }),
    sendReply: (itemId: string, data: ApiSchemas["ReplyRequest"]) =>
      send("POST", `/inbox/${itemId}/reply`, { data }),

    listMedia: () => send<ApiSchemas["MediaList"]>("GET", "/media"),
    deleteMedia: (mediaId: string) => send("DELETE", `/media/${mediaId}`),
    /** For `FileTransfer`, which streams a file where axios would hold it in memory. */
    buildMediaRequest: (mediaId: string) => ({
      url: `${apiUrl}/media/${mediaId}`,
      headers,
      idleTimeoutMs: REQUEST_TIMEOUT_MS,
      signal,
    }),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
