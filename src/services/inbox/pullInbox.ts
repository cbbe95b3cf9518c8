import { z } from "zod";

import {
  type DecryptedItem,
  type InboxEnvelope,
  selectActiveStudentsByPersonId,
  selectEnvelopeCodeHashes,
  selectEnvelopes,
  selectInboxCursor,
  storeDecryptedItems,
  storeInboxPage,
} from "../../database/inbox/envelopes";
import type { Notebook } from "../../database/Notebook";
import { selectRecords } from "../../database/selectRecords";
import type { Cipher, CreateCipher } from "../../interfaces/Cipher";
import { textSchema } from "../../models/fields";
import { sharedItemSchema } from "../../models/sharedItem";
import type { SyncContext } from "../sync/SyncStep";
import { decryptEnvelope, deriveEnvelopeKey, hashShareCode } from "./envelope";

const plaintextSchema = z.object({
  kind: sharedItemSchema.shape.kind,
  payload: sharedItemSchema.shape.payload.extend({
    pieceTitle: textSchema.default(""),
    text: textSchema.default(""),
  }),
});

export async function pullInbox({ notebook, api }: SyncContext, createCipher: CreateCipher) {
  let hasMore = true;
  while (hasMore) {
    const page = await api.pullInbox(await notebook.read(selectInboxCursor));
    await notebook.write((transaction) => storeInboxPage(transaction, page));
    hasMore = page.hasMore;
  }
  await importEnvelopes(notebook, createCipher);
}

/** An envelope that cannot become a record yet stays for a later cycle or a newer app version. */
async function importEnvelopes(notebook: Notebook, createCipher: CreateCipher): Promise<void> {
  const codeHashes = await notebook.read(selectEnvelopeCodeHashes);
  if (codeHashes.size === 0) return;
  const shareCodes = await notebook.read((reader) => selectRecords(reader, "shareCode"));
  const students = await notebook.read(selectActiveStudentsByPersonId);

  const items: DecryptedItem[] = [];
  for (const { id: shareCodeId, personId, code } of shareCodes) {
    const codeHash = hashShareCode(code);
    if (!codeHashes.has(codeHash) || !students.has(personId)) continue;
    const cipher = await createCipher(deriveEnvelopeKey(code));
    for (const envelope of await notebook.read((reader) => selectEnvelopes(reader, codeHash))) {
      const content = await decryptItem(cipher, envelope);
      const { id, receivedAt } = envelope;
      if (content) items.push({ id, receivedAt, shareCodeId, personId, ...content });
    }
  }
  if (items.length > 0) {
    await notebook.write((transaction) => storeDecryptedItems(transaction, items));
  }
}

/** Null if the envelope is damaged or has a newer format or kind. */
async function decryptItem(cipher: Cipher, { id, ciphertext }: InboxEnvelope) {
  const context = { cipher, purpose: "item", itemId: id } as const;
  const plaintext = await decryptEnvelope(context, ciphertext).catch(() => null);
  return plaintextSchema.safeParse(plaintext).data ?? null;
}
