import { randomBytes, randomUUID } from "node:crypto";
import supertest, { type Response } from "supertest";
import { expect } from "vitest";
import { parseBinaryPage } from "../../../src/services/api/parseBinaryPage";
import { hashShareCode } from "../../src/crypto/shareCode";
import { verifyResponseSchema } from "../../src/schemas/auth";
import { ERROR_STATUSES, errorSchema, type ErrorCode } from "../../src/schemas/errors";
import { inboxResponseSchema } from "../../src/schemas/inbox";
import {
  BINARY_MEDIA_TYPE,
  pullResponseSchema,
  pushResponseSchema,
  type SyncRecord,
} from "../../src/schemas/sync";
import type { TestApi } from "./testServer";

type Api = Omit<TestApi, "close">;

export type Device = Awaited<ReturnType<typeof signIn>>;

export const createEmail = () => `${randomUUID()}@example.org`;

export const createKeyVerifier = () => randomBytes(32).toString("base64");

export function createRecord(overrides: Partial<SyncRecord> = {}): SyncRecord {
  const ciphertext = randomBytes(100).toString("base64");
  return { id: randomUUID(), updatedAt: 1_800_000_000_000, ciphertext, ...overrides };
}

export function createRecords(count: number, byteLength = 100): SyncRecord[] {
  const ciphertext = randomBytes(byteLength).toString("base64");
  return Array.from({ length: count }, () => createRecord({ ciphertext }));
}

export function createQuestion(text = "Which fingering in bar 12?") {
  return { id: randomUUID(), kind: "question", payload: { date: "2027-01-10", text } };
}

export function expectError(response: Response, code: ErrorCode): void {
  expect({ status: response.status, code: errorSchema.parse(response.body).code }).toEqual({
    status: ERROR_STATUSES[code],
    code,
  });
}

export function requestCode(api: Pick<Api, "url">, email: string, language = "en") {
  return supertest(api.url).post("/auth/code").send({ email, language });
}

export function verifyCode(api: Pick<Api, "url">, email: string, code: string) {
  return supertest(api.url).post("/auth/verify").send({ email, code, deviceName: "Tablet" });
}

export function getWrongCode(api: Api, email: string): string {
  return api.getSignInCode(email) === "000000" ? "000001" : "000000";
}

export async function signIn(api: Api, email = createEmail()) {
  await requestCode(api, email).expect(204);
  const response = await verifyCode(api, email, api.getSignInCode(email)).expect(200);
  const session = verifyResponseSchema.parse(response.body);
  const http = supertest.agent(api.url).auth(session.token, { type: "bearer" });
  return { ...session, email, http };
}

export async function signInWithKey(
  api: Api,
  email = createEmail(),
  keyVerifier = createKeyVerifier(),
) {
  const device = await signIn(api, email);
  await device.http.put("/account/key").send({ keyVerifier }).expect(204);
  return { ...device, keyVerifier };
}

export async function pullRecords({ http }: Device, since?: string, limit?: number) {
  const response = await http.get("/sync").query({ since, limit }).expect(200);
  return pullResponseSchema.parse(response.body);
}

export function sendBinaryPull({ http }: Device, since?: string, limit?: number) {
  return http.get("/sync").query({ since, limit }).accept(BINARY_MEDIA_TYPE);
}

/** Reads the body with the app's parser, and returns it in the shape of a JSON page. */
export async function pullBinaryRecords(device: Device, since?: string, limit?: number) {
  const response = await sendBinaryPull(device, since, limit).expect(200);
  const page = parseBinaryPage(response.body as Buffer);
  const records = page.records.map((record) => ({
    ...record,
    ciphertext: Buffer.from(record.ciphertext).toString("base64"),
  }));
  return { ...page, records };
}

export function sendPush(
  { http }: Device,
  cursor: string,
  records: unknown[],
  pushId: string = randomUUID(),
) {
  return http.post("/sync").send({ pushId, cursor, records });
}

export async function pullToEnd(device: Device, since?: string) {
  let page = await pullRecords(device, since);
  const records = [...page.records];
  while (page.hasMore) {
    page = await pullRecords(device, page.cursor);
    records.push(...page.records);
  }
  return { records, cursor: page.cursor };
}

/** Pulls first, as a device does. */
export async function pushRecords(device: Device, records: SyncRecord[]) {
  const { cursor } = await pullToEnd(device);
  return pushResponseSchema.parse((await sendPush(device, cursor, records).expect(200)).body);
}

export function uploadMedia({ http }: Device, id: string, content: Buffer) {
  return http.put(`/media/${id}`).type("application/octet-stream").send(content);
}

export async function downloadMedia({ http }: Device, id: string): Promise<Buffer> {
  return (await http.get(`/media/${id}`).responseType("blob").expect(200)).body as Buffer;
}

export async function pullInbox({ http }: Device, since?: string) {
  return inboxResponseSchema.parse((await http.get("/inbox").query({ since }).expect(200)).body);
}

export function createShareCode() {
  // Hex digits are a subset of Crockford base32.
  const shareCode = randomBytes(8).toString("hex").toUpperCase();
  return { shareCode, hash: hashShareCode(shareCode) };
}

export async function registerShareCode({ http }: Device) {
  const { shareCode, hash } = createShareCode();
  await http.post("/share-codes").send({ code: hash }).expect(201);
  return { shareCode, hash };
}

export function postItem(api: Pick<Api, "url">, shareCode: string, item: object) {
  return supertest(api.url).post("/companion/items").set("X-Share-Code", shareCode).send(item);
}

export function getReply(api: Pick<Api, "url">, shareCode: string, itemId: string) {
  return supertest(api.url).get(`/companion/items/${itemId}/reply`).set("X-Share-Code", shareCode);
}
