// Converts between the API's records and the `RecordContent` that the shared logic takes.
// In the page, an attachment's paths are its API routes.
import type {
  ApiAttachment,
  ApiOpenRecord,
  ApiRecordCard,
  CreateRecordRequest,
} from '@/lib/pc-link/api-types';
import { pickContent } from '@/lib/records/record-content';
import type { AttachmentContent, RecordCardData, RecordContent } from '@/lib/records/types';

function getThumbnailRoute(attachmentId: string): string {
  return `/attachments/${attachmentId}/thumbnail`;
}

export function toAttachmentContent(attachment: ApiAttachment): AttachmentContent {
  return {
    ...attachment,
    filePath: `/attachments/${attachment.id}`,
    thumbnailPath: attachment.kind === 'photo' ? getThumbnailRoute(attachment.id) : null,
  };
}

export function toRecordContent(record: ApiOpenRecord): RecordContent {
  return pickContent({ ...record, attachments: record.attachments.map(toAttachmentContent) });
}

export function toCardData(card: ApiRecordCard): RecordCardData {
  if (card.sealed) return card;
  const thumbnails = card.thumbnails.map(({ id }) => ({
    id,
    thumbnailPath: getThumbnailRoute(id),
  }));
  return { ...card, thumbnails };
}

export function toRequestBody(content: RecordContent): CreateRecordRequest {
  return { ...content, attachments: content.attachments.map(({ id }) => ({ id })) };
}
