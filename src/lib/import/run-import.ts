import type { AppContext } from '@/lib/app-context';
import { countAttachments } from '@/lib/attachments/attachment-counts';
import { createId } from '@/lib/create-id';
import type { AttachmentContent, Mood } from '@/lib/records/types';
import { requireAvailableSpace } from '@/lib/transfer/available-space';
import { mergeRecords, withStagedFiles, type IncomingRecord } from '@/lib/transfer/commit-records';
import type { ContentCounts } from '@/lib/transfer/stored-totals';
import { TransferMonitor, type TransferOptions } from '@/lib/transfer/transfer-monitor';

import type { ImportPreview } from './preview-import';
import { withSource } from './source-files';
import type { PlannedRecord } from './split-entry';
import { stageAttachment, type Staging } from './stage-attachment';

// A record's rows, indexes and search terms, in the database and in its log.
const RECORD_BYTES = 2000;
const BYTES_PER_CHARACTER = 8;

/** The face for each name in `ImportPreview.customMoods`. */
export type MoodMapping = ReadonlyMap<string, Mood>;

export interface ImportResult extends ContentCounts {
  /** The photos that the phone could not decode. Their records show a placeholder. */
  unreadablePaths: string[];
}

export class UnmappedMoodError extends Error {
  constructor(moodName: string) {
    super(`moodMapping has no mood for name ${moodName}`);
  }
}

function getMood({ mood, moodName }: PlannedRecord, moodMapping: MoodMapping): Mood | null {
  if (moodName === undefined) return mood;
  const mappedMood = moodMapping.get(moodName);
  if (mappedMood === undefined) throw new UnmappedMoodError(moodName);
  return mappedMood;
}

/** Returns a function that keeps an exported attachment id, unless another attachment has it. */
async function createAttachmentIdAllocator(
  { database, services }: AppContext,
  records: PlannedRecord[],
): Promise<(preferredId: string | undefined) => string> {
  const preferredIds = records.flatMap((record) =>
    record.attachments.flatMap(({ id }) => id ?? []),
  );
  const rows = await database.query<{ id: string }>(
    'SELECT id FROM attachments WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(preferredIds)],
  );
  const usedIds = new Set(rows.map((row) => row.id));
  return (preferredId) => {
    const id = preferredId && !usedIds.has(preferredId) ? preferredId : createId(services.crypto);
    usedIds.add(id);
    return id;
  };
}

async function stageRecords(
  staging: Staging,
  records: PlannedRecord[],
  moodMapping: MoodMapping,
): Promise<IncomingRecord[]> {
  const { context, monitor, sourceFiles } = staging;
  const fileByteCount = records
    .flatMap((record) => record.attachments)
    .reduce((sum, { sourcePath }) => sum + (sourceFiles.get(sourcePath)?.size ?? 0), 0);
  const rowByteCount = records.reduce(
    (sum, { body }) => sum + RECORD_BYTES + body.length * BYTES_PER_CHARACTER,
    0,
  );
  await requireAvailableSpace(context.services.files, fileByteCount + rowByteCount);

  if (fileByteCount > 0) monitor.startStage('copyFiles', fileByteCount);
  const allocateId = await createAttachmentIdAllocator(context, records);
  const stagedRecords: IncomingRecord[] = [];
  for (const record of records) {
    const attachments: AttachmentContent[] = [];
    for (const attachment of record.attachments) {
      attachments.push({
        ...(await stageAttachment(staging, attachment)),
        id: allocateId(attachment.id),
        createdAt: attachment.createdAt ?? record.createdAt,
      });
    }
    stagedRecords.push({ ...record, mood: getMood(record, moodMapping), attachments });
    await monitor.advance(0);
  }
  return stagedRecords;
}

/** Adds the previewed records, and never changes a stored one. A rejection changes nothing. */
export function runImport(
  context: AppContext,
  preview: ImportPreview,
  { moodMapping = new Map(), ...options }: TransferOptions & { moodMapping?: MoodMapping } = {},
): Promise<ImportResult> {
  const monitor = new TransferMonitor(context.services.clock, options);
  return withStagedFiles(context, async (stagedPaths) => {
    const unreadablePaths: string[] = [];
    const records = await withSource(context.services.files, preview.file, (source) => {
      const sourceFiles = new Map(source.files.map((file) => [file.path, file]));
      const staging = { context, monitor, sourceFiles, stagedPaths, unreadablePaths };
      return stageRecords(staging, preview.records, moodMapping);
    });
    const { absent, deleted } = await mergeRecords(context, monitor, records, [
      'absent',
      'deleted',
    ]);
    const addedRecords = [...absent, ...deleted];
    const storedAttachments = addedRecords
      .flatMap((record) => record.attachments)
      .filter((attachment) => attachment.bytes > 0);
    return {
      recordCount: addedRecords.length,
      ...countAttachments(storedAttachments),
      unreadablePaths,
    };
  });
}
