import { formatCount } from '@/lib/format-quantity';

import type { RecordContent } from './types';

type Version = Pick<RecordContent, 'attachments'>;

/** Names the attachments that choosing `keptVersion` erases, or returns null if there are none. */
export function describeErasedAttachments(
  keptVersion: Version,
  otherVersion: Version,
): string | null {
  const keptIds = new Set(keptVersion.attachments.map(({ id }) => id));
  const erased = otherVersion.attachments.filter(({ id }) => !keptIds.has(id));
  const photoCount = erased.filter(({ kind }) => kind === 'photo').length;
  const audioCount = erased.length - photoCount;
  const names = [
    photoCount > 0 && formatCount(photoCount, 'photo'),
    audioCount > 0 && formatCount(audioCount, 'voice memo'),
  ].filter(Boolean);
  if (names.length === 0) return null;
  return `Keeping only this version erases ${names.join(' and ')}.`;
}
