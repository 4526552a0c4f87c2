import type { AppContext } from '@/lib/app-context';
import type { SqlValue } from '@/services/sql';

import { COMMON_COLUMNS, toOpenFields, toSealedRecord, type CommonRow } from './record-rows';
import type { Attachment, OpenRecordCard, RecordCardData } from './types';

const THUMBNAIL_COUNT = 3;

interface CardRow extends CommonRow {
  first_line: string;
  preview: string;
  checklist_counts: string;
  attachments: string;
}

type AttachmentJson = Pick<Attachment, 'id' | 'kind' | 'thumbnailPath' | 'durationSec'>;

const CARD_COLUMNS = `${COMMON_COLUMNS}, first_line, preview,
  (SELECT json_array(count(*), total(done))
   FROM checklist_items WHERE record_id = records.id) AS checklist_counts,
  (SELECT json_group_array(json_object(
     'id', id, 'kind', kind, 'thumbnailPath', thumbnail_path, 'durationSec', duration_sec
   ) ORDER BY item_order) FROM attachments WHERE record_id = records.id) AS attachments`;

/** Newest first. The id makes the order total, which keyset paging needs. */
export const TIMELINE_ORDER = 'records.event_at DESC, records.created_at DESC, records.id DESC';

function toOpenCard(row: CardRow): OpenRecordCard {
  const [itemCount, doneCount] = JSON.parse(row.checklist_counts) as [number, number];
  const attachments = JSON.parse(row.attachments) as AttachmentJson[];
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const recordings = attachments.filter(({ kind }) => kind === 'audio');
  return {
    ...toOpenFields(row),
    firstLine: row.first_line,
    preview: row.preview,
    checklistItemCount: itemCount,
    checklistDoneCount: doneCount,
    photoCount: photos.length,
    thumbnails: photos
      .slice(0, THUMBNAIL_COUNT)
      .map(({ id, thumbnailPath }) => ({ id, thumbnailPath })),
    audioCount: recordings.length,
    audioDurationSec: recordings.reduce((sum, { durationSec }) => sum + (durationSec ?? 0), 0),
  };
}

/**
 * Returns, in timeline order, the cards of the records that `selection` picks.
 * `selection` is a SELECT statement whose one column is `record_number`.
 */
export async function queryCards(
  context: AppContext,
  selection: string,
  parameters: SqlValue[],
): Promise<RecordCardData[]> {
  const now = context.services.clock.now();
  const rows = await context.database.query<CardRow>(
    `SELECT ${CARD_COLUMNS} FROM records NOT INDEXED
     WHERE record_number IN (${selection}) ORDER BY ${TIMELINE_ORDER}`,
    parameters,
  );
  return rows.map((row) => toSealedRecord(row, now) ?? toOpenCard(row));
}
