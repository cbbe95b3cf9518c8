import { concatBytes } from "@noble/hashes/utils.js";

import { type ByteCipher, NONCE_BYTE_COUNT } from "../../interfaces/Cipher";

/** The app's bytes are never backed by a SharedArrayBuffer, which WebCrypto's types exclude. */
export type Bytes = Uint8Array<ArrayBuffer>;

export function wrapCryptoKey(key: CryptoKey): ByteCipher {
  return {
    async encrypt(plaintext: Bytes, additionalData: Bytes) {
      const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTE_COUNT));
      const algorithm = { name: "AES-GCM", iv, additionalData };
      return concatBytes(
        iv,
        new Uint8Array(await crypto.subtle.encrypt(algorithm, key, plaintext)),
      );
    },
    async decrypt(ciphertext: Bytes, additionalData: Bytes) {
      const iv = ciphertext.subarray(0, NONCE_BYTE_COUNT);
      const body = ciphertext.subarray(NONCE_BYTE_COUNT);
      const algorithm = { name: "AES-GCM", iv, additionalData };
      return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, body));
    },
  };
}
