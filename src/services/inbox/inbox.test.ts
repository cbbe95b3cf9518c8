import { type CompanionClient, createCompanionClient } from "../../../dev/createCompanionClient";
import { changeTestCourse, NEXT_COURSE_ID } from "../../../test/support/changeTestCourse";
import {
  createTestDevice,
  signInTestDevice,
  syncInOrder,
  type TestDevice,
} from "../../../test/support/createTestDevice";
import { buildTestStudent, COURSE } from "../../../test/support/recordBuilders";
import {
  dropRequest,
  dropResponse,
  interceptOnce,
  setUpStandInApi,
} from "../../../test/support/standInApi";
import { saveReply } from "../../database/inbox/replies";
import {
  createShareCode,
  revokeShareCodes,
  selectShareCodes,
} from "../../database/inbox/shareCodes";
import { markAllItemsRead, selectInboxEntries } from "../../database/inbox/sharedItems";
import { deleteStudents, withdrawStudents } from "../../database/students";
import { createId } from "../../models/ids";
import { createRecord, deleteRecord } from "../../models/recordChange";
import { buildShareCode } from "../../models/shareCode";
import { hasItemsOutsideCourse } from "./hasItemsOutsideCourse";

const getApi = setUpStandInApi();
const student = buildTestStudent();
const shareCode = buildShareCode(student.personId);
let phone: TestDevice;
let companion: CompanionClient;

beforeEach(async () => {
  phone = await createTestDevice(getApi(), {
    records: { student: [student], shareCode: [shareCode] },
  });
  companion = createCompanionClient(getApi().url, shareCode.code);
});

function readInbox(device: TestDevice, courseId = COURSE.id) {
  const request = { courseId, kind: null, isUnreadOnly: false, limit: 1_000 };
  return device.notebook.read((reader) => selectInboxEntries(reader, request));
}

async function readCodeStatuses(device: TestDevice) {
  const shareCodes = await device.notebook.read((reader) => selectShareCodes(reader));
  return shareCodes.map(({ status }) => status);
}

const postQuestion = (id?: string) => companion.postItem("question", { text: "Repeat?" }, id);

async function receiveQuestion() {
  const questionId = await postQuestion();
  await phone.sync();
  return questionId;
}

async function replyToNewestItem(device: TestDevice, text: string) {
  const [entry] = await readInbox(device);
  await device.notebook.write((transaction) =>
    saveReply(transaction, { itemId: entry!.item.id, text }),
  );
}

describe("incoming items", () => {
  test("items posted while the teacher was offline arrive once", async () => {
    const questionId = await postQuestion();
    await postQuestion(questionId);
    await companion.postItem("study", { minutes: 45, pieceTitle: "Sonata" });
    await companion.postItem("rehearsal", { minutes: 30 });

    interceptOnce(getApi(), "GET /inbox", dropResponse);
    await phone.trySync();
    await syncInOrder(phone, phone);

    const kinds = (await readInbox(phone)).map(({ item }) => item.kind);
    expect(kinds.sort()).toEqual(["question", "rehearsal", "study"]);
  });

  test("a backlog of more than one page arrives in one sync", async () => {
    for (let index = 0; index < 201; index++) await companion.postItem("study", { minutes: 5 });
    await phone.sync();
    expect(await readInbox(phone)).toHaveLength(201);
  }, 30_000);

  test("two devices that both receive an item end with one that stays read", async () => {
    const tablet = await createTestDevice(getApi());
    await postQuestion();
    await syncInOrder(phone, tablet);

    await phone.notebook.write((transaction) => markAllItemsRead(transaction, COURSE.id));
    await syncInOrder(tablet, phone, tablet, phone);

    for (const device of [phone, tablet]) {
      expect(await readInbox(device)).toMatchObject([{ item: { read: true } }]);
      expect(await device.getReplacedEdits()).toEqual([]);
    }
  });

  test("a device that signs in later does not recreate a deleted item", async () => {
    await receiveQuestion();
    const [entry] = await readInbox(phone);
    await phone.write(deleteRecord("sharedItem", entry!.item.id));
    await phone.sync();

    expect(await readInbox(await createTestDevice(getApi()))).toEqual([]);
  });

  test("an envelope that cannot be decrypted does not stop the others", async () => {
    await postQuestion();
    await companion.postItem("study", { minutes: 5 });
    interceptOnce(getApi(), "GET /inbox", (_request, response, next) => {
      const sendJson = response.json.bind(response);
      response.json = (page: { items: { ciphertext: string }[] }) => {
        page.items[0]!.ciphertext = "AQIDBA==";
        return sendJson(page);
      };
      next();
    });

    await phone.sync();

    expect(await readInbox(phone)).toMatchObject([{ item: { kind: "study" } }]);
  });
});

describe("replies", () => {
  test("a reply written offline is pending until the companion app can read it", async () => {
    const questionId = await receiveQuestion();
    await replyToNewestItem(phone, "Sí 🎻");
    interceptOnce(getApi(), "POST /inbox", dropRequest);
    await phone.trySync();
    expect(await readInbox(phone)).toMatchObject([{ replyStatus: "pending" }]);

    await phone.sync();

    expect(await readInbox(phone)).toMatchObject([{ replyStatus: "sent" }]);
    expect(await companion.getReply(questionId)).toBe("Sí 🎻");
  });

  test("after replies on two devices the student reads the one that both keep", async () => {
    const tablet = await createTestDevice(getApi());
    const questionId = await postQuestion();
    await syncInOrder(phone, tablet);
    await replyToNewestItem(phone, "Yes");
    await replyToNewestItem(tablet, "No");

    await syncInOrder(tablet, phone, tablet);

    const reply = await companion.getReply(questionId);
    for (const device of [phone, tablet]) {
      expect(await readInbox(device)).toMatchObject([{ item: { reply }, replyStatus: "sent" }]);
    }
  });

  test("a new device does not send past replies again", async () => {
    await receiveQuestion();
    await replyToNewestItem(phone, "Yes");
    await phone.sync();

    interceptOnce(getApi(), "POST /inbox", dropRequest);
    const tablet = await createTestDevice(getApi());

    expect(await readInbox(tablet)).toMatchObject([{ replyStatus: "sent" }]);
  });

  test("a reply to a question that the server lost is sent once it is posted again", async () => {
    const backup = getApi().createBackup();
    const questionId = await receiveQuestion();
    await replyToNewestItem(phone, "Yes");
    getApi().restoreBackup(backup);
    await phone.sync();
    expect(await readInbox(phone)).toMatchObject([{ replyStatus: "rejected" }]);

    await postQuestion(questionId);
    await phone.sync();

    expect(await companion.getReply(questionId)).toBe("Yes");
  });
});

describe("share codes", () => {
  test("a revocation is pending until the server confirms it", async () => {
    await phone.notebook.write((transaction) => revokeShareCodes(transaction, student.personId));
    expect(await readCodeStatuses(phone)).toEqual(["revoking"]);

    await phone.sync();

    expect(await readCodeStatuses(phone)).toEqual(["revoked"]);
    await expect(postQuestion()).rejects.toMatchObject({ status: 403 });
  });

  test("an item sent before its code was replaced still arrives", async () => {
    await postQuestion();
    await phone.notebook.write((transaction) => createShareCode(transaction, student.personId));

    await phone.sync();

    expect((await readCodeStatuses(phone)).sort()).toEqual(["active", "revoked"]);
    expect(await readInbox(phone)).toHaveLength(1);
  });

  test.each([
    ["withdrawing", withdrawStudents],
    ["deleting", deleteStudents],
  ])("%s a student revokes the code on the server", async (_name, removeStudents) => {
    await phone.notebook.write((transaction) => removeStudents(transaction, [student.id]));
    await phone.sync();
    await expect(postQuestion()).rejects.toMatchObject({ status: 403 });
  });

  test("a revocation that a server restore undid is sent again", async () => {
    const backup = getApi().createBackup();
    await phone.notebook.write((transaction) => revokeShareCodes(transaction, student.personId));
    await phone.sync();

    getApi().restoreBackup(backup);
    await phone.sync();

    await expect(postQuestion()).rejects.toMatchObject({ status: 403 });
  });

  test("a code of the previous account is marked without failing the sync", async () => {
    await phone.account.signOut();
    await signInTestDevice(phone, getApi(), "other@example.org");
    expect(await readCodeStatuses(phone)).toEqual(["taken"]);
  });
});

describe("course change", () => {
  test("a share code keeps working in the new course", async () => {
    await changeTestCourse(phone.notebook, { studentIds: [student.id] });
    await phone.sync();

    await receiveQuestion();

    expect(await readInbox(phone, NEXT_COURSE_ID)).toMatchObject([
      { student: { personId: student.personId, courseId: NEXT_COURSE_ID } },
    ]);
  });

  test("an item of a student who was not copied is reported until the code is revoked", async () => {
    await changeTestCourse(phone.notebook);
    await receiveQuestion();
    expect(await phone.notebook.read(hasItemsOutsideCourse)).toBe(true);

    await phone.notebook.write((transaction) => revokeShareCodes(transaction, student.personId));

    expect(await phone.notebook.read(hasItemsOutsideCourse)).toBe(false);
  });

  test("the items of a student who was not copied arrive once the student is", async () => {
    await changeTestCourse(phone.notebook);
    await receiveQuestion();

    await phone.write(
      createRecord("student", { ...student, id: createId(), courseId: NEXT_COURSE_ID }),
    );
    await phone.sync();

    expect(await readInbox(phone, NEXT_COURSE_ID)).toHaveLength(1);
  });

  test("a reply written before the change is still sent", async () => {
    const questionId = await receiveQuestion();
    await replyToNewestItem(phone, "Yes");

    await changeTestCourse(phone.notebook);
    await phone.sync();

    expect(await companion.getReply(questionId)).toBe("Yes");
  });
});
