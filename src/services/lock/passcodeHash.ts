import { pbkdf2 } from "@noble/hashes/pbkdf2.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";
import { clamp } from "es-toolkit";
import { z } from "zod";

export const PASSCODE_LENGTH = 6;

const SALT_BYTES = 16;
const TARGET_DURATION_MS = 100;
const MIN_ITERATION_COUNT = 1_000;
const MAX_ITERATION_COUNT = 100_000;

export const passcodeHashSchema = z.object({
  salt: z.string(),
  iterationCount: z.int().positive(),
  digest: z.string(),
});
export type PasscodeHash = z.infer<typeof passcodeHashSchema>;

export function hashPasscode(passcode: string): PasscodeHash {
  const salt = bytesToHex(randomBytes(SALT_BYTES));
  const iterationCount = measureIterationCount();
  return { salt, iterationCount, digest: deriveDigest(passcode, salt, iterationCount) };
}

export function matchesPasscode(hash: PasscodeHash, passcode: string): boolean {
  return deriveDigest(passcode, hash.salt, hash.iterationCount) === hash.digest;
}

function deriveDigest(passcode: string, salt: string, iterationCount: number): string {
  return bytesToHex(pbkdf2(sha256, passcode, salt, { c: iterationCount }));
}

/** JavaScript engines differ widely in speed, so the work factor is fitted to this device. */
function measureIterationCount(): number {
  const startTime = performance.now();
  deriveDigest("", "", MIN_ITERATION_COUNT);
  const iterationsPerMs = MIN_ITERATION_COUNT / (performance.now() - startTime);
  return Math.round(
    clamp(iterationsPerMs * TARGET_DURATION_MS, MIN_ITERATION_COUNT, MAX_ITERATION_COUNT),
  );
}
