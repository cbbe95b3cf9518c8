import { range } from "es-toolkit";

import {
  createDevicePair,
  createTestDevice,
  openTestDevice,
  signInTestDevice,
  syncInOrder,
  type TestDevice,
} from "../../../test/support/createTestDevice";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../../test/support/recordBuilders";
import { dropResponse, interceptOnce, setUpStandInApi } from "../../../test/support/standInApi";
import { archiveCourse } from "../../database/archiveCourse";
import { selectActiveCourse } from "../../database/courses";
import { restoreReplacedEdit } from "../../database/sync/restoreReplacedEdit";
import { selectSyncNotices } from "../../database/sync/syncNotices";
import { selectCursor } from "../../database/sync/syncState";
import { selectVersions } from "../../database/versions";
import { MAX_TEXT_LENGTH } from "../../models/fields";
import { createId } from "../../models/ids";
import { buildParticipation } from "../../models/participation";
import { createRecord, deleteRecord, updateRecord } from "../../models/recordChange";
import type { RecordVersion } from "../../models/recordVersion";
import type { Student } from "../../models/student";
import { encryptRecord } from "../crypto/recordEncryption";

const getApi = setUpStandInApi();
const slot = buildTestSlot();
const student = buildTestStudent({ classSlots: [slot] });

const createPair = () => createDevicePair(getApi(), { student: [student] });
const editStudent = (device: TestDevice, fields: Partial<Student>) =>
  device.write(updateRecord("student", student.id, fields));
const getStudent = (device: TestDevice) => device.getRecord("student", student.id);
const getNotices = (device: TestDevice) => device.notebook.read(selectSyncNotices);

async function restoreFirstEdit(device: TestDevice) {
  const [edit] = await device.getReplacedEdits();
  await device.notebook.write((transaction) => restoreReplacedEdit(transaction, edit!));
}

/** Pushes what no device of this version would: `fields` replace those of the student's version. */
async function pushRawVersion(
  device: TestDevice,
  fields: Partial<RecordVersion>,
  isCorrupt = false,
) {
  const { api, cipher } = device.account.getSession()!;
  const updatedAt = Date.now() + 60_000;
  const version = { id: student.id, type: "student", data: student, isDeleted: false, updatedAt };
  const record = await encryptRecord(cipher, { ...version, ...fields });
  const records = [isCorrupt ? { ...record, updatedAt: updatedAt + 1 } : record];
  const cursor = (await device.notebook.read(selectCursor))!;
  await api.pushRecords({ pushId: createId(), cursor, records });
}

afterEach(() => jest.restoreAllMocks());

describe("transfer", () => {
  test("the server holds no name, field or entity type", async () => {
    await createPair();

    const [account] = getApi().createBackup().accounts.values();
    const storedBytes = [...account!.records.values()].map(({ record }) =>
      Buffer.from(record.ciphertext, "base64"),
    );

    expect(storedBytes).toHaveLength(2);
    expect(Buffer.concat(storedBytes).toString()).not.toMatch(/Ferrer|lastName|student/);
  });

  test("an edit after a lost response does not conflict with the device's own push", async () => {
    const { phone, tablet } = await createPair();
    await editStudent(phone, { level: "3" });
    interceptOnce(getApi(), "POST /sync", dropResponse);
    await phone.trySync();
    await editStudent(phone, { level: "4" });

    await syncInOrder(await openTestDevice(phone.services), tablet);

    expect(await getStudent(tablet)).toMatchObject({ level: "4" });
    expect(await phone.getReplacedEdits()).toEqual([]);
  });

  test("a device whose clock is a day behind can still edit", async () => {
    const { phone, tablet } = await createPair();
    jest.spyOn(Date, "now").mockReturnValue(Date.now() - 86_400_000);

    await editStudent(tablet, { level: "3" });
    await syncInOrder(tablet, phone);

    expect(await getStudent(phone)).toMatchObject({ level: "3" });
  });

  test("a record above the size limit stays queued while the others sync", async () => {
    const { phone, tablet } = await createPair();
    const room = "x".repeat(MAX_TEXT_LENGTH);
    const largeStudent = buildTestStudent({
      classSlots: range(30).map(() => buildTestSlot({ room })),
    });
    await phone.write(createRecord("student", largeStudent));
    await editStudent(phone, { level: "3" });

    await syncInOrder(phone, tablet);

    expect(await getStudent(tablet)).toMatchObject({ level: "3" });
    expect(phone.engine.state.getValue().oversizedCount).toBe(1);
  });
});

describe("conflicts", () => {
  test("completing a class does not erase an absence entered on another device", async () => {
    const activity = buildTestActivity({ studentId: student.id });
    const { phone, tablet } = await createDevicePair(getApi(), {
      student: [student],
      activity: [activity],
    });
    const participation = buildParticipation(activity, student.id);
    const creation = createRecord("participation", participation);
    await phone.write(
      creation,
      updateRecord("participation", participation.id, { attendance: "absent" }),
    );
    await tablet.write(creation);

    await syncInOrder(tablet, phone, tablet);

    expect(await tablet.getRecord("participation", participation.id)).toMatchObject({
      attendance: "absent",
    });
    expect(await phone.getReplacedEdits()).toEqual([]);
  });

  test("restoring a replaced slot edit changes only that value, on every device", async () => {
    const { phone, tablet } = await createPair();
    await editStudent(phone, { classSlots: [{ ...slot, room: "3" }] });
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + 1_000);
    await editStudent(tablet, { classSlots: [{ ...slot, room: "4", durationMin: 45 }] });
    await syncInOrder(tablet, phone);

    await restoreFirstEdit(phone);
    await syncInOrder(phone, tablet);

    expect((await getStudent(tablet))?.classSlots).toEqual([
      { ...slot, room: "3", durationMin: 45 },
    ]);
  });

  test("a deletion wins over a later edit, which can be restored", async () => {
    const { phone, tablet } = await createPair();
    await phone.write(deleteRecord("student", student.id));
    await editStudent(tablet, { notes: "New bow" });
    await syncInOrder(phone, tablet);
    expect(await getStudent(tablet)).toBeNull();

    await restoreFirstEdit(tablet);
    await syncInOrder(tablet, phone);

    expect(await getStudent(phone)).toEqual({ ...student, notes: "New bow" });
  });

  describe.each(["deleting", "adding"])("when the %s device syncs first", (firstDevice) => {
    async function syncAfter(change: (device: TestDevice) => Promise<void>) {
      const { phone, tablet } = await createPair();
      await change(phone);
      await tablet.write(createRecord("activity", buildTestActivity({ studentId: student.id })));
      const [first, second] = firstDevice === "deleting" ? [phone, tablet] : [tablet, phone];
      await syncInOrder(first, second);
      return second;
    }

    test("a class planned for a student deleted elsewhere lists the student as replaced", async () => {
      const device = await syncAfter((phone) => phone.write(deleteRecord("student", student.id)));

      expect(await device.getReplacedEdits()).toMatchObject([
        { data: student, lostValue: { kind: "record" } },
      ]);
    });

    test("a class planned in a course archived elsewhere is reported", async () => {
      const device = await syncAfter((phone) =>
        phone.notebook.write((transaction) => archiveCourse(transaction, COURSE.id)),
      );

      expect((await getNotices(device)).coursesWithArchivedWork).toMatchObject([{ id: COURSE.id }]);
    });
  });

  test("archiving a course on both devices reports nothing", async () => {
    const { phone, tablet } = await createPair();
    for (const { notebook } of [phone, tablet]) {
      await notebook.write((transaction) => archiveCourse(transaction, COURSE.id));
    }

    await syncInOrder(phone, tablet);

    expect(await getNotices(tablet)).toMatchObject({
      coursesWithArchivedWork: [],
      replacedEditCount: 0,
    });
  });

  test("two devices that each started a course keep both and open the same one", async () => {
    const phone = await createTestDevice(getApi(), { records: {} });
    const tablet = await createTestDevice(getApi(), {
      records: { course: [{ ...COURSE, id: createId() }] },
    });

    await phone.sync();

    expect((await getNotices(phone)).openCourses).toHaveLength(2);
    expect(await phone.notebook.read(selectActiveCourse)).toEqual(
      await tablet.notebook.read(selectActiveCourse),
    );
  });
});

describe("records that this version cannot use", () => {
  test("a record that fails authentication is counted and changes nothing", async () => {
    const { phone, tablet } = await createPair();
    await pushRawVersion(phone, { isDeleted: true }, true);

    await tablet.sync();

    expect(await getStudent(tablet)).toEqual(student);
    expect((await getNotices(tablet)).unreadableCount).toBe(1);
  });

  test("an edit replaces a corrupt server version", async () => {
    const { phone, tablet } = await createPair();
    await pushRawVersion(phone, {}, true);
    await editStudent(tablet, { level: "3" });

    await syncInOrder(tablet, phone);

    expect(await getStudent(phone)).toMatchObject({ level: "3" });
    expect((await getNotices(tablet)).unreadableCount).toBe(0);
  });

  test("an edit waits while only a newer app can read the server version", async () => {
    const { phone, tablet } = await createPair();
    await pushRawVersion(phone, { data: { ...student, level: ["a future format"] } });
    await editStudent(tablet, { notes: "New bow" });

    await tablet.sync();

    expect(await getStudent(tablet)).toMatchObject({ notes: "New bow" });
    expect(await tablet.getPendingCount()).toBe(1);
  });

  test("a record of an unknown entity type is stored", async () => {
    const { phone, tablet } = await createPair();
    const id = createId();
    await pushRawVersion(phone, { id, type: "invoice", data: { id, amount: 40 } });

    await tablet.sync();

    const versions = await tablet.notebook.read((reader) => selectVersions(reader, [id]));
    expect(versions.get(id)).toMatchObject({ type: "invoice", data: { amount: 40 } });
  });
});

describe("refusals", () => {
  test("a 401 ends the session and keeps the queue for the next sign-in", async () => {
    const { phone } = await createPair();
    await editStudent(phone, { level: "3" });
    getApi().deleteSessions();
    await phone.trySync();
    expect(phone.account.state.getValue()?.status).toBe("expired");

    await signInTestDevice(phone, getApi());

    expect(await getStudent(await createTestDevice(getApi()))).toMatchObject({ level: "3" });
  });

  test("no request is sent before Retry-After has passed", async () => {
    const { phone } = await createPair();
    let requestCount = 0;
    getApi().setInterceptor((_request, response) => {
      requestCount++;
      response.status(429).set("Retry-After", "120").json({ code: "rate_limited" });
    });

    await phone.trySync();
    await phone.trySync();

    expect(requestCount).toBe(1);
  });

  test("a full account is reported and the edit stays queued", async () => {
    const { phone } = await createPair();
    await editStudent(phone, { level: "3" });
    interceptOnce(getApi(), "POST /sync", (_request, response) =>
      response.status(413).json({ code: "quota_exceeded" }),
    );

    await phone.trySync();

    expect(phone.engine.state.getValue().failure).toBe("quota");
    expect(await phone.getPendingCount()).toBe(1);
  });

  test("a page from a captive portal is a failure that changes nothing", async () => {
    const { phone } = await createPair();
    await editStudent(phone, { level: "3" });
    interceptOnce(getApi(), "POST /sync", (_request, response) =>
      response.send("<html>Log in</html>"),
    );

    await phone.trySync();

    expect(phone.engine.state.getValue().failure).toBe("unreachable");
    expect(await phone.getPendingCount()).toBe(1);
  });

  test("after a server restore the device uploads what the server lost", async () => {
    const { phone } = await createPair();
    const backup = getApi().createBackup();
    const newStudent = buildTestStudent();
    await phone.write(createRecord("student", newStudent));
    await editStudent(phone, { level: "3" });
    await phone.sync();

    getApi().restoreBackup(backup);
    await phone.sync();

    const newDevice = await createTestDevice(getApi());
    expect(await newDevice.getRecord("student", newStudent.id)).toEqual(newStudent);
    expect(await getStudent(newDevice)).toMatchObject({ level: "3" });
    expect(await phone.getReplacedEdits()).toMatchObject([
      { lostValue: { values: { level: "" } } },
    ]);
  });

  test("signing in to another account uploads the whole notebook to it", async () => {
    const { phone } = await createPair();
    await phone.account.signOut();

    await signInTestDevice(phone, getApi(), "other@example.org");

    const newDevice = await createTestDevice(getApi(), { email: "other@example.org" });
    expect(await getStudent(newDevice)).toEqual(student);
  });
});
