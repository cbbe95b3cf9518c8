import { createHash, createHmac, randomBytes, randomInt } from "node:crypto";

export function generateSignInCode(digitCount: number): string {
  return Array.from({ length: digitCount }, () => randomInt(10)).join("");
}

export function generateSessionToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For high-entropy values, which cannot be guessed from their hash. */
export function hashSecret(value: string): Buffer {
  return createHash("sha256").update(value).digest();
}

/** For low-entropy values, which a plain hash would not hide. */
export function computeHmac(authSecret: string, value: string): Buffer {
  return createHmac("sha256", authSecret).update(value).digest();
}
