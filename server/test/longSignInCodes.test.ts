import type { Response } from "supertest";
import { beforeEach, expect, test, vi } from "vitest";
import { DEV_RATE_LIMITS } from "../dev/rateLimits";
import { ApiError } from "../src/ApiError";
import { DEFAULT_RATE_LIMITS } from "../src/config/limits";
import type { Mailer } from "../src/services";
import { createEmail, expectError, requestCode, verifyCode } from "./support/client";
import { startSecondInstance, useTestServer } from "./support/testServer";

const WRONG_LONG_CODE = "0".repeat(18);

// No limit per address, as for a client with many addresses.
const rateLimits = {
  ...DEV_RATE_LIMITS,
  codeRequestsPerEmail: DEFAULT_RATE_LIMITS.codeRequestsPerEmail,
};
const server = useTestServer({ rateLimits });
let email: string;

beforeEach(async () => {
  email = createEmail();
  await server.pool.query("DELETE FROM long_sign_in_codes");
});

function sendConcurrently<Result>(count: number, send: () => PromiseLike<Result>) {
  return Promise.all(Array.from({ length: count }, send));
}

const exhaustCodeRequests = () => sendConcurrently(5, () => requestCode(server, email));
const exhaustGuesses = () => sendConcurrently(20, () => verifyCode(server, email, "000000"));

function expectLongCodeRequired(response: Response) {
  expectError(response, "rate_limited");
  expect(response.body).toMatchObject({ requiresLongCode: true });
}

async function requestLongCode(): Promise<string> {
  await exhaustGuesses();
  expectLongCodeRequired(await requestCode(server, email));
  return server.getSignInCode(email);
}

async function advancePeriods(periodCount: number) {
  await server.pool.query(
    `UPDATE long_sign_in_codes
     SET period = period - $1, expires_at = expires_at - $1 * interval '10 minutes'`,
    [periodCount],
  );
}

test.each([
  ["code requests", exhaustCodeRequests],
  ["guesses", exhaustGuesses],
])(
  "an email whose %s are exhausted signs in with an 18-digit code",
  async (_name, exhaustLimit) => {
    await exhaustLimit();
    expectLongCodeRequired(await requestCode(server, email));

    expect(server.getSignInCode(email)).toMatch(/^\d{18}$/);
    await verifyCode(server, email, server.getSignInCode(email)).expect(200);
  },
);

test("a 6-digit attempt past the limit on guesses is told that a long code is required", async () => {
  await exhaustGuesses();
  expectLongCodeRequired(await verifyCode(server, email, "000000"));
});

test("wrong guesses and further requests leave a long code valid", async () => {
  const code = await requestLongCode();
  const responses = await sendConcurrently(30, () => verifyCode(server, email, WRONG_LONG_CODE));
  await exhaustCodeRequests();

  responses.forEach((response) => expectError(response, "invalid_code"));
  await verifyCode(server, email, code).expect(200);
});

test("the long code of the next period leaves the previous one valid", async () => {
  const code = await requestLongCode();
  await advancePeriods(1);

  expect(await requestLongCode()).not.toBe(code);
  await verifyCode(server, email, code).expect(200);
});

test("a long code expires after two periods", async () => {
  const code = await requestLongCode();
  await advancePeriods(2);
  expectError(await verifyCode(server, email, code), "invalid_code");
});

test("a long code works once, even when sent concurrently", async () => {
  const code = await requestLongCode();
  const responses = await sendConcurrently(4, () => verifyCode(server, email, code));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
});

test("a long code does not sign in another email", async () => {
  expectError(await verifyCode(server, createEmail(), await requestLongCode()), "invalid_code");
});

test("many requests send one long code a period", async () => {
  const sendSignInCode = vi.fn<Mailer["sendSignInCode"]>();
  const instance = await startSecondInstance(server, { rateLimits, mailer: { sendSignInCode } });
  await exhaustGuesses();
  await sendConcurrently(20, () => requestCode(instance, email));

  // A period can end among the requests.
  expect(sendSignInCode.mock.calls.length).toBeOneOf([1, 2]);
});

test("a long code that could not be emailed is replaced at the next request", async () => {
  const sendSignInCode = () => Promise.reject(new ApiError("mail_unavailable", "SMTP is down"));
  const instance = await startSecondInstance(server, { rateLimits, mailer: { sendSignInCode } });
  await exhaustGuesses();
  expectError(await requestCode(instance, email), "mail_unavailable");

  await verifyCode(server, email, await requestLongCode()).expect(200);
});
