import { createCipheriv, pbkdf2Sync } from 'node:crypto';

import { expect, test } from './support/app-test';

test('keeps records across a reload', async ({ app, page }) => {
  await app.open();
  await app.createRecord({ body: 'Still here' });

  await page.reload();

  await expect(page.getByText('Still here')).toBeVisible();
});

test('keeps the sample records out of the default database', async ({ app, page }) => {
  await app.open({ sample: 'demo' });
  await expect(page.getByText('Pack for Lisbon')).toBeVisible();

  await app.open();

  await expect(page.getByText('No records yet')).toBeVisible();
});

test('keeps files across a restart', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => window.preview.services.files.writeBlob('a/b', new Blob(['text'])));

  await app.restart();

  expect(await page.evaluate(() => window.preview.services.files.getBlob('a/b').text())).toBe(
    'text',
  );
});

test('hands the default database to the newest tab', async ({ app, page, context }) => {
  await app.open();

  await (await context.newPage()).goto('/');

  await expect(page.getByText('The preview is open in another tab.')).toBeVisible();
});

test('is phone-sized in a wide window', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 1000 });

  await page.goto('/');

  const app = page.frameLocator('iframe');
  await expect(app.getByText('No records yet')).toBeVisible();
  expect(await app.locator('body').boundingBox()).toMatchObject({ width: 390, height: 844 });
});

test('encrypts to the same bytes as Node', async ({ app, page }) => {
  const key = pbkdf2Sync(Uint8Array.of(1), Uint8Array.of(2), 10, 32, 'sha256');
  const cipher = createCipheriv('aes-256-gcm', key, new Uint8Array(12));
  const expected = [...cipher.update(Uint8Array.of(3)), ...cipher.final(), ...cipher.getAuthTag()];
  await app.open();

  const ciphertext = await page.evaluate(async () => {
    const { crypto } = window.preview.services;
    const key = await crypto.deriveKey(Uint8Array.of(1), Uint8Array.of(2), 10);
    const encryptor = crypto.createEncryptor(key, new Uint8Array(12));
    return [...encryptor.update(Uint8Array.of(3)), ...(await encryptor.finish())];
  });

  expect(ciphertext).toEqual(expected);
});
