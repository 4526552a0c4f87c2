import type { AppContext } from '@/lib/app-context';
import { FileLease } from '@/lib/attachments/attachment-files';
import { toDayKey } from '@/lib/dates/local-days';
import { toTimestamp } from '@/lib/dates/timestamps';
import { queryRecords } from '@/lib/records/read-records';
import { IS_OPEN_CONDITION } from '@/lib/records/record-rows';
import { archiveAttachments, type ArchiveCounts } from '@/lib/transfer/archive-attachments';
import { requireAvailableSpace } from '@/lib/transfer/available-space';
import { readSnapshot } from '@/lib/transfer/read-snapshot';
import { getStoredTotals, type ContentCounts } from '@/lib/transfer/stored-totals';
import { writeOutgoingFile, type OutgoingFile } from '@/lib/transfer/temporary-files';
import { TransferMonitor, type TransferOptions } from '@/lib/transfer/transfer-monitor';
import { ZipWriter } from '@/lib/zip/zip-writer';

import { createFileNamer } from './file-names';
import { formatRecordFile, type ExportedAttachment } from './record-file';

/** The other counts leave out sealed capsules and their attachments. */
export interface ExportCounts extends ContentCounts {
  sealedCount: number;
}

export interface ExportResult extends ExportCounts, ArchiveCounts {
  file: OutgoingFile;
}

/** What an export would hold now. */
export async function getExportCounts({ database, services }: AppContext): Promise<ExportCounts> {
  const now = services.clock.now();
  const countAttachments = `SELECT count(*) FROM attachments JOIN records ON records.id = record_id
    WHERE ${IS_OPEN_CONDITION} AND kind =`;
  const [counts] = await database.query<ExportCounts>(
    `SELECT (SELECT count(*) FROM records) - sealedCount AS recordCount, sealedCount,
       (${countAttachments} 'photo') AS photoCount, (${countAttachments} 'audio') AS audioCount
     FROM (SELECT count(*) AS sealedCount FROM records WHERE release_at > ?)`,
    [now, now, now],
  );
  return counts ?? { recordCount: 0, photoCount: 0, audioCount: 0, sealedCount: 0 };
}

async function writeArchive(
  context: AppContext,
  monitor: TransferMonitor,
  fileLease: FileLease,
  zip: ZipWriter,
): Promise<Omit<ExportResult, 'file'>> {
  const now = context.services.clock.now();
  const namer = createFileNamer();
  const encoder = new TextEncoder();
  const counts = { recordCount: 0, sealedCount: 0 };
  const allAttachments: ExportedAttachment[] = [];

  await readSnapshot(
    context,
    monitor,
    (executor, clauses, parameters) => queryRecords(executor, clauses, parameters, now),
    async (records) => {
      for (const record of records) {
        if (record.sealed) {
          counts.sealedCount += 1;
          continue;
        }
        const attachments = record.attachments.map((attachment) => ({
          entryName: namer.getAttachmentName(record, attachment),
          attachment,
        }));
        const bytes = encoder.encode(formatRecordFile(record, attachments));
        await zip.addBytes(namer.getRecordName(record), toTimestamp(record.updatedAt), bytes);
        fileLease.addPaths(record.attachments.map(({ filePath }) => filePath));
        allAttachments.push(...attachments);
        counts.recordCount += 1;
        await monitor.advance(0);
      }
    },
  );
  const { files } = context.services;
  const archiveCounts = await archiveAttachments(files, monitor, zip, allAttachments);
  await zip.finish();
  return { ...counts, ...archiveCounts };
}

/** Streams every record but the sealed capsules into a zip. A rejection leaves no file. */
export async function createExport(
  context: AppContext,
  options: TransferOptions = {},
): Promise<ExportResult> {
  const { clock, files } = context.services;
  const monitor = new TransferMonitor(clock, options);
  await requireAvailableSpace(files, (await getStoredTotals(context)).byteCount);
  const name = `daystrand-export-${toDayKey(clock.now())}.zip`;
  const fileLease = new FileLease(context);
  const { file, result } = await writeOutgoingFile(
    files,
    { kind: 'export', name, mimeType: 'application/zip' },
    (sink) => writeArchive(context, monitor, fileLease, new ZipWriter(sink)),
  ).finally(() => fileLease.release());
  return { ...result, file };
}
