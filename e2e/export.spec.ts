import { strFromU8, unzipSync } from 'fflate';

import type { TestFile } from '@/lib/import/__tests__/test-files';

import { expect, test } from './support/app-test';
import { chooseFile, createExportFile, finishImport } from './support/import-export';

/** Photos are encoded again on import, so only their names are compared. */
function readComparableEntries(file: TestFile): [name: string, text: string][] {
  return Object.entries(unzipSync(new Uint8Array(file.bytes))).map(([name, bytes]) => [
    name,
    name.endsWith('.jpg') ? '' : strFromU8(bytes, true),
  ]);
}

test('says that it is not encrypted and leaves sealed capsules out', async ({ app, page }) => {
  await app.open({
    records: [
      { title: 'Harbour walk' },
      { type: 'capsule', title: 'For later', releaseAt: '2030-01-01T00:00:00.000Z' },
    ],
  });
  await app.openFromSettings('Export');

  await expect(page.getByText('Not encrypted')).toBeVisible();
  await expect(page.getByText('1 sealed capsule left out')).toBeVisible();
  const file = await createExportFile(app, page);

  expect(file.name).toBe('daystrand-export-2027-03-17.zip');
  expect(readComparableEntries(file).map(([name]) => name)).toEqual(['2027-03-17 Harbour walk.md']);
});

test('an export imported on an empty phone exports the same files', async ({ app, page }) => {
  await app.open({ sample: 'demo' });
  await app.openFromSettings('Export');
  const firstFile = await createExportFile(app, page);

  await app.open();
  await app.openFromSettings('Import');
  await chooseFile(app, page, firstFile);
  await finishImport(app);
  await app.openFromSettings('Export');
  const secondFile = await createExportFile(app, page);

  expect(readComparableEntries(secondFile)).toEqual(readComparableEntries(firstFile));
});
