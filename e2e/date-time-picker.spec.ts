import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/app-test';
import { getDay, getMonthTitle } from './support/calendar';

function getOption(page: Page, name: string): Locator {
  return page.getByRole('radio', { name, exact: true });
}

async function openPicker(app: AppDriver, fontStep: 2 | 5 = 2): Promise<void> {
  await app.open({ preferences: { fontStep } });
  await app.startRecord({ type: 'Schedule' });
  await app.getButton(/^Starts/).click();
}

test('sets a day and a time to the minute', async ({ app, page }) => {
  await openPicker(app);

  await getDay(page, '25 March 2027').click();
  await page.getByRole('tab', { name: /^Time,/ }).click();
  await getOption(page, 'Hour 16').click();
  await getOption(page, 'Minute 45').click();
  await app.getButton('One minute later').click();
  await app.getButton('Done').click();

  await expect(app.getButton(/^Starts/)).toContainText('25 Mar · 16:46');
});

test('jumps to a month in another year within the same sheet', async ({ app, page }) => {
  await openPicker(app);

  await getMonthTitle(app).click();
  await app.getButton('Next year').click();
  await getOption(page, 'February 2028').click();
  await getDay(page, '29 February 2028').click();
  await app.getButton('Done').click();

  await expect(app.getButton(/^Starts/)).toContainText('29 Feb 2028');
});

test('shows the day of a shortcut after browsing to another month', async ({ app, page }) => {
  await openPicker(app);
  await app.getButton('Next month').click();

  await app.getButton('Tomorrow 9:00').click();

  await expect(getDay(page, '18 March 2027')).toBeChecked();
});

test('forgets a choice that was dismissed', async ({ app, page }) => {
  await openPicker(app);
  await getDay(page, '25 March 2027').click();

  await app.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
  await app.getButton(/^Starts/).click();

  await expect(getDay(page, '17 March 2027')).toBeChecked();
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('sets half past noon with 12 and PM', async ({ app, page }) => {
    await openPicker(app);

    await page.getByRole('tab', { name: /^Time,/ }).click();
    for (const name of ['Hour 12', 'PM', 'Minute 30']) await getOption(page, name).click();
    await app.getButton('Done').click();

    await expect(app.getButton(/^Starts/)).toContainText(/Today · 12:30\sPM/);
  });
});

test.describe('on a 320×568 screen at font step 5', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('scrolls to the shortcuts and keeps Done in view', async ({ app }) => {
    await openPicker(app, 5);

    await app.getButton('Tomorrow 9:00').click();

    await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  });
});
