import { bytesToHex } from "@noble/hashes/utils.js";

import { createNodeCipher } from "../../../test/fakes/createNodeCipher";
import { decryptEnvelope, deriveEnvelopeKey, hashShareCode } from "./envelope";

// The test vector of docs/companion-api.md.
const CODE = "7K3M9QXD2HVB5TNW";
const ITEM_ID = "492d70e0-0e1a-5980-a979-2704c8f891eb";
const ENVELOPE = "ATg+f+XCphYMycPLIPFYyzz4ExM8uL5WP/w1GYjT5pEKTDqdjz2UBpZ3jQ==";

async function decryptTestVector(purpose: "item" | "reply") {
  const cipher = await createNodeCipher(deriveEnvelopeKey(CODE));
  return decryptEnvelope({ cipher, purpose, itemId: ITEM_ID }, ENVELOPE);
}

test("the code's hash matches the test vector", () => {
  expect(hashShareCode(CODE)).toBe(
    "38342bd34de43a63418fdfcba8321cd425938dd4e1228a0244590c7222eaab72",
  );
});

test("the key matches the test vector", () => {
  expect(bytesToHex(deriveEnvelopeKey(CODE))).toBe(
    "eb813609425878a4918181053df2a608ec93c16b747b87a0f125beee048e99f0",
  );
});

test("the test vector decrypts to its reply", async () => {
  expect(await decryptTestVector("reply")).toEqual({ text: "Yes" });
});

test("a reply is not accepted as an item", async () => {
  await expect(decryptTestVector("item")).rejects.toThrow();
});
