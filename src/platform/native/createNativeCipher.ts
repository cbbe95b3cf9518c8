import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from "expo-crypto";

import { type Cipher, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from "../../interfaces/Cipher";
import { addTextDecryption } from "../common/decryptTexts";

export async function createNativeCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const key = await AESEncryptionKey.import(keyBytes);
  return addTextDecryption({
    async encrypt(plaintext, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, key, {
        nonce: { length: NONCE_BYTE_COUNT },
        tagLength: TAG_BYTE_COUNT,
        additionalData,
      });
      return sealedData.combined();
    },
    async decrypt(ciphertext, additionalData) {
      const sealedData = AESSealedData.fromCombined(ciphertext, {
        ivLength: NONCE_BYTE_COUNT,
        tagLength: TAG_BYTE_COUNT,
      });
      return aesDecryptAsync(sealedData, key, { additionalData });
    },
  });
}
