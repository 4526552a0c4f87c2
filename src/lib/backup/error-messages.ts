import { formatBytes, formatNumber } from '@/lib/format-quantity';

import { BackupFileError } from './errors';
import { BACKUP_LIMITS, BackupLimitError, type BackupLimitName } from './limits';

const FILE_ERROR_MESSAGES: Record<BackupFileError['code'], string> = {
  notBackup: 'This isn’t a Daystrand backup. For a file from another app, use Import.',
  newerVersion:
    'This backup was made by a newer version of Daystrand. Update the app to restore it.',
  undecryptable: 'Wrong password or damaged file',
  invalidContent:
    'The password is right, but the backup’s contents can’t be read. Nothing was changed.',
};

const LIMIT_DESCRIPTIONS: Record<BackupLimitName, string> = {
  recordsJsonSize: `${formatBytes(BACKUP_LIMITS.recordsJsonSize)} of text`,
  attachmentCount: `${formatNumber(BACKUP_LIMITS.attachmentCount)} photos and voice memos`,
  attachmentSize: `${formatBytes(BACKUP_LIMITS.attachmentSize)} in one photo or voice memo`,
  archiveSize: `${formatBytes(BACKUP_LIMITS.archiveSize)} in all`,
};

/** Returns the user's words for an expected failure of a backup, and null for any other. */
export function describeBackupError(error: unknown): string | null {
  if (!(error instanceof BackupLimitError)) return null;
  return `Too large: a backup can hold at most ${LIMIT_DESCRIPTIONS[error.limitName]}.`;
}

/** Returns the user's words for an expected failure of a restore, and null for any other. */
export function describeRestoreError(error: unknown): string | null {
  return error instanceof BackupFileError
    ? FILE_ERROR_MESSAGES[error.code]
    : describeBackupError(error);
}
