import type { SessionSummary } from "../../server/src/schemas/account";
import type { InboxItem } from "../../server/src/schemas/inbox";
import type { SyncRecord } from "../../server/src/schemas/sync";
import type { PushReceipt } from "../../server/src/models/types";

export interface AccountRow {
  id: string;
  email: string;
  keyVerifierHash: Buffer | null;
  deletionScheduledAt: number | null;
  epoch: string;
  recordSequence: number;
  inboxSequence: number;
  /** In sequence order. */
  records: Map<string, { record: SyncRecord; sequence: number }>;
  receipts: Map<string, PushReceipt>;
  media: Map<string, Buffer>;
  /** From code hash to whether the code is revoked. */
  shareCodes: Map<string, boolean>;
  /** In sequence order. */
  inbox: Map<string, { item: Omit<InboxItem, "hasReply">; sequence: number }>;
  replies: Map<string, Buffer>;
  /** Keyed by token hash. */
  sessions: Map<string, Omit<SessionSummary, "isCurrent">>;
}

export interface State {
  accounts: Map<string, AccountRow>;
}

export function getAccount(state: State, accountId: string): AccountRow {
  const account = state.accounts.get(accountId);
  if (!account) throw new Error(`Unknown accountId ${accountId}`);
  return account;
}

/** Sessions are the only map values that are changed in place. */
export function cloneState(state: State): State {
  const accounts = [...state.accounts.values()].map((account) => ({
    ...account,
    records: new Map(account.records),
    receipts: new Map(account.receipts),
    media: new Map(account.media),
    shareCodes: new Map(account.shareCodes),
    inbox: new Map(account.inbox),
    replies: new Map(account.replies),
    sessions: new Map([...account.sessions].map(([key, session]) => [key, { ...session }])),
  }));
  return { accounts: new Map(accounts.map((account) => [account.id, account])) };
}
