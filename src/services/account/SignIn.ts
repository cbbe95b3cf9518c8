import type { Notebook } from "../../database/Notebook";
import { storeLinkedAccount } from "../../database/sync/linkedAccount";
import type { Services } from "../../interfaces/Services";
import type { Language } from "../../models/deviceSettings";
import { ApiError, hasErrorCode } from "../api/ApiError";
import { type ApiClient, type ApiSchemas, createApiClient } from "../api/createApiClient";
import { deriveKeyVerifier, type RecoveryKey } from "../crypto/recoveryKey";
import type { RecoveryKeyStore } from "../crypto/RecoveryKeyStore";
import { resetSync } from "../sync/runSyncCycle";
import type { SyncEngine } from "../sync/SyncEngine";
import type { SyncStep } from "../sync/SyncStep";
import { type Account, SESSION_TOKEN_NAME } from "./Account";

const MAX_DEVICE_NAME_LENGTH = 100;

/** The server emails a long code once an email is past its limit on codes or on wrong attempts. */
export const CODE_DIGIT_COUNTS = { short: 6, long: 18 };
export type CodeKind = keyof typeof CODE_DIGIT_COUNTS;

/** A session that has passed the emailed code and has not presented the recovery key yet. */
export type PendingSession = ApiSchemas["VerifyResponse"] & { email: string };

interface SignInDependencies {
  notebook: Notebook;
  account: Account;
  engine: SyncEngine;
  steps: SyncStep[];
  recoveryKeys: RecoveryKeyStore;
  services: Pick<Services, "apiUrl" | "appInfo" | "secrets">;
}

/** The steps of signing in. Nothing is stored or uploaded until `completeWithKey` succeeds. */
export class SignIn {
  constructor(private readonly dependencies: SignInDependencies) {}

  /** Resolves to the kind of code that is in the mailbox. */
  async requestCode(email: string, language: Language): Promise<CodeKind> {
    try {
      await this.createClient().requestSignInCode({ email, language });
      return "short";
    } catch (error) {
      if (error instanceof ApiError && error.requiresLongCode) return "long";
      throw error;
    }
  }

  async verifyCode(email: string, code: string): Promise<PendingSession> {
    const deviceName = this.dependencies.services.appInfo.deviceName.slice(
      0,
      MAX_DEVICE_NAME_LENGTH,
    );
    return { ...(await this.createClient().verifySignInCode({ email, code, deviceName })), email };
  }

  /** The email of the other account that this notebook has synced with, if there is one. */
  findOtherAccountEmail({ accountId }: PendingSession): string | null {
    const linkedAccount = this.dependencies.account.state.getValue();
    return linkedAccount && linkedAccount.accountId !== accountId ? linkedAccount.email : null;
  }

  /** Registers `key` with a new account. Resolves to false if the account has a different key. */
  async completeWithKey(session: PendingSession, key: RecoveryKey): Promise<boolean> {
    try {
      await this.createClient(session).presentKey({ keyVerifier: deriveKeyVerifier(key) });
    } catch (error) {
      if (hasErrorCode(error, "key_mismatch")) return false;
      throw error;
    }
    const { account, engine } = this.dependencies;
    account.closeSession();
    await engine.runExclusive(() => this.storeSession(session, key));
    void engine.sync();
    return true;
  }

  /** Returns the time of the deletion, which any device with the key cancels by syncing. */
  async requestAccountDeletion(session: PendingSession): Promise<number> {
    return (await this.createClient(session).requestAccountDeletion()).deletionScheduledAt;
  }

  /** Best effort: a session without the key can read and change nothing. */
  async cancel(session: PendingSession): Promise<void> {
    await this.createClient(session)
      .deleteSession(session.sessionId)
      .catch(() => undefined);
  }

  private async storeSession(session: PendingSession, key: RecoveryKey): Promise<void> {
    const { notebook, account, engine, steps, recoveryKeys, services } = this.dependencies;
    const { accountId, email, sessionId, token } = session;
    const isOtherAccount = this.findOtherAccountEmail(session) !== null;

    // The token is stored last: an interruption leaves an expired session, never a mismatched one.
    await services.secrets.delete(SESSION_TOKEN_NAME);
    await recoveryKeys.storeSavedKey(key);
    await notebook.write(async (transaction) => {
      if (isOtherAccount) await resetSync(transaction, steps);
      await storeLinkedAccount(transaction, { accountId, email, sessionId, status: "signedIn" });
    });
    await services.secrets.set(SESSION_TOKEN_NAME, token);
    await engine.loadState();
    await account.loadSession();
  }

  private createClient(session?: PendingSession): ApiClient {
    return createApiClient({ apiUrl: this.dependencies.services.apiUrl, token: session?.token });
  }
}
