import type { AppContext } from '@/lib/app-context';
import { createId } from '@/lib/create-id';
import { toIsoString } from '@/lib/dates/timestamps';
import { getSafeExtension } from '@/lib/file-extension';
import type { AttachmentContent } from '@/lib/records/types';
import type { RecordedAudio } from '@/services/audio';

import { createAttachmentPath } from './attachment-files';

/** Moves a finished recording out of the temporary directory. */
export async function importRecording(
  context: AppContext,
  { path, mimeType, durationSec }: RecordedAudio,
): Promise<AttachmentContent> {
  const { clock, crypto, files } = context.services;
  const filePath = createAttachmentPath(crypto, getSafeExtension(path));
  const bytes = (await files.getSize(path)) ?? 0;
  await files.move(path, filePath);
  return {
    id: createId(crypto),
    kind: 'audio',
    filePath,
    thumbnailPath: null,
    mimeType,
    bytes,
    durationSec,
    width: null,
    height: null,
    createdAt: toIsoString(clock.now()),
  };
}
