import { assertCursorAtHead, assertSameHistory } from "../../server/src/models/cursor";
import type {
  InboxModel,
  MediaModel,
  RecordModel,
  ShareCodeModel,
} from "../../server/src/models/types";
import type { SyncRecord } from "../../server/src/schemas/sync";
import { getAccount, type State } from "./state";

function selectPage<Row extends { sequence: number }>(
  rows: Map<string, Row>,
  afterSequence: number,
  limit: number,
): Row[] {
  return [...rows.values()].filter((row) => row.sequence > afterSequence).slice(0, limit);
}

function encodeBinaryRecord({ id, updatedAt, ciphertext }: SyncRecord): Buffer {
  const bytes = Buffer.from(ciphertext, "base64");
  const integers = Buffer.alloc(12);
  integers.writeUInt32BE(bytes.length, integers.writeBigUInt64BE(BigInt(updatedAt)));
  return Buffer.concat([Buffer.from(id.replaceAll("-", ""), "hex"), integers, bytes]);
}

export function createRecordModel(state: State): RecordModel {
  return {
    async listRecords(accountId, afterSequence, limit) {
      const rows = selectPage(getAccount(state, accountId).records, afterSequence, limit);
      return {
        entries: JSON.stringify(rows.map((row) => row.record)),
        lastSequence: rows.at(-1)?.sequence ?? null,
      };
    },

    async listBinaryRecords(accountId, afterSequence, limit) {
      const rows = selectPage(getAccount(state, accountId).records, afterSequence, limit);
      return {
        entries: Buffer.concat(rows.map((row) => encodeBinaryRecord(row.record))),
        lastSequence: rows.at(-1)?.sequence ?? null,
      };
    },

    async applyPush(accountId, { pushId, cursor, records }) {
      const account = getAccount(state, accountId);
      const head = { epoch: account.epoch, sequence: account.recordSequence };
      assertSameHistory(cursor, head);
      const firstReceipt = account.receipts.get(pushId);
      if (firstReceipt) return firstReceipt;
      assertCursorAtHead(cursor, head);

      const staleIds: string[] = [];
      for (const record of records) {
        const stored = account.records.get(record.id);
        if (stored && stored.record.updatedAt >= record.updatedAt) {
          staleIds.push(record.id);
          continue;
        }
        // Deleting first moves the entry to the end of the map.
        account.records.delete(record.id);
        account.records.set(record.id, { record, sequence: ++account.recordSequence });
      }
      const receipt = { sequence: account.recordSequence, staleIds };
      account.receipts.set(pushId, receipt);
      return receipt;
    },
  };
}

export function createMediaModel(state: State): MediaModel {
  return {
    async listMedia(accountId) {
      const { media } = getAccount(state, accountId);
      return [...media].map(([id, content]) => ({ id, byteLength: content.length }));
    },

    async storeMedia(accountId, id, chunks) {
      const received: Buffer[] = [];
      for await (const chunk of chunks) received.push(chunk);
      const { media } = getAccount(state, accountId);
      if (!media.has(id)) media.set(id, Buffer.concat(received));
    },

    async findMedia(accountId, id) {
      const content = getAccount(state, accountId).media.get(id);
      return content && { byteLength: content.length, chunks: [content] };
    },

    async deleteMedia(accountId, id) {
      getAccount(state, accountId).media.delete(id);
    },
  };
}

export function createShareCodeModel(state: State): ShareCodeModel {
  const findOwner = (codeHash: string) =>
    [...state.accounts.values()].find((account) => account.shareCodes.has(codeHash));

  return {
    async listShareCodes(accountId) {
      const { shareCodes } = getAccount(state, accountId);
      return [...shareCodes].map(([code, isRevoked]) => ({ code, isRevoked }));
    },

    async findShareCode(codeHash) {
      const owner = findOwner(codeHash);
      return owner && { accountId: owner.id, isRevoked: owner.shareCodes.get(codeHash) === true };
    },

    async saveShareCode(accountId, { code, isRevoked }) {
      const owner = findOwner(code) ?? getAccount(state, accountId);
      if (owner.id === accountId && !owner.shareCodes.get(code))
        owner.shareCodes.set(code, isRevoked);
    },
  };
}

export function createInboxModel(state: State): InboxModel {
  return {
    async addItem(accountId, { id, shareCodeHash, ciphertext }) {
      const account = getAccount(state, accountId);
      if (account.inbox.has(id)) return;
      account.inbox.set(id, {
        item: {
          id,
          shareCodeHash,
          receivedAt: Date.now(),
          ciphertext: ciphertext.toString("base64"),
        },
        sequence: ++account.inboxSequence,
      });
    },

    async listItems(accountId, afterSequence, limit) {
      const { inbox, replies } = getAccount(state, accountId);
      const rows = selectPage(inbox, afterSequence, limit);
      return {
        entries: rows.map(({ item }) => ({ ...item, hasReply: replies.has(item.id) })),
        lastSequence: rows.at(-1)?.sequence ?? null,
      };
    },

    async saveReply(accountId, id, ciphertext) {
      const { inbox, replies } = getAccount(state, accountId);
      if (inbox.has(id)) replies.set(id, ciphertext);
      return inbox.has(id);
    },

    async findReply(accountId, id) {
      const { inbox, replies } = getAccount(state, accountId);
      return inbox.has(id) ? (replies.get(id) ?? null) : undefined;
    },
  };
}
