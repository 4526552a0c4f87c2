import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test as appTest, type AppOptions } from './app-test';

const OUTPUT_DIRECTORY = join(__dirname, '../../build/screenshots');
const MAX_CAPTURE_COUNT = 6;
const CAPTURE_INTERVAL_MS = 100;
// The status bar and home indicator of a current phone, and the status bar of a small one.
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_SAFE_AREA_INSETS = { top: 20, bottom: 0 };

export interface SceneOptions extends AppOptions {
  shouldWriteImages: boolean;
}

interface SceneFixtures {
  /** Checks and captures what `page` shows, in each variant. The default page is the phone. */
  captureScene(name: string, page?: Page): Promise<void>;
}

/** Waits until two captures are equal. A spinner never settles, so the count is bounded. */
async function captureSettledImage(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let count = 1; count < MAX_CAPTURE_COUNT; count += 1) {
    const previousImage = image;
    await page.waitForTimeout(CAPTURE_INTERVAL_MS);
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) break;
  }
  return image;
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    (window as unknown as { axe: typeof axe }).axe.run({
      preload: false,
      resultTypes: ['violations'],
    }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

export const test = appTest.extend<SceneOptions & SceneFixtures>({
  shouldWriteImages: [false, { option: true }],

  captureScene: async ({ page: phonePage, fontStep, shouldWriteImages }, provide) => {
    const isLarge = fontStep !== null;
    await phonePage.emulateMedia({ reducedMotion: 'reduce' });
    if (shouldWriteImages) {
      mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
      const session = await phonePage.context().newCDPSession(phonePage);
      const insets = isLarge ? SMALL_SAFE_AREA_INSETS : SAFE_AREA_INSETS;
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    }

    await provide(async (name, page = phonePage) => {
      for (const variant of isLarge ? ['large'] : ['dark', 'light']) {
        await page.emulateMedia({ colorScheme: variant === 'dark' ? 'dark' : 'light' });
        const image = await captureSettledImage(page);
        if (shouldWriteImages) {
          writeFileSync(join(OUTPUT_DIRECTORY, `${name}-${variant}.png`), image);
        }
        const violations = await findSeriousViolations(page);
        expect.soft(violations, `axe violations in ${name}-${variant}`).toEqual([]);
      }
    });
  },
});

export { expect };
