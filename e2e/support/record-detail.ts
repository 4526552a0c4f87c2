import { expect, type Locator, type Page } from '@playwright/test';

import type { ChecklistItemContent } from '@/lib/records/types';

/** Taps the first card on the Timeline or the Calendar that has `text`. */
export async function openRecordDetail(page: Page, text: string): Promise<void> {
  await page.getByTestId('record-card').filter({ hasText: text }).first().click();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeVisible();
}

/** The content of an open record. The cards of the screen behind it stay in the document. */
export function getRecordContent(page: Page): Locator {
  return page.getByTestId('record-content');
}

export function createChecklistItems(texts: string[], doneCount = 0): ChecklistItemContent[] {
  return texts.map((text, index) => ({ id: `item-${index}`, text, done: index < doneCount }));
}

export const IMAGE_URL = 'https://images.example.org/hills.SVG?w=2';

/** Answers `IMAGE_URL` inside the browser, so the request never reaches the network. */
export async function serveImage(page: Page, status = 200): Promise<void> {
  const body = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="320">
    <path fill="#BFDDE6" d="M0 0h640v320H0z"/><circle fill="#F8FAFC" cx="470" cy="90" r="36"/>
    <path fill="#6FA08E" d="M0 250 170 110l130 110 110-70 230 120v50H0z"/>
    <path fill="#356259" d="M0 280q160-60 320-10t320-10v60H0z"/></svg>`;
  await page.route(
    (url) => url.href === IMAGE_URL,
    (route) =>
      route.fulfill({ status, contentType: 'image/svg+xml', body: status === 200 ? body : '' }),
  );
}
