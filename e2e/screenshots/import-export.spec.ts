import {
  createDaylioFile,
  createDayOneJson,
  createFile,
  createZip,
  type TestFile,
} from '@/lib/import/__tests__/test-files';

import { createTestImage } from '../../dev/node/create-test-image';
import { chooseFace, chooseFile, createExportFile } from '../support/import-export';
import { expect, test } from '../support/scene-test';

async function createJournalZip(): Promise<TestFile> {
  const entries = Array.from({ length: 412 }, (_, index) => ({
    text: `Day ${index}`,
    creationDate: new Date(Date.UTC(2019, 2, 4 + index * 6, 12)).toISOString(),
  }));
  const journal = createDayOneJson(
    ...entries,
    {
      text: 'Coast',
      photos: [{ md5: 'a' }, { md5: 'b' }, { md5: 'c' }],
      weather: {},
      location: {},
    },
    { text: 'Concert', audios: [{ md5: 'd' }], videos: [{ md5: '9f2c41d07be35a68', type: 'mov' }] },
    {},
  );
  const zip = createZip({
    'Journal.json': journal,
    'photos/a.jpeg': await createTestImage(300, 200),
    'photos/b.jpeg': 'not an image',
    'audios/d.m4a': 'audio',
  });
  return { ...zip, name: 'Day One 旅行日記 2019–2025.zip' };
}

test('Import', async ({ app, page, captureScene }) => {
  await app.open();
  await app.openFromSettings('Import');
  await expect(app.getButton('Choose file')).toBeVisible();
  await captureScene('import');

  await chooseFile(app, page, await createJournalZip());
  await expect(page.getByText('414 memos')).toBeVisible();
  await captureScene('import-preview');

  await app.getRow('2 extra fields').click();
  await app.getRow('1 video or document').click();
  await app.getRow('1 empty entry').scrollIntoViewIfNeeded();
  await captureScene('import-skipped');

  await app.configure({ sqlFault: { mode: 'stall', pattern: 'INSERT INTO records' } });
  await app.getButton('Import').click();
  await expect(page.getByRole('progressbar', { name: 'Saving records' })).toContainText('48%');
  await captureScene('import-progress');

  await app.configure({ sqlFault: null });
  await expect(app.getButton('Open Timeline')).toBeVisible();
  await captureScene('import-complete');

  await app.getButton('Open Timeline').click();
  await app.openFromSettings('Import');
  await chooseFile(app, page, await createJournalZip());
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await captureScene('import-nothing-new');
});

test('Import of custom moods', async ({ app, page, captureScene }) => {
  const moodNames = ['content', 'content', 'content', 'worn out', 'worn out', '설레는', 'good'];
  const rows = moodNames.map((name, index) => `2024-03-1${index},,,21:00,${name},walk,,`);
  await app.open({ availableBytes: 0 });
  await app.openFromSettings('Import');
  await chooseFile(app, page, createDaylioFile(...rows));
  await chooseFace(page, 'content', 'Good');
  await captureScene('import-moods');

  await chooseFace(page, 'worn out', 'Low');
  await chooseFace(page, '설레는', 'Great');
  await app.getButton('Continue').click();
  await app.getButton('Import').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene('import-no-space');
});

test('Import of refused files', async ({ app, page, captureScene }) => {
  await app.open();
  await app.openFromSettings('Import');
  await chooseFile(app, page, createFile('prices.csv', 'name,price\nTea,3'));
  await expect(page.getByText('Not a format Daystrand reads')).toBeVisible();
  await captureScene('import-unknown-format');

  await chooseFile(app, page, createDaylioFile('01/02/2024,,,09:00,good,,,'));
  await expect(page.getByText('Which comes first?')).toBeVisible();
  await captureScene('import-ambiguous-date');
});

test('Export', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.openFromSettings('Export');
  await expect(page.getByText('Not encrypted')).toBeVisible();
  await captureScene('export');

  await createExportFile(app, page);
  await captureScene('export-ready');

  await app.getButton('Save to folder').click();
  await expect(page.getByText('Export saved')).toBeVisible();
  await captureScene('export-saved');
});

test('Export in progress', async ({ app, page, captureScene }) => {
  await app.open({ records: [{ title: 'Harbour walk' }] });
  await app.openFromSettings('Export');
  await expect(page.getByText('Not encrypted')).toBeVisible();
  await app.configure({ sqlFault: { mode: 'stall', pattern: 'AS checklist_items' } });
  await app.getButton('Export').click();
  await expect(page.getByRole('progressbar', { name: 'Writing records' })).toBeVisible();
  await captureScene('export-progress');
});

test('Export without records', async ({ app, page, captureScene, allowConsoleError }) => {
  allowConsoleError(/failed/);
  await app.open({ sqlFault: { mode: 'fail', pattern: 'AS sealedCount' } });
  await app.openFromSettings('Export');
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScene('export-error');

  await app.configure({ sqlFault: null });
  await app.getButton('Try again').click();
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await captureScene('export-empty');
});
