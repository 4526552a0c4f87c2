import type { AttachmentContent } from '@/lib/records/types';
import { TEMPORARY_DIRECTORY } from '@/services/files';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { createTestImage } from '../../../../dev/node/create-test-image';
import type { ExternalFile } from '../../../../dev/node/node-file-store';
import { AttachmentCapture } from '../attachment-capture';
import type { CaptureNotice } from '../capture-listener';
import { importPhoto } from '../import-photo';
import type { PhotoSource } from '../photo-capture';

export const UNREADABLE_FILE: ExternalFile = { name: 'damaged.jpg', bytes: Uint8Array.of(1, 2, 3) };

export async function createPhotoFile(width = 40, name = 'photo.jpg'): Promise<ExternalFile> {
  return { name, bytes: await createTestImage(width, 30) };
}

export async function importImage(
  context: TestContext,
  bytes: Uint8Array,
): Promise<AttachmentContent> {
  const { path } = await context.services.files.importFile({ name: 'photo.jpg', bytes });
  return importPhoto(context, path);
}

export async function createPhoto(context: TestContext): Promise<AttachmentContent> {
  return importImage(context, await createTestImage(40, 30));
}

export async function listStoredFiles({ services: { files } }: TestContext): Promise<string[]> {
  return [...(await files.list('attachments')), ...(await files.list(TEMPORARY_DIRECTORY))].sort();
}

/** Lets every promise that waits for no file or timer settle. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** An `AttachmentCapture` with the attachments and notices that it has reported. */
export async function createTestCapture() {
  const context = await createTestContext();
  const attachments: AttachmentContent[] = [];
  const notices: CaptureNotice[] = [];
  const capture = new AttachmentCapture(context, {
    onAttachment: (attachment) => attachments.push(attachment),
    onNotice: (notice) => notices.push(notice),
  });

  function capturePhotos(files: ExternalFile[], source: PhotoSource = 'library'): Promise<void> {
    context.services.photos.queuedFiles.push(...files);
    capture.photos.start({ source, attachments, storeDraft: () => Promise.resolve() });
    return capture.photos.waitUntilIdle();
  }

  async function startRecording(elapsedMs: number): Promise<void> {
    capture.voice.start('hold');
    await flushPromises();
    context.services.clock.advance(elapsedMs);
  }

  const { services } = context;
  return { context, services, capture, attachments, notices, capturePhotos, startRecording };
}
