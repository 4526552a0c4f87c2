import { expect, test } from './support/app-test';
import { pickReminder, pickTime } from './support/editor';
import { getRecordContent, openRecordDetail } from './support/record-detail';

const MINUTE_MS = 60_000;
const DENTIST = {
  id: 'dentist',
  title: 'Dentist',
  eventAt: '2027-03-17T10:15:00.000Z',
  reminderOffsetMin: 10,
} as const;

test('Acceptance check 3: a reminder arrives while the app is closed', async ({ app, page }) => {
  await app.open({ notifications: 'undetermined' });
  await app.startRecord({ type: 'Schedule', title: 'Dentist' });
  await pickTime(page, 'Starts', '10', '15');
  await pickReminder(page, '10 min before');
  await app.saveRecord();
  await expect.poll(() => app.listPendingNotifications()).toHaveLength(1);

  await app.close();
  await app.configure({ now: '2027-03-17T10:04:00.000Z' });
  await expect(app.getNotification('Dentist')).toBeHidden();
  await app.advanceClock(MINUTE_MS);
  await app.getNotification('Dentist').click();
  await expect(getRecordContent(page)).toContainText('Dentist');
});

test('Acceptance check 4: a reminder in the past is rejected', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ type: 'Schedule', title: 'Dentist' });
  await pickTime(page, 'Starts', '10', '05');
  await pickReminder(page, '1 h before');
  await app.getButton('Save').click();
  await expect(page.getByText('Reminder time has passed')).toBeVisible();

  await app.getButton('Close').click();
  await app.getButton('Discard').click();
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('shows the fire time of each reminder choice', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ type: 'Schedule' });
  await pickTime(page, 'Starts', '14', '30');
  await app.getRow('Reminder').click();
  await expect(page.getByRole('radio', { name: '1 h before' })).toContainText('Today · 13:30');
});

test('saves without permission and links to the system settings', async ({ app, page }) => {
  await app.open({ notifications: 'undetermined', promptResponse: 'denied' });
  await app.startRecord({ type: 'Schedule', title: 'Dentist' });
  await pickTime(page, 'Starts', '14', '30');
  await pickReminder(page, 'At time');
  await app.saveRecord();
  await expect(page.getByTestId('record-card')).toContainText('Dentist');
  await expect(app.getButton('Open settings')).toBeVisible();
});

test('asks for exact alarms from a banner', async ({ app }) => {
  await app.open({ records: [DENTIST], notifications: 'granted', exactAlarms: 'denied' });
  await app.getButton('Allow exact alarms').click();
  await expect(app.getButton('Allow exact alarms')).toBeHidden();
});

test('refreshes the permission in Settings on resume', async ({ app }) => {
  await app.open({ notifications: 'denied', preferences: { lastTab: 'Settings' } });
  await expect(app.getRow('Notifications')).toContainText('Off');
  await app.configure({ lifecycle: 'background' });
  await app.configure({ notifications: 'granted', lifecycle: 'active' });
  await expect(app.getRow('Notifications')).toContainText('Allowed');
});

test('says so when the record of a tapped notification was deleted', async ({ app, page }) => {
  await app.open({ records: [DENTIST], notifications: 'granted' });
  await openRecordDetail(page, 'Dentist');
  await app.getButton('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No records yet')).toBeVisible();
  await page.evaluate(() => window.preview.services.notifier.tap('dentist'));
  await expect(page.getByText('This record was deleted')).toBeVisible();
});
