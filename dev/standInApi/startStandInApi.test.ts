import { randomBytes, randomUUID } from "node:crypto";
import axios, { type AxiosInstance } from "axios";
import { hashShareCode } from "../../server/src/crypto/shareCode";
import type { components } from "../../src/services/api/generated/schema";
import { startStandInApi, type StandInApi } from "./startStandInApi";

type Schemas = components["schemas"];

const EMAIL = "teacher@example.org";
const SHARE_CODE = "7K3M9QXD2HVB5TNW";

let api: StandInApi;
let client: AxiosInstance;

beforeEach(async () => {
  api = await startStandInApi();
  client = axios.create({ baseURL: api.url, adapter: "http", proxy: false, validateStatus: null });
  await client.post("/auth/code", { email: EMAIL, language: "en" });
  const code = api.getSignInCode(EMAIL);
  const { data } = await client.post<Schemas["VerifyResponse"]>("/auth/verify", {
    email: EMAIL,
    code,
  });
  client.defaults.headers.Authorization = `Bearer ${data.token}`;
  await client.put("/account/key", { keyVerifier: randomBytes(32).toString("base64") });
});

afterEach(() => api.close());

test("an injected question arrives in the inbox", async () => {
  await client.post("/share-codes", { code: hashShareCode(SHARE_CODE) });
  await client.post("/stand-in/questions", { shareCode: SHARE_CODE, text: "Which fingering?" });

  const { data } = await client.get<Schemas["InboxResponse"]>("/inbox");
  expect(data.items).toMatchObject([{ shareCodeHash: hashShareCode(SHARE_CODE) }]);
});

test("a question for an unknown share code is refused", async () => {
  const response = await client.post("/stand-in/questions", { shareCode: SHARE_CODE, text: "Hi" });
  expect(response.status).toBe(403);
});

test("a restore drops what was written after the backup", async () => {
  const backup = api.createBackup();
  await client.put(`/media/${randomUUID()}`, randomBytes(1_500_000));
  expect((await client.get<Schemas["MediaList"]>("/media")).data.media).toHaveLength(1);

  api.restoreBackup(backup);
  expect((await client.get("/media")).data).toEqual({ media: [] });
});

test("an interceptor answers in place of the routes", async () => {
  api.setInterceptor((_request, response) => response.sendStatus(502));
  expect((await client.get("/sync")).status).toBe(502);
});

test("deleting the sessions makes the token invalid", async () => {
  api.deleteSessions();
  expect((await client.get("/sync")).status).toBe(401);
});
