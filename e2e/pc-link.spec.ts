// The server runs in the preview's tab, and the PC's tab reaches it through the relay.
import { getWrongPin } from '../dev/pc-link/create-test-pc-link';
import { expect, test } from './support/app-test';
import { getPcLinkSwitch, openPcTab, submitPin, turnOnPcLink } from './support/pc-link';

const MINUTE_MS = 60_000;

test('Acceptance check 9: a title edited on the PC shows in the phone’s Timeline', async ({
  app,
  page,
}) => {
  await app.open({ records: [{ title: 'Groceries' }] });
  await app.openFromSettings('PC Link');
  const { url, pin } = await turnOnPcLink(page);
  const pcPage = await openPcTab(page, url);
  await submitPin(pcPage, pin);
  await expect(page.getByText('1 browser connected')).toBeVisible();
  await app.getButton('Back').click();
  await app.openTab('Timeline');
  await expect(page.getByText('Groceries')).toBeVisible();

  await pcPage.getByRole('button', { name: 'Groceries' }).click();
  await pcPage.getByRole('textbox', { name: 'Title' }).fill('Café list 北京');
  await pcPage.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Café list 北京')).toBeVisible();
  await expect(page.getByText('Groceries')).toBeHidden();
});

test('Acceptance check 10: five wrong PINs block the sixth attempt for five minutes', async ({
  app,
  page,
  request,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 401/);
  await app.open();
  await app.openFromSettings('PC Link');
  const { url, pin } = await turnOnPcLink(page);
  const pcPage = await openPcTab(page, url);

  for (let count = 0; count < 5; count += 1) {
    await submitPin(pcPage, getWrongPin(pin));
    await expect(pcPage.getByRole('textbox', { name: 'PIN' })).toBeEmpty();
  }

  await expect(pcPage.getByText('Too many wrong PINs')).toBeVisible();
  await expect(pcPage.getByRole('button', { name: 'Connect', exact: true })).toBeDisabled();
  await app.advanceClock(4 * MINUTE_MS);
  expect((await request.post(`${url}/auth`, { data: { pin } })).status()).toBe(429);

  await app.advanceClock(MINUTE_MS);
  await pcPage.reload();
  await submitPin(pcPage, pin);
  await expect(page.getByText('1 browser connected')).toBeVisible();
});

test('asks for Wi-Fi until there is a local network', async ({ app, page }) => {
  const notice = page.getByText('Connect to Wi-Fi or turn on tethering');
  await app.open({ network: { interfaces: [] } });
  await app.openFromSettings('PC Link');

  await getPcLinkSwitch(page).click();
  await expect(notice).toBeVisible();
  await expect(getPcLinkSwitch(page)).not.toBeChecked();

  await app.configure({ network: { interfaces: [{ name: 'ap0', address: '127.0.0.1' }] } });
  await expect(notice).toBeHidden();
});

test('leads back from the header indicator, which ends with the server', async ({ app, page }) => {
  await app.open();
  await app.openFromSettings('PC Link');
  await turnOnPcLink(page);
  await app.getButton('Back').click();
  await expect(app.getRow('PC Link')).toContainText('On');

  await app.getButton('PC Link is on').click();
  await getPcLinkSwitch(page).click();
  await app.getButton('Back').click();

  await expect(app.getRow('PC Link')).toContainText('Off');
  await expect(app.getButton('PC Link is on')).toBeHidden();
});

test('keeps its address and sessions over a short time in the background', async ({
  app,
  page,
  request,
}) => {
  await app.open();
  await app.openFromSettings('PC Link');
  const { url, pin } = await turnOnPcLink(page);
  const { token } = await (await request.post(`${url}/auth`, { data: { pin } })).json();

  await app.configure({ lifecycle: 'background' });
  await app.advanceClock(4 * MINUTE_MS);
  await app.configure({ lifecycle: 'active' });

  const headers = { Authorization: `Bearer ${token}` };
  await expect(async () => {
    await expect(await request.get(`${url}/records`, { headers })).toBeOK();
  }).toPass({ timeout: 15_000 });
});

test('schedules a reminder that was set on the PC', async ({ app, page, request }) => {
  await app.open({ notifications: 'granted' });
  await app.openFromSettings('PC Link');
  const { url, pin } = await turnOnPcLink(page);
  const { token } = await (await request.post(`${url}/auth`, { data: { pin } })).json();

  await request.post(`${url}/records`, {
    headers: { Authorization: `Bearer ${token}` },
    data: {
      type: 'schedule',
      title: 'Dentist',
      eventAt: '2027-03-18T09:00:00Z',
      reminderOffsetMin: 10,
    },
  });

  await expect.poll(() => app.listPendingNotifications()).toHaveLength(1);
});
