import { expect, test } from './support/app-test';
import { createChecklistItems, getRecordContent, openRecordDetail } from './support/record-detail';

const TODO = {
  type: 'todo' as const,
  title: 'Market',
  checklistItems: createChecklistItems(['Bread', 'Lemons', 'Tulips for @ana']),
};

test('Acceptance check 7: a to-do with one of three items ticked reopens as 1 of 3 done', async ({
  app,
  page,
}) => {
  await app.open({ records: [TODO] });
  await openRecordDetail(page, 'Market');
  await page.getByRole('checkbox', { name: 'Lemons' }).click();
  await app.getButton('Back').click();
  await openRecordDetail(page, 'Market');
  await expect(getRecordContent(page).getByText('1 of 3 done')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Lemons' })).toBeChecked();
});

test('stores a tick on the second of two identical body lines', async ({ app, page }) => {
  await app.open({ records: [{ title: 'Twins', body: '- [ ] Pack\n- [ ] Pack' }] });
  await openRecordDetail(page, 'Twins');
  await page.getByRole('checkbox').last().click();
  await app.getButton('Back').click();
  await openRecordDetail(page, 'Twins');
  await expect(page.getByRole('checkbox').first()).not.toBeChecked();
  await expect(page.getByRole('checkbox').last()).toBeChecked();
});

test('ticks a row by a tap on its text', async ({ app, page }) => {
  await app.open({ records: [TODO] });
  await openRecordDetail(page, 'Market');
  await getRecordContent(page).getByText('Bread').click();
  await expect(page.getByRole('checkbox', { name: 'Bread' })).toBeChecked();
});

test('does not tick a row by a tap on a person in it', async ({ app, page }) => {
  await app.open({ records: [TODO] });
  await openRecordDetail(page, 'Market');
  await page.getByRole('link', { name: '@ana' }).click();
  await openRecordDetail(page, 'Market');
  await expect(getRecordContent(page).getByText('0 of 3 done')).toBeVisible();
});

test('shows a tick before it is stored', async ({ app, page }) => {
  await app.open({ records: [TODO] });
  await openRecordDetail(page, 'Market');
  await app.configure({ sqlFault: { mode: 'stall', pattern: 'UPDATE checklist_items' } });
  await page.getByRole('checkbox', { name: 'Bread' }).click();
  await expect(getRecordContent(page).getByText('1 of 3 done')).toBeVisible();
});

test('stores the last state of each checkbox after taps that outrun the database', async ({
  app,
  page,
}) => {
  await app.open({ records: [{ title: 'Tasks', body: '- [ ] One\n- [ ] Two\n- [x] Three' }] });
  await openRecordDetail(page, 'Tasks');
  await app.configure({ sqlFault: { mode: 'stall', pattern: 'UPDATE records' } });
  for (const name of ['One', 'Two', 'One', 'Three', 'Two', 'One']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await app.configure({ sqlFault: null });
  await app.getButton('Back').click();
  await openRecordDetail(page, 'Tasks');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('One');
});

test('reverts a tick that could not be stored, and says so', async ({
  app,
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/save the tick/);
  await app.open({ records: [TODO] });
  await openRecordDetail(page, 'Market');
  await app.configure({ sqlFault: { mode: 'fail', pattern: 'UPDATE checklist_items' } });
  await page.getByRole('checkbox', { name: 'Bread' }).click();
  await expect(page.getByText('Couldn’t save the tick')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Bread' })).not.toBeChecked();
});
