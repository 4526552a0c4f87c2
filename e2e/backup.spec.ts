import { expect, test } from './support/app-test';
import { createBackupFile, SNAPSHOT_PAGE_SQL, submitBackupForm } from './support/backup';

const DAY_MS = 24 * 60 * 60_000;

test.describe('with a record', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ records: [{ title: 'Harbour walk' }] });
    await app.openFromSettings('Backup');
  });

  test('asks for at least 6 characters', async ({ app, page }) => {
    await submitBackupForm(app, 'short');

    await expect(page.getByRole('alert')).toContainText('Use at least 6 characters');
  });

  test('asks for the same password twice', async ({ app, page }) => {
    await submitBackupForm(app, 'first password', 'second password');

    await expect(page.getByRole('alert')).toContainText('The passwords don’t match');
  });

  test('shows both passwords on request', async ({ app }) => {
    await expect(app.getField('Password')).toHaveAttribute('type', 'password');

    await app.getButton('Show password').click();

    await expect(app.getField('Password')).not.toHaveAttribute('type', 'password');
    await expect(app.getField('Confirm password')).not.toHaveAttribute('type', 'password');
  });

  for (const [answer, age] of [
    ['Yes, it’s saved', 'Today'],
    ['Leave without a backup', 'Never'],
  ] as const) {
    test(`shows "${age}" in Settings after Back and "${answer}"`, async ({ app, page }) => {
      await createBackupFile(app, page);
      await app.getButton('Back').click();
      await app.getSheetButton(answer).click();

      await expect(app.getRow('Backup')).toContainText(age);
    });
  }

  for (const buttonName of ['I’ve saved it', 'Save to folder']) {
    test(`dates the backup in Settings after "${buttonName}"`, async ({ app, page }) => {
      await createBackupFile(app, page);
      await app.getButton(buttonName).click();
      await app.getButton('Done').click();
      await app.advanceClock(3 * DAY_MS);

      await expect(app.getRow('Backup')).toContainText('3 days ago');
    });
  }

  test('says how much space is missing', async ({ app, page }) => {
    await app.configure({ availableBytes: 5_000_000 });

    await submitBackupForm(app);

    await expect(page.getByRole('alert')).toContainText('Free up 15 MB');
  });

  test.describe('while it runs', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.configure({ sqlFault: { mode: 'stall', pattern: SNAPSHOT_PAGE_SQL } });
      await submitBackupForm(app);
      await expect(page.getByRole('progressbar', { name: 'Writing records' })).toBeVisible();
    });

    test('keeps the screen awake until the end', async ({ app, page }) => {
      const countTags = () =>
        page.evaluate(() => window.preview.services.system.keepAwakeTags.size);
      expect(await countTags()).toBe(1);

      await app.configure({ sqlFault: null });

      await expect.poll(countTags).toBe(0);
    });

    test('returns to the filled form on Cancel', async ({ app }) => {
      await app.getButton('Cancel').click();
      await app.configure({ sqlFault: null });

      await expect(app.getField('Confirm password')).not.toBeEmpty();
    });

    test('goes on after Back and "Keep going"', async ({ app, page }) => {
      await app.getButton('Back').click();
      await app.getSheetButton('Keep going').click();
      await app.configure({ sqlFault: null });

      await expect(page.getByRole('heading', { name: 'Now save the file' })).toBeVisible();
    });

    test('leaves after Back and "Stop"', async ({ app, page }) => {
      await app.getButton('Back').click();
      await app.getSheetButton('Stop').click();

      await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
    });
  });
});

test.describe('the reminder, 31 days after the first record', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.createRecord({ body: 'Harbour walk' });
    await app.advanceClock(31 * DAY_MS);
  });

  test('leads to a backup that ends it', async ({ app, page }) => {
    await app.getButton('Back up now').click();
    await createBackupFile(app, page);
    await app.getButton('I’ve saved it').click();
    await app.getButton('Done').click();

    await expect(page.getByTestId('record-card')).toBeVisible();
    await expect(app.getButton('Back up now')).toBeHidden();
  });

  test('can be dismissed', async ({ app }) => {
    await app.getButton('Dismiss').click();

    await expect(app.getButton('Back up now')).toBeHidden();
  });
});
