import { expect, test } from './support/app-test';
import { getRecordContent, IMAGE_URL, openRecordDetail, serveImage } from './support/record-detail';

const SENTENCES = Array.from(
  { length: 30 },
  (_, index) => `On walk ${index + 1} we followed the river to the bridge.`,
);
const LONG_BODY = `${SENTENCES.join(' ').slice(0, 999)}.`;

test('Acceptance check 6: a 1,000-character memo has a summary of at most 3 sentences, offline', async ({
  app,
  page,
}) => {
  await app.open({ network: { isOnline: false, interfaces: [] } });
  await app.createRecord({ title: 'Walks', body: LONG_BODY });
  await openRecordDetail(page, 'Walks');
  await expect(page.getByTestId('summary-text')).toHaveText(/^(On walk \d+ [a-z ]+\. ?){1,3}$/);
});

test('collapses the summary', async ({ app, page }) => {
  await app.open({ records: [{ title: 'Walks', body: LONG_BODY }] });
  await openRecordDetail(page, 'Walks');
  await app.getButton('Summary').click();
  await expect(app.getButton('Summary')).toHaveAttribute('aria-expanded', 'false');
  await expect(page.getByTestId('summary-text')).toBeHidden();
});

test('shows bold and italic in their own font families', async ({ app, page }) => {
  await app.open({ records: [{ title: 'Styles', body: '**one** *two* ***three***' }] });
  await openRecordDetail(page, 'Styles');
  const content = getRecordContent(page);
  await expect(content.getByText('one')).toHaveCSS('font-family', /700Bold"?$/);
  await expect(content.getByText('two')).toHaveCSS('font-family', /400Regular_Italic/);
  await expect(content.getByText('three')).toHaveCSS('font-family', /700Bold_Italic/);
});

for (const label of ['#Milk', '@Sam']) {
  test(`filters the Timeline by a tap on ${label}`, async ({ app, page }) => {
    await app.open({
      records: [{ title: 'Shop', body: 'Buy #Milk for @Sam' }, { title: 'Other' }],
    });
    await openRecordDetail(page, 'Shop');
    await page.getByRole('link', { name: label }).click();
    await expect(getRecordContent(page)).toBeHidden();
    await expect(page.getByTestId('record-card').filter({ visible: true })).toHaveText([/Shop/]);
  });
}

test('opens a link from its card', async ({ app, page }) => {
  await app.open({ records: [{ title: 'Route', body: 'See https://example.org/loop.' }] });
  await openRecordDetail(page, 'Route');
  await page.getByRole('link', { name: 'example.org /loop', exact: true }).click();
  await expect
    .poll(() => page.evaluate(() => window.preview.services.system.openedUrls))
    .toEqual(['https://example.org/loop']);
});

test.describe('an image address', () => {
  const records = [{ title: 'Hills', body: IMAGE_URL }];
  const loadedImage = { name: 'Image: images.example.org' };

  test('shows a placeholder and requests nothing while offline', async ({ app, page }) => {
    await app.open({ records, network: { isOnline: false } });
    await openRecordDetail(page, 'Hills');
    await expect(page.getByText('Image not available offline')).toBeVisible();
  });

  test('loads when the phone comes online', async ({ app, page }) => {
    await serveImage(page);
    await app.open({ records, network: { isOnline: false } });
    await openRecordDetail(page, 'Hills');
    await app.configure({ network: { isOnline: true } });
    await expect(page.getByRole('link', loadedImage)).toHaveAttribute('aria-busy', 'false');
  });

  test('can be retried after a failed load', async ({ app, page, allowConsoleError }) => {
    allowConsoleError(/404/);
    await serveImage(page, 404);
    await app.open({ records });
    await openRecordDetail(page, 'Hills');
    const placeholder = app.getButton(/Couldn’t load image/);
    await expect(placeholder).toBeVisible();
    await serveImage(page);
    await placeholder.click();
    await expect(page.getByRole('link', loadedImage)).toHaveAttribute('aria-busy', 'false');
  });
});

test.describe('Delete', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ records: [{ title: 'Old note' }, { title: 'Other' }] });
    await openRecordDetail(page, 'Old note');
    await app.getButton('Delete').click();
  });

  test('removes the record and returns to the Timeline', async ({ page }) => {
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByTestId('record-card').filter({ visible: true })).toHaveText([/Other/]);
  });

  test('keeps the record after Cancel', async ({ app, page }) => {
    await app.getButton('Cancel').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.getButton('Back').click();
    await expect(page.getByTestId('record-card')).toHaveCount(2);
  });

  test('reports a failure and stays on the record', async ({ app, page, allowConsoleError }) => {
    allowConsoleError(/delete the record/);
    await app.configure({ sqlFault: { mode: 'fail', pattern: 'DELETE' } });
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(page.getByText('Couldn’t delete the record')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Old note' })).toBeVisible();
  });
});

test('loads the record on a retry after an error', async ({ app, page, allowConsoleError }) => {
  allowConsoleError(/query getRecord failed/);
  await app.open({ records: [{ title: 'Note' }] });
  await expect(page.getByTestId('record-card')).toBeVisible();
  await app.configure({ sqlFault: { mode: 'fail', pattern: 'body' } });
  await openRecordDetail(page, 'Note');
  await expect(page.getByText('Couldn’t load this record')).toBeVisible();
  await app.configure({ sqlFault: null });
  await app.getButton('Try again').click();
  await expect(page.getByRole('heading', { name: 'Note' })).toBeVisible();
});

test('shows the change after Edit', async ({ app, page }) => {
  await app.open({ records: [{ title: 'Note', body: 'Before' }] });
  await openRecordDetail(page, 'Note');
  await app.getButton('Edit').click();
  await app.getField('Body').fill('After');
  await app.saveRecord();
  await expect(getRecordContent(page).getByText('After')).toBeVisible();
});

test('opens a copy in the Editor on Duplicate', async ({ app, page }) => {
  await app.open({ records: [{ title: 'Note', body: 'Text' }] });
  await openRecordDetail(page, 'Note');
  await app.getButton('Duplicate').click();
  await expect(app.getField('Body')).toHaveValue('Text');
});
