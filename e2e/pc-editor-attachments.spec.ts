import type { JSHandle, Page, Route } from '@playwright/test';

import { createPhotoBytes, storePhoto, storeVoiceMemo } from './support/pc-editor-samples';
import { expect, test } from './support/pc-editor-test';

async function createPhotoTransfer(page: Page): Promise<JSHandle<DataTransfer>> {
  return page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'hills.jpg', { type: 'image/jpeg' }));
      return transfer;
    },
    [...(await createPhotoBytes())],
  );
}

function chooseFiles(page: Page, contents: Buffer[], mimeType = 'image/jpeg'): Promise<void> {
  const files = contents.map((buffer, index) => ({ name: `file-${index + 1}`, mimeType, buffer }));
  return page.getByLabel('Drop, paste or choose photos').setInputFiles(files);
}

test('stores a chosen photo', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await chooseFiles(page, [await createPhotoBytes()]);
  await expect(pc.getButton('View photo 1').locator('img')).toBeVisible();
  await pc.save();
  expect(await pc.getStoredRecord()).toMatchObject({
    attachments: [{ kind: 'photo', width: 1200 }],
  });
});

test('adds a dropped photo', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await pc.bodyField.dispatchEvent('drop', { dataTransfer: await createPhotoTransfer(page) });
  await expect(pc.getButton('View photo 1')).toBeVisible();
});

test('adds a pasted photo', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await pc.bodyField.evaluate(
    (field, clipboardData) =>
      field.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true })),
    await createPhotoTransfer(page),
  );
  await expect(pc.getButton('View photo 1')).toBeVisible();
});

test('adds ten photos of eleven and names the limit', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await chooseFiles(page, Array<Buffer>(11).fill(await createPhotoBytes()));
  await expect(pc.saveStatus).toHaveText('Unsaved changes');
  await expect(page.getByRole('button', { name: /^View photo/ })).toHaveCount(10);
  await expect(page.getByRole('alert')).toHaveText('A record can have up to 10 photos.');
});

test('refuses a file of another type', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await chooseFiles(page, [Buffer.from('text')], 'text/plain');
  await expect(page.getByRole('alert')).toHaveText('“file-1” isn’t a photo.');
});

test('reports a damaged photo and adds the next one', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await chooseFiles(page, [Buffer.from('damaged'), await createPhotoBytes()]);
  await expect(pc.getButton('View photo 1')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('“file-1” wasn’t added.');
});

test('says that an unsaved photo is gone after the server restarted', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await chooseFiles(page, [await createPhotoBytes()]);
  await expect(pc.getButton('View photo 1')).toBeVisible();
  await pc.link.controller.stop();
  await pc.link.controller.start();
  await pc.submitPin();
  await pc.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('no longer has 1 attachment');
});

test('removes a stored photo on saving', async ({ pc }) => {
  await pc.openRecord({ title: 'Hills', attachments: [await storePhoto(pc.phone)] });
  await pc.getButton('Remove photo 1').click();
  await pc.save();
  expect(await pc.getStoredRecord()).toMatchObject({ attachments: [] });
});

test('the arrow keys page through full-size photos', async ({ pc, page }) => {
  await pc.openRecord({ attachments: [await storePhoto(pc.phone), await storePhoto(pc.phone, 1)] });
  await pc.getButton('View photo 1').click();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
});

test('shows a placeholder for a missing photo file', async ({ pc }) => {
  const photo = {
    ...(await storePhoto(pc.phone)),
    filePath: 'attachments/missing.jpg',
    thumbnailPath: null,
  };
  await pc.openRecord({ attachments: [photo] });
  await expect(pc.getButton('View photo 1').getByTitle('Photo unavailable')).toBeVisible();
});

test('plays a voice memo from the chosen position', async ({ pc, page }) => {
  await pc.openRecord({ attachments: [await storeVoiceMemo(pc.phone, 90)] });
  await page.getByRole('slider', { name: 'Position' }).fill('60');
  await pc.getButton('Play').click();
  await expect(pc.getButton('Pause')).toBeVisible();
  await expect(page.getByText(/^1:(?!00)\d\d \/ 1:30$/)).toBeVisible();
});

test('says when a voice memo cannot be played', async ({ pc, page }) => {
  const voiceMemo = await storeVoiceMemo(pc.phone, 5);
  await pc.phone.services.files.remove(voiceMemo.filePath);
  await pc.phone.services.files.writeBytes(voiceMemo.filePath, Uint8Array.of(1, 2, 3));
  await pc.openRecord({ attachments: [voiceMemo] });
  await pc.getButton('Play').click();
  await expect(page.getByRole('alert')).toHaveText('This voice memo can’t be played here.');
});

test('a conflict says that Keep mine erases what the phone attached', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  await pc.bodyField.fill('Typed on the PC');
  await pc.editOnPhone({ attachments: [await storeVoiceMemo(pc.phone, 5)] });
  await pc.getButton('Compare').click();
  await expect(page.getByRole('region', { name: 'Your version' })).toContainText(
    'erases 1 voice memo',
  );
});

test('Keep both waits for a photo that is on its way', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Hills' });
  const uploadRoute = new Promise<Route>((resolve) => void page.route('**/attachments', resolve));
  await pc.bodyField.fill('Typed on the PC');
  await pc.editOnPhone({ body: 'Typed on the phone' });
  await pc.getButton('Compare').waitFor();
  await chooseFiles(page, [await createPhotoBytes()]);
  await pc.getButton('Compare').click();
  await pc.getButton('Keep both').click();
  await (await uploadRoute).continue();
  await expect(pc.getButton('View photo 1')).toBeVisible();
});
