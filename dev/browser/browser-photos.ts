import type { PickedFile } from '@/services/files';
import type { DecodedImage, PhotoService } from '@/services/photos';

import type { BrowserFileStore } from './browser-file-store';

/** The file chooser stands in for both the library and the camera. */
export class BrowserPhotos implements PhotoService {
  isCameraAllowed = true;

  constructor(private readonly files: BrowserFileStore) {}

  pickFromLibrary(maxCount: number): Promise<PickedFile[]> {
    return this.files.pickFiles('image/*', maxCount);
  }

  async requestCameraPermission(): Promise<boolean> {
    return this.isCameraAllowed;
  }

  takePhoto(): Promise<PickedFile[]> {
    return this.pickFromLibrary(1);
  }

  async getPendingPhotos(): Promise<PickedFile[]> {
    return [];
  }

  async decodeImage(path: string): Promise<DecodedImage> {
    const bitmap = await createImageBitmap(this.files.getBlob(path));
    return {
      width: bitmap.width,
      height: bitmap.height,
      writeJpeg: async (jpegPath, { width, height }, quality) => {
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d')!;
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, width, height);
        const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
        await this.files.writeBlob(jpegPath, jpeg);
      },
      release: () => bitmap.close(),
    };
  }
}
