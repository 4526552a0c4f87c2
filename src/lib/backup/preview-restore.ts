import type { AppContext } from '@/lib/app-context';
import { countAttachments } from '@/lib/attachments/attachment-counts';
import { compareRecords, type RecordComparison } from '@/lib/transfer/compare-records';
import { getStoredTotals, type ContentCounts } from '@/lib/transfer/stored-totals';

import type { OpenedBackup } from './open-backup';

export interface MergeCounts {
  addedCount: number;
  /** Records that were deleted on the phone and come back. */
  undeletedCount: number;
  updatedCount: number;
}

export interface RestorePreview extends ContentCounts {
  /** Attachments that the backup lists without a file. They count as neither photos nor audio. */
  missingFileCount: number;
  merge: MergeCounts;
  /** What "Replace all" removes. */
  storedRecordCount: number;
}

export function toMergeCounts(groups: RecordComparison<unknown>): MergeCounts {
  return {
    addedCount: groups.absent.length,
    undeletedCount: groups.deleted.length,
    updatedCount: groups.outdated.length,
  };
}

export async function previewRestore(
  context: AppContext,
  { records, entries }: OpenedBackup,
): Promise<RestorePreview> {
  const attachments = records.flatMap((record) => record.attachments);
  const savedAttachments = attachments.filter(({ filePath }) => entries.has(filePath));
  return {
    recordCount: records.length,
    ...countAttachments(savedAttachments),
    missingFileCount: attachments.length - savedAttachments.length,
    merge: toMergeCounts(await compareRecords(context.database, records)),
    storedRecordCount: (await getStoredTotals(context)).recordCount,
  };
}
