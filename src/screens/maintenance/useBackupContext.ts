import { useNotebook } from "../../hooks/useNotebook";
import { useServices } from "../../hooks/useServices";
import type { BackupContext } from "../../services/backup/BackupContext";
import { deriveEncryptionKey, type RecoveryKey } from "../../services/crypto/recoveryKey";

/** Returns the function that prepares a backup or a restore under a recovery key. */
export function useBackupContext(): (key: RecoveryKey) => Promise<BackupContext> {
  const notebook = useNotebook();
  const { files, createCipher } = useServices();
  return async (key) => ({ notebook, files, cipher: await createCipher(deriveEncryptionKey(key)) });
}
