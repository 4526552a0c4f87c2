import type { Page } from '@playwright/test';

import type { SeedRecord } from '../../dev/sample-data/seed-records';
import {
  createChecklistItems,
  getRecordContent,
  IMAGE_URL,
  openRecordDetail,
  serveImage,
} from '../support/record-detail';
import { expect, test } from '../support/scene-test';

const MEMO_BODY = `Out before sunrise with @sam. **Nobody else** on the path. #walks

- [x] Check the ferry times
- [ ] Book the cabin

https://trails.example.org/routes/river-loop`;

const FORMATTED_BODY = `## Lentil soup
From [the market stall](https://example.org/soup), with *lots* of lemon and ~~salt~~ \`1 tsp\` cumin.

1. Soften an onion
2. Add the lentils
   - Red ones cook fastest

> Better on the second day.

| Item | Grams |
| --- | --: |
| Lentils | 250 |

\`\`\`
simmer(25, 'minutes');
\`\`\``;

const SUMMARIZED_BODY = `Fog lay on the water, and two herons stood in the shallows. We took the river path as far as the old mill and talked about the spring plan.

The plan is simple. Beans go along the fence, because the fence gets the evening sun. Potatoes take the bed by the shed, and the herbs move into pots. @sam wants a pond, which can wait until autumn.

On the way back the fog lifted. We stopped for coffee at the lock, where the keeper told us that the path will close for a week in April. That leaves the ridge, which is longer but drier. We settled the spring plan before we reached the bridge, and wrote it on a napkin. #walks`;

const RECORDS: Record<string, Partial<SeedRecord> & { title: string }> = {
  memo: { title: 'River path, early', body: MEMO_BODY },
  formatting: { type: 'idea', title: 'Supper on Sunday', body: FORMATTED_BODY },
  summary: { title: 'Spring plan', body: SUMMARIZED_BODY },
  todo: {
    type: 'todo',
    title: 'Pack for Lisbon',
    body: 'Hand luggage only. #travel',
    checklistItems: createChecklistItems(
      ['Passport', 'Chargers', 'The book that @ana lent me before the holidays', 'Sunscreen'],
      2,
    ),
  },
  schedule: {
    type: 'schedule',
    title: 'Cabin with @sam and @leo',
    body: 'The key is in the box by the door.',
    eventAt: '2027-03-19T16:00:00.000Z',
    endAt: '2027-03-21T18:00:00.000Z',
    reminderOffsetMin: 60,
  },
  emotion: { type: 'emotion', title: 'After the talk', mood: 4, body: 'Quiet day, long dinner.' },
  'long-title': {
    title:
      '明天去北京开会的路上接着读完第三章，然后把笔记整理好发给 @小王 and the rest of the reading group',
    body: '今天读完了**第三章**。＃读书\n\n- 一\n  - 二\n    - 三\n      - [ ] 四\n        > 五',
  },
  'capsule-sealed': {
    type: 'capsule',
    title: 'When the flat is done',
    eventAt: '2026-12-20T20:00:00.000Z',
    releaseAt: '2027-08-05T08:00:00.000Z',
  },
  'capsule-opened': {
    type: 'capsule',
    title: 'After the first three months',
    body: 'You were nervous about the new job tonight. I bet that it turned out fine. #work',
    eventAt: '2026-12-12T23:10:00.000Z',
    releaseAt: '2027-03-12T09:00:00.000Z',
  },
};

async function showRecord(page: Page, title: string): Promise<void> {
  await openRecordDetail(page, title);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

for (const [name, record] of Object.entries(RECORDS)) {
  test(`Record Detail: ${name}`, async ({ app, page, captureScene }) => {
    await app.open({ records: [record] });
    await showRecord(page, record.title);
    await captureScene(`detail-${name}`);
  });
}

test('Record Detail: images', async ({ app, page, captureScene }) => {
  await serveImage(page);
  await app.open({ records: [{ title: 'The ridge', body: `From the top:\n${IMAGE_URL}` }] });
  await showRecord(page, 'The ridge');
  await expect(getRecordContent(page).getByRole('link')).toHaveAttribute('aria-busy', 'false');
  await captureScene('detail-image');

  await app.configure({ network: { isOnline: false } });
  await expect(page.getByText('Image not available offline')).toBeVisible();
  await captureScene('detail-image-offline');
});

test('Record Detail: failed image', async ({ app, page, captureScene, allowConsoleError }) => {
  allowConsoleError(/404/);
  await serveImage(page, 404);
  await app.open({ records: [{ title: 'The ridge', body: `From the top:\n${IMAGE_URL}` }] });
  await showRecord(page, 'The ridge');
  await expect(page.getByText('Couldn’t load image')).toBeVisible();
  await captureScene('detail-image-failed');
});

test('Record Detail: delete confirmation', async ({ app, page, captureScene }) => {
  await app.open({ records: [{ title: 'River path, early', body: MEMO_BODY }] });
  await showRecord(page, 'River path, early');
  await app.getButton('Delete').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScene('detail-delete');
});

test('Record Detail: loading', async ({ app, page, captureScene }) => {
  await app.open({ records: [{ title: 'Note' }] });
  await expect(page.getByTestId('record-card')).toBeVisible();
  await app.configure({ sqlFault: { mode: 'stall', pattern: 'body' } });
  await openRecordDetail(page, 'Note');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScene('detail-loading');
});

test('Record Detail: error', async ({ app, page, captureScene, allowConsoleError }) => {
  allowConsoleError(/query getRecord failed/);
  await app.open({ records: [{ title: 'Note' }] });
  await expect(page.getByTestId('record-card')).toBeVisible();
  await app.configure({ sqlFault: { mode: 'fail', pattern: 'body' } });
  await openRecordDetail(page, 'Note');
  await expect(page.getByText('Couldn’t load this record')).toBeVisible();
  await captureScene('detail-error');
});

test('Record Detail: deleted', async ({ app, page, captureScene }) => {
  await app.open();
  await expect(page.getByText('No records yet')).toBeVisible();
  await page.evaluate(() => window.preview.services.notifier.tap('deleted-record-id'));
  await expect(page.getByText('This record was deleted')).toBeVisible();
  await captureScene('detail-deleted');
});

test('Record Detail: attachments', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.getField('Search').fill('River path');
  await showRecord(page, 'River path, early');
  await expect(app.getButton('Play recording')).toBeVisible();
  await captureScene('detail-attachments');
});
