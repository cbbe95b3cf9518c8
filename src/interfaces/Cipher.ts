export const NONCE_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;

/** AES-256-GCM under one key. A ciphertext is a random nonce, the encrypted bytes and the tag. */
export interface ByteCipher {
  encrypt(plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects when the key, `ciphertext` or `additionalData` does not match. */
  decrypt(ciphertext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

/** A ciphertext whose plaintext and additional data are UTF-8 text. */
export interface SealedText {
  ciphertext: Uint8Array;
  additionalData: string;
}

export interface Cipher extends ByteCipher {
  /** Resolves to each plaintext, or to null where `decrypt` would reject. */
  decryptTexts(texts: SealedText[]): Promise<(string | null)[]>;
}

/** Imports a 32-byte key. Keep the result: importing costs more than encrypting a record. */
export type CreateCipher = (key: Uint8Array) => Promise<Cipher>;
