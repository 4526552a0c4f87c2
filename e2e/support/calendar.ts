import type { Locator, Page } from '@playwright/test';

import type { AppDriver } from './app-driver';

/** `date` is written as `18 March 2027`. */
export function getDay(page: Page, date: string): Locator {
  return page.getByRole('radio', { name: new RegExp(`\\b${date}`) });
}

export function getMonthTitle(app: AppDriver): Locator {
  return app.getButton(/, choose month and year$/);
}

/** Excludes the cards of the Timeline, which stays mounted. */
export function getAgendaCards(page: Page): Locator {
  return page.getByTestId('agenda-list').getByTestId('record-card');
}

/** Presses on `day` and moves by `distance` points without lifting. */
export async function dragFromDay(page: Page, day: Locator, distance: number): Promise<void> {
  await day.hover();
  const { x, y, width, height } = (await day.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
}
