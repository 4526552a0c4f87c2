import { expect, test } from '../support/scene-test';

const preferences = { lastTab: 'Stats' } as const;

test('Stats', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo', preferences });
  await expect(page.getByText('Current streak')).toBeVisible();
  await captureScene('stats');

  await app.getButton(/^Mon,? 15 Mar,/).click();
  await captureScene('stats-selected-cell');

  await page.getByText(/on average/).scrollIntoViewIfNeeded();
  await captureScene('stats-mood');
});

test('Stats without records', async ({ app, page, captureScene }) => {
  await app.open({ preferences });
  await expect(page.getByText('Current streak')).toBeVisible();
  await captureScene('stats-empty');

  await app.getButton('Log a mood').scrollIntoViewIfNeeded();
  await captureScene('stats-mood-empty');
});

test('Stats while loading', async ({ app, page, captureScene }) => {
  await app.open({ preferences, sqlFault: { mode: 'stall', pattern: 'FROM type_counts' } });
  await expect(page.getByLabel('Loading')).toBeVisible();
  await captureScene('stats-loading');
});

test('Stats after a failed query', async ({ app, captureScene, allowConsoleError }) => {
  allowConsoleError(/injected failure/);
  await app.open({ preferences, sqlFault: { mode: 'fail', pattern: 'FROM type_counts' } });
  await expect(app.getButton('Try again')).toBeVisible();
  await captureScene('stats-error');
});
