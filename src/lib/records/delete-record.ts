import type { AppContext } from '@/lib/app-context';

import { commitRecordChange } from './commit-record-change';
import { removeDraftRow } from './drafts';
import { eraseRecord } from './write-records';

/** Erases a record, sealed or not, with its draft and files. Deleting it again does nothing. */
export function deleteRecord(context: AppContext, recordId: string): Promise<void> {
  return commitRecordChange(context, async (transaction) => ({
    result: undefined,
    deletedRecordIds: [recordId],
    previousFilePaths: [
      ...(await eraseRecord(transaction, recordId)),
      ...(await removeDraftRow(transaction, recordId)),
    ],
  }));
}
