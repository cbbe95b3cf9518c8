import { createNodeCipher } from "../../../test/fakes/createNodeCipher";
import { createNativeCipher } from "./createNativeCipher";

// expo-crypto's own WebCrypto implementation, which has the same interface as its native modules.
jest.mock("expo-crypto", () => jest.requireActual<object>("expo-crypto/build/aes"));
jest.mock("expo-crypto/build/aes/ExpoCryptoAES", () =>
  jest.requireActual<object>("expo-crypto/build/aes/ExpoCryptoAES.web"),
);
jest.mock("expo-modules-core", () => ({ CodedError: Error }));
jest.mock("expo", () => ({
  NativeModule: class {},
  registerWebModule: (Module: new () => object) => new Module(),
}));

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const RECORD_ID = Uint8Array.of(9, 250);

test("another AES-GCM implementation decrypts what a phone encrypts", async () => {
  const ciphertext = await (await createNativeCipher(KEY)).encrypt(PLAINTEXT, RECORD_ID);
  expect(await (await createNodeCipher(KEY)).decrypt(ciphertext, RECORD_ID)).toEqual(PLAINTEXT);
});

test("a phone decrypts what another AES-GCM implementation encrypts", async () => {
  const ciphertext = await (await createNodeCipher(KEY)).encrypt(PLAINTEXT, RECORD_ID);
  expect(await (await createNativeCipher(KEY)).decrypt(ciphertext, RECORD_ID)).toEqual(PLAINTEXT);
});

test("a ciphertext does not decrypt under other additional data", async () => {
  const cipher = await createNativeCipher(KEY);
  const ciphertext = await cipher.encrypt(PLAINTEXT, RECORD_ID);
  await expect(cipher.decrypt(ciphertext, Uint8Array.of(8))).rejects.toMatchObject({
    name: "OperationError",
  });
});
