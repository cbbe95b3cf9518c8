/**
 * Keys contain only letters, digits and `._-`; values stay under 2 KB.
 * On iOS the values can outlive a reinstall of the app.
 */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  delete(key: string): Promise<void>;
}
