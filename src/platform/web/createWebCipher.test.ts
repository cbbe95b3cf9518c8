import { createNodeCipher } from "../../../test/fakes/createNodeCipher";
import { createWebCipher } from "./createWebCipher";

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = Uint8Array.of(1, 2, 3);
const RECORD_ID = Uint8Array.of(9);

test("another AES-GCM implementation reads what the browser encrypts", async () => {
  const ciphertext = await (await createWebCipher(KEY)).encrypt(PLAINTEXT, RECORD_ID);
  expect(await (await createNodeCipher(KEY)).decrypt(ciphertext, RECORD_ID)).toEqual(PLAINTEXT);
});

test("the same plaintext encrypts differently each time", async () => {
  const cipher = await createWebCipher(KEY);
  const firstCiphertext = await cipher.encrypt(PLAINTEXT, RECORD_ID);
  expect(await cipher.encrypt(PLAINTEXT, RECORD_ID)).not.toEqual(firstCiphertext);
});

test("a ciphertext does not decrypt under other additional data", async () => {
  const cipher = await createWebCipher(KEY);
  const ciphertext = await cipher.encrypt(PLAINTEXT, RECORD_ID);
  await expect(cipher.decrypt(ciphertext, Uint8Array.of(8))).rejects.toMatchObject({
    name: "OperationError",
  });
});
