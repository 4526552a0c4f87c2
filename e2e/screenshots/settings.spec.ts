import { expect, test } from '../support/scene-test';

test('Settings', async ({ app, page, captureScene }) => {
  await app.open({ notifications: 'granted', preferences: { lastTab: 'Settings' } });
  await expect(page.getByText('Allowed')).toBeVisible();
  await captureScene('settings');

  await app.configure({ notifications: 'denied', exactAlarms: 'denied', lifecycle: 'background' });
  await app.configure({ lifecycle: 'active' });
  await expect(app.getRow('Exact alarms')).toBeVisible();
  await captureScene('settings-permissions-off');
});

test('App lock', async ({ app, page, captureScene }) => {
  await app.open({ authentication: 'unavailable', preferences: { lastTab: 'Settings' } });
  const lockSwitch = page.getByRole('switch', { name: 'App lock' });
  await lockSwitch.click();
  await expect(page.getByText('Set a passcode first')).toBeVisible();
  await captureScene('app-lock-no-passcode');

  await app.getButton('OK').click();
  await app.configure({ authentication: 'success' });
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await app.configure({ authentication: 'cancelled' });
  await app.restart();
  await expect(app.getButton('Unlock')).toBeVisible();
  await captureScene('app-lock-locked');
});

test('Startup failure', async ({ app, page, captureScene, allowConsoleError }) => {
  allowConsoleError(/startup step failed/);
  await app.open({ sqlFault: { mode: 'fail', pattern: 'FROM settings' } });
  await expect(page.getByText('Couldn’t open your records')).toBeVisible();
  await captureScene('startup-failure');
});
