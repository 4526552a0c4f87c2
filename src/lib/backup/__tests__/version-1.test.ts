// The app wrote the fixture with format version 1. Users keep such files for years, so it is never
// regenerated: every later version of the app must restore it.
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { createTemporaryDirectory } from '../../../../dev/node/create-test-services';
import { createPhone, readData, restoreBytes } from './test-helpers';

const FIXTURE_PATH = join(__dirname, 'fixtures/version-1.nhb');
const FIXTURE_PASSWORD = 'correct horse';

it.each(['merge', 'replaceAll'] as const)('restores a version 1 backup with %s', async (mode) => {
  const phone = await createPhone();

  await restoreBytes(phone, readFileSync(FIXTURE_PATH), mode, FIXTURE_PASSWORD);

  expect(await readData(phone)).toMatchObject([
    {
      id: '00000000-0000-4000-8000-000000000001',
      type: 'memo',
      title: 'Harbour walk',
      body: 'Cold and bright, with @sam. #walks',
      eventAt: '2027-01-01T09:00:00.000Z',
      createdAt: '2027-01-01T09:00:00.000Z',
      updatedAt: '2027-01-01T10:00:00.000Z',
      attachments: [
        { kind: 'photo', width: 40, height: 30, hash: expect.stringMatching(/^b9561f3fcaf62d39/) },
        { kind: 'audio', durationSec: 1.5, hash: expect.stringMatching(/^f9835e52bd97293e/) },
      ],
    },
    {
      type: 'todo',
      checklistItems: [
        { text: 'Tickets', done: true },
        { text: 'Raincoat', done: false },
      ],
    },
    { type: 'idea', body: '今天 #读书 📚', tags: ['读书'] },
    { type: 'schedule', endAt: '2027-01-04T09:45:00.000Z', reminderOffsetMin: 60 },
    { type: 'emotion', mood: 4 },
    { type: 'capsule', body: 'Sealed words', releaseAt: '2040-01-01T00:00:00.000Z' },
  ]);
});

it('decrypts a version 1 backup with the script in the documentation', () => {
  const documentation = readFileSync(join(__dirname, '../../../../docs/backup-format.md'), 'utf8');
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, 'decrypt.mjs'), /```js\n(.*?)```/s.exec(documentation)![1]!);

  execFileSync(process.execPath, ['decrypt.mjs', FIXTURE_PATH, 'backup.zip'], {
    cwd: directory,
    input: `${FIXTURE_PASSWORD}\n`,
  });

  expect(Object.keys(unzipSync(readFileSync(join(directory, 'backup.zip'))))).toEqual([
    'records.json',
    'attachments/00000000-0000-4000-8000-000000000011.jpg',
    'attachments/00000000-0000-4000-8000-000000000012.m4a',
  ]);
});
