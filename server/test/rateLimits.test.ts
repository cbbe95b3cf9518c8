import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { DEFAULT_RATE_LIMITS, type RateLimitName } from "../src/config/limits";
import {
  createEmail,
  createQuestion,
  expectError,
  getReply,
  getWrongCode,
  postItem,
  pullInbox,
  registerShareCode,
  requestCode,
  signIn,
  signInWithKey,
  verifyCode,
} from "./support/client";
import { startSecondInstance, useTestServer } from "./support/testServer";

const server = useTestServer({ rateLimits: DEFAULT_RATE_LIMITS });

beforeEach(async () => {
  await server.pool.query("DELETE FROM rate_limits");
});

function startWithLimit(name: RateLimitName, maxRequests: number, trustedProxyCount = 0) {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, [name]: { maxRequests, windowSeconds: 3600 } };
  return startSecondInstance(server, { rateLimits, trustedProxyCount });
}

test("the sixth code request for an email gets 429 with Retry-After and keeps the last code", async () => {
  const email = createEmail();
  for (let index = 0; index < 5; index++) await requestCode(server, email).expect(204);
  const lastCode = server.getSignInCode(email);
  const response = await requestCode(server, email);

  expectError(response, "rate_limited");
  expect(Number(response.get("Retry-After"))).toBeGreaterThan(3000);
  await verifyCode(server, email, lastCode).expect(200);
});

test("new codes do not give more than 20 guesses", async () => {
  const email = createEmail();
  for (let codeIndex = 0; codeIndex < 5; codeIndex++) {
    await requestCode(server, email).expect(204);
    await Promise.all(
      Array.from({ length: 4 }, () => verifyCode(server, email, getWrongCode(server, email))),
    );
  }
  expectError(await verifyCode(server, email, server.getSignInCode(email)), "rate_limited");
});

test("a request past the address limit gets 429 with Retry-After", async () => {
  const instance = await startWithLimit("signInRequestsPerAddress", 1);
  await requestCode(instance, createEmail()).expect(204);
  const response = await verifyCode(instance, createEmail(), "0".repeat(18));

  expectError(response, "rate_limited");
  expect(response.body).not.toHaveProperty("requiresLongCode");
  expect(Number(response.get("Retry-After"))).toBeGreaterThan(3000);
});

test("a successful sign-in resets the guess count", async () => {
  const instance = await startWithLimit("guessesPerEmail", 1);
  const { email, accountId } = await signIn(instance);
  expect((await signIn(instance, email)).accountId).toBe(accountId);
});

test("instances share their counters", async () => {
  const instance = await startWithLimit("codeRequestsPerEmail", 1);
  const email = createEmail();
  await requestCode(server, email).expect(204);
  expectError(await requestCode(instance, email), "rate_limited");
});

test.each([
  ["two addresses without a trusted proxy", 0, "192.0.2.1", "192.0.2.2", 429],
  ["two addresses behind a proxy", 1, "192.0.2.1", "192.0.2.2", 204],
  ["a forged first hop behind a proxy", 1, "192.0.2.1", "192.0.2.2, 192.0.2.1", 429],
  ["an address and its IPv6 mapping", 1, "192.0.2.1", "::ffff:192.0.2.1", 429],
  ["two addresses of one IPv6 /64", 1, "2001:db8::1", "2001:db8::2", 429],
  ["two IPv6 networks", 1, "2001:db8:0:1::1", "2001:db8:0:2::1", 204],
])(
  "the address limit handles X-Forwarded-For with %s",
  async (_name, proxyCount, first, second, status) => {
    const instance = await startWithLimit("signInRequestsPerAddress", 1, proxyCount);
    await requestCode(instance, createEmail()).set("X-Forwarded-For", first).expect(204);
    const response = await requestCode(instance, createEmail()).set("X-Forwarded-For", second);
    expect(response.status).toBe(status);
  },
);

test("a session without the key cannot use up the requests of the sessions that have it", async () => {
  const instance = await startWithLimit("requestsPerAccount", 2);
  const owner = await signInWithKey(instance);
  const { http } = await signIn(instance, owner.email);
  await http.get("/sync");
  expectError(await http.get("/sync"), "rate_limited");
  await owner.http.get("/sync").expect(200);
});

test("items past a share code's limit are not stored, and other codes still work", async () => {
  const instance = await startWithLimit("itemsPerShareCode", 1);
  const teacher = await signInWithKey(instance);
  const { shareCode } = await registerShareCode(teacher);
  await postItem(instance, shareCode, createQuestion()).expect(201);

  expectError(await postItem(instance, shareCode, createQuestion()), "rate_limited");
  await postItem(instance, (await registerShareCode(teacher)).shareCode, createQuestion());
  expect((await pullInbox(teacher)).items).toHaveLength(2);
});

test("reply reads are limited per share code", async () => {
  const instance = await startWithLimit("replyReadsPerShareCode", 1);
  const { shareCode } = await registerShareCode(await signInWithKey(instance));
  await getReply(instance, shareCode, randomUUID());
  expectError(await getReply(instance, shareCode, randomUUID()), "rate_limited");
});

test("unknown share codes count against the address", async () => {
  const instance = await startWithLimit("companionRequestsPerAddress", 1);
  await postItem(instance, "0000000000000000", createQuestion());
  expectError(await postItem(instance, "0000000000000001", createQuestion()), "rate_limited");
});
