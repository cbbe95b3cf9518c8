import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

import { type Cipher, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from "../../src/interfaces/Cipher";
import { addTextDecryption } from "../../src/platform/common/decryptTexts";

export async function createNodeCipher(key: Uint8Array): Promise<Cipher> {
  return addTextDecryption({
    async encrypt(plaintext, additionalData) {
      const nonce = randomBytes(NONCE_BYTE_COUNT);
      const cipher = createCipheriv("aes-256-gcm", key, nonce).setAAD(additionalData);
      const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return new Uint8Array(Buffer.concat(parts));
    },
    async decrypt(ciphertext, additionalData) {
      const nonce = ciphertext.subarray(0, NONCE_BYTE_COUNT);
      const decipher = createDecipheriv("aes-256-gcm", key, nonce, {
        authTagLength: TAG_BYTE_COUNT,
      })
        .setAAD(additionalData)
        .setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
      const body = decipher.update(ciphertext.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT));
      return new Uint8Array(Buffer.concat([body, decipher.final()]));
    },
  });
}
