import { expect, test } from "vitest";
import { openEnvelope, sealEnvelope, type EnvelopeContext } from "../src/crypto/envelope";
import { deriveInboxItemId, hashShareCode, normalizeShareCode } from "../src/crypto/shareCode";

// The test vector of docs/companion-api.md.
const CONTEXT: EnvelopeContext = {
  shareCode: "7K3M9QXD2HVB5TNW",
  purpose: "reply",
  inboxItemId: "492d70e0-0e1a-5980-a979-2704c8f891eb",
};
const ENVELOPE = Buffer.from(
  "ATg+f+XCphYMycPLIPFYyzz4ExM8uL5WP/w1GYjT5pEKTDqdjz2UBpZ3jQ==",
  "base64",
);

test("the documented envelope opens", () => {
  expect(openEnvelope(CONTEXT, ENVELOPE)).toEqual({ text: "Yes" });
});

test("the documented inbox item id is derived from the code and the item id", () => {
  const hash = hashShareCode(CONTEXT.shareCode);
  expect(deriveInboxItemId(hash, "0b0f6c1e-5d0a-4c59-9a53-6f0c2f6f7a11")).toBe(CONTEXT.inboxItemId);
});

test.each<Partial<EnvelopeContext>>([
  { shareCode: "7K3M9QXD2HVB5TNX" },
  { purpose: "item" },
  { inboxItemId: "492d70e0-0e1a-5980-a979-2704c8f891ec" },
])("an envelope does not open with %o", (overrides) => {
  expect(() => openEnvelope({ ...CONTEXT, ...overrides }, ENVELOPE)).toThrow("authenticate");
});

test("sealing one value twice gives different envelopes", () => {
  expect(sealEnvelope(CONTEXT, "text")).not.toEqual(sealEnvelope(CONTEXT, "text"));
});

test("letters that resemble digits are read as those digits", () => {
  expect(normalizeShareCode("o1il-O1IL ab")).toBe("01110111AB");
});
