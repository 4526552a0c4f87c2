import { RECORD_TYPES } from '@/lib/records/types';

import { expect, test } from '../support/scene-test';

const preferences = { lastTab: 'Calendar' } as const;

test('Calendar', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo', preferences });
  await expect(page.getByTestId('record-card').first()).toBeVisible();
  await captureScene('calendar');

  await page
    .getByRole('heading', { name: /^On this day/ })
    .first()
    .evaluate((heading) => {
      heading.scrollIntoView({ block: 'center' });
    });
  await captureScene('calendar-on-this-day');
});

test('Calendar without records', async ({ app, page, captureScene }) => {
  await app.open({ preferences });
  await expect(page.getByText('Nothing here')).toBeVisible();
  await captureScene('calendar-empty');
});

test('Calendar with six weeks and all types on a day', async ({ app, page, captureScene }) => {
  const eventAt = '2026-11-18T09:00:00.000Z';
  await app.open({
    now: '2026-11-18T10:00:00.000Z',
    preferences,
    records: [
      ...RECORD_TYPES.map((type) => ({ type, title: '明天去北京开会', eventAt })),
      {
        type: 'schedule',
        title: 'A week in Lisbon, with a day trip to Sintra if the weather holds',
        eventAt: '2026-11-17T07:30:00.000Z',
        endAt: '2026-11-24T18:00:00.000Z',
      },
    ],
  });
  await page.getByRole('radio', { name: '19 November' }).click();
  await expect(page.getByTestId('record-card')).toHaveCount(1);
  await captureScene('calendar-six-weeks');
});

test('Month jump', async ({ app, page, captureScene }) => {
  await app.open({ now: '2027-09-15T10:00:00.000Z', preferences });
  await app.getButton(/choose month and year/).click();
  await expect(page.getByRole('radio', { name: 'January 2027' })).toBeVisible();
  await captureScene('calendar-jump-months');

  await app.getButton('2027, choose year').click();
  await app.getButton('2020–2029, choose decade').click();
  await captureScene('calendar-jump-decades');
});

test('Calendar while loading', async ({ app, page, captureScene }) => {
  await app.open({ preferences, sqlFault: { mode: 'stall', pattern: 'day_start' } });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScene('calendar-loading');
});

test('Calendar after a failed query', async ({ app, captureScene, allowConsoleError }) => {
  allowConsoleError(/injected failure/);
  await app.open({ preferences, sqlFault: { mode: 'fail', pattern: 'day_start' } });
  await app.getButton('Try again').scrollIntoViewIfNeeded();
  await captureScene('calendar-error');
});
