import { expect, test } from './support/app-test';
import { getRecordContent, openRecordDetail } from './support/record-detail';

test('closes an unchanged record without asking', async ({ app, page }) => {
  await app.open();
  await app.startRecord();
  await app.getButton('Close').click();
  await expect(page.getByText('No records yet')).toBeVisible();
});

test('keeps the text when "Discard changes?" is cancelled', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ body: 'Half a thought' });
  await app.getButton('Close').click();
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await app.getButton('Cancel').click();
  await expect(app.getField('Body')).toHaveValue('Half a thought');
});

test.describe('after a crash', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ preferences: { lastTab: 'Calendar' } });
    await app.startRecord({ body: 'Half a thought' });
    await app.configure({ lifecycle: 'background' });
    await app.restart();
    await app.getButton('Continue writing').click();
  });

  test('offers the draft back', async ({ app }) => {
    await expect(app.getField('Body')).toHaveValue('Half a thought');
  });

  test('removes the draft on Save', async ({ app, page }) => {
    await app.saveRecord();
    await expect(page.getByTestId('record-card')).toHaveCount(1);
    await expect(app.getButton('Continue writing')).toBeHidden();
  });

  test('removes the draft on Discard', async ({ app, page }) => {
    await app.getButton('Close').click();
    await app.getButton('Discard').click();
    await expect(page.getByText('No records yet')).toBeVisible();
    await expect(app.getButton('Continue writing')).toBeHidden();
  });
});

test.describe('when the record changed during the edit', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open({ records: [{ id: 'trip', title: 'Trip', body: 'Original' }] });
    await openRecordDetail(page, 'Trip');
    await app.getButton('Edit').click();
    await app.getField('Body').fill('Mine');
    await app.addRecords([{ id: 'trip', title: 'Trip', body: 'Theirs' }]);
    await app.configure({ lifecycle: 'background' });
    await app.configure({ lifecycle: 'active' });
    await app.getButton('Save').click();
  });

  test('shows both versions', async ({ page }) => {
    await expect(page.getByText('Mine', { exact: true })).toBeVisible();
    await expect(page.getByText('Theirs', { exact: true })).toBeVisible();
  });

  test('saves over it with "Keep my version"', async ({ app, page }) => {
    await app.getButton('Keep my version').click();
    await expect(getRecordContent(page)).toContainText('Mine');
  });

  test('leaves it with "Keep the saved version"', async ({ app, page }) => {
    await app.getButton('Keep the saved version').click();
    await expect(getRecordContent(page)).toContainText('Theirs');
  });

  test('makes a second record with "Keep both"', async ({ app, page }) => {
    await app.getButton('Keep both').click();
    await app.getButton('Back').click();
    await expect(page.getByTestId('record-card').filter({ hasText: /Mine|Theirs/ })).toHaveCount(2);
  });
});
