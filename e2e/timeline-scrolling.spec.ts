import type { Page } from '@playwright/test';

import { expect, test } from './support/app-test';

const MAX_MOUNTED_CARD_COUNT = 39;

/** Scrolls to the end of the loaded pages until the next one has loaded, `pageCount` times. */
async function loadPages(page: Page, pageCount: number): Promise<void> {
  const list = page.getByTestId('timeline-list');
  for (let index = 0; index < pageCount; index += 1) {
    const height = await list.evaluate((element) => element.scrollHeight);
    await page.waitForFunction(
      ([element, minHeight]) => {
        element!.scrollTop = element!.scrollHeight;
        return element!.scrollHeight > minHeight;
      },
      [await list.elementHandle(), height + 2000] as const,
    );
  }
}

/** Returns a function that gives the most cards that have been mounted at once since this call. */
async function trackMountedCards(page: Page): Promise<() => Promise<number>> {
  const tracker = await page.evaluateHandle(() => {
    const counts = { max: 0 };
    new MutationObserver(() => {
      const cards = document.querySelectorAll('[data-testid="record-card"]');
      counts.max = Math.max(counts.max, cards.length);
    }).observe(document.body, { childList: true, subtree: true });
    return counts;
  });
  return () => tracker.evaluate((counts) => counts.max);
}

test('mounts fewer than 40 cards through 40 pages of 10,000 records', async ({ app, page }) => {
  test.slow();
  await app.open({ recordCount: 10_000 });
  const getMaxCardCount = await trackMountedCards(page);

  await loadPages(page, 40);

  expect(await getMaxCardCount()).toBeGreaterThan(0);
  expect(await getMaxCardCount()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

test('mounts fewer than 40 cards while a record covers a scrolled list', async ({ app, page }) => {
  await app.open({ recordCount: 1000 });
  await loadPages(page, 10);
  const getMaxCardCount = await trackMountedCards(page);

  await page.getByTestId('record-card').last().click();
  await app.getButton('Edit').waitFor();
  await app.getButton('Back').click();
  await expect(app.getButton('New record')).toBeVisible();

  expect(await getMaxCardCount()).toBeLessThanOrEqual(MAX_MOUNTED_CARD_COUNT);
});

test('keeps the cursor in the search field when results scroll to the top', async ({
  app,
  page,
}) => {
  await app.open({ recordCount: 200 });
  await loadPages(page, 1);

  await app.getField('Search').pressSequentially('work', { delay: 200 });

  await expect(app.getField('Search')).toHaveValue('work');
});
