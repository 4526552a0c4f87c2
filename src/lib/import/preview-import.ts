import type { AppContext } from '@/lib/app-context';
import { countAttachments } from '@/lib/attachments/attachment-counts';
import { compareRecords } from '@/lib/transfer/compare-records';
import type { ContentCounts } from '@/lib/transfer/stored-totals';
import { TransferMonitor, type TransferOptions } from '@/lib/transfer/transfer-monitor';
import type { PickedFile } from '@/services/files';

import { ImportError } from './errors';
import { MAX_CUSTOM_MOOD_COUNT } from './limits';
import { planRecords } from './plan-records';
import { readEntries } from './read-entries';
import { withSource } from './source-files';
import type { PlannedRecord } from './split-entry';
import type { DateOrder, ImportFormat, ImportNotice, NoticeReason } from './types';

export interface NoticeGroup {
  reason: NoticeReason;
  sourceNames: string[];
}

export interface CustomMood {
  name: string;
  recordCount: number;
}

/** What an import would do. The counts and dates describe `records`. */
export interface ImportPreview extends ContentCounts {
  file: PickedFile;
  fileSize: number;
  isZip: boolean;
  formats: ImportFormat[];
  /** The records that are not on the phone. */
  records: PlannedRecord[];
  /** How many of `records` were on the phone once, and were deleted. */
  deletedCount: number;
  /** Records of the file that the phone has, and keeps as they are. */
  existingCount: number;
  /** The first and last `eventAt`. Null without records. */
  dateRange: { start: string; end: string } | null;
  /** The mood names that need a face, most frequent first. */
  customMoods: CustomMood[];
  noticeGroups: NoticeGroup[];
}

function getDateRange(records: PlannedRecord[]): ImportPreview['dateRange'] {
  const times = records.map((record) => record.eventAt).sort();
  const [start, end] = [times[0], times.at(-1)];
  return start && end ? { start, end } : null;
}

function listCustomMoods(records: PlannedRecord[]): CustomMood[] {
  const recordCounts = new Map<string, number>();
  for (const { moodName } of records) {
    if (moodName) recordCounts.set(moodName, (recordCounts.get(moodName) ?? 0) + 1);
  }
  if (recordCounts.size > MAX_CUSTOM_MOOD_COUNT) throw new ImportError({ code: 'tooManyMoods' });
  return Array.from(recordCounts, ([name, recordCount]) => ({ name, recordCount })).sort(
    (first, second) => second.recordCount - first.recordCount,
  );
}

function groupNotices(notices: ImportNotice[]): NoticeGroup[] {
  const namesByReason = new Map<NoticeReason, Set<string>>();
  for (const { reason, sourceName } of notices) {
    namesByReason.set(reason, (namesByReason.get(reason) ?? new Set<string>()).add(sourceName));
  }
  return Array.from(namesByReason, ([reason, names]) => ({ reason, sourceNames: [...names] }));
}

/**
 * Reads `file` and writes nothing. Rejects with `ImportError`, `ZipError` or
 * `TransferCancelledError`. `dateOrder` decides the dates that the file leaves ambiguous.
 */
export function previewImport(
  { services, database }: AppContext,
  file: PickedFile,
  { dateOrder, ...options }: TransferOptions & { dateOrder?: DateOrder } = {},
): Promise<ImportPreview> {
  const monitor = new TransferMonitor(services.clock, options);
  return withSource(services.files, file, async (source) => {
    const content = await readEntries(source, monitor, {
      fileName: file.name,
      dateOrder: dateOrder ?? null,
      now: services.clock.now(),
    });
    const fileSizes = new Map(source.files.map(({ path, size }) => [path, size]));
    const plan = await planRecords(content.entries, fileSizes, monitor);
    const { absent, deleted } = await compareRecords(database, plan.records);
    const records = [...absent, ...deleted];
    const attachments = records.flatMap((record) => record.attachments);
    const presentAttachments = attachments.filter(({ sourcePath }) => fileSizes.has(sourcePath));
    const missingFileNotices = attachments
      .filter(({ sourcePath }) => !fileSizes.has(sourcePath))
      .map(({ sourcePath }): ImportNotice => ({ reason: 'missingFile', sourceName: sourcePath }));

    return {
      recordCount: records.length,
      ...countAttachments(presentAttachments),
      file,
      fileSize: source.size,
      isZip: source.isZip,
      formats: content.formats,
      records,
      deletedCount: deleted.length,
      existingCount: plan.records.length - records.length,
      dateRange: getDateRange(records),
      customMoods: listCustomMoods(records),
      noticeGroups: groupNotices([...content.notices, ...plan.notices, ...missingFileNotices]),
    };
  });
}
