import type { AppContext, DataChange } from '@/lib/app-context';
import { removeUnreferencedFiles } from '@/lib/attachments/attachment-files';
import type { SqlExecutor } from '@/lib/database/database';
import { logError } from '@/lib/log-error';
import { storeChangeTime } from '@/lib/settings/settings';

export interface RecordChange<Result> {
  result: Result;
  /** Files that the changed rows referred to. Those that nothing needs any more are removed. */
  previousFilePaths: string[];
  deletedRecordIds?: string[];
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
  const { result, previousFilePaths, deletedRecordIds } = await database.runTransaction(
    async (transaction) => {
      await storeChangeTime(transaction, services.clock.now());
      return work(transaction);
    },
  );
  const change: DataChange = deletedRecordIds
    ? { cause: 'delete', recordIds: deletedRecordIds }
    : { cause: 'write' };
  context.changes.emit(change);

  await removeUnreferencedFiles(context, previousFilePaths);
  if (deletedRecordIds) {
    await database.truncateLog().catch((error: unknown) => logError('log truncation', error));
  }
  return result;
}
