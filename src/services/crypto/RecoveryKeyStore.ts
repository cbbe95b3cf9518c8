import type { SecretStore } from "../../interfaces/SecretStore";
import { createRecoveryKey, parseRecoveryKey, type RecoveryKey } from "./recoveryKey";

const SAVED_KEY_NAME = "recoveryKey";
const DRAFT_KEY_NAME = "recoveryKeyDraft";

/** This device's recovery key. Nothing is encrypted with a key until the teacher has saved it. */
export class RecoveryKeyStore {
  constructor(private readonly secrets: SecretStore) {}

  /** Null until the teacher has confirmed a key as saved or entered the account's key. */
  getSavedKey(): Promise<RecoveryKey | null> {
    return this.readKey(SAVED_KEY_NAME);
  }

  /** The key to show for saving. It is stable, so a copy made before an interruption stays valid. */
  async getOrCreateKey(): Promise<RecoveryKey> {
    const storedKey = (await this.getSavedKey()) ?? (await this.readKey(DRAFT_KEY_NAME));
    if (storedKey) return storedKey;
    const key = createRecoveryKey();
    await this.secrets.set(DRAFT_KEY_NAME, key);
    return key;
  }

  async storeSavedKey(key: RecoveryKey): Promise<void> {
    await this.secrets.set(SAVED_KEY_NAME, key);
    await this.secrets.delete(DRAFT_KEY_NAME);
  }

  private async readKey(name: string): Promise<RecoveryKey | null> {
    const text = await this.secrets.get(name);
    return text === null ? null : parseRecoveryKey(text);
  }
}
