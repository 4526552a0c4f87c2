import type { AppContext } from '@/lib/app-context';
import { logError } from '@/lib/log-error';
import type { AttachmentContent } from '@/lib/records/types';
import type { PickedFile } from '@/services/files';

import { listFilePaths, removeUnreferencedFiles } from './attachment-files';
import type { CaptureListener } from './capture-listener';
import { importPhoto, UnreadablePhotoError } from './import-photo';

interface ImportOptions extends CaptureListener {
  signal?: AbortSignal;
  onProgress?(processedCount: number): void;
}

/**
 * Imports one photo at a time, because a decoded photo can take 200 MB. A failure skips only that
 * photo. No source file remains, also after an abort.
 */
export async function importPickedPhotos(
  context: AppContext,
  pickedFiles: PickedFile[],
  { signal, onAttachment, onNotice, onProgress }: ImportOptions,
): Promise<void> {
  const unreadableNames: string[] = [];
  const notStoredNames: string[] = [];

  async function importFile({ path, name }: PickedFile): Promise<AttachmentContent | null> {
    try {
      return await importPhoto(context, path);
    } catch (error) {
      if (error instanceof UnreadablePhotoError) unreadableNames.push(name);
      else {
        logError(`import of photo ${path}`, error);
        notStoredNames.push(name);
      }
      return null;
    }
  }

  for (const [index, file] of pickedFiles.entries()) {
    if (signal?.aborted) {
      await removeUnreferencedFiles(context, [file.path]);
      continue;
    }
    const photo = await importFile(file);
    if (photo && signal?.aborted) await removeUnreferencedFiles(context, listFilePaths([photo]));
    else if (photo) onAttachment(photo);
    onProgress?.(index + 1);
  }
  if (unreadableNames.length > 0) onNotice({ code: 'photosUnreadable', names: unreadableNames });
  if (notStoredNames.length > 0) onNotice({ code: 'photosNotStored', names: notStoredNames });
}
