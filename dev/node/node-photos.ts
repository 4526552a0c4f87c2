import sharp from 'sharp';

import type { PickedFile } from '@/services/files';
import type { DecodedImage, PhotoService } from '@/services/photos';

import type { ExternalFile, NodeFileStore } from './node-file-store';

export class NodePhotos implements PhotoService {
  /** What the user picks or photographs next. An empty queue is a cancelled picker. */
  readonly queuedFiles: ExternalFile[] = [];
  /** What `getPendingPhotos` returns. */
  readonly pendingFiles: ExternalFile[] = [];
  isCameraAllowed = true;

  constructor(private readonly files: NodeFileStore) {}

  pickFromLibrary(maxCount: number): Promise<PickedFile[]> {
    return this.importFiles(this.queuedFiles.splice(0, maxCount));
  }

  async requestCameraPermission(): Promise<boolean> {
    return this.isCameraAllowed;
  }

  takePhoto(): Promise<PickedFile[]> {
    return this.pickFromLibrary(1);
  }

  getPendingPhotos(): Promise<PickedFile[]> {
    return this.importFiles(this.pendingFiles.splice(0));
  }

  async decodeImage(path: string): Promise<DecodedImage> {
    const { data, info } = await sharp(await this.files.readBytes(path))
      .autoOrient()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return {
      width,
      height,
      writeJpeg: async (jpegPath, size, quality) => {
        const jpeg = await sharp(data, { raw: { width, height, channels } })
          .resize(size.width, size.height, { fit: 'fill' })
          .jpeg({ quality: Math.round(quality * 100) })
          .toBuffer();
        await this.files.writeBytes(jpegPath, jpeg);
      },
      // The pixels are an ordinary buffer, which the garbage collector frees.
      release: () => undefined,
    };
  }

  private importFiles(externalFiles: ExternalFile[]): Promise<PickedFile[]> {
    return Promise.all(externalFiles.map((file) => this.files.importFile(file)));
  }
}
