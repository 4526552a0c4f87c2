import { expect, test } from './support/pc-editor-test';

test('previews Markdown while typing', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await page.keyboard.type('## Beds');
  await expect(pc.preview.getByRole('heading', { name: 'Beds', level: 2 })).toBeVisible();
});

test('a tick in the preview changes only that checkbox', async ({ pc }) => {
  await pc.openRecord({ body: '- [ ] Water\n- [ ] Water' });
  await pc.preview.getByRole('checkbox').last().click();
  await expect(pc.bodyField).toHaveValue('- [ ] Water\n- [x] Water');
});

test('shows HTML and script links as text', async ({ pc }) => {
  const body = '<b onclick="x()">bold</b> [link](javascript:x())';
  await pc.openRecord({ body });
  await expect(pc.preview).toHaveText(body);
  await expect(pc.cards).toContainText(body);
});

test('shows a link instead of loading a remote image', async ({ pc, page }) => {
  await pc.openRecord({ body: '![Plot map](https://example.org/plot.png)' });
  await expect(pc.preview.getByRole('link', { name: 'Plot map' })).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('Enter continues a list', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await page.keyboard.type('1. Beans\nKale');
  await expect(pc.bodyField).toHaveValue('1. Beans\n2. Kale');
});

test('Enter on an empty item ends the list', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await page.keyboard.type('- [ ] Beans\n\nLater');
  await expect(pc.bodyField).toHaveValue('- [ ] Beans\n\nLater');
});

test('the browser’s undo reverts a formatting command', async ({ pc, page }) => {
  await pc.openRecord({ body: 'Beans' });
  await pc.bodyField.selectText();
  await page.keyboard.press('ControlOrMeta+b');
  await expect(pc.bodyField).toHaveValue('**Beans**');
  await page.keyboard.press('ControlOrMeta+z');
  await expect(pc.bodyField).toHaveValue('Beans');
});

test('completes a tag from the suggestions', async ({ pc, page }) => {
  await pc.connect([{ body: '#health #heating' }, { body: '#health' }]);
  await pc.createRecord('Memo');
  await page.keyboard.type('Call about #he');
  await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['#health2', '#heating1']);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expect(pc.bodyField).toHaveValue('Call about #heating ');
});

test('Escape closes the suggestions and keeps the focus', async ({ pc, page }) => {
  await pc.connect([{ body: '@sam' }]);
  await pc.createRecord('Memo');
  await page.keyboard.type('@');
  await expect(page.getByRole('option', { name: '@sam' })).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('listbox')).toBeHidden();
  await expect(pc.bodyField).toBeFocused();
});

test('edits and previews a body of 100,000 characters', async ({ pc, page }) => {
  const body = 'A line with **bold** text and a #tag.\n\n'.repeat(3000).slice(0, 99_995);
  await pc.openRecord({ body });
  await page.keyboard.press('ControlOrMeta+Home');
  await page.keyboard.type('Start');
  await expect(pc.preview.getByText(/^StartA line/)).toBeVisible();
  await pc.save();
  expect((await pc.getStoredRecord()).body).toBe(`Start${body}`);
});

test('the preview of a long body follows the cursor to its end', async ({ pc, page }) => {
  await pc.openRecord({ body: `${'A paragraph.\n\n'.repeat(1000)}The last line.` });
  await page.keyboard.press('ControlOrMeta+End');
  await expect(pc.preview.getByText('The last line.')).toBeInViewport();
});
