import { selectPendingReplies, storeReplyDelivery } from "../../database/inbox/replies";
import { selectRecord } from "../../database/selectRecords";
import type { CreateCipher } from "../../interfaces/Cipher";
import { hasErrorCode } from "../api/ApiError";
import type { ApiClient } from "../api/createApiClient";
import type { SyncContext } from "../sync/SyncStep";
import { deriveEnvelopeKey, encryptEnvelope } from "./envelope";

/**
 * Every device sends a reply that it has not sent itself, so the server ends with the merged one
 * whichever request arrives last.
 */
export async function pushReplies({ notebook, api }: SyncContext, createCipher: CreateCipher) {
  for (const { shareCodeId, ...reply } of await notebook.read(selectPendingReplies)) {
    const shareCode =
      shareCodeId &&
      (await notebook.read((reader) => selectRecord(reader, "shareCode", shareCodeId)));
    if (!shareCode) continue;

    const { itemId, text } = reply;
    const cipher = await createCipher(deriveEnvelopeKey(shareCode.code));
    const ciphertext = await encryptEnvelope({ cipher, purpose: "reply", itemId }, { text });
    const status = await sendReply(api, itemId, ciphertext);
    await notebook.write((transaction) => storeReplyDelivery(transaction, reply, status));
  }
}

async function sendReply(api: ApiClient, itemId: string, ciphertext: string) {
  try {
    await api.sendReply(itemId, { ciphertext });
    return "sent";
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return "rejected";
    throw error;
  }
}
