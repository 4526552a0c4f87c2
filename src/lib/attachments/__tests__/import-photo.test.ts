import sharp from 'sharp';

import { createTestContext, type TestContext } from '../../../../dev/node/create-test-context';
import { createTestImage } from '../../../../dev/node/create-test-image';
import { listFilePaths } from '../attachment-files';
import { UnreadablePhotoError } from '../import-photo';
import { createPhoto, importImage, listStoredFiles, UNREADABLE_FILE } from './capture-helpers';

let context: TestContext;
beforeEach(async () => {
  context = await createTestContext();
});

async function readMetadata(path: string | null) {
  return sharp(await context.services.files.readBytes(path!)).metadata();
}

it.each([
  ['a landscape', 4000, 3000, { width: 2048, height: 1536 }],
  ['a portrait', 1500, 3000, { width: 1024, height: 2048 }],
  ['a strip of one pixel', 6000, 1, { width: 2048, height: 1 }],
])('reduces %s to 2048 pixels on its longer side', async (_name, width, height, expectedSize) => {
  const photo = await importImage(context, await createTestImage(width, height));
  expect(photo).toMatchObject(expectedSize);
  expect(await readMetadata(photo.filePath)).toMatchObject(expectedSize);
});

it('never enlarges a photo or its thumbnail', async () => {
  const photo = await importImage(context, await createTestImage(300, 200));
  expect(await readMetadata(photo.filePath)).toMatchObject({ width: 300, height: 200 });
  expect(await readMetadata(photo.thumbnailPath)).toMatchObject({ width: 300, height: 200 });
});

it('writes a thumbnail of 480 pixels', async () => {
  const photo = await importImage(context, await createTestImage(1200, 900));
  expect(await readMetadata(photo.thumbnailPath)).toMatchObject({ width: 480, height: 360 });
});

it('stores a rotated photo upright', async () => {
  const source = sharp(await createTestImage(400, 300)).withMetadata({ orientation: 6 });
  const photo = await importImage(context, await source.toBuffer());
  expect(await readMetadata(photo.filePath)).toMatchObject({ width: 300, height: 400 });
});

it('drops the location and all other EXIF data', async () => {
  const source = await sharp(await createTestImage(40, 30))
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .toBuffer();
  expect((await sharp(source).metadata()).exif).toBeDefined();
  const photo = await importImage(context, source);
  expect((await readMetadata(photo.filePath)).exif).toBeUndefined();
  expect((await readMetadata(photo.thumbnailPath)).exif).toBeUndefined();
});

it('re-encodes a PNG as JPEG and reports the size of the result', async () => {
  const source = sharp(await createTestImage(40, 30)).png();
  const photo = await importImage(context, await source.toBuffer());
  expect(await readMetadata(photo.filePath)).toMatchObject({ format: 'jpeg', size: photo.bytes });
});

it('removes the source', async () => {
  const photo = await createPhoto(context);
  expect(await listStoredFiles(context)).toEqual(listFilePaths([photo]).sort());
});

it('rejects an unreadable file and leaves nothing', async () => {
  await expect(importImage(context, UNREADABLE_FILE.bytes)).rejects.toThrow(UnreadablePhotoError);
  expect(await listStoredFiles(context)).toEqual([]);
});

it('leaves nothing when the photo fails after its file was written', async () => {
  jest.spyOn(context.services.files, 'getSize').mockRejectedValue(new Error('I/O error'));
  await expect(createPhoto(context)).rejects.toThrow('I/O error');
  expect(await listStoredFiles(context)).toEqual([]);
});
