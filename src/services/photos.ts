import type { PickedFile } from './files';

export interface ImageSize {
  width: number;
  height: number;
}

/** An image in memory. Its size is the upright one, after EXIF orientation. */
export interface DecodedImage extends ImageSize {
  /** Writes an upright JPEG of `size` without metadata. `quality` ranges from 0 to 1. */
  writeJpeg(path: string, size: ImageSize, quality: number): Promise<void>;
  release(): void;
}

export interface PhotoService {
  /** Returns no files if the user cancels. */
  pickFromLibrary(maxCount: number): Promise<PickedFile[]>;
  /** Prompts if the system still allows it. Returns whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>;
  /** Returns no files if the user cancels. */
  takePhoto(): Promise<PickedFile[]>;
  /** Returns, once, the result of a picker during which Android ended the app's process. */
  getPendingPhotos(): Promise<PickedFile[]>;
  /** Rejects if the file is not a readable image. */
  decodeImage(path: string): Promise<DecodedImage>;
}
