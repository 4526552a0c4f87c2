import {
  ATTACHMENT_JSON,
  createArchive,
  encryptArchive,
  NEW_TIME,
  OLD_TIME,
  RECORD_JSON,
} from '@/lib/backup/__tests__/reference-format';

import {
  chooseBackupFile,
  createBackupFile,
  openPreview,
  RECORD_INSERT_SQL,
  requestReplaceAll,
  SNAPSHOT_PAGE_SQL,
  submitBackupForm,
  submitRestorePassword,
  VERSION_1_BACKUP,
} from '../support/backup';
import { expect, test } from '../support/scene-test';

test('Backup', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.openFromSettings('Backup');
  await expect(app.getField('Password')).toBeVisible();
  await captureScene('backup');

  await submitBackupForm(app, 'correct horse', 'correct house');
  await app.getButton('Show password').click();
  await captureScene('backup-mismatch');

  await createBackupFile(app, page);
  await captureScene('backup-ready');

  await app.getButton('Back').click();
  await captureScene('backup-leave-question');
  await app.getSheetButton('Not yet').click();

  await app.getButton('I’ve saved it').click();
  await captureScene('backup-saved');
});

test('Backup in progress', async ({ app, page, captureScene }) => {
  await app.open({ records: [{ title: 'Harbour walk' }] });
  await app.openFromSettings('Backup');
  await app.configure({ sqlFault: { mode: 'stall', pattern: SNAPSHOT_PAGE_SQL } });
  await submitBackupForm(app);
  await expect(page.getByRole('progressbar', { name: 'Writing records' })).toBeVisible();
  await captureScene('backup-progress');

  await app.getButton('Back').click();
  await expect(app.getSheetButton('Stop')).toBeVisible();
  await captureScene('backup-stop');
});

test('Backup with too little space and a missing file', async ({ app, page, captureScene }) => {
  const attachment = { ...ATTACHMENT_JSON, kind: 'audio', thumbnailPath: null } as const;
  await app.open({ records: [{ attachments: [attachment] }], availableBytes: 0 });
  await app.openFromSettings('Backup');
  await submitBackupForm(app);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene('backup-no-space');

  await app.configure({ availableBytes: 1e9 });
  await createBackupFile(app, page);
  await captureScene('backup-missing-file');
});

test('Backup without records', async ({ app, page, captureScene }) => {
  await app.open();
  await app.openFromSettings('Backup');
  await expect(page.getByText('Nothing to back up yet')).toBeVisible();
  await captureScene('backup-empty');
});

test('Backup reminder', async ({ app, captureScene }) => {
  await app.open();
  await app.createRecord({ title: 'Harbour walk', body: 'Cold and bright. #walks' });
  await app.advanceClock(31 * 24 * 60 * 60_000);
  await expect(app.getButton('Back up now')).toBeVisible();
  await captureScene('backup-reminder');
});

test('Restore', async ({ app, page, captureScene }) => {
  await app.open({ sample: 'demo' });
  await app.openFromSettings('Restore');
  await captureScene('restore');

  await chooseBackupFile(app, page, Buffer.from('Dear diary\n'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene('restore-other-file');

  await chooseBackupFile(app, page, VERSION_1_BACKUP);
  await expect(app.getField('Password')).toBeVisible();
  await captureScene('restore-password');

  await submitRestorePassword(app, 'wrong password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScene('restore-wrong-password');

  await submitRestorePassword(app);
  await expect(app.getButton('Merge')).toBeVisible();
  await captureScene('restore-preview');

  await requestReplaceAll(app, page);
  await captureScene('restore-confirm');

  await app.getSheetButton('Replace all').click();
  await expect(app.getButton('Open Timeline')).toBeVisible();
  await captureScene('restore-replaced');
});

test('Restore of a backup that lacks a file', async ({ app, page, captureScene }) => {
  const records = Array.from({ length: 406 }, (_, index) => ({
    ...RECORD_JSON,
    id: `record-${index}`,
    updatedAt: NEW_TIME,
  }));
  await app.open({ records: [{ id: 'record-0', title: 'Older', updatedAt: OLD_TIME }] });
  const zip = createArchive({ records, attachments: [ATTACHMENT_JSON] });
  await openPreview(app, page, encryptArchive(zip));
  await captureScene('restore-missing-file');

  await app.configure({ sqlFault: { mode: 'stall', pattern: RECORD_INSERT_SQL } });
  await app.getButton('Merge').click();
  await expect(page.getByText('49%')).toBeVisible();
  await captureScene('restore-progress');

  await app.configure({ sqlFault: null });
  await expect(app.getButton('Open Timeline')).toBeVisible();
  await captureScene('restore-merged');
});
