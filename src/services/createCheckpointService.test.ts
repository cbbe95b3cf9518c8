import { mkdtempSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { createSqliteConnection } from "../../test/fakes/createSqliteConnection";
import { storeTestRecords } from "../../test/support/createTestNotebook";
import { openNotebook } from "../database/openNotebook";
import { CHECKPOINT_DELAY_MS, createCheckpointService } from "./createCheckpointService";

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "ledgerline-checkpoint-"));
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
  rmSync(directory, { recursive: true });
});

test("the write-ahead log is emptied once writes pause", async () => {
  const databasePath = path.join(directory, "notebook.db");
  const getLogSize = () => statSync(`${databasePath}-wal`).size;
  const notebook = await openNotebook(createSqliteConnection(databasePath));
  createCheckpointService(notebook).start();
  await jest.advanceTimersByTimeAsync(CHECKPOINT_DELAY_MS);

  await storeTestRecords(notebook, {});
  expect(getLogSize()).toBeGreaterThan(0);
  await jest.advanceTimersByTimeAsync(CHECKPOINT_DELAY_MS);

  expect(getLogSize()).toBe(0);
});
