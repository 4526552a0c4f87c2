// A tick changes nothing that is derived from the text, so it skips the Markdown parse.
import type { AppContext } from '@/lib/app-context';
import type { SqlExecutor } from '@/lib/database/database';
import { setCheckboxAt } from '@/lib/markdown/checkbox';

import { commitRecordChange } from './commit-record-change';
import { RecordConflictError } from './errors';
import { requireOpenRecord } from './read-records';
import { getNextUpdatedAt } from './save-record';
import type { OpenRecord } from './types';

function commitTick(
  context: AppContext,
  recordId: string,
  writeTick: (transaction: SqlExecutor, record: OpenRecord) => Promise<unknown>,
): Promise<void> {
  return commitRecordChange(context, async (transaction) => {
    const now = context.services.clock.now();
    const record = await requireOpenRecord(transaction, recordId, now);
    await writeTick(transaction, record);
    await transaction.query('UPDATE records SET updated_at = ? WHERE id = ?', [
      getNextUpdatedAt(record, now),
      recordId,
    ]);
    return { result: undefined, previousFilePaths: [] };
  });
}

export interface ChecklistTick {
  recordId: string;
  itemId: string;
  done: boolean;
}

/** Rejects with `RecordConflictError` if the row was removed meanwhile. */
export function setChecklistItemDone(
  context: AppContext,
  { recordId, itemId, done }: ChecklistTick,
): Promise<void> {
  return commitTick(context, recordId, (transaction, record) => {
    const item = record.checklistItems.find(({ id }) => id === itemId);
    if (!item) throw new RecordConflictError(record);
    return transaction.query(
      'UPDATE checklist_items SET done = ? WHERE record_id = ? AND item_order = ?',
      [Number(done), recordId, item.order],
    );
  });
}

export interface BodyTick {
  recordId: string;
  /** The body that the user sees, to which `offset` refers. */
  displayedBody: string;
  offset: number;
  isChecked: boolean;
}

function clearTicks(body: string): string {
  return body.replace(/\[[xX]\]/g, '[ ]');
}

/** Rejects with `RecordConflictError` if more than ticks has changed since `displayedBody`. */
export function setBodyCheckbox(
  context: AppContext,
  { recordId, displayedBody, offset, isChecked }: BodyTick,
): Promise<void> {
  return commitTick(context, recordId, (transaction, record) => {
    if (clearTicks(record.body) !== clearTicks(displayedBody)) {
      throw new RecordConflictError(record);
    }
    return transaction.query('UPDATE records SET body = ? WHERE id = ?', [
      setCheckboxAt(record.body, offset, isChecked),
      recordId,
    ]);
  });
}
