import { range } from "es-toolkit";

import { selectRecords } from "../../src/database/selectRecords";
import { MAX_TEXT_LENGTH } from "../../src/models/fields";
import { createRecord, updateRecord } from "../../src/models/recordChange";
import { createStore } from "../../src/store/createStore";
import { studentsApi } from "../../src/store/studentsApi";
import { describeSaveError } from "../../src/translations/describeError";
import {
  createDevicePair,
  openTestDevice,
  syncInOrder,
  type TestDevice,
} from "../support/createTestDevice";
import { LUCIA } from "../support/createTrioNotebook";
import { importTestFile } from "../support/importTestFile";
import { buildTestStudent } from "../support/recordBuilders";
import { setUpStandInApi } from "../support/standInApi";

const STORAGE_FULL_MESSAGE = /storage is full/;
const getApi = setUpStandInApi();
const largeStudents = range(20).map(() => buildTestStudent({ notes: "x".repeat(MAX_TEXT_LENGTH) }));
let phone: TestDevice;
let tablet: TestDevice;

/** SQLite raises a limit below the current size to that size. */
async function setMaxPageCount({ services }: TestDevice, pageCount: number) {
  await (await services.openDatabase()).query(`PRAGMA max_page_count = ${pageCount}`);
}

const fillDisk = (device: TestDevice) => setMaxPageCount(device, 1);
const freeDisk = (device: TestDevice) => setMaxPageCount(device, 1_000_000);
const readStudents = ({ notebook }: TestDevice) =>
  notebook.read((reader) => selectRecords(reader, "student"));

beforeEach(async () => {
  ({ phone, tablet } = await createDevicePair(getApi(), { student: [LUCIA] }));
});

afterEach(() => jest.restoreAllMocks());

test("a form's save names the full disk, changes nothing and works once space is free", async () => {
  const store = await createStore(phone.notebook);
  // At three bytes a character, the record exceeds the free space of any one page.
  const edited = { ...LUCIA, notes: "♪".repeat(MAX_TEXT_LENGTH) };
  const edit = { original: LUCIA, edited, shouldMoveActivities: false };
  const submitForm = () => store.dispatch(studentsApi.endpoints.saveStudent.initiate(edit));
  await fillDisk(phone);

  expect(describeSaveError((await submitForm()).error)).toMatch(STORAGE_FULL_MESSAGE);
  expect(await readStudents(phone)).toEqual([LUCIA]);

  await freeDisk(phone);
  await submitForm();
  expect(await readStudents(phone)).toEqual([edited]);
});

test("an import names the full disk and stores no row", async () => {
  const rows = range(500).map((index) => `Ana,Pupil ${index}`);
  await fillDisk(phone);

  const message = await importTestFile(
    phone.notebook,
    ["First name,Last name", ...rows].join("\n"),
  ).catch(describeSaveError);

  expect(message).toMatch(STORAGE_FULL_MESSAGE);
  expect(await readStudents(phone)).toEqual([LUCIA]);
});

test("a sync names the full disk and completes both ways once space is free", async () => {
  await tablet.write(...largeStudents.map((student) => createRecord("student", student)));
  await tablet.sync();
  await phone.write(updateRecord("student", LUCIA.id, { level: "3" }));
  await fillDisk(phone);

  await phone.trySync();
  expect(phone.engine.state.getValue().failure).toBe("storageFull");

  await freeDisk(phone);
  await syncInOrder(phone, tablet);
  expect(await readStudents(phone)).toHaveLength(largeStudents.length + 1);
  expect(await tablet.getRecord("student", LUCIA.id)).toMatchObject({ level: "3" });
});

describe("when no write succeeds", () => {
  beforeEach(() => {
    jest.spyOn(phone.notebook, "write").mockRejectedValue(new Error("database or disk is full"));
  });

  test("a refused session still ends the sync and asks for a sign-in", async () => {
    getApi().deleteSessions();

    await phone.trySync();

    expect(phone.engine.state.getValue().isSyncing).toBe(false);
    expect(phone.account.state.getValue()?.status).toBe("expired");
  });

  test("a device that signs out has no session at its next launch", async () => {
    await expect(phone.account.signOut()).rejects.toThrow("disk is full");

    expect((await openTestDevice(phone.services)).account.getSession()).toBeNull();
  });
});
