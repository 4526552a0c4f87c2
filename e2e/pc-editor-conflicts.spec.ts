import type { Route } from '@playwright/test';

import type { PcEditorDriver } from './support/pc-editor-driver';
import { expect, test } from './support/pc-editor-test';

const GARDEN = { title: 'Garden', body: 'Original' };

async function openConflictDialog(pc: PcEditorDriver): Promise<void> {
  await pc.openRecord(GARDEN);
  await pc.bodyField.fill('Typed on the PC');
  await pc.editOnPhone({ body: 'Typed on the phone' });
  await pc.getButton('Compare').click();
}

async function openOtherRecordWithUnsavedText(pc: PcEditorDriver): Promise<void> {
  await pc.connect([GARDEN, { title: 'Kitchen' }]);
  await pc.getCard('Garden').click();
  await pc.bodyField.fill('Typed on the PC');
  await pc.getCard('Kitchen').click();
}

test('an unchanged editor follows the phone’s edit', async ({ pc }) => {
  await pc.openRecord(GARDEN);
  await pc.editOnPhone({ body: 'Typed on the phone' });
  await expect(pc.bodyField).toHaveValue('Typed on the phone');
});

test('an unchanged editor reports the phone’s deletion', async ({ pc, page }) => {
  await pc.openRecord(GARDEN);
  await pc.deleteOnPhone();
  await expect(page.getByText('This record was deleted')).toBeVisible();
});

test('a stale save shows both versions', async ({ pc, page }) => {
  await pc.openRecord(GARDEN);
  await pc.bodyField.fill('Typed on the PC');
  // Without polling, the page learns of the change only from the 409.
  await page.route('**/status', (route) => route.abort());
  await expect(page.getByText(/^Lost the connection/)).toBeVisible();
  await pc.editOnPhone({ body: 'Typed on the phone' });
  await pc.getButton('Save').click();
  await expect(page.getByRole('region', { name: 'Your version' })).toContainText('on the PC');
  await expect(page.getByRole('region', { name: 'On your phone' })).toContainText('on the phone');
});

test('Keep mine stores the typed version', async ({ pc }) => {
  await openConflictDialog(pc);
  await pc.getButton('Keep mine').click();
  await expect(pc.saveStatus).toHaveText('Saved');
  expect(await pc.getStoredRecord()).toMatchObject({ body: 'Typed on the PC' });
});

test('Use the phone’s loads the stored version', async ({ pc }) => {
  await openConflictDialog(pc);
  await pc.getButton('Use the phone’s').click();
  await expect(pc.bodyField).toHaveValue('Typed on the phone');
});

test('Keep both stores the typed version as a second record', async ({ pc }) => {
  await openConflictDialog(pc);
  await pc.getButton('Keep both').click();
  await expect(pc.getCard('Typed on the PC')).toBeVisible();
  await expect(pc.getCard('Typed on the phone')).toBeVisible();
});

test('typed text survives a deletion on the phone', async ({ pc }) => {
  await pc.openRecord(GARDEN);
  await pc.bodyField.fill('Typed on the PC');
  await pc.deleteOnPhone();
  await pc.getButton('Save').click();
  await pc.getButton('Save as new').click();
  await expect(pc.saveStatus).toHaveText('Saved');
  expect(await pc.getStoredRecord()).toMatchObject({ title: 'Garden', body: 'Typed on the PC' });
});

test('typed text survives when the phone seals the capsule again', async ({ pc, page }) => {
  await pc.openRecord({ ...GARDEN, type: 'capsule', releaseAt: '2027-01-01T00:00:00.000Z' });
  await pc.bodyField.fill('Typed on the PC');
  await pc.editOnPhone({ releaseAt: '2030-01-01T00:00:00.000Z' });
  await expect(page.getByText(/^This capsule was sealed on your phone/)).toBeVisible();
  await expect(pc.bodyField).toHaveValue('Typed on the PC');
});

test('text typed during a save stays an unsaved change', async ({ pc, page }) => {
  await pc.connect();
  await pc.createRecord('Memo');
  await pc.bodyField.fill('First');
  const saveRoute = new Promise<Route>(
    (resolve) =>
      void page.route('**/records', (route) =>
        route.request().method() === 'POST' ? resolve(route) : route.fallback(),
      ),
  );
  await pc.getButton('Save').click();
  await pc.bodyField.fill('First and second');
  await (await saveRoute).fallback();
  await expect(pc.getCard('First')).toBeVisible();
  await expect(pc.bodyField).toHaveValue('First and second');
  await expect(pc.saveStatus).toHaveText('Unsaved changes');
});

test('repeating a save whose response was lost stores one record', async ({ pc, page }) => {
  await pc.connect();
  await pc.createRecord('Memo');
  await pc.titleField.fill('Garden');
  await page.route('**/records', async (route) => {
    const isSave = route.request().method() === 'POST';
    const response = await route.fetch();
    await (isSave && response.ok() ? route.abort() : route.fulfill({ response }));
  });
  await pc.getButton('Save').click();
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await pc.save();
  await page.unrouteAll({ behavior: 'wait' });
  expect(await pc.listStoredTitles()).toEqual(['Garden']);
});

test('Keep editing stays on the record with unsaved text', async ({ pc }) => {
  await openOtherRecordWithUnsavedText(pc);
  await pc.getButton('Keep editing').click();
  await expect(pc.bodyField).toHaveValue('Typed on the PC');
});

test('Discard opens the other record and stores nothing', async ({ pc }) => {
  await openOtherRecordWithUnsavedText(pc);
  await pc.getButton('Discard').click();
  await expect(pc.titleField).toHaveValue('Kitchen');
  expect(await pc.getStoredRecord('Garden')).toMatchObject({ body: 'Original' });
});

test('Save first stores the text and opens the other record', async ({ pc }) => {
  await openOtherRecordWithUnsavedText(pc);
  await pc.getButton('Save first').click();
  await expect(pc.titleField).toHaveValue('Kitchen');
  expect(await pc.getStoredRecord('Garden')).toMatchObject({ body: 'Typed on the PC' });
});
