import { randomBytes, randomUUID } from "node:crypto";
import supertest from "supertest";
import { expect, test } from "vitest";
import { sealEnvelope } from "../src/crypto/envelope";
import { deriveInboxItemId } from "../src/crypto/shareCode";
import {
  createEmail,
  createQuestion,
  createRecords,
  getReply,
  postItem,
  pushRecords,
  registerShareCode,
  requestCode,
  signInWithKey,
  uploadMedia,
} from "./support/client";
import { APP_ORIGIN, useTestServer } from "./support/testServer";

const QUESTION = "Is Lucía's fingering right?";
const REPLY = "Use the fourth finger";

const server = useTestServer();

/** Every row of every table as text; bytea columns appear in hex. */
async function dumpDatabase(): Promise<string> {
  const { rows: tables } = await server.pool.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const dumps = await Promise.all(
    tables.map(({ name }) => server.pool.query(`SELECT row::text FROM ${name} row`)),
  );
  return JSON.stringify(dumps.map(({ rows }) => rows as unknown));
}

async function useEveryFeature() {
  const teacher = await signInWithKey(server);
  await pushRecords(teacher, createRecords(1));
  await uploadMedia(teacher, randomUUID(), randomBytes(10));
  const { shareCode, hash } = await registerShareCode(teacher);
  const question = createQuestion(QUESTION);
  await postItem(server, shareCode, question).expect(201);
  const inboxItemId = deriveInboxItemId(hash, question.id);
  const envelope = sealEnvelope({ shareCode, purpose: "reply", inboxItemId }, { text: REPLY });
  await teacher.http
    .post(`/inbox/${inboxItemId}/reply`)
    .send({ ciphertext: envelope.toString("base64") });
  await getReply(server, shareCode, question.id).expect(200);
  await teacher.http.post("/sync").type("json").send(`{"note": ${QUESTION}`).expect(400);
  await teacher.http.delete(`/share-codes/${hash}`).expect(204);
  await teacher.http.get(`/share-codes/${hash}`).expect(404);
  return {
    teacher,
    hash,
    secrets: [teacher.token, teacher.keyVerifier, shareCode, QUESTION, REPLY],
  };
}

test("the database holds no token, key verifier, share code or shared text", async () => {
  const { secrets, hash } = await useEveryFeature();
  const dump = await dumpDatabase();
  expect(dump).toContain(hash);
  for (const secret of secrets) {
    expect(dump).not.toContain(secret);
    expect(dump).not.toContain(Buffer.from(secret).toString("hex"));
  }
});

test("a pending sign-in stores neither the code, the email nor the address", async () => {
  const email = createEmail();
  await requestCode(server, email).expect(204);
  const dump = await dumpDatabase();
  const code = server.getSignInCode(email);
  // Microseconds of a timestamp follow a period and could equal the code.
  expect(dump).not.toMatch(
    new RegExp(`(?<![\\w.])${code}\\b|${Buffer.from(code).toString("hex")}`),
  );
  expect(dump).not.toContain(email);
  expect(dump).not.toContain("127.0.0.1");
});

test("the log has route patterns and no secret, email or shared text", async () => {
  const { teacher, secrets, hash } = await useEveryFeature();
  const log = server.logLines.join("");
  expect(log).toContain('"route":"/share-codes/:code"');
  for (const secret of [
    ...secrets,
    hash,
    teacher.email,
    `"${server.getSignInCode(teacher.email)}"`,
  ]) {
    expect(log).not.toContain(secret);
  }
});

test("a deleted account leaves no row", async () => {
  const { teacher } = await useEveryFeature();
  await teacher.http.delete("/account").expect(204);
  const dump = await dumpDatabase();
  expect(dump).not.toContain(teacher.accountId);
  expect(dump).not.toContain(teacher.email);
});

test.each([
  [APP_ORIGIN, APP_ORIGIN],
  ["https://other.example.org", undefined],
])("a browser at %s gets the allowed origin %s", async (origin, expectedOrigin) => {
  const response = await supertest(server.url).get("/health").set("Origin", origin);
  expect(response.get("Access-Control-Allow-Origin")).toBe(expectedOrigin);
});
