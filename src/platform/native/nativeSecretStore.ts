import * as SecureStore from "expo-secure-store";

import type { SecretStore } from "../../interfaces/SecretStore";

// The default, WHEN_UNLOCKED, fails a sync that is still running when the device locks.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const nativeSecretStore: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, OPTIONS),
  set: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  delete: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
