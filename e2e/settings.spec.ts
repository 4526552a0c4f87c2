import { expect, test } from './support/app-test';

test('Acceptance check 12: every tab redraws dark with larger text', async ({ app, page }) => {
  await app.open({ preferences: { theme: 'light', lastTab: 'Settings' } });
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('font-size', '28px');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Text size 5' }).click();

  // At step 2 the tab titles are 28 pixels and the Calendar's button text is 14.
  for (const [tab, text, fontSize] of [
    ['Timeline', 'Timeline', '39px'],
    ['Calendar', 'Today', '20px'],
    ['Stats', 'Stats', '39px'],
    ['Settings', 'Settings', '39px'],
  ] as const) {
    await app.openTab(tab);
    const heading = page.getByText(text, { exact: true }).first();
    await expect(heading).toHaveCSS('color', 'rgb(233, 237, 243)');
    await expect(heading).toHaveCSS('font-size', fontSize);
  }
});

test('remembers the appearance and the last tab', async ({ app, page }) => {
  await app.open();
  await app.openTab('Settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await app.restart();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.describe('with app lock on', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ records: [{ id: 'diary', title: 'Diary' }] });
    await app.openTab('Settings');
    await page.getByRole('switch', { name: 'App lock' }).click();
    await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
    await app.openTab('Timeline');
    await app.configure({ authentication: 'cancelled' });
  });

  test('shows no record at launch until the user authenticates', async ({ app }) => {
    await app.restart();
    await expect(app.getButton('Unlock')).toBeVisible();
    await expect(app.getButton(/^Diary/)).toBeHidden();
    await app.configure({ authentication: 'success' });
    await app.getButton('Unlock').click();
    await expect(app.getButton(/^Diary/)).toBeVisible();
  });

  test('covers the record of a tapped notification', async ({ app, page }) => {
    await app.restart();
    await expect(app.getButton('Unlock')).toBeVisible();
    await page.evaluate(() => window.preview.services.notifier.tap('diary'));
    await expect(page.getByTestId('record-content')).toBeAttached();
    await expect(page.getByRole('heading', { name: 'Diary' })).toBeHidden();
  });

  test('covers an open sheet and keeps the typed text', async ({ app, page }) => {
    await app.startRecord({ body: 'Half a thought' });
    await app.getButton('Close').click();
    await app.configure({ lifecycle: 'background' });
    await app.advanceClock(61_000);
    await app.configure({ lifecycle: 'active' });
    await expect(app.getButton('Discard')).toBeHidden();

    await app.configure({ authentication: 'success' });
    await page.getByRole('dialog').getByRole('button', { name: 'Unlock' }).click();
    await app.getButton('Cancel').click();
    await expect(app.getField('Body')).toHaveValue('Half a thought');
  });
});
