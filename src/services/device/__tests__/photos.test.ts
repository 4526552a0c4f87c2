import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

import { createPhotoService } from '../photos';
import {
  getExternalDirectory,
  listFilesRecursively,
  Paths,
  readText,
  writeFile,
} from './mocks/expo-file-system';
import { liveSharedObjects } from './mocks/shared-object';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./mocks/expo-file-system'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./mocks/expo-image-manipulator'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native', () => jest.requireActual('./mocks/react-native'));
jest.mock('../../../../modules/daystrand-device', () => ({}));

const photos = createPhotoService();

function createPickerResult(...fileNames: (string | null)[]): ImagePickerResult {
  const assets = fileNames.map((fileName, index) => ({
    uri: writeFile(Paths.cache, `ImagePicker/${index}.jpg`, `photo ${index}`).uri,
    fileName,
    width: 4000,
    height: 3000,
  }));
  return { canceled: false, assets };
}

function decodeImage() {
  writeFile(Paths.document, 'original', JSON.stringify({ width: 4000, height: 3000 }));
  return photos.decodeImage('original');
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe('picking', () => {
  it('returns the photos in the order of selection', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult('a.heic', 'b.jpg'));
    const files = await photos.pickFromLibrary(10);
    expect(files.map(({ name, path }) => [name, readText(Paths.document, path)])).toEqual([
      ['a.heic', 'photo 0'],
      ['b.jpg', 'photo 1'],
    ]);
  });

  it('leaves no original in the cache', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(createPickerResult('a.jpg'));
    await photos.pickFromLibrary(10);
    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it("keeps the user's own file when Android returns its content URI", async () => {
    const { uri } = writeFile(getExternalDirectory(), 'unknown-type', 'photo');
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri, width: 4000, height: 3000 }] });
    await photos.pickFromLibrary(10);
    expect(listFilesRecursively(getExternalDirectory())).toEqual(['unknown-type']);
  });

  it('returns nothing on cancel', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await photos.pickFromLibrary(10)).toEqual([]);
  });

  it('does not open the picker for a count of 0, which it reads as unlimited', async () => {
    await photos.pickFromLibrary(0);
    expect(launchImageLibraryAsync).not.toHaveBeenCalled();
  });

  it('names a camera photo, which has no file name on iOS', async () => {
    jest.mocked(launchCameraAsync).mockResolvedValue(createPickerResult(null));
    expect(await photos.takePhoto()).toEqual([
      { name: 'Photo 1', path: expect.stringMatching(/^temporary\//) },
    ]);
  });
});

describe('after the process was killed', () => {
  it('returns the pending photo', async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(createPickerResult('a.jpg'));
    const [file] = await photos.getPendingPhotos();
    expect(readText(Paths.document, file!.path)).toBe('photo 0');
  });

  it('removes originals that no result refers to', async () => {
    writeFile(Paths.cache, 'ImagePicker/orphan.jpg', 'photo with location');
    jest.mocked(getPendingResultAsync).mockResolvedValue(null);
    await photos.getPendingPhotos();
    expect(listFilesRecursively(Paths.cache)).toEqual([]);
  });

  it("rejects with the picker's error", async () => {
    jest.mocked(getPendingResultAsync).mockResolvedValue({ code: 'ERR_READ', message: 'no file' });
    await expect(photos.getPendingPhotos()).rejects.toThrow('ERR_READ');
  });
});

describe('encoding', () => {
  it('writes a JPEG of the requested size and quality', async () => {
    const image = await decodeImage();
    await image.writeJpeg('photos/a.jpg', { width: 2048, height: 1536 }, 0.8);
    expect(JSON.parse(readText(Paths.document, 'photos/a.jpg'))).toEqual({
      width: 2048,
      height: 1536,
      format: 'jpeg',
      compress: 0.8,
    });
  });

  it('writes a photo and its thumbnail from one decoded image', async () => {
    const image = await decodeImage();
    await image.writeJpeg('photo.jpg', { width: 2048, height: 1536 }, 0.8);
    await image.writeJpeg('thumbnail.jpg', { width: 400, height: 300 }, 0.7);
    expect(listFilesRecursively(Paths.document)).toEqual([
      'original',
      'photo.jpg',
      'thumbnail.jpg',
    ]);
  });

  it('holds no native memory after release', async () => {
    const image = await decodeImage();
    await image.writeJpeg('photo.jpg', { width: 2048, height: 1536 }, 0.8);
    image.release();
    expect(liveSharedObjects.size).toBe(0);
  });

  it('rejects an unreadable file without holding native memory', async () => {
    writeFile(Paths.document, 'damaged', 'not an image');
    await expect(photos.decodeImage('damaged')).rejects.toThrow();
    expect(liveSharedObjects.size).toBe(0);
  });
});
