import { formatCount } from '@/lib/format-quantity';
import { MAX_PHOTO_COUNT } from '@/lib/records/limits';
import type { AttachmentContent } from '@/lib/records/types';

export interface AttachmentCounts {
  photoCount: number;
  audioCount: number;
}

export function countAttachments(attachments: Pick<AttachmentContent, 'kind'>[]): AttachmentCounts {
  const photoCount = attachments.filter(({ kind }) => kind === 'photo').length;
  return { photoCount, audioCount: attachments.length - photoCount };
}

export function getRemainingPhotoCount(attachments: AttachmentContent[]): number {
  return MAX_PHOTO_COUNT - countAttachments(attachments).photoCount;
}

/** `['2 photos', '1 voice memo']`. A count of 0 has no entry. */
export function describeAttachmentCounts({ photoCount, audioCount }: AttachmentCounts): string[] {
  const descriptions: string[] = [];
  if (photoCount > 0) descriptions.push(formatCount(photoCount, 'photo'));
  if (audioCount > 0) descriptions.push(formatCount(audioCount, 'voice memo'));
  return descriptions;
}
