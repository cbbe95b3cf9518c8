import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base32crockford, base64 } from "@scure/base";
import { chunk } from "es-toolkit";

const RECOVERY_KEY_BYTE_COUNT = 20;
const DERIVED_KEY_BYTE_COUNT = 32;
const GROUP_LENGTH = 4;
const CANONICAL_PATTERN = /^[0-9A-HJKMNP-TV-Z]{32}$/;

// Stored ciphertext and registered verifiers depend on these HKDF labels.
const ENCRYPTION_LABEL = "ledgerline/v1/encryption";
const VERIFIER_LABEL = "ledgerline/v1/verifier";

/** 160 bits as 32 upper-case Crockford base32 characters without separators. */
export type RecoveryKey = string & { readonly brand: "RecoveryKey" };

export function createRecoveryKey(): RecoveryKey {
  return base32crockford.encode(randomBytes(RECOVERY_KEY_BYTE_COUNT)) as RecoveryKey;
}

/** Ignores case, spaces and dashes, and reads O as 0 and I or L as 1. Null if `text` is no key. */
export function parseRecoveryKey(text: string): RecoveryKey | null {
  const canonicalText = text
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return CANONICAL_PATTERN.test(canonicalText) ? (canonicalText as RecoveryKey) : null;
}

export function splitRecoveryKey(key: RecoveryKey): string[] {
  return chunk([...key], GROUP_LENGTH).map((characters) => characters.join(""));
}

export function formatRecoveryKey(key: RecoveryKey): string {
  return splitRecoveryKey(key).join("-");
}

export function deriveEncryptionKey(key: RecoveryKey): Uint8Array {
  return deriveBytes(key, ENCRYPTION_LABEL);
}

/** Proves possession of `key` to the server and reveals nothing about the encryption key. */
export function deriveKeyVerifier(key: RecoveryKey): string {
  return base64.encode(deriveBytes(key, VERIFIER_LABEL));
}

function deriveBytes(key: RecoveryKey, label: string): Uint8Array {
  const keyBytes = base32crockford.decode(key);
  return hkdf(sha256, keyBytes, undefined, utf8ToBytes(label), DERIVED_KEY_BYTE_COUNT);
}
