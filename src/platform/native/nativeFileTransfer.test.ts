import { File } from "expo-file-system";

import { nativeFileStore } from "./nativeFileStore";
import { nativeFileTransfer } from "./nativeFileTransfer";

jest.mock("expo-file-system", () => ({ File: { downloadFileAsync: jest.fn() } }));
jest.mock("./nativeFileStore", () => {
  const { FakeFileStore } = jest.requireActual<typeof import("../../../test/fakes/FakeFileStore")>(
    "../../../test/fakes/FakeFileStore",
  );
  return {
    nativeFileStore: new FakeFileStore(),
    resolveFile: (path: string) => ({ uri: path, upload: mockUpload }),
  };
});

const mockUpload = jest.fn();
const REQUEST = { url: "", path: "scores/a.pdf", idleTimeoutMs: 15_000 } as const;

/** Writes two bytes first, as Android does before a download fails. */
function mockDownload(errorMessage?: string) {
  jest.mocked(File.downloadFileAsync).mockImplementation(async (_url, destination) => {
    await nativeFileStore.write(destination.uri as `temporary/${string}`, Uint8Array.of(1, 2));
    if (errorMessage) throw new Error(errorMessage);
    return destination as File;
  });
}

afterEach(() => nativeFileStore.delete(REQUEST.path));

test("a complete download appears at its path", async () => {
  mockDownload();
  expect(await nativeFileTransfer.download(REQUEST)).toMatchObject({ status: 200 });
  expect(await nativeFileStore.getByteCount(REQUEST.path)).toBe(2);
});

test.each([
  ["iOS", "Unable to download a file: response has status 401"],
  ["Android", "Unable to download a file: response has status: 401"],
])("a refused download resolves with its status on %s", async (_os, errorMessage) => {
  mockDownload(errorMessage);
  expect(await nativeFileTransfer.download(REQUEST)).toMatchObject({ status: 401 });
});

test("an interrupted download rejects and leaves no file", async () => {
  mockDownload("unexpected end of stream");
  await expect(nativeFileTransfer.download(REQUEST)).rejects.toThrow("unexpected end of stream");
  expect(await nativeFileStore.list("scores")).toEqual([]);
  expect(await nativeFileStore.list("temporary")).toEqual([]);
});

test("an upload is an authorized PUT that resolves with the status of a refusal", async () => {
  mockUpload.mockResolvedValue({ status: 413, body: "{}", headers: {} });
  const headers = { Authorization: "Bearer token" };
  expect(await nativeFileTransfer.upload({ ...REQUEST, headers })).toEqual({
    status: 413,
    body: "{}",
  });
  expect(mockUpload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      httpMethod: "PUT",
      headers: { ...headers, "Content-Type": "application/octet-stream" },
    }),
  );
});
