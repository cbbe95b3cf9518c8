import { createHash } from "node:crypto";
import { v5 as createUuidV5 } from "uuid";

const INBOX_ITEM_NAMESPACE = "6f1d3c52-8a47-4e0b-9d35-2b7c41e9a8f0";

/** Applies Crockford's decoding rules, so that a code typed by hand matches the canonical form. */
export function normalizeShareCode(input: string): string {
  return input.toUpperCase().replace(/[\s-]/g, "").replace(/O/g, "0").replace(/[IL]/g, "1");
}

export function hashShareCode(shareCode: string): string {
  return createHash("sha256").update(shareCode).digest("hex");
}

export function deriveInboxItemId(shareCodeHash: string, companionItemId: string): string {
  return createUuidV5(`${shareCodeHash}:${companionItemId}`, INBOX_ITEM_NAMESPACE);
}
