// The fixture was written by the first release. It never changes: every later version must open it.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { createRecord, listTitles } from '@/lib/records/__tests__/record-helpers';
import { listDrafts } from '@/lib/records/drafts';
import { getRecord } from '@/lib/records/read-records';
import { getSettings } from '@/lib/settings/settings';
import { listTimeline } from '@/lib/timeline/list-timeline';

import { createTestContext } from '../../../../dev/node/create-test-context';
import { createTemporaryDirectory } from '../../../../dev/node/create-test-services';

describe('a version 1 database', () => {
  let context;
  beforeEach(async () => {
    const directory = createTemporaryDirectory();
    copyFileSync(join(__dirname, 'fixtures/version-1.db'), join(directory, 'daystrand.db'));
    context = await createTestContext({ directory, now: '2028-06-01T12:00:00.000Z' });
  });

  it.each([
    {
      title: 'Memo',
      body: 'Café in 北京 with @sam #travel\nhttps://example.org/a',
      createdAt: '2027-03-17T10:01:00.000Z',
      tags: ['travel'],
      people: ['sam'],
      links: ['https://example.org/a'],
      attachments: [
        {
          filePath: 'attachments/photo.jpg',
          thumbnailPath: 'attachments/thumbnail.jpg',
          width: 2048,
        },
        { filePath: 'attachments/voice.m4a', durationSec: 1.5 },
      ],
    },
    {
      title: 'To-do',
      checklistItems: [
        { text: 'tent', done: true },
        { text: 'stove', done: false },
      ],
    },
    { title: 'Idea', summary: 'A shelf of tools.' },
    {
      title: 'Schedule',
      eventAt: '2027-04-01T09:00:00.000Z',
      endAt: '2027-04-02T10:00:00.000Z',
      reminderOffsetMin: 60,
    },
    { title: 'Emotion', mood: 4 },
    { title: 'Capsule', body: 'Dear future me', releaseAt: '2028-01-01T00:00:00.000Z' },
  ])('has its record $title, whole', async (expected) => {
    const { records } = await listTimeline(context);
    const { id } = records.find((card) => card.title === expected.title);
    expect(await getRecord(context, id)).toMatchObject(expected);
  });

  it.each([{ query: 'cafe 北京' }, { tag: 'travel', person: 'sam' }])(
    'finds %j',
    async (filter) => {
      expect(await listTitles(context, filter)).toEqual(['Memo']);
    },
  );

  it('has its draft', async () => {
    expect(await listDrafts(context)).toMatchObject([{ content: { body: 'Half a thought' } }]);
  });

  it('has its settings', async () => {
    expect(await getSettings(context)).toMatchObject({ pcPort: 8421, isAppLockEnabled: true });
  });

  it('takes a new record', async () => {
    await createRecord(context, { title: 'New' });
    expect(await listTitles(context)).toHaveLength(7);
  });
});
