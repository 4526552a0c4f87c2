import { expect, test } from './support/app-test';

const RECORDS = [
  { title: 'Flights', body: 'Café stop #travel @sam', eventAt: '2027-03-17T09:00:00.000Z' },
  { type: 'idea', title: 'Night train', body: '#travel', eventAt: '2027-03-16T09:00:00.000Z' },
  { title: 'Groceries', body: 'for @sam', eventAt: '2027-03-10T09:00:00.000Z' },
] as const;

test('Acceptance check 2: a new memo appears, with its tag and its person', async ({
  app,
  page,
}) => {
  await app.open();
  await app.createRecord({ body: 'Buy #milk for @sam' });
  await expect(page.getByTestId('record-card')).toContainText('Buy #milk for @sam');

  await app.getButton('Tags & People').click();
  await expect(app.getButton('#milk, 1 record')).toBeVisible();
  await expect(app.getButton('@sam, 1 record')).toBeVisible();
});

test('groups records under day headers, newest first', async ({ app, page }) => {
  await app.open({ records: [...RECORDS] });
  await expect(page.getByRole('heading')).toHaveText([
    'Timeline',
    'TodayWed 17 Mar',
    'YesterdayTue 16 Mar',
    'Wed 10 Mar',
  ]);
});

test('moves "Today" at midnight', async ({ app, page }) => {
  await app.open({ records: [RECORDS[0]] });
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await app.configure({ now: '2027-03-18T00:00:01.000Z' });
  await expect(page.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});

test('searches as the user types', async ({ app, page }) => {
  await app.open({ records: [...RECORDS] });
  await app.getField('Search').pressSequentially('cafe');
  await expect(page.getByTestId('record-card')).toHaveText([/Flights/]);
});

test('combines the type and tag filters', async ({ app, page }) => {
  await app.open({ records: [...RECORDS] });
  await app.getButton('Tags').click();
  await app.getRow('#travel').click();
  await page.getByRole('checkbox', { name: 'Memo' }).click();
  await expect(page.getByTestId('record-card')).toHaveText([/Flights/]);
});

test('offers "Clear filters" when nothing matches', async ({ app, page }) => {
  await app.open({ records: [...RECORDS] });
  await app.getField('Search').fill('xylophone');
  await app.getButton('Clear filters').click();
  await expect(page.getByTestId('record-card')).toHaveCount(3);
});

test('filters the Timeline from Tags & People', async ({ app, page }) => {
  await app.open({ records: [...RECORDS] });
  await app.getButton('Tags & People').click();
  await app.getButton('@sam, 2 records').click();
  await expect(page.getByRole('checkbox', { name: '@sam' })).toBeChecked();
  await expect(page.getByTestId('record-card')).toHaveCount(2);
});

test('shows a new record although a filter was set', async ({ app, page }) => {
  await app.open({ records: [...RECORDS] });
  await app.getField('Search').fill('flights');
  await app.createRecord({ body: 'Water the plants' });
  await expect(page.getByTestId('record-card').filter({ hasText: 'Water the' })).toBeInViewport();
});

test('scrolls back to a new record', async ({ app, page }) => {
  await app.open({ sample: 'demo' });
  await page.getByTestId('record-card').first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(page.getByText('Dentist').first()).not.toBeInViewport();
  await app.createRecord({ body: 'Water the plants' });
  await expect(page.getByTestId('record-card').filter({ hasText: 'Water the' })).toBeInViewport();
});

test('names the day of a new record that is not today’s', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ body: 'Water the plants' });
  await app.getRow('Date and time').click();
  await app.getButton('Tomorrow 9:00').click();
  await app.getButton('Done').click();
  await app.saveRecord();
  await expect(page.getByRole('alert')).toHaveText('Saved under Thu 18 Mar.');
});

test('shows the three nearest upcoming records until the rest is expanded', async ({
  app,
  page,
}) => {
  const records = [21, 22, 23, 24, 25].map((day) => ({
    title: `Day ${day}`,
    eventAt: `2027-03-${day}T09:00:00.000Z`,
  }));
  await app.open({ records });
  await expect(page.getByTestId('record-card')).toHaveText([/Day 23/, /Day 22/, /Day 21/]);
  await app.getButton('Show 2 more upcoming').click();
  await expect(page.getByTestId('record-card')).toHaveCount(5);
});

test('pages to the oldest record with fewer than 40 cards mounted', async ({ app, page }) => {
  const records = Array.from({ length: 150 }, (_, index) => ({
    title: `Record ${index}`,
    eventAt: new Date(Date.parse('2027-03-17T09:00Z') - index * 3_600_000).toISOString(),
  }));
  await app.open({ records });
  const cards = page.getByTestId('record-card');
  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('Record 149')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  expect(await cards.count()).toBeLessThan(40);
});

test('loads again after a failure', async ({ app, page, allowConsoleError }) => {
  allowConsoleError(/query listTimeline failed/);
  await app.open({ records: [RECORDS[0]], sqlFault: { mode: 'fail', pattern: 'AS count' } });
  await expect(page.getByText('Couldn’t load your records')).toBeVisible();
  await app.configure({ sqlFault: null });
  await app.getButton('Try again').click();
  await expect(page.getByTestId('record-card')).toHaveCount(1);
});
