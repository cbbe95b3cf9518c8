import { randomUUID } from "node:crypto";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { buildBinaryPageQuery, SELECT_PAGE, WRITE_PUSH } from "../src/models/records";
import { createRecords, pushRecords, signInWithKey } from "./support/client";
import { startTestServer, useTestServer, type TestServer } from "./support/testServer";

// A new account is absent from the planner's statistics during its first, largest sync.
const NEW_ACCOUNT_ID = randomUUID();

const server = useTestServer();

beforeAll(async () => {
  const device = await signInWithKey(server);
  for (let index = 0; index < 3; index++) await pushRecords(device, createRecords(1000));
  await server.pool.query("ANALYZE records");
});

async function listScannedIndexes({ pool }: TestServer, statement: string, values: unknown[]) {
  const { rows } = await pool.query(`EXPLAIN ${statement}`, values);
  return JSON.stringify(rows).match(/(?<=Index Scan using )records_\w+/g);
}

test("a new account's push finds its records by primary key", async () => {
  const ids = [randomUUID(), randomUUID()];
  const values = [NEW_ACCOUNT_ID, randomUUID(), 0, ids, [1, 1], "AAAA,AAAA"];
  expect(await listScannedIndexes(server, WRITE_PUSH, values)).toEqual(["records_pkey"]);
});

test("a new account's pull reads the sequence index", async () => {
  const values = [NEW_ACCOUNT_ID, 0, 1000];
  expect(await listScannedIndexes(server, SELECT_PAGE, values)).toEqual(["records_by_sequence"]);
});

test("a pull reads the sequence index in order before the table has statistics", async () => {
  const newServer = await startTestServer();
  onTestFinished(() => newServer.close());
  await newServer.pool.query("ALTER TABLE records SET (autovacuum_enabled = false)");
  const device = await signInWithKey(newServer);
  await newServer.pool.query(
    `INSERT INTO records (account_id, id, updated_at, sequence, ciphertext)
     SELECT $1, gen_random_uuid(), 0, sequence, $2 FROM generate_series(1, 20000) sequence`,
    [device.accountId, Buffer.alloc(400)],
  );

  const values = [device.accountId, 0, 1000];
  expect(await listScannedIndexes(newServer, SELECT_PAGE, values)).toEqual(["records_by_sequence"]);
  const binaryQuery = buildBinaryPageQuery(device.accountId, 0, 2000);
  expect(await listScannedIndexes(newServer, binaryQuery, [])).toEqual(["records_by_sequence"]);
});
