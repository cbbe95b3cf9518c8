import { partition } from "es-toolkit";

import { selectShareCodes, storeShareCodeStates } from "../../database/inbox/shareCodes";
import type { ShareCode, ShareCodeServerState } from "../../models/shareCode";
import { hasErrorCode } from "../api/ApiError";
import type { ApiClient } from "../api/createApiClient";
import type { SyncContext } from "../sync/SyncStep";
import { hashShareCode } from "./envelope";

/** Registers and revokes the codes whose state the server has not confirmed to this device. */
export async function pushShareCodes({ notebook, api }: SyncContext): Promise<void> {
  const shareCodes = await notebook.read((reader) => selectShareCodes(reader));
  // Revocations go first, so that a refused registration cannot delay one.
  const pendingCodes = [
    ...shareCodes.filter(({ status }) => status === "revoking"),
    ...shareCodes.filter(({ status }) => status === "registering"),
  ];
  if (pendingCodes.length === 0) return;

  const serverCodes = (await api.listShareCodes()).shareCodes;
  const revocationsByHash = new Map(serverCodes.map(({ code, isRevoked }) => [code, isRevoked]));
  const isRevokedOnServer = ({ code }: ShareCode) => revocationsByHash.get(hashShareCode(code));
  const [confirmedCodes, unsentCodes] = partition(pendingCodes, (shareCode) => {
    const isRevoked = isRevokedOnServer(shareCode);
    return isRevoked === true || (isRevoked === false && shareCode.revokedAt === null);
  });

  await notebook.write((transaction) =>
    storeShareCodeStates(
      transaction,
      confirmedCodes.map((shareCode) => ({
        shareCode,
        state: isRevokedOnServer(shareCode) ? "revoked" : "registered",
      })),
    ),
  );
  for (const shareCode of unsentCodes) {
    const state = await sendShareCode(api, shareCode);
    await notebook.write((transaction) =>
      storeShareCodeStates(transaction, [{ shareCode, state }]),
    );
  }
}

async function sendShareCode(api: ApiClient, shareCode: ShareCode): Promise<ShareCodeServerState> {
  const codeHash = hashShareCode(shareCode.code);
  if (shareCode.revokedAt !== null) {
    await api.revokeShareCode(codeHash);
    return "revoked";
  }
  try {
    await api.registerShareCode({ code: codeHash });
    return "registered";
  } catch (error) {
    if (hasErrorCode(error, "share_code_revoked")) return "revoked";
    if (hasErrorCode(error, "share_code_taken")) return "taken";
    throw error;
  }
}
