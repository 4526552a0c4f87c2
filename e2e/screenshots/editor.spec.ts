import { pickReminder, pickTime } from '../support/editor';
import { openRecordDetail } from '../support/record-detail';
import { expect, test } from '../support/scene-test';

test('Editor for a memo', async ({ app, page, captureScene }) => {
  await app.open();
  await app.startRecord();
  await captureScene('editor-memo-empty');

  await app.getField('Title').fill('A title that is far too long. '.repeat(5));
  await app.getField('Body').fill('The text stays where it is.');
  await app.getButton('Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene('editor-title-too-long');

  await app.getButton('Close').click();
  await captureScene('editor-discard');
});

test('Editor for a schedule', async ({ app, page, captureScene }) => {
  await app.open({ records: [{ body: '#health' }, { body: '#health #heating' }] });
  await app.startRecord({ type: 'Schedule', title: 'Dentist' });
  await pickTime(page, 'Starts', '14', '30');
  await pickTime(page, 'Ends', '15', '15');
  await pickReminder(page, '1 h before');
  await app.getField('Body').fill('Bring the insurance card. Ask about the night guard. #hea');
  await expect(app.getRow('#heating')).toBeVisible();
  await captureScene('editor-schedule');

  await app.getRow('Reminder').click();
  await captureScene('editor-reminder-sheet');
});

test('Editor with reminder problems', async ({ app, page, captureScene }) => {
  await app.open({ notifications: 'denied' });
  await app.startRecord({ type: 'Schedule', title: 'Call the bank' });
  await pickTime(page, 'Starts', '10', '30');
  await pickReminder(page, '10 min before');
  await captureScene('editor-notifications-denied');

  await pickReminder(page, '1 h before');
  await app.getButton('Save').click();
  await captureScene('editor-reminder-passed');
});

test('Editor for a to-do', async ({ app, page, captureScene }) => {
  await app.open();
  await app.startRecord({ type: 'To-do', title: 'Pack for Lisbon' });
  await app
    .getField('Row 1')
    .fill('Passport\nCharger, and the adapter from the top drawer\nSun cream');
  await page.getByRole('checkbox', { name: 'Done, row 1' }).click();
  await captureScene('editor-todo');
});

test('Editor for an emotion', async ({ app, page, captureScene }) => {
  await app.open();
  await app.startRecord({ type: 'Emotion', body: 'Quiet day, long dinner.' });
  await page.getByRole('radio', { name: 'Good' }).click();
  await captureScene('editor-emotion');
});

test('Editor for a time capsule', async ({ app, captureScene }) => {
  await app.open();
  await app.startRecord({ type: 'Time capsule', title: 'One year from now' });
  await captureScene('editor-capsule');

  await app.getButton('Save').click();
  await captureScene('editor-seal');
});

test('Editor after a failed save', async ({ app, page, captureScene, allowConsoleError }) => {
  allowConsoleError(/save failed/);
  await app.open({ sqlFault: { mode: 'fail', pattern: 'INSERT INTO records' } });
  await app.startRecord({ type: 'Idea', body: 'A shelf of tools that the street can borrow.' });
  await app.getButton('Save').click();
  await expect(page.getByText('Couldn’t save.')).toBeVisible();
  await captureScene('editor-save-failed');
});

test('Editor with a conflict', async ({ app, page, captureScene }) => {
  await app.open({ records: [{ id: 'trip', title: 'Trip', body: 'Leave on Friday.' }] });
  await openRecordDetail(page, 'Trip');
  await app.getButton('Edit').click();
  await app.getField('Body').fill('Leave on Friday, straight after work.');
  await app.addRecords([{ id: 'trip', title: 'Trip', body: 'Leave on Saturday morning.' }]);
  await app.getButton('Save').click();
  await expect(app.getButton('Keep both')).toBeVisible();
  await captureScene('editor-conflict');
});
