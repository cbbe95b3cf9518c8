import { createStore, del, get, set, update } from "idb-keyval";

import type { ByteCipher } from "../../interfaces/Cipher";
import type { SecretStore } from "../../interfaces/SecretStore";
import { wrapCryptoKey } from "./wrapCryptoKey";

// A secret's key cannot contain a colon, so this one never collides.
const WRAPPING_KEY_ID = ":wrappingKey";

export function createWebSecretStore(): SecretStore {
  const store = createStore("ledgerline-secrets", "secrets");
  const encoder = new TextEncoder();

  async function loadCipher(): Promise<ByteCipher> {
    const storedKey = await get<CryptoKey>(WRAPPING_KEY_ID, store);
    if (storedKey) return wrapCryptoKey(storedKey);

    const isExtractable = false;
    const newKey = await crypto.subtle.generateKey(
      { name: "AES-GCM", length: 256 },
      isExtractable,
      ["encrypt", "decrypt"],
    );
    // Of two concurrent first calls, the key that was stored first stays.
    await update<CryptoKey>(WRAPPING_KEY_ID, (currentKey) => currentKey ?? newKey, store);
    return loadCipher();
  }

  return {
    async get(key) {
      const ciphertext = await get<Uint8Array>(key, store);
      if (!ciphertext) return null;
      const cipher = await loadCipher();
      return new TextDecoder().decode(await cipher.decrypt(ciphertext, encoder.encode(key)));
    },
    async set(key, value) {
      const cipher = await loadCipher();
      await set(key, await cipher.encrypt(encoder.encode(value), encoder.encode(key)), store);
    },
    delete: (key) => del(key, store),
  };
}
