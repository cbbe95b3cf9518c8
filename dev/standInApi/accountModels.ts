import { randomUUID } from "node:crypto";
import {
  ACCOUNT_DELETION_DELAY_SECONDS,
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_TTL_SECONDS,
} from "../../server/src/config/limits";
import type { AccountModel, SessionModel, SignInCodeModel } from "../../server/src/models/types";
import { getAccount, type AccountRow, type State } from "./state";

export function createSignInCodeModel(): SignInCodeModel {
  const codes = new Map<string, { codeHash: Buffer; attemptCount: number; expiresAt: number }>();
  return {
    async replaceCode(emailHash, codeHash) {
      const expiresAt = Date.now() + SIGN_IN_CODE_TTL_SECONDS * 1000;
      codes.set(emailHash.toString("hex"), { codeHash, attemptCount: 0, expiresAt });
    },

    async attemptCode(emailHash, codeHash) {
      const key = emailHash.toString("hex");
      const code = codes.get(key);
      if (!code || code.expiresAt <= Date.now()) return "expired";
      if (++code.attemptCount > MAX_SIGN_IN_ATTEMPTS) return "exhausted";
      if (!code.codeHash.equals(codeHash)) return "mismatch";
      codes.delete(key);
      return "accepted";
    },
  };
}

function createAccountRow(email: string): AccountRow {
  return {
    id: randomUUID(),
    email,
    keyVerifierHash: null,
    deletionScheduledAt: null,
    epoch: randomUUID(),
    recordSequence: 0,
    inboxSequence: 0,
    records: new Map(),
    receipts: new Map(),
    media: new Map(),
    shareCodes: new Map(),
    inbox: new Map(),
    replies: new Map(),
    sessions: new Map(),
  };
}

export function createAccountModel(state: State): AccountModel {
  return {
    async findOrCreateAccount(email) {
      const account =
        [...state.accounts.values()].find((row) => row.email === email) ?? createAccountRow(email);
      state.accounts.set(account.id, account);
      const { id, keyVerifierHash, deletionScheduledAt } = account;
      return { id, hasKey: keyVerifierHash !== null, deletionScheduledAt };
    },

    async registerKey(accountId, keyVerifierHash) {
      const account = getAccount(state, accountId);
      account.keyVerifierHash ??= keyVerifierHash;
      return account.keyVerifierHash.equals(keyVerifierHash);
    },

    async scheduleDeletion(accountId) {
      const account = getAccount(state, accountId);
      account.deletionScheduledAt ??= Date.now() + ACCOUNT_DELETION_DELAY_SECONDS * 1000;
      return account.deletionScheduledAt;
    },

    async cancelDeletion(accountId) {
      getAccount(state, accountId).deletionScheduledAt = null;
    },

    async deleteAccount(accountId) {
      state.accounts.delete(accountId);
    },
  };
}

export function createSessionModel(state: State): SessionModel {
  return {
    async createSession(accountId, tokenHash, deviceName) {
      const now = Date.now();
      const session = {
        id: randomUUID(),
        deviceName,
        hasKey: false,
        createdAt: now,
        lastSeenAt: now,
      };
      getAccount(state, accountId).sessions.set(tokenHash.toString("hex"), session);
      return session.id;
    },

    async findSession(tokenHash) {
      for (const account of state.accounts.values()) {
        const session = account.sessions.get(tokenHash.toString("hex"));
        if (!session) continue;
        session.lastSeenAt = Date.now();
        return {
          id: session.id,
          hasKey: session.hasKey,
          accountId: account.id,
          isDeletionScheduled: account.deletionScheduledAt !== null,
          epoch: account.epoch,
          recordSequence: account.recordSequence,
          inboxSequence: account.inboxSequence,
          recordCount: account.records.size,
        };
      }
      return undefined;
    },

    async markKeyPresented(accountId, id) {
      for (const session of getAccount(state, accountId).sessions.values()) {
        if (session.id === id) session.hasKey = true;
      }
    },

    async listSessions(accountId) {
      return [...getAccount(state, accountId).sessions.values()];
    },

    async deleteSession(accountId, id) {
      const { sessions } = getAccount(state, accountId);
      const [tokenHash] = [...sessions].find(([, session]) => session.id === id) ?? [];
      return tokenHash !== undefined && sessions.delete(tokenHash);
    },
  };
}
