import { useState, type ReactElement } from 'react';

import type { AttachmentContent } from '@/lib/records/types';

import { IconButton } from '../components/button';
import { Dialog } from '../components/dialog';
import { Photo } from './photo';

interface PhotoViewerProps {
  photos: AttachmentContent[];
  initialIndex: number;
  onDismiss: () => void;
}

export function PhotoViewer({ photos, initialIndex, onDismiss }: PhotoViewerProps): ReactElement {
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // The phone can remove photos while the viewer is open.
  const index = Math.min(requestedIndex, photos.length - 1);
  const photo = photos[index];
  const title = `Photo ${index + 1} of ${photos.length}`;

  function showAdjacentPhoto(step: number): void {
    setRequestedIndex((index + step + photos.length) % photos.length);
  }

  return (
    <Dialog
      title={title}
      className="photo-viewer"
      onDismiss={onDismiss}
      onKeyDown={({ key }) => {
        if (key === 'ArrowLeft') showAdjacentPhoto(-1);
        if (key === 'ArrowRight') showAdjacentPhoto(1);
      }}
    >
      <div className="photo-viewer-actions">
        {photos.length > 1 && (
          <>
            <IconButton
              label="Previous"
              icon="chevron-back"
              onClick={() => showAdjacentPhoto(-1)}
            />
            <IconButton label="Next" icon="chevron-forward" onClick={() => showAdjacentPhoto(1)} />
          </>
        )}
        <IconButton label="Close" icon="close" data-autofocus onClick={onDismiss} />
      </div>
      {photo && <Photo route={photo.filePath} altText={title} />}
    </Dialog>
  );
}
