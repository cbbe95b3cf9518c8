export type BackupProblem = "notBackup" | "newerFormat" | "wrongKey" | "damaged";

/** A file that cannot be restored. */
export class BackupError extends Error {
  override name = "BackupError";

  constructor(
    readonly problem: BackupProblem,
    options?: ErrorOptions,
  ) {
    super(`Backup file cannot be restored (problem=${problem})`, options);
  }
}
