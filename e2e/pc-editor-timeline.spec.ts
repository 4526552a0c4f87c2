import { expect, test } from './support/pc-editor-test';
import { createChecklistItems } from './support/record-detail';

const TWO_MEMOS = [
  { title: 'Garden', eventAt: '2027-03-17T09:00:00.000Z' },
  { title: 'Kitchen', eventAt: '2027-03-16T09:00:00.000Z' },
];

test('loads further pages while scrolling', async ({ pc }) => {
  await pc.connect(
    Array.from({ length: 70 }, (_, index) => ({
      title: `Note ${index}`,
      eventAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
    })),
  );
  for (const expectedCount of [30, 60]) {
    await expect(pc.cards).toHaveCount(expectedCount);
    await pc.cards.last().evaluate((card) => card.scrollIntoView());
  }
  await expect(pc.cards).toHaveCount(70);
});

test('hides all but three upcoming records until asked', async ({ pc }) => {
  await pc.connect(
    [1, 2, 3, 4, 5].map((day) => ({ title: 'Run', eventAt: `2027-04-0${day}T09:00:00.000Z` })),
  );
  await expect(pc.cards).toHaveCount(3);
  await pc.getButton('Show 2 more upcoming').click();
  await expect(pc.cards).toHaveCount(5);
});

test('combines search with the type, tag and person filters', async ({ pc, page }) => {
  await pc.connect([
    { type: 'idea', title: 'Expected', body: 'Café #trip @sam' },
    { type: 'memo', title: 'Other type', body: 'Café #trip @sam' },
    { type: 'idea', title: 'Other tag', body: 'Café #work @sam' },
    { type: 'idea', title: 'Other person', body: 'Café #trip @leo' },
    { type: 'idea', title: 'Other word', body: 'Museum #trip @sam' },
  ]);
  await pc.searchField.fill('cafe');
  await pc.typeFilter.selectOption('Idea');
  await pc.getButton('Tags').click();
  await page.getByRole('option', { name: '#trip' }).click();
  await pc.getButton('People').click();
  await page.keyboard.type('sa\n');
  await expect(pc.cards).toHaveText([/^Expected/]);
});

test('clears the filters from the no-result state', async ({ pc }) => {
  await pc.connect(TWO_MEMOS);
  await pc.searchField.fill('zeppelin');
  await pc.getButton('Clear filters').click();
  await expect(pc.cards).toHaveCount(2);
});

test('loads the timeline on a retry after a failure', async ({ pc, page }) => {
  await page.route('**/records*', (route) => route.abort(), { times: 1 });
  await pc.connect(TWO_MEMOS);
  await pc.getButton('Try again').click();
  await expect(pc.cards).toHaveCount(2);
});

test('shows checklist progress on a card', async ({ pc }) => {
  await pc.connect([
    { type: 'todo', checklistItems: createChecklistItems(['Oats', 'Milk', 'Tea'], 1) },
  ]);
  await expect(pc.cards).toContainText('1 of 3 done');
});

test('opens, edits and saves a record with the keyboard alone', async ({ pc, page }) => {
  await pc.connect(TWO_MEMOS);
  await expect(pc.cards).toHaveCount(2);
  for (const key of ['j', 'ArrowDown', 'Enter']) await page.keyboard.press(key);
  await expect(pc.bodyField).toBeFocused();
  await page.keyboard.type('Paint the wall');
  await page.keyboard.press('ControlOrMeta+s');
  await expect(pc.saveStatus).toHaveText('Saved');
  expect(await pc.getStoredRecord('Kitchen')).toMatchObject({ body: 'Paint the wall' });
});

test('Escape returns from the editor to the open record’s card', async ({ pc, page }) => {
  await pc.connect(TWO_MEMOS);
  await pc.getCard('Kitchen').click();
  await expect(pc.bodyField).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(pc.getCard('Kitchen')).toBeFocused();
});

test('N and a digit start a record of that type', async ({ pc, page }) => {
  await pc.connect();
  await page.keyboard.type('n2');
  await expect(pc.getRow(1)).toBeFocused();
  await expect(pc.getRow(1)).toBeEmpty();
});

for (const key of ['/', 'ControlOrMeta+k']) {
  test(`${key} focuses the search field`, async ({ pc, page }) => {
    await pc.connect();
    await page.keyboard.press(key);
    await expect(pc.searchField).toBeFocused();
  });
}

test('a narrow window switches between the timeline and the editor', async ({ pc, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await pc.openRecord({ title: 'Garden' });
  await expect(pc.searchField).toBeHidden();
  await pc.getButton('Back').click();
  await expect(pc.getCard('Garden')).toBeVisible();
});
