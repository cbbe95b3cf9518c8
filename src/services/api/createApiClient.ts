import axios, { type AxiosRequestConfig, isAxiosError } from "axios";

import { ApiError, parseRetryAfter } from "./ApiError";
import type { components } from "./generated/schema";

export type ApiSchemas = components["schemas"];

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  apiUrl: string;
  token?: string;
  /** Aborts every request of this client. */
  signal?: AbortSignal;
}

/** Every call makes one attempt and rejects with `ApiError`. The sync scheduler retries. */
export function createApiClient({ apiUrl, token, signal }: ApiClientOptions) {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, headers, signal });

  async function send<Response = void>(
    method: "GET" | "POST" | "PUT" | "DELETE",
    url: string,
    config: Pick<AxiosRequestConfig<unknown>, "data" | "params"> = {},
  ): Promise<Response> {
    try {
      const response = await client.request<Response>({ method, url, ...config });
      // A captive portal answers every request with its own page and status 200.
      if (String(response.headers["content-type"]).includes("text/html")) throw new ApiError(null);
      return response.data;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      // The axios error is dropped because it holds the token and the request body.
      const { response } = error;
      const retryAfterMs = parseRetryAfter(response?.headers["retry-after"]);
      throw new ApiError(response?.status ?? null, response?.data, retryAfterMs);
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

    pullRecords: (since: string | null) =>
      send<ApiSchemas["PullResponse"]>("GET", "/sync", { params: { since } }),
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
