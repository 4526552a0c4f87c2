import type { AppContext } from '@/lib/app-context';
import { FileLease } from '@/lib/attachments/attachment-files';
import type { ByteSink } from '@/lib/byte-streams';
import { toDayKey } from '@/lib/dates/local-days';
import { queryRecordsForBackup } from '@/lib/records/read-records';
import {
  archiveAttachments,
  type ArchiveCounts,
  type ArchivedAttachment,
} from '@/lib/transfer/archive-attachments';
import { requireAvailableSpace } from '@/lib/transfer/available-space';
import { readSnapshot } from '@/lib/transfer/read-snapshot';
import { getStoredTotals, type ContentCounts } from '@/lib/transfer/stored-totals';
import { writeOutgoingFile, type OutgoingFile } from '@/lib/transfer/temporary-files';
import { TransferMonitor, type TransferOptions } from '@/lib/transfer/transfer-monitor';
import { ZipWriter } from '@/lib/zip/zip-writer';

import { writeEncrypted } from './encryption';
import { isPasswordLongEnough } from './header';
import { assertBackupLimit, MIN_PASSWORD_LENGTH } from './limits';
import { getEntryName, parseRecordsJson, RECORDS_ENTRY_NAME, toRecordsJson } from './records-json';

export interface CreatedBackup extends ContentCounts, ArchiveCounts {
  file: OutgoingFile;
  /** Every change before this time is in the file. */
  snapshotAt: number;
}

interface WrittenRecords {
  recordCount: number;
  attachments: ArchivedAttachment[];
}

/** Streams the records page by page. The two arrays that follow them wait as JSON text. */
async function writeRecordsJson(
  context: AppContext,
  monitor: TransferMonitor,
  fileLease: FileLease,
  sink: ByteSink,
): Promise<WrittenRecords> {
  const written: WrittenRecords = { recordCount: 0, attachments: [] };
  const pendingPages = { checklistItems: [] as string[], attachments: [] as string[] };
  const toJsonItems = (items: object[]): string => JSON.stringify(items).slice(1, -1);
  let jsonSize = 0;

  async function writeText(text: string): Promise<void> {
    const bytes = new TextEncoder().encode(text);
    jsonSize += bytes.length;
    assertBackupLimit('recordsJsonSize', jsonSize);
    await sink(bytes);
    await monitor.advance(0);
  }

  await writeText('{"records":[');
  await readSnapshot(context, monitor, queryRecordsForBackup, async (records) => {
    const page = toRecordsJson(records);
    // Restore's own validation: a file that it would refuse is never written.
    await parseRecordsJson(page, () => monitor.advance(0));
    await writeText((written.recordCount > 0 ? ',' : '') + toJsonItems(page.records));
    pendingPages.checklistItems.push(toJsonItems(page.checklistItems));
    pendingPages.attachments.push(toJsonItems(page.attachments));

    written.recordCount += records.length;
    for (const attachment of records.flatMap((record) => record.attachments)) {
      assertBackupLimit('attachmentSize', attachment.bytes);
      fileLease.addPaths([attachment.filePath]);
      written.attachments.push({ entryName: getEntryName(attachment), attachment });
    }
    assertBackupLimit('attachmentCount', written.attachments.length);
  });
  for (const [arrayName, pages] of Object.entries(pendingPages)) {
    await writeText(`],"${arrayName}":[`);
    for (const [index, text] of pages.filter((page) => page !== '').entries()) {
      await writeText(index > 0 ? `,${text}` : text);
    }
  }
  await writeText(']}');
  return written;
}

async function writeArchive(
  context: AppContext,
  monitor: TransferMonitor,
  fileLease: FileLease,
  sink: ByteSink,
): Promise<Omit<CreatedBackup, 'file'>> {
  const { clock, files } = context.services;
  const snapshotAt = clock.now();
  const zip = new ZipWriter(sink);
  const { recordCount, attachments } = await zip.addStream(
    RECORDS_ENTRY_NAME,
    snapshotAt,
    (entrySink) => writeRecordsJson(context, monitor, fileLease, entrySink),
  );
  const archiveCounts = await archiveAttachments(files, monitor, zip, attachments);
  await zip.finish();
  return { snapshotAt, recordCount, ...archiveCounts };
}

/**
 * Writes an encrypted backup to the temporary directory; no plaintext reaches the disk. It does
 * not count as the last backup until the user has stored it elsewhere: see `markBackupSaved`.
 */
export async function createBackup(
  context: AppContext,
  password: string,
  options?: TransferOptions,
): Promise<CreatedBackup> {
  if (!isPasswordLongEnough(password)) {
    throw new RangeError(`password has fewer than ${MIN_PASSWORD_LENGTH} characters`);
  }
  const { clock, crypto, files } = context.services;
  const monitor = new TransferMonitor(clock, options);
  const { byteCount } = await getStoredTotals(context);
  assertBackupLimit('archiveSize', byteCount);

  const name = `daystrand-${toDayKey(clock.now())}.nhb`;
  // PC Link can delete a record of the snapshot before its files are copied.
  const fileLease = new FileLease(context);
  const { file, result } = await writeOutgoingFile(
    files,
    { kind: 'backup', name, mimeType: 'application/octet-stream' },
    async (fileSink) => {
      // The previous backup's temporary file is gone by now, so its space counts as available.
      await requireAvailableSpace(files, byteCount);
      return writeEncrypted(crypto, password, fileSink, (sink) =>
        writeArchive(context, monitor, fileLease, sink),
      );
    },
  ).finally(() => fileLease.release());
  return { file, ...result };
}
