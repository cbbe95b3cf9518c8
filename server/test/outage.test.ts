import { randomBytes, randomUUID } from "node:crypto";
import supertest from "supertest";
import { expect, onTestFinished, test } from "vitest";
import { MIB } from "../src/config/limits";
import {
  createRecords,
  type Device,
  downloadMedia,
  expectError,
  pullBinaryRecords,
  pullRecords,
  pushRecords,
  sendBinaryPull,
  sendPush,
  signInWithKey,
  uploadMedia,
} from "./support/client";
import { startDatabaseProxy } from "./support/databaseProxy";
import { createProductionEnvironment, spawnProductionServer } from "./support/serverProcess";
import { startStreamedUpload } from "./support/streamedUpload";
import { countRows, startSecondInstance, useTestServer } from "./support/testServer";

const POLL_OPTIONS = { timeout: 30_000 };
const BLOCKED_BACKENDS =
  "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
const server = useTestServer();

/** Starts an upload through `url` and resolves once its first chunk is stored. */
async function startPartialUpload(url: string, device: Device, id: string) {
  const streamedUpload = startStreamedUpload(url, device.token, id);
  streamedUpload.upload.write(randomBytes(MIB));
  await expect
    .poll(() => countRows(server, "media_chunks", device.accountId), POLL_OPTIONS)
    .toBe(1);
  return streamedUpload;
}

async function expectUploadToBeRepeatable(device: Device, id: string) {
  expectError(await device.http.get(`/media/${id}`), "not_found");
  await uploadMedia(device, id, Buffer.from("complete")).expect(204);
  expect(String(await downloadMedia(device, id))).toBe("complete");
}

async function spawnKillableServer() {
  const environment = createProductionEnvironment(server.databaseUrl);
  const { url, pid, result, stop } = await spawnProductionServer("src/index.ts", environment);
  onTestFinished(async () => void (await stop()));

  async function killServer() {
    process.kill(Number(pid), "SIGKILL");
    await result;
  }
  return { url, killServer };
}

test("requests get 503 during a database outage and succeed after it", async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startSecondInstance(server, { databaseUrl: proxy.databaseUrl });
  const device = await signInWithKey(instance);

  proxy.setOnline(false);
  expectError(await supertest(instance.url).get("/health"), "database_unavailable");
  expectError(await device.http.get("/sync").expect("Retry-After", "5"), "database_unavailable");

  proxy.setOnline(true);
  expect((await pushRecords(device, createRecords(1))).staleIds).toEqual([]);
});

test("a push whose connection is terminated gets 503 and can be sent again", async () => {
  const device = await signInWithKey(server);
  const [{ cursor }, records] = [await pullRecords(device), createRecords(1)];
  const blocker = await server.pool.connect();
  await blocker.query("BEGIN; SELECT FROM accounts FOR UPDATE");

  const blockedPush = Promise.resolve(sendPush(device, cursor, records));
  const terminateBlockedBackends = () =>
    server.pool.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`);
  await expect.poll(terminateBlockedBackends, POLL_OPTIONS).toMatchObject({ rowCount: 1 });
  blocker.release(true);

  expectError(await blockedPush, "database_unavailable");
  await sendPush(device, cursor, records).expect(200);
});

test.each(["is terminated", "is cut"])(
  "a binary pull whose connection %s gets 503 and can be sent again",
  async (fault) => {
    const proxy = await startDatabaseProxy(server.databaseUrl);
    const instance = await startSecondInstance(server, { databaseUrl: proxy.databaseUrl });
    const [device, records] = [await signInWithKey(instance), createRecords(1)];
    await pushRecords(device, records);
    const blocker = await server.pool.connect();
    await blocker.query("BEGIN; LOCK records");
    const blockedPull = Promise.resolve(sendBinaryPull(device));
    await expect
      .poll(() => server.pool.query(`SELECT FROM ${BLOCKED_BACKENDS}`), POLL_OPTIONS)
      .toMatchObject({ rowCount: 1 });

    if (fault === "is cut") proxy.setOnline(false);
    else await server.pool.query(`SELECT pg_terminate_backend(pid) FROM ${BLOCKED_BACKENDS}`);
    expectError(await blockedPull, "database_unavailable");

    blocker.release(true);
    proxy.setOnline(true);
    expect((await pullBinaryRecords(device)).records).toEqual(records);
  },
);

test("an upload during which PostgreSQL stops gets 503 and can be sent again", async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const instance = await startSecondInstance(server, { databaseUrl: proxy.databaseUrl });
  const [device, id] = [await signInWithKey(instance), randomUUID()];
  const { upload, status } = await startPartialUpload(instance.url, device, id);

  proxy.setOnline(false);
  upload.end("rest");
  expect(await status).toBe(503);

  proxy.setOnline(true);
  await expectUploadToBeRepeatable(device, id);
});

test("an upload during which the server is killed is not visible and can be sent again", async () => {
  const { url, killServer } = await spawnKillableServer();
  const [device, id] = [await signInWithKey(server), randomUUID()];
  await startPartialUpload(url, device, id);

  await killServer();

  await expectUploadToBeRepeatable(device, id);
});

test("a push during which the server is killed is applied once when it is sent again", async () => {
  const { url, killServer } = await spawnKillableServer();
  const device = await signInWithKey(server);
  const [{ cursor }, records, pushId] = [await pullRecords(device), createRecords(3), randomUUID()];
  // This lock stops the push after it has locked the account.
  const blocker = await server.pool.connect();
  await blocker.query("BEGIN; LOCK records IN SHARE MODE");
  const http = supertest.agent(url).auth(device.token, { type: "bearer" });
  const interruptedPush = sendPush({ ...device, http }, cursor, records, pushId).catch(() => null);
  await expect
    .poll(() => server.pool.query(`SELECT FROM ${BLOCKED_BACKENDS}`), POLL_OPTIONS)
    .toMatchObject({ rowCount: 1 });

  await killServer();
  blocker.release(true);

  expect(await interruptedPush).toBeNull();
  await sendPush(device, cursor, records, pushId).expect(200);
  expect(await pullRecords(device)).toMatchObject({ records, totalCount: 3 });
});
