import type { SessionSummary } from "../schemas/account";
import type { InboxItem, ShareCodeSummary } from "../schemas/inbox";
import type { MediaSummary } from "../schemas/media";
import type { SyncRecord } from "../schemas/sync";
import type { Cursor } from "./cursor";

export interface Account {
  id: string;
  hasKey: boolean;
  deletionScheduledAt: number | null;
}

/** A session with the state that its account had when the request was authenticated. */
export interface Session {
  id: string;
  accountId: string;
  hasKey: boolean;
  isDeletionScheduled: boolean;
  epoch: string;
  /** The highest sequence number among the account's records. */
  recordSequence: number;
  /** The highest sequence number among the account's inbox items. */
  inboxSequence: number;
  recordCount: number;
}

export interface Page<Entries> {
  entries: Entries;
  /** Null for an empty page. */
  lastSequence: number | null;
}

export interface Push {
  pushId: string;
  cursor: Cursor;
  records: SyncRecord[];
}

export interface PushReceipt {
  sequence: number;
  staleIds: string[];
}

export interface StoredMedia {
  byteLength: number;
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>;
}

export interface NewInboxItem {
  id: string;
  shareCodeHash: string;
  ciphertext: Buffer;
}

export type SignInAttemptResult = "accepted" | "mismatch" | "expired" | "exhausted";

export interface SignInCodeModel {
  replaceCode(emailHash: Buffer, codeHash: Buffer): Promise<void>;
  /** Counts one attempt. An accepted code is deleted. */
  attemptCode(emailHash: Buffer, codeHash: Buffer): Promise<SignInAttemptResult>;
}

export interface LongSignInCodeModel {
  /** Returns false, and stores nothing, if the email has an unused code of the current period. */
  addCode(emailHash: Buffer, codeHash: Buffer): Promise<boolean>;
  /** Returns whether the code existed and had not expired. */
  deleteCode(emailHash: Buffer, codeHash: Buffer): Promise<boolean>;
}

export interface AccountModel {
  findOrCreateAccount(email: string): Promise<Account>;
  /** Registers the hash if the account has none. Returns whether it is the account's. */
  registerKey(accountId: string, keyVerifierHash: Buffer): Promise<boolean>;
  /** Returns the deletion time, which a repeated request does not move. */
  scheduleDeletion(accountId: string): Promise<number>;
  cancelDeletion(accountId: string): Promise<void>;
  deleteAccount(accountId: string): Promise<void>;
}

export interface SessionModel {
  /** Returns the session id. */
  createSession(accountId: string, tokenHash: Buffer, deviceName: string | null): Promise<string>;
  /** Also refreshes the session's `lastSeenAt`. */
  findSession(tokenHash: Buffer): Promise<Session | undefined>;
  markKeyPresented(accountId: string, id: string): Promise<void>;
  listSessions(accountId: string): Promise<Omit<SessionSummary, "isCurrent">[]>;
  /** Returns whether the session existed. */
  deleteSession(accountId: string, id: string): Promise<boolean>;
}

export interface RecordModel {
  /** `entries` is the JSON text of a SyncRecord array. */
  listRecords(accountId: string, afterSequence: number, limit: number): Promise<Page<string>>;
  /** `entries` holds the records in the layout of `binaryPullResponseSchema`. */
  listBinaryRecords(accountId: string, afterSequence: number, limit: number): Promise<Page<Buffer>>;
  applyPush(accountId: string, push: Push): Promise<PushReceipt>;
}

export interface MediaModel {
  listMedia(accountId: string): Promise<MediaSummary[]>;
  /** Stores nothing if `chunks` throws or `id` is already stored. */
  storeMedia(accountId: string, id: string, chunks: AsyncIterable<Buffer>): Promise<void>;
  findMedia(accountId: string, id: string): Promise<StoredMedia | undefined>;
  deleteMedia(accountId: string, id: string): Promise<void>;
}

export interface ShareCodeModel {
  listShareCodes(accountId: string): Promise<ShareCodeSummary[]>;
  findShareCode(codeHash: string): Promise<{ accountId: string; isRevoked: boolean } | undefined>;
  /** Never reverses a revocation and never changes another account's code. */
  saveShareCode(accountId: string, shareCode: ShareCodeSummary): Promise<void>;
}

export interface InboxModel {
  /** Ignores an id that is already stored. */
  addItem(accountId: string, item: NewInboxItem): Promise<void>;
  listItems(accountId: string, afterSequence: number, limit: number): Promise<Page<InboxItem[]>>;
  /** Returns whether the item exists. */
  saveReply(accountId: string, id: string, ciphertext: Buffer): Promise<boolean>;
  /** Null for an unanswered item, undefined for an unknown one. */
  findReply(accountId: string, id: string): Promise<Buffer | null | undefined>;
}

export interface Models {
  checkConnection(): Promise<void>;
  signInCodes: SignInCodeModel;
  longSignInCodes: LongSignInCodeModel;
  accounts: AccountModel;
  sessions: SessionModel;
  records: RecordModel;
  media: MediaModel;
  shareCodes: ShareCodeModel;
  inbox: InboxModel;
}
