import { randomBytes } from "node:crypto";

import { range } from "es-toolkit";

import { generateNotebook } from "../../../dev/notebooks/generateNotebook";
import { changeTestCourse } from "../../../test/support/changeTestCourse";
import { TEST_WALL_CLOCK } from "../../../test/support/clock";
import {
  createDevicePair,
  createTestDevice,
  createTestDeviceServices,
  openTestDevice,
  signInTestDevice,
  syncInOrder,
  TEST_RECOVERY_KEY,
  type TestDevice,
} from "../../../test/support/createTestDevice";
import { storeTestRecords, type TestRecords } from "../../../test/support/createTestNotebook";
import { readAllVersions } from "../../../test/support/readAllVersions";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestStudent,
  COURSE,
} from "../../../test/support/recordBuilders";
import { setUpStandInApi } from "../../../test/support/standInApi";
import { deletePiece } from "../../database/pieces";
import { deleteStudents } from "../../database/students";
import type { FilePath } from "../../interfaces/FileStore";
import { buildContact } from "../../models/contact";
import { createId } from "../../models/ids";
import { buildPiece } from "../../models/piece";
import { deleteRecord, updateRecord } from "../../models/recordChange";
import { CHUNK_BYTE_COUNT } from "../crypto/encryptedFile";
import { createRecoveryKey, deriveEncryptionKey } from "../crypto/recoveryKey";
import { getScorePath } from "../media/scoreFiles";
import { createBackup } from "./createBackup";
import { restoreBackup } from "./restoreBackup";

const PICKED_PATH: FilePath = "temporary/picked";
const SCORE_ID = createId();
const SCORE = randomBytes(2 * CHUNK_BYTE_COUNT + 17);
const student = buildTestStudent({ level: "Grade 3" });
const piece = buildPiece({ title: "Chaconne", pdfRef: SCORE_ID });
const RECORDS = { student: [student], piece: [piece] };

const getApi = setUpStandInApi();

async function openDevice(records?: TestRecords): Promise<TestDevice> {
  const device = await openTestDevice(createTestDeviceServices(getApi().url));
  if (records) {
    await storeTestRecords(device.notebook, records);
    await device.services.files.write(getScorePath(SCORE_ID), SCORE);
  }
  return device;
}

async function buildContext({ notebook, services }: TestDevice, key = TEST_RECOVERY_KEY) {
  const cipher = await services.createCipher(deriveEncryptionKey(key));
  return { notebook, files: services.files, cipher };
}

async function readFile({ services: { files } }: TestDevice, path: FilePath): Promise<Buffer> {
  return Buffer.from(await files.read(path, 0, (await files.getByteCount(path)) ?? 0));
}

async function backUpDevice(device: TestDevice): Promise<Buffer> {
  return readFile(device, (await createBackup(await buildContext(device), device.media)).path);
}

async function restoreDevice(device: TestDevice, bytes: Uint8Array, key = TEST_RECOVERY_KEY) {
  await device.services.files.write(PICKED_PATH, bytes);
  return restoreBackup(await buildContext(device, key), PICKED_PATH);
}

async function listPaths({ services: { files } }: TestDevice): Promise<FilePath[]> {
  const storedFiles = [...(await files.list("scores")), ...(await files.list("temporary"))];
  return storedFiles.map(({ path }) => path);
}

test("a backup restores to an identical notebook, with its archive and scores", async () => {
  const demo = generateNotebook("demo", TEST_WALL_CLOCK);
  const extraPieces = range(1_000).map((index) => buildPiece({ title: `Étude ${index}` }));
  const source = await openDevice({ ...demo, piece: [...demo.piece, ...extraPieces, piece] });
  await source.write(deleteRecord("piece", demo.piece[0]!.id));
  const studentIds = demo.student.map(({ id }) => id);
  await changeTestCourse(source.notebook, { sourceCourseId: demo.course[0]!.id, studentIds });
  const device = await openDevice();

  await restoreDevice(device, await backUpDevice(source));

  expect(await readAllVersions(device.notebook)).toEqual(await readAllVersions(source.notebook));
  expect((await readFile(device, getScorePath(SCORE_ID))).equals(SCORE)).toBe(true);
});

test("the file shows no name, and no plaintext copy stays behind", async () => {
  const device = await openDevice(RECORDS);
  const { path } = await createBackup(await buildContext(device), device.media);
  expect((await readFile(device, path)).includes("Ferrer")).toBe(false);
  expect(await listPaths(device)).toEqual([getScorePath(SCORE_ID), path]);
});

test("a score that is only in the account is downloaded into the backup", async () => {
  const phone = await openDevice(RECORDS);
  await signInTestDevice(phone, getApi());
  const tablet = await createTestDevice(getApi());
  const backup = await createBackup(await buildContext(tablet), tablet.media);
  expect(backup).toMatchObject({ scoreCount: 1, missingScoreCount: 0 });
});

test("a score that cannot be found is counted as missing", async () => {
  const device = await openDevice({ piece: [{ ...piece, pdfRef: createId() }] });
  const backup = await createBackup(await buildContext(device), device.media);
  expect(backup).toMatchObject({ scoreCount: 0, missingScoreCount: 1 });
});

test("restoring overwrites no later edit", async () => {
  const device = await openDevice(RECORDS);
  const bytes = await backUpDevice(device);
  await device.write(updateRecord("student", student.id, { level: "Grade 4" }));

  expect(await restoreDevice(device, bytes)).toEqual({ recordCount: 0, scoreCount: 0 });
  expect(await device.getRecord("student", student.id)).toMatchObject({ level: "Grade 4" });
});

test("a restored deletion reaches the other devices", async () => {
  const { phone, tablet } = await createDevicePair(getApi(), { student: [student] });
  const bytes = await backUpDevice(phone);
  await phone.write(deleteRecord("student", student.id));
  await syncInOrder(phone, tablet);

  await restoreDevice(phone, bytes);
  await syncInOrder(phone, tablet);

  expect(await tablet.getRecord("student", student.id)).toEqual(student);
});

test("a restored student rejoins their groups and contacts on every device", async () => {
  const noah = buildTestStudent({ firstName: "Noah" });
  const group = buildTestGroup({ studentIds: [student.id, noah.id] });
  const contact = buildContact({ name: "Elena", studentIds: [student.id] });
  const records = { student: [student, noah], group: [group], contact: [contact] };
  const { phone, tablet } = await createDevicePair(getApi(), records);
  const bytes = await backUpDevice(phone);
  await phone.write(updateRecord("group", group.id, { name: "Solo", studentIds: [student.id] }));
  await phone.notebook.write((transaction) => deleteStudents(transaction, [student.id]));
  await syncInOrder(phone, tablet);

  await restoreDevice(phone, bytes);
  await syncInOrder(phone, tablet);

  expect(await tablet.getRecord("contact", contact.id)).toEqual(contact);
  expect(await tablet.getRecord("group", group.id)).toMatchObject({
    name: "Solo",
    studentIds: [student.id],
  });
});

test("a restored piece returns to the activities that listed it", async () => {
  const activity = buildTestActivity({ studentId: student.id, pieceIds: [piece.id] });
  const device = await openDevice({ ...RECORDS, activity: [activity] });
  const bytes = await backUpDevice(device);
  await device.notebook.write((transaction) =>
    deletePiece(transaction, { courseId: COURSE.id, pieceId: piece.id }),
  );

  await restoreDevice(device, bytes);

  expect(await device.getRecord("activity", activity.id)).toEqual(activity);
});

test("signing in after a restore keeps the account's later edits", async () => {
  const phone = await createTestDevice(getApi(), { records: { student: [student] } });
  const bytes = await backUpDevice(phone);
  await phone.write(updateRecord("student", student.id, { level: "Grade 4" }));
  await phone.sync();
  const device = await openDevice();

  await restoreDevice(device, bytes);
  await signInTestDevice(device, getApi());

  expect(await device.getRecord("student", student.id)).toMatchObject({ level: "Grade 4" });
});

describe("a refused restore changes nothing", () => {
  async function expectUnchanged(device: TestDevice) {
    expect(await readAllVersions(device.notebook)).toEqual([]);
    expect(await listPaths(device)).toEqual([PICKED_PATH]);
  }

  function flipBits(bytes: Buffer, offset: number): Buffer {
    bytes.writeUInt8(bytes.readUInt8(offset) ^ 0b10, offset);
    return bytes;
  }

  test.each<[string, (bytes: Buffer) => Buffer, string]>([
    ["another kind of file", () => Buffer.from("%PDF-1.7"), "notBackup"],
    ["an empty file", () => Buffer.alloc(0), "notBackup"],
    ["a newer format", (bytes) => flipBits(bytes, 17), "newerFormat"],
    ["a changed byte", (bytes) => flipBits(bytes, bytes.length - 40), "damaged"],
    ["a truncated header", (bytes) => bytes.subarray(0, 30), "damaged"],
    ["a missing last chunk", (bytes) => bytes.subarray(0, 83 + CHUNK_BYTE_COUNT + 28), "damaged"],
  ])("%s", async (_name, changeBytes, problem) => {
    const bytes = changeBytes(await backUpDevice(await openDevice(RECORDS)));
    const device = await openDevice();
    await expect(restoreDevice(device, bytes)).rejects.toMatchObject({ problem });
    await expectUnchanged(device);
  });

  test("a changed byte in a score that the device already has", async () => {
    const device = await openDevice(RECORDS);
    const bytes = await backUpDevice(device);
    await device.write(deleteRecord("student", student.id));
    await expect(restoreDevice(device, flipBits(bytes, bytes.length - 40))).rejects.toMatchObject({
      problem: "damaged",
    });
    expect(await device.getRecord("student", student.id)).toBeNull();
  });

  test("a wrong key", async () => {
    const bytes = await backUpDevice(await openDevice(RECORDS));
    const device = await openDevice();
    await expect(restoreDevice(device, bytes, createRecoveryKey())).rejects.toMatchObject({
      problem: "wrongKey",
    });
    await expectUnchanged(device);
  });

  test("a damaged chunk that follows stored records", async () => {
    const pieces = range(6_000).map((index) => buildPiece({ title: `Étude ${index}` }));
    const bytes = await backUpDevice(await openDevice({ piece: pieces }));
    const device = await openDevice();
    await expect(restoreDevice(device, flipBits(bytes, bytes.length - 40))).rejects.toMatchObject({
      problem: "damaged",
    });
    await expectUnchanged(device);
  });

  test("a full disk while a score is stored", async () => {
    const bytes = await backUpDevice(await openDevice(RECORDS));
    const device = await openDevice();
    jest.spyOn(device.services.files, "move").mockRejectedValue(new Error("No space left"));
    await expect(restoreDevice(device, bytes)).rejects.toThrow("No space left");
    await expectUnchanged(device);
  });
});
