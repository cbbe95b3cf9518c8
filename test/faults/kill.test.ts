import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { range } from "es-toolkit";

import { completeActivity } from "../../src/database/activityWrites";
import { countRows } from "../../src/database/countRows";
import type { Notebook } from "../../src/database/Notebook";
import { openNotebook } from "../../src/database/openNotebook";
import { updateRecord } from "../../src/models/recordChange";
import { createKillableDatabase } from "../support/createKillableDatabase";
import {
  createTestDevice,
  createTestDeviceServices,
  openTestDevice,
  syncInOrder,
} from "../support/createTestDevice";
import { storeTestRecords } from "../support/createTestNotebook";
import { LUCIA, TRIO, TRIO_RECORDS } from "../support/createTrioNotebook";
import { importTestFile } from "../support/importTestFile";
import { buildTestActivity } from "../support/recordBuilders";
import { setUpStandInApi } from "../support/standInApi";

const getApi = setUpStandInApi();
const directory = mkdtempSync(path.join(tmpdir(), "ledgerline-kill-"));
const rehearsal = buildTestActivity({ groupId: TRIO.id });

afterAll(() => rmSync(directory, { recursive: true }));

/**
 * Kills `operation` before each of its statements in turn, then lets it finish. Returns the distinct
 * row counts of `sources` that the next launch finds.
 */
async function listCountsAfterKills(
  operation: (notebook: Notebook) => Promise<unknown>,
  sources: string[],
): Promise<number[][]> {
  const database = createKillableDatabase(directory);
  const launchApp = async () => openNotebook(await database.openDatabase());
  let notebook = await launchApp();
  await storeTestRecords(notebook, { ...TRIO_RECORDS, activity: [rehearsal] });

  const outcomes = new Map<string, number[]>();
  for (let statementCount = 0, isKilled = true; isKilled; statementCount++) {
    // A cache of one page makes SQLite write uncommitted pages to the log.
    await notebook.write((transaction) => transaction.execute("PRAGMA cache_size = 1"));
    isKilled = await database.killAfter(statementCount, () => operation(notebook));
    notebook = await launchApp();
    const counts = await notebook.read((reader) =>
      Promise.all(sources.map((source) => countRows(reader, source))),
    );
    outcomes.set(counts.join(), counts);
  }
  return [...outcomes.values()];
}

test("a kill during Complete leaves the rehearsal planned or completed with all attendance", async () => {
  const outcomes = await listCountsAfterKills(
    (notebook) =>
      notebook.write((transaction) =>
        completeActivity(transaction, { activity: rehearsal, isStored: true }),
      ),
    ["records WHERE status = 'completed'", "records WHERE type = 'participation'", "sync_queue"],
  );

  expect(outcomes).toEqual([
    [0, 0, 6],
    [1, 3, 9],
  ]);
});

test("a kill during an import leaves none or all of its rows", async () => {
  const rows = range(100).map((index) => `Ana,Pupil ${index}`);

  const outcomes = await listCountsAfterKills(
    (notebook) => importTestFile(notebook, ["First name,Last name", ...rows].join("\n")),
    ["records WHERE type = 'student'", "sync_queue"],
  );

  expect(outcomes).toEqual([
    [3, 6],
    [103, 106],
  ]);
});

test("a kill at any point of a sync loses neither device's edit and reports no conflict", async () => {
  const database = createKillableDatabase(directory);
  const services = {
    ...createTestDeviceServices(getApi().url),
    openDatabase: database.openDatabase,
  };
  let phone = await createTestDevice(getApi(), { services, records: TRIO_RECORDS });
  const tablet = await createTestDevice(getApi());

  for (let statementCount = 0, isKilled = true; isKilled; statementCount++) {
    const [level, notes] = [`Level ${statementCount}`, `Note ${statementCount}`];
    await tablet.write(updateRecord("student", LUCIA.id, { level }));
    await tablet.sync();
    await phone.write(updateRecord("student", LUCIA.id, { notes }));

    isKilled = await database.killAfter(statementCount, phone.sync);
    phone = await openTestDevice(services);
    await syncInOrder(phone, tablet);

    for (const device of [phone, tablet]) {
      expect(await device.getRecord("student", LUCIA.id)).toMatchObject({ level, notes });
      expect([await device.getPendingCount(), await device.getReplacedEdits()]).toEqual([0, []]);
    }
  }
});
