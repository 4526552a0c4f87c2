// Restore and import are all or nothing. They first write their files under fresh names, which no
// row refers to, and then write all rows in one transaction. If the app is killed before the
// commit, or before the replaced files are removed, startup removes the unreferenced files.
import type { AppContext } from '@/lib/app-context';
import { removeUnreferencedFiles } from '@/lib/attachments/attachment-files';
import type { SqlExecutor } from '@/lib/database/database';
import { commitRecordChange } from '@/lib/records/commit-record-change';
import { prepareRecord, type PreparedRecord } from '@/lib/records/prepare-record';
import type { RecordContent, RecordIdentity } from '@/lib/records/types';
import { eraseAllRecords, writeRecords } from '@/lib/records/write-records';

import { compareRecords, type RecordComparison } from './compare-records';
import type { TransferMonitor } from './transfer-monitor';

const MAX_BATCH_RECORD_COUNT = 200;
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

/** A record from a file, within the limits and with an id that no other in the file has. */
export type IncomingRecord = RecordIdentity & RecordContent;

/**
 * Runs `work`, which pushes the path of each attachment file that it creates to `stagedPaths`.
 * However it ends, the files that no committed record refers to are then removed.
 */
export async function withStagedFiles<Result>(
  context: AppContext,
  work: (stagedPaths: string[]) => Promise<Result>,
): Promise<Result> {
  const stagedPaths: string[] = [];
  try {
    return await work(stagedPaths);
  } finally {
    await removeUnreferencedFiles(context, stagedPaths);
  }
}

/** Returns the file paths of the records that were replaced. */
async function writeInBatches(
  transaction: SqlExecutor,
  monitor: TransferMonitor,
  records: IncomingRecord[],
): Promise<string[]> {
  monitor.startStage('commit', records.length);
  // The search index takes ascending event times fastest. ISO strings sort chronologically.
  const sortedRecords = [...records].sort(
    (first, second) =>
      Number(first.eventAt > second.eventAt) - Number(first.eventAt < second.eventAt),
  );
  const previousFilePaths: string[] = [];
  let batch: PreparedRecord[] = [];
  let textLength = 0;
  for (const [index, record] of sortedRecords.entries()) {
    batch.push(prepareRecord(record));
    textLength += record.body.length;
    const isFull = batch.length === MAX_BATCH_RECORD_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH;
    if (isFull || index === sortedRecords.length - 1) {
      previousFilePaths.push(...(await writeRecords(transaction, batch)));
      batch = [];
      textLength = 0;
    }
    await monitor.advance();
  }
  return previousFilePaths;
}

/**
 * Writes those of `records` that fall in `groupNames`, and returns all groups. It compares inside
 * the transaction, since PC Link may have saved since the preview. A rejection changes nothing.
 */
export function mergeRecords(
  context: AppContext,
  monitor: TransferMonitor,
  records: IncomingRecord[],
  groupNames: (keyof RecordComparison<IncomingRecord>)[],
): Promise<RecordComparison<IncomingRecord>> {
  return commitRecordChange(context, async (transaction) => {
    const groups = await compareRecords(transaction, records);
    const selectedRecords = groupNames.flatMap((name) => groups[name]);
    const previousFilePaths = await writeInBatches(transaction, monitor, selectedRecords);
    return { result: groups, previousFilePaths };
  });
}

/** Erases every record and writes `records`. A rejection changes nothing. */
export function replaceAllRecords(
  context: AppContext,
  monitor: TransferMonitor,
  records: IncomingRecord[],
): Promise<void> {
  return commitRecordChange(context, async (transaction) => {
    const previousFilePaths = await eraseAllRecords(transaction);
    await writeInBatches(transaction, monitor, records);
    return { result: undefined, previousFilePaths, hasErasedRecords: true };
  });
}
