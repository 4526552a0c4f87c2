import type { Page } from '@playwright/test';

import {
  createArchive,
  encryptArchive,
  RECORD_JSON,
} from '@/lib/backup/__tests__/reference-format';

import { expect, test } from './support/app-test';
import {
  chooseBackupFile,
  openPreview,
  RECORD_INSERT_SQL,
  requestReplaceAll,
  submitRestorePassword,
  VERSION_1_BACKUP,
} from './support/backup';

function listTemporaryFiles(page: Page): Promise<string[]> {
  return page.evaluate(() => window.preview.services.files.list('temporary'));
}

test.beforeEach(async ({ app }) => {
  await app.open({ records: [{ title: 'Only on the phone' }], notifications: 'granted' });
});

test('names a file that is not a backup', async ({ app, page }) => {
  await app.openFromSettings('Restore');

  await chooseBackupFile(app, page, Buffer.from('Dear diary\n'));

  await expect(page.getByRole('alert')).toContainText('This isn’t a Daystrand backup');
});

test('accepts the right password after a wrong one', async ({ app, page }) => {
  await app.openFromSettings('Restore');
  await chooseBackupFile(app, page, VERSION_1_BACKUP);
  await submitRestorePassword(app, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();

  await submitRestorePassword(app);

  await expect(page.getByRole('group', { name: 'Records: 6' })).toBeVisible();
});

test('keeps the phone’s other records on Merge', async ({ app, page }) => {
  await openPreview(app, page, encryptArchive(createArchive()));

  await app.getButton('Merge').click();
  await app.getButton('Open Timeline').click();

  await expect(page.getByTestId('record-card')).toHaveText([/Only on the phone/, /elsewhere/]);
});

test('erases the phone’s other records on Replace all', async ({ app, page }) => {
  await openPreview(app, page, encryptArchive(createArchive()));

  await requestReplaceAll(app, page);
  await app.getSheetButton('Replace all').click();
  await app.getButton('Open Timeline').click();

  await expect(page.getByTestId('record-card')).toHaveText([/elsewhere/]);
});

test('changes nothing if Replace all is not confirmed', async ({ app, page }) => {
  await openPreview(app, page, VERSION_1_BACKUP);

  await requestReplaceAll(app, page);
  await app.getSheetButton('Cancel').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.restart();
  await app.openTab('Timeline');

  await expect(page.getByTestId('record-card')).toHaveText([/Only on the phone/]);
});

test('schedules the future reminders of restored records', async ({ app, page }) => {
  const records = [
    { ...RECORD_JSON, id: 'past', reminderOffsetMin: 10 },
    { ...RECORD_JSON, id: 'future', reminderOffsetMin: 10, eventAt: '2027-04-01T09:00:00Z' },
  ];
  await openPreview(app, page, encryptArchive(createArchive({ records })));

  await app.getButton('Merge').click();

  await expect.poll(() => app.listPendingNotifications()).toMatchObject([{ id: 'future' }]);
});

test('can be tried again after a failure', async ({ app, page, allowConsoleError }) => {
  allowConsoleError(/injected failure/);
  await openPreview(app, page, VERSION_1_BACKUP);
  await app.configure({ sqlFault: { mode: 'fail', pattern: RECORD_INSERT_SQL } });
  await app.getButton('Merge').click();
  await expect(page.getByRole('alert')).toContainText('Nothing was changed');

  await app.configure({ sqlFault: null });
  await app.getButton('Merge').click();

  await expect(page.getByRole('group', { name: 'Added: 6' })).toBeVisible();
});

test('keeps the old data when the app is killed during Replace all', async ({ app, page }) => {
  await openPreview(app, page, VERSION_1_BACKUP);
  await app.configure({ sqlFault: { mode: 'stall', pattern: RECORD_INSERT_SQL } });
  await requestReplaceAll(app, page);
  await app.getSheetButton('Replace all').click();
  await expect(page.getByRole('progressbar', { name: 'Saving records' })).toBeVisible();

  await app.restart();
  await app.openTab('Timeline');

  await expect(page.getByTestId('record-card')).toHaveText([/Only on the phone/]);
});

test.describe('the decrypted file', () => {
  test.beforeEach(async ({ app, page }) => {
    await openPreview(app, page, VERSION_1_BACKUP);
    expect(await listTemporaryFiles(page)).toHaveLength(1);
  });

  for (const buttonName of ['Merge', 'Back', 'Use another file']) {
    test(`is removed after "${buttonName}"`, async ({ app, page }) => {
      await app.getButton(buttonName).click();

      await expect.poll(() => listTemporaryFiles(page)).toEqual([]);
    });
  }

  test('is removed at the launch after a kill', async ({ app, page }) => {
    await app.restart();

    await expect.poll(() => listTemporaryFiles(page)).toEqual([]);
  });
});
