import { expect, test } from './support/app-test';
import { pickTime } from './support/editor';
import { createChecklistItems, openRecordDetail } from './support/record-detail';

for (const [type, fieldName] of [
  ['Memo', 'Body'],
  ['To-do', 'Row 1'],
  ['Schedule', 'Title'],
] as const) {
  test(`starts a ${type} with the cursor in ${fieldName}`, async ({ app }) => {
    await app.open();
    await app.startRecord({ type });
    await expect(app.getField(fieldName)).toBeFocused();
  });
}

test('saves a memo with three taps and the typing', async ({ app, page }) => {
  await app.open();
  await app.getButton('New record').click();
  await app.getButton('Memo').click();
  await expect(app.getField('Body')).toBeFocused();
  await page.keyboard.type('Call the plumber');
  await app.getButton('Save').click();
  await expect(page.getByTestId('record-card')).toHaveText([/Call the plumber/]);
});

test('makes one record of a double tap on Save', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ body: 'Once' });
  await app.getButton('Save').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(app.getField('Body')).toBeHidden();
  await expect(page.getByTestId('record-card')).toHaveCount(1);
});

test('refuses an empty record', async ({ app, page }) => {
  await app.open();
  await app.startRecord();
  await app.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('Write something');
});

test('names the limit of an over-long title and keeps the text', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ title: 'x'.repeat(121) });
  await app.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('up to 120 characters');
  await expect(app.getField('Title')).toHaveValue('x'.repeat(121));
});

test('saves an emotion once it has a mood', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ type: 'Emotion' });
  await app.getButton('Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose a mood');
  await page.getByRole('radio', { name: 'Great' }).click();
  await app.saveRecord();
  await expect(page.getByTestId('record-card')).toHaveText([/Great/]);
});

test('moves the end of a schedule with its start', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ type: 'Schedule', title: 'Dentist' });
  await pickTime(page, 'Starts', '14', '30');
  await pickTime(page, 'Ends', '15', '15');
  await pickTime(page, 'Starts', '16', '30');
  await app.saveRecord();
  await expect(page.getByTestId('record-card')).toContainText('16:30–17:15');
});

test('names the date before it seals a capsule', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ type: 'Time capsule', body: 'Secret' });
  await app.getButton('Save').click();
  await expect(page.getByText('Seal until 17 March 2028?')).toBeVisible();
  await app.getButton('Seal').click();
  await expect(page.getByTestId('record-card')).toHaveText([/^Time capsule.*Opens 17 Mar 2028$/]);
});

test('keeps the Editor open after a failed save', async ({ app, page, allowConsoleError }) => {
  allowConsoleError(/save failed/);
  await app.open({ sqlFault: { mode: 'fail', pattern: 'INSERT INTO records' } });
  await app.startRecord({ body: 'Precious' });
  await app.getButton('Save').click();
  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await app.configure({ sqlFault: null });
  await app.saveRecord();
  await expect(page.getByTestId('record-card')).toHaveText([/Precious/]);
});

test('continues a list on Return', async ({ app, page }) => {
  await app.open();
  await app.startRecord();
  await app.getButton('Checkbox').click();
  await page.keyboard.type('tent\nstove\n\nDone');
  await expect(app.getField('Body')).toHaveValue('- [ ] tent\n- [ ] stove\n\nDone');
});

test('makes the selection bold', async ({ app, page }) => {
  await app.open();
  await app.startRecord({ body: 'very good' });
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await app.getButton('Bold').click();
  await expect(app.getField('Body')).toHaveValue('very **good**');
});

test('completes an existing tag', async ({ app, page }) => {
  await app.open({ records: [{ body: '#health' }] });
  await app.startRecord();
  await page.keyboard.type('Run #he');
  await app.getRow('#health').click();
  await page.keyboard.type('today');
  await expect(app.getField('Body')).toHaveValue('Run #health today');
});

test.describe('checklist', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.open();
    await app.startRecord({ type: 'To-do' });
    await page.keyboard.type('tent\nstove\nmap');
  });

  test('adds the next row on Return', async ({ app }) => {
    await expect(app.getField('Row 3')).toHaveValue('map');
  });

  test('removes a row', async ({ app }) => {
    await app.getButton('Remove row 2').click();
    await expect(app.getField('Row 2')).toHaveValue('map');
  });

  test('removes an empty row on Backspace and leaves the row above whole', async ({
    app,
    page,
  }) => {
    await page.keyboard.press('Enter');
    await page.keyboard.press('Backspace');
    await expect(app.getField('Row 4')).toBeHidden();
    await expect(app.getField('Row 3')).toHaveValue('map');
  });

  test('reorders a row by its handle', async ({ app, page }) => {
    const lastHandle = (await app.getButton('Reorder row 3').boundingBox())!;
    await app.getButton('Reorder row 1').hover();
    await page.mouse.down();
    await page.mouse.move(lastHandle.x + 22, lastHandle.y + 30, { steps: 10 });
    await page.mouse.up();
    await expect(app.getField('Row 3')).toHaveValue('tent');
  });
});

test('duplicates a record as an unsaved copy with unticked rows', async ({ app, page }) => {
  const checklistItems = createChecklistItems(['tent', 'stove'], 2);
  await app.open({ records: [{ type: 'todo', title: 'Pack', checklistItems }] });
  await openRecordDetail(page, 'Pack');
  await app.getButton('Duplicate').click();
  await app.saveRecord();
  await app.getButton('Back').click();
  await expect(page.getByTestId('record-card')).toHaveCount(2);
  await expect(page.getByTestId('record-card').filter({ hasText: '0 of 2 done' })).toBeVisible();
});
