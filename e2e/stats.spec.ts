import type { Page } from '@playwright/test';

import { palettes } from '@/constants/theme';

import { expect, test } from './support/app-test';

const preferences = { lastTab: 'Stats' } as const;

/** Returns the days whose cells are shaded, once all 84 are drawn. */
async function listShadedDays(page: Page): Promise<string[]> {
  const cells = page.getByTestId(/^heatmap-cell-/);
  await expect(cells).toHaveCount(84);
  return cells.evaluateAll(
    (elements, blankColor) =>
      elements
        .filter((element) => element.getAttribute('fill') !== blankColor)
        .map((element) => element.getAttribute('data-testid')!.slice(-10)),
    palettes.light.heatmapColors[0],
  );
}

test('Acceptance check 1: a fresh install shows the empty Timeline and a streak of 0', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByText('No records yet — tap + to write your first.')).toBeVisible();

  await app.openTab('Stats');

  await expect(page.getByLabel('Current streak, 0 days')).toContainText('0');
  expect(await listShadedDays(page)).toEqual([]);
});

test('Acceptance check 8: records from today and 3 days ago shade 2 cells, with a streak of 1', async ({
  app,
  page,
}) => {
  await app.open({ now: '2027-03-14T10:00:00Z' });
  await app.createRecord({ body: 'Three days ago' });
  await app.configure({ now: '2027-03-17T10:00:00Z' });
  await app.createRecord({ body: 'Today' });

  await app.openTab('Stats');

  await expect(page.getByLabel('Current streak, 1 day')).toContainText('1');
  expect(await listShadedDays(page)).toEqual(['2027-03-14', '2027-03-17']);
});

test('shows the date and count of a tapped cell', async ({ app, page }) => {
  const record = { title: 'Walk', eventAt: '2027-03-04T09:00:00.000Z' };
  await app.open({ preferences, records: [record, record] });

  await app.getButton(/^Thu,? 4 Mar,/).click();

  await expect(page.getByText(/^Thu,? 4 Mar · 2 records$/)).toBeVisible();
});

test('filters the Timeline by a tapped type', async ({ app, page }) => {
  await app.open({ preferences, records: [{ title: 'Lunch' }, { type: 'idea', title: 'Kites' }] });

  await app.getButton('Idea, 1, 50% of all records').click();

  await expect(page.getByTestId('record-card')).toHaveText([/Kites/]);
});

test('ends the streak when midnight passes on a day without a record', async ({ app, page }) => {
  await app.open({
    preferences,
    now: '2027-03-17T23:50:00Z',
    records: [{ title: 'Walk', eventAt: '2027-03-16T09:00:00.000Z' }],
  });
  await expect(page.getByLabel('Current streak, 1 day')).toBeVisible();

  await app.advanceClock(10 * 60_000);

  await expect(page.getByLabel('Current streak, 0 days')).toBeVisible();
});

test('charts the daily average mood on the days that have one', async ({ app, page }) => {
  await app.open({
    preferences,
    records: [
      { type: 'emotion', mood: 1, eventAt: '2027-03-04T09:00:00.000Z' },
      { type: 'emotion', mood: 3, eventAt: '2027-03-04T19:00:00.000Z' },
      { type: 'emotion', mood: 5, eventAt: '2027-03-16T09:00:00.000Z' },
    ],
  });

  await expect(page.getByRole('img', { name: 'Mood by day' })).toHaveAccessibleName(
    /: Tue,? 16 Mar, Great; Thu,? 4 Mar, Low$/,
  );
});

test('starts an emotion record from the empty mood chart', async ({ app, page }) => {
  await app.open({ preferences });

  await app.getButton('Log a mood').click();

  await expect(page.getByRole('radio', { name: 'Great' })).toBeVisible();
});
