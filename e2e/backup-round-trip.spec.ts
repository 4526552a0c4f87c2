import type { Page } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/app-test';
import { addPhotos, createPhotoFiles, getPhotoTiles } from './support/attachments';
import {
  chooseBackupFile,
  createBackupFile,
  openPreview,
  requestReplaceAll,
  submitRestorePassword,
} from './support/backup';
import { openRecordDetail } from './support/record-detail';

const PHOTO_TITLE = 'Harbour photo';
const OTHER_TITLES = ['Fourth', 'Third', 'Second', 'First'];
const TITLES = [PHOTO_TITLE, ...OTHER_TITLES];

let backupBytes: Buffer;

async function deleteRecords(app: AppDriver, page: Page, titles: string[]): Promise<void> {
  for (const title of titles) {
    await openRecordDetail(page, title);
    await app.getButton('Delete').click();
    await app.getSheetButton('Delete').click();
    await expect(app.getButton('Back')).toBeHidden();
    await expect(page.getByTestId('record-card').filter({ hasText: title })).toBeHidden();
  }
}

async function expectRecordsAndPhoto(page: Page): Promise<void> {
  const cards = page.getByTestId('record-card').filter({ visible: true });
  await expect(cards).toHaveCount(5);
  for (const title of TITLES) await expect(cards.filter({ hasText: title })).toBeVisible();

  await openRecordDetail(page, PHOTO_TITLE);
  await expect(getPhotoTiles(page).locator('img')).toHaveJSProperty('naturalWidth', 1200);
}

test.beforeEach(async ({ app, page }) => {
  await app.open({ records: OTHER_TITLES.map((title) => ({ title })) });
  await app.startRecord({ title: PHOTO_TITLE });
  await addPhotos(page, await createPhotoFiles(1));
  await app.saveRecord();

  await app.openFromSettings('Backup');
  backupBytes = await createBackupFile(app, page);
  await app.getButton('I’ve saved it').click();
  await app.getButton('Done').click();
  await app.openTab('Timeline');
});

test('Acceptance check 11: Merge brings back 5 deleted records and the photo', async ({
  app,
  page,
}) => {
  await deleteRecords(app, page, TITLES);

  await openPreview(app, page, backupBytes);
  await expect(page.getByText('Brings back 5 records you deleted.')).toBeVisible();
  await app.getButton('Merge').click();
  await app.getButton('Open Timeline').click();

  await expectRecordsAndPhoto(page);
});

test('Acceptance check 11: Replace all brings back 5 deleted records and the photo', async ({
  app,
  page,
}) => {
  await deleteRecords(app, page, TITLES);

  await openPreview(app, page, backupBytes);
  await requestReplaceAll(app, page);
  await app.getSheetButton('Replace all').click();
  await app.getButton('Open Timeline').click();

  await expectRecordsAndPhoto(page);
});

test('Acceptance check 11: a wrong password leaves the data unchanged', async ({ app, page }) => {
  await deleteRecords(app, page, OTHER_TITLES);

  await app.openFromSettings('Restore');
  await chooseBackupFile(app, page, backupBytes);
  await submitRestorePassword(app, 'wrong password');

  await expect(page.getByText('Wrong password or damaged file', { exact: true })).toBeVisible();
  await app.restart();
  await app.openTab('Timeline');
  await expect(page.getByTestId('record-card')).toContainText([PHOTO_TITLE]);
  await expect(page.getByTestId('record-card')).toHaveCount(1);
});
