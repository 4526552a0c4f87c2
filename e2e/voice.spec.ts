import { expect, test } from './support/app-test';
import {
  getVoicePlayers,
  listStoredFiles,
  recordVoice,
  startRecording,
  waitForRecordedSeconds,
} from './support/attachments';
import { openRecordDetail } from './support/record-detail';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.startRecord();
});

test('records while the button is held, wherever the finger drifts', async ({ app, page }) => {
  await app.getButton('Record voice').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toBeVisible();
  await page.mouse.move(200, 500, { steps: 5 });
  await waitForRecordedSeconds(page, 2);
  await page.mouse.up();
  await expect(getVoicePlayers(page)).toHaveCount(1);
  await expect(page.getByRole('timer')).toBeHidden();
});

test('plays a saved recording after a restart', async ({ app, page }) => {
  await app.getField('Title').fill('Birdsong');
  await recordVoice(page, 3);
  await app.saveRecord();
  await app.restart();
  await openRecordDetail(page, 'Birdsong');
  await app.getButton('Play recording').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('seeks with a tap', async ({ page }) => {
  await recordVoice(page, 2);
  await page.getByRole('slider').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
});

test('seeks with a drag, as far as the end', async ({ page }) => {
  await recordVoice(page, 2);
  const slider = page.getByRole('slider');
  await slider.hover({ position: { x: 4, y: 22 } });
  await page.mouse.down();
  await page.mouse.move(380, (await slider.boundingBox())!.y, { steps: 10 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', /^(0:\d\d) of \1$/);
});

test('leaves no file of a cancelled recording', async ({ app, page }) => {
  await startRecording(page);
  await app.getButton('Cancel recording').click();
  await expect(page.getByRole('timer')).toBeHidden();
  expect(await listStoredFiles(page)).toEqual([]);
});

test('saves the recording that is still running', async ({ app, page }) => {
  await app.getField('Title').fill('Birdsong');
  await startRecording(page);
  await app.saveRecord();
  await openRecordDetail(page, 'Birdsong');
  await expect(getVoicePlayers(page)).toHaveCount(1);
});

test('asks before closing an otherwise empty record during a recording', async ({ app, page }) => {
  await startRecording(page);
  await app.getButton('Close').click();
  await expect(app.getButton('Discard')).toBeVisible();
});

test('stops at 10 minutes and keeps the recording', async ({ app, page }) => {
  await startRecording(page);
  await app.advanceClock(600_000);
  await expect(getVoicePlayers(page)).toContainText('0:00 / 10:00');
  await expect(page.getByText('The recording reached 10 minutes')).toBeVisible();
});

test('links to the settings when the microphone is denied', async ({ app, page }) => {
  await app.configure({ isMicrophoneAllowed: false });
  await app.getButton('Record voice').click();
  await app.getButton('Open settings').click();
  expect(await page.evaluate(() => window.preview.services.system.appSettingsOpenCount)).toBe(1);
});
