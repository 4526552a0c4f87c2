import type { AppContext } from '@/lib/app-context';
import { removeUnreferencedFiles } from '@/lib/attachments/attachment-files';
import type { SqlExecutor } from '@/lib/database/database';
import { logError } from '@/lib/log-error';
import { storeChangeTime } from '@/lib/settings/settings';

export interface RecordChange<Result> {
  result: Result;
  /** Files that the changed rows referred to. Those that nothing needs any more are removed. */
  previousFilePaths: string[];
  /** The write-ahead log then holds copies of erased records, and is truncated. */
  hasErasedRecords?: boolean;
}

/**
 * Runs `work` in one transaction. After the commit it emits one change event and erases what the
 * change left behind. It rejects only if nothing was committed.
 */
export async function commitRecordChange<Result>(
  context: AppContext,
  work: (transaction: SqlExecutor) => Promise<RecordChange<Result>>,
): Promise<Result> {
  const { database, services } = context;
  const { result, previousFilePaths, hasErasedRecords } = await database.runTransaction(
    async (transaction) => {
      await storeChangeTime(transaction, services.clock.now());
      return work(transaction);
    },
  );
  context.changes.emit({ cause: 'write' });

  await removeUnreferencedFiles(context, previousFilePaths);
  if (hasErasedRecords) {
    await database.truncateLog().catch((error: unknown) => logError('log truncation', error));
  }
  return result;
}
