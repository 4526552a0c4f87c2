import { countAttachments, describeAttachmentCounts } from '@/lib/attachments/attachment-counts';

import type { AttachmentContent } from './types';

interface Version {
  attachments: Pick<AttachmentContent, 'id' | 'kind'>[];
}

/** Names the attachments that choosing `keptVersion` erases, or returns null if there are none. */
export function describeErasedAttachments(
  keptVersion: Version,
  otherVersion: Version,
): string | null {
  const keptIds = new Set(keptVersion.attachments.map(({ id }) => id));
  const erased = otherVersion.attachments.filter(({ id }) => !keptIds.has(id));
  const names = describeAttachmentCounts(countAttachments(erased));
  if (names.length === 0) return null;
  return `Keeping only this version erases ${names.join(' and ')}.`;
}
