import { readFile } from 'node:fs/promises';

import { SESSION_IDLE_TIMEOUT_MS } from '@/lib/pc-link/api-types';

import { expect, test } from './support/pc-editor-test';

test('counts down the attempts left after wrong PINs', async ({ pc, page }) => {
  await page.goto(pc.link.url);
  await pc.submitWrongPins(2);
  await expect(page.getByText('3 attempts left')).toBeVisible();
});

test('spends no attempt on an incomplete PIN', async ({ pc, page }) => {
  await page.goto(pc.link.url);
  await pc.submitPin('123');
  await expect(page.getByRole('alert')).toHaveText('Enter all 6 digits.');
  await expect(page.getByText('attempts left')).toBeHidden();
});

test('still shows the lockout after a reload', async ({ pc, page }) => {
  await page.goto(pc.link.url);
  await pc.submitWrongPins(5);
  pc.phone.services.clock.advance(3 * 60_000);
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/Try again in (2:00|1:\d\d)/);
  await expect(pc.getButton('Connect')).toBeDisabled();
});

test('accepts the PIN when the lockout countdown ends', async ({ pc, page }) => {
  await page.clock.install();
  await page.goto(pc.link.url);
  await pc.submitWrongPins(5);
  await expect(page.getByRole('timer')).toBeVisible();
  pc.phone.services.clock.advance(5 * 60_000);
  await page.clock.fastForward('05:00');
  await pc.submitPin();
  await expect(pc.searchField).toBeVisible();
});

test('stays signed in after a reload', async ({ pc, page }) => {
  await pc.connect([{ title: 'Garden' }]);
  await page.reload();
  await expect(pc.getCard('Garden')).toBeVisible();
});

test('signing out removes the records from the page and ends the session', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await pc.getButton('Sign out').click();
  await expect(page.getByText('You’re signed out')).toBeVisible();
  await expect(page.getByText('Garden')).toHaveCount(0);
  await expect.poll(() => pc.link.controller.getState()).toMatchObject({ browserCount: 0 });
});

test('polling and refetching do not extend the session', async ({ pc, page }) => {
  await pc.connect([{ title: 'Garden' }]);
  pc.phone.services.clock.advance(SESSION_IDLE_TIMEOUT_MS - 60_000);
  await pc.editOnPhone({ title: 'Allotment' });
  await expect(pc.getCard('Allotment')).toBeVisible();
  pc.phone.services.clock.advance(61_000);
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('user input extends the session', async ({ pc, page }) => {
  await pc.connect([{ title: 'Garden' }]);
  pc.phone.services.clock.advance(SESSION_IDLE_TIMEOUT_MS - 60_000);
  await Promise.all([page.waitForResponse('**/auth/refresh'), page.keyboard.press('j')]);
  pc.phone.services.clock.advance(61_000);
  await pc.getCard('Garden').click();
  await expect(pc.titleField).toHaveValue('Garden');
});

test('typed text survives an expired session', async ({ pc }) => {
  await pc.openRecord({ title: 'Garden' });
  await pc.bodyField.fill('Sow the beans');
  pc.phone.services.clock.advance(SESSION_IDLE_TIMEOUT_MS + 1);
  await pc.submitPin();
  await pc.save();
  expect(await pc.getStoredRecord()).toMatchObject({ body: 'Sow the beans' });
});

test('typed text survives a stopped server', async ({ pc, page }) => {
  await pc.connect();
  await pc.createRecord('Memo');
  await pc.bodyField.fill('Sow the beans');
  await pc.link.controller.stop();
  await pc.getButton('Save').click();
  await expect(page.getByText(/^Not saved\. Can’t reach your phone/)).toBeVisible();
  await pc.link.controller.start();
  await pc.submitPin();
  await pc.save();
  expect(await pc.getStoredRecord()).toMatchObject({ body: 'Sow the beans' });
});

test('offers unsaved text as a file while the server is stopped', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await pc.bodyField.fill('Sow the beans');
  await pc.link.controller.stop();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pc.getButton('Download my text').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toBe('# Garden\n\nSow the beans');
});

test('catches up after a network outage', async ({ pc, page }) => {
  await pc.connect([{ title: 'Garden' }]);
  await page.context().setOffline(true);
  await expect(page.getByText(/^Lost the connection/)).toBeVisible();
  await pc.editOnPhone({ title: 'Allotment' });
  await page.context().setOffline(false);
  await expect(pc.getCard('Allotment')).toBeVisible();
  await expect(page.getByText(/^Lost the connection/)).toBeHidden();
});

test('asks before the tab closes with unsaved text', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await pc.bodyField.pressSequentially('Sow');
  const [dialog] = await Promise.all([
    page.waitForEvent('dialog'),
    page.close({ runBeforeUnload: true }),
  ]);
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});
