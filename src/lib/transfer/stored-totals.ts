import type { AppContext } from '@/lib/app-context';
import type { AttachmentCounts } from '@/lib/attachments/attachment-counts';

export interface ContentCounts extends AttachmentCounts {
  recordCount: number;
}

export interface StoredTotals extends ContentCounts {
  /** The size of the attachment files and the text, which is about that of a backup or export. */
  byteCount: number;
}

// A record's or a row's fields other than its text, as JSON or front matter.
const RECORD_OVERHEAD_BYTES = 400;
const ROW_OVERHEAD_BYTES = 130;

/** Counts everything on the phone, sealed capsules included. */
export async function getStoredTotals({ database }: AppContext): Promise<StoredTotals> {
  const [totals] = await database.query<StoredTotals>(
    `SELECT (SELECT count(*) FROM records) AS recordCount,
       (SELECT count(*) FROM attachments WHERE kind = 'photo') AS photoCount,
       (SELECT count(*) FROM attachments WHERE kind = 'audio') AS audioCount,
       (SELECT total(bytes) FROM attachments)
         + (SELECT total(octet_length(body) + ${RECORD_OVERHEAD_BYTES}) FROM records)
         + (SELECT total(octet_length(text) + ${ROW_OVERHEAD_BYTES}) FROM checklist_items)
         AS byteCount`,
  );
  return totals ?? { recordCount: 0, photoCount: 0, audioCount: 0, byteCount: 0 };
}
