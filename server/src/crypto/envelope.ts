import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from "node:crypto";

const FORMAT_VERSION = 1;
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;
const HEADER_BYTES = 1 + NONCE_BYTES;
const HKDF_INFO = "ledgerline/companion/v1";

export interface EnvelopeContext {
  /** In canonical form. */
  shareCode: string;
  purpose: "item" | "reply";
  inboxItemId: string;
}

function deriveKey({ shareCode }: EnvelopeContext): Buffer {
  return Buffer.from(hkdfSync("sha256", shareCode, "", HKDF_INFO, KEY_BYTES));
}

function buildAuthenticatedData({ purpose, inboxItemId }: EnvelopeContext): Buffer {
  return Buffer.from(`${FORMAT_VERSION}:${purpose}:${inboxItemId}`);
}

/** Returns `version | nonce | AES-256-GCM(JSON of value) | tag`. */
export function sealEnvelope(context: EnvelopeContext, value: unknown): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv("aes-256-gcm", deriveKey(context), nonce);
  cipher.setAAD(buildAuthenticatedData(context));
  const body = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
  return Buffer.concat([Buffer.of(FORMAT_VERSION), nonce, body, cipher.getAuthTag()]);
}

/** Throws if the version is unknown or authentication fails. */
export function openEnvelope(context: EnvelopeContext, envelope: Buffer): unknown {
  if (envelope[0] !== FORMAT_VERSION) {
    throw new Error(`Unsupported envelope version ${envelope[0]}`);
  }
  const nonce = envelope.subarray(1, HEADER_BYTES);
  const decipher = createDecipheriv("aes-256-gcm", deriveKey(context), nonce, {
    authTagLength: TAG_BYTES,
  });
  decipher.setAAD(buildAuthenticatedData(context));
  decipher.setAuthTag(envelope.subarray(-TAG_BYTES));
  const body = envelope.subarray(HEADER_BYTES, -TAG_BYTES);
  const plaintext = Buffer.concat([decipher.update(body), decipher.final()]).toString();
  try {
    return JSON.parse(plaintext);
  } catch {
    // The SyntaxError quotes the plaintext, which must not reach the log.
    throw new Error(`The ${context.purpose} envelope of ${context.inboxItemId} does not hold JSON`);
  }
}
