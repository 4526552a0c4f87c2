import type { SeedRecord } from '../dev/sample-data/seed-records';
import { expect, test } from './support/app-test';
import { createChecklistItems, getRecordContent, openRecordDetail } from './support/record-detail';

const MAX_MOUNTED_CHARACTER_COUNT = 15_000;
const MAX_MOUNTED_ELEMENT_COUNT = 3000;

function createTexts(count: number, getText: (index: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => getText(index));
}

// Each has about 100,000 characters and ends in "finale".
const RECORDS: Record<string, Partial<SeedRecord>> = {
  paragraphs: { body: `${'The river was quiet that morning.\n\n'.repeat(2850)}finale` },
  'one paragraph': { body: `${'The river was quiet that morning. '.repeat(2900)}finale` },
  'one word': { body: `${'a'.repeat(99_000)} finale` },
  'one list': { body: `${'- [ ] Pack the bag\n'.repeat(5200)}- finale` },
  'one table': { body: `|a|b|\n|-|-|\n${'| river | bridge |\n'.repeat(5200)}|finale|` },
  'one fence': { body: `\`\`\`\n${'followRiver();\n'.repeat(6600)}finale` },
  links: {
    body: `${createTexts(3800, (index) => `https://example.org/${index} `).join('')}https://example.org/finale`,
  },
  images: { body: `${'https://example.org/a.png\n'.repeat(3800)}finale` },
  'nested quotes': { body: `${'>'.repeat(99_000)} finale` },
  'nested emphasis': { body: `${'*a '.repeat(16_000)}${' a*'.repeat(16_000)} finale` },
  'checklist rows': {
    type: 'todo',
    checklistItems: createChecklistItems([
      ...createTexts(499, () => 'river '.repeat(33)),
      'finale',
    ]),
  },
};

for (const [name, record] of Object.entries(RECORDS)) {
  test(`mounts only a few screens of ${name}, and scrolls to the end`, async ({ app, page }) => {
    await app.open({ records: [{ ...record, title: 'Long' }], network: { isOnline: false } });
    await openRecordDetail(page, 'Long');
    const content = getRecordContent(page);
    await expect(content.getByRole('heading', { name: 'Long' })).toBeVisible();
    expect((await content.textContent())?.length).toBeLessThan(MAX_MOUNTED_CHARACTER_COUNT);
    expect(await content.locator('*').count()).toBeLessThan(MAX_MOUNTED_ELEMENT_COUNT);

    // The list corrects its estimated height as rows are measured, so the end moves.
    await expect(async () => {
      await content.evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(content.getByText('finale').last()).toBeInViewport({ timeout: 500 });
    }).toPass();
  });
}
