import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { DEFAULT_STORAGE_QUOTA_BYTES, MIB } from "../src/config/limits";
import { deleteExpiredRows } from "../src/models/maintenance";
import {
  createEmail,
  createRecords,
  expectError,
  pushRecords,
  requestCode,
  signIn,
  signInWithKey,
  uploadMedia,
  verifyCode,
} from "./support/client";
import { countRows, useTestServer } from "./support/testServer";

const server = useTestServer();

/** Moves a stored time into the past, which has the effect of advancing the clock. */
async function backdateColumn(table: string, column: string, interval: string) {
  await server.pool.query(`UPDATE ${table} SET ${column} = ${column} - $1::interval`, [interval]);
}

function runMaintenance() {
  return deleteExpiredRows({ pool: server.pool, storageQuotaBytes: DEFAULT_STORAGE_QUOTA_BYTES });
}

test.each([
  ["9 minutes", 200],
  ["10 minutes", 400],
])("a code sent %s ago gets status %i", async (age, status) => {
  const email = createEmail();
  await requestCode(server, email);
  await backdateColumn("sign_in_codes", "expires_at", age);
  expect((await verifyCode(server, email, server.getSignInCode(email))).status).toBe(status);
});

test("a session unused for 180 days is refused", async () => {
  const { http } = await signInWithKey(server);
  await backdateColumn("sessions", "last_seen_at", "181 days");
  expectError(await http.get("/sync"), "unauthorized");
});

test("using a session extends it", async () => {
  const { http } = await signInWithKey(server);
  await backdateColumn("sessions", "last_seen_at", "179 days");
  await http.get("/sync");
  await backdateColumn("sessions", "last_seen_at", "179 days");
  expect((await http.get("/sync")).status).toBe(200);
});

test.each([
  ["167 hours", 1],
  ["168 hours", 0],
])("%s after a deletion request, %i record remains", async (age, recordCount) => {
  const owner = await signInWithKey(server);
  await pushRecords(owner, createRecords(1));
  await (await signIn(server, owner.email)).http.post("/account/deletion-request");
  await backdateColumn("accounts", "deletion_scheduled_at", age);
  await runMaintenance();
  expect(await countRows(server, "records", owner.accountId)).toBe(recordCount);
});

test("maintenance removes an upload that a crash left incomplete, and no complete one", async () => {
  const device = await signInWithKey(server);
  const [abandonedId, completeId] = [randomUUID(), randomUUID()];
  await uploadMedia(device, abandonedId, Buffer.alloc(2 * MIB));
  await uploadMedia(device, completeId, Buffer.alloc(1));
  await server.pool.query("UPDATE media SET is_complete = false WHERE id = $1", [abandonedId]);
  await backdateColumn("media", "created_at", "3 hours");
  await runMaintenance();
  expect(await countRows(server, "media_chunks", device.accountId)).toBe(1);
});
