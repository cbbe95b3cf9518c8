import type { Notebook } from "../../database/Notebook";
import {
  type LinkedAccount,
  selectLinkedAccount,
  storeLinkedAccount,
} from "../../database/sync/linkedAccount";
import type { Services } from "../../interfaces/Services";
import { ApiError, hasErrorStatus } from "../api/ApiError";
import { type ApiClient, type ApiSchemas, createApiClient } from "../api/createApiClient";
import { deriveEncryptionKey } from "../crypto/recoveryKey";
import type { RecoveryKeyStore } from "../crypto/RecoveryKeyStore";
import { Observable } from "../Observable";
import type { SyncSession } from "../sync/SyncStep";

export const SESSION_TOKEN_NAME = "sessionToken";

export type DeviceSession = ApiSchemas["Session"];

/** This device's session with the server. Ending it never changes the notebook or its queue. */
export class Account {
  /** Null if this notebook has never been signed in. */
  readonly state = new Observable<LinkedAccount | null>(null);
  private session: SyncSession | null = null;
  private abortController = new AbortController();

  constructor(
    private readonly notebook: Notebook,
    private readonly recoveryKeys: RecoveryKeyStore,
    private readonly services: Pick<Services, "apiUrl" | "secrets" | "createCipher">,
  ) {}

  /** Opens the stored session, if there is one. */
  async loadSession(): Promise<void> {
    const { apiUrl, secrets, createCipher } = this.services;
    const account = await this.notebook.read(selectLinkedAccount);
    if (account?.status !== "signedIn") return this.state.setValue(account);

    // Missing or unreadable secrets, as after restoring a system backup, must not lock the notebook.
    const token = await secrets.get(SESSION_TOKEN_NAME).catch(() => null);
    const key = await this.recoveryKeys.getSavedKey().catch(() => null);
    if (!token || !key) return this.state.setValue({ ...account, status: "expired" });

    this.abortController = new AbortController();
    const api = createApiClient({ apiUrl, token, signal: this.abortController.signal });
    this.session = { api, cipher: await createCipher(deriveEncryptionKey(key)) };
    this.state.setValue(account);
  }

  getSession(): SyncSession | null {
    return this.session;
  }

  /** Aborts the session's requests and leaves what is stored as it is. */
  closeSession(): void {
    this.abortController.abort();
    this.session = null;
  }

  /** The server answered 401 to `session`. */
  async expireSession(session: SyncSession): Promise<void> {
    // If the new status cannot be stored, the next launch gets the same 401.
    if (session === this.session) await this.endSession("expired").catch(() => undefined);
  }

  /** Works offline too: the server then lists the session until another device removes it. */
  async signOut(): Promise<void> {
    const sessionId = this.state.getValue()?.sessionId;
    if (sessionId) await this.session?.api.deleteSession(sessionId).catch(() => undefined);
    await this.endSession("signedOut");
  }

  async deleteAccount(): Promise<void> {
    await this.callApi((api) => api.deleteAccount());
    await this.endSession("signedOut");
  }

  async listDevices(): Promise<DeviceSession[]> {
    return (await this.callApi((api) => api.listSessions())).sessions;
  }

  async signOutDevice(sessionId: string): Promise<void> {
    await this.callApi((api) => api.deleteSession(sessionId)).catch((error: unknown) => {
      if (!hasErrorStatus(error, 404)) throw error;
    });
  }

  private async callApi<Result>(call: (api: ApiClient) => Promise<Result>): Promise<Result> {
    const { session } = this;
    if (!session) throw new ApiError(401);
    try {
      return await call(session.api);
    } catch (error) {
      if (hasErrorStatus(error, 401)) await this.expireSession(session);
      throw error;
    }
  }

  private async endSession(status: "expired" | "signedOut"): Promise<void> {
    const account = this.state.getValue();
    if (!account) return;
    this.closeSession();
    const endedAccount = { ...account, status };
    this.state.setValue(endedAccount);
    // The token goes first, so that a failed write cannot leave the device signed in.
    await this.services.secrets.delete(SESSION_TOKEN_NAME);
    await this.notebook.write((transaction) => storeLinkedAccount(transaction, endedAccount));
  }
}
