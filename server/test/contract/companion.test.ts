import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { MAX_INBOX_PAGE_ITEMS } from "../../src/config/limits";
import { openEnvelope, sealEnvelope } from "../../src/crypto/envelope";
import { deriveInboxItemId } from "../../src/crypto/shareCode";
import {
  createQuestion,
  createShareCode,
  expectError,
  getReply,
  postItem,
  pullInbox,
  registerShareCode,
  signInWithKey,
  type Device,
} from "../support/client";
import { describeContract } from "./describeContract";

const PRACTICE = { date: "2027-01-10", minutes: 45, pieceTitle: "Élégie", text: "<b>Slow</b> 🎻" };

describeContract((api) => {
  let teacher: Device;
  let shareCode: string;
  let hash: string;

  beforeEach(async () => {
    teacher = await signInWithKey(api);
    ({ shareCode, hash } = await registerShareCode(teacher));
  });

  async function readPlaintexts() {
    return (await pullInbox(teacher)).items.map(({ id, ciphertext }) =>
      openEnvelope(
        { shareCode, purpose: "item", inboxItemId: id },
        Buffer.from(ciphertext, "base64"),
      ),
    );
  }

  function sendReply(device: Device, companionItemId: string, text: string) {
    const inboxItemId = deriveInboxItemId(hash, companionItemId);
    const envelope = sealEnvelope({ shareCode, purpose: "reply", inboxItemId }, { text });
    return device.http
      .post(`/inbox/${inboxItemId}/reply`)
      .send({ ciphertext: envelope.toString("base64") });
  }

  async function postQuestion(): Promise<string> {
    const question = createQuestion();
    await postItem(api, shareCode, question).expect(201);
    return question.id;
  }

  test.each(["study", "rehearsal", "question"])("a %s reaches the teacher", async (kind) => {
    await postItem(api, shareCode, { id: randomUUID(), kind, payload: PRACTICE }).expect(201);
    expect(await readPlaintexts()).toEqual([{ kind, payload: PRACTICE }]);
  });

  test("a question without minutes arrives with 0", async () => {
    await postQuestion();
    expect(await readPlaintexts()).toMatchObject([{ payload: { minutes: 0 } }]);
  });

  test("a code is accepted in lower case and with separators", async () => {
    const typedCode = shareCode.toLowerCase().replace(/.{4}(?!$)/g, "$&-");
    expect((await postItem(api, typedCode, createQuestion())).status).toBe(201);
  });

  test("an item id posted twice, in either letter case, is stored once", async () => {
    const question = createQuestion();
    await Promise.all(
      [question, { ...question, id: question.id.toUpperCase() }].map((item) =>
        postItem(api, shareCode, item).expect(201),
      ),
    );
    expect((await pullInbox(teacher)).items).toHaveLength(1);
  });

  test("two codes can use the same item id", async () => {
    const question = createQuestion();
    await postItem(api, shareCode, question);
    await postItem(api, (await registerShareCode(teacher)).shareCode, question);
    expect((await pullInbox(teacher)).items).toHaveLength(2);
  });

  test("a backlog longer than a page arrives once", async () => {
    const codes = await Promise.all(Array.from({ length: 5 }, () => registerShareCode(teacher)));
    const itemsPerCode = MAX_INBOX_PAGE_ITEMS / codes.length + 1;
    await Promise.all(
      codes.map(async (code) => {
        for (let index = 0; index < itemsPerCode; index++)
          await postItem(api, code.shareCode, createQuestion());
      }),
    );
    const first = await pullInbox(teacher);
    const second = await pullInbox(teacher, first.cursor);
    const third = await pullInbox(teacher, second.cursor);
    expect([first, second, third].map(({ items, hasMore }) => [items.length, hasMore])).toEqual([
      [MAX_INBOX_PAGE_ITEMS, true],
      [codes.length, false],
      [0, false],
    ]);
  });

  test("the companion reads the latest reply", async () => {
    const id = await postQuestion();
    expectError(await getReply(api, shareCode, id), "reply_pending");
    await sendReply(teacher, id, "Third finger").expect(204);
    await sendReply(teacher, id, "Fourth finger").expect(204);
    expect((await getReply(api, shareCode, id)).body).toEqual({ text: "Fourth finger" });
  });

  test("the inbox tells that an item has a reply", async () => {
    await sendReply(teacher, await postQuestion(), "Yes");
    expect((await pullInbox(teacher)).items).toMatchObject([{ hasReply: true }]);
  });

  test("another student's code cannot read a reply", async () => {
    const id = await postQuestion();
    await sendReply(teacher, id, "Yes");
    expectError(await getReply(api, (await registerShareCode(teacher)).shareCode, id), "not_found");
  });

  test("another account can neither read nor answer an item", async () => {
    const id = await postQuestion();
    const other = await signInWithKey(api);
    expect((await pullInbox(other)).items).toEqual([]);
    expectError(await sendReply(other, id, "Yes"), "not_found");
  });

  test("an oversized reply is refused", async () => {
    expectError(
      await sendReply(teacher, await postQuestion(), "a".repeat(40_000)),
      "payload_too_large",
    );
  });

  test.each(["", "0000000000000000"])("the unknown code '%s' gets 403", async (code) => {
    expectError(await postItem(api, code, createQuestion()), "invalid_share_code");
  });

  test("the hash of a code does not work as the code", async () => {
    expectError(await postItem(api, hash, createQuestion()), "invalid_share_code");
  });

  test("a revoked code gets 403, and only earlier items remain", async () => {
    const id = await postQuestion();
    await teacher.http.delete(`/share-codes/${hash}`).expect(204);
    expectError(await postItem(api, shareCode, createQuestion()), "invalid_share_code");
    expectError(await getReply(api, shareCode, id), "invalid_share_code");
    expect((await pullInbox(teacher)).items).toHaveLength(1);
  });

  test("registering a code twice lists it once", async () => {
    await teacher.http.post("/share-codes").send({ code: hash }).expect(201);
    expect((await teacher.http.get("/share-codes")).body).toEqual({
      shareCodes: [{ code: hash, isRevoked: false }],
    });
  });

  test("a code revoked before it was registered stays revoked", async () => {
    const code = createShareCode().hash;
    await teacher.http.delete(`/share-codes/${code}`).expect(204);
    expectError(await teacher.http.post("/share-codes").send({ code }), "share_code_revoked");
  });

  test("another account can neither take nor revoke a code", async () => {
    const { http } = await signInWithKey(api);
    expectError(await http.post("/share-codes").send({ code: hash }), "share_code_taken");
    await http.delete(`/share-codes/${hash}`);
    await postQuestion();
    expect((await pullInbox(teacher)).items).toHaveLength(1);
  });

  test.each([
    ["an unknown kind", "homework", {}],
    ["a date that does not exist", "study", { date: "2027-02-30" }],
    ["no minutes", "study", { minutes: undefined }],
    ["more minutes than a day has", "rehearsal", { minutes: 1441 }],
    ["fractional minutes", "study", { minutes: 1.5 }],
    ["a blank question", "question", { text: "  " }],
    ["too long a text", "question", { text: "a".repeat(4001) }],
  ])("an item with %s is refused", async (_name, kind, overrides) => {
    const item = { id: randomUUID(), kind, payload: { ...PRACTICE, ...overrides } };
    expectError(await postItem(api, shareCode, item), "invalid_request");
    expect((await pullInbox(teacher)).items).toEqual([]);
  });
});
