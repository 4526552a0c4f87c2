import { getPcLinkSwitch, turnOnPcLink } from '../support/pc-link';
import { expect, test } from '../support/scene-test';

test('PC Link while serving', async ({ app, page, request, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.openFromSettings('PC Link');
  await expect(page.getByText('Write with a real keyboard')).toBeVisible();
  await captureScene('pc-link-off');

  const { url, pin } = await turnOnPcLink(page);
  await captureScene('pc-link-waiting');

  await request.post(`${url}/auth`, { data: { pin } });
  await expect(page.getByText('1 browser connected')).toBeVisible();
  await captureScene('pc-link-connected');

  await app.getButton('Back').click();
  await app.openTab('Timeline');
  await expect(app.getButton('PC Link is on')).toBeVisible();
  await captureScene('pc-link-indicator');
});

test('PC Link after the PIN was replaced', async ({ app, page, request, captureScene }) => {
  await app.open();
  await app.openFromSettings('PC Link');
  const { url } = await turnOnPcLink(page);
  for (let count = 1; count <= 20; count += 1) {
    await request.post(`${url}/auth`, { data: { pin: 'wrong' } });
    if (count % 5 === 0) await app.advanceClock(5 * 60_000);
  }
  await expect(page.getByText('The PIN changed')).toBeVisible();
  await captureScene('pc-link-pin-replaced');
});

test('PC Link after it stopped', async ({ app, page, captureScene }) => {
  await app.open();
  await app.openFromSettings('PC Link');
  await turnOnPcLink(page);
  await app.configure({ lifecycle: 'background' });
  await app.advanceClock(6 * 60_000);
  await app.configure({ lifecycle: 'active' });
  await expect(page.getByText('was in the background')).toBeVisible();
  await captureScene('pc-link-stopped');

  await turnOnPcLink(page);
  await app.configure({ network: { interfaces: [] } });
  await expect(getPcLinkSwitch(page)).not.toBeChecked();
  await expect(page.getByText('Connect to Wi-Fi or turn on tethering')).toBeVisible();
  await captureScene('pc-link-no-network');
});
