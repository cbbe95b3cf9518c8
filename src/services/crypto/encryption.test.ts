import { randomBytes } from "node:crypto";

import { createNodeCipher } from "../../../test/fakes/createNodeCipher";
import { FakeFileStore } from "../../../test/fakes/FakeFileStore";
import fixture from "../../../test/fixtures/ciphertext-v1.json";
import { type Cipher, NONCE_BYTE_COUNT, TAG_BYTE_COUNT } from "../../interfaces/Cipher";
import { createId } from "../../models/ids";
import { type EncryptedRecord, toBinaryRecord } from "../../models/sync/encryptedRecord";
import { isValidVersion } from "../../models/sync/mergeVersions";
import { DecryptionError, UnsupportedFormatError } from "./ciphertextFormat";
import { CHUNK_BYTE_COUNT } from "./encryptedFile";
import { decryptFile, encryptFile } from "./fileEncryption";
import { decryptRecords, encryptRecord } from "./recordEncryption";
import { deriveEncryptionKey, deriveKeyVerifier, parseRecoveryKey } from "./recoveryKey";

const ENCRYPTED_CHUNK_LENGTH = NONCE_BYTE_COUNT + CHUNK_BYTE_COUNT + TAG_BYTE_COUNT;
const recoveryKey = parseRecoveryKey(fixture.recoveryKey)!;
const { encrypted: record, version } = fixture.records[0]!;
const paths = { source: "temporary/source", destination: "temporary/destination" } as const;
let cipher: Cipher;

beforeAll(async () => {
  cipher = await createNodeCipher(deriveEncryptionKey(recoveryKey));
});

const decryptRecord = async (encrypted: EncryptedRecord) =>
  (await decryptRecords(cipher, [toBinaryRecord(encrypted)]))[0];

async function transformBytes(
  transform: typeof encryptFile,
  bytes: Uint8Array,
  fileId = fixture.media.id,
  header?: Uint8Array,
) {
  const files = new FakeFileStore();
  await files.write(paths.source, bytes);
  await transform({ files, cipher, fileId, header, ...paths });
  return Buffer.from(files.getBytes(paths.destination));
}

test("a record with invalid base64 fails to decrypt", async () => {
  const encrypted = { id: createId(), updatedAt: 1, ciphertext: "not base64" };

  expect(await decryptRecord(encrypted)).toBeInstanceOf(DecryptionError);
});

// Accounts hold data in this format for good. Add a fixture for a new format; never change this one.
describe("format version 1", () => {
  test("the key derives the registered verifier", () => {
    expect(deriveKeyVerifier(recoveryKey)).toBe(fixture.keyVerifier);
  });

  test.each(fixture.records)("a $version.type record opens and is valid", async (entry) => {
    expect(await decryptRecord(entry.encrypted)).toEqual(entry.version);
    expect(isValidVersion(entry.version)).toBe(true);
  });

  test("a score opens", async () => {
    const bytes = await transformBytes(
      decryptFile,
      Buffer.from(fixture.media.ciphertext, "base64"),
    );

    expect(bytes.toString()).toBe(fixture.media.plaintext);
  });
});

describe("records", () => {
  test("encrypting a record twice gives different ciphertext", async () => {
    expect(await encryptRecord(cipher, version)).not.toEqual(await encryptRecord(cipher, version));
  });

  test.each([{ id: createId() }, { updatedAt: record.updatedAt + 1 }])(
    "a record with changed metadata %# is rejected",
    async (fields) => {
      expect(await decryptRecord({ ...record, ...fields })).toBeInstanceOf(DecryptionError);
    },
  );

  test("a newer format is told apart from corruption", async () => {
    const ciphertext = Buffer.from([2, ...randomBytes(40)]).toString("base64");

    expect(await decryptRecord({ ...record, ciphertext })).toBeInstanceOf(UnsupportedFormatError);
  });
});

describe("files", () => {
  test.each([0, 1, CHUNK_BYTE_COUNT, CHUNK_BYTE_COUNT + 1])(
    "a file of %i bytes with a header reads back",
    async (byteCount) => {
      const bytes = randomBytes(byteCount);
      const header = Buffer.from("header");

      const encrypted = await transformBytes(encryptFile, bytes, "file", header);

      expect((await transformBytes(decryptFile, encrypted, "file", header)).equals(bytes)).toBe(
        true,
      );
    },
  );

  test.each([
    ["without its last chunk", [0, 1]],
    ["with two chunks swapped", [1, 0, 2]],
    ["without chunks", []],
  ])("a file %s is rejected", async (_description, chunkIndexes) => {
    const encrypted = await transformBytes(encryptFile, randomBytes(3 * CHUNK_BYTE_COUNT));
    const chunks = chunkIndexes.map((index) =>
      encrypted.subarray(1 + index * ENCRYPTED_CHUNK_LENGTH).subarray(0, ENCRYPTED_CHUNK_LENGTH),
    );

    const decryption = transformBytes(
      decryptFile,
      Buffer.concat([encrypted.subarray(0, 1), ...chunks]),
    );

    await expect(decryption).rejects.toThrow(DecryptionError);
  });

  test("a file that ends inside the nonce of a chunk is rejected", async () => {
    const encrypted = await transformBytes(encryptFile, randomBytes(2 * CHUNK_BYTE_COUNT));

    const truncated = encrypted.subarray(0, 1 + ENCRYPTED_CHUNK_LENGTH + NONCE_BYTE_COUNT / 2);

    await expect(transformBytes(decryptFile, truncated)).rejects.toThrow(DecryptionError);
  });

  test("a file served under another id is rejected", async () => {
    const encrypted = Buffer.from(fixture.media.ciphertext, "base64");

    await expect(transformBytes(decryptFile, encrypted, createId())).rejects.toThrow(
      DecryptionError,
    );
  });
});
