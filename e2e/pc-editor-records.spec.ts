import { expect, test } from './support/pc-editor-test';
import { createChecklistItems } from './support/record-detail';

for (const [typeName, type] of [
  ['Memo', 'memo'],
  ['Idea', 'idea'],
] as const) {
  test(`creates a record of type ${type}`, async ({ pc }) => {
    await pc.connect();
    await pc.createRecord(typeName);
    await pc.bodyField.fill('Buy #milk for @sam');
    await pc.save();
    await expect(pc.getCard('Buy #milk')).toBeVisible();
    expect(await pc.getStoredRecord()).toMatchObject({ type, tags: ['milk'], people: ['sam'] });
  });
}

test('a new record takes its time from the phone’s clock', async ({ pc, page }) => {
  await pc.connect();
  await pc.createRecord('Memo');
  await expect(page.getByRole('button', { name: 'Event time: Today · 10:00' })).toBeVisible();
});

test('saving a new record twice stores one record', async ({ pc }) => {
  await pc.connect();
  await pc.createRecord('Memo');
  await pc.titleField.fill('Garden');
  await pc.getButton('Save').dblclick();
  await pc.titleField.fill('Allotment');
  await expect(pc.getButton('Delete')).toBeVisible();
  await pc.save();
  expect(await pc.listStoredTitles()).toEqual(['Allotment']);
});

test('deletes a record after confirmation', async ({ pc, page }) => {
  await pc.openRecord({ title: 'Garden' });
  await pc.getButton('Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No records yet')).toBeVisible();
  expect(await pc.listStoredTitles()).toEqual([]);
});

test('keeps an over-long title and names the limit at its field', async ({ pc }) => {
  await pc.openRecord({ title: 'Garden' });
  await pc.titleField.fill('a'.repeat(121));
  await pc.getButton('Save').click();
  await expect(pc.titleField).toBeFocused();
  await expect(pc.titleField).toHaveValue('a'.repeat(121));
  await expect(pc.titleField).toHaveAccessibleDescription(/up to 120 characters/);
});

test('refuses an empty record at the body field', async ({ pc }) => {
  await pc.connect();
  await pc.createRecord('Memo');
  await pc.getButton('Save').click();
  await expect(pc.bodyField).toHaveAccessibleDescription(/^Write something/);
});

test.describe('to-do', () => {
  const PACKING_LIST = {
    type: 'todo',
    checklistItems: createChecklistItems(['Passport', 'Charger', 'Shoes']),
  } as const;

  test('Enter adds rows, and saving drops the blank one', async ({ pc, page }) => {
    await pc.connect();
    await pc.createRecord('To-do');
    await page.keyboard.type('Passport\nCharger\n');
    await pc.save();
    expect(await pc.getStoredRecord()).toMatchObject({
      checklistItems: [{ text: 'Passport' }, { text: 'Charger' }],
    });
  });

  test('pasted lines become rows', async ({ pc, page }) => {
    await pc.connect();
    await pc.createRecord('To-do');
    await page.keyboard.insertText('Passport\nCharger\nShoes');
    await expect(pc.getRow(3)).toHaveValue('Shoes');
    await expect(pc.getRow(3)).toBeFocused();
  });

  test('ticks a row', async ({ pc, page }) => {
    await pc.openRecord(PACKING_LIST);
    await page.getByRole('checkbox', { name: 'Row 2 done' }).click();
    await pc.save();
    await expect(pc.cards).toContainText('1 of 3 done');
  });

  test('Alt with an arrow key moves a row', async ({ pc, page }) => {
    await pc.openRecord(PACKING_LIST);
    await page.keyboard.press('Alt+ArrowDown');
    await page.keyboard.press('Alt+ArrowDown');
    await pc.save();
    expect(await pc.getStoredRecord()).toMatchObject({
      checklistItems: [{ text: 'Charger' }, { text: 'Shoes' }, { text: 'Passport' }],
    });
  });

  test('dragging moves a row', async ({ pc, page }) => {
    await pc.openRecord(PACKING_LIST);
    await page.getByTitle('Drag to reorder').last().dragTo(pc.getRow(1));
    await expect(pc.getRow(1)).toHaveValue('Shoes');
  });

  test('removes a row', async ({ pc }) => {
    await pc.openRecord(PACKING_LIST);
    await pc.getButton('Remove row 2').click();
    await expect(pc.getRow(2)).toHaveValue('Shoes');
  });

  test('names the limit at the row that exceeds it', async ({ pc }) => {
    await pc.openRecord(PACKING_LIST);
    await pc.getRow(2).fill('a'.repeat(501));
    await expect(pc.getRow(2)).toHaveAccessibleDescription(/up to 500 characters/);
  });
});

test.describe('emotion', () => {
  test('stores the chosen face', async ({ pc, page }) => {
    await pc.connect();
    await pc.createRecord('Emotion');
    await page.getByRole('radio', { name: 'Great' }).check();
    await pc.save();
    expect(await pc.getStoredRecord()).toMatchObject({ type: 'emotion', mood: 5 });
  });

  test('needs a mood', async ({ pc, page }) => {
    await pc.connect();
    await pc.createRecord('Emotion');
    await pc.getButton('Save').click();
    await expect(page.getByRole('radiogroup')).toHaveAccessibleDescription('Choose a mood first.');
  });
});

test.describe('schedule', () => {
  const DENTIST = {
    type: 'schedule',
    title: 'Dentist',
    eventAt: '2027-03-17T10:30:00.000Z',
    endAt: '2027-03-17T11:15:00.000Z',
  } as const;

  test('stores the start, the end and the reminder', async ({ pc, page }) => {
    await pc.connect();
    await pc.createRecord('Schedule');
    await pc.titleField.fill('Dentist');
    await pc.setDateTime('Starts', '2027-06-01T09:30');
    await pc.setDateTime('Ends', '2027-06-01T10:15');
    await page.getByRole('combobox', { name: 'Reminder' }).selectOption('1 h before');
    await pc.save();
    // London is one hour ahead of UTC in June.
    expect(await pc.getStoredRecord()).toMatchObject({
      eventAt: '2027-06-01T08:30:00.000Z',
      endAt: '2027-06-01T09:15:00.000Z',
      reminderOffsetMin: 60,
    });
  });

  test('keeps its duration when the start moves', async ({ pc }) => {
    await pc.openRecord(DENTIST);
    await pc.setDateTime('Starts', '2027-03-18T14:00');
    await expect(pc.getButton('Ends: 14:45')).toBeVisible();
  });

  test('refuses an end before the start', async ({ pc }) => {
    await pc.openRecord(DENTIST);
    await pc.setDateTime('Ends', '2027-03-17T09:00');
    await pc.getButton('Save').click();
    await expect(pc.getButton('Ends: 09:00')).toHaveAccessibleDescription(/before the start/);
  });

  test('refuses a reminder that has passed on the phone', async ({ pc, page }) => {
    await pc.openRecord(DENTIST);
    const reminderField = page.getByRole('combobox', { name: 'Reminder' });
    await reminderField.selectOption('1 h before');
    await pc.getButton('Save').click();
    await expect(reminderField).toHaveAccessibleDescription('Reminder time has passed');
  });
});

test.describe('time capsule', () => {
  const LETTER = {
    type: 'capsule',
    body: 'Dear me',
    releaseAt: '2027-03-17T10:10:30.000Z',
  } as const;

  test('names the release date before sealing, then hides the text', async ({ pc, page }) => {
    await pc.connect();
    await pc.createRecord('Time capsule');
    await pc.bodyField.fill('Dear me');
    await pc.setDateTime('Opens', '2028-01-09T08:00');
    await pc.getButton('Save').click();
    await expect(page.getByRole('alertdialog')).toContainText('Seal until 9 January 2028?');
    await pc.getButton('Seal').click();
    await expect(page.getByRole('timer')).toBeVisible();
    await expect(page.getByText('Dear me')).toHaveCount(0);
  });

  test('counts down by the phone’s clock', async ({ pc, page }) => {
    await pc.openRecord(LETTER);
    await expect(page.getByRole('timer')).toContainText('00 days00 hours10 min');
  });

  test('opens by itself at its release', async ({ pc }) => {
    await pc.openRecord(LETTER);
    pc.phone.services.clock.advance(11 * 60_000);
    await expect(pc.bodyField).toHaveValue('Dear me');
  });
});
