import type { Cipher } from "../../interfaces/Cipher";
import { decryptInWorker } from "./decryptInWorker";
import { type Bytes, wrapCryptoKey } from "./wrapCryptoKey";

export async function createWebCipher(keyBytes: Uint8Array): Promise<Cipher> {
  const usages: KeyUsage[] = ["encrypt", "decrypt"];
  const key = await crypto.subtle.importKey("raw", keyBytes as Bytes, "AES-GCM", false, usages);
  return { ...wrapCryptoKey(key), decryptTexts: (texts) => decryptInWorker({ key, texts }) };
}
