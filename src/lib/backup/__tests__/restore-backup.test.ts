import { strToU8 } from 'fflate';

import { deleteRecord } from '@/lib/records/delete-record';
import { queryRecordsForBackup } from '@/lib/records/read-records';
import { InsufficientSpaceError } from '@/lib/transfer/available-space';
import { TransferCancelledError } from '@/lib/transfer/transfer-monitor';

import type { TestContext } from '../../../../dev/node/create-test-context';
import { createTestImage } from '../../../../dev/node/create-test-image';
import { previewRestore } from '../preview-restore';
import { restoreBackup } from '../restore-backup';
import {
  ATTACHMENT_JSON,
  createArchive,
  encryptArchive,
  NEW_TIME,
  OLD_TIME,
  RECORD_JSON,
} from './reference-format';
import {
  addRecords,
  createBackupBytes,
  createPhone,
  listOrphanFiles,
  listTitles,
  openBytes,
  readData,
  restoreBytes,
  type TestRecord,
} from './test-helpers';

const MODES = ['merge', 'replaceAll'] as const;

async function createBackupOf(records: TestRecord[]): Promise<Uint8Array> {
  return createBackupBytes(await createPhone(records));
}

async function getFirstAttachment({ database }: TestContext) {
  const [record] = await queryRecordsForBackup(database, '', []);
  return record!.attachments[0]!;
}

describe('Merge', () => {
  it.each([
    { phoneTime: OLD_TIME, backupTime: NEW_TIME, expectedTitle: 'Backup' },
    { phoneTime: NEW_TIME, backupTime: OLD_TIME, expectedTitle: 'Phone' },
    { phoneTime: OLD_TIME, backupTime: OLD_TIME, expectedTitle: 'Phone' },
  ])('keeps $expectedTitle for phone $phoneTime and backup $backupTime', async (times) => {
    const phone = await createPhone([{ id: 'a', title: 'Phone', updatedAt: times.phoneTime }]);
    const bytes = await createBackupOf([{ id: 'a', title: 'Backup', updatedAt: times.backupTime }]);

    await restoreBytes(phone, bytes);

    expect(await listTitles(phone)).toEqual([times.expectedTitle]);
  });

  it('keeps records that are only on the phone', async () => {
    const phone = await createPhone([{ id: 'a', title: 'Phone' }]);

    await restoreBytes(phone, await createBackupOf([{ id: 'b', title: 'Backup' }]));

    expect(await listTitles(phone)).toEqual(['Phone', 'Backup']);
  });

  it('moves a newer record with its rows and files', async () => {
    const createVersion = (text: string, updatedAt: string): TestRecord => ({
      id: 'a',
      updatedAt,
      checklistItems: [{ id: text, text, done: false }],
      files: [{ content: text }],
    });
    const phone = await createPhone([createVersion('old', OLD_TIME)]);
    const source = await createPhone([createVersion('new', NEW_TIME)]);

    await restoreBytes(phone, await createBackupBytes(source));

    expect(await readData(phone)).toEqual(await readData(source));
    expect(await listOrphanFiles(phone)).toEqual([]);
  });

  it('previews what it then adds, brings back and updates', async () => {
    const phone = await createPhone(['deleted', 'older', 'same'].map((id) => ({ id })));
    await deleteRecord(phone, 'deleted');
    const records = [{ id: 'new-1' }, { id: 'new-2' }, { id: 'deleted' }, { id: 'same' }];
    const bytes = await createBackupOf([...records, { id: 'older', updatedAt: NEW_TIME }]);
    const backup = await openBytes(phone, bytes);
    const expectedCounts = { addedCount: 2, undeletedCount: 1, updatedCount: 1 };

    expect((await previewRestore(phone, backup)).merge).toEqual(expectedCounts);
    expect(await restoreBackup(phone, backup, 'merge')).toMatchObject(expectedCounts);
  });

  it('keeps a version that is saved while the files are copied', async () => {
    const phone = await createPhone();
    const bytes = await createBackupOf([{ id: 'a', title: 'Backup', files: [{ content: 'a' }] }]);
    let saving: Promise<void> | undefined;

    await restoreBackup(phone, await openBytes(phone, bytes), 'merge', {
      onProgress() {
        saving ??= addRecords(phone, [{ id: 'a', title: 'From the PC', updatedAt: NEW_TIME }]);
      },
    });

    expect(await listTitles(phone)).toEqual(['From the PC']);
    expect(await listOrphanFiles(phone)).toEqual([]);
  });
});

describe('Replace all', () => {
  it('leaves only the records and files of the backup', async () => {
    const phone = await createPhone([
      { id: 'a', title: 'Newer on the phone', updatedAt: NEW_TIME },
      { id: 'b', title: 'Only on the phone', files: [{ content: 'sound' }] },
    ]);

    await restoreBytes(phone, await createBackupOf([{ id: 'a', title: 'Backup' }]), 'replaceAll');

    expect(await listTitles(phone)).toEqual(['Backup']);
    expect(await phone.services.files.list('attachments')).toEqual([]);
  });

  it('emits one change event', async () => {
    const phone = await createPhone([{ id: 'kept' }, { id: 'erased' }]);
    const listener = jest.fn();
    phone.changes.addListener(listener);

    await restoreBytes(phone, await createBackupOf([{ id: 'kept' }]), 'replaceAll');

    expect(listener.mock.calls).toEqual([[{ cause: 'write' }]]);
  });
});

describe('derived data', () => {
  const staleRecord = { ...RECORD_JSON, body: 'Buy #milk', tags: ['stale'], summary: 'Stale' };

  it('derives tags and summary again', async () => {
    const phone = await createPhone();

    await restoreBytes(phone, encryptArchive(createArchive({ records: [staleRecord] })));

    expect(await readData(phone)).toMatchObject([{ tags: ['milk'], summary: null }]);
  });

  it.each(MODES)('indexes the records for search after %s', async (mode) => {
    const phone = await createPhone();

    await restoreBytes(phone, encryptArchive(createArchive({ records: [staleRecord] })), mode);

    expect(await phone.database.query("SELECT 1 FROM record_search_index('milk')")).toHaveLength(1);
  });

  it('drops the notification id of another phone', async () => {
    const phone = await createPhone();
    const records = [{ ...RECORD_JSON, reminderOffsetMin: 10, notificationId: 'other' }];

    await restoreBytes(phone, encryptArchive(createArchive({ records })));

    expect(await readData(phone)).toMatchObject([{ reminderOffsetMin: 10, notificationId: null }]);
  });

  it('writes a thumbnail for a photo', async () => {
    const phone = await createPhone();
    const content = await createTestImage(960, 720);

    await restoreBytes(phone, await createBackupOf([{ files: [{ kind: 'photo', content }] }]));

    const { thumbnailPath } = await getFirstAttachment(phone);
    expect(await phone.services.photos.decodeImage(thumbnailPath!)).toMatchObject({ width: 480 });
  });
});

describe('attachments', () => {
  const backupWithoutFile = encryptArchive(createArchive({ attachments: [ATTACHMENT_JSON] }));

  it('restores a missing file as a placeholder', async () => {
    const phone = await createPhone();

    await restoreBytes(phone, backupWithoutFile);

    expect(await readData(phone)).toMatchObject([{ attachments: [{ hash: null }] }]);
  });

  it('counts a missing file in the preview', async () => {
    const phone = await createPhone();

    const preview = await previewRestore(phone, await openBytes(phone, backupWithoutFile));

    expect(preview).toMatchObject({ recordCount: 1, audioCount: 0, missingFileCount: 1 });
  });

  it.each(MODES)('keeps the phone’s copy of a file that the backup lacks in %s', async (mode) => {
    const files = [{ id: ATTACHMENT_JSON.id, content: 'only copy' }];
    const phone = await createPhone([
      { id: RECORD_JSON.id, updatedAt: '2020-01-01T00:00:00Z', files },
    ]);

    await restoreBytes(phone, backupWithoutFile, mode);

    const { filePath } = await getFirstAttachment(phone);
    expect(await phone.services.files.readBytes(filePath)).toEqual(strToU8('only copy'));
  });

  it.each(['../daystrand.db', '/etc/name', 'attachments/a./../../b'])(
    'gives the entry %s a fresh name in the attachment directory',
    async (filePath) => {
      const phone = await createPhone();
      const attachments = [{ ...ATTACHMENT_JSON, filePath }];

      await restoreBytes(
        phone,
        encryptArchive(createArchive({ attachments }, { [filePath]: strToU8('sound') })),
      );

      expect((await getFirstAttachment(phone)).filePath).toMatch(/^attachments\/[\w-]{36}\.\w+$/);
    },
  );

  it('merges an attachment whose id another record on the phone has', async () => {
    const phone = await createPhone([{ id: 'a', files: [{ id: 'shared', content: 'one' }] }]);
    const bytes = await createBackupOf([{ id: 'b', files: [{ id: 'shared', content: 'three' }] }]);

    await restoreBytes(phone, bytes);

    expect(await readData(phone)).toMatchObject([
      { attachments: [{ bytes: 3 }] },
      { attachments: [{ bytes: 5 }] },
    ]);
  });

  it('changes nothing if an attachment fails its checksum', async () => {
    const phone = await createPhone([{ title: 'Phone' }]);
    const entries = { [ATTACHMENT_JSON.filePath]: strToU8('sound') };
    const zip = Buffer.from(createArchive({ attachments: [ATTACHMENT_JSON] }, entries));
    zip.writeUInt32LE(0, zip.lastIndexOf('PK\x01\x02') + 16);

    const restoring = restoreBytes(phone, encryptArchive(zip), 'replaceAll');

    await expect(restoring).rejects.toMatchObject({ code: 'invalidContent' });
    expect(await listTitles(phone)).toEqual(['Phone']);
  });

  it('refuses to copy files without enough space', async () => {
    const phone = await createPhone();
    const content = new Uint8Array(2_000_000);
    const backup = await openBytes(phone, await createBackupOf([{ files: [{ content }] }]));
    phone.services.files.availableBytes = 21_000_000;

    await expect(restoreBackup(phone, backup, 'merge')).rejects.toThrow(InsufficientSpaceError);
  });
});

describe.each(MODES)('cancelling %s', (mode) => {
  it.each(['copyFiles', 'commit'])('at the end of %s leaves the old data', async (stageName) => {
    const phone = await createPhone([{ title: 'Phone', files: [{ content: 'old' }] }]);
    const oldData = await readData(phone);
    const backup = await openBytes(phone, await createBackupOf([{ files: [{ content: 'new' }] }]));
    const controller = new AbortController();

    const restoring = restoreBackup(phone, backup, mode, {
      signal: controller.signal,
      onProgress: ({ stage, percent }) =>
        stage === stageName && percent === 100 && controller.abort(),
    });

    await expect(restoring).rejects.toThrow(TransferCancelledError);
    expect(await readData(phone)).toEqual(oldData);
    expect(await listOrphanFiles(phone)).toEqual([]);
  });
});
