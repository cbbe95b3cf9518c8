import { once } from "node:events";
import { request, type IncomingMessage } from "node:http";

/** Starts an upload without Content-Length, whose body the caller writes. */
export function startStreamedUpload(url: string, token: string, id: string) {
  const upload = request(`${url}/media/${id}`, {
    method: "PUT",
    agent: false,
    headers: { Authorization: `Bearer ${token}`, Connection: "keep-alive" },
  });
  const status = once(upload, "response").then(
    (event) => (event[0] as IncomingMessage).resume().statusCode,
    () => undefined,
  );
  return { upload, status };
}
