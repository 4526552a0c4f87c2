import type { AppContext } from '@/lib/app-context';
import type { SqlExecutor } from '@/lib/database/database';
import { toIsoString, toTimestamp } from '@/lib/dates/timestamps';

import { commitRecordChange } from './commit-record-change';
import { removeDraftRow } from './drafts';
import {
  RecordConflictError,
  RecordNotFoundError,
  RecordSealedError,
  RecordValidationError,
} from './errors';
import { prepareRecord } from './prepare-record';
import { findRecord } from './read-records';
import type { OpenRecord, RecordEdit, StoredRecord } from './types';
import { findValidationIssues } from './validation';
import { writeRecords } from './write-records';

/** `updatedAt` strictly increases, also within one millisecond or after the clock moved back. */
export function getNextUpdatedAt(previous: OpenRecord | null, now: number): number {
  return previous ? Math.max(now, toTimestamp(previous.updatedAt) + 1) : now;
}

/** Returns the version that `edit` replaces, or null for a new record. */
async function getBaseRecord(
  transaction: SqlExecutor,
  { recordId, baseUpdatedAt }: RecordEdit,
  now: number,
): Promise<OpenRecord | null> {
  const record = await findRecord(transaction, recordId, now);
  if (record === null && baseUpdatedAt !== null) throw new RecordNotFoundError(recordId);
  if (record?.sealed) throw new RecordSealedError(recordId, record.releaseAt);
  if (record && record.updatedAt !== baseUpdatedAt) throw new RecordConflictError(record);
  return record;
}

export interface SaveOptions {
  /** The Editor sets this, so that its draft ends in the transaction that saves it. */
  shouldRemoveDraft?: boolean;
}

/**
 * Creates or updates a record and returns it as stored. Rejects with `RecordValidationError`,
 * `RecordConflictError`, `RecordSealedError` or `RecordNotFoundError`, having changed nothing.
 */
export function saveRecord(
  context: AppContext,
  edit: RecordEdit,
  { shouldRemoveDraft = false }: SaveOptions = {},
): Promise<StoredRecord> {
  const { recordId, content } = edit;
  return commitRecordChange(context, async (transaction) => {
    const now = context.services.clock.now();
    const previous = await getBaseRecord(transaction, edit, now);
    const issues = findValidationIssues(content, previous, now);
    if (issues.length > 0) throw new RecordValidationError(issues);

    const preparedRecord = prepareRecord({
      ...content,
      id: recordId,
      createdAt: previous?.createdAt ?? toIsoString(now),
      updatedAt: toIsoString(getNextUpdatedAt(previous, now)),
    });
    const recordFilePaths = await writeRecords(transaction, [preparedRecord]);
    const draftFilePaths = shouldRemoveDraft ? await removeDraftRow(transaction, recordId) : [];

    const record = await findRecord(transaction, recordId, now);
    if (record === null) throw new RecordNotFoundError(recordId);
    return { result: record, previousFilePaths: [...recordFilePaths, ...draftFilePaths] };
  });
}
