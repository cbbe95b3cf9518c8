import type { ByteCipher, Cipher, SealedText } from "../../interfaces/Cipher";

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function decryptTexts(cipher: ByteCipher, texts: SealedText[]): Promise<(string | null)[]> {
  return Promise.all(
    texts.map(({ ciphertext, additionalData }) =>
      // `ciphertext` is a view of a whole page; a native module gets an array of its own.
      cipher.decrypt(ciphertext.slice(), textEncoder.encode(additionalData)).then(
        (plaintext) => textDecoder.decode(plaintext),
        () => null,
      ),
    ),
  );
}

export function addTextDecryption(cipher: ByteCipher): Cipher {
  return { ...cipher, decryptTexts: (texts) => decryptTexts(cipher, texts) };
}
