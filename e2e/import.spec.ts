import {
  createDaylioFile,
  createDayOneJson,
  createFile,
  createKeepJson,
  createZip,
} from '@/lib/import/__tests__/test-files';

import { createTestImage } from '../dev/node/create-test-image';
import { expect, test } from './support/app-test';
import { chooseFace, chooseFile, finishImport, getCountTile } from './support/import-export';

const NOTE = createFile('2021-06-15 Old town.md', 'Wet cobbles.');

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.openFromSettings('Import');
});

test('imports a Day One zip with its photo', async ({ app, page }) => {
  const journal = createDayOneJson(
    {
      text: '# Lisbon\nTrams\\.\n![](dayone-moment://P1)',
      photos: [{ identifier: 'P1', md5: 'a' }],
    },
    { text: 'Home again', creationDate: '2024-01-20T18:00:00Z' },
  );
  const photo = await createTestImage(3000, 2000);
  await chooseFile(app, page, createZip({ 'Travel.json': journal, 'photos/a.jpeg': photo }));

  await expect(page.getByText(/^Day One · /)).toBeVisible();
  await expect(getCountTile(page, 'Records', 2)).toBeVisible();
  await expect(page.getByText('4 May 2023 – 20 Jan 2024')).toBeVisible();
  await finishImport(app);

  await app.getButton(/Lisbon/).click();
  const image = app.getButton('Photo 1 of 1').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
});

test('imports a Daylio CSV once its custom moods have faces', async ({ app, page }) => {
  const file = createDaylioFile(
    '2024-03-14,14 March,Thursday,10:00 pm,müde,bad sleep | work,,Long day',
    '2024-03-13,13 March,Wednesday,14:03,rad,walk,,',
  );
  await chooseFile(app, page, file);

  await expect(app.getButton('1 mood left to match')).toBeDisabled();
  await chooseFace(page, 'müde', 'Low');
  await app.getButton('Continue').click();
  await expect(page.getByText('2 emotions')).toBeVisible();
  await finishImport(app);

  await expect(app.getButton(/Low/)).toContainText('#bad_sleep');
  await expect(app.getButton(/Great/)).toContainText('14:03');
});

test('imports a Google Keep zip and names what it skips', async ({ app, page }) => {
  const listContent = [{ text: 'Eggs', isChecked: true }, { text: 'Rice' }];
  const file = createZip({
    'Takeout/Notizen/Groceries.json': createKeepJson({ title: 'Groceries', listContent }),
    'Takeout/Notizen/Groceries.html': '<html></html>',
    'Takeout/Notizen/Old.json': createKeepJson({ title: 'Old', isTrashed: true }),
  });
  await chooseFile(app, page, file);

  await app.getRow('1 note in the trash').click();
  await expect(page.getByText('Old.json')).toBeVisible();
  await finishImport(app);

  await expect(app.getButton(/Groceries/)).toContainText('1 of 2');
});

test('imports a zip of Markdown and text files', async ({ app, page }) => {
  const file = createZip({
    'notes/walk.md': '---\nTitle: Old town\nCreated: 2021-06-15 08:30\n---\nWet cobbles.',
    'notes/2020-02-03 Sums.txt': '2*3*4',
    '__MACOSX/notes/._walk.md': 'metadata',
  });
  await chooseFile(app, page, file);

  await expect(page.getByText('2 memos')).toBeVisible();
  await finishImport(app);

  await expect(app.getButton(/Old town/)).toContainText('08:30');
  await expect(app.getButton(/Sums/)).toContainText('2*3*4');
});

test('has nothing to add when the same file is chosen again', async ({ app, page }) => {
  await chooseFile(app, page, NOTE);
  await finishImport(app);

  await app.openFromSettings('Import');
  await chooseFile(app, page, NOTE);

  await expect(page.getByText('1 record in this file is already on this phone')).toBeVisible();
});

test('asks for the order of an ambiguous date', async ({ app, page }) => {
  await chooseFile(app, page, createDaylioFile('01/02/2024,,,09:00,good,,,'));

  await expect(page.getByText('Line 2 of daylio.csv has the date “01/02/2024”')).toBeVisible();
  await app.getButton('Month first: 2 Jan 2024').click();

  await expect(page.getByText('2 Jan 2024', { exact: true })).toBeVisible();
});

test('names the cause for a refused file, and accepts another', async ({ app, page }) => {
  await chooseFile(app, page, createFile('note.txt', new Uint8Array([0x43, 0x61, 0x66, 0xe9])));
  await expect(page.getByText('The text isn’t UTF-8')).toBeVisible();

  await chooseFile(app, page, NOTE);

  await expect(getCountTile(page, 'Records', 1)).toBeVisible();
});

test('returns to the preview with nothing added after Cancel', async ({ app, page }) => {
  const rows = Array.from({ length: 300 }, () => '2024-03-14,,,09:00,good,,,');
  await chooseFile(app, page, createDaylioFile(...rows));
  await app.configure({ sqlFault: { mode: 'stall', pattern: 'INSERT INTO records' } });
  await app.getButton('Import').click();
  await expect(page.getByText('66%')).toBeVisible();

  await app.getButton('Cancel').click();
  await app.configure({ sqlFault: null });

  await expect(getCountTile(page, 'Records', 300)).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Timeline');
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('can try again after a failed commit', async ({ app, page, allowConsoleError }) => {
  allowConsoleError(/transfer failed/);
  await chooseFile(app, page, NOTE);
  await app.configure({ sqlFault: { mode: 'fail', pattern: 'INSERT INTO records' } });
  await app.getButton('Import').click();
  await expect(page.getByRole('alert')).toBeVisible();

  await app.configure({ sqlFault: null });
  await finishImport(app);

  await expect(app.getButton(/Old town/)).toBeVisible();
});
