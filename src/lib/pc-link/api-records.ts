// Records as the API returns them: without file paths.
import type {
  AttachmentContent,
  OpenRecord,
  RecordCardData,
  StoredRecord,
} from '@/lib/records/types';

import type { ApiAttachment, ApiOpenRecord, ApiRecord, ApiRecordCard } from './api-types';

export function toApiAttachment(
  { id, kind, mimeType, bytes, durationSec, width, height, createdAt }: AttachmentContent,
  recordId: string | null,
): ApiAttachment {
  return { id, recordId, kind, mimeType, bytes, durationSec, width, height, createdAt };
}

export function toApiOpenRecord(record: OpenRecord): ApiOpenRecord {
  const attachments = record.attachments.map((item) => toApiAttachment(item, record.id));
  return { ...record, attachments };
}

export function toApiRecord(record: StoredRecord): ApiRecord {
  return record.sealed ? record : toApiOpenRecord(record);
}

export function toApiCard(card: RecordCardData): ApiRecordCard {
  return card.sealed ? card : { ...card, thumbnails: card.thumbnails.map(({ id }) => ({ id })) };
}
