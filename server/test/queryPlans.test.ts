import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { SELECT_PAGE, WRITE_PUSH } from "../src/models/records";
import { createRecords, pushRecords, signInWithKey } from "./support/client";
import { useTestServer } from "./support/testServer";

// A new account is absent from the planner's statistics during its first, largest sync.
const NEW_ACCOUNT_ID = randomUUID();

const server = useTestServer();

beforeAll(async () => {
  const device = await signInWithKey(server);
  for (let index = 0; index < 3; index++) await pushRecords(device, createRecords(1000));
  await server.pool.query("ANALYZE records");
});

async function listScannedIndexes(statement: string, values: unknown[]) {
  const { rows } = await server.pool.query(`EXPLAIN ${statement}`, values);
  return JSON.stringify(rows).match(/(?<=Index Scan using )records_\w+/g);
}

test("a new account's push finds its records by primary key", async () => {
  const ids = [randomUUID(), randomUUID()];
  const values = [NEW_ACCOUNT_ID, randomUUID(), 0, ids, [1, 1], "AAAA,AAAA"];
  expect(await listScannedIndexes(WRITE_PUSH, values)).toEqual(["records_pkey"]);
});

test("a new account's pull reads the sequence index", async () => {
  const values = [NEW_ACCOUNT_ID, 0, 1000, 1_000_000];
  expect(await listScannedIndexes(SELECT_PAGE, values)).toEqual(["records_by_sequence"]);
});
