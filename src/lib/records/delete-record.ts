import type { AppContext } from '@/lib/app-context';

import { commitRecordChange } from './commit-record-change';
import { removeDraftRow } from './drafts';
import { eraseRecord } from './write-records';

interface DeleteOptions {
  /** PC Link sets this: the draft may be text that someone is typing on the phone. */
  shouldKeepDraft?: boolean;
}

/** Erases a record, sealed or not, with its draft and files. Deleting it again does nothing. */
export function deleteRecord(
  context: AppContext,
  recordId: string,
  { shouldKeepDraft = false }: DeleteOptions = {},
): Promise<void> {
  return commitRecordChange(context, async (transaction) => ({
    result: undefined,
    hasErasedRecords: true,
    previousFilePaths: [
      ...(await eraseRecord(transaction, recordId)),
      ...(shouldKeepDraft ? [] : await removeDraftRow(transaction, recordId)),
    ],
  }));
}
