import supertest from "supertest";
import { expect, test } from "vitest";
import {
  createEmail,
  expectError,
  getWrongCode,
  requestCode,
  signIn,
  verifyCode,
} from "../support/client";
import { describeContract } from "./describeContract";

describeContract((api) => {
  test("the health check needs no session", async () => {
    expect((await supertest(api.url).get("/health")).body).toEqual({ status: "ok" });
  });

  test("a code request is answered alike for a known and an unknown email", async () => {
    const known = await requestCode(api, (await signIn(api)).email);
    const unknown = await requestCode(api, createEmail());
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test("an email reaches the same account in any letter case", async () => {
    const { email, accountId } = await signIn(api);
    await requestCode(api, ` ${email.toUpperCase()} `).expect(204);
    const response = await verifyCode(api, email, api.getSignInCode(email));
    expect(response.body).toMatchObject({ accountId });
  });

  test("a code works once, even when sent concurrently", async () => {
    const email = createEmail();
    await requestCode(api, email);
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => verifyCode(api, email, api.getSignInCode(email))),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test("the fifth attempt can still succeed", async () => {
    const email = createEmail();
    await requestCode(api, email);
    for (let attempt = 1; attempt < 5; attempt++) {
      expectError(await verifyCode(api, email, getWrongCode(api, email)), "invalid_code");
    }
    expect((await verifyCode(api, email, api.getSignInCode(email))).status).toBe(200);
  });

  test("only five of many concurrent attempts are compared with the code", async () => {
    const email = createEmail();
    await requestCode(api, email);
    const responses = await Promise.all(
      Array.from({ length: 15 }, () => verifyCode(api, email, getWrongCode(api, email))),
    );
    expect(responses.filter(({ text }) => text.includes("invalid_code"))).toHaveLength(5);
    expectError(await verifyCode(api, email, api.getSignInCode(email)), "too_many_attempts");
  });

  test("a code does not sign in another email", async () => {
    const email = createEmail();
    await requestCode(api, email);
    expectError(await verifyCode(api, createEmail(), api.getSignInCode(email)), "code_expired");
  });

  test.each([
    ["an invalid email", { email: "teacher", language: "en" }],
    ["an email with a header", { email: "a@example.org\r\nBcc: b@example.org", language: "en" }],
    ["an unknown language", { email: "a@example.org", language: "pt" }],
    ["truncated JSON", '{"email":'],
    ["no body", undefined],
  ])("a code request with %s is refused", async (_name, body) => {
    const response = await supertest(api.url).post("/auth/code").type("json").send(body);
    expectError(response, "invalid_request");
  });

  test("an oversized body is refused", async () => {
    expectError(await requestCode(api, "a".repeat(100_000)), "payload_too_large");
  });

  test("an unknown route gets a JSON error", async () => {
    expectError(await supertest(api.url).get("/unknown"), "not_found");
  });

  test("a path with invalid percent-encoding is refused", async () => {
    expectError(await supertest(api.url).get("/media/%E0%A4%A"), "invalid_request");
  });
});
