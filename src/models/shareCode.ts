import { randomBytes } from "@noble/hashes/utils.js";
import { base32crockford } from "@scure/base";
import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";
import { createId } from "./ids";

/**
 * Belongs to a person rather than to one course's student, so it keeps working after a course
 * change. A revoked code stays, because it still decrypts the items sent with it.
 */
export const shareCodeSchema = z.object({
  id: idSchema,
  personId: idSchema,
  code: z.string().regex(/^[0-9A-HJKMNP-TV-Z]{16}$/),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});
export type ShareCode = z.infer<typeof shareCodeSchema>;

/** `taken`: the code is registered to another account. */
export type ShareCodeServerState = "registered" | "revoked" | "taken";

export type ShareCodeStatus = "registering" | "active" | "taken" | "revoking" | "revoked";

const CODE_BYTE_COUNT = 10;

export function buildShareCode(personId: string): ShareCode {
  const code = base32crockford.encode(randomBytes(CODE_BYTE_COUNT));
  return { id: createId(), personId, code, createdAt: Date.now(), revokedAt: null };
}

/** "7K3M-9QXD-2HVB-5TNW" */
export function formatShareCode(code: string): string {
  return code.replace(/.{4}(?!$)/g, "$&-");
}

/** "•••• 5TNW": enough to tell apart the codes that cannot be used. */
export function maskShareCode(code: string): string {
  return `•••• ${code.slice(-4)}`;
}

/** `serverState` is null until the server has confirmed anything about the code. */
export function getShareCodeStatus(
  { revokedAt }: ShareCode,
  serverState: ShareCodeServerState | null,
): ShareCodeStatus {
  if (serverState === "revoked") return "revoked";
  if (revokedAt !== null) return "revoking";
  if (serverState === "taken") return "taken";
  return serverState === "registered" ? "active" : "registering";
}

export function isRevokedStatus(status: ShareCodeStatus): boolean {
  return status === "revoking" || status === "revoked";
}

const STATUS_PRECEDENCE = ["taken", "registering", "active", "revoking"] as const;

/** Summarizes the codes of one person. */
export function getOverallStatus(codes: { status: ShareCodeStatus }[]): ShareCodeStatus {
  const statuses = codes.map(({ status }) => status);
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? "revoked";
}
