import type { SecretStore } from "../../src/interfaces/SecretStore";

export class FakeSecretStore implements SecretStore {
  readonly values = new Map<string, string>();

  async get(key: string) {
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string) {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`expo-secure-store refuses the key "${key}"`);
    this.values.set(key, value);
  }

  async delete(key: string) {
    this.values.delete(key);
  }
}
