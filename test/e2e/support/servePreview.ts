import { once } from "node:events";
import type { AddressInfo } from "node:net";

import express from "express";

/** The API path of a test without a server. It has only `/health`, so that the app is online. */
export const EMPTY_API_PATH = "/api";

/**
 * Serves `exportDirectory` on a free port and publishes its URL to Playwright's workers.
 * Returns the function that stops the server.
 */
export async function servePreview(exportDirectory: string): Promise<() => void> {
  const server = express()
    .get(`${EMPTY_API_PATH}/health`, (_request, response) => response.json({ status: "ok" }))
    .use(express.static(exportDirectory))
    .use(EMPTY_API_PATH, (_request, response) => response.sendStatus(404))
    .use((_request, response) => response.sendFile("index.html", { root: exportDirectory }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => server.close().closeAllConnections();
}

export function getPreviewUrl(): string {
  if (!process.env.PREVIEW_URL) throw new Error("PREVIEW_URL is not set: globalSetup did not run.");
  return process.env.PREVIEW_URL;
}
