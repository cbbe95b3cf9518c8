import { deleteAllFiles, Paths } from "../../../test/fakes/fakeExpoFileSystem";
import { deleteTemporaryFiles, nativeFileStore as files, resolveFile } from "./nativeFileStore";

jest.mock("expo-file-system", () =>
  jest.requireActual<object>("../../../test/fakes/fakeExpoFileSystem"),
);

const SCORE_PATH = "scores/a.pdf";
const TEMPORARY_PATH = "temporary/a";

afterEach(deleteAllFiles);

test("a read returns the requested range and stops at the end of the file", async () => {
  await files.append(SCORE_PATH, Uint8Array.of(1, 2));
  await files.append(SCORE_PATH, Uint8Array.of(3, 4));
  expect(await files.read(SCORE_PATH, 1, 10)).toEqual(Uint8Array.of(2, 3, 4));
});

test("a missing file has no size, is not listed and can be deleted", async () => {
  expect(await files.list("scores")).toEqual([]);
  expect(await files.getByteCount(SCORE_PATH)).toBeNull();
  await expect(files.delete(SCORE_PATH)).resolves.toBeUndefined();
});

test("a move replaces the destination", async () => {
  await files.write(SCORE_PATH, Uint8Array.of(1));
  await files.write(TEMPORARY_PATH, Uint8Array.of(2, 3));
  await files.move(TEMPORARY_PATH, SCORE_PATH);
  expect(await files.list("scores")).toEqual([{ path: SCORE_PATH, byteCount: 2 }]);
});

test("a move from a missing source keeps the destination", async () => {
  await files.write(SCORE_PATH, Uint8Array.of(1));
  await expect(files.move(TEMPORARY_PATH, SCORE_PATH)).rejects.toThrow("does not exist");
  expect(await files.getByteCount(SCORE_PATH)).toBe(1);
});

test("a purge of the cache keeps scores, and temporary files can be written again", async () => {
  await files.write(SCORE_PATH, Uint8Array.of(1));
  await files.write(TEMPORARY_PATH, Uint8Array.of(1));
  Paths.cache.delete();
  await files.write(TEMPORARY_PATH, Uint8Array.of(2, 3));
  expect(await files.getByteCount(SCORE_PATH)).toBe(1);
  expect(await files.getByteCount(TEMPORARY_PATH)).toBe(2);
});

test("a list omits subdirectories", async () => {
  resolveFile("temporary/shared/report.pdf").write(Uint8Array.of(1));
  expect(await files.list("temporary")).toEqual([]);
});

test("the cleanup at launch deletes only temporary files", async () => {
  await files.write(SCORE_PATH, Uint8Array.of(1));
  await files.write(TEMPORARY_PATH, Uint8Array.of(1));
  deleteTemporaryFiles();
  expect(await files.list("temporary")).toEqual([]);
  expect(await files.list("scores")).toHaveLength(1);
});
