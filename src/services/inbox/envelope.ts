import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";

import type { Cipher } from "../../interfaces/Cipher";
import { assertFormatVersion, FORMAT_VERSION } from "../crypto/ciphertextFormat";

// docs/companion-api.md defines the format, which the server shares.
const KEY_LABEL = "ledgerline/companion/v1";
const KEY_BYTE_COUNT = 32;

export interface EnvelopeContext {
  cipher: Cipher;
  purpose: "item" | "reply";
  itemId: string;
}

const textDecoder = new TextDecoder();

export function hashShareCode(code: string): string {
  return bytesToHex(sha256(utf8ToBytes(code)));
}

export function deriveEnvelopeKey(code: string): Uint8Array {
  return hkdf(sha256, utf8ToBytes(code), undefined, utf8ToBytes(KEY_LABEL), KEY_BYTE_COUNT);
}

export async function encryptEnvelope(context: EnvelopeContext, content: unknown): Promise<string> {
  const plaintext = utf8ToBytes(JSON.stringify(content));
  const bytes = await context.cipher.encrypt(plaintext, buildAuthenticatedData(context));
  return base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), bytes));
}

/** Rejects if the format version, the key, `purpose` or `itemId` does not match. */
export async function decryptEnvelope(
  context: EnvelopeContext,
  envelope: string,
): Promise<unknown> {
  const bytes = base64.decode(envelope);
  assertFormatVersion(bytes[0]);
  const plaintext = await context.cipher.decrypt(bytes.slice(1), buildAuthenticatedData(context));
  return JSON.parse(textDecoder.decode(plaintext));
}

function buildAuthenticatedData({ purpose, itemId }: EnvelopeContext): Uint8Array {
  return utf8ToBytes(`${FORMAT_VERSION}:${purpose}:${itemId}`);
}
