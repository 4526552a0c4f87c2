import { expect, test } from './support/app-test';
import { getRecordContent, openRecordDetail } from './support/record-detail';

const RELEASE_AT = '2027-03-18T10:00:00.000Z';
const CAPSULE = {
  type: 'capsule' as const,
  title: 'For tomorrow',
  body: 'The key is under the pot',
  releaseAt: RELEASE_AT,
};

test.beforeEach(async ({ app, page }) => {
  await app.open({ records: [CAPSULE] });
  await openRecordDetail(page, 'For tomorrow');
});

test('Acceptance check 5: a sealed capsule shows only its title and countdown, and has no Edit', async ({
  app,
  page,
}) => {
  await expect(page.getByRole('heading', { name: 'For tomorrow' })).toBeVisible();
  await expect(page.getByText('Opens 18 March 2027 at 10:00')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveAccessibleName(/^Opens in 0 days, 23 hours/);
  await expect(page.locator('body')).not.toContainText(CAPSULE.body);
  await expect(app.getButton('Edit')).toHaveCount(0);
  await expect(app.getButton('Duplicate')).toHaveCount(0);
});

test('counts down without any action', async ({ page }) => {
  const firstText = (await page.getByRole('timer').textContent()) ?? '';
  await expect(page.getByRole('timer')).not.toHaveText(firstText);
});

test('opens on screen when the countdown ends', async ({ app, page }) => {
  await expect(page.getByRole('timer')).toBeVisible();
  await app.configure({ now: Date.parse(RELEASE_AT) - 1000 });
  await expect(getRecordContent(page).getByText(CAPSULE.body)).toBeVisible();
  await expect(app.getButton('Edit')).toBeVisible();
});

test('can be deleted while sealed', async ({ app, page }) => {
  await app.getButton('Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No records yet')).toBeVisible();
});
