import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/app-test';
import { addPhotos, createPhotoFiles } from './support/attachments';
import { openRecordDetail } from './support/record-detail';

const SCREEN_WIDTH = 390;
const CENTER = { x: 195, y: 422 };

function getPhoto(page: Page, photoNumber: number): Locator {
  return page.getByRole('img', { name: `Photo ${photoNumber} of 3` });
}

async function expectPhotoBounds(photo: Locator, x: number, width: number): Promise<void> {
  await expect
    .poll(() => photo.boundingBox())
    .toMatchObject({ x: expect.closeTo(x, 0), width: expect.closeTo(width, 0) });
}

async function dragBetween(page: Page, start: typeof CENTER, end: typeof CENTER): Promise<void> {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.mouse.up();
}

async function zoomByDoubleTap(page: Page): Promise<void> {
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectPhotoBounds(getPhoto(page, 2), -0.75 * SCREEN_WIDTH, 2.5 * SCREEN_WIDTH);
}

test.beforeEach(async ({ app, page }) => {
  await app.open();
  await app.startRecord({ title: 'Walk' });
  await addPhotos(page, await createPhotoFiles(3));
  await app.saveRecord();
  await openRecordDetail(page, 'Walk');
  await app.getButton('Photo 2 of 3').click();
  await expectPhotoBounds(getPhoto(page, 2), 0, SCREEN_WIDTH);
});

test('pages with a swipe', async ({ page }) => {
  await dragBetween(page, { x: 360, y: 400 }, { x: 30, y: 400 });
  await expectPhotoBounds(getPhoto(page, 3), 0, SCREEN_WIDTH);
  await expect(page.getByText('3 of 3')).toBeVisible();
});

test('pages with the buttons as far as the first photo', async ({ app, page }) => {
  await app.getButton('Previous photo').click();
  await expectPhotoBounds(getPhoto(page, 1), 0, SCREEN_WIDTH);
  await expect(app.getButton('Previous photo')).toBeDisabled();
});

test('zooms out again with a second double tap', async ({ page }) => {
  await zoomByDoubleTap(page);
  await page.mouse.dblclick(CENTER.x, CENTER.y);
  await expectPhotoBounds(getPhoto(page, 2), 0, SCREEN_WIDTH);
});

test('pans a zoomed photo as far as its edge instead of paging', async ({ page }) => {
  await zoomByDoubleTap(page);
  await dragBetween(page, { x: 10, y: 400 }, { x: 385, y: 400 });
  await expectPhotoBounds(getPhoto(page, 2), 0, 2.5 * SCREEN_WIDTH);
});

test('shows the next photo without the zoom', async ({ app, page }) => {
  await zoomByDoubleTap(page);
  await app.getButton('Next photo').click();
  await expectPhotoBounds(getPhoto(page, 3), 0, SCREEN_WIDTH);
});

test('zooms with a pinch', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (radius: number) =>
    [-radius, radius].map((offset, id) => ({ id, x: CENTER.x + offset, y: CENTER.y }));
  const touchPoints = getTouchPoints(30);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  for (let radius = 40; radius <= 180; radius += 10) {
    const movedPoints = getTouchPoints(radius);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: movedPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect
    .poll(async () => (await getPhoto(page, 2).boundingBox())?.width)
    .toBeGreaterThan(2 * SCREEN_WIDTH);
});

test('closes with a drag down', async ({ page }) => {
  await dragBetween(page, CENTER, { x: CENTER.x, y: 750 });
  await expect(page.getByTestId('photo-viewer')).toBeHidden();
});

test('returns to the record with the close button', async ({ app }) => {
  await app.getButton('Close photo').click();
  await expect(app.getButton('Edit')).toBeVisible();
});
