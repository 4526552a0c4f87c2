import type { AppContext } from '@/lib/app-context';
import { createAttachmentPath } from '@/lib/attachments/attachment-files';
import { createThumbnail, UnreadablePhotoError } from '@/lib/attachments/import-photo';
import { withFileReader, withFileWriter } from '@/lib/byte-streams';
import { createId } from '@/lib/create-id';
import { getSafeExtension } from '@/lib/file-extension';
import type { Attachment, AttachmentContent } from '@/lib/records/types';
import { requireAvailableSpace } from '@/lib/transfer/available-space';
import {
  mergeRecords,
  replaceAllRecords,
  withStagedFiles,
  type IncomingRecord,
} from '@/lib/transfer/commit-records';
import { compareRecords } from '@/lib/transfer/compare-records';
import { TransferMonitor, type TransferOptions } from '@/lib/transfer/transfer-monitor';
import type { ZipEntry } from '@/lib/zip/central-directory';
import { copyZipEntry } from '@/lib/zip/read-entry';
import type { FileReader } from '@/services/files';

import { toContentError } from './errors';
import { BACKUP_LIMITS } from './limits';
import type { OpenedBackup } from './open-backup';
import { toMergeCounts, type MergeCounts } from './preview-restore';

const MERGED_GROUPS = ['absent', 'deleted', 'outdated'] as const;

// Estimates for the space check. Text is stored in the record, the search index and the log.
const THUMBNAIL_BYTES = 60_000;
const BYTES_PER_RECORD = 2000;
const BYTES_PER_CHARACTER = 12;

export type RestoreMode = 'merge' | 'replaceAll';

export type RestoreResult = ({ mode: 'merge' } & MergeCounts) | { mode: 'replaceAll' };

interface Staging {
  context: AppContext;
  monitor: TransferMonitor;
  archive: FileReader;
  entries: Map<string, ZipEntry>;
  stagedPaths: string[];
}

function getFileSize(records: IncomingRecord[], entries: Map<string, ZipEntry>): number {
  return records
    .flatMap((record) => record.attachments)
    .reduce((sum, { filePath }) => sum + (entries.get(filePath)?.size ?? 0), 0);
}

function estimateDerivedSize({ body, checklistItems, attachments }: IncomingRecord): number {
  const textLength = checklistItems.reduce((sum, item) => sum + item.text.length, body.length);
  return BYTES_PER_RECORD + textLength * BYTES_PER_CHARACTER + attachments.length * THUMBNAIL_BYTES;
}

async function extractAttachment(
  { context, monitor, archive, stagedPaths }: Staging,
  attachment: AttachmentContent,
  entry: ZipEntry,
): Promise<AttachmentContent> {
  const { crypto, files } = context.services;
  const filePath = createAttachmentPath(crypto, getSafeExtension(entry.name));
  stagedPaths.push(filePath);
  await withFileWriter(files, filePath, (sink) =>
    copyZipEntry(archive, entry, BACKUP_LIMITS.attachmentSize, async (bytes) => {
      await sink(bytes);
      await monitor.advance(bytes.length);
    }),
  );
  const extracted = { ...attachment, filePath, bytes: entry.size };
  if (attachment.kind !== 'photo') return extracted;
  try {
    const thumbnailPath = await createThumbnail(context, filePath);
    stagedPaths.push(thumbnailPath);
    return { ...extracted, thumbnailPath };
  } catch (error) {
    // The bytes are kept, since another phone may be able to decode them.
    if (error instanceof UnreadablePhotoError) return extracted;
    throw error;
  }
}

async function stageAttachment(
  staging: Staging,
  recordId: string,
  attachment: AttachmentContent,
): Promise<AttachmentContent> {
  const { database, services } = staging.context;
  const [stored] = await database.query<
    Pick<Attachment, 'recordId' | 'filePath' | 'thumbnailPath'>
  >(
    `SELECT record_id AS recordId, file_path AS filePath, thumbnail_path AS thumbnailPath
     FROM attachments WHERE id = ?`,
    [attachment.id],
  );
  // Attachment ids are unique across records, so one that another record has cannot be kept.
  const id = stored && stored.recordId !== recordId ? createId(services.crypto) : attachment.id;
  const entry = staging.entries.get(attachment.filePath);
  if (entry) return extractAttachment(staging, { ...attachment, id }, entry);

  // The backup lacks the file. The phone's own copy stays; without one, a placeholder shows.
  if (stored?.recordId === recordId) {
    return { ...attachment, filePath: stored.filePath, thumbnailPath: stored.thumbnailPath };
  }
  const extension = getSafeExtension(attachment.filePath);
  return { ...attachment, id, filePath: createAttachmentPath(services.crypto, extension) };
}

/** Returns `records` with the paths of their newly written files. */
async function stageRecords(
  staging: Staging,
  records: IncomingRecord[],
): Promise<IncomingRecord[]> {
  const { context, monitor, entries } = staging;
  const fileSize = getFileSize(records, entries);
  const derivedSize = records.reduce((sum, record) => sum + estimateDerivedSize(record), 0);
  await requireAvailableSpace(context.services.files, fileSize + derivedSize);

  if (fileSize > 0) monitor.startStage('copyFiles', fileSize);
  const stagedRecords: IncomingRecord[] = [];
  for (const record of records) {
    const attachments: AttachmentContent[] = [];
    for (const attachment of record.attachments) {
      attachments.push(await stageAttachment(staging, record.id, attachment));
    }
    stagedRecords.push({ ...record, attachments });
    await monitor.advance(0);
  }
  return stagedRecords;
}

/** If it rejects, the phone's data is unchanged and `backup` can be restored again. */
export async function restoreBackup(
  context: AppContext,
  { archivePath, records, entries }: OpenedBackup,
  mode: RestoreMode,
  options?: TransferOptions,
): Promise<RestoreResult> {
  const monitor = new TransferMonitor(context.services.clock, options);
  return withStagedFiles(context, async (stagedPaths) => {
    const stageFromArchive = (selectedRecords: IncomingRecord[]): Promise<IncomingRecord[]> =>
      withFileReader(context.services.files, archivePath, (archive) =>
        stageRecords({ context, monitor, archive, entries, stagedPaths }, selectedRecords),
      ).catch((error: unknown) => {
        throw toContentError(error);
      });

    if (mode === 'replaceAll') {
      await replaceAllRecords(context, monitor, await stageFromArchive(records));
      return { mode };
    }
    const groups = await compareRecords(context.database, records);
    const stagedRecords = await stageFromArchive(MERGED_GROUPS.flatMap((name) => groups[name]));
    const mergedGroups = await mergeRecords(context, monitor, stagedRecords, [...MERGED_GROUPS]);
    return { mode, ...toMergeCounts(mergedGroups) };
  });
}
