import { createAttachmentPath } from '@/lib/attachments/attachment-files';
import { importPhoto } from '@/lib/attachments/import-photo';
import { createId } from '@/lib/create-id';
import type { AttachmentContent } from '@/lib/records/types';

import type { TestContext } from '../../dev/node/create-test-context';
import { createVoiceClip } from '../../dev/sample-data/demo-media';
import { createPhotoFile } from './attachments';

export async function createPhotoBytes(index = 0): Promise<Buffer> {
  return (await createPhotoFile(index)).buffer;
}

export async function storePhoto(phone: TestContext, index = 0): Promise<AttachmentContent> {
  const sourcePath = createAttachmentPath(phone.services.crypto, 'jpg');
  await phone.services.files.writeBytes(sourcePath, await createPhotoBytes(index));
  return importPhoto(phone, sourcePath);
}

export async function storeVoiceMemo(
  phone: TestContext,
  durationSec: number,
): Promise<AttachmentContent> {
  const { clock, crypto, files } = phone.services;
  const clip = createVoiceClip(durationSec);
  const filePath = createAttachmentPath(crypto, 'wav');
  await files.writeBytes(filePath, new Uint8Array(await clip.arrayBuffer()));
  return {
    id: createId(crypto),
    kind: 'audio',
    filePath,
    thumbnailPath: null,
    mimeType: clip.type,
    bytes: clip.size,
    durationSec,
    width: null,
    height: null,
    createdAt: new Date(clock.now()).toISOString(),
  };
}
