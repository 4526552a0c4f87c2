// Backup refuses what restore would refuse, so every file that the app writes can be restored.

export const MIN_PASSWORD_LENGTH = 6;
export const MAX_KDF_ITERATIONS = 10_000_000;

export const BACKUP_LIMITS = {
  /** `records.json` is parsed as one string, and Hermes ends strings at 2^28 code units. */
  recordsJsonSize: 250_000_000,
  attachmentCount: 500_000,
  attachmentSize: 2_000_000_000,
  /** AES-GCM encrypts at most 68.7 GB under one key and IV. */
  archiveSize: 64_000_000_000,
};

export type BackupLimitName = keyof typeof BACKUP_LIMITS;

export class BackupLimitError extends Error {
  constructor(
    readonly limitName: BackupLimitName,
    actual: number,
  ) {
    super(`${limitName} ${actual} exceeds ${BACKUP_LIMITS[limitName]}`);
  }
}

export function assertBackupLimit(limitName: BackupLimitName, actual: number): void {
  if (actual > BACKUP_LIMITS[limitName]) throw new BackupLimitError(limitName, actual);
}
