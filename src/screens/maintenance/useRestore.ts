import { useEffect, useState } from "react";

import { useServices } from "../../hooks/useServices";
import { useSyncServices } from "../../hooks/useSync";
import { useTask } from "../../hooks/useTask";
import type { PickedDocument } from "../../interfaces/DocumentPicker";
import { decryptFileId, readHeader } from "../../services/backup/backupHeader";
import { restoreBackup, type RestoreResult } from "../../services/backup/restoreBackup";
import type { RecoveryKey } from "../../services/crypto/recoveryKey";
import { useBackupContext } from "./useBackupContext";

interface ChosenBackup {
  file: PickedDocument;
  /** Null unless this device's own key opens the file. */
  key: RecoveryKey | null;
}

/** The steps of a restore: choose a file, supply its key, restore it. */
export function useRestore(onRestored: () => void) {
  const { files, pickDocument } = useServices();
  const { recoveryKeys } = useSyncServices();
  const createContext = useBackupContext();
  const { task, runTask, resetTask } = useTask<RestoreResult>();
  const [backup, setBackup] = useState<ChosenBackup>();
  const [choiceError, setChoiceError] = useState<unknown>();

  useEffect(() => backup && (() => void files.delete(backup.file.path)), [backup, files]);

  async function isMatchingKey({ path }: PickedDocument, key: RecoveryKey): Promise<boolean> {
    const { cipher } = await createContext(key);
    return (await decryptFileId(cipher, await readHeader(files, path))) !== null;
  }

  async function inspectFile(file: PickedDocument): Promise<ChosenBackup> {
    try {
      await readHeader(files, file.path);
      const key = await recoveryKeys.getSavedKey();
      return { file, key: key && (await isMatchingKey(file, key)) ? key : null };
    } catch (error) {
      await files.delete(file.path);
      throw error;
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickDocument("any");
      if (!file) return;
      resetTask();
      setChoiceError(undefined);
      setBackup(await inspectFile(file));
    } catch (error) {
      setBackup(undefined);
      setChoiceError(error);
    }
  }

  /** A new device keeps the backup's key, so that one key opens all the teacher's backups. */
  async function adoptKey(key: RecoveryKey): Promise<void> {
    if (!(await recoveryKeys.getSavedKey())) await recoveryKeys.storeSavedKey(key);
  }

  /** Resolves to false if `key` does not open the chosen file. */
  async function restoreWithKey(key: RecoveryKey): Promise<boolean> {
    if (!backup || !(await isMatchingKey(backup.file, key))) return false;
    await runTask(async (onProgress) => {
      const context = { ...(await createContext(key)), onProgress };
      const result = await restoreBackup(context, backup.file.path);
      // The restore stands without this; the next backup then asks the teacher to save a new key.
      await adoptKey(key).catch(() => undefined);
      onRestored();
      return result;
    });
    return true;
  }

  const error = task.status === "failed" ? task.error : choiceError;
  return { task, backup, error, chooseFile, restoreWithKey };
}
