import sharp from 'sharp';

import { createAttachmentPath } from '@/lib/attachments/attachment-files';
import { importPhoto } from '@/lib/attachments/import-photo';
import { createId } from '@/lib/create-id';
import type { AttachmentContent, ChecklistItemContent } from '@/lib/records/types';

import type { TestContext } from '../../dev/node/create-test-context';
import { createVoiceClip } from '../../dev/sample-data/demo-media';

const SKY_COLORS = ['#8FB4D9', '#A9D6DD', '#C98474'];

/** A row that starts with `x ` is done. */
export function createRows(...texts: string[]): ChecklistItemContent[] {
  return texts.map((text, index) => ({
    id: `${text.replace(/\W/g, '')}-${index}`,
    text: text.replace(/^x /, ''),
    done: text.startsWith('x '),
  }));
}

/** Returns a JPEG of hills whose sky and shape depend on `index`. */
export function createPhotoBytes(index = 0): Promise<Buffer> {
  const variant = index % SKY_COLORS.length;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 12 9">
    <rect width="12" height="9" fill="${SKY_COLORS[variant]}"/>
    <circle cx="${9 - 3 * variant}" cy="2.6" r="1" fill="#F4F1E8"/>
    <path d="M0 6L${3 + variant} 3.6 7 6 9.5 4.5 12 6V9H0Z" fill="#5B7C93"/>
    <path d="M0 7.4Q3 6.4 6 7.4T12 7.2V9H0Z" fill="#2F4858"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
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
