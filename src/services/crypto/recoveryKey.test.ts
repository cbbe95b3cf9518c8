import { TEST_RECOVERY_KEY } from "../../../test/support/createTestDevice";
import { FakeSecretStore } from "../../../test/fakes/FakeSecretStore";
import {
  createRecoveryKey,
  deriveEncryptionKey,
  deriveKeyVerifier,
  formatRecoveryKey,
  parseRecoveryKey,
} from "./recoveryKey";
import { RecoveryKeyStore } from "./RecoveryKeyStore";

test("a new key is shown as eight groups and reads back", () => {
  const key = createRecoveryKey();

  expect(formatRecoveryKey(key)).toMatch(/^\w{4}(-\w{4}){7}$/);
  expect(parseRecoveryKey(formatRecoveryKey(key))).toBe(key);
});

test("a key copied from paper may have spaces, lower case and look-alike letters", () => {
  expect(parseRecoveryKey(" 7q2m x9kd 4hrt Obvc\n8nwe–5zja-3gpy-6fsl ")).toBe(TEST_RECOVERY_KEY);
});

test.each(["", TEST_RECOVERY_KEY.slice(1), `${TEST_RECOVERY_KEY}0`, "U".repeat(32)])(
  "%p is not a key",
  (text) => {
    expect(parseRecoveryKey(text)).toBeNull();
  },
);

test("the verifier that the server receives is not the encryption key", () => {
  const encryptionKey = Buffer.from(deriveEncryptionKey(TEST_RECOVERY_KEY)).toString("base64");

  expect(deriveKeyVerifier(TEST_RECOVERY_KEY)).not.toBe(encryptionKey);
});

test("a key that was shown but not confirmed is shown again and is not saved", async () => {
  const secrets = new FakeSecretStore();
  const key = await new RecoveryKeyStore(secrets).getOrCreateKey();

  const restartedStore = new RecoveryKeyStore(secrets);

  expect(await restartedStore.getOrCreateKey()).toBe(key);
  expect(await restartedStore.getSavedKey()).toBeNull();
});
