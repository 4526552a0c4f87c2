// The steps of a restore that change nothing: recognize the file, decrypt it and validate it.
import type { AppContext } from '@/lib/app-context';
import { withFileReader, withFileWriter } from '@/lib/byte-streams';
import { requireAvailableSpace } from '@/lib/transfer/available-space';
import type { IncomingRecord } from '@/lib/transfer/commit-records';
import { createTemporaryPath, removeTemporaryPath } from '@/lib/transfer/temporary-files';
import { TransferMonitor, type TransferOptions } from '@/lib/transfer/transfer-monitor';
import { listZipEntries, type ZipEntry } from '@/lib/zip/central-directory';
import { copyZipEntry } from '@/lib/zip/read-entry';
import type { FileReader, PickedFile } from '@/services/files';

import { readEncrypted, readEncryptedLayout } from './encryption';
import { BackupFileError, toContentError } from './errors';
import { assertBackupLimit, BACKUP_LIMITS } from './limits';
import { parseRecordsJson, RECORDS_ENTRY_NAME } from './records-json';

// records.json, and the directory entries that other zip writers add.
const MAX_OTHER_ENTRY_COUNT = 100;

export interface BackupFile extends PickedFile {
  size: number;
}

export interface OpenedBackup {
  /** The decrypted zip. Its owner removes it with `removeTemporaryPath`. */
  archivePath: string;
  /** An attachment's `filePath` is its key in `entries`, which lacks it if the file is missing. */
  records: IncomingRecord[];
  entries: Map<string, ZipEntry>;
}

/** Rejects with `BackupFileError` if no password could open the file. */
export function inspectBackupFile(context: AppContext, file: PickedFile): Promise<BackupFile> {
  return withFileReader(context.services.files, file.path, async (reader) => {
    await readEncryptedLayout(reader);
    return { ...file, size: reader.size };
  });
}

async function readJsonEntry(
  monitor: TransferMonitor,
  reader: FileReader,
  entry: ZipEntry,
): Promise<unknown> {
  assertBackupLimit('recordsJsonSize', entry.size);
  const decoder = new TextDecoder();
  const texts: string[] = [];
  await copyZipEntry(reader, entry, BACKUP_LIMITS.recordsJsonSize, async (bytes) => {
    texts.push(decoder.decode(bytes, { stream: true }));
    await monitor.advance();
  });
  return JSON.parse(texts.join('') + decoder.decode());
}

async function readArchive(
  monitor: TransferMonitor,
  reader: FileReader,
): Promise<Omit<OpenedBackup, 'archivePath'>> {
  monitor.startStage('readRecords');
  const maxEntryCount = BACKUP_LIMITS.attachmentCount + MAX_OTHER_ENTRY_COUNT;
  const entryList = await listZipEntries(reader, maxEntryCount);
  const entries = new Map(entryList.map((entry) => [entry.name, entry]));
  const recordsEntry = entries.get(RECORDS_ENTRY_NAME);
  if (!recordsEntry)
    throw new BackupFileError('invalidContent', `zip has no ${RECORDS_ENTRY_NAME}`);

  const json = await readJsonEntry(monitor, reader, recordsEntry);
  const records = await parseRecordsJson(json, () => monitor.advance());
  const attachments = records.flatMap((record) => record.attachments);
  assertBackupLimit('attachmentCount', attachments.length);
  for (const { filePath } of attachments) {
    assertBackupLimit('attachmentSize', entries.get(filePath)?.size ?? 0);
  }
  return { records, entries };
}

/** Decrypts `file` to a temporary zip and validates its records. A failure removes the zip. */
export async function openBackup(
  context: AppContext,
  file: BackupFile,
  password: string,
  options?: TransferOptions,
): Promise<OpenedBackup> {
  const { clock, crypto, files } = context.services;
  const monitor = new TransferMonitor(clock, options);
  await requireAvailableSpace(files, file.size);
  const archivePath = createTemporaryPath(crypto);
  try {
    monitor.startStage('decrypt', file.size);
    await withFileReader(files, file.path, (reader) =>
      withFileWriter(files, archivePath, (sink) =>
        readEncrypted(crypto, password, reader, async (bytes) => {
          await sink(bytes);
          await monitor.advance(bytes.length);
        }),
      ),
    );
    const content = await withFileReader(files, archivePath, (zip) => readArchive(monitor, zip));
    return { archivePath, ...content };
  } catch (error) {
    await removeTemporaryPath(files, archivePath);
    throw toContentError(error);
  }
}
