import { useState, type ReactElement } from 'react';

import type { AttachmentContent } from '@/lib/records/types';

import { IconButton } from '../components/button';
import { FieldError, getErrorAttributes } from '../components/field-error';
import { Icon } from '../components/icon';
import { Spinner } from '../components/spinner';
import { addPhotos, removeAttachment } from '../store/attachment-thunks';
import { usePageDispatch } from '../store/store';
import { Photo } from './photo';
import { PhotoViewer } from './photo-viewer';
import { VoicePlayer } from './voice-player';

interface AttachmentBarProps {
  attachments: AttachmentContent[];
  pendingUploadCount: number;
  errorMessage: string | undefined;
}

export function AttachmentBar({
  attachments,
  pendingUploadCount,
  errorMessage,
}: AttachmentBarProps): ReactElement {
  const dispatch = usePageDispatch();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const recordings = attachments.filter(({ kind }) => kind === 'audio');

  return (
    <section className="attachment-bar" aria-label="Attachments">
      {recordings.map((recording) => (
        <VoicePlayer
          key={recording.id}
          attachment={recording}
          onRemove={() => dispatch(removeAttachment(recording.id))}
        />
      ))}
      <div className="photo-row">
        {photos.map((photo, index) => (
          <div key={photo.id} className="photo-tile">
            <button
              type="button"
              aria-label={`View photo ${index + 1}`}
              onClick={() => setViewerIndex(index)}
            >
              <Photo route={photo.thumbnailPath ?? photo.filePath} />
            </button>
            <IconButton
              variant="secondary"
              label={`Remove photo ${index + 1}`}
              icon="close"
              onClick={() => dispatch(removeAttachment(photo.id))}
            />
          </div>
        ))}
        {Array.from({ length: pendingUploadCount }, (_, index) => (
          <div key={index} className="photo-tile">
            <Spinner label="Adding a photo" />
          </div>
        ))}
        <label className="drop-zone">
          <Icon name="image-outline" />
          Drop, paste or choose photos
          <input
            type="file"
            accept="image/*"
            multiple
            className="visually-hidden"
            onChange={({ target }) => {
              void dispatch(addPhotos([...(target.files ?? [])]));
              // Otherwise choosing the same file again fires no event.
              target.value = '';
            }}
            {...getErrorAttributes('attachments', errorMessage)}
          />
        </label>
      </div>
      <FieldError fieldId="attachments" message={errorMessage} />
      {viewerIndex !== null && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onDismiss={() => setViewerIndex(null)}
        />
      )}
    </section>
  );
}
