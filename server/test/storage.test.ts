import { randomBytes, randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { MAX_PULL_BYTES, MAX_RECORD_BYTES, MIB, ROW_OVERHEAD_BYTES } from "../src/config/limits";
import {
  createQuestion,
  createRecords,
  expectError,
  postItem,
  pullInbox,
  pullBinaryRecords,
  pullRecords,
  pullToEnd,
  pushRecords,
  registerShareCode,
  sendPush,
  signInWithKey,
  uploadMedia,
  type Device,
} from "./support/client";
import { startStreamedUpload } from "./support/streamedUpload";
import { countRows, useTestServer } from "./support/testServer";

const QUOTA_BYTES = 6 * MIB;
const POLL_OPTIONS = { timeout: 30_000 };

const server = useTestServer({ storageQuotaBytes: QUOTA_BYTES });
let device: Device;

beforeEach(async () => {
  device = await signInWithKey(server);
});

function fillQuota(usedBytes = 0, id = randomUUID()) {
  return uploadMedia(device, id, Buffer.alloc(QUOTA_BYTES - usedBytes - ROW_OVERHEAD_BYTES)).expect(
    204,
  );
}

test("a push past the quota stores nothing", async () => {
  await fillQuota(1000);
  const { cursor } = await pullRecords(device);
  expectError(await sendPush(device, cursor, createRecords(5)), "quota_exceeded");
  expect(await countRows(server, "records", device.accountId)).toBe(0);
});

test("a full account can still replace a record with a smaller one", async () => {
  const records = createRecords(1, 100);
  await pushRecords(device, records);
  await fillQuota(100 + ROW_OVERHEAD_BYTES);
  const smaller = records.map(({ id, updatedAt }) => ({
    id,
    updatedAt: updatedAt + 1,
    ciphertext: "AAAA",
  }));
  await pushRecords(device, smaller);
  expect((await pullRecords(device)).records).toEqual(smaller);
});

test("an upload past the quota stores nothing and uses none of it", async () => {
  expectError(
    await uploadMedia(device, randomUUID(), Buffer.alloc(QUOTA_BYTES + MIB)),
    "quota_exceeded",
  );
  expect(await countRows(server, "media_chunks", device.accountId)).toBe(0);
  await fillQuota();
});

test("deleting a file frees its quota", async () => {
  const id = randomUUID();
  await fillQuota(0, id);
  await device.http.delete(`/media/${id}`);
  expect((await fillQuota()).status).toBe(204);
});

test("a full account receives no companion item", async () => {
  const { shareCode } = await registerShareCode(device);
  await fillQuota(ROW_OVERHEAD_BYTES);
  expectError(await postItem(server, shareCode, createQuestion()), "quota_exceeded");
  expect((await pullInbox(device)).items).toEqual([]);
});

test("a full account can still revoke a share code", async () => {
  const { shareCode, hash } = await registerShareCode(device);
  await fillQuota(ROW_OVERHEAD_BYTES);
  await device.http.delete(`/share-codes/${hash}`).expect(204);
  expectError(await postItem(server, shareCode, createQuestion()), "invalid_share_code");
});

test("a page of large records stops at the byte limit", async () => {
  const recordsPerPage = MAX_PULL_BYTES / MAX_RECORD_BYTES;
  await pushRecords(device, createRecords(recordsPerPage + 1, MAX_RECORD_BYTES));
  expect((await pullRecords(device)).records).toHaveLength(recordsPerPage);
  expect((await pullBinaryRecords(device)).records).toHaveLength(recordsPerPage);
  expect((await pullToEnd(device)).records).toHaveLength(recordsPerPage + 1);
});

test("an interrupted upload is never visible and leaves no rows", async () => {
  const id = randomUUID();
  const { upload } = startStreamedUpload(server.url, device.token, id);
  upload.write(randomBytes(2 * MIB));
  await expect
    .poll(() => countRows(server, "media_chunks", device.accountId), POLL_OPTIONS)
    .toBe(2);
  expectError(await device.http.get(`/media/${id}`), "not_found");

  upload.destroy();
  await expect.poll(() => countRows(server, "media", device.accountId), POLL_OPTIONS).toBe(0);
});

test("more stalled uploads than pool connections do not block a push", async () => {
  const uploads = Array.from({ length: 15 }, () =>
    startStreamedUpload(server.url, device.token, randomUUID()),
  );
  uploads.forEach(({ upload }) => upload.write("partial"));
  await expect.poll(() => countRows(server, "media", device.accountId), POLL_OPTIONS).toBe(15);

  expect((await pushRecords(device, createRecords(1))).staleIds).toEqual([]);
  uploads.forEach(({ upload }) => upload.end());
  await Promise.all(uploads.map(({ status }) => status));
});
