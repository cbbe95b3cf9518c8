import { randomUUID } from "node:crypto";
import supertest from "supertest";
import { expect, test } from "vitest";
import { OPERATIONS } from "../../dev/openapi/operations";
import { deletionScheduleSchema, sessionListSchema } from "../../src/schemas/account";
import {
  createKeyVerifier,
  createQuestion,
  createRecord,
  expectError,
  postItem,
  pullRecords,
  pushRecords,
  registerShareCode,
  signIn,
  signInWithKey,
} from "../support/client";
import { describeContract } from "./describeContract";

const DAY_MS = 86_400_000;

function listOperations(...accessLevels: string[]) {
  return Object.values(OPERATIONS)
    .filter(({ access }) => accessLevels.includes(access))
    .map(({ method, path }) => ({ method, path, url: path.replace(/{\w+}/, randomUUID()) }));
}

describeContract((api) => {
  test.each(listOperations("session", "key"))(
    "$method $path needs a valid token",
    async ({ method, url }) => {
      const request = supertest(api.url)[method](url);
      expectError(await request.auth("unknown", { type: "bearer" }), "unauthorized");
    },
  );

  test.each(listOperations("key"))("$method $path needs the key", async ({ method, url }) => {
    const device = await signIn(api, (await signInWithKey(api)).email);
    expectError(await device.http[method](url), "key_required");
  });

  test("sign-in tells whether the account has a key", async () => {
    const first = await signInWithKey(api);
    const second = await signIn(api, first.email);
    expect([first.hasKey, second.hasKey]).toEqual([false, true]);
  });

  test("a different key is refused and grants nothing", async () => {
    const { http } = await signIn(api, (await signInWithKey(api)).email);
    expectError(
      await http.put("/account/key").send({ keyVerifier: createKeyVerifier() }),
      "key_mismatch",
    );
    expectError(await http.get("/sync"), "key_required");
  });

  test("only one of two keys registered concurrently is accepted", async () => {
    const first = await signIn(api);
    const responses = await Promise.all(
      [first, await signIn(api, first.email)].map(({ http }) =>
        http.put("/account/key").send({ keyVerifier: createKeyVerifier() }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
  });

  test("the session list has the account's devices and marks the current one", async () => {
    const first = await signInWithKey(api);
    const second = await signIn(api, first.email);
    const { sessions } = sessionListSchema.parse((await first.http.get("/sessions")).body);
    expect(sessions).toMatchObject([
      { id: first.sessionId, deviceName: "Tablet", isCurrent: true, hasKey: true },
      { id: second.sessionId, isCurrent: false, hasKey: false },
    ]);
  });

  test("a device signs another one out", async () => {
    const first = await signInWithKey(api);
    const second = await signInWithKey(api, first.email, first.keyVerifier);
    await first.http.delete(`/sessions/${second.sessionId}`).expect(204);
    expectError(await second.http.get("/sync"), "unauthorized");
  });

  test("a session without the key can sign itself out", async () => {
    const { http, sessionId } = await signIn(api);
    await http.delete(`/sessions/${sessionId}`).expect(204);
    expectError(await http.get("/sync"), "unauthorized");
  });

  test("another account's session cannot be deleted", async () => {
    const [owner, other] = [await signInWithKey(api), await signInWithKey(api)];
    expectError(await other.http.delete(`/sessions/${owner.sessionId}`), "not_found");
    await owner.http.get("/sync").expect(200);
  });

  test("deleting the account ends its sessions, share codes and records", async () => {
    const device = await signInWithKey(api);
    await pushRecords(device, [createRecord()]);
    const { shareCode } = await registerShareCode(device);
    await device.http.delete("/account").expect(204);

    expectError(await device.http.get("/sync"), "unauthorized");
    expectError(await postItem(api, shareCode, createQuestion()), "invalid_share_code");
    expect((await pullRecords(await signInWithKey(api, device.email))).records).toEqual([]);
  });

  test("a deletion request without the key is scheduled 7 days ahead", async () => {
    const { http } = await signIn(api, (await signInWithKey(api)).email);
    const response = await http.post("/account/deletion-request").expect(202);
    const { deletionScheduledAt } = deletionScheduleSchema.parse(response.body);
    expect((deletionScheduledAt - Date.now()) / DAY_MS).toBeCloseTo(7, 1);
  });

  test("a repeated deletion request keeps its date", async () => {
    const { http } = await signIn(api);
    const first = await http.post("/account/deletion-request");
    expect((await http.post("/account/deletion-request")).body).toEqual(first.body);
  });

  test("a sync with the key cancels a deletion request", async () => {
    const owner = await signInWithKey(api);
    await (await signIn(api, owner.email)).http.post("/account/deletion-request");
    expect((await signIn(api, owner.email)).deletionScheduledAt).not.toBeNull();

    await pullRecords(owner);
    expect((await signIn(api, owner.email)).deletionScheduledAt).toBeNull();
  });
});
