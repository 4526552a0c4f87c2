// The only code that inserts or removes record rows. Call it inside `commitRecordChange`.
import { listFilePaths } from '@/lib/attachments/attachment-files';
import type { SqlExecutor } from '@/lib/database/database';
import { insertRows } from '@/lib/database/insert-rows';
import { toTimestamp } from '@/lib/dates/timestamps';
import { listFacetTerms } from '@/lib/search/facet-terms';
import { clearIndex, replaceIndexRows, type SearchIndexRow } from '@/lib/search/search-index';

import type { PreparedRecord } from './prepare-record';
import { getNotifyAt } from './record-content';
import { assignRecordNumbers } from './record-numbers';
import type { AttachmentContent } from './types';

type FilePathRow = Pick<AttachmentContent, 'filePath' | 'thumbnailPath'>;

const SELECT_FILE_PATHS =
  'SELECT file_path AS filePath, thumbnail_path AS thumbnailPath FROM attachments';
const IN_ID_LIST = 'IN (SELECT value FROM json_each(?))';

function toRecordRow(record: PreparedRecord, recordNumber: number) {
  return {
    record_number: recordNumber,
    id: record.id,
    type: record.type,
    event_at: toTimestamp(record.eventAt),
    end_at: toTimestamp(record.endAt),
    created_at: toTimestamp(record.createdAt),
    updated_at: toTimestamp(record.updatedAt),
    mood: record.mood,
    release_at: toTimestamp(record.releaseAt),
    reminder_offset_min: record.reminderOffsetMin,
    notify_at: getNotifyAt(record),
    title: record.title,
    first_line: record.firstLine,
    preview: record.preview,
    tags: JSON.stringify(record.tags),
    people: JSON.stringify(record.people),
    summary: record.summary,
    links: JSON.stringify(record.links),
    body: record.body,
  };
}

function toChecklistRows(record: PreparedRecord) {
  return record.checklistItems.map((item, index) => ({
    record_id: record.id,
    item_order: index,
    id: item.id,
    done: Number(item.done),
    text: item.text,
  }));
}

function toAttachmentRows(record: PreparedRecord) {
  return record.attachments.map((attachment, index) => ({
    record_id: record.id,
    item_order: index,
    id: attachment.id,
    kind: attachment.kind,
    file_path: attachment.filePath,
    thumbnail_path: attachment.thumbnailPath,
    mime_type: attachment.mimeType,
    bytes: attachment.bytes,
    duration_sec: attachment.durationSec,
    width: attachment.width,
    height: attachment.height,
    created_at: toTimestamp(attachment.createdAt),
  }));
}

function toLabelRows(record: PreparedRecord) {
  const timelineKey = {
    event_at: toTimestamp(record.eventAt),
    created_at: toTimestamp(record.createdAt),
    record_id: record.id,
  };
  return [
    ...record.tags.map((name) => ({ kind: 'tag', name, ...timelineKey })),
    ...record.people.map((name) => ({ kind: 'person', name, ...timelineKey })),
  ];
}

function toIndexRow(record: PreparedRecord, recordNumber: number): SearchIndexRow {
  return {
    rowid: recordNumber,
    title: record.indexedTitle,
    content: record.indexedContent,
    facets: listFacetTerms(record).join(' '),
  };
}

async function removeRecordRows(transaction: SqlExecutor, recordIds: string[]): Promise<string[]> {
  const parameters = [JSON.stringify(recordIds)];
  const files = await transaction.query<FilePathRow>(
    `${SELECT_FILE_PATHS} WHERE record_id ${IN_ID_LIST}`,
    parameters,
  );
  await transaction.query(`DELETE FROM records WHERE id ${IN_ID_LIST}`, parameters);
  return listFilePaths(files);
}

/**
 * Inserts `records`, replacing any stored or deleted ones with the same ids. A replaced record
 * loses its `notification_id`, which makes the next reconciliation schedule it again.
 * Returns the file paths that the replaced records had.
 */
export async function writeRecords(
  transaction: SqlExecutor,
  records: PreparedRecord[],
): Promise<string[]> {
  const recordIds = records.map((record) => record.id);
  const recordNumbers = await assignRecordNumbers(
    transaction,
    records.map(({ id, eventAt }) => ({ id, eventAt: toTimestamp(eventAt) })),
  );
  // FTS5 flushes its write buffer whenever a rowid is lower than the one before it.
  const numberedRecords = records
    .map((record, index) => ({ record, recordNumber: recordNumbers[index]! }))
    .sort((first, second) => first.recordNumber - second.recordNumber);
  await replaceIndexRows(
    transaction,
    recordIds,
    numberedRecords.map(({ record, recordNumber }) => toIndexRow(record, recordNumber)),
  );

  const previousFilePaths = await removeRecordRows(transaction, recordIds);
  await transaction.query(`DELETE FROM deleted_records WHERE id ${IN_ID_LIST}`, [
    JSON.stringify(recordIds),
  ]);
  await insertRows(
    transaction,
    'records',
    numberedRecords.map(({ record, recordNumber }) => toRecordRow(record, recordNumber)),
  );
  await insertRows(transaction, 'checklist_items', records.flatMap(toChecklistRows));
  await insertRows(transaction, 'attachments', records.flatMap(toAttachmentRows));
  await insertRows(transaction, 'record_labels', records.flatMap(toLabelRows));
  return previousFilePaths;
}

/** Erases a record and keeps its id. Returns the file paths that it had. */
export async function eraseRecord(transaction: SqlExecutor, recordId: string): Promise<string[]> {
  await transaction.query('INSERT INTO deleted_records SELECT id FROM records WHERE id = ?', [
    recordId,
  ]);
  await replaceIndexRows(transaction, [recordId], []);
  return removeRecordRows(transaction, [recordId]);
}

/** Erases every record and keeps the ids. Returns the file paths that they had. */
export async function eraseAllRecords(transaction: SqlExecutor): Promise<string[]> {
  const files = await transaction.query<FilePathRow>(SELECT_FILE_PATHS);
  await transaction.query('INSERT INTO deleted_records SELECT id FROM records');
  await transaction.query('DELETE FROM records');
  await clearIndex(transaction);
  return listFilePaths(files);
}
