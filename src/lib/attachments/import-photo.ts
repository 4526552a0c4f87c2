import type { AppContext } from '@/lib/app-context';
import { createId } from '@/lib/create-id';
import { toIsoString } from '@/lib/dates/timestamps';
import type { AttachmentContent } from '@/lib/records/types';
import type { DecodedImage, ImageSize } from '@/services/photos';

import { createAttachmentPath } from './attachment-files';

const MAX_PHOTO_SIDE = 2048;
const MAX_THUMBNAIL_SIDE = 480;
const JPEG_QUALITY = 0.85;

/** The file is not an image that the phone can decode. */
export class UnreadablePhotoError extends Error {
  constructor(path: string, cause: unknown) {
    super(`file ${path} is not a readable image`, { cause });
  }
}

/** Keeps the aspect ratio and never enlarges. */
function fitWithin({ width, height }: ImageSize, maxSide: number): ImageSize {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

async function withDecodedImage<Result>(
  { services }: AppContext,
  path: string,
  work: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const image = await services.photos.decodeImage(path).catch((error: unknown) => {
    throw new UnreadablePhotoError(path, error);
  });
  try {
    return await work(image);
  } finally {
    image.release();
  }
}

async function writeThumbnail({ services }: AppContext, image: DecodedImage): Promise<string> {
  const path = createAttachmentPath(services.crypto, 'jpg');
  await image.writeJpeg(path, fitWithin(image, MAX_THUMBNAIL_SIDE), JPEG_QUALITY);
  return path;
}

/** Writes a thumbnail of a stored photo and returns its path. */
export function createThumbnail(context: AppContext, photoPath: string): Promise<string> {
  return withDecodedImage(context, photoPath, (image) => writeThumbnail(context, image));
}

/**
 * Re-encodes the image at `sourcePath` as an attachment with a thumbnail, which drops its metadata.
 * It removes the source in every case, because that may hold a location.
 */
export async function importPhoto(
  context: AppContext,
  sourcePath: string,
): Promise<AttachmentContent> {
  const { clock, crypto, files } = context.services;
  const filePath = createAttachmentPath(crypto, 'jpg');
  try {
    return await withDecodedImage(context, sourcePath, async (image) => {
      const size = fitWithin(image, MAX_PHOTO_SIDE);
      await image.writeJpeg(filePath, size, JPEG_QUALITY);
      return {
        id: createId(crypto),
        kind: 'photo',
        filePath,
        bytes: (await files.getSize(filePath)) ?? 0,
        thumbnailPath: await writeThumbnail(context, image),
        mimeType: 'image/jpeg',
        durationSec: null,
        ...size,
        createdAt: toIsoString(clock.now()),
      };
    });
  } catch (error) {
    await files.remove(filePath);
    throw error;
  } finally {
    await files.remove(sourcePath);
  }
}
