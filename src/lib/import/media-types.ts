import { getExtension } from '@/lib/file-extension';

import type { EntryAttachment } from './types';

const PHOTO_EXTENSIONS = new Set('avif bmp gif heic heif jpeg jpg png tif tiff webp'.split(' '));
const AUDIO_MIME_TYPES = new Map([
  ['m4a', 'audio/mp4'],
  ['aac', 'audio/aac'],
  ['mp3', 'audio/mpeg'],
  ['wav', 'audio/wav'],
  ['ogg', 'audio/ogg'],
  ['opus', 'audio/ogg'],
  ['flac', 'audio/flac'],
  ['amr', 'audio/amr'],
  ['3gp', 'audio/3gpp'],
  ['3gpp', 'audio/3gpp'],
]);

/** Returns null for a file that a record cannot hold, such as a video or a PDF. */
export function getAttachmentKind(path: string): EntryAttachment['kind'] | null {
  const extension = getExtension(path);
  if (PHOTO_EXTENSIONS.has(extension)) return 'photo';
  return AUDIO_MIME_TYPES.has(extension) ? 'audio' : null;
}

export function getAudioMimeType(path: string): string {
  return AUDIO_MIME_TYPES.get(getExtension(path)) ?? 'audio/mp4';
}
