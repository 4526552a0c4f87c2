import { formatCount } from '@/lib/format-quantity';
import { truncateText } from '@/lib/markdown/truncate-text';
import { MAX_PHOTO_COUNT } from '@/lib/records/limits';

import type { CaptureNotice } from './capture-listener';
import { MAX_RECORDING_DURATION_SEC } from './voice-capture';

const MAX_LISTED_NAME_COUNT = 3;
const MAX_NAME_LENGTH = 40;

function listNames(names: string[]): string {
  const parts = names
    .slice(0, MAX_LISTED_NAME_COUNT)
    .map((name) => `“${truncateText(name, MAX_NAME_LENGTH)}”`);
  const omittedCount = names.length - parts.length;
  if (omittedCount > 0) parts.push(formatCount(omittedCount, 'other photo'));
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

export function describeNotice(notice: CaptureNotice): string {
  switch (notice.code) {
    case 'cameraDenied':
      return 'Daystrand isn’t allowed to use the camera. Allow it in Settings to take photos.';
    case 'cameraFailed':
      return 'Couldn’t take a photo. Try again, or add one from your library.';
    case 'libraryFailed':
      return 'Couldn’t get the photos from your library. Try again.';
    case 'photoLimit':
      return `A record holds up to ${MAX_PHOTO_COUNT} photos. Remove one to add another.`;
    case 'photosUnreadable':
      return `Couldn’t read ${listNames(notice.names)}, so ${notice.names.length > 1 ? 'they were' : 'it was'} left out.`;
    case 'photosNotStored':
      return `Couldn’t add ${listNames(notice.names)}. Check the phone’s free storage.`;
    case 'microphoneDenied':
      return 'Daystrand isn’t allowed to use the microphone. Allow it in Settings to record your voice.';
    case 'recordingFailed':
      return 'Couldn’t record. Check the phone’s free storage, and that no call is using the microphone.';
    case 'recordingTooShort':
      return 'Nothing was recorded. Hold the microphone while you speak, or tap it to record hands-free.';
    case 'recordingLimit':
      return `The recording reached ${MAX_RECORDING_DURATION_SEC / 60} minutes and was added. Start another to go on.`;
    case 'recordingInterrupted':
      return 'The recording was interrupted. What you said until then was added.';
  }
}
