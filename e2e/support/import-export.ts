import { readFileSync } from 'node:fs';

import type { Locator, Page } from '@playwright/test';

import type { TestFile } from '@/lib/import/__tests__/test-files';

import type { AppDriver } from './app-driver';

export async function chooseFile(app: AppDriver, page: Page, file: TestFile): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.getButton('Choose file').click(),
  ]);
  const buffer = Buffer.from(file.bytes);
  await chooser.setFiles({ name: file.name, mimeType: 'application/octet-stream', buffer });
}

export async function chooseFace(page: Page, moodName: string, faceName: string): Promise<void> {
  const group = page.getByRole('radiogroup', { name: `Face for ${moodName}`, exact: true });
  await group.getByRole('radio', { name: faceName }).click();
}

export function getCountTile(page: Page, label: string, count: number): Locator {
  return page.getByRole('group', { name: `${label}: ${count}`, exact: true });
}

/** Starts at the preview, and ends on the Timeline. */
export async function finishImport(app: AppDriver): Promise<void> {
  await app.getButton('Import').click();
  await app.getButton('Open Timeline').click();
}

/** Starts at the Export screen, and returns the file that reaches the share sheet. */
export async function createExportFile(app: AppDriver, page: Page): Promise<TestFile> {
  await page.getByText('Not encrypted').waitFor();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.getButton('Export').click(),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
