import supertest from "supertest";
import { expect, test } from "vitest";
import {
  createRecords,
  expectError,
  pullRecords,
  pushRecords,
  sendPush,
  signInWithKey,
} from "./support/client";
import { startDatabaseProxy } from "./support/databaseProxy";
import { startSecondInstance, useTestServer } from "./support/testServer";

const server = useTestServer();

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
    server.pool.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  await expect.poll(terminateBlockedBackends, { timeout: 30_000 }).toMatchObject({ rowCount: 1 });
  blocker.release(true);

  expectError(await blockedPush, "database_unavailable");
  await sendPush(device, cursor, records).expect(200);
});
