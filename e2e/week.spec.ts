import { expect, test } from './support/app-test';
import { createBackupFile, openPreview } from './support/backup';
import { pickReminder, pickTime } from './support/editor';
import { openPcTab, submitPin, turnOnPcLink } from './support/pc-link';
import { getRecordContent, openRecordDetail } from './support/record-detail';

test('carries one set of records through a week of every feature', async ({ app, page }) => {
  test.slow();
  const cards = page.getByTestId('record-card').filter({ visible: true });
  async function startDay(dayOfMonth: number): Promise<void> {
    await app.close();
    await app.configure({ now: `2027-03-${dayOfMonth}T08:00:00.000Z` });
    await app.launch();
    await app.openTab('Timeline');
  }

  await test.step('Monday: capture, and seal a capsule until Saturday', async () => {
    await app.open({ now: '2027-03-15T08:00:00.000Z' });
    await app.createRecord({ title: 'Allotment', body: 'Ask @sam about beans #garden' });
    await app.startRecord({ type: 'Time capsule', title: 'For Saturday', body: 'Did it rain?' });
    await app.getRow('Opens').click();
    for (let count = 0; count < 12; count += 1) await app.getSheetButton('Previous month').click();
    await page.getByRole('radio', { name: '20 March 2027' }).click();
    await app.getButton('Done').click();
    await app.getButton('Save').click();
    await app.getButton('Seal').click();
    await expect(cards.filter({ hasText: 'Opens 20 Mar 2027' })).toBeVisible();
  });

  await test.step('Tuesday: plan, and get reminded', async () => {
    await startDay(16);
    await app.startRecord({ type: 'Schedule', title: 'Dentist' });
    await pickTime(page, 'Starts', '14', '30');
    await pickReminder(page, '1 h before');
    await app.saveRecord();
    await expect.poll(() => app.listPendingNotifications()).toHaveLength(2);
    await app.close();
    await app.configure({ now: '2027-03-16T13:30:01.000Z' });
    await app.getNotification('Dentist').click();
    await expect(getRecordContent(page)).toContainText('Dentist');
  });

  await test.step('Wednesday: edit from the PC', async () => {
    await startDay(17);
    await app.openFromSettings('PC Link');
    const { url, pin } = await turnOnPcLink(page);
    const pcPage = await openPcTab(page, url);
    await submitPin(pcPage, pin);
    await pcPage.getByRole('button', { name: 'Allotment' }).click();
    await pcPage.getByRole('textbox', { name: 'Title' }).fill('Allotment plan');
    await pcPage.keyboard.press('Control+s');
    await app.getButton('Back').click();
    await app.openTab('Timeline');
    await expect(cards.filter({ hasText: 'Allotment plan' })).toBeVisible();
    await pcPage.close();
  });

  const backupBytes = await test.step('Thursday: back up', async () => {
    await startDay(18);
    await app.openFromSettings('Backup');
    return createBackupFile(app, page);
  });

  await test.step('Friday: delete the sealed capsule by mistake, and restore it', async () => {
    await startDay(19);
    await openRecordDetail(page, 'For Saturday');
    await app.getButton('Delete').click();
    await app.getSheetButton('Delete').click();
    await expect(cards).toHaveCount(2);
    await openPreview(app, page, backupBytes);
    await app.getButton('Merge').click();
    await app.getButton('Open Timeline').click();
    await expect(cards).toHaveCount(3);
    await expect.poll(() => app.listPendingNotifications()).toHaveLength(1);
  });

  await test.step('Saturday: the capsule opens', async () => {
    await app.close();
    await app.configure({ now: '2027-03-20T09:00:00.000Z' });
    await app.getNotification('For Saturday').click();
    await expect(getRecordContent(page)).toContainText('Did it rain?');
  });

  await test.step('Sunday: look back', async () => {
    await startDay(21);
    await app.openTab('Stats');
    await expect(page.getByText('You wrote on 2 of 84 days.')).toBeVisible();
  });
});
