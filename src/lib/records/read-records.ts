import type { AppContext } from '@/lib/app-context';
import type { SqlExecutor } from '@/lib/database/database';
import { toIsoString } from '@/lib/dates/timestamps';
import type { SqlValue } from '@/services/sql';

import { RecordNotFoundError, RecordSealedError } from './errors';
import { COMMON_COLUMNS, toOpenFields, toSealedRecord, type CommonRow } from './record-rows';
import type { Attachment, ChecklistItem, OpenRecord, StoredRecord } from './types';

interface RecordRow extends CommonRow {
  notification_id: string | null;
  links: string;
  body: string;
  checklist_items: string;
  attachments: string;
}

type ChecklistItemJson = Omit<ChecklistItem, 'done'> & { done: number };
type AttachmentJson = Omit<Attachment, 'createdAt'> & { createdAt: number };

const SELECT_RECORDS = `
  SELECT ${COMMON_COLUMNS}, notification_id, links, body,
    (SELECT json_group_array(json_object(
       'id', id, 'recordId', record_id, 'text', text, 'done', done, 'order', item_order
     ) ORDER BY item_order) FROM checklist_items WHERE record_id = records.id) AS checklist_items,
    (SELECT json_group_array(json_object(
       'id', id, 'recordId', record_id, 'kind', kind, 'filePath', file_path,
       'thumbnailPath', thumbnail_path, 'mimeType', mime_type, 'bytes', bytes,
       'durationSec', duration_sec, 'width', width, 'height', height, 'createdAt', created_at
     ) ORDER BY item_order) FROM attachments WHERE record_id = records.id) AS attachments
  FROM records`;

function toOpenRecord(row: RecordRow): OpenRecord {
  const checklistItems = JSON.parse(row.checklist_items) as ChecklistItemJson[];
  const attachments = JSON.parse(row.attachments) as AttachmentJson[];
  return {
    ...toOpenFields(row),
    body: row.body,
    notificationId: row.notification_id,
    links: JSON.parse(row.links) as string[],
    checklistItems: checklistItems.map((item) => ({ ...item, done: item.done === 1 })),
    attachments: attachments.map((item) => ({ ...item, createdAt: toIsoString(item.createdAt) })),
  };
}

/** Reads whole records. `clauses` follows `FROM records`. Sealed ones come without content. */
export async function queryRecords(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
  now: number,
): Promise<StoredRecord[]> {
  const rows = await executor.query<RecordRow>(`${SELECT_RECORDS} ${clauses}`, parameters);
  return rows.map((row) => toSealedRecord(row, now) ?? toOpenRecord(row));
}

/** Like `queryRecords`, with the content of sealed capsules. Only a backup may call it. */
export async function queryRecordsForBackup(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<OpenRecord[]> {
  const rows = await executor.query<RecordRow>(`${SELECT_RECORDS} ${clauses}`, parameters);
  return rows.map(toOpenRecord);
}

export async function findRecord(
  executor: SqlExecutor,
  recordId: string,
  now: number,
): Promise<StoredRecord | null> {
  const [record] = await queryRecords(executor, 'WHERE id = ?', [recordId], now);
  return record ?? null;
}

/** Returns null if the record was deleted or never existed. */
export function getRecord(context: AppContext, recordId: string): Promise<StoredRecord | null> {
  return findRecord(context.database, recordId, context.services.clock.now());
}

/** Rejects with `RecordNotFoundError` or `RecordSealedError` unless the record can be edited. */
export async function requireOpenRecord(
  executor: SqlExecutor,
  recordId: string,
  now: number,
): Promise<OpenRecord> {
  const record = await findRecord(executor, recordId, now);
  if (record === null) throw new RecordNotFoundError(recordId);
  if (record.sealed) throw new RecordSealedError(recordId, record.releaseAt);
  return record;
}
