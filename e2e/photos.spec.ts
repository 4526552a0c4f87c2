import { expect, test } from './support/app-test';
import {
  addPhotos,
  choosePhotos,
  createPhotoFile,
  createPhotoFiles,
  getPhotoTiles,
  listStoredFiles,
  stallPhotoDecoding,
  UNREADABLE_PHOTO,
} from './support/attachments';
import { getRecordContent, openRecordDetail } from './support/record-detail';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.startRecord({ title: 'Walk' });
});

test('keeps library and camera photos after a restart', async ({ app, page }) => {
  await addPhotos(page, await createPhotoFiles(2));
  await choosePhotos(page, [await createPhotoFile(2)], 'Take photo');
  await expect(getPhotoTiles(page)).toHaveCount(3);
  await app.saveRecord();
  await app.restart();
  await openRecordDetail(page, 'Walk');
  await expect(getPhotoTiles(page)).toHaveCount(3);
  await expect(page.getByText('Missing')).toHaveCount(0);
});

test('loads the full image only for the large tile of the grid', async ({ app, page }) => {
  await addPhotos(page, [await createPhotoFile(0, 3000, 2000), ...(await createPhotoFiles(3))]);
  await app.saveRecord();
  await openRecordDetail(page, 'Walk');
  const getWidths = () =>
    getRecordContent(page)
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
  await expect.poll(getWidths).toEqual([2048, 480, 480, 480]);
});

test('names an unreadable photo and keeps the others', async ({ page }) => {
  await addPhotos(page, [await createPhotoFile(0), UNREADABLE_PHOTO, await createPhotoFile(1)]);
  await expect(page.getByText('Couldn’t read “damaged.jpg”')).toBeVisible();
  await expect(getPhotoTiles(page)).toHaveCount(2);
});

test('explains the limit instead of opening the picker at 10 photos', async ({ app, page }) => {
  await addPhotos(page, await createPhotoFiles(10));
  await app.getButton('Add photos').click();
  await expect(page.getByText('A record holds up to 10 photos')).toBeVisible();
});

test('links to the settings when the camera is denied', async ({ app, page }) => {
  await app.configure({ isCameraAllowed: false });
  await app.getButton('Take photo').click();
  await app.getButton('Open settings').click();
  expect(await page.evaluate(() => window.preview.services.system.appSettingsOpenCount)).toBe(1);
});

test('waits for the photos in progress before it saves', async ({ app, page }) => {
  const resumeDecoding = await stallPhotoDecoding(page, 1);
  await choosePhotos(page, await createPhotoFiles(3));
  await expect(page.getByText('Adding photo 2 of 3')).toBeVisible();
  await app.getButton('Save').click();
  await resumeDecoding();
  await openRecordDetail(page, 'Walk');
  await expect(getPhotoTiles(page)).toHaveCount(3);
});

test('stays open when a photo that Save waited for is unreadable', async ({ app, page }) => {
  const resumeDecoding = await stallPhotoDecoding(page, 0);
  await choosePhotos(page, [UNREADABLE_PHOTO]);
  await app.getButton('Save').click();
  await resumeDecoding();
  await expect(page.getByText('Couldn’t read “damaged.jpg”')).toBeVisible();
  await expect(app.getButton('Save')).toHaveAttribute('aria-busy', 'false');
});

test('leaves no file when the Editor is discarded during processing', async ({ app, page }) => {
  const resumeDecoding = await stallPhotoDecoding(page, 1);
  await choosePhotos(page, await createPhotoFiles(3));
  await expect(page.getByText('Adding photo 2 of 3')).toBeVisible();
  await app.getButton('Close').click();
  await app.getButton('Discard').click();
  await expect(app.getField('Body')).toBeHidden();
  await resumeDecoding();
  await expect.poll(() => listStoredFiles(page)).toEqual([]);
});

test('keeps a saved photo whose removal was discarded', async ({ app, page }) => {
  await addPhotos(page, await createPhotoFiles(1));
  await app.saveRecord();
  await openRecordDetail(page, 'Walk');
  await app.getButton('Edit').click();
  await app.getButton('Remove photo 1').click();
  await app.getButton('Close').click();
  await app.getButton('Discard').click();
  await expect(app.getField('Body')).toBeHidden();
  await expect(getPhotoTiles(page)).toHaveCount(1);
  expect(await listStoredFiles(page)).toHaveLength(2);
});
