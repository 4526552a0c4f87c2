import { expect, type Page } from '@playwright/test';

/** Opens the Editor's date-time field `fieldName` and picks a time on the day that it shows. */
export async function pickTime(page: Page, fieldName: string, hour: string, minute: string) {
  await page.getByRole('button', { name: `${fieldName},` }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('tab', { name: /^Time/ }).click();
  await sheet.getByRole('radio', { name: `Hour ${hour}`, exact: true }).click();
  await sheet.getByRole('radio', { name: `Minute ${minute}`, exact: true }).click();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
}

export async function pickReminder(page: Page, reminderName: string): Promise<void> {
  await page.getByRole('button', { name: /^Reminder,/ }).click();
  await page.getByRole('radio', { name: reminderName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
