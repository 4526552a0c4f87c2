import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '../files';
import type { DecodedImage, ImageSize, PhotoService } from '../photos';
import { moveToTemporaryDirectory, prepareTargetFile, resolveFile } from './document-directory';
import { removeCacheDirectory } from './storage';

// At quality 1 the picker copies each file without decoding it, so one unreadable photo does not
// fail the selection, and no photo is compressed twice.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

async function collectPickedFiles(result: ImagePicker.ImagePickerResult): Promise<PickedFile[]> {
  return Promise.all(
    (result.assets ?? []).map(async (asset, index) => ({
      path: await moveToTemporaryDirectory(asset.uri),
      name: asset.fileName ?? `Photo ${index + 1}`,
    })),
  );
}

/** Both platforms apply the EXIF orientation while they load `source`. */
async function renderImage(source: string | ImageRef, size?: ImageSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    if (size) context.resize({ width: size.width, height: size.height });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

async function decodeImage(path: string): Promise<DecodedImage> {
  const image = await renderImage(resolveFile(path).uri);
  return {
    width: image.width,
    height: image.height,

    async writeJpeg(targetPath, size, quality) {
      const resizedImage = await renderImage(image, size);
      try {
        // The encoder receives pixels only, so the file has no location or other EXIF data.
        const { uri } = await resizedImage.saveAsync({
          format: SaveFormat.JPEG,
          compress: quality,
        });
        await new File(uri).move(prepareTargetFile(targetPath));
      } finally {
        resizedImage.release();
      }
    },

    release: () => image.release(),
  };
}

export function createPhotoService(): PhotoService {
  return {
    async pickFromLibrary(maxCount) {
      // A `selectionLimit` of 0 means unlimited.
      if (maxCount < 1) return [];
      const result = await ImagePicker.launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
        selectionLimit: maxCount,
      });
      return collectPickedFiles(result);
    },

    requestCameraPermission: async () =>
      (await ImagePicker.requestCameraPermissionsAsync()).granted,

    takePhoto: async () => collectPickedFiles(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

    async getPendingPhotos() {
      try {
        const result = await ImagePicker.getPendingResultAsync();
        if (result && 'code' in result) {
          throw new Error(`pending picker result failed with ${result.code}: ${result.message}`);
        }
        return result ? await collectPickedFiles(result) : [];
      } finally {
        // A killed process leaves the camera's original here, with its location data.
        removeCacheDirectory('ImagePicker');
      }
    },

    decodeImage,
  };
}
