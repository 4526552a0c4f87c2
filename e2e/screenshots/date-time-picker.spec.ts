import { getMonthTitle } from '../support/calendar';
import { expect, test } from '../support/scene-test';

test('Date-time picker', async ({ app, page, captureScene }) => {
  await app.open();
  await app.startRecord({ type: 'Schedule', title: 'Dentist' });
  await app.getButton(/^Starts/).click();
  await expect(app.getButton('Done')).toBeVisible();
  await captureScene('picker-date');

  await getMonthTitle(app).click();
  await captureScene('picker-months');

  await page.getByRole('tab', { name: /^Time,/ }).click();
  await captureScene('picker-time');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('Date-time picker for an optional time', async ({ app, page, captureScene }) => {
    await app.open();
    await app.startRecord({ type: 'Schedule', title: 'Dentist' });
    await app.getButton(/^Ends/).click();
    await page.getByRole('tab', { name: /^Time,/ }).click();
    await captureScene('picker-time-12-hour');
  });
});
