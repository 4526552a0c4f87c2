import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { PASSWORD } from '@/lib/backup/__tests__/reference-format';

import type { AppDriver } from './app-driver';
import { chooseFile } from './import-export';

/** Six records, one photo and one voice memo, under `PASSWORD`. */
export const VERSION_1_BACKUP = readFileSync(
  join(__dirname, '../../src/lib/backup/__tests__/fixtures/version-1.nhb'),
);

/** Stalling these statements holds a backup or a restore at its progress view. */
export const SNAPSHOT_PAGE_SQL = String.raw`\(event_at, created_at, id\) > `;
export const RECORD_INSERT_SQL = 'INSERT INTO records';

export async function submitBackupForm(
  app: AppDriver,
  password = PASSWORD,
  confirmation = password,
): Promise<void> {
  await app.getField('Password').fill(password);
  await app.getField('Confirm password').fill(confirmation);
  await app.getButton('Create backup').click();
}

/** Starts at the Backup form, and returns the file that reaches the share sheet. */
export async function createBackupFile(app: AppDriver, page: Page): Promise<Buffer> {
  const [download] = await Promise.all([page.waitForEvent('download'), submitBackupForm(app)]);
  return readFileSync(await download.path());
}

export async function chooseBackupFile(
  app: AppDriver,
  page: Page,
  bytes: Uint8Array,
): Promise<void> {
  await chooseFile(app, page, { name: 'daystrand-2027-01-07.nhb', bytes });
}

export async function submitRestorePassword(app: AppDriver, password = PASSWORD): Promise<void> {
  await app.getField('Password').fill(password);
  await app.getButton('Continue').click();
}

/** Goes from any tab to the preview of `bytes`. */
export async function openPreview(app: AppDriver, page: Page, bytes: Uint8Array): Promise<void> {
  await app.openFromSettings('Restore');
  await chooseBackupFile(app, page, bytes);
  await submitRestorePassword(app);
  await app.getButton('Merge').waitFor();
}

export async function requestReplaceAll(app: AppDriver, page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^Replace all/ }).click();
  await app.getButton('Replace all').click();
}
