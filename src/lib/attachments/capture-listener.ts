import type { AttachmentContent } from '@/lib/records/types';

/** Why the user did not get the attachment that they asked for, or not all of it. */
export type CaptureNotice =
  | {
      code:
        | 'cameraDenied'
        | 'cameraFailed'
        | 'libraryFailed'
        | 'photoLimit'
        | 'microphoneDenied'
        | 'recordingFailed'
        | 'recordingTooShort'
        | 'recordingLimit'
        | 'recordingInterrupted';
    }
  | { code: 'photosUnreadable' | 'photosNotStored'; names: string[] };

export interface CaptureListener {
  onAttachment(attachment: AttachmentContent): void;
  onNotice(notice: CaptureNotice): void;
}
