import type { ReactElement } from 'react';

import { VoicePlayer } from '@/components/containers/voice-player';

import { PhotoStrip } from './photo-strip';
import type { Attachments } from './use-attachments';

interface AttachmentListProps {
  attachments: Attachments;
}

/** The thumbnails and players below the body. */
export function AttachmentList({ attachments }: AttachmentListProps): ReactElement {
  const { items, photoState, removeItem } = attachments;
  const photos = items.filter(({ kind }) => kind === 'photo');
  const recordings = items.filter(({ kind }) => kind === 'audio');
  const pendingCount =
    photoState.status === 'picking' ? 1 : photoState.totalCount - photoState.processedCount;
  return (
    <>
      {photos.length + pendingCount > 0 && (
        <PhotoStrip photos={photos} pendingCount={pendingCount} onRemove={removeItem} />
      )}
      {recordings.map((item) => (
        <VoicePlayer key={item.id} attachment={item} onRemove={() => removeItem(item)} />
      ))}
    </>
  );
}
