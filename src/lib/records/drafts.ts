import type { AppContext } from '@/lib/app-context';
import { listFilePaths, removeUnreferencedFiles } from '@/lib/attachments/attachment-files';
import type { SqlExecutor } from '@/lib/database/database';
import { toIsoString, toTimestamp } from '@/lib/dates/timestamps';

import { IS_OPEN_CONDITION } from './record-rows';
import type { RecordContent, RecordEdit } from './types';

interface DraftRow {
  record_id: string;
  base_updated_at: number | null;
  content: string;
}

function toRecordEdit(row: DraftRow): RecordEdit {
  return {
    recordId: row.record_id,
    baseUpdatedAt: toIsoString(row.base_updated_at),
    content: JSON.parse(row.content) as RecordContent,
  };
}

/** Stores an unsaved edit, valid or not, in the place of that record's earlier draft. */
export async function storeDraft(context: AppContext, edit: RecordEdit): Promise<void> {
  await context.database.query('REPLACE INTO drafts VALUES (?, ?, ?, ?)', [
    edit.recordId,
    toTimestamp(edit.baseUpdatedAt),
    context.services.clock.now(),
    JSON.stringify(edit.content),
  ]);
}

/** Returns the drafts, the most recent first. That of a sealed capsule waits for its release. */
export async function listDrafts(context: AppContext): Promise<RecordEdit[]> {
  const rows = await context.database.query<DraftRow>(
    `SELECT drafts.* FROM drafts LEFT JOIN records ON records.id = record_id
     WHERE ${IS_OPEN_CONDITION} ORDER BY stored_at DESC`,
    [context.services.clock.now()],
  );
  return rows.map(toRecordEdit);
}

/** Returns the file paths that the draft had. */
export async function removeDraftRow(executor: SqlExecutor, recordId: string): Promise<string[]> {
  const rows = await executor.query<DraftRow>(
    'DELETE FROM drafts WHERE record_id = ? RETURNING *',
    [recordId],
  );
  return rows.flatMap((row) => listFilePaths(toRecordEdit(row).content.attachments));
}

/** Erases the draft, and those of its files that no saved record has. */
export async function discardDraft(context: AppContext, recordId: string): Promise<void> {
  await removeUnreferencedFiles(context, await removeDraftRow(context.database, recordId));
  context.changes.emit({ cause: 'draft' });
  await context.database.truncateLog();
}
