import type { Route } from '@playwright/test';

import type { SeedRecord } from '../../dev/sample-data/seed-records';
import type { PcEditorDriver } from '../support/pc-editor-driver';
import { storePhoto, storeVoiceMemo } from '../support/pc-editor-samples';
import { expect, test } from '../support/pc-editor-test';
import { createChecklistItems } from '../support/record-detail';

const MEMO_TITLE = 'River path, early';
const MEMO_BODY = `Out before sunrise with @sam. **Nobody else** on the path. #walks

- [x] Check the ferry times
- [ ] Book the cabin

https://trails.example.org/routes/river-loop`;

const MARKDOWN_BODY = `## Beds
1. Broad beans, *sown in March*
2. Chard and \`kale\`
   - net against pigeons

> Plant the garlic before the first frost.

| Bed | Crop |
| --- | ---: |
| A | 豌豆 |

\`\`\`
water = 2 * area
\`\`\`
![Plot map](https://example.org/plot.png)`;

async function connectWithSamples(pc: PcEditorDriver): Promise<void> {
  const attachments = await Promise.all([
    ...[0, 1, 2].map((index) => storePhoto(pc.phone, index)),
    storeVoiceMemo(pc.phone, 42),
  ]);
  const upcomingSchedules = ['Design review', 'Dinner at @mum’s', 'String quartet'].map(
    (title, index): Partial<SeedRecord> => ({
      type: 'schedule',
      title,
      eventAt: `2027-03-2${index}T18:30:00.000Z`,
    }),
  );
  await pc.connect([
    ...upcomingSchedules,
    {
      type: 'schedule',
      title: 'Dentist',
      body: 'Bring the insurance card. #health #heating',
      eventAt: '2027-03-18T09:30:00.000Z',
      endAt: '2027-03-18T10:15:00.000Z',
      reminderOffsetMin: 60,
    },
    {
      type: 'todo',
      title: 'Pack for Lisbon',
      checklistItems: createChecklistItems(
        ['Passport', 'Charger and the adapter', 'Walking shoes #travel'],
        1,
      ),
    },
    { title: MEMO_TITLE, body: MEMO_BODY, eventAt: '2027-03-17T08:12:00.000Z', attachments },
    {
      type: 'capsule',
      title: 'When the flat is done',
      body: 'Hello.',
      eventAt: '2027-01-09T22:40:00.000Z',
      releaseAt: '2027-06-01T08:00:00.000Z',
    },
    {
      type: 'emotion',
      mood: 4,
      body: 'Quiet day, long dinner.',
      eventAt: '2027-03-16T21:15:00.000Z',
    },
    {
      type: 'idea',
      title: 'Allotment plans',
      body: MARKDOWN_BODY,
      eventAt: '2027-03-14T19:50:00.000Z',
    },
  ]);
}

test('PC page: PIN @desktop', async ({ pc, page, captureScene }) => {
  await page.goto(pc.link.url);
  await page.keyboard.type('4821');
  await captureScene('pc-pin');
  await pc.submitWrongPins(2);
  await expect(page.getByText('3 attempts left')).toBeVisible();
  await captureScene('pc-pin-wrong');
  await pc.submitWrongPins(3);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScene('pc-pin-blocked');
});

test('PC page: timeline @desktop', async ({ pc, page, captureScene }) => {
  await connectWithSamples(pc);
  await expect(pc.getCard('Dentist')).toBeVisible();
  await captureScene('pc-timeline');
  await pc.getButton('Tags').click();
  await captureScene('pc-tag-filter');
  await page.getByRole('option', { name: '#walks' }).click();
  await pc.searchField.fill('zeppelin');
  await expect(page.getByText('No records match')).toBeVisible();
  await captureScene('pc-no-results');
  await pc.getButton('Keyboard shortcuts').click();
  await captureScene('pc-shortcuts');
});

test('PC page: no records, loading and failure @desktop', async ({ pc, page, captureScene }) => {
  await pc.connect();
  await expect(page.getByText('No records yet')).toBeVisible();
  await captureScene('pc-empty');
  await pc.getButton('New').click();
  await captureScene('pc-new-record');

  const stalledRoutes: Route[] = [];
  await page.route('**/records*', (route) => void stalledRoutes.push(route));
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading records' })).toBeVisible();
  await captureScene('pc-loading');
  await Promise.all(stalledRoutes.map((route) => route.abort()));
  await expect(pc.getButton('Try again')).toBeVisible();
  await captureScene('pc-load-error');
});

test('PC page: memo @desktop', async ({ pc, page, captureScene }) => {
  await connectWithSamples(pc);
  await pc.getCard(MEMO_TITLE).click();
  await expect(page.getByRole('main').locator('img')).toHaveCount(3);
  await captureScene('pc-memo');
  await pc.getButton('View photo 2').click();
  await captureScene('pc-photo-viewer');
  await pc.getButton('Close').click();
  await pc.getButton('Delete').click();
  await captureScene('pc-delete');
  await pc.getButton('Cancel').click();
  await pc.getCard('Allotment plans').click();
  await expect(pc.preview.getByRole('table')).toBeVisible();
  await captureScene('pc-markdown');
});

test('PC page: to-do, emotion and schedule @desktop', async ({ pc, page, captureScene }) => {
  await connectWithSamples(pc);
  await pc.getCard('Pack for Lisbon').click();
  await expect(pc.getRow(3)).toBeVisible();
  await captureScene('pc-todo');
  await pc.getCard('Quiet day').click();
  await expect(page.getByRole('radio', { name: 'Good' })).toBeChecked();
  await captureScene('pc-emotion');
  await pc.getCard('Dentist').click();
  await page.getByRole('button', { name: /^Starts/ }).click();
  await captureScene('pc-schedule');
  await pc.bodyField.fill('Ask about the night guard. #he');
  await expect(page.getByRole('listbox')).toBeVisible();
  await captureScene('pc-suggestions');
  await pc.titleField.fill('A title that goes on. '.repeat(6));
  await page.getByRole('combobox', { name: 'Reminder' }).selectOption('1 day before');
  await pc.getButton('Save').click();
  await captureScene('pc-field-errors');
});

test('PC page: time capsule @desktop', async ({ pc, page, captureScene }) => {
  await connectWithSamples(pc);
  await pc.getCard('When the flat is done').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScene('pc-capsule-sealed');
  await pc.createRecord('Time capsule');
  await pc.bodyField.fill('Did the tomatoes work out?');
  await pc.getButton('Save').click();
  await captureScene('pc-capsule-confirm');
});

test('PC page: unsaved text @desktop', async ({ pc, page, captureScene }) => {
  await connectWithSamples(pc);
  await pc.getCard(MEMO_TITLE).click();
  await pc.bodyField.fill(`${MEMO_BODY}\n\nTwo herons by the weir.`);
  await pc.getCard('Dentist').click();
  await captureScene('pc-discard');
  await pc.getButton('Keep editing').click();
  const { attachments } = await pc.getStoredRecord(MEMO_TITLE);
  const voiceMemo = await storeVoiceMemo(pc.phone, 12);
  await pc.editOnPhone(
    { body: MEMO_BODY.replace('[ ]', '[x]'), attachments: [...attachments, voiceMemo] },
    MEMO_TITLE,
  );
  await expect(pc.getButton('Compare')).toBeVisible();
  await captureScene('pc-conflict-banner');
  await pc.getButton('Compare').click();
  await captureScene('pc-conflict');
  await pc.deleteOnPhone(MEMO_TITLE);
  await expect(pc.getButton('Save as new')).toBeVisible();
  await captureScene('pc-deleted-on-phone');
});

test('PC page: lost connection @desktop', async ({ pc, page, captureScene }) => {
  await connectWithSamples(pc);
  await pc.getCard('Dentist').click();
  await pc.bodyField.fill('Ask about the night guard.');
  await pc.link.controller.stop();
  await pc.getButton('Save').click();
  await expect(pc.getButton('Download my text')).toBeVisible();
  await captureScene('pc-unreachable');
  await pc.link.controller.start();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScene('pc-session-ended');
});

test('PC page: narrow window @desktop', async ({ pc, page, captureScene }) => {
  await page.setViewportSize({ width: 380, height: 760 });
  await connectWithSamples(pc);
  await expect(pc.getCard('Dentist')).toBeVisible();
  await captureScene('pc-narrow-timeline');
  await pc.getCard(MEMO_TITLE).click();
  await expect(pc.bodyField).toBeVisible();
  await captureScene('pc-narrow-editor');
  await page.setViewportSize({ width: 940, height: 620 });
  await captureScene('pc-medium-window');
});
